/** A fault of one feature, which is skipped and named in the report. */
export class FeatureFault extends Error {}

/** A fault that puts a whole file in doubt, and stops the build. */
export class FileFault extends Error {}

/** An environment variable with a value that cannot be used. The message names it. */
export class SettingError extends Error {
  override name = 'SettingError';
}

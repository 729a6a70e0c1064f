/** From the whole country on a small phone to a single street corner. */
export const ZOOM_RANGE = { minZoom: 5, maxZoom: 19 } as const;

/** How long the camera takes to reach a target or a cluster. */
export const GLIDE_MS = 600;

/** How close the map comes to each kind of place, in MapLibre's zoom levels. */
export const ZOOM = { country: 6.5, town: 14, street: 15, terrace: 16.5 } as const;

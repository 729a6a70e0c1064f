export const CATEGORIES = ['bar', 'cafe', 'restaurant'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Where the seating's position came from. */
export const POSITION_SOURCES = ['permit', 'mapped', 'estimated'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

/** Whether the skyline rests on measured or on estimated building heights. */
export const HEIGHT_SOURCES = ['measured', 'estimated'] as const;
export type HeightSource = (typeof HEIGHT_SOURCES)[number];

export const MINUTES_PER_WEEK = 7 * 24 * 60;

/**
 * Sorted spans that do not touch, in wall-clock minutes since Monday 00:00, end excluded.
 * A span over Sunday midnight is split in two, so no value exceeds MINUTES_PER_WEEK.
 */
export type WeeklyHours = readonly (readonly [from: number, to: number])[];

export interface Terrace {
  readonly id: string;
  readonly name: string;
  readonly category: Category;
  readonly lat: number;
  readonly lon: number;
  readonly municipality: string;
  /** Skyline elevation in degrees for 72 bins of 5°, clockwise from true north. */
  readonly horizon: readonly number[];
  readonly address?: string;
  readonly website?: string;
  /** When the venue is open. */
  readonly hours?: WeeklyHours;
  /** When the permit allows the terrace. These hours only limit: they never say "open". */
  readonly permitHours?: WeeklyHours;
  /** Whether a source says that the venue has a terrace. */
  readonly confirmed?: boolean;
  readonly position?: PositionSource;
  readonly heights?: HeightSource;
}

export type Bbox = readonly [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** A source of the dataset, with the credit that its licence asks for. */
export interface DataSource {
  readonly name: string;
  readonly credit: string;
  readonly licence?: string;
  readonly url?: string;
  /** The source's own date: YYYY, YYYY-MM or YYYY-MM-DD. */
  readonly date?: string;
}

/** A closed ring of [lon, lat] pairs. */
export type Ring = readonly (readonly [lon: number, lat: number])[];

/** The made-up town under the demo's terraces, for the map to draw. */
export interface DemoTown {
  readonly blocks: readonly Ring[];
  readonly canals: readonly Ring[];
}

export interface DatasetInfo {
  readonly version: string;
  /** ISO date. */
  readonly builtAt: string;
  readonly terraceCount: number;
  readonly bbox: Bbox;
  readonly sources: readonly DataSource[];
  /** Present only when the data is made up. */
  readonly demo?: DemoTown;
}

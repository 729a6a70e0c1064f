export { AreaIndex } from './AreaIndex';
export { BoxIndex } from './BoxIndex';
export { faultOfVenue } from './faultOfVenue';
export { findLookalikes, type Lookalike } from './findLookalikes';
export { boxOf, centreOf, contains, polygonsOf } from './geometry';
export { mergeVenues } from './mergeVenues';
export type { Area, Exclusion, LeftOut, SourceFeature, Tags, Venue } from './model';
export { tagOf, textOf } from './tags';

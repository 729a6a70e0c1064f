export type { Dataset } from './dataset/Dataset';
export { openCells, openDataset } from './dataset/openDataset';
export { DatasetError } from './DatasetError';
export {
  AMSTERDAM,
  boxAround,
  boxHolds,
  distanceBetween,
  joinBoxes,
  walkingMinutes,
} from './distance';
export { cellKeysNear } from './format/grid';
export { packDataset, type DatasetContent } from './format/packDataset';
export type { PackedDataset } from './format/PackedDataset';
export { splitCells } from './format/splitCells';
export { formatDistance, type DistanceUnit, type Language } from './formatDistance';
export { groupBy } from './groupBy';
export { closedSpans, closesAt, openState, type OpenState } from './hours';
export * from './limits';
export { APP_LINK, formatLink, parseLink, type Link } from './links';
export * from './markers';
export { latOfY, lonOfX } from './markers/mercator';
export * from './model';
export { coverageOf, releaseProblems } from './queries/coverage';
export { DEFAULT_FILTERS, type FilterName, type Filters } from './queries/filters';
export { findAgain } from './queries/findAgain';
export { findNearby, firstSunNear } from './queries/findNearby';
export { listInView } from './queries/listInView';
export type { ListResult, Match } from './queries/ListResult';
export { Moment } from './queries/Moment';
export { NEARBY_RADIUS_M, Surroundings } from './queries/Surroundings';
export { safeWebsite } from './safeWebsite';
export { searchKey } from './search/plainSpelling';
export { searchTerraces, type SearchHit } from './search/searchTerraces';

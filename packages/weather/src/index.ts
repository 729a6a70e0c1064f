export { bestHours } from './bestHours';
export { forecastSchema, type Forecast } from './forecast';
export { forecastQuery, gridCellOf, type GridCell } from './gridCell';
export { hourAt } from './hourAt';
export { isFresh } from './isFresh';
export { readForecastReply } from './readForecastReply';
export { skyOf } from './skyOf';

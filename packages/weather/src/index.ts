export { bestHours } from './bestHours';
export { forecastSchema, type Forecast, type ForecastHour } from './forecast';
export { forecastQuery, gridCellOf, type GridCell } from './gridCell';
export { hourAt } from './hourAt';
export { isFresh } from './isFresh';
export { readForecastReply } from './readForecastReply';
export { skyOf, type Sky } from './skyOf';

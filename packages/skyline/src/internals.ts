// For the benchmarks and the fitting of weights. The builder itself needs only index.ts.
export { RayFan } from './casting/RayFan';
export { SkylineCaster } from './casting/SkylineCaster';
export { SeatModel, type SeatWeights } from './seating/SeatModel';
export { seatTraits, traitRows } from './seating/seatTraits';
export { Surroundings } from './seating/Surroundings';

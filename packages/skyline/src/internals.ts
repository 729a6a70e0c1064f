// For the benchmarks and the fitting of weights. The builder itself needs only index.ts.
export { RayFan } from './casting/RayFan';
export { SkylineCaster } from './casting/SkylineCaster';
export { seatTraits } from './seating/seatTraits';
export { Surroundings } from './seating/Surroundings';

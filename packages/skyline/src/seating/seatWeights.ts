import type { SeatTrait } from './seatTraits';

/**
 * A cell's odds of being terrace grow as e to the power of its traits times these weights.
 * They are the most likely ones for half of Amsterdam's permits: see docs/accuracy.md.
 */
export const SEAT_WEIGHTS: Record<SeatTrait, number> = {
  farFromAddress: -0.5,
  awayFromAddress: -1.05,
  walkFromOwnWall: -0.52,
  nearerToNeighbour: -0.61,
  againstWall: 0.34,
  inFrontWithRoom: 0.27,
  besideFrontage: -0.74,
  acrossTheStreet: -2.18,
  facingMainRoad: -0.81,
  wallOnMainRoad: 1.66,
  cutOffFromStreets: -3.87,
  inCourtyard: -1.64,
  openAround: 2.55,
  nearWater: 1.56,
  onMainRoad: -2.93,
  onLocalRoad: -1.89,
  onCycleway: -1.74,
  onWalkway: -0.46,
  nearMainRoad: -0.89,
  nearLocalRoad: -1.14,
  southOfWall: 0.4,
  westOfWall: 0.23,
};

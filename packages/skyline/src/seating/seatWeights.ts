import type { SeatTrait } from './seatTraits';

/**
 * A cell's odds of being terrace grow as e to the power of its traits times these weights.
 * They are the most likely ones for half of Amsterdam's permits: see docs/accuracy.md.
 */
export const SEAT_WEIGHTS: Record<SeatTrait, number> = {
  farFromAddress: -0.55,
  awayFromAddress: -1,
  walkFromOwnWall: -0.57,
  nearerToNeighbour: -0.6,
  againstWall: 0.4,
  inFrontWithRoom: 0.24,
  besideFrontage: -0.75,
  acrossTheStreet: -1.77,
  landBeforeWall: 0.21,
  atShortWall: -1.21,
  facingMainRoad: -0.89,
  wallOnMainRoad: 1.6,
  cutOffFromStreets: -3.84,
  inCourtyard: -1.66,
  openAround: 2.44,
  nearWater: 1.76,
  onMainRoad: -3.01,
  onLocalRoad: -1.88,
  onCycleway: -1.73,
  onWalkway: -0.49,
  nearMainRoad: -0.75,
  nearLocalRoad: -1.13,
  southOfWall: 0.39,
  westOfWall: 0.23,
};

import type { LocalFrame } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
import { STREET_KINDS, type StreetKind } from '../store/streetKinds';
import { CELLS, type Grid } from './Grid';

/** What a cell of a plan holds. A cell with none of the first three is open land. */
export const WATER = 1;
export const OWN_BUILDING = 2;
export const OTHER_BUILDING = 4;
/** The centre line of a street of each kind. */
export const STREET: Record<StreetKind, number> = {
  main: 8,
  local: 16,
  pedestrian: 32,
  cycle: 64,
  path: 128,
};

export const BUILDING = OWN_BUILDING | OTHER_BUILDING;
export const ANY_STREET = Object.values(STREET).reduce((all, flag) => all | flag);

/** The water, streets and buildings around a frame's origin. Each hides the ones before it. */
export function drawPlan(scene: Scene, frame: LocalFrame, grid: Grid): Uint8Array {
  const plan = new Uint8Array(CELLS);
  for (const water of scene.water.near(frame, grid.reachM)) {
    grid.fill(plan, scene.water.outlineOf(water, frame), WATER);
  }
  for (const street of scene.streets.near(frame, grid.reachM)) {
    const flag = STREET[STREET_KINDS[scene.data.streets.kinds[street]!]!];
    grid.trace(scene.streets.outlineOf(street, frame), (x, y) => {
      const cell = grid.cellAt(x, y);
      if (cell >= 0) plan[cell]! |= flag;
    });
  }
  for (const building of scene.buildings.near(frame, grid.reachM)) {
    grid.fill(plan, scene.buildings.outlineOf(building, frame), OTHER_BUILDING);
  }
  return isFlooded(plan) ? plan.map((flags) => flags & ~WATER) : plan;
}

/** Buildings and a street in wide water, with no land at all: the water's outline is at fault. */
function isFlooded(plan: Uint8Array): boolean {
  return (
    plan.every((flags) => flags & (WATER | BUILDING)) &&
    plan.some((flags) => flags & BUILDING) &&
    plan.some((flags) => flags & ANY_STREET) &&
    plan.filter((flags) => flags & WATER).length > CELLS / 4
  );
}

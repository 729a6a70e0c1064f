import { distanceField } from './distanceField';
import { BUILDING, OTHER_BUILDING, OWN_BUILDING, STREET, WATER } from './drawPlan';
import { openness } from './openness';
import type { Surroundings } from './Surroundings';

const IN_FRONT = 128;

/** 1 at no distance, falling off gently. */
const near = (distanceM: number, scaleM: number) => Math.exp(-distanceM / scaleM);
/** 1 on a centre line, and soon 0 beyond the half width. */
const upon = (distanceM: number, halfWidthM: number) =>
  distanceM > 3 * halfWidthM ? 0 : Math.exp(-((distanceM / halfWidthM) ** 2));
const log = (distanceM: number) => Math.log(1 + distanceM);

export type SeatTrait = keyof ReturnType<typeof seatTraits>;

/** What can be told from a map about a cell, that bears on whether the terrace is there. */
export function seatTraits({ grid, plan, spaceAt, frontage }: Surroundings) {
  const walls = distanceField(grid, plan, BUILDING);
  const wallM = walls.metres;
  const ownWallM = distanceField(grid, plan, OWN_BUILDING).metres;
  const walkM = distanceField(grid, plan, OWN_BUILDING, OTHER_BUILDING | WATER).metres;
  const waterM = distanceField(grid, plan, WATER).metres;
  const mainRoadM = distanceField(grid, plan, STREET.main, BUILDING).metres;
  const localRoadM = distanceField(grid, plan, STREET.local, BUILDING).metres;
  const cyclewayM = distanceField(grid, plan, STREET.cycle, BUILDING).metres;
  const walkwayM = distanceField(grid, plan, STREET.pedestrian, BUILDING).metres;
  const opennessAt = openness(grid, plan);

  const fronts = plan.map((flags, cell) =>
    frontage.viewByCell[cell]! >= 0 ? IN_FRONT : flags & (BUILDING | WATER),
  );
  const aside = distanceField(grid, fronts, IN_FRONT, BUILDING | WATER);
  // A cell beside the frontage borrows the view and the depth of the nearest cell in it.
  const viewAt = (cell: number) =>
    aside.nearest[cell]! < 0
      ? undefined
      : frontage.views[frontage.viewByCell[aside.nearest[cell]!]!];
  const depthM = (cell: number) =>
    aside.nearest[cell]! < 0 ? Infinity : frontage.depthsM[aside.nearest[cell]!]!;
  /** How squarely a wall close by has this cell on its side towards the negative end of an axis. */
  const wallFacing = (cell: number, axis: 'xOf' | 'yOf') => {
    const wall = walls.nearest[cell]!;
    if (wall < 0) return 0;
    return ((grid[axis](wall) - grid[axis](cell)) / wallM[cell]!) * near(wallM[cell]!, 3);
  };

  return {
    farFromAddress: (cell: number) => grid.distanceOf(cell) / 10,
    awayFromAddress: (cell: number) => log(grid.distanceOf(cell)),
    walkFromOwnWall: (cell: number) => log(walkM[cell]!),
    nearerToNeighbour: (cell: number) => log(Math.max(0, ownWallM[cell]! - wallM[cell]!)),
    againstWall: (cell: number) => near(wallM[cell]!, 2),
    inFrontWithRoom: (cell: number) => (fronts[cell] === IN_FRONT ? log(viewAt(cell)!.widthM) : 0),
    besideFrontage: (cell: number) => log(aside.metres[cell]!) * near(depthM(cell), 4),
    acrossTheStreet: (cell: number) => Math.min(1, depthM(cell) / (viewAt(cell)?.widthM ?? 1)),
    landBeforeWall: (cell: number) => log(viewAt(cell)?.landM ?? 0),
    atShortWall: (cell: number) => near(viewAt(cell)?.facade.lengthM ?? 0, 2),
    facingMainRoad: (cell: number) => (viewAt(cell)?.facesMainRoad ? 1 : 0),
    wallOnMainRoad: (cell: number) => (viewAt(cell)?.facesMainRoad ? near(wallM[cell]!, 2) : 0),
    cutOffFromStreets: (cell: number) => (spaceAt(cell)?.hasStreet ? 0 : 1),
    inCourtyard: (cell: number) => (spaceAt(cell)?.isEnclosed ? 1 : 0),
    openAround: opennessAt,
    nearWater: (cell: number) => near(waterM[cell]!, 12),
    onMainRoad: (cell: number) => upon(mainRoadM[cell]!, 4),
    onLocalRoad: (cell: number) => upon(localRoadM[cell]!, 2.5),
    onCycleway: (cell: number) => upon(cyclewayM[cell]!, 2),
    onWalkway: (cell: number) => upon(walkwayM[cell]!, 2),
    nearMainRoad: (cell: number) => near(mainRoadM[cell]!, 10),
    nearLocalRoad: (cell: number) => near(localRoadM[cell]!, 8),
    southOfWall: (cell: number) => wallFacing(cell, 'yOf'),
    westOfWall: (cell: number) => wallFacing(cell, 'xOf'),
  };
}

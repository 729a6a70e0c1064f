import type { LatLon } from '@sunny/sun';
import { LocalFrame } from '../geometry/LocalFrame';
import type { Scene } from '../Scene';
import { ANY_STREET, BUILDING, drawPlan, OWN_BUILDING, WATER } from './drawPlan';
import { Frontage } from './Frontage';
import { CELLS, Grid, REACH } from './Grid';
import { openSpaces } from './openSpaces';

/** Metres a cell. The larger ones are for an address deep in a station or far out on the water. */
const CELL_SIZES_M = [1, 2, 4, 8];
/** With less open land than this in sight, the real way out is probably beyond the grid. */
const ENOUGH_CELLS = 120;
/** The rim of the grid only gives context. */
const SEATING_REACH = REACH - 4;
/** An address further from any wall is a kiosk or a pavilion that is not on the map. */
const OWN_BUILDING_REACH_M = 10;
const MOST_OWN_PARTS = 4;

/** A plan of the ground around an address, with the cells where a seat could be. */
export class Surroundings {
  readonly plan: Uint8Array;
  readonly spaceAt: ReturnType<typeof openSpaces>;
  readonly frontage: Frontage;
  /** Outdoors, on land and not in a light well. */
  readonly seatCells: number[] = [];

  static of(scene: Scene, address: LatLon, turnRad: number): Surroundings {
    const frame = new LocalFrame(address);
    const [finest = 1, ...coarser] = CELL_SIZES_M;
    let around = new Surroundings(scene, frame, new Grid(finest, turnRad));
    for (const cellM of coarser) {
      if (around.seatCells.length >= ENOUGH_CELLS) break;
      around = new Surroundings(scene, frame, new Grid(cellM, turnRad));
    }
    return around;
  }

  private constructor(
    scene: Scene,
    readonly frame: LocalFrame,
    readonly grid: Grid,
  ) {
    this.plan = drawPlan(scene, frame, grid);
    this.spaceAt = openSpaces(grid, this.plan);
    this.frontage = new Frontage(grid, this.plan);
    this.markOwnBuilding(scene);
    for (let cell = 0; cell < CELLS; cell++) {
      if (this.plan[cell]! & (BUILDING | WATER) || this.spaceAt(cell)?.isLightWell) continue;
      if (grid.distanceOf(cell) <= SEATING_REACH * grid.cellM) this.seatCells.push(cell);
    }
  }

  /**
   * A building can come in pieces: one for each roof height, or cut at a tile's edge. So where the
   * piece under the address has no wall on a street, the next nearest count as the venue's too.
   */
  private markOwnBuilding({ buildings }: Scene): void {
    const { frame, frontage } = this;
    const parts = buildings
      .near(frame, OWN_BUILDING_REACH_M)
      .map((building) => ({ building, distanceM: buildings.distanceTo(building, frame) }))
      .filter((part) => part.distanceM <= OWN_BUILDING_REACH_M)
      .sort((a, b) => a.distanceM - b.distanceM);
    const hasStreets = this.plan.some((flags) => flags & ANY_STREET);
    const isOutlet = (cell: number) => {
      const space = this.spaceAt(cell);
      return hasStreets ? space?.hasStreet : !space?.isEnclosed;
    };
    for (const { building, distanceM } of parts.slice(0, MOST_OWN_PARTS)) {
      if (distanceM > 0 && frontage.views.some((view) => isOutlet(view.doorstep))) break;
      const outline = buildings.outlineOf(building, frame);
      this.grid.fill(this.plan, outline, OWN_BUILDING);
      frontage.addWalls(outline);
    }
  }
}

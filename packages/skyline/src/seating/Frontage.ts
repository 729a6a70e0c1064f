import type { Outline } from '../geometry/Outline';
import { BUILDING, STREET, WATER } from './drawPlan';
import { CELLS, type Grid } from './Grid';

/** A view is not followed further than this. */
const LONGEST_VIEW_M = 40;
/** A main road within this distance of a wall is the road that the wall stands on. */
const ROADSIDE_M = 20;

/** The cosine of 25°. A wall that turns further starts a new facade. */
const SAME_DIRECTION = 0.9;

/** What lies straight out from one spot on the venue's wall. */
export interface View {
  /** The cell just outside the wall. */
  doorstep: number;
  /** Metres to the building opposite. */
  widthM: number;
  /** Metres to that building or to water, whichever comes first. */
  landM: number;
  /** The stretch of straight wall that the spot is on. */
  facade: { lengthM: number };
  facesMainRoad: boolean;
}

/** The land straight in front of a venue's outside walls, where most terraces are. */
export class Frontage {
  readonly views: View[] = [];
  /** For each cell in front of a wall: the view from the nearest such wall, and how far out it is. */
  readonly viewByCell = new Int32Array(CELLS).fill(-1);
  readonly depthsM = new Float32Array(CELLS).fill(Infinity);

  constructor(
    private readonly grid: Grid,
    private readonly plan: Uint8Array,
  ) {}

  addWalls(building: Outline): void {
    let facade = { lengthM: 0, dx: 0, dy: 0 };
    this.grid.trace(building, (x, y, dx, dy, stepM) => {
      if (dx * facade.dx + dy * facade.dy < SAME_DIRECTION) facade = { lengthM: 0, dx, dy };
      if (this.grid.cellAt(x, y) < 0) return;
      const outward = building.contains(x + 0.05 * dy, y - 0.05 * dx) ? -1 : 1;
      const view = this.lookOut(x, y, outward * dy, -outward * dx);
      if (!view) return;
      facade.lengthM += stepM;
      this.views.push({ ...view, facade });
    });
  }

  private lookOut(x: number, y: number, east: number, north: number) {
    const { grid, plan } = this;
    const doorstep = grid.cellAt(x + east * grid.cellM, y + north * grid.cellM);
    if (doorstep < 0 || plan[doorstep]! & (BUILDING | WATER)) return;

    const view = { doorstep, widthM: LONGEST_VIEW_M, landM: LONGEST_VIEW_M, facesMainRoad: false };
    for (let depthM = grid.cellM / 2; depthM < LONGEST_VIEW_M; depthM += grid.cellM / 2) {
      const cell = grid.cellAt(x + east * depthM, y + north * depthM);
      if (cell < 0) break;
      if (plan[cell]! & BUILDING) {
        // The first step may end in a cell whose centre is still inside the wall.
        if (depthM < grid.cellM) continue;
        view.widthM = depthM;
        view.landM = Math.min(view.landM, depthM);
        break;
      }
      if (plan[cell]! & WATER) view.landM = Math.min(view.landM, depthM);
      if (depthM >= view.landM) continue;
      if (depthM < ROADSIDE_M && plan[cell]! & STREET.main) view.facesMainRoad = true;
      if (depthM < this.depthsM[cell]!) {
        this.depthsM[cell] = depthM;
        this.viewByCell[cell] = this.views.length;
      }
    }
    return view;
  }
}

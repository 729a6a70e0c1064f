import { cellKey } from './grid';
import type { PackedDataset } from './PackedDataset';

/** The parts that `openCells` takes, each ready for JSON. The demo town's drawing is left out. */
export function splitCells({ cells, ...head }: PackedDataset): {
  head: unknown;
  cells: Record<string, unknown>;
} {
  return {
    head: head.demo ? { ...head, demo: { blocks: [], canals: [] } } : head,
    cells: Object.fromEntries(cells.map((cell) => [cellKey(cell.x, cell.y), cell])),
  };
}

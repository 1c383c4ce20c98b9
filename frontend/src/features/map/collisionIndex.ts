import { intersectsBounds } from './bounds';
import type { Bounds } from './types';

const CELL_SIZE_PT = 128;
/** Exceeds the number of cell columns at the maximum zoom. */
const ROW_STRIDE = 2 ** 17;

function listCellKeys({ left, top, right, bottom }: Bounds): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(top / CELL_SIZE_PT); row * CELL_SIZE_PT <= bottom; row++) {
    for (let column = Math.floor(left / CELL_SIZE_PT); column * CELL_SIZE_PT <= right; column++) {
      keys.push(row * ROW_STRIDE + column);
    }
  }
  return keys;
}

/** A spatial hash of rectangles measured in screen points. */
export class CollisionIndex<Entry extends { bounds: Bounds }> {
  private readonly cells = new Map<number, Entry[]>();

  insertEntry(entry: Entry): void {
    for (const key of listCellKeys(entry.bounds)) {
      this.cells.set(key, [...(this.cells.get(key) ?? []), entry]);
    }
  }

  findCollision(bounds: Bounds): Entry | undefined {
    for (const key of listCellKeys(bounds)) {
      const collision = this.cells.get(key)?.find((entry) => intersectsBounds(entry.bounds, bounds));
      if (collision) return collision;
    }
    return undefined;
  }
}

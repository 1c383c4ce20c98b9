import type { Point } from '@/utils/geometry';

import { CollisionIndex } from './collisionIndex';
import { computeScale, projectCoordinates } from './projection';
import type { Bounds, MapMarker } from './types';

export interface Cluster<Item> {
  /** The item that is drawn. It is also the first of `items`. */
  seed: Item;
  items: Item[];
  /** The seed's position, in world units. */
  position: Point;
  /** The seed's footprint, in screen points from the world origin. */
  bounds: Bounds;
}

/** Returns the footprint of `item` when it is drawn at `anchor`, in screen points. */
export type ComputeFootprint<Item> = (anchor: Point, item: Item) => Bounds;

/**
 * Merges each item into an earlier one whose footprint it would overlap at `zoom`.
 * The item `selectedId` goes first, so it is always drawn, at its own position.
 */
export function clusterItems<Item extends MapMarker>(
  items: readonly Item[],
  zoom: number,
  computeFootprint: ComputeFootprint<Item>,
  selectedId?: string | null,
): Cluster<Item>[] {
  const scale = computeScale(zoom);
  const index = new CollisionIndex<Cluster<Item>>();
  const clusters: Cluster<Item>[] = [];
  const orderedItems = [
    ...items.filter((item) => item.id === selectedId),
    ...items.filter((item) => item.id !== selectedId),
  ];
  for (const item of orderedItems) {
    const position = projectCoordinates(item);
    const bounds = computeFootprint({ x: position.x * scale, y: position.y * scale }, item);
    const collision = index.findCollision(bounds);
    if (collision) {
      collision.items.push(item);
    } else {
      const cluster = { seed: item, items: [item], position, bounds };
      index.insertEntry(cluster);
      clusters.push(cluster);
    }
  }
  return clusters;
}

import type { Point } from '@/utils/geometry';

import { expandBounds, intersectsBounds } from './bounds';
import { TILE_SIZE_PT } from './projection';
import { DETAIL_ZOOM, TILE_EXTENT, type TileAddress, type TilePath } from './tileFormat';
import type { Bounds } from './types';

/** Path data is written in integers, which Hermes formats much faster than decimals. */
export const PATH_UNITS_PER_PT = 8;
/**
 * In tile units. At most half the builder's tile buffer, so that curves match across tile edges.
 * A unit of a world tile is 16 times longer on the ground than a unit of a detailed tile.
 */
const CORNER_RADII = { detail: 64, world: 8 };
const MIN_SEGMENT_LENGTH_PT = 1.5;
const STROKE_MARGIN_PT = 8;

/** The part of a source tile that one display tile shows. */
export interface TileWindow {
  /** In tile units. */
  origin: Point;
  pointsPerTileUnit: number;
  maxCornerRadius: number;
  /** Geometry outside these bounds cannot affect the window. */
  cullingBounds: Bounds;
}

export function computeTileWindow(display: TileAddress, source: TileAddress): TileWindow {
  const subdivisionCount = 2 ** (display.zoom - source.zoom);
  const size = TILE_EXTENT / subdivisionCount;
  const left = (display.x - source.x * subdivisionCount) * size;
  const top = (display.y - source.y * subdivisionCount) * size;
  const pointsPerTileUnit = TILE_SIZE_PT / size;
  const maxCornerRadius = source.zoom === DETAIL_ZOOM ? CORNER_RADII.detail : CORNER_RADII.world;
  return {
    maxCornerRadius,
    origin: { x: left, y: top },
    pointsPerTileUnit,
    cullingBounds: expandBounds(
      { left, top, right: left + size, bottom: top + size },
      maxCornerRadius + STROKE_MARGIN_PT / pointsPerTileUnit,
    ),
  };
}

/** Cohen-Sutherland outcode: one bit for each side of `bounds` that the point lies beyond. */
function computeOutcode({ x, y }: Point, bounds: Bounds): number {
  return (
    (x < bounds.left ? 1 : 0) |
    (x > bounds.right ? 2 : 0) |
    (y < bounds.top ? 4 : 0) |
    (y > bounds.bottom ? 8 : 0)
  );
}

/** Drops the inner vertices that are too close to the previous one, or that stay outside the window. */
function cullVertices(vertices: readonly Point[], tileWindow: TileWindow): Point[] {
  const minLength = MIN_SEGMENT_LENGTH_PT / tileWindow.pointsPerTileUnit;
  const bounds = tileWindow.cullingBounds;
  let previous: Point | undefined;
  return vertices.filter((vertex, index) => {
    const next = vertices[index + 1];
    if (previous && next) {
      if (Math.abs(vertex.x - previous.x) + Math.abs(vertex.y - previous.y) < minLength) return false;
      const outcode = computeOutcode(vertex, bounds);
      if (outcode && outcode & computeOutcode(previous, bounds) & computeOutcode(next, bounds)) {
        return false;
      }
    }
    previous = vertex;
    return true;
  });
}

/** The fraction of a segment that the curve at each of its ends replaces. */
function computeCornerRatio(from: Point, to: Point, tileWindow: TileWindow): number {
  return Math.min(0.5, tileWindow.maxCornerRadius / Math.hypot(to.x - from.x, to.y - from.y));
}

function formatPath(vertices: readonly Point[], isClosed: boolean, tileWindow: TileWindow): string {
  const scale = tileWindow.pointsPerTileUnit * PATH_UNITS_PER_PT;
  const formatPoint = (from: Point, to: Point, ratio: number): string =>
    `${Math.round((from.x + (to.x - from.x) * ratio - tileWindow.origin.x) * scale)} ` +
    `${Math.round((from.y + (to.y - from.y) * ratio - tileWindow.origin.y) * scale)}`;

  const commands = vertices.map((vertex, index) => {
    const previous = vertices[index - 1] ?? (isClosed ? vertices[vertices.length - 1] : undefined);
    const next = vertices[index + 1] ?? (isClosed ? vertices[0] : undefined);
    const command = index === 0 ? 'M' : 'L';
    const corner = formatPoint(vertex, vertex, 0);
    if (!previous || !next) return command + corner;

    const entryRatio = computeCornerRatio(vertex, previous, tileWindow);
    // On a short segment, the previous curve already ends where this one starts.
    const isAtEntry = entryRatio === 0.5 && index > (isClosed ? 0 : 1);
    const entry = isAtEntry ? '' : command + formatPoint(vertex, previous, entryRatio);
    return `${entry}Q${corner} ${formatPoint(vertex, next, computeCornerRatio(vertex, next, tileWindow))}`;
  });
  return commands.join('') + (isClosed ? 'Z' : '');
}

/** Returns SVG path data, with rounded corners, for the part of `paths` that `tileWindow` shows. */
export function buildPathData(paths: readonly TilePath[], isClosed: boolean, tileWindow: TileWindow): string {
  return paths
    .filter((path) => intersectsBounds(path.bounds, tileWindow.cullingBounds))
    .map((path) => cullVertices(path.vertices, tileWindow))
    .filter((vertices) => vertices.length >= (isClosed ? 3 : 2))
    .map((vertices) => formatPath(vertices, isClosed, tileWindow))
    .join('');
}

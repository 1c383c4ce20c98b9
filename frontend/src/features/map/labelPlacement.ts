import type { Point, Size } from '@/utils/geometry';

import { containsPoint, createBounds, expandBounds } from './bounds';
import { CollisionIndex } from './collisionIndex';
import { estimateTextWidth } from './footprints';
import { computeScale } from './projection';
import type { Town } from './tileFormat';
import type { DisplayTile } from './tileLoader';
import type { Bounds } from './types';

export type TownRank = 'city' | 'town' | 'village';

export interface TownLabel {
  town: Town;
  rank: TownRank;
  /** From the town's position to the centre of its name, in screen points. */
  offset: Point;
  /** False when a pin, a marker or the user's dot covers the town's position. */
  hasDot: boolean;
  /** The name's rectangle, in screen points from the world origin. */
  bounds: Bounds;
}

/** `spacing` is the clear margin that a name needs from the names of larger towns. */
export const LABEL_METRICS = {
  city: { fontSize: 16, height: 22, spacing: 8 },
  town: { fontSize: 13, height: 18, spacing: 12 },
  village: { fontSize: 12, height: 16, spacing: 11 },
} as const;

export const TOWN_DOT_SIZE_PT = 7;
/** Distances from a town to its name. The larger ones clear the user's dot, then a pin. */
const GAPS_PT = [5, 19, 32, 46, 60] as const;
const MAX_LABEL_COUNT = 48;

function getTownRank(population: number): TownRank {
  if (population >= 100_000) return 'city';
  return population >= 8_000 ? 'town' : 'village';
}

/** Each zoom level shows a quarter of the area, so it admits towns a quarter of the size. */
function computeMinPopulation(zoom: number): number {
  return 600 * 4 ** (9 - zoom) - 50;
}

/** Lists the towns of `tiles` that lie in the world rectangle `bounds` and matter at `zoom`. */
export function selectTowns(tiles: readonly DisplayTile[], bounds: Bounds, zoom: number): Town[] {
  const minPopulation = computeMinPopulation(zoom);
  const sources = new Set(tiles.map((tile) => tile.source));
  return [...sources].flatMap(
    (source) =>
      source?.towns.filter((town) => town.population >= minPopulation && containsPoint(bounds, town)) ?? [],
  );
}

/** Lists the candidate offsets of a name, in order of preference. */
function listOffsets({ width, height }: Size, hasDot: boolean, isLandmark: boolean): Point[] {
  const listVertical = (gap: number): Point[] => [
    { x: 0, y: height / 2 + gap },
    { x: 0, y: -height / 2 - gap },
  ];
  const listAround = (gap: number): Point[] => [
    ...listVertical(gap),
    { x: width / 2 + gap, y: 0 },
    { x: -width / 2 - gap, y: 0 },
    { x: width / 2, y: height / 2 + gap },
    { x: -width / 2, y: height / 2 + gap },
  ];
  if (isLandmark) return GAPS_PT.flatMap(listAround);
  // Without a dot, a name is read as centred on its town.
  return hasDot ? listAround(GAPS_PT[0]) : GAPS_PT.slice(0, 2).flatMap(listVertical);
}

/**
 * Places names greedily, most populous town first, and omits those that do not fit.
 * `obstacles` are in screen points from the world origin at `zoom`.
 */
export function placeLabels(towns: readonly Town[], zoom: number, obstacles: readonly Bounds[]): TownLabel[] {
  const scale = computeScale(zoom);
  const obstacleIndex = new CollisionIndex();
  const labelIndex = new CollisionIndex();
  obstacles.forEach((bounds) => obstacleIndex.insertEntry({ bounds }));

  const labels: TownLabel[] = [];
  for (const town of [...towns].sort((first, second) => second.population - first.population)) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const rank = getTownRank(town.population);
    const { fontSize, height, spacing } = LABEL_METRICS[rank];
    const anchor = { x: town.x * scale, y: town.y * scale };
    const dotBounds = createBounds(anchor, TOWN_DOT_SIZE_PT, TOWN_DOT_SIZE_PT);
    if (labelIndex.findCollision(expandBounds(dotBounds, spacing))) continue;

    const hasDot = !obstacleIndex.findCollision(dotBounds);
    const width = estimateTextWidth(town.name, fontSize);
    // The largest town is the user's landmark, so its name may move the farthest.
    const placement = listOffsets({ width, height }, hasDot, labels.length === 0)
      .map((offset) => ({
        offset,
        bounds: createBounds({ x: anchor.x + offset.x, y: anchor.y + offset.y }, width, height),
      }))
      .find(
        ({ bounds }) =>
          !obstacleIndex.findCollision(bounds) && !labelIndex.findCollision(expandBounds(bounds, spacing)),
      );
    if (!placement) continue;

    labelIndex.insertEntry(placement);
    labelIndex.insertEntry({ bounds: dotBounds });
    labels.push({ town, rank, hasDot, ...placement });
  }
  return labels;
}

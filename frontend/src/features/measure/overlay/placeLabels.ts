import range from 'lodash/range';

import type { Point, Size } from '@/utils/geometry';

import type { Circle } from '../geometry/types';
import { computeDistance, type Rect } from './viewTransform';

const EDGE_MARGIN_PT = 4;
const LABEL_SPACING_PT = 2;
const GAPS_PT = [4, 18, 38, 62];
const DIRECTIONS = range(12).map((index) => ({
  x: Math.cos((index * Math.PI) / 6),
  y: Math.sin((index * Math.PI) / 6),
}));
const GRID_STEP = { width: 12, height: 12 };

/** Costs are in points of distance between a label and its circle. */
const COVERED_CIRCLE_COST = 70;
const COST_PER_COVERED_PT = 6;
const INWARD_COST = 9;
const SIDEWAYS_COST = 3;

export interface LabelRequest {
  circle: Circle;
  size: Size;
}

export interface LabelSurroundings {
  viewport: Size;
  /** Labels cover these only when there is no better position. */
  circles: readonly Circle[];
  /** Labels never cover these. */
  reservedRects: readonly Rect[];
  /** Labels prefer the side of their circle that faces away from this point, to leave the lines visible. */
  origin: Point;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

export function findNearestPoint(rect: Rect, { x, y }: Point): Point {
  return { x: clampValue(x, rect.x, rect.x + rect.width), y: clampValue(y, rect.y, rect.y + rect.height) };
}

function computeGap(rect: Rect, circle: Circle): number {
  return computeDistance(findNearestPoint(rect, circle), circle) - circle.r;
}

function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width + LABEL_SPACING_PT &&
    second.x < first.x + first.width + LABEL_SPACING_PT &&
    first.y < second.y + second.height + LABEL_SPACING_PT &&
    second.y < first.y + first.height + LABEL_SPACING_PT
  );
}

function listNearbyRects({ circle, size }: LabelRequest, viewport: Size): Rect[] {
  const maxX = viewport.width - size.width - EDGE_MARGIN_PT;
  const maxY = viewport.height - size.height - EDGE_MARGIN_PT;
  return GAPS_PT.flatMap((gap) =>
    DIRECTIONS.map((direction) => {
      const x = circle.x + direction.x * (circle.r + gap + size.width / 2) - size.width / 2;
      const y = circle.y + direction.y * (circle.r + gap + size.height / 2) - size.height / 2;
      return {
        x: clampValue(x, EDGE_MARGIN_PT, maxX),
        y: clampValue(y, EDGE_MARGIN_PT, maxY),
        width: size.width,
        height: size.height,
      };
    }),
  );
}

function listGridRects({ width, height }: Size, viewport: Size, step: Size): Rect[] {
  const xs = range(EDGE_MARGIN_PT, viewport.width - width - EDGE_MARGIN_PT, step.width);
  const ys = range(EDGE_MARGIN_PT, viewport.height - height - EDGE_MARGIN_PT, step.height);
  return xs.flatMap((x) => ys.map((y) => ({ x, y, width, height })));
}

function computePositionCost(rect: Rect, circle: Circle, origin: Point): number {
  const angle = Math.atan2(rect.y + rect.height / 2 - circle.y, rect.x + rect.width / 2 - circle.x);
  const outwardAngle = Math.atan2(circle.y - origin.y, circle.x - origin.x);
  return (
    Math.max(0, computeGap(rect, circle)) +
    INWARD_COST * (1 - Math.cos(angle - outwardAngle)) +
    SIDEWAYS_COST * Math.abs(Math.cos(angle))
  );
}

function computeCoverCost(rect: Rect, circles: readonly Circle[]): number {
  let cost = 0;
  for (const circle of circles) {
    const gap = computeGap(rect, circle);
    if (gap < 0) cost += COVERED_CIRCLE_COST - gap * COST_PER_COVERED_PT;
  }
  return cost;
}

function selectRect(
  candidates: Rect[],
  circle: Circle,
  occupiedRects: readonly Rect[],
  { circles, origin }: LabelSurroundings,
): Rect | null {
  let best: Rect | null = null;
  let bestCost = Infinity;
  for (const rect of candidates) {
    const positionCost = computePositionCost(rect, circle, origin);
    if (positionCost >= bestCost || occupiedRects.some((other) => isOverlapping(rect, other))) continue;
    const cost = positionCost + computeCoverCost(rect, circles);
    if (cost < bestCost) [best, bestCost] = [rect, cost];
  }
  return best;
}

/** Places the labels in order. Each one takes the best rect of the first candidate list that has a free one. */
function placeInOrder(
  requests: readonly LabelRequest[],
  surroundings: LabelSurroundings,
  candidateListers: ((request: LabelRequest) => Rect[])[],
): (Rect | null)[] {
  const occupiedRects = [...surroundings.reservedRects];
  return requests.map((request) => {
    for (const listCandidates of candidateListers) {
      const rect = selectRect(listCandidates(request), request.circle, occupiedRects, surroundings);
      if (!rect) continue;
      occupiedRects.push(rect);
      return rect;
    }
    return null;
  });
}

/**
 * Returns one rect per request, inside the viewport and clear of the others. Earlier requests get the
 * better positions. A rect is null only when the viewport cannot hold that many labels.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  surroundings: LabelSurroundings,
): (Rect | null)[] {
  const { viewport } = surroundings;
  const rects = placeInOrder(requests, surroundings, [
    (request) => listNearbyRects(request, viewport),
    ({ size }) => listGridRects(size, viewport, GRID_STEP),
  ]);
  if (!rects.includes(null)) return rects;

  // Free placement has fragmented a small viewport. Aligned cells waste no area.
  const cellSize = {
    width: Math.max(...requests.map(({ size }) => size.width)) + LABEL_SPACING_PT,
    height: Math.max(...requests.map(({ size }) => size.height)) + LABEL_SPACING_PT,
  };
  return placeInOrder(requests, surroundings, [({ size }) => listGridRects(size, viewport, cellSize)]);
}

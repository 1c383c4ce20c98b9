import type { TFunction } from 'i18next';

import type { ColorName } from '@/constants/theme';
import type { Size } from '@/utils/geometry';

import { isTouching } from '../geometry/computeDistances';
import type { Circle } from '../geometry/types';
import { formatCentimeters, formatDistance } from '../scene/describeResult';
import { listCircles } from '../scene/editScene';
import type { MeasuredBoule, SceneResult } from '../scene/measureScene';
import { getRankColor } from '../scene/teamStyles';
import type { Scene } from '../scene/types';
import { placeLabels } from './placeLabels';
import { projectCircle, type Rect, type ViewTransform } from './viewTransform';

export const LABEL_METRICS = { height: 30, borderWidth: 2, rankDiameter: 22, fontSize: 18, rankFontSize: 14 };
/** Upper bounds for Fredoka SemiBold at `fontSize`, so that a label is sized without a text layout pass. */
const NARROW_CHARACTERS = /[.,\u00A0]/;
const NARROW_CHARACTER_WIDTH_PT = 5;
const CHARACTER_WIDTH_PT = 11;
const HORIZONTAL_PADDING_PT = 15;
/** With less viewport area than this per label, labels omit the unit. */
const MIN_AREA_PER_FULL_LABEL_PT2 = 17_000;
const RING_CLEARANCE_PT = 5;
const FILL_COLORS = { scoring: 'primary', tied: 'spiritLevelAmber' } as const;

export interface OverlayInput {
  scene: Scene;
  result: SceneResult | null;
  view: ViewTransform;
  viewport: Size;
}

export interface DistanceLabel {
  bouleIndex: number;
  rank: number;
  text: string;
  rect: Rect;
  /** The labelled boule, in viewport points. */
  circle: Circle;
  fillColor: ColorName;
  rankColor: ColorName;
}

export function isCircleVisible({ x, y, r }: Circle, { width, height }: Size): boolean {
  return x + r > 0 && x - r < width && y + r > 0 && y - r < height;
}

function computeLabelSize(text: string): Size {
  const textWidth = [...text].reduce(
    (width, character) =>
      width + (NARROW_CHARACTERS.test(character) ? NARROW_CHARACTER_WIDTH_PT : CHARACTER_WIDTH_PT),
    0,
  );
  return {
    width: LABEL_METRICS.rankDiameter + textWidth + HORIZONTAL_PADDING_PT,
    height: LABEL_METRICS.height,
  };
}

function formatLabel(t: TFunction, { distanceMm }: MeasuredBoule, isCompact: boolean): string {
  return isCompact && !isTouching(distanceMm)
    ? formatCentimeters(t, distanceMm)
    : formatDistance(t, distanceMm);
}

/** Labels the boules that the viewport shows. */
export function layoutLabels(
  t: TFunction,
  { scene, result, view, viewport }: OverlayInput,
  reservedRects: readonly Rect[] = [],
): DistanceLabel[] {
  if (!result || !scene.jack) return [];
  const boules = result.boules.filter((boule) => isCircleVisible(projectCircle(boule, view), viewport));
  const isCompact = viewport.width * viewport.height < boules.length * MIN_AREA_PER_FULL_LABEL_PT2;
  const projectRing = (circle: Circle): Circle => {
    const projected = projectCircle(circle, view);
    return { ...projected, r: projected.r + RING_CLEARANCE_PT };
  };
  const requests = boules.map((boule) => {
    const text = formatLabel(t, boule, isCompact);
    return { boule, text, circle: projectRing(boule), size: computeLabelSize(text) };
  });
  const rects = placeLabels(requests, {
    viewport,
    circles: listCircles(scene).map(({ circle }) => projectRing(circle)),
    reservedRects,
    origin: projectCircle(scene.jack, view),
  });

  return requests.flatMap(({ boule: { index, rank, status, team }, text, circle }, requestIndex) => {
    const rect = rects[requestIndex];
    const fillColor = status ? FILL_COLORS[status] : 'surface';
    return rect
      ? [{ bouleIndex: index, rank, text, rect, circle, fillColor, rankColor: getRankColor(team) }]
      : [];
  });
}

import { colors } from '@/constants/theme';
import type { CircleShape, LineShape } from '@/services/imageRenderer/ImageRenderer';

import type { Circle } from '../geometry/types';
import { listCircles } from '../scene/editScene';
import { findMeasuredBoule, type MeasuredBoule, type SceneResult } from '../scene/measureScene';
import { TEAM_STYLES } from '../scene/teamStyles';
import type { CircleId } from '../scene/types';
import type { DistanceLabel, OverlayInput } from './layoutLabels';
import { findNearestPoint } from './placeLabels';
import { computeDistance, projectCircle, type Point } from './viewTransform';

export type Mark = CircleShape | LineShape;

/** Every stroke lies on a wider dark one, so that it reads on pale gravel. */
const OUTLINE_WIDTH_PT = 1.25;
const RING_WIDTH_PT = 2.5;
const HIGHLIGHT_WIDTH_PT = 4.5;
const LINE_WIDTH_PT = 1.5;
const HIGHLIGHT_LINE_WIDTH_PT = 3.5;
const DASH_PT = 6;
const STATUS_COLORS = { scoring: colors.primary, tied: colors.spiritLevelAmber };

export function addOutline(mark: Mark): Mark[] {
  const width = mark.strokeWidth + 2 * OUTLINE_WIDTH_PT;
  return [{ ...mark, strokeColor: colors.cameraBackground, strokeWidth: width }, mark];
}

/** The ring lies outside `circle`, so that the boule's own edge stays visible. */
function createRing({ x, y, r }: Circle, strokeColor: string, strokeWidth: number): CircleShape {
  return { kind: 'circle', x, y, r: r + strokeWidth / 2, strokeColor, strokeWidth };
}

function moveToward(start: Point, target: Point, length: number): Point {
  const ratio = length / computeDistance(start, target);
  return { x: start.x + (target.x - start.x) * ratio, y: start.y + (target.y - start.y) * ratio };
}

function buildDistanceLine(jack: Circle, boule: Circle, status: MeasuredBoule['status']): Mark[] {
  if (computeDistance(jack, boule) <= jack.r + boule.r) return [];
  return addOutline({
    kind: 'line',
    from: moveToward(jack, boule, jack.r),
    to: moveToward(boule, jack, boule.r),
    strokeColor: status ? STATUS_COLORS[status] : colors.surface,
    strokeWidth: status ? HIGHLIGHT_LINE_WIDTH_PT : LINE_WIDTH_PT,
  });
}

/** The circle around the jack that reaches the scorer. Omitted when perspective puts another boule in it. */
function buildScoringRadius(jack: Circle, [scorer, ...others]: Circle[]): Mark[] {
  if (!scorer) return [];
  const r = computeDistance(jack, scorer) - scorer.r;
  if (r <= jack.r || others.some((boule) => computeDistance(jack, boule) - boule.r < r)) return [];
  return addOutline({
    ...jack,
    kind: 'circle',
    r,
    strokeColor: colors.surface,
    strokeWidth: 1.25,
    dashLength: DASH_PT,
  });
}

function buildLeader({ circle, rect }: DistanceLabel): Mark[] {
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  if (computeDistance(circle, findNearestPoint(rect, circle)) <= circle.r) return [];
  // The label is a capsule: the leader ends on its axis, where the label hides it.
  const axis = { x: rect.x + rect.height / 2, y: center.y, width: rect.width - rect.height, height: 0 };
  const to = findNearestPoint(axis, circle);
  const from = moveToward(circle, to, circle.r);
  return [{ kind: 'line', from, to, strokeColor: colors.cameraBackground, strokeWidth: 3 }];
}

function buildRings(circle: Circle, id: CircleId, color: string, result: SceneResult | null): Mark[] {
  const status = findMeasuredBoule(result, id)?.status;
  const ring = createRing(circle, color, RING_WIDTH_PT);
  const outerCircle = { ...circle, r: circle.r + RING_WIDTH_PT + OUTLINE_WIDTH_PT };
  if (id === result?.circleToCheck) {
    const checkRing = createRing({ ...circle, r: circle.r + 8 }, colors.spiritLevelAmber, HIGHLIGHT_WIDTH_PT);
    return [...addOutline({ ...checkRing, dashLength: DASH_PT }), ...addOutline(ring)];
  }
  if (!status) return addOutline(ring);
  return [
    ...addOutline(createRing(outerCircle, STATUS_COLORS[status], HIGHLIGHT_WIDTH_PT)),
    ...addOutline(ring),
  ];
}

/** The lines and rings over the photo, in viewport points and in drawing order. */
export function buildMarks({ scene, result, view }: OverlayInput, labels: readonly DistanceLabel[]): Mark[] {
  const rings = listCircles(scene).flatMap(({ id, circle }) => {
    const team = id === 'jack' ? null : scene.boules[id]?.team;
    const color = team ? colors[TEAM_STYLES[team].color] : colors.surface;
    return buildRings(projectCircle(circle, view), id, color, result);
  });
  if (!result || !scene.jack) return rings;

  const jack = projectCircle(scene.jack, view);
  const boules = result.boules.map((boule) => ({ ...projectCircle(boule, view), status: boule.status }));
  return [
    ...(boules[0]?.status === 'scoring' ? buildScoringRadius(jack, boules) : []),
    ...[...boules].reverse().flatMap((boule) => buildDistanceLine(jack, boule, boule.status)),
    ...labels.flatMap(buildLeader),
    ...rings,
  ];
}

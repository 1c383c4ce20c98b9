import { colors } from '@/constants/theme';
import type { CircleShape, LineShape } from '@/services/imageRenderer/ImageRenderer';
import type { Point } from '@/utils/geometry';

import type { Circle, TeamId } from '../geometry/types';
import { listCircles } from '../scene/editScene';
import { findMeasuredBoule, type MeasuredBoule, type SceneResult } from '../scene/measureScene';
import { TEAM_STYLES } from '../scene/teamStyles';
import type { CircleId } from '../scene/types';
import type { DistanceLabel, OverlayInput } from './layoutLabels';
import { findNearestPoint } from './placeLabels';
import { computeDistance, projectCircle } from './viewTransform';

export type Mark = CircleShape | LineShape;

/** Every stroke lies on a wider dark one, so that it reads on pale gravel. */
const OUTLINE_WIDTH_PT = 1;
const RING_WIDTH_PT = 2.5;
const TEAM_RING_WIDTH_PT = 3;
/** The white edge that sets a team's colour off from the dark outline. */
const TEAM_RING_EDGE_PT = 1.25;
const HIGHLIGHT_WIDTH_PT = 4.5;
const LINE_WIDTH_PT = 2;
/** Lines to further boules would only hide the ones that matter. */
const MAX_LINE_COUNT = 6;
const HIGHLIGHT_LINE_WIDTH_PT = 3.5;
const CHECK_RING_GAP_PT = 12;
const DASH_PT = 5;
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
    strokeWidth: LINE_WIDTH_PT,
    dashLength: DASH_PT,
  });
}

function buildLeader({ circle, rect }: DistanceLabel): Mark[] {
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  if (computeDistance(circle, findNearestPoint(rect, circle)) <= circle.r) return [];
  // The label is a capsule: the leader ends on its axis, where the label hides it.
  const axis = { x: rect.x + rect.height / 2, y: center.y, width: rect.width - rect.height, height: 0 };
  const to = findNearestPoint(axis, circle);
  const from = moveToward(circle, to, circle.r - RING_WIDTH_PT);
  return [{ kind: 'line', from, to, strokeColor: colors.cameraBackground, strokeWidth: 3 }];
}

function buildRing(circle: Circle, team: TeamId | null): Mark[] {
  if (!team) return addOutline(createRing(circle, colors.surface, RING_WIDTH_PT));
  const ring = createRing(circle, colors.surface, TEAM_RING_WIDTH_PT + 2 * TEAM_RING_EDGE_PT);
  return [
    ...addOutline(ring),
    { ...ring, strokeColor: colors[TEAM_STYLES[team].color], strokeWidth: TEAM_RING_WIDTH_PT },
  ];
}

function buildHighlight(
  circle: Circle,
  id: CircleId,
  team: TeamId | null,
  result: SceneResult | null,
): Mark[] {
  if (id === result?.circleToCheck) {
    const checkRing = createRing(
      { ...circle, r: circle.r + CHECK_RING_GAP_PT },
      colors.spiritLevelAmber,
      HIGHLIGHT_WIDTH_PT,
    );
    return addOutline({ ...checkRing, dashLength: DASH_PT });
  }
  const status = findMeasuredBoule(result, id)?.status;
  if (!status) return [];
  const ringWidth = team ? TEAM_RING_WIDTH_PT + 2 * TEAM_RING_EDGE_PT : RING_WIDTH_PT;
  const outerCircle = { ...circle, r: circle.r + ringWidth + OUTLINE_WIDTH_PT };
  return addOutline(createRing(outerCircle, STATUS_COLORS[status], HIGHLIGHT_WIDTH_PT));
}

/** The lines and rings over the photo, in viewport points and in drawing order. */
export function buildMarks({ scene, result, view }: OverlayInput, labels: readonly DistanceLabel[]): Mark[] {
  // Reversed, so that the jack's ring lies over that of a boule which touches it.
  const rings = listCircles(scene)
    .reverse()
    .flatMap(({ id, circle }) => {
      const team = id === 'jack' ? null : (scene.boules[id]?.team ?? null);
      const projected = projectCircle(circle, view);
      return [...buildHighlight(projected, id, team, result), ...buildRing(projected, team)];
    });
  if (!result || !scene.jack) return rings;

  const jack = projectCircle(scene.jack, view);
  const boules = result.boules.map((boule) => ({ ...projectCircle(boule, view), status: boule.status }));
  return [
    ...(boules[0]?.status === 'scoring' ? buildScoringRadius(jack, boules) : []),
    ...boules
      .slice(0, MAX_LINE_COUNT)
      .reverse()
      .flatMap((boule) => buildDistanceLine(jack, boule, boule.status)),
    ...labels.flatMap(buildLeader),
    ...rings,
  ];
}

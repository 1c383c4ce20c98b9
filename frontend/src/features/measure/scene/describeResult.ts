import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { Mood } from '@/components/illustrations/Mascot';
import type { ColorName } from '@/constants/theme';

import { isTouching } from '../geometry/computeDistances';
import type { TeamPoints } from '../geometry/computeVerdict';
import { TIE_MARGIN_MM } from '../geometry/constants';
import { findMeasuredBoule, type SceneResult } from './measureScene';
import { TEAM_STYLES } from './teamStyles';
import type { CircleId } from './types';

/** From this margin on, centimetres read better than millimetres. */
const MIN_CENTIMETER_MARGIN_MM = 100;

export interface VerdictDescription {
  headline: string;
  detail: string;
  color: ColorName;
  mood: Mood;
}

// Intl.NumberFormat is a native call on Hermes, too slow for 12 labels per drag frame.
export function formatCentimeters(t: TFunction, lengthMm: number): string {
  return (lengthMm / 10).toFixed(1).replace('.', t('measure.decimalSeparator'));
}

export function formatDistance(t: TFunction, distanceMm: number): string {
  if (isTouching(distanceMm)) return t('measure.touching');
  return t('measure.centimeters', { value: formatCentimeters(t, distanceMm) });
}

function formatMargin(t: TFunction, marginMm: number): string {
  if (marginMm < 1) return t('measure.underOneMillimeter');
  if (marginMm >= MIN_CENTIMETER_MARGIN_MM) return formatDistance(t, marginMm);
  // A tie must not read as the margin that would settle it.
  const maxValue = marginMm < TIE_MARGIN_MM ? TIE_MARGIN_MM - 1 : Infinity;
  return t('measure.millimeters', { value: Math.min(Math.round(marginMm), maxValue) });
}

export function describeCircle(t: TFunction, result: SceneResult | null, id: CircleId): string {
  if (id === 'jack') return t('measure.jack');
  const boule = findMeasuredBoule(result, id);
  if (!boule) return t('measure.boule', { rank: id + 1 });
  return t('measure.measuredBoule', { rank: boule.rank, distance: formatDistance(t, boule.distanceMm) });
}

function describePoints(t: TFunction, { team, count, doubtfulIndices, isAtLeast }: TeamPoints): string {
  if (doubtfulIndices.length > 0) {
    return t('measure.verdict.doubtfulPoints', { team, min: count - doubtfulIndices.length, max: count });
  }
  return t(isAtLeast ? 'measure.verdict.minimumPoints' : 'measure.verdict.points', { team, count });
}

function describeMargin(t: TFunction, { verdict: { marginMm, tie, points } }: SceneResult): string {
  if (marginMm === null) return t('measure.verdict.onlyBoule');
  const margin = formatMargin(t, marginMm);
  if (tie) return t('measure.verdict.tieMargin', { margin });
  return t(points ? 'measure.verdict.margin' : 'measure.verdict.shortMargin', { margin });
}

export function describeVerdict(t: TFunction, result: SceneResult): VerdictDescription {
  const { verdict, circleToCheck } = result;
  if (circleToCheck !== null) {
    const boule = findMeasuredBoule(result, circleToCheck);
    const headline = boule ? t('measure.check.boule', { rank: boule.rank }) : t('measure.check.jack');
    return { headline, detail: t('measure.check.question'), color: 'warning', mood: 'happy' };
  }
  const detail = describeMargin(t, result);
  if (verdict.points) {
    const { color } = TEAM_STYLES[verdict.points.team];
    return { headline: describePoints(t, verdict.points), detail, color, mood: 'delighted' };
  }
  if (verdict.tie) return { headline: t('measure.verdict.tie'), detail, color: 'warning', mood: 'happy' };
  return { headline: t('measure.verdict.closest'), detail, color: 'text', mood: 'happy' };
}

/** What limits the verdict, one sentence per caveat. */
export function describeCaveats(
  t: TFunction,
  { verdict, isApproximate, circleToCheck }: SceneResult,
): string[] {
  if (circleToCheck !== null) return [];
  const hasDoubtfulPoint = Boolean(verdict.points?.doubtfulIndices.length);
  return compact([
    isApproximate && t('measure.caveats.approximate'),
    hasDoubtfulPoint && t('measure.caveats.doubtfulPoint'),
    verdict.isTapeSuggested && !hasDoubtfulPoint && t('measure.caveats.tape'),
  ]);
}

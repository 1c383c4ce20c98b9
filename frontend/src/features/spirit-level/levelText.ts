import type { TFunction } from 'i18next';

import { DISTORTION_LIMIT_DEGREES } from './reading/levelState';
import type { LevelIndication } from './useSpiritLevel';

/** One decimal where it matters; whole degrees past the distortion limit. */
export function formatDegrees(degrees: number, language: string): string {
  const fractionDigits = degrees < DISTORTION_LIMIT_DEGREES + 0.5 ? 1 : 0;
  const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
  return `${degrees.toLocaleString(language, options)}°`;
}

/** What the player should do next. */
export function getLevelHint(indication: LevelIndication, t: TFunction): string {
  return 'highSide' in indication
    ? t(`spiritLevel.lower.${indication.highSide}`)
    : t(`spiritLevel.hints.${indication.status}`);
}

import type { Side } from './rules/scoring';

/** `color` names both the theme colour and the badge tone of a side. */
export const SIDE_STYLES = {
  A: { color: 'teamA', faceClass: 'bg-team-a', edgeClass: 'bg-team-a-border', borderClass: 'border-team-a' },
  B: { color: 'teamB', faceClass: 'bg-team-b', edgeClass: 'bg-team-b-border', borderClass: 'border-team-b' },
} as const satisfies Record<Side, object>;

import type { ColorName } from '@/constants/theme';

import type { TeamId } from '../geometry/types';

export const TEAM_IDS: readonly TeamId[] = ['A', 'B'];

export const TEAM_STYLES = {
  A: { color: 'teamA', className: 'bg-team-a' },
  B: { color: 'teamB', className: 'bg-team-b' },
} as const satisfies Record<TeamId, { color: ColorName; className: string }>;

/** The colour behind a boule's rank. */
export function getRankColor(team: TeamId | null): ColorName {
  return team ? TEAM_STYLES[team].color : 'text';
}

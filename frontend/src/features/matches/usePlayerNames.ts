import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/matches';

import { getTeam, type Side } from './rules/scoring';
import type { Game } from './useGameMatches';

/** The players' names by side. Signed out, the game holds no names and both lists are empty. */
export function usePlayerNames(game: Game, match: Match): Record<Side, string[]> {
  const { t } = useTranslation();
  const participants = [...game.participants, ...game.formerParticipants];
  const getName = (participantId: string): string =>
    participants.find(({ id }) => id === participantId)?.name ?? t('common.formerPlayer');
  const listNames = (side: Side): string[] =>
    participants.length === 0 ? [] : getTeam(match, side).participantIds.map(getName);
  return { A: listNames('A'), B: listNames('B') };
}

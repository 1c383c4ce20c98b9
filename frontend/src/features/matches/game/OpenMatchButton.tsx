import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';

import { findMatchToResume } from '../rules/series';
import { getOrganizerParticipantId, useGameMatches, type Game } from '../useGameMatches';

interface OpenMatchButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  game: Game;
}

/** Resumes the playing match, or opens the draw. It works offline. Null unless the viewer can score. */
export function OpenMatchButton({ game, ...buttonProps }: OpenMatchButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = useGameMatches(game);
  if (!game.permissions.canScore) return null;

  const playingMatch = findMatchToResume(matches, getOrganizerParticipantId(game));
  return playingMatch ? (
    <Button
      {...buttonProps}
      icon="play"
      label={t('matches.open.resume')}
      onPress={() => navigation.navigate('Match', { gameId: game.id, matchId: playingMatch.id })}
    />
  ) : (
    <Button
      {...buttonProps}
      icon="shuffle"
      label={t(matches.length > 0 ? 'matches.winner.newDraw' : 'teams.drawTeams')}
      onPress={() => navigation.navigate('Teams', { gameId: game.id })}
    />
  );
}

import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/context/SessionContext';
import { GameLoader, MatchSignedOutScreen } from '@/features/matches/GameLoader';
import { createDrawOperations, getMatchTarget } from '@/features/matches/queue/createOperations';
import { useMatchQueue } from '@/features/matches/queue/MatchQueueContext';
import { useGameMatches, type Game } from '@/features/matches/useGameMatches';

import { AttendanceView } from './AttendanceView';
import { LineupView } from './lineup/LineupView';
import { useTeamDraw } from './useTeamDraw';

export function TeamsScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  if (!isSignedIn) return <MatchSignedOutScreen />;
  return (
    <GameLoader gameId={route.params.gameId} title={t('teams.title')}>
      {(game) =>
        game.permissions.canScore ? <TeamsEditor game={game} /> : <DrawUnavailableView game={game} />
      }
    </GameLoader>
  );
}

function TeamsEditor({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useMatchQueue();
  const matches = useGameMatches(game);
  const teamDraw = useTeamDraw(game, matches);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const hasStartedRef = useRef(false);
  const playingMatches = matches.filter((match) => match.state === 'playing');
  const { lineup, format } = teamDraw;
  if (!lineup) return <AttendanceView teamDraw={teamDraw} />;

  const startMatches = (): void => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    const pairings = lineup.pairings.map((teams) => teams.map((team) => team.map(({ id }) => id)));
    const creations = createDrawOperations(game.id, format, pairings);
    queue?.enqueue([
      ...playingMatches.map((match) => ({ type: 'abandonMatch' as const, ...getMatchTarget(match) })),
      ...creations,
    ]);
    navigation.dispatch(StackActions.replace('Match', { gameId: game.id, matchId: creations[0]?.matchId }));
  };

  return (
    <>
      <LineupView
        teamDraw={teamDraw}
        lineup={lineup}
        onStart={playingMatches.length > 0 ? () => setIsConfirmOpen(true) : startMatches}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        isDestructive
        title={t('teams.replace.title', { count: playingMatches.length })}
        message={t('teams.replace.message')}
        confirmLabel={t('teams.replace.confirm')}
        onConfirm={startMatches}
        onClose={() => setIsConfirmOpen(false)}
      />
    </>
  );
}

function DrawUnavailableView({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = game.state === 'cancelled' ? 'cancelled' : 'organizerOnly';
  return (
    <Screen header={<ScreenHeader title={t('teams.title')} />}>
      <EmptyState
        title={t(`teams.${reason}.title`)}
        message={t(`teams.${reason}.message`)}
        mood={reason === 'cancelled' ? 'sad' : 'happy'}
      >
        <Button
          label={t('matches.missing.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('GameDetail', { gameId: game.id }))}
        />
      </EmptyState>
    </Screen>
  );
}

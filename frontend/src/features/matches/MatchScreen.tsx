import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/matches';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/context/SessionContext';

import { GameLoader, MatchSignedOutScreen } from './GameLoader';
import { QueueStatus } from './queue/QueueStatus';
import { getWinnerSide } from './rules/scoring';
import { ScoreboardView } from './scoreboard/ScoreboardView';
import { useGameMatches, type Game } from './useGameMatches';
import { useMatchActions } from './useMatchActions';
import { useMeasuredEnd, type MeasuredEnd } from './useMeasuredEnd';
import { WinnerView } from './winner/WinnerView';

type MatchParams = { gameId: string; inviteToken?: string; matchId: string; measuredEnd?: MeasuredEnd };

export function MatchScreen({ route: { params } }: StaticScreenProps<MatchParams>): ReactElement {
  const { t } = useTranslation();
  return (
    <GameLoader gameId={params.gameId} inviteToken={params.inviteToken} title={t('matches.title')}>
      {(game) => <MatchSelector game={game} params={params} />}
    </GameLoader>
  );
}

function MatchSelector({ game, params }: { game: Game; params: MatchParams }): ReactElement {
  const { isSignedIn } = useSession();
  const matches = useGameMatches(game);
  const match = matches.find(({ id }) => id === params.matchId);
  if (!match) return isSignedIn ? <MissingMatchView params={params} /> : <MatchSignedOutScreen />;
  return (
    <MatchView key={match.id} game={game} match={match} matches={matches} measuredEnd={params.measuredEnd} />
  );
}

interface MatchViewProps {
  game: Game;
  match: Match;
  matches: Match[];
  measuredEnd?: MeasuredEnd;
}

function MatchView({ measuredEnd, ...props }: MatchViewProps): ReactElement {
  const actions = useMatchActions(props.match, props.matches);
  useMeasuredEnd(props.match, measuredEnd);
  const winnerSide = getWinnerSide(props.match);
  useWinHaptic(winnerSide !== null);
  return winnerSide ? (
    <WinnerView {...props} actions={actions} winnerSide={winnerSide} />
  ) : (
    <ScoreboardView {...props} actions={actions} />
  );
}

/** Vibrates when the match is won on screen, not when an old result is opened. */
function useWinHaptic(isWon: boolean): void {
  const wasWonRef = useRef(isWon);
  useEffect(() => {
    if (isWon && !wasWonRef.current) void notificationAsync(NotificationFeedbackType.Success);
    wasWonRef.current = isWon;
  }, [isWon]);
}

function MissingMatchView({ params: { gameId, inviteToken } }: { params: MatchParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('matches.title')} />}>
      <QueueStatus gameId={gameId} />
      <EmptyState mood="sad" title={t('matches.missing.title')} message={t('matches.missing.message')}>
        <Button
          label={t('matches.missing.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('GameDetail', { gameId, inviteToken }))}
        />
      </EmptyState>
    </Screen>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/matches';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { QueueStatus } from '../queue/QueueStatus';
import { getScores, SIDES, type Side } from '../rules/scoring';
import { countWins, listParallelMatches, listSeries } from '../rules/series';
import type { Game } from '../useGameMatches';
import type { MatchActions } from '../useMatchActions';
import { usePlayerNames } from '../usePlayerNames';
import { AddEndSheet } from './AddEndSheet';
import { EndsSection } from './EndsSection';
import { MatchOptions, type MatchOptionsSheet } from './MatchOptions';
import { ParallelMatchTabs } from './ParallelMatchTabs';
import { ScoreCard } from './ScoreCard';
import { ViewerStatus } from './ViewerStatus';

export interface ScoreboardViewProps {
  game: Game;
  match: Match;
  matches: Match[];
  actions: MatchActions;
}

export function ScoreboardView({ game, match, matches, actions }: ScoreboardViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowFrame();
  const playerNames = usePlayerNames(game, match);
  const [endSides, setEndSides] = useState<readonly Side[] | null>(null);
  const [optionsSheet, setOptionsSheet] = useState<MatchOptionsSheet | null>(null);
  const { canScore } = game.permissions;
  const scores = getScores(match);
  const series = listSeries(matches, match.seriesId);
  const endNumber = match.ends.length + 1;

  function openCamera(): void {
    const teamNames = { A: playerNames.A.join(', '), B: playerNames.B.join(', ') };
    navigation.navigate('MatchCamera', { matchContext: { gameId: game.id, matchId: match.id, teamNames } });
  }

  const header = (
    <ScreenHeader title={t(`matches.titles.${match.kind}`, { target: match.targetScore })}>
      {canScore && match.kind === 'tiebreaker' && (
        <IconButton
          icon="pencil"
          accessibilityLabel={t('matches.target.edit')}
          onPress={() => setOptionsSheet('target')}
        />
      )}
      {canScore && (
        <IconButton
          icon="ellipsis"
          accessibilityLabel={t('matches.options.title')}
          onPress={() => setOptionsSheet('menu')}
        />
      )}
    </ScreenHeader>
  );
  const footer = canScore && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'ruler'}
        label={t('matches.measure')}
        onPress={openCamera}
        className="grow"
      />
      <Button
        icon={isNarrow ? undefined : 'plus'}
        label={t('matches.addEnd')}
        onPress={() => setEndSides(SIDES)}
        className="grow"
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      {isFocused && <KeepAwake />}
      <ParallelMatchTabs
        parallelMatches={listParallelMatches(matches, match.drawId)}
        selectedSeriesId={match.seriesId}
        onSelect={actions.openMatch}
      />
      <View className="gap-2.5">
        <View className="flex-row gap-2.5">
          {SIDES.map((side) => (
            <ScoreCard
              key={side}
              side={side}
              score={scores[side]}
              targetScore={match.targetScore}
              playerNames={playerNames[side]}
              onPress={canScore ? () => setEndSides([side]) : undefined}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Badge icon="flag" label={t('matches.ends.number', { number: endNumber })} />
          {series.length > 1 && <Badge icon="trophy" label={t('matches.series', countWins(series))} />}
        </View>
      </View>
      <QueueStatus gameId={game.id} />
      {!canScore && <ViewerStatus game={game} />}
      <EndsSection match={match} onUndo={canScore ? actions.undoLastEnd : undefined} />
      <AddEndSheet
        sides={endSides}
        endNumber={endNumber}
        playerNames={playerNames}
        onSelect={(end) => {
          setEndSides(null);
          actions.addEnd(end);
        }}
        onClose={() => setEndSides(null)}
      />
      <MatchOptions match={match} actions={actions} sheet={optionsSheet} onSheetChange={setOptionsSheet} />
    </Screen>
  );
}

function KeepAwake(): null {
  // Releasing the lock rejects when the Android activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

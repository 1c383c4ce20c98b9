import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen, useBottomPaddingPt } from '@/components/Screen';
import { BackButton } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { QueueStatus } from '../queue/QueueStatus';
import { getScores, isFanny, type Side } from '../rules/scoring';
import { countWins, findSuccessor, isSeriesTied, listParallelMatches, listSeries } from '../rules/series';
import { EndsSection } from '../scoreboard/EndsSection';
import { ParallelMatchTabs } from '../scoreboard/ParallelMatchTabs';
import type { ScoreboardViewProps } from '../scoreboard/ScoreboardView';
import { SIDE_STYLES } from '../sideStyles';
import { usePlayerNames } from '../usePlayerNames';
import { NextMatchButtons } from './NextMatchButtons';
import { Podium } from './Podium';
import { VictoryScene } from './VictoryScene';

/** Past this scroll offset, text would pass under the floating buttons and the status bar. */
const OPAQUE_HEADER_OFFSET_PT = 80;

export function WinnerView({
  game,
  match,
  matches,
  actions,
  winnerSide,
}: ScoreboardViewProps & { winnerSide: Side }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPaddingPt = useBottomPaddingPt();
  const isNarrow = useIsNarrowFrame();
  const [isScrolled, setIsScrolled] = useState(false);
  const playerNames = usePlayerNames(game, match);
  const series = listSeries(matches, match.seriesId);
  const successor = findSuccessor(matches, match);
  const canContinue = game.permissions.canScore && !successor;
  const bestPoints = Math.max(...match.ends.map((end) => end.points));

  const footer = successor ? (
    <Button
      icon="arrow-right"
      label={t('matches.winner.nextMatch')}
      onPress={() => actions.openMatch(successor.id)}
    />
  ) : (
    canContinue && <NextMatchButtons isSeriesTied={isSeriesTied(series)} actions={actions} />
  );

  return (
    <Screen isEdgeToEdge isScrollable={false} footer={footer}>
      <ScrollView
        bounces={false}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET_PT)}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: bottomPaddingPt }}
      >
        <VictoryScene isFanny={isFanny(match)} />
        <View className="gap-3.5 px-4 pt-4">
          <QueueStatus gameId={game.id} />
          <ParallelMatchTabs
            parallelMatches={listParallelMatches(matches, match.drawId)}
            selectedSeriesId={match.seriesId}
            onSelect={actions.openMatch}
          />
          <View className="gap-0.5">
            <Text
              variant={isNarrow ? 'title' : 'display'}
              role="heading"
              color={SIDE_STYLES[winnerSide].color}
              className="text-center"
            >
              {t('matches.winner.title', { side: winnerSide })}
            </Text>
            {isFanny(match) && (
              <Text color="textMuted" className="text-center">
                {t('matches.winner.fannyMessage', { side: winnerSide === 'A' ? 'B' : 'A' })}
              </Text>
            )}
          </View>
          <Podium winnerSide={winnerSide} scores={getScores(match)} playerNames={playerNames} />
          <View className="flex-row flex-wrap justify-center gap-2">
            {series.length > 1 && (
              <Badge tone="primary" icon="trophy" label={t('matches.series', countWins(series))} />
            )}
            <Badge label={t('matches.winner.summary', { count: match.ends.length, best: bestPoints })} />
          </View>
          <EndsSection match={match} />
        </View>
      </ScrollView>
      <View
        pointerEvents="box-none"
        className={clsx(
          'absolute inset-x-0 top-0 flex-row items-start justify-between gap-3 px-4 pb-2',
          isScrolled && 'bg-background',
        )}
        style={{ paddingTop: insets.top + 8 }}
      >
        <BackButton icon="x" />
        {canContinue &&
          (isNarrow ? (
            <IconButton
              icon="undo-2"
              accessibilityLabel={t('matches.ends.undo')}
              onPress={actions.undoLastEnd}
            />
          ) : (
            <Button
              variant="secondary"
              size="small"
              icon="undo-2"
              label={t('matches.ends.undo')}
              onPress={actions.undoLastEnd}
              className="shrink"
            />
          ))}
      </View>
    </Screen>
  );
}

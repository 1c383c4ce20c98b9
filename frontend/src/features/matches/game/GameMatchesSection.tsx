import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Match } from '@/api/matches';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

import { useQueueState } from '../queue/MatchQueueContext';
import { QueueStatus } from '../queue/QueueStatus';
import { getScores, isFanny, type Side } from '../rules/scoring';
import { groupByDraw, groupBySeries } from '../rules/series';
import { useGameMatches, type Game } from '../useGameMatches';
import { usePlayerNames } from '../usePlayerNames';
import { MatchScoreLines } from './MatchScoreLines';

interface GameMatchesSectionProps {
  game: Game;
  inviteToken?: string;
}

/** The teams and scores of a game, latest draw first. Null before the first match. */
export function GameMatchesSection({ game, inviteToken }: GameMatchesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const draws = groupByDraw(useGameMatches(game));
  const hasRefusals = useQueueState().refusals.some(({ operation }) => operation.gameId === game.id);
  if (draws.length === 0) return hasRefusals ? <QueueStatus gameId={game.id} /> : null;

  return (
    <Section title={t('matches.section.title')}>
      <QueueStatus gameId={game.id} />
      {draws
        .map((drawMatches, index) => (
          <DrawResults
            key={index}
            game={game}
            inviteToken={inviteToken}
            drawMatches={drawMatches}
            drawNumber={draws.length > 1 ? index + 1 : null}
          />
        ))
        .reverse()}
    </Section>
  );
}

interface DrawResultsProps extends GameMatchesSectionProps {
  drawMatches: Match[];
  /** Null when the game has one draw. */
  drawNumber: number | null;
}

function DrawResults({ drawMatches, drawNumber, ...rowProps }: DrawResultsProps): ReactElement {
  const { t } = useTranslation();
  const seriesList = groupBySeries(drawMatches);

  function getTitle(match: Match, seriesIndex: number): string {
    const kind = t(`matches.kinds.${match.kind}`);
    if (seriesList.length === 1) return `${kind} · ${t(`teams.formats.${match.format}`)}`;
    const numbered = t('matches.numbered', { number: seriesIndex + 1 });
    return match.kind === 'normal' ? numbered : `${numbered} · ${kind}`;
  }

  return (
    <View className="gap-2">
      {drawNumber !== null && (
        <Text variant="captionStrong" color="textMuted">
          {t('matches.section.draw', { number: drawNumber })}
        </Text>
      )}
      <ListCard>
        {seriesList.flatMap((series, seriesIndex) =>
          series.map((match) => (
            <MatchRow key={match.id} {...rowProps} match={match} title={getTitle(match, seriesIndex)} />
          )),
        )}
      </ListCard>
    </View>
  );
}

function MatchRow({
  game,
  inviteToken,
  match,
  title,
}: GameMatchesSectionProps & { match: Match; title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playerNames = usePlayerNames(game, match);
  const scores = getScores(match);
  const isPlaying = match.state === 'playing' && game.state !== 'cancelled';
  const describeSide = (side: Side): string =>
    [t('matches.teamScore', { side, score: scores[side] }), ...playerNames[side]].join(', ');
  const labelParts = [title, isPlaying && t('matches.section.playing'), describeSide('A'), describeSide('B')];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Match', { gameId: game.id, matchId: match.id, inviteToken })}
      className="gap-1.5 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="captionStrong" color="textMuted" className="flex-1">
          {title}
        </Text>
        {isPlaying && <Badge tone="success" icon="radio" label={t('matches.section.playing')} />}
        {isFanny(match) && <Badge tone="primary" label={t('matches.winner.fanny')} />}
        <Icon name="chevron-right" size={18} color="textMuted" />
      </View>
      <MatchScoreLines game={game} match={match} />
    </Pressable>
  );
}

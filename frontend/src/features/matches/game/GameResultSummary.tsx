import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import { useGameMatches, type Game } from '../useGameMatches';
import { MatchScoreLines } from './MatchScoreLines';

/** The latest match of a game, for a list card. It holds no control. Null before the first match. */
export function GameResultSummary({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const matches = useGameMatches(game);
  const latestMatch = matches.at(-1);
  if (!latestMatch) return null;

  return (
    <View className="gap-1 rounded-control bg-background px-3 py-2">
      <MatchScoreLines game={game} match={latestMatch} isCompact />
      {matches.length > 1 && (
        <Text variant="caption" color="textMuted">
          {t('matches.section.more', { count: matches.length - 1 })}
        </Text>
      )}
    </View>
  );
}

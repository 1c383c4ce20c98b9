import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/matches';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { getScores, getWinnerSide, SIDES } from '../rules/scoring';
import { SIDE_STYLES } from '../sideStyles';
import type { Game } from '../useGameMatches';
import { usePlayerNames } from '../usePlayerNames';

interface MatchScoreLinesProps {
  game: Game;
  match: Match;
  /** Truncates each team's names to one line. */
  isCompact?: boolean;
}

/** One line per team: its letter, its players and its score. */
export function MatchScoreLines({ game, match, isCompact = false }: MatchScoreLinesProps): ReactElement {
  const { t } = useTranslation();
  const playerNames = usePlayerNames(game, match);
  const scores = getScores(match);
  const winnerSide = getWinnerSide(match);
  return (
    <View className="gap-1">
      {SIDES.map((side) => {
        const hasLost = winnerSide !== null && winnerSide !== side;
        return (
          <View key={side} className="flex-row items-center gap-2">
            <View
              className={clsx('size-6 items-center justify-center rounded-full', SIDE_STYLES[side].faceClass)}
            >
              <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1}>
                {side}
              </Text>
            </View>
            <Text
              variant={hasLost ? 'body' : 'bodyStrong'}
              color={hasLost ? 'textMuted' : 'text'}
              numberOfLines={isCompact ? 1 : undefined}
              className="flex-1"
            >
              {playerNames[side].join(', ') || t('matches.team', { side })}
            </Text>
            {winnerSide === side && <Icon name="trophy" size={17} color="warning" />}
            <Text
              variant="title"
              color={hasLost ? 'textMuted' : SIDE_STYLES[side].color}
              className="min-w-7 text-right"
            >
              {scores[side]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

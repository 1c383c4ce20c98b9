import clsx from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { SPRING_CONFIG } from '@/constants/theme';

import { SIDES, type Side } from '../rules/scoring';
import { SIDE_STYLES } from '../sideStyles';

const STEPS = {
  winner: {
    heightClass: 'h-[104px]',
    scoreStyle: { fontSize: 68, lineHeight: 82 },
    avatarSize: 44,
    delayMs: 220,
  },
  loser: { heightClass: 'h-16', scoreStyle: { fontSize: 42, lineHeight: 52 }, avatarSize: 34, delayMs: 0 },
} as const;

const RISE_DISTANCE_PT = 110;

interface PodiumProps {
  winnerSide: Side;
  scores: Record<Side, number>;
  playerNames: Record<Side, string[]>;
}

/** Each team stands on a step that shows its score. Sides keep their scoreboard order. */
export function Podium({ winnerSide, scores, playerNames }: PodiumProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-1.5 overflow-hidden px-3">
        {SIDES.map((side) => (
          <View
            key={side}
            accessible
            role="group"
            aria-label={t('matches.teamScore', { side, score: scores[side] })}
            className="flex-1"
          >
            <PodiumStep
              side={side}
              score={scores[side]}
              names={playerNames[side]}
              isWinner={side === winnerSide}
            />
          </View>
        ))}
      </View>
      <View className="-mt-1.5 h-1.5 rounded-full bg-border" />
      <View className="flex-row gap-1.5 px-3">
        {SIDES.map((side) => (
          <Text
            key={side}
            variant={side === winnerSide ? 'bodyStrong' : 'body'}
            color={side === winnerSide ? 'text' : 'textMuted'}
            className="flex-1 text-center"
          >
            {playerNames[side].join(', ')}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface PodiumStepProps {
  side: Side;
  score: number;
  names: string[];
  isWinner: boolean;
}

function PodiumStep({ side, score, names, isWinner }: PodiumStepProps): ReactElement {
  const { heightClass, scoreStyle, avatarSize, delayMs } = STEPS[isWinner ? 'winner' : 'loser'];
  const offsetPt = useSharedValue(RISE_DISTANCE_PT);
  useEffect(() => offsetPt.set(withDelay(delayMs, withSpring(0, SPRING_CONFIG))), [offsetPt, delayMs]);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetPt.get() }] }));

  return (
    <Animated.View style={riseStyle}>
      <View className="flex-row justify-center pb-1">
        {names.map((name, index) => (
          <View key={index} className="-mx-1 rounded-full border-2 border-background">
            <Avatar name={name} size={avatarSize} />
          </View>
        ))}
      </View>
      <View
        className={clsx(
          'items-center justify-center rounded-t-card',
          heightClass,
          SIDE_STYLES[side].faceClass,
        )}
      >
        <Text variant="score" color="surface" maxFontSizeMultiplier={1} style={scoreStyle}>
          {score}
        </Text>
      </View>
    </Animated.View>
  );
}

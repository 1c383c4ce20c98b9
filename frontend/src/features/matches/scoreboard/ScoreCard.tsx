import clsx from 'clsx';
import range from 'lodash/range';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { SPRING_CONFIG } from '@/constants/theme';

import type { Side } from '../rules/scoring';
import { SIDE_STYLES } from '../sideStyles';

/** The digits grow with the screen, so that two of them fill a card. */
const FONT_SIZE_RATIO = 0.33;
const MAX_FONT_SIZE_PT = 148;
const LINE_HEIGHT_RATIO = 1.2;
const PULSE_SCALE = 1.22;
const PULSE_RISE_MS = 110;

interface ScoreCardProps {
  side: Side;
  score: number;
  targetScore: number;
  playerNames: string[];
  /** Starts an end for this side. Omitted for viewers who cannot score. */
  onPress?: () => void;
}

export function ScoreCard({ side, score, targetScore, playerNames, onPress }: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { faceClass, edgeClass } = SIDE_STYLES[side];
  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={[t('matches.teamScore', { side, score }), ...playerNames].join(', ')}
      aria-live="polite"
      onPress={onPress}
      className="flex-1"
    >
      {({ pressed }) => (
        <View className={clsx('grow rounded-card', edgeClass, pressed && onPress ? 'mt-[5px]' : 'pb-[5px]')}>
          <View className={clsx('grow items-center rounded-card px-2.5 pb-3 pt-3', faceClass)}>
            <Text variant="subtitle" color="surface">
              {t('matches.team', { side })}
            </Text>
            <PulsingScore score={score} />
            <View className="mb-2 flex-row justify-center gap-0.5 self-stretch">
              {range(targetScore).map((index) => (
                <View
                  key={index}
                  className={clsx(
                    'aspect-square max-w-3 flex-1 rounded-full',
                    index < score ? 'bg-primary' : 'bg-surface/25',
                  )}
                />
              ))}
            </View>
            {playerNames.map((name, index) => (
              <Text key={index} variant="bodyStrong" color="surface" numberOfLines={1}>
                {name}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Pressable>
  );
}

function PulsingScore({ score }: { score: number }): ReactElement {
  const fontSize = Math.min(useSafeAreaFrame().width * FONT_SIZE_RATIO, MAX_FONT_SIZE_PT);
  const scale = useSharedValue(1);
  const previousScoreRef = useRef(score);
  useEffect(() => {
    if (previousScoreRef.current === score) return;
    previousScoreRef.current = score;
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: PULSE_RISE_MS }), withSpring(1, SPRING_CONFIG)),
    );
  }, [score, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={pulseStyle}>
      <Text
        variant="score"
        color="surface"
        maxFontSizeMultiplier={1}
        className="-mx-2.5 -mb-1 -mt-4"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {score}
      </Text>
    </Animated.View>
  );
}

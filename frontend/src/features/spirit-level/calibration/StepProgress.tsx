import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';

import { READING_DURATION_MS } from './calibrationSession';

const STEP_INDICES = [0, 1];
// The fill conveys how long to wait, so it also runs with reduced motion.
const FILL_TIMING = {
  duration: READING_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** One bar per reading. The current bar fills while its reading runs. */
export function StepProgress({
  stepIndex,
  isReading,
}: {
  stepIndex: number;
  isReading: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="captionStrong" color="textMuted">
        {t('spiritLevel.calibration.step', { step: stepIndex + 1 })}
      </Text>
      {STEP_INDICES.map((index) => (
        <ProgressBar
          key={index}
          isComplete={index < stepIndex}
          isFilling={isReading && index === stepIndex}
        />
      ))}
    </View>
  );
}

function ProgressBar({ isComplete, isFilling }: { isComplete: boolean; isFilling: boolean }): ReactElement {
  const percentage = useSharedValue(0);
  useEffect(() => {
    if (isFilling) percentage.set(withTiming(100, FILL_TIMING));
    else percentage.set(isComplete ? 100 : 0);
  }, [isComplete, isFilling, percentage]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <View className="h-3.5 flex-1 overflow-hidden rounded-full border-2 border-border bg-surface">
      <Animated.View style={[{ flex: 1, backgroundColor: colors.spiritLevelGreen }, fillStyle]} />
    </View>
  );
}

import range from 'lodash/range';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      <View className="gap-3">
        {range(rowCount).map((index) => (
          <Card key={index} className="flex-row items-center gap-3 p-3.5">
            <View className="size-14 rounded-control bg-surface-muted" />
            <View className="flex-1 gap-2.5">
              <View className="h-4 w-4/5 rounded-full bg-surface-muted" />
              <View className="h-3 w-1/2 rounded-full bg-surface-muted" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}

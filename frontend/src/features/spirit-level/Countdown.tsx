import range from 'lodash/range';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';

import { COUNTDOWN_STEP_COUNT } from './useHandsFree';

const SIZE_PT = 76;
const RING_RADIUS_PT = 30;
const SEGMENT_DEGREES = 360 / COUNTDOWN_STEP_COUNT;
const GAP_DEGREES = 22;
const CIRCUMFERENCE_PT = 2 * Math.PI * RING_RADIUS_PT;
const SEGMENT_LENGTH_PT = (CIRCUMFERENCE_PT * (SEGMENT_DEGREES - GAP_DEGREES)) / 360;

/** The hands-free countdown: a digit inside a ring with one segment per remaining step. */
export function Countdown({ remainingStepCount }: { remainingStepCount: number }): ReactElement {
  const { t } = useTranslation();

  // The first step coincides with the announcement that the phone is level.
  useEffect(() => {
    if (remainingStepCount < COUNTDOWN_STEP_COUNT)
      AccessibilityInfo.announceForAccessibility(String(remainingStepCount));
  }, [remainingStepCount]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('spiritLevel.handsFree.countdown', { step: remainingStepCount })}
      className="items-center justify-center rounded-full bg-camera-background"
      style={{ width: SIZE_PT, height: SIZE_PT }}
    >
      <View className="absolute inset-0">
        <Svg
          width={SIZE_PT}
          height={SIZE_PT}
          viewBox={`${-SIZE_PT / 2} ${-SIZE_PT / 2} ${SIZE_PT} ${SIZE_PT}`}
        >
          {range(COUNTDOWN_STEP_COUNT).map((index) => (
            <Circle
              key={index}
              r={RING_RADIUS_PT}
              fill="none"
              stroke={index < remainingStepCount ? colors.spiritLevelGreen : colors.cameraControl}
              strokeWidth={6}
              strokeLinecap="round"
              strokeDasharray={[SEGMENT_LENGTH_PT, CIRCUMFERENCE_PT]}
              transform={`rotate(${index * SEGMENT_DEGREES + GAP_DEGREES / 2 - 90})`}
            />
          ))}
        </Svg>
      </View>
      <Text variant="display" color="surface" maxFontSizeMultiplier={1.3}>
        {remainingStepCount}
      </Text>
    </View>
  );
}

import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/theme';

import { Icon } from './Icon';

const THUMB_TRAVEL_PT = 20;

interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({
  accessibilityLabel,
  value,
  onChange,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL_PT : 0, SPRING_CONFIG) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx('h-11 justify-center', isDisabled ? 'opacity-40' : 'active:opacity-70')}
    >
      <View
        className={clsx(
          'h-8 w-[52px] flex-row rounded-full border-2 p-0.5',
          value ? 'border-primary-border bg-primary' : 'border-border bg-surface-muted',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={clsx(
              'size-6 items-center justify-center rounded-full',
              value ? 'bg-text' : 'bg-border-strong',
            )}
          >
            {value && <Icon name="check" size={15} color="primary" />}
          </View>
        </Animated.View>
      </View>
    </Pressable>
  );
}

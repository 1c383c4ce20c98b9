import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER_PT, SPRING_CONFIG } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const ENTRY_OFFSET_PT = 24;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_MARGIN_PT = 88;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetPt = useSharedValue(ENTRY_OFFSET_PT);
  useEffect(() => offsetPt.set(withSpring(0, SPRING_CONFIG)), [offsetPt]);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetPt.get() }] }));

  return (
    <Animated.View
      pointerEvents={action ? 'box-none' : 'none'}
      style={[
        { position: 'absolute', left: GUTTER_PT, right: GUTTER_PT, bottom: insets.bottom + BOTTOM_MARGIN_PT },
        entryStyle,
      ]}
    >
      <View role="status" className="min-h-[52px] flex-row items-center gap-2.5 rounded-control bg-text px-4">
        {tone === 'success' ? (
          <Icon name="circle-check" color="spiritLevelGreen" />
        ) : (
          <Icon name="triangle-alert" color="spiritLevelAmber" />
        )}
        <Text variant="bodyStrong" color="surface" className="flex-1 py-2.5">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            className="min-h-11 min-w-11 justify-center active:opacity-60"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="label" color="primary">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

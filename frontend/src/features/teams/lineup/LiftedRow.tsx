import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';

import { PlayerSummary } from '../PlayerSummary';
import type { PlayerSwap } from './usePlayerSwap';

/** Keeps the scaled row inside the screen. */
const INSET_PT = 12;

/** The copy of the dragged row that floats above the team cards. */
export function LiftedRow({ swap }: { swap: PlayerSwap }): ReactElement | null {
  const { draggedRow, translationPt, scale } = swap;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationPt.get() }, { scale: scale.get() }],
  }));
  if (!draggedRow) return null;

  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[
        { position: 'absolute', left: INSET_PT, right: INSET_PT, top: draggedRow.topPt - 2 },
        liftStyle,
      ]}
    >
      <View className="flex-row items-center gap-3 rounded-control border-2 border-b-[5px] border-primary-border bg-surface px-2.5">
        <PlayerSummary player={draggedRow.player} />
        <Icon name="grip-vertical" />
      </View>
    </Animated.View>
  );
}

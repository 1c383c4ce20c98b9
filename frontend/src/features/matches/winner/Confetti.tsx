import range from 'lodash/range';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors } from '@/constants/theme';

const PIECE_COUNT = 34;
const FALL_DURATION_MS = 2600;
const SWAY_PT = 14;
const PIECE_COLORS = [colors.teamA, colors.primary, colors.teamB, colors.surface];

// Multiples of these two irrationals spread points evenly over the unit square (the R2 sequence).
const X_STEP = 0.754878;
const Y_STEP = 0.56984;

/** Falls into the top `heightPt` of its parent and stays there. With reduced motion, it starts at rest. */
export function Confetti({ heightPt }: { heightPt: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {range(PIECE_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} heightPt={heightPt} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  heightPt: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, heightPt, progress }: ConfettiPieceProps): ReactElement {
  const fallStyle = useAnimatedStyle(() => {
    const remaining = 1 - progress.get();
    return {
      transform: [
        { translateX: SWAY_PT * Math.sin(index + 9 * remaining) },
        { translateY: -remaining * heightPt * (1.1 + (index % 5) * 0.3) },
        { rotate: `${index * 47 + remaining * 720}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: `${((index * X_STEP) % 1) * 100}%`,
          top: ((index * Y_STEP) % 1) * heightPt,
          width: 6,
          height: index % 3 === 0 ? 6 : 12,
          borderRadius: 3,
          backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
        },
        fallStyle,
      ]}
    />
  );
}

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { StageView } from './useStageView';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});

interface StageLayersProps extends PropsWithChildren {
  stageView: StageView;
  /** Laid out in photo pixels. `children` are laid out in viewport points, for `stageView.view`. */
  photo: ReactNode;
}

/**
 * The outer layer follows `animatedView` on the UI thread, and the inner one undoes `view`. The overlay
 * therefore stays on the boules at every frame, however far its layout lags behind a gesture.
 */
export function StageLayers({
  stageView: { view, animatedView },
  photo,
  children,
}: StageLayersProps): ReactElement {
  const photoStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = animatedView.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });
  const inverseTransform = [
    { scale: 1 / view.scale },
    { translateX: -view.offsetX },
    { translateY: -view.offsetY },
  ];
  return (
    <Animated.View aria-hidden style={[styles.layer, photoStyle]}>
      {photo}
      <View style={[styles.layer, { transform: inverseTransform }]}>{children}</View>
    </Animated.View>
  );
}

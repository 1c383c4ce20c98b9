import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Point, Size } from '@/utils/geometry';

import { projectToScreen, type Camera } from './camera';

const FADE_TIMING = { duration: 150 };

const CameraContext = createContext<{ camera: SharedValue<Camera>; viewport: Size } | null>(null);

export const CameraProvider = CameraContext.Provider;

interface MapAnchorProps extends Size {
  /** In world units. */
  position: Point;
  /** From `position` to the centre of the children, in screen points. */
  offsetX?: number;
  offsetY?: number;
  /** The zoom at which the children have their own size. Without it they never scale. */
  nativeZoom?: number;
  /** A worklet that receives the screen point of `position`. */
  isVisibleAt?: (screenPoint: Point) => boolean;
}

/** Keeps its children at a world position, through a transform computed on the UI thread. */
export function MapAnchor({
  position: { x, y },
  width,
  height,
  offsetX = 0,
  offsetY = 0,
  nativeZoom,
  isVisibleAt,
  children,
}: PropsWithChildren<MapAnchorProps>): ReactElement {
  const context = use(CameraContext);
  if (!context) throw new Error('MapAnchor was rendered outside CameraProvider');
  const { camera, viewport } = context;

  const animatedStyle = useAnimatedStyle(() => {
    const currentCamera = camera.get();
    const screenPoint = projectToScreen({ x, y }, currentCamera, viewport);
    return {
      opacity: isVisibleAt ? withTiming(isVisibleAt(screenPoint) ? 1 : 0, FADE_TIMING) : 1,
      transform: [
        { translateX: screenPoint.x },
        { translateY: screenPoint.y },
        { scale: nativeZoom === undefined ? 1 : 2 ** (currentCamera.zoom - nativeZoom) },
      ],
    };
  });
  const frame = { left: offsetX - width / 2, top: offsetY - height / 2, width, height };

  return <Animated.View style={[{ position: 'absolute' }, frame, animatedStyle]}>{children}</Animated.View>;
}

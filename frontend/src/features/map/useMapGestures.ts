import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/utils/geometry';

import { panCamera, zoomCamera, type Camera } from './camera';
import { CAMERA_TIMING } from './useCamera';

const FLING_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, which then equals the finger's speed. */
const FLING_DISTANCE_SECONDS = FLING_TIMING.duration / 1000 / 3;
const MAX_TAP_DISTANCE_PT = 16;

interface MapGestures {
  /** Pan and pinch, which may start on a pin. */
  dragGesture: ComposedGesture;
  /** Single and double tap, for the background only. */
  tapGesture: ComposedGesture;
}

export function useMapGestures(camera: SharedValue<Camera>, viewport: Size, onTap?: () => void): MapGestures {
  const dragGesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onBegin(() => cancelAnimation(camera))
      .onChange(({ changeX, changeY }) => camera.set(panCamera(camera.get(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        const target = panCamera(
          camera.get(),
          velocityX * FLING_DISTANCE_SECONDS,
          velocityY * FLING_DISTANCE_SECONDS,
        );
        camera.set(withTiming(target, FLING_TIMING));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        camera.set(zoomCamera(camera.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, viewport));
      });
    return Gesture.Simultaneous(pan, pinch);
  }, [camera, viewport]);

  const tapGesture = useMemo(() => {
    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(2 * MAX_TAP_DISTANCE_PT)
      .onStart(({ x, y }) => {
        camera.set(withTiming(zoomCamera(camera.get(), 1, { x, y }, viewport), CAMERA_TIMING));
      });
    const singleTap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE_PT)
      .onStart(() => {
        if (onTap) scheduleOnRN(onTap);
      });
    return Gesture.Exclusive(doubleTap, singleTap);
  }, [camera, viewport, onTap]);

  return { dragGesture, tapGesture };
}

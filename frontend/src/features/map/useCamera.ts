import { useCallback, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { quantizeCamera, type Camera } from './camera';
import { computeScale } from './projection';

export const CAMERA_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
/** Beyond this distance the camera jumps, since an animation would load every tile on the way. */
const MAX_ANIMATED_DISTANCE_PT = 1200;

export interface CameraControls {
  /** The exact camera, updated on the UI thread. */
  camera: SharedValue<Camera>;
  /** The quantized camera, from which React selects tiles, labels and clusters. */
  layoutCamera: Camera;
  moveCamera: (target: Camera) => void;
}

export function useCamera(initialCamera: Camera): CameraControls {
  const camera = useSharedValue(initialCamera);
  const [layoutCamera, setLayoutCamera] = useState(() => quantizeCamera(initialCamera));

  useAnimatedReaction(
    () => quantizeCamera(camera.get()),
    (current, previous) => {
      if (current.x !== previous?.x || current.y !== previous.y || current.zoom !== previous.zoom) {
        scheduleOnRN(setLayoutCamera, current);
      }
    },
  );

  const moveCamera = useCallback(
    (target: Camera) => {
      const { x, y, zoom } = camera.get();
      const distancePt = Math.hypot(target.x - x, target.y - y) * computeScale(zoom);
      camera.set(distancePt > MAX_ANIMATED_DISTANCE_PT ? target : withTiming(target, CAMERA_TIMING));
    },
    [camera],
  );

  return { camera, layoutCamera, moveCamera };
}

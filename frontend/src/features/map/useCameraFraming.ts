import { useEffect, useEffectEvent, useRef } from 'react';

import type { Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';
import type { Size } from '@/utils/geometry';

import { fitCameraToRadius, revealPoint } from './camera';
import { projectCoordinates } from './projection';
import { useCamera, type CameraControls } from './useCamera';

const DEFAULT_RADIUS_KM = 8;
/** A smaller change of `center`, such as GPS drift, leaves the camera where the user put it. */
const MIN_RECENTER_DISTANCE_KM = 0.5;
/** Keeps the whole bubble of a selected pin on screen. */
const SELECTION_MARGINS_PT = { horizontal: 56, top: 64, bottom: 24 };

interface FramingOptions {
  center: Position;
  radiusKm: number | undefined;
  selection: Position | undefined;
  viewport: Size;
  bottomInsetPt: number;
}

/** A camera that frames the search area, follows its changes, and keeps the selection visible. */
export function useCameraFraming({
  center,
  radiusKm = DEFAULT_RADIUS_KM,
  selection,
  viewport,
  bottomInsetPt,
}: FramingOptions): CameraControls & { recenterCamera: () => void } {
  const homeCamera = fitCameraToRadius(center, radiusKm, viewport, bottomInsetPt);
  const controls = useCamera(homeCamera);
  const framedArea = useRef({ center, radiusKm });

  const frameArea = useEffectEvent(() => {
    const hasAreaChanged =
      radiusKm !== framedArea.current.radiusKm ||
      computeDistanceKm(center, framedArea.current.center) >= MIN_RECENTER_DISTANCE_KM;
    if (!hasAreaChanged) return;
    framedArea.current = { center, radiusKm };
    controls.moveCamera(homeCamera);
  });

  const revealSelection = useEffectEvent(() => {
    if (!selection) return;
    const { horizontal, top, bottom } = SELECTION_MARGINS_PT;
    const area = {
      left: horizontal,
      top,
      right: viewport.width - horizontal,
      bottom: viewport.height - bottomInsetPt - bottom,
    };
    const current = controls.camera.get();
    const target = revealPoint(current, projectCoordinates(selection), area, viewport);
    if (target.x !== current.x || target.y !== current.y) controls.moveCamera(target);
  });

  // When both change in one render, the later effect wins: the new area is framed.
  useEffect(() => revealSelection(), [selection?.lat, selection?.lng, bottomInsetPt]);
  useEffect(() => frameArea(), [center.lat, center.lng, radiusKm]);

  return { ...controls, recenterCamera: () => controls.moveCamera(homeCamera) };
}

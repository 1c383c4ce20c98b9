import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Point, Size } from '@/utils/geometry';

import type { Circle, PhotoSize } from '../geometry/types';
import { computeDraggedCircle, findCircleAt, startCircleDrag, type CircleDrag } from '../manual/dragCircle';
import type { CircleId, Scene } from '../scene/types';
import type { StageView } from './useStageView';
import { anchorView, unprojectPoint, type ViewTransform } from './viewTransform';

/** A finger that moves less than this taps. */
const TAP_SLOP_PT = 4;

export interface StageEditing {
  selectedId: CircleId | null;
  onDrag(id: CircleId, circle: Circle): void;
  onDrop(): void;
  onDragCancel(): void;
}

export interface StageTap {
  /** The circle within reach of the finger. */
  circleId: CircleId | null;
  photoPoint: Point;
}

interface GestureOptions {
  scene: Scene;
  photoSize: PhotoSize;
  viewport: Size;
  stageView: StageView;
  /** Without it, a drag always pans. */
  editing?: StageEditing;
  onTap(tap: StageTap): void;
}

type ActiveGesture =
  | { kind: 'drag'; drag: CircleDrag }
  | { kind: 'pan' | 'pinch'; photoPoint: Point; startScale: number; view: ViewTransform };

/** State that changes between two touch events, and that no render reads. */
interface GestureSession {
  active: ActiveGesture | null;
}

function createGesture(
  session: GestureSession,
  { scene, photoSize, viewport, stageView, editing, onTap }: GestureOptions,
  setFingerPoint: (point: Point | null) => void,
): ComposedGesture {
  function startViewGesture(kind: 'pan' | 'pinch', point: Point): void {
    // `stageView.view` lags behind a gesture in progress.
    const view = session.active && session.active.kind !== 'drag' ? session.active.view : stageView.view;
    session.active = { kind, photoPoint: unprojectPoint(point, view), startScale: view.scale, view };
  }

  function moveView(kind: 'pan' | 'pinch', viewportPoint: Point, scaleFactor: number): void {
    const { active } = session;
    if (active?.kind !== kind) return;
    const anchor = { photoPoint: active.photoPoint, viewportPoint, scale: active.startScale * scaleFactor };
    active.view = anchorView(anchor, photoSize, viewport);
    stageView.trackGesture(active.view);
  }

  function movePanFinger({ x, y }: Point): void {
    if (session.active?.kind !== 'drag') return moveView('pan', { x, y }, 1);
    const { drag } = session.active;
    editing?.onDrag(drag.id, computeDraggedCircle(drag, { x, y }, stageView.view));
    setFingerPoint({ x, y });
  }

  function finishGesture(): void {
    session.active = null;
    stageView.finishGesture();
    setFingerPoint(null);
  }

  // Positions are compared with the touch-down point: a pan's translation omits the activation distance.
  const pan = Gesture.Pan()
    .withTestId('stage-pan')
    .runOnJS(true)
    .minDistance(TAP_SLOP_PT)
    .maxPointers(1)
    .onBegin((point) => {
      if (session.active?.kind === 'pinch') return;
      const drag = editing && startCircleDrag(point, { ...editing, scene, view: stageView.view, viewport });
      if (drag) session.active = { kind: 'drag', drag };
      else startViewGesture('pan', point);
    })
    .onStart(movePanFinger)
    .onUpdate(movePanFinger)
    .onEnd((_event, isSuccess) => {
      if (session.active?.kind !== 'drag') return;
      if (isSuccess) editing?.onDrop();
      else editing?.onDragCancel();
    })
    .onFinalize(() => {
      if (session.active?.kind !== 'pinch') finishGesture();
    });

  const pinch = Gesture.Pinch()
    .withTestId('stage-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      // The first finger of a pinch can land on a circle, which must not move.
      if (session.active?.kind === 'drag') editing?.onDragCancel();
      setFingerPoint(null);
      startViewGesture('pinch', { x: focalX, y: focalY });
    })
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When a finger lifts, the focal point jumps to the other one.
      if (numberOfPointers >= 2) moveView('pinch', { x: focalX, y: focalY }, scale);
    })
    .onEnd(finishGesture);

  const tap = Gesture.Tap()
    .withTestId('stage-tap')
    .runOnJS(true)
    .onStart((point) => {
      const { view } = stageView;
      onTap({ circleId: findCircleAt(point, scene, view), photoPoint: unprojectPoint(point, view) });
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** The callbacks run on the JS thread, because each frame of a circle drag renders new distances. */
export function useStageGestures(options: GestureOptions): {
  gesture: ComposedGesture;
  fingerPoint: Point | null;
} {
  const [session] = useState<GestureSession>({ active: null });
  const [fingerPoint, setFingerPoint] = useState<Point | null>(null);
  return { gesture: createGesture(session, options, setFingerPoint), fingerPoint };
}

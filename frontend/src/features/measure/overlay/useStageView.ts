import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { useEffect, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { ViewTransform } from './viewTransform';

const TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
/** During a pan or pinch, the overlay is laid out again at this interval and is transformed in between. */
const OVERLAY_LAYOUT_INTERVAL_MS = 120;

export interface StageView {
  /** The view for which the overlay is laid out. At rest it equals `animatedView`. */
  view: ViewTransform;
  /** The view on screen. It changes with no React render. */
  animatedView: SharedValue<ViewTransform>;
  trackGesture(view: ViewTransform): void;
  finishGesture(): void;
  animateView(view: ViewTransform): void;
}

/** Starts at `initialView` and animates to `framedView`, then again each time that its value changes. */
export function useStageView(initialView: ViewTransform, framedView: ViewTransform): StageView {
  const [target, setTarget] = useState(framedView);
  const [view, setView] = useState(framedView);
  if (!isEqual(target, framedView)) {
    setTarget(framedView);
    setView(framedView);
  }

  const animatedView = useSharedValue(initialView);
  useEffect(() => animatedView.set(withTiming({ ...target }, TIMING)), [animatedView, target]);

  const setViewThrottled = useMemo(() => throttle(setView, OVERLAY_LAYOUT_INTERVAL_MS), []);
  return {
    view,
    animatedView,
    trackGesture(nextView) {
      animatedView.set(nextView);
      setViewThrottled(nextView);
    },
    finishGesture: () => setViewThrottled.flush(),
    animateView(nextView) {
      animatedView.set(withTiming({ ...nextView }, TIMING));
      setView(nextView);
    },
  };
}

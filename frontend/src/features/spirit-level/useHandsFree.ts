import { useEffect, useEffectEvent, useState } from 'react';

import type { LevelIndication } from './useSpiritLevel';

export const COUNTDOWN_STEP_COUNT = 3;
export const COUNTDOWN_STEP_MS = 700;

/** `disarmed` follows a capture: the phone must leave level before the next countdown. */
export type HandsFreeMode = 'off' | 'armed' | 'disarmed';

interface HandsFreeOptions {
  status: LevelIndication['status'];
  canCapture: boolean;
  onCapture: () => void;
}

export interface HandsFree {
  mode: HandsFreeMode;
  /** Null unless the countdown is running. */
  remainingStepCount: number | null;
  toggle: () => void;
}

/** Calls `onCapture` once the phone has stayed level and still for a whole countdown. */
export function useHandsFree({ status, canCapture, onCapture }: HandsFreeOptions): HandsFree {
  const [mode, setMode] = useState<HandsFreeMode>('off');
  const [remainingStepCount, setRemainingStepCount] = useState(COUNTDOWN_STEP_COUNT);

  // Without this, returning from a result with the phone still flat would take another photo.
  const isOffLevel = status === 'tilted' || status === 'distorted' || status === 'upright';
  if (mode === 'armed' && !canCapture) setMode('disarmed');
  if (mode === 'disarmed' && canCapture && isOffLevel) setMode('armed');

  const isCounting = mode === 'armed' && status === 'level';
  if (!isCounting && remainingStepCount !== COUNTDOWN_STEP_COUNT) setRemainingStepCount(COUNTDOWN_STEP_COUNT);

  const capture = useEffectEvent(onCapture);
  useEffect(() => {
    if (!isCounting) return;
    const timer = setTimeout(() => {
      if (remainingStepCount > 1) setRemainingStepCount(remainingStepCount - 1);
      else capture();
    }, COUNTDOWN_STEP_MS);
    return () => clearTimeout(timer);
  }, [isCounting, remainingStepCount]);

  return {
    mode,
    remainingStepCount: isCounting ? remainingStepCount : null,
    toggle: () => setMode(mode === 'off' ? 'armed' : 'off'),
  };
}

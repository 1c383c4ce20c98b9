/** How long a value must stay within the limit, when it is inside the margin and when it is clear of it. */
const MARGINAL_DELAY_MS = 800;
const CLEAR_DELAY_MS = 200;

export interface Threshold {
  limit: number;
  margin: number;
}

export interface ThresholdState {
  isWithin: boolean;
  /** When the value last exceeded the limit. */
  exceededAtMs: number;
}

/**
 * One-sided hysteresis. A value above `limit` is never within; a value at or below it becomes within after
 * a delay. Noise around the limit therefore cannot toggle the state, yet a steady value just below it counts.
 */
export function updateThreshold(
  state: ThresholdState,
  { limit, margin }: Threshold,
  value: number,
  timestampMs: number,
): ThresholdState {
  if (value > limit) return { isWithin: false, exceededAtMs: timestampMs };
  const delayMs = value > limit - margin ? MARGINAL_DELAY_MS : CLEAR_DELAY_MS;
  return { ...state, isWithin: state.isWithin || timestampMs - state.exceededAtMs >= delayMs };
}

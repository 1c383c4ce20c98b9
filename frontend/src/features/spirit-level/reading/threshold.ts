/** How long a value must stay within the limit, and how long it must stay clear of the margin instead. */
const MARGINAL_DELAY_MS = 1500;
const CLEAR_DELAY_MS = 200;

export interface Threshold {
  limit: number;
  margin: number;
}

export interface ThresholdState {
  isWithin: boolean;
  /** When the value last exceeded `limit`. */
  aboveLimitAtMs: number;
  /** When the value last exceeded `limit - margin`. */
  aboveMarginAtMs: number;
}

export function createThresholdState(isWithin: boolean, timestampMs: number): ThresholdState {
  return { isWithin, aboveLimitAtMs: timestampMs, aboveMarginAtMs: timestampMs };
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
  if (value > limit) return createThresholdState(false, timestampMs);
  const aboveMarginAtMs = value > limit - margin ? timestampMs : state.aboveMarginAtMs;
  const hasSettled =
    timestampMs - aboveMarginAtMs >= CLEAR_DELAY_MS ||
    timestampMs - state.aboveLimitAtMs >= MARGINAL_DELAY_MS;
  return { ...state, isWithin: state.isWithin || hasSettled, aboveMarginAtMs };
}

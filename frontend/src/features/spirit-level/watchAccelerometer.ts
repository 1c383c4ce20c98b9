import type { Accelerometer, AccelerometerSample } from '@/services/accelerometer/Accelerometer';

// Counting checks instead of elapsed time keeps a blocked JS thread from looking like a sensor timeout.
const WATCHDOG_INTERVAL_MS = 400;
const TIMEOUT_CHECK_COUNT = 4;

interface AccelerometerHandlers {
  /** Receives only finite samples, with strictly increasing timestamps. */
  onSample: (sample: AccelerometerSample) => void;
  /** The phone has no sensor, or the sensor stopped delivering. `onSample` resumes if it recovers. */
  onTimeout: () => void;
}

/** Subscribes to `accelerometer` with validation and a watchdog. Returns the unsubscribe function. */
export function watchAccelerometer(
  accelerometer: Accelerometer,
  { onSample, onTimeout }: AccelerometerHandlers,
): () => void {
  let emptyCheckCount = 0;
  let lastTimestampMs = -Infinity;

  const watchdog = setInterval(() => {
    emptyCheckCount += 1;
    if (emptyCheckCount === TIMEOUT_CHECK_COUNT) onTimeout();
  }, WATCHDOG_INTERVAL_MS);

  const unsubscribe = accelerometer.subscribe((sample) => {
    const isValid = sample.gravity.every(Number.isFinite) && sample.timestampMs > lastTimestampMs;
    if (!isValid) return;
    emptyCheckCount = 0;
    lastTimestampMs = sample.timestampMs;
    onSample(sample);
  });

  return () => {
    clearInterval(watchdog);
    unsubscribe();
  };
}

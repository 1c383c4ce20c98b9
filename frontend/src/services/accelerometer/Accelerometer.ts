export type Vector3 = [x: number, y: number, z: number];

export interface AccelerometerSample {
  /**
   * Apparent gravity in g, in the portrait screen's frame: x right, y toward the bottom edge, z along the
   * back camera's view. A phone at rest, flat and screen up, gives [0, 0, 1].
   */
  gravity: Vector3;
  /** The sensor's monotonic clock, which is unaffected by delivery delays. Its origin is arbitrary. */
  timestampMs: number;
}

export interface Accelerometer {
  /**
   * The sensor runs while it has a listener. Without a sensor, `listener` is never called.
   * Returns the unsubscribe function.
   */
  subscribe(listener: (sample: AccelerometerSample) => void): () => void;
}

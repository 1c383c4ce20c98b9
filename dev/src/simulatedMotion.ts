import type { Vector3 } from '@/services/accelerometer/Accelerometer';

/** How the phone is held. `highSideDegrees` runs clockwise from the screen's top edge. */
export interface Tilt {
  degrees: number;
  highSideDegrees: number;
}

export type Tremor = 'none' | 'hand' | 'shaking';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Sinusoids added to each axis: physiological tremor and arm sway, or a deliberate shake. */
const TREMOR_COMPONENTS: Record<Tremor, { amplitudeG: number; frequencyHz: number }[]> = {
  none: [],
  hand: [
    { amplitudeG: 0.02, frequencyHz: 8.3 },
    { amplitudeG: 0.012, frequencyHz: 10.9 },
    { amplitudeG: 0.005, frequencyHz: 2.3 },
  ],
  shaking: [{ amplitudeG: 0.4, frequencyHz: 3.7 }],
};

/** Gravity in the screen's frame. */
export function computeGravity({ degrees, highSideDegrees }: Tilt): Vector3 {
  const slope = Math.sin(degrees * RADIANS_PER_DEGREE);
  const direction = highSideDegrees * RADIANS_PER_DEGREE;
  return [-slope * Math.sin(direction), slope * Math.cos(direction), Math.cos(degrees * RADIANS_PER_DEGREE)];
}

export function addTremor([x, y, z]: Vector3, tremor: Tremor, timestampMs: number): Vector3 {
  const computeNoiseG = (frequencyRatio: number): number =>
    TREMOR_COMPONENTS[tremor].reduce(
      (sum, { amplitudeG, frequencyHz }) =>
        sum + amplitudeG * Math.sin((2 * Math.PI * frequencyHz * frequencyRatio * timestampMs) / 1000),
      0,
    );
  return [x + computeNoiseG(1), y + computeNoiseG(1.09), z + computeNoiseG(0.93)];
}

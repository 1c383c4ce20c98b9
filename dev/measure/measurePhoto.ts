import { z } from 'zod';

import type { Detector } from '@/features/measure/detection/createDetector';
import type { DetectedCircle } from '@/features/measure/detection/types';
import { computeDistances } from '@/features/measure/geometry/computeDistances';
import { computeVerdict } from '@/features/measure/geometry/computeVerdict';

export const manifestEntrySchema = z.object({
  photoPath: z.string(),
  gravity: z.tuple([z.number(), z.number(), z.number()]).nullable().default(null),
  focalLength35mm: z.number().nonnegative().nullable().default(null),
});

export interface PhotoMeasurement {
  jack: DetectedCircle | null;
  boules: (DetectedCircle & { distanceMm?: number })[];
  scoringIndex: number | null;
  tie: boolean;
}

export async function measurePhoto(
  detector: Detector,
  { photoPath, ...pose }: z.infer<typeof manifestEntrySchema>,
): Promise<PhotoMeasurement> {
  const { photoSize, jack, boules } = await detector.detectCircles(photoPath);
  if (jack === null) return { jack, boules, scoringIndex: null, tie: false };
  const { distancesMm, isApproximate } = computeDistances({ jack, boules, photoSize, pose });
  const { scoringIndex, tie } = computeVerdict({
    boules: distancesMm.map((distanceMm) => ({ distanceMm })),
    isApproximate,
  });
  return {
    jack,
    boules: boules.map((boule, index) => ({ ...boule, distanceMm: distancesMm[index] })),
    scoringIndex,
    tie,
  };
}

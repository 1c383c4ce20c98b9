import { z } from 'zod';

import { MAX_BOULE_COUNT } from '../geometry/constants';
import { findMeasuredBoule, measureScene } from '../scene/measureScene';
import type { PhotoGeometry, Scene } from '../scene/types';

const FORMAT_VERSION = 1;

const circleSchema = z.object({
  x: z.number(),
  y: z.number(),
  r: z.number().positive(),
  isUncertain: z.boolean(),
});

/** A change to this schema needs a new FORMAT_VERSION and a migration of the stored records. */
export const measurementRecordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  photoPath: z.string(),
  thumbnailPath: z.string(),
  photoSize: z.object({ width: z.number().positive(), height: z.number().positive() }),
  pose: z.object({
    gravity: z.tuple([z.number(), z.number(), z.number()]).nullable(),
    focalLength35mm: z.number().nullable(),
  }),
  jack: circleSchema,
  boules: z
    .array(circleSchema.extend({ team: z.enum(['A', 'B']).nullable(), distanceMm: z.number() }))
    .min(1)
    .max(MAX_BOULE_COUNT),
  mmPerPx: z.number(),
  scoringIndex: z.int(),
  tie: z.boolean(),
  manual: z.boolean(),
});

export type MeasurementRecord = z.infer<typeof measurementRecordSchema>;

/** The directory of a measurement's files, relative to the document directory. */
export function getMeasurementDirectory(id: string): string {
  return `measurements/${id}`;
}

export function createRecord(
  { id, createdAt, photoSize, pose }: PhotoGeometry & { id: string; createdAt: string },
  scene: Scene,
): MeasurementRecord {
  const result = measureScene(scene, { photoSize, pose });
  if (!result) throw new Error(`The scene of measurement id=${id} needs a jack and at least one boule`);
  // Parsed on write too, so that a record which could not be read back is never stored.
  return measurementRecordSchema.parse({
    version: FORMAT_VERSION,
    id,
    createdAt,
    photoPath: `${getMeasurementDirectory(id)}/photo.jpg`,
    thumbnailPath: `${getMeasurementDirectory(id)}/thumbnail.jpg`,
    photoSize,
    pose,
    jack: scene.jack,
    boules: scene.boules.map((boule, index) => ({
      ...boule,
      distanceMm: findMeasuredBoule(result, index)?.distanceMm,
    })),
    mmPerPx: result.mmPerPx,
    scoringIndex: result.verdict.scoringIndex,
    tie: result.verdict.tie,
    manual: scene.isManual,
  });
}

export function convertRecordToScene({ jack, boules, manual }: MeasurementRecord): Scene {
  return {
    jack,
    boules: boules.map(({ x, y, r, isUncertain, team }) => ({ x, y, r, isUncertain, team })),
    isManual: manual,
  };
}

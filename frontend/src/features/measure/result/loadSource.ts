import { randomUUID } from 'expo-crypto';

import type { Files } from '@/services/files/Files';

import type { Detector } from '../detection/createDetector';
import { DetectionError } from '../detection/DetectionError';
import type { Capture } from '../routeParams';
import { EMPTY_SCENE } from '../scene/editScene';
import type { PhotoGeometry, Scene } from '../scene/types';
import { convertRecordToScene } from '../storage/measurementRecord';
import { readMeasurement } from '../storage/measurementStore';

/** What the result screen opens: a new capture or a saved measurement. */
export interface MeasurementSource extends PhotoGeometry {
  id: string;
  createdAt: string;
  /** Null when the photo of a saved measurement is lost. */
  photoUri: string | null;
  scene: Scene;
  isSaved: boolean;
  isModelUnavailable: boolean;
}

/** Rejects with a `DetectionError` for a bad photo. Without a model, it resolves to an empty scene. */
export async function analyseCapture(
  detector: Detector,
  { photoUri, pose }: Capture,
): Promise<MeasurementSource> {
  const source = { id: randomUUID(), createdAt: new Date().toISOString(), photoUri, pose, isSaved: false };
  try {
    const { photoSize, jack, boules } = await detector.detectCircles(photoUri);
    const scene = { jack, boules: boules.map((boule) => ({ ...boule, team: null })), isManual: false };
    return { ...source, photoSize, scene, isModelUnavailable: false };
  } catch (error) {
    if (error instanceof DetectionError && error.code !== 'model_unavailable') throw error;
    console.warn('Detection failed; opening Manual mode', error);
    const photoSize = await detector.readPhoto(photoUri, ({ width, height }) => ({ width, height }));
    return { ...source, photoSize, scene: EMPTY_SCENE, isModelUnavailable: true };
  }
}

export async function loadSavedMeasurement(files: Files, id: string): Promise<MeasurementSource> {
  const record = await readMeasurement(id);
  const { createdAt, photoSize, pose, photoPath } = record;
  const photoUri = await files.findUri(photoPath);
  const scene = convertRecordToScene(record);
  return { id, createdAt, photoSize, pose, photoUri, scene, isSaved: true, isModelUnavailable: false };
}

import { Asset } from 'expo-asset';

import type { Vector3 } from '@/services/accelerometer/Accelerometer';

import labels from '../samples/labels.json';

const MODULES_BY_FILE: Record<string, number> = {
  'scene-1032.jpg': require('../samples/scene-1032.jpg'),
  'scene-1014.jpg': require('../samples/scene-1014.jpg'),
  'scene-1037.jpg': require('../samples/scene-1037.jpg'),
  'scene-1038.jpg': require('../samples/scene-1038.jpg'),
  'scene-1039.jpg': require('../samples/scene-1039.jpg'),
};

export interface SamplePhoto {
  file: string;
  uri: string;
  description: string;
  gravity: Vector3;
  focalLength35mm: number;
}

export const SAMPLE_PHOTOS = Object.entries(MODULES_BY_FILE).map(([file, assetModule]): SamplePhoto => {
  const label = labels.find((candidate) => candidate.file === file);
  if (!label) throw new Error(`samples/labels.json has no entry for ${file}`);
  return {
    file,
    uri: Asset.fromModule(assetModule).uri,
    description: `${label.boules.length} boules on ${label.ground}`,
    gravity: label.gravity as Vector3,
    focalLength35mm: label.focalLength35mm,
  };
});

/** Returns undefined when `photo` is the URI of a photo from disk. */
export function findSamplePhoto(photo: string): SamplePhoto | undefined {
  return SAMPLE_PHOTOS.find(({ file }) => file === photo);
}

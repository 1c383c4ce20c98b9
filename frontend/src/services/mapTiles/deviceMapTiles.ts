import { File } from 'expo-file-system';

import { createMapTiles } from './createMapTiles';

// In an Android release build, `asset.uri` names a raw resource, which `downloadAsync` copies to a
// cache file. On iOS it is already a file of the app bundle, and nothing is copied.
export const deviceMapTiles = createMapTiles(async (asset) => {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync`);
  return new File(localUri).text();
});

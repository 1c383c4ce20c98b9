import { createMapTiles } from '@/services/mapTiles/createMapTiles';

export const standInMapTiles = createMapTiles(async ({ uri }) => {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.text();
});

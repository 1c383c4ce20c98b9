import type { Files } from '@/services/files/Files';

import { usePreviewSettings } from '../previewSettings';

/** The browser's Cache Storage simulates the document directory, so files survive a reload. */
const CACHE_NAME = 'documents';

const objectUrlsByPath = new Map<string, string>();

async function storeBlob(path: string, blob: Blob): Promise<void> {
  if (usePreviewSettings.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${path}`);
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
  objectUrlsByPath.delete(path);
}

export const standInFiles: Files = {
  async findUri(path) {
    const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
    if (!response) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  async copyFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await storeBlob(path, await response.blob());
  },
  writeFile: (path, bytes) => storeBlob(path, new Blob([bytes])),
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    const children = requests.filter(({ url }) => new URL(url).pathname.startsWith(`/${path}/`));
    await Promise.all(children.map((request) => cache.delete(request)));
  },
  // The stand-in camera returns the same URI for each capture of a photo, so there is nothing to delete.
  async deleteTemporaryFile() {},
};

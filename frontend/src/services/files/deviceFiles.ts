import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './Files';

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

// On both platforms, `delete` throws when the entry does not exist.
function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  async writeFile(path, bytes) {
    prepareDestination(path).write(bytes);
  },
  async deleteDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },
  async deleteTemporaryFile(uri) {
    deleteIfPresent(new File(uri));
  },
};

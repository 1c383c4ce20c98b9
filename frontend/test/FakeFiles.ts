import type { Files } from '@/services/files/Files';

export class FakeFiles implements Files {
  readonly paths = new Set<string>();
  readonly deletedTemporaryUris: string[] = [];
  /** The number of writes that succeed before the disk is full. */
  remainingWriteCount = Infinity;

  async findUri(path: string) {
    return this.paths.has(path) ? `file:///documents/${path}` : null;
  }

  async copyFile(_sourceUri: string, path: string) {
    await this.writeFile(path);
  }

  async writeFile(path: string) {
    if (this.remainingWriteCount-- <= 0) throw new Error(`ENOSPC: cannot write ${path}`);
    this.paths.add(path);
  }

  async deleteDirectory(directory: string) {
    for (const path of this.paths) if (path.startsWith(`${directory}/`)) this.paths.delete(path);
  }

  async deleteTemporaryFile(uri: string) {
    this.deletedTemporaryUris.push(uri);
  }
}

/**
 * A mock of expo-file-system with the behaviour that its iOS and Android sources share: a write needs its
 * parent directory, `copy` and `create` refuse an existing entry by default, and `delete` refuses a missing one.
 */
export const entries = new Map<string, Uint8Array | 'directory'>();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export function resetFileSystem() {
  entries.clear();
  for (const uri of Object.values(Paths)) entries.set(uri, 'directory');
}

class Entry {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return entries.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  delete() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    for (const uri of entries.keys())
      if (uri === this.uri || uri.startsWith(`${this.uri}/`)) entries.delete(uri);
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`uri=${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error(`The parent of uri=${this.uri} does not exist`);
    entries.set(this.uri, 'directory');
  }
}

export class File extends Entry {
  write(bytes: Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error(`The parent of uri=${this.uri} does not exist`);
    entries.set(this.uri, bytes);
  }

  async copy(destination: File, { overwrite = false } = {}) {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    if (destination.exists && !overwrite) throw new Error(`uri=${destination.uri} already exists`);
    destination.write(entries.get(this.uri) as Uint8Array);
  }
}

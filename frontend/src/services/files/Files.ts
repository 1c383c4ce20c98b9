/**
 * The app's document directory. Every `path` is relative to it, because iOS changes the directory's
 * absolute path on an app update. Writes create missing parent directories and replace an existing file.
 */
export interface Files {
  /** Resolves to a URI that image components can load, or to null when the file does not exist. */
  findUri(path: string): Promise<string | null>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Deletes the directory and its content. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes a file that the camera left in the cache directory. A missing file is not an error. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

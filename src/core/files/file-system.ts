/**
 * A path below one of the app's two storage roots. Absolute paths are never
 * stored, because iOS moves the app's container on an update.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
}

/** Every write creates missing parent directories and replaces its target. */
export interface FileSystem {
  /** The URI for image views and the other device services. */
  getUri(path: FilePath): string;
  /** Returns null when no file exists at `path`. */
  getSizeBytes(path: FilePath): Promise<number | null>;
  getMd5(path: FilePath): Promise<string>;
  getAvailableBytes(): Promise<number>;
  /** Returns an empty list when no directory exists at `path`. */
  listDirectory(path: FilePath): Promise<DirectoryEntry[]>;
  readText(path: FilePath): Promise<string>;
  writeText(path: FilePath, text: string): Promise<void>;
  copyFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Moves in a temporary file that a library produced, such as a capture. */
  importFile(sourceUri: string, targetPath: FilePath): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: FilePath): Promise<void>;
}

import type { FilePath } from '@/core/files/file-system';

export interface ArchiveEntry {
  /** As stored in the archive, so untrusted. */
  readonly name: string;
  /** The uncompressed size that the archive declares. */
  readonly sizeBytes: number;
  readonly isEncrypted: boolean;
}

interface ArchiveTask {
  readonly signal: AbortSignal;
  /** Receives a value from 0 to 1, which may decrease. */
  readonly onProgress?: (fraction: number) => void;
}

interface CreateArchiveOptions extends ArchiveTask {
  /**
   * The contents of each directory become top-level entries. Files must come
   * before subdirectories: once Android has added a subdirectory, it prefixes
   * the files of later sources with the name of their directory.
   */
  readonly sourceDirectories: readonly FilePath[];
}

export interface ExtractArchiveOptions extends ArchiveTask {
  readonly targetDirectory: FilePath;
  /** Extracts this entry alone. */
  readonly entryName?: string;
}

/** ZIP, file to file. An aborted task rejects once it has stopped writing. */
export interface Archive {
  createArchive(path: FilePath, options: CreateArchiveOptions): Promise<void>;
  extractArchive(path: FilePath, options: ExtractArchiveOptions): Promise<void>;
  /** Omits directories. Rejects when the central directory is unreadable. */
  listEntries(path: FilePath): Promise<ArchiveEntry[]>;
  /** Resolves to fewer bytes for a shorter file. */
  readLeadingBytes(path: FilePath, byteCount: number): Promise<Uint8Array>;
}

export interface PickedFile {
  readonly sizeBytes: number;
  /** Leaves the walker's original unchanged. */
  saveCopy(targetPath: FilePath): Promise<void>;
}

export interface FilePicker {
  /** Offers files of any type. Resolves to null when the walker cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface BackupServices {
  readonly archive: Archive;
  readonly filePicker: FilePicker;
}

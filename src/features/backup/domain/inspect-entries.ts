import {
  MANIFEST_ENTRY_NAME,
  MAX_FILE_COUNT,
  MAX_JSON_BYTES,
  MAX_TOTAL_BYTES,
} from './backup-format';
import type { ArchiveEntry } from './backup-services';
import { TransferError } from './transfer';

export interface ArchiveContents {
  /** Maps a name relative to the manifest's directory to the stored name. */
  readonly storedNames: ReadonlyMap<string, string>;
  readonly manifestStoredName: string;
  readonly totalBytes: number;
  readonly jsonBytes: number;
}

/** Some Windows archivers write backslashes. */
export function normalizeSeparators(entryName: string): string {
  return entryName.replaceAll('\\', '/');
}

function isOutsideTarget({ name }: ArchiveEntry): boolean {
  const path = normalizeSeparators(name);
  return path.startsWith('/') || path.split('/').includes('..');
}

function isManifest({ name }: ArchiveEntry): boolean {
  return normalizeSeparators(name).split('/').at(-1) === MANIFEST_ENTRY_NAME;
}

function sumBytes(entries: readonly ArchiveEntry[]): number {
  return entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

function findManifest(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const [manifest, secondManifest] = entries.filter(isManifest);
  if (!manifest || secondManifest) throw new TransferError('backupForeign');
  return manifest;
}

/** Checks all that an archive's listing shows, before anything is extracted. */
export function inspectEntries(
  entries: readonly ArchiveEntry[]
): ArchiveContents {
  const manifest = findManifest(entries);
  if (entries.some(isOutsideTarget)) throw new TransferError('backupDamaged');
  if (entries.some(({ isEncrypted }) => isEncrypted)) {
    throw new TransferError('backupEncrypted');
  }

  // Finder and Explorer wrap the files in a directory of any name.
  const prefix = normalizeSeparators(manifest.name).slice(
    0,
    -MANIFEST_ENTRY_NAME.length
  );
  const storedNames = new Map<string, string>();
  for (const { name } of entries) {
    const path = normalizeSeparators(name);
    if (path.startsWith(prefix) && !path.startsWith('__MACOSX/')) {
      storedNames.set(path.slice(prefix.length), name);
    }
  }

  const jsonEntries = entries.filter(({ name }) => name.endsWith('.json'));
  const totalBytes = sumBytes(entries);
  if (
    storedNames.size > MAX_FILE_COUNT ||
    totalBytes > MAX_TOTAL_BYTES ||
    jsonEntries.some(({ sizeBytes }) => sizeBytes > MAX_JSON_BYTES)
  ) {
    throw new TransferError('backupOversized');
  }
  return {
    storedNames,
    manifestStoredName: manifest.name,
    totalBytes,
    jsonBytes: sumBytes(jsonEntries),
  };
}

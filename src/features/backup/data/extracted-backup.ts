import type { FilePath, FileSystem } from '@/core/files/file-system';

import {
  getWalkEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  MAX_JSON_BYTES,
  parseJson,
  parseManifest,
  parseValue,
} from '../domain/backup-format';
import {
  type ArchiveContents,
  normalizeSeparators,
} from '../domain/inspect-entries';
import { TransferError } from '../domain/transfer';
import type { WalkDocument } from '../domain/walk-document';
import { walkDocumentSchema } from '../domain/walk-document-schema';
import { TRANSFER_DIRECTORY } from './transfer-context';

export const EXTRACTION_DIRECTORY = `${TRANSFER_DIRECTORY}/extracted` as const;

/** Each method throws a `TransferError` for a missing or invalid file. */
export interface ExtractedBackup {
  readonly findEntryPath: (entryName: string) => Promise<FilePath>;
  readonly readManifest: () => Promise<Manifest>;
  readonly readWalkDocument: (walkId: string) => Promise<WalkDocument>;
}

export function createExtractedBackup(
  fileSystem: FileSystem,
  { storedNames }: ArchiveContents
): ExtractedBackup {
  async function findEntryPath(entryName: string): Promise<FilePath> {
    const storedName = storedNames.get(entryName);
    // Android extracts a backslash as a separator, and iOS as a character.
    const names = storedName
      ? [normalizeSeparators(storedName), storedName]
      : [];
    for (const name of names) {
      const path = `${EXTRACTION_DIRECTORY}/${name}` as const;
      if ((await fileSystem.getSizeBytes(path)) !== null) return path;
    }
    throw new TransferError('backupIncomplete', { entryName });
  }

  async function readJson(entryName: string): Promise<unknown> {
    const path = await findEntryPath(entryName);
    // The size that the archive declared may be false.
    if (((await fileSystem.getSizeBytes(path)) ?? 0) > MAX_JSON_BYTES) {
      throw new TransferError('backupOversized', { entryName });
    }
    return parseJson(await fileSystem.readText(path));
  }

  return {
    findEntryPath,
    readManifest: async () =>
      parseManifest(await readJson(MANIFEST_ENTRY_NAME)),
    readWalkDocument: async (walkId) => {
      const value = await readJson(getWalkEntryName(walkId));
      const document = parseValue(walkDocumentSchema, value);
      if (document.walk.id !== walkId) {
        throw new TransferError('backupDamaged', { walkId });
      }
      return document;
    },
  };
}

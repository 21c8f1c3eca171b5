import { type Manifest, MAX_TOTAL_BYTES } from '../domain/backup-format';
import type {
  ArchiveEntry,
  ExtractArchiveOptions,
  PickedFile,
} from '../domain/backup-services';
import { inspectEntries } from '../domain/inspect-entries';
import { TransferError } from '../domain/transfer';
import {
  createExtractedBackup,
  type ExtractedBackup,
  EXTRACTION_DIRECTORY,
} from './extracted-backup';
import {
  requireFreeBytes,
  TRANSFER_DIRECTORY,
  type TransferContext,
} from './transfer-context';

const ARCHIVE_PATH = `${TRANSFER_DIRECTORY}/picked.zip` as const;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The rows are written twice: to the write-ahead log, then to the database. */
const DATABASE_BYTES_PER_JSON_BYTE = 2;

/** A ZIP file's index is at its end, so truncation makes the listing fail. */
async function listEntries({
  archive,
}: TransferContext): Promise<ArchiveEntry[]> {
  try {
    return await archive.listEntries(ARCHIVE_PATH);
  } catch (cause) {
    const bytes = await archive.readLeadingBytes(
      ARCHIVE_PATH,
      ZIP_SIGNATURE.length
    );
    const isZip = bytes.every((byte, index) => byte === ZIP_SIGNATURE[index]);
    throw new TransferError(isZip ? 'backupTruncated' : 'backupForeign', cause);
  }
}

async function extractEntries(
  { archive, signal }: TransferContext,
  options: Pick<ExtractArchiveOptions, 'entryName' | 'onProgress'>
): Promise<void> {
  try {
    await archive.extractArchive(ARCHIVE_PATH, {
      ...options,
      signal,
      targetDirectory: EXTRACTION_DIRECTORY,
    });
  } catch (cause) {
    throw new TransferError('backupDamaged', cause);
  }
}

/** Rejects what the listing or the manifest rules out before the extraction. */
export async function extractBackup(
  context: TransferContext,
  file: PickedFile
): Promise<{ backup: ExtractedBackup; manifest: Manifest }> {
  const { fileSystem, reportProgress } = context;
  if (file.sizeBytes > MAX_TOTAL_BYTES) {
    throw new TransferError('backupOversized');
  }
  await requireFreeBytes(context, file.sizeBytes, 'restoreStorageFull');
  await file.saveCopy(ARCHIVE_PATH).catch((cause: unknown) => {
    throw new TransferError('backupUnreadable', cause);
  });

  const contents = inspectEntries(await listEntries(context));
  const backup = createExtractedBackup(fileSystem, contents);
  await extractEntries(context, { entryName: contents.manifestStoredName });
  const manifest = await backup.readManifest();

  await requireFreeBytes(
    context,
    contents.totalBytes + contents.jsonBytes * DATABASE_BYTES_PER_JSON_BYTE,
    'restoreStorageFull'
  );
  await extractEntries(context, {
    onProgress: (fraction) => reportProgress('extracting', fraction),
  });
  await fileSystem.deletePath(ARCHIVE_PATH);
  return { backup, manifest };
}

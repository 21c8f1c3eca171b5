import * as v from 'valibot';

import type { FilePath } from '@/core/files/file-system';
import { getJapanDate } from '@/features/history/domain/japan-date';
import { selectWalkPhotos } from '@/features/photos/data/photo-table';
import { PHOTOS_DIRECTORY } from '@/features/photos/domain/photo-paths';

import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoEntryNames,
  getWalkEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from '../domain/backup-format';
import { inspectEntries } from '../domain/inspect-entries';
import { type BackupSummary, throwIfAborted } from '../domain/transfer';
import type { BackupPhoto } from '../domain/walk-document';
import { walkDocumentSchema } from '../domain/walk-document-schema';
import {
  computeMd5,
  requireFreeBytes,
  requireValue,
  TRANSFER_DIRECTORY,
  type TransferContext,
} from './transfer-context';
import { countTrackPoints, listWalkIds, selectWalkRows } from './walk-rows';

const STAGING_DIRECTORY = `${TRANSFER_DIRECTORY}/staging` as const;
/** A point's JSON in the staging directory, plus its compressed copy. */
const ESTIMATED_BYTES_PER_POINT = 250;

async function estimateRequiredBytes(
  { database, fileSystem, signal }: TransferContext,
  walkIds: readonly string[]
): Promise<number> {
  let requiredBytes = 0;
  for (const walkId of walkIds) {
    throwIfAborted(signal);
    const { pointCount, photos } = await requireValue(
      database.read(async (connection) => ({
        pointCount: await countTrackPoints(connection, walkId),
        photos: await selectWalkPhotos(connection, walkId),
      }))
    );
    requiredBytes += pointCount * ESTIMATED_BYTES_PER_POINT;
    for (const { filePath, thumbnailPath } of photos) {
      requiredBytes += (await fileSystem.getSizeBytes(filePath)) ?? 0;
      requiredBytes += (await fileSystem.getSizeBytes(thumbnailPath)) ?? 0;
    }
  }
  return requiredBytes;
}

/** Writes one walk's JSON file, and resolves to the photos that it lists. */
async function stageWalk(
  context: TransferContext,
  walkId: string,
  onProgress: (fraction: number) => void
): Promise<readonly BackupPhoto[]> {
  const rows = await requireValue(
    context.database.read((connection) => selectWalkRows(connection, walkId))
  );
  const photos: BackupPhoto[] = [];
  for (const photo of rows.photos) {
    onProgress(photos.length / rows.photos.length);
    photos.push({
      ...photo,
      originalMd5: await computeMd5(context, photo.filePath),
      thumbnailMd5: await computeMd5(context, photo.thumbnailPath),
    });
  }
  await context.fileSystem.writeText(
    `${STAGING_DIRECTORY}/${getWalkEntryName(walkId)}`,
    JSON.stringify(v.parse(walkDocumentSchema, { ...rows, photos }))
  );
  onProgress(1);
  return photos;
}

function stageManifest(
  { appVersion, clock, fileSystem }: TransferContext,
  walkIds: string[]
): Promise<void> {
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    appVersion,
    createdAtMs: clock.getTimeMs(),
    walkIds,
  };
  return fileSystem.writeText(
    `${STAGING_DIRECTORY}/${MANIFEST_ENTRY_NAME}`,
    JSON.stringify(manifest)
  );
}

/** Reads the photos where they are stored, so they need no second copy. */
async function compressFiles(context: TransferContext): Promise<FilePath> {
  const { archive, clock, fileSystem, signal, reportProgress } = context;
  const date = getJapanDate(clock.getTimeMs());
  const filePath = `${TRANSFER_DIRECTORY}/ekiwa-backup-${date}.zip` as const;
  const photoDirectories = await fileSystem.listDirectory(PHOTOS_DIRECTORY);
  await archive.createArchive(filePath, {
    sourceDirectories:
      photoDirectories.length > 0
        ? [STAGING_DIRECTORY, PHOTOS_DIRECTORY]
        : [STAGING_DIRECTORY],
    signal,
    onProgress: (fraction) => reportProgress('compressing', fraction),
  });
  return filePath;
}

function listEntryNames(
  walkId: string,
  photos: readonly BackupPhoto[]
): string[] {
  const photoEntryNames = photos
    .filter(({ originalMd5 }) => originalMd5 !== null)
    .map(({ id }) => getPhotoEntryNames(walkId, id).original);
  return [getWalkEntryName(walkId), ...photoEntryNames];
}

/** Throws when the archive exceeds a limit or lacks one of `entryNames`. */
async function verifyArchive(
  { archive }: TransferContext,
  filePath: FilePath,
  entryNames: readonly string[]
): Promise<void> {
  const { storedNames } = inspectEntries(await archive.listEntries(filePath));
  const missingName = entryNames.find((name) => !storedNames.has(name));
  if (missingName !== undefined) {
    throw new Error(`"${filePath}" has no entry named "${missingName}"`);
  }
}

/** Applies restore's schema and limits, so that restore accepts the result. */
export async function writeBackup(
  context: TransferContext
): Promise<BackupSummary> {
  const { database, fileSystem, signal, reportProgress } = context;
  const walkIds = await requireValue(database.read(listWalkIds));
  const requiredBytes = await estimateRequiredBytes(context, walkIds);
  await requireFreeBytes(context, requiredBytes, 'backupStorageFull');

  const entryNames: string[] = [];
  let photoCount = 0;
  let missingPhotoCount = 0;
  for (const [index, walkId] of walkIds.entries()) {
    throwIfAborted(signal);
    const photos = await stageWalk(context, walkId, (fraction) =>
      reportProgress('collecting', (index + fraction) / walkIds.length)
    );
    entryNames.push(...listEntryNames(walkId, photos));
    for (const { originalMd5 } of photos) {
      if (originalMd5 === null) missingPhotoCount += 1;
      else photoCount += 1;
    }
  }
  await stageManifest(context, walkIds);

  const filePath = await compressFiles(context);
  await fileSystem.deletePath(STAGING_DIRECTORY);
  await verifyArchive(context, filePath, entryNames);
  throwIfAborted(signal);
  return {
    filePath,
    sizeBytes: (await fileSystem.getSizeBytes(filePath)) ?? 0,
    walkCount: walkIds.length,
    photoCount,
    missingPhotoCount,
  };
}

import { ResultAsync } from 'neverthrow';

import type { SqlConnection } from '@/core/database/sql-connection';
import { type Failure, toFailure } from '@/core/errors/failure';

import type { PickedFile } from '../domain/backup-services';
import { finishAtLastPoint } from '../domain/finish-at-last-point';
import { type RestoreSummary, throwIfAborted } from '../domain/transfer';
import { extractBackup } from './extract-backup';
import type { ExtractedBackup } from './extracted-backup';
import {
  requireValue,
  TRANSFER_DIRECTORY,
  type TransferContext,
} from './transfer-context';
import { type ValidatedWalk, validateWalks } from './validate-walks';
import { insertWalkRows, listWalkIds } from './walk-rows';

async function moveFiles(
  { fileSystem, signal }: TransferContext,
  walks: readonly ValidatedWalk[]
): Promise<void> {
  const fileMoves = walks.flatMap((walk) => walk.fileMoves);
  for (const { sourcePath, targetPath } of fileMoves) {
    throwIfAborted(signal);
    await fileSystem.moveFile(sourcePath, targetPath);
  }
}

/**
 * Moves the files first, then inserts every row in one transaction. Unless it
 * commits, the files have no rows and `modifyWalkFiles` deletes them.
 */
function addWalks(
  context: TransferContext,
  backup: ExtractedBackup,
  walks: readonly ValidatedWalk[]
): ResultAsync<void, Failure> {
  const { database, modifyWalkFiles, signal, reportProgress } = context;
  const walkIds = walks.map(({ walkId }) => walkId);

  async function insertRows(connection: SqlConnection): Promise<void> {
    for (const [index, walkId] of walkIds.entries()) {
      const document = await backup.readWalkDocument(walkId);
      await insertWalkRows(connection, finishAtLastPoint(document));
      reportProgress('inserting', (index + 1) / walkIds.length);
      throwIfAborted(signal);
    }
  }

  return modifyWalkFiles(walkIds, () =>
    ResultAsync.fromPromise(
      moveFiles(context, walks),
      toFailure('restoreFailed')
    ).andThen(() => database.transact(insertRows))
  );
}

/** Adds every walk whose ID is not stored yet, or none of them. */
export async function restoreBackup(
  context: TransferContext,
  file: PickedFile
): Promise<RestoreSummary> {
  const { database, fileSystem } = context;
  const { backup, manifest } = await extractBackup(context, file);
  const walks = await validateWalks(context, backup, manifest.walkIds);

  const storedIds = new Set(await requireValue(database.read(listWalkIds)));
  const newWalks = walks.filter(({ walkId }) => !storedIds.has(walkId));
  await requireValue(addWalks(context, backup, newWalks));

  // The restore is committed. The next launch retries a failed cleanup.
  await Promise.allSettled([fileSystem.deletePath(TRANSFER_DIRECTORY)]);
  return {
    addedWalkCount: newWalks.length,
    addedPhotoCount: newWalks.flatMap(({ photoIds }) => photoIds).length,
    existingWalkCount: walks.length - newWalks.length,
  };
}

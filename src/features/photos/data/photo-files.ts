import { ok, type Result, ResultAsync } from 'neverthrow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { CoreDependencies } from '@/core/core-dependencies';
import { type Failure, toFailure } from '@/core/errors/failure';
import type { FilePath } from '@/core/files/file-system';

import { getWalkDirectory } from '../domain/photo-paths';
import { selectWalkPhotos } from './photo-table';

/** Holds one empty file, named by walk ID, per unfinished modification. */
const JOURNAL_DIRECTORY = 'documents/photo-journal';

/** Keeps the photo files consistent with the rows. */
export interface PhotoFiles {
  /**
   * Runs `operation`, which changes both files and rows of `walkIds`, exclusive
   * of the sweep. It must write a file before inserting its row. Files left
   * without a row by a deletion, a failure or a crash are deleted. It must not
   * call another method of `PhotoFiles`: it would wait for itself.
   */
  readonly modifyWalkFiles: <Value>(
    walkIds: readonly string[],
    operation: () => PromiseLike<Result<Value, Failure>>
  ) => ResultAsync<Value, Failure>;
  /** Lists only the journalled walks. Deletes nothing after a failed read. */
  readonly sweepOrphanFiles: () => ResultAsync<void, Failure>;
}

export function createPhotoFiles({
  database,
  fileSystem,
}: Pick<CoreDependencies, 'database' | 'fileSystem'>): PhotoFiles {
  const enqueueTask = createTaskQueue();

  function runExclusively<Value>(
    task: () => Promise<Result<Value, Failure>>
  ): ResultAsync<Value, Failure> {
    return ResultAsync.fromPromise(
      enqueueTask(task),
      toFailure('storageWriteFailed')
    ).andThen((result) => result);
  }

  async function listNames(directory: FilePath): Promise<string[]> {
    const entries = await fileSystem.listDirectory(directory);
    return entries.map(({ name }) => name);
  }

  /** Deletes the walk's files that have no row, then its journal entry. */
  function reconcileWalk(walkId: string): ResultAsync<void, Failure> {
    return database
      .read((connection) => selectWalkPhotos(connection, walkId))
      .map(async (photos) => {
        const referencedPaths = new Set(
          photos.flatMap((photo) => [photo.filePath, photo.thumbnailPath])
        );
        const directory = getWalkDirectory(walkId);
        if (photos.length === 0) await fileSystem.deletePath(directory);
        for (const name of await listNames(directory)) {
          const path: FilePath = `${directory}/${name}`;
          if (!referencedPaths.has(path)) await fileSystem.deletePath(path);
        }
        await fileSystem.deletePath(`${JOURNAL_DIRECTORY}/${walkId}`);
      });
  }

  function writeJournalEntry(walkId: string): Promise<void> {
    return fileSystem.writeText(`${JOURNAL_DIRECTORY}/${walkId}`, '');
  }

  return {
    modifyWalkFiles: (walkIds, operation) =>
      runExclusively(async () => {
        // A full disk can fail an entry, and must not prevent a deletion.
        await Promise.allSettled(walkIds.map(writeJournalEntry));
        const result = await operation();
        // A failed cleanup keeps the journal entry, so the sweep retries it.
        await Promise.allSettled(walkIds.map(reconcileWalk));
        return result;
      }),
    sweepOrphanFiles: () =>
      runExclusively(async () => {
        for (const walkId of await listNames(JOURNAL_DIRECTORY)) {
          const result = await reconcileWalk(walkId);
          if (result.isErr()) return result;
        }
        return ok();
      }),
  };
}

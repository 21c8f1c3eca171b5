import { ok, type Result, ResultAsync } from 'neverthrow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { CoreDependencies } from '@/core/core-dependencies';
import { type Failure, toFailure } from '@/core/errors/failure';
import type { FilePath } from '@/core/files/file-system';

import { getWalkDirectory, PHOTOS_DIRECTORY } from '../domain/photo-paths';
import { selectWalkPhotos } from './photo-table';

/** Holds one empty file, named by walk ID, per unfinished modification. */
const JOURNAL_DIRECTORY = 'documents/photo-journal';

/** Keeps the files below `PHOTOS_DIRECTORY` consistent with the rows. */
export interface PhotoFiles {
  /**
   * Runs `operation`, which changes both files and rows of one walk, exclusive
   * of the sweep. It must write a file before inserting its row. Files left
   * without a row by a failure or a crash are deleted. It must not call another
   * method of `PhotoFiles`: it would wait for itself.
   */
  readonly modifyWalkFiles: <Value>(
    walkId: string,
    operation: () => PromiseLike<Result<Value, Failure>>
  ) => ResultAsync<Value, Failure>;
  /** Call after the walk's rows are deleted. The sweep retries a failure. */
  readonly deleteWalkPhotoFiles: (walkId: string) => ResultAsync<void, Failure>;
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
        for (const name of await listNames(directory)) {
          const path: FilePath = `${directory}/${name}`;
          if (!referencedPaths.has(path)) await fileSystem.deletePath(path);
        }
        await fileSystem.deletePath(`${JOURNAL_DIRECTORY}/${walkId}`);
      });
  }

  function deleteUnknownWalkDirectories(): ResultAsync<void, Failure> {
    return database
      .read((connection) =>
        connection.getAllAsync<{ id: string }>('SELECT id FROM walks', [])
      )
      .map(async (rows) => {
        const walkIds = new Set(rows.map(({ id }) => id));
        for (const name of await listNames(PHOTOS_DIRECTORY)) {
          if (walkIds.has(name)) continue;
          await fileSystem.deletePath(getWalkDirectory(name));
        }
      });
  }

  return {
    modifyWalkFiles: (walkId, operation) =>
      runExclusively(async () => {
        await fileSystem.writeText(`${JOURNAL_DIRECTORY}/${walkId}`, '');
        const result = await operation();
        // A failed cleanup keeps the journal entry, so the sweep retries it.
        await Promise.allSettled([reconcileWalk(walkId)]);
        return result;
      }),
    deleteWalkPhotoFiles: (walkId) =>
      runExclusively(async () => {
        await fileSystem.deletePath(getWalkDirectory(walkId));
        return ok();
      }),
    sweepOrphanFiles: () =>
      runExclusively(async () => {
        for (const walkId of await listNames(JOURNAL_DIRECTORY)) {
          const result = await reconcileWalk(walkId);
          if (result.isErr()) return result;
        }
        return deleteUnknownWalkDirectories();
      }),
  };
}

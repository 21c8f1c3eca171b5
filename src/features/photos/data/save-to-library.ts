import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { CoreDependencies } from '@/core/core-dependencies';
import { type Failure, toFailure } from '@/core/errors/failure';

import type { PhotoLibrary } from '../domain/photo-services';
import { markPhotoSavedToLibrary, selectPhoto } from './photo-table';

export type SaveToLibrary = (photoId: string) => ResultAsync<void, Failure>;

/** Prompts for add-only access if needed. A photo is added at most once. */
export function createSaveToLibrary(
  { database, fileSystem, permissionStore }: CoreDependencies,
  photoLibrary: PhotoLibrary
): SaveToLibrary {
  // A second call reads `savedToLibrary` only after the first has written it.
  const enqueueTask = createTaskQueue();

  async function addOnce(photoId: string): Promise<Result<void, Failure>> {
    const photo = await database.read((connection) =>
      selectPhoto(connection, photoId)
    );
    if (photo.isErr()) return err(photo.error);
    if (photo.value === null) return err({ code: 'photoLibrarySaveFailed' });
    if (photo.value.savedToLibrary) return ok();

    const { requestPermission } = permissionStore.getState();
    if ((await requestPermission('photoLibrary')) !== 'granted') {
      return err({ code: 'photoLibraryDenied' });
    }
    return ResultAsync.fromPromise(
      photoLibrary.addPhoto(fileSystem.getUri(photo.value.filePath)),
      toFailure('photoLibrarySaveFailed')
    ).andThen(() =>
      database.transact((connection) =>
        markPhotoSavedToLibrary(connection, photoId)
      )
    );
  }

  return (photoId) => new ResultAsync(enqueueTask(() => addOnce(photoId)));
}

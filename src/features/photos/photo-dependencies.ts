import type { ResultAsync } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { Unsubscribe } from '@/core/core-services';
import type { Failure } from '@/core/errors/failure';

import { createPhotoDrafts, type PhotoDrafts } from './data/photo-drafts';
import { createPhotoFiles, type PhotoFiles } from './data/photo-files';
import {
  deletePhotoRow,
  selectWalkPhotos,
  updatePhotoComment,
} from './data/photo-table';
import { createSavePhoto, type SavePhoto } from './data/save-photo';
import {
  createSaveToLibrary,
  type SaveToLibrary,
} from './data/save-to-library';
import { parseComment } from './domain/comment';
import type { Photo } from './domain/photo';
import type { PhotoServices, Song } from './domain/photo-services';

export interface PhotoDependencies extends PhotoFiles, PhotoDrafts {
  /** Oldest first. */
  readonly listWalkPhotos: (
    walkId: string
  ) => ResultAsync<readonly Photo[], Failure>;
  readonly savePhoto: SavePhoto;
  readonly editComment: (
    photoId: string,
    comment: string
  ) => ResultAsync<void, Failure>;
  readonly deletePhoto: (photo: Photo) => ResultAsync<void, Failure>;
  readonly saveToLibrary: SaveToLibrary;
  /** Resolves to null on any failure: a photo does not depend on its song. */
  readonly getCurrentSong: () => Promise<Song | null>;
  /** Calls `listener` after a photo is saved, changed or deleted. */
  readonly subscribeToChanges: (listener: () => void) => Unsubscribe;
}

export function createPhotoDependencies(
  core: CoreDependencies,
  { imageResizer, nowPlaying, photoLibrary }: PhotoServices
): PhotoDependencies {
  const { database } = core;
  const photoFiles = createPhotoFiles(core);
  const savePhoto = createSavePhoto({ ...core, imageResizer, photoFiles });
  const saveToLibrary = createSaveToLibrary(core, photoLibrary);
  const revisionStore = createStore(() => 0);
  const notifyChange = (): void => revisionStore.setState((value) => value + 1);

  return {
    ...photoFiles,
    ...createPhotoDrafts(core),
    listWalkPhotos: (walkId) =>
      database.read((connection) => selectWalkPhotos(connection, walkId)),
    savePhoto: (draft, comment) =>
      savePhoto(draft, comment).andTee(notifyChange),
    editComment: (id, input) =>
      parseComment(input)
        .asyncAndThen((comment) =>
          database.transact((connection) =>
            updatePhotoComment(connection, { id, comment })
          )
        )
        .andTee(notifyChange),
    deletePhoto: ({ id, walkId }) =>
      photoFiles
        .modifyWalkFiles([walkId], () =>
          database.transact((connection) => deletePhotoRow(connection, id))
        )
        .andTee(notifyChange),
    saveToLibrary: (photoId) => saveToLibrary(photoId).andTee(notifyChange),
    getCurrentSong: () => nowPlaying.get().catch(() => null),
    subscribeToChanges: revisionStore.subscribe,
  };
}

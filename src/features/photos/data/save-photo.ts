import { ResultAsync } from 'neverthrow';

import type { CoreDependencies } from '@/core/core-dependencies';
import { type Failure, toFailure } from '@/core/errors/failure';

import { parseComment } from '../domain/comment';
import type { Photo, PhotoDraft } from '../domain/photo';
import { getPhotoPaths } from '../domain/photo-paths';
import type { ImageResizer } from '../domain/photo-services';
import type { PhotoFiles } from './photo-files';
import { insertPhoto } from './photo-table';

/** A third of a phone's width at 3x. Thumbnails are cropped to squares. */
const THUMBNAIL_SHORT_SIDE_PX = 400;

export type SavePhoto = (
  draft: PhotoDraft,
  comment: string
) => ResultAsync<Photo, Failure>;

interface SavePhotoDependencies extends Pick<
  CoreDependencies,
  'database' | 'fileSystem'
> {
  readonly imageResizer: ImageResizer;
  readonly photoFiles: PhotoFiles;
}

function getThumbnailWidth({ width, height }: PhotoDraft): number {
  const scale = Math.min(1, THUMBNAIL_SHORT_SIDE_PX / Math.min(width, height));
  return Math.round(width * scale);
}

/** The draft's file is copied, so that a failed save can be retried. */
export function createSavePhoto({
  database,
  fileSystem,
  imageResizer,
  photoFiles,
}: SavePhotoDependencies): SavePhoto {
  async function writeFiles(draft: PhotoDraft, photo: Photo): Promise<void> {
    await fileSystem.copyFile(draft.filePath, photo.filePath);
    const thumbnailUri = await imageResizer.resizeImage(
      fileSystem.getUri(draft.filePath),
      getThumbnailWidth(draft)
    );
    await fileSystem.importFile(thumbnailUri, photo.thumbnailPath);
  }

  function storePhoto(
    draft: PhotoDraft,
    comment: string
  ): ResultAsync<Photo, Failure> {
    const photo: Photo = {
      ...draft,
      ...getPhotoPaths(draft.walkId, draft.id),
      comment,
      savedToLibrary: false,
    };
    return photoFiles
      .modifyWalkFiles([photo.walkId], () =>
        ResultAsync.fromPromise(
          writeFiles(draft, photo),
          toFailure('storageWriteFailed')
        ).andThen(() =>
          database.transact((connection) => insertPhoto(connection, photo))
        )
      )
      .map(() => photo)
      .mapErr(toFailure('photoSaveFailed'));
  }

  return (draft, input) =>
    parseComment(input).asyncAndThen((comment) => storePhoto(draft, comment));
}

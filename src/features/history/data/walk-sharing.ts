import { err, ok, ResultAsync } from 'neverthrow';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { SharedFile } from '@/core/core-services';
import { type Failure, toFailure } from '@/core/errors/failure';
import type { FilePath } from '@/core/files/file-system';
import type { Translation } from '@/core/i18n/translation';
import type { WalkRecord } from '@/features/walk/domain/walk';

import { buildGpx } from '../domain/gpx';
import type { ViewCapturer } from '../domain/history-services';
import { getJapanDate } from '../domain/japan-date';
import { SHARE_IMAGE_SIZE_PX } from '../domain/share-layout';
import { findWalkContents } from './walk-contents';

const SHARE_DIRECTORY = 'cache/share';
const MIME_TYPES = { png: 'image/png', gpx: 'application/gpx+xml' } as const;

/**
 * The cache holds at most one file of each type. A file outlives the share
 * sheet, because the receiving app may read it later.
 */
export interface WalkSharing {
  readonly writeGpxFile: (
    walkId: string,
    translation: Translation
  ) => ResultAsync<SharedFile, Failure>;
  /** `view` is the mounted share card. */
  readonly writeImageFile: (
    walk: WalkRecord,
    view: object
  ) => ResultAsync<SharedFile, Failure>;
  readonly shareFile: (file: SharedFile) => ResultAsync<void, Failure>;
  readonly deleteSharedFiles: () => ResultAsync<void, Failure>;
}

export function createWalkSharing(
  { database, fileSystem, shareSheet }: CoreDependencies,
  viewCapturer: ViewCapturer
): WalkSharing {
  function replaceFile(
    {
      walk,
      extension,
    }: { walk: WalkRecord; extension: keyof typeof MIME_TYPES },
    writeFile: (path: FilePath) => Promise<void>
  ): ResultAsync<SharedFile, Failure> {
    const directory: FilePath = `${SHARE_DIRECTORY}/${extension}`;
    const path: FilePath = `${directory}/ekiwa-${walk.lineId}-${getJapanDate(walk.startedAtMs)}.${extension}`;
    return ResultAsync.fromPromise(
      fileSystem.deletePath(directory).then(() => writeFile(path)),
      toFailure('shareFailed')
    ).map(() => ({
      uri: fileSystem.getUri(path),
      mimeType: MIME_TYPES[extension],
    }));
  }

  return {
    writeGpxFile: (walkId, translation) =>
      database
        .read((connection) => findWalkContents(connection, walkId))
        .andThen((source) =>
          source === null
            ? err<never, Failure>({ code: 'walkDeleted' })
            : ok(source)
        )
        .andThen((source) =>
          replaceFile({ walk: source.walk, extension: 'gpx' }, (path) =>
            fileSystem.writeText(path, buildGpx(source, translation))
          )
        ),
    writeImageFile: (walk, view) =>
      replaceFile({ walk, extension: 'png' }, async (path) => {
        const uri = await viewCapturer.captureView({
          view,
          ...SHARE_IMAGE_SIZE_PX,
        });
        await fileSystem.importFile(uri, path);
      }).mapErr(toFailure('shareImageFailed')),
    shareFile: (file) =>
      ResultAsync.fromPromise(
        shareSheet.shareFile(file),
        toFailure('shareFailed')
      ),
    deleteSharedFiles: () =>
      ResultAsync.fromPromise(
        fileSystem.deletePath(SHARE_DIRECTORY),
        toFailure('storageWriteFailed')
      ),
  };
}

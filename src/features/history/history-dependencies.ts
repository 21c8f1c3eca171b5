import type { ResultAsync } from 'neverthrow';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { Failure } from '@/core/errors/failure';
import type { PhotoDependencies } from '@/features/photos/photo-dependencies';
import type { Recorder } from '@/features/walk/recording/recorder';

import { createWalkSharing, type WalkSharing } from './data/walk-sharing';
import type { HistoryServices } from './domain/history-services';

export interface HistoryDependencies extends WalkSharing {
  /** Deletes the rows, then the photo files and the cached exports. */
  readonly deleteWalk: (walkId: string) => ResultAsync<void, Failure>;
}

interface HistoryInputs extends HistoryServices {
  readonly photos: PhotoDependencies;
  readonly recorder: Recorder;
}

export function createHistoryDependencies(
  core: CoreDependencies,
  { photos, recorder, viewCapturer }: HistoryInputs
): HistoryDependencies {
  const sharing = createWalkSharing(core, viewCapturer);
  return {
    ...sharing,
    deleteWalk: (walkId) =>
      photos
        .modifyWalkFiles([walkId], () => recorder.deleteWalk(walkId))
        .map(async () => {
          // The walk is gone even if this fails.
          await sharing.deleteSharedFiles();
        }),
  };
}

import { ResultAsync } from 'neverthrow';

import type { SqlConnection } from '@/core/database/sql-connection';
import { type Failure, toFailure } from '@/core/errors/failure';
import { useCore } from '@/core/react/core-context';
import type { PhotoDraft } from '@/features/photos/domain/photo';
import { usePhotoDependencies } from '@/features/photos/presentation/photo-context';
import type { ViewfinderHandle } from '@/features/photos/presentation/viewfinder-contract';

import { listTrackPoints } from '../../../data/track-point-table';
import { findWalk } from '../../../data/walk-table';
import type { CurrentWalk } from '../../../domain/walk';
import { getWalkTimeMs } from '../../../domain/walk-clock';
import type { LocationFix } from '../../../domain/walk-services';

/** A finished walk has no recording state, so its track supplies the fix. */
async function findLastFix(
  connection: SqlConnection,
  initialWalk: CurrentWalk
): Promise<LocationFix | null> {
  const walk = await findWalk(connection, initialWalk.id);
  if (walk?.recording) return walk.recording.lastFix;

  const initialFix = initialWalk.recording.lastFix;
  const newPoints = await listTrackPoints(
    connection,
    initialWalk.id,
    initialFix?.timeMs
  );
  return newPoints.at(-1) ?? initialFix;
}

/** Returns the shutter action. It reads the time, position and song at once. */
export function useCaptureDraft(
  initialWalk: CurrentWalk
): (viewfinder: ViewfinderHandle) => ResultAsync<PhotoDraft, Failure> {
  const { clock, database } = useCore();
  const { createDraft, getCurrentSong } = usePhotoDependencies();

  return (viewfinder) => {
    const takenAtMs = getWalkTimeMs(initialWalk, clock.getTimeMs());
    const pendingFix = database
      .read((connection) => findLastFix(connection, initialWalk))
      .unwrapOr(initialWalk.recording.lastFix);

    return ResultAsync.fromPromise(
      Promise.all([viewfinder.captureImage(), pendingFix, getCurrentSong()]),
      toFailure('photoCaptureFailed')
    ).andThen(([{ uri, width, height }, fix, song]) =>
      createDraft({
        walkId: initialWalk.id,
        uri,
        width,
        height,
        takenAtMs,
        position: fix && { lat: fix.lat, lon: fix.lon },
        song,
      })
    );
  };
}

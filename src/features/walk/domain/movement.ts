import { getBearingDegrees } from '@/core/geo/projection';

import { advanceOdometer, settleOdometer } from './odometer';
import type { Movement } from './recording-state';
import { type CurrentWalk, updateRecording } from './walk';
import type { LocationFix } from './walk-services';

const MIN_REST_MS = 5 * 60_000;

export function addMovement(
  walk: CurrentWalk,
  { distanceM, movingMs }: Movement
): CurrentWalk {
  return {
    ...walk,
    trackDistanceM: walk.trackDistanceM + distanceM,
    // A pedometer total replaces this estimate in `applyPedometerSample`.
    distanceM: walk.distanceM + distanceM,
    movingMs: walk.movingMs + movingMs,
  };
}

/** Adds the displacement that the odometer has not counted yet. */
export function addRemainder(walk: CurrentWalk): CurrentWalk {
  if (walk.recording.odometer === null) return walk;
  const step = settleOdometer(walk.recording.odometer);
  return updateRecording(addMovement(walk, step), { odometer: step.odometer });
}

/** Updates the totals, the heading and the break timer from a precise `fix`. */
export function measureMovement(
  walk: CurrentWalk,
  fix: LocationFix
): CurrentWalk {
  const { gapQuestion, odometer, lastProgressAtMs } = walk.recording;
  const step = advanceOdometer(odometer, fix);

  if (gapQuestion?.withheldMovement === null) {
    const { distanceM, movingMs } = step;
    return updateRecording(walk, {
      odometer: step.odometer,
      gapQuestion: {
        ...gapQuestion,
        withheldMovement: { distanceM, movingMs },
      },
    });
  }
  const hasAdvanced = odometer !== null && step.distanceM > 0;
  const hasRested =
    fix.timeMs - lastProgressAtMs - step.movingMs >= MIN_REST_MS;
  return updateRecording(addMovement(walk, step), {
    odometer: step.odometer,
    ...(hasAdvanced && {
      headingDegrees: getBearingDegrees(odometer.anchorFix, fix),
      lastProgressAtMs: fix.timeMs,
    }),
    ...(hasRested && { breakTimerStartMs: fix.timeMs }),
  });
}

import { getSpeedMps, isPreciseFix } from './fix-quality';
import { MAX_WALKING_SPEED_MPS } from './odometer';
import { findMissedVisit, raiseOffer } from './offer-rules';
import { getStationDistanceM, NEARBY_RADIUS_M } from './station-proximity';
import { type CurrentWalk, updateRecording } from './walk';
import type { WalkStep } from './walk-change';
import type { LocationFix } from './walk-services';

/** Keeps noise at the edge of the nearby radius from counting as leaving. */
const MIN_RETREAT_M = 50;

export type TimedPosition = Pick<LocationFix, 'lat' | 'lon' | 'timeMs'>;

/** Offers "I was here" when the walker nears the next station and leaves. */
export function trackApproach(walk: CurrentWalk, fix: LocationFix): WalkStep {
  const { closestApproach, isNearNextStation } = walk.recording;
  const distanceM = getStationDistanceM(walk.nextStationId, fix);
  const closestM = closestApproach?.distanceM ?? Infinity;
  const uncertaintyM = isPreciseFix(fix) ? 0 : fix.accuracyM;

  if (distanceM + uncertaintyM <= NEARBY_RADIUS_M) {
    return {
      walk: updateRecording(walk, {
        isNearNextStation: true,
        closestApproach:
          distanceM < closestM
            ? { timeMs: fix.timeMs, distanceM }
            : closestApproach,
      }),
    };
  }

  const hasLeft =
    isNearNextStation &&
    distanceM - fix.accuracyM > NEARBY_RADIUS_M &&
    distanceM - closestM > MIN_RETREAT_M;
  const missedVisit = hasLeft ? findMissedVisit(walk) : null;
  if (missedVisit === null) return { walk };
  return raiseOffer(updateRecording(walk, { isNearNextStation: false }), {
    kind: 'missedStation',
    missedVisit,
  });
}

/** Assumes an approach when a gap was long enough to walk via the next station. */
export function inferApproachInGap(
  walk: CurrentWalk,
  from: TimedPosition,
  to: TimedPosition
): CurrentWalk {
  if (walk.recording.closestApproach !== null) return walk;

  const inboundM = getStationDistanceM(walk.nextStationId, from);
  const detourM = inboundM + getStationDistanceM(walk.nextStationId, to);
  const durationMs = to.timeMs - from.timeMs;
  if (getSpeedMps(detourM, durationMs) > MAX_WALKING_SPEED_MPS) return walk;

  const timeMs = from.timeMs + Math.round((durationMs * inboundM) / detourM);
  return updateRecording(walk, {
    closestApproach: { timeMs, distanceM: NEARBY_RADIUS_M },
  });
}

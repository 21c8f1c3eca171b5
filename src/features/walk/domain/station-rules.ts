import {
  inferApproachInGap,
  type TimedPosition,
  trackApproach,
} from './approach-rules';
import { addArrival } from './arrival';
import { isPreciseFix } from './fix-quality';
import { findVisitOffer, raiseOffer } from './offer-rules';
import {
  findReachedStationId,
  getStationDistanceM,
  NEARBY_RADIUS_M,
} from './station-proximity';
import {
  type CurrentWalk,
  getMissingStampCount,
  type TrackPoint,
  updateRecording,
} from './walk';
import type { WalkStep } from './walk-change';
import type { LocationFix } from './walk-services';

/** Only the next station counts, and the start only once every stamp is in. */
export function isArrivalExpected(
  walk: CurrentWalk,
  stationId: string
): boolean {
  return (
    stationId === walk.nextStationId &&
    (stationId !== walk.startStationId || getMissingStampCount(walk) === 0)
  );
}

/** Decides whether `point` causes an arrival or an offer. */
export function evaluateStations(
  previousWalk: CurrentWalk,
  point: TrackPoint,
  previousPosition: TimedPosition | null
): WalkStep {
  const stationId = isPreciseFix(point)
    ? findReachedStationId(previousWalk.lineId, point)
    : null;
  if (stationId !== null && isArrivalExpected(previousWalk, stationId)) {
    return addArrival(previousWalk, {
      stationId,
      arrivedAtMs: point.timeMs,
      trackDistanceM: point.trackDistanceM,
      isAddedByWalker: false,
    });
  }

  const walk =
    point.link === 'gap' && previousPosition !== null
      ? inferApproachInGap(previousWalk, previousPosition, point)
      : previousWalk;
  if (stationId === null) return trackApproach(endVisit(walk, point), point);

  // One visit raises one offer, so a dismissed offer waits for the next visit.
  if (stationId === walk.recording.visitedStationId) return { walk };
  const visitingWalk = updateRecording(walk, { visitedStationId: stationId });
  const offer = findVisitOffer(walk, { stationId, timeMs: point.timeMs });
  return offer === null
    ? trackApproach(visitingWalk, point)
    : raiseOffer(
        updateRecording(visitingWalk, { isNearNextStation: false }),
        offer
      );
}

/** Ends the visit once `fix` is certainly away from the visited station. */
function endVisit(walk: CurrentWalk, fix: LocationFix): CurrentWalk {
  const { visitedStationId } = walk.recording;
  const hasLeft =
    visitedStationId !== null &&
    getStationDistanceM(visitedStationId, fix) - fix.accuracyM >
      NEARBY_RADIUS_M;
  return hasLeft ? updateRecording(walk, { visitedStationId: null }) : walk;
}

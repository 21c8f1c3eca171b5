import { getStation } from '@/features/lines/domain/line-catalog';
import { getAdjacentStation } from '@/features/lines/domain/station-order';

import { openInterval } from './active-interval';
import type { RecordingState } from './recording-state';
import type { Arrival, CurrentWalk, WalkPlan } from './walk';

function createRecordingState(plan: WalkPlan, timeMs: number): RecordingState {
  return {
    offer: null,
    gapQuestion: null,
    lastFix: null,
    headingDegrees: null,
    lastSignal: null,
    trackRevision: 0,
    interval: openInterval({ steps: null, distanceM: 0 }, timeMs),
    clockOffsetMs: 0,
    deferredFix: null,
    jumpCandidate: null,
    odometer: null,
    lastStoredFix: null,
    stepCounter: null,
    lastArrivedAtMs: timeMs,
    visitedStationId: plan.startStationId,
    isNearNextStation: false,
    closestApproach: null,
    lastProgressAtMs: timeMs,
    breakTimerStartMs: timeMs,
    answeredGapEndMs: null,
  };
}

/** The start is stamped at once, wherever the walker is. */
export function createWalk(
  plan: WalkPlan,
  id: string,
  startedAtMs: number
): CurrentWalk {
  const { lineId, startStationId, direction } = plan;
  return {
    id,
    lineId,
    startStationId,
    direction,
    state: 'active',
    startedAtMs,
    endedAtMs: null,
    pausedMs: 0,
    movingMs: 0,
    distanceM: 0,
    distanceSource: 'track',
    trackDistanceM: 0,
    steps: null,
    nextStationId: getAdjacentStation(getStation(startStationId), direction).id,
    stampedStationIds: [startStationId],
    isLoopClosed: false,
    shownArrivalCount: 0,
    recording: createRecordingState(plan, startedAtMs),
  };
}

export function createStartArrival(walk: CurrentWalk): Arrival {
  return {
    seq: 0,
    stationId: walk.startStationId,
    arrivedAtMs: walk.startedAtMs,
    trackDistanceM: 0,
    isAddedByWalker: false,
  };
}

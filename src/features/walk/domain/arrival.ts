import { findNextStationId } from './station-sequence';
import {
  type Arrival,
  type CurrentWalk,
  getArrivalCount,
  updateRecording,
} from './walk';
import type { WalkStep } from './walk-change';

const BREAK_ADVICE_INTERVAL_MS = 90 * 60_000;

/** Stamps a station, or closes the loop when it is the start. */
export function addArrival(
  walk: CurrentWalk,
  details: Omit<Arrival, 'seq'>
): WalkStep {
  const { stationId } = details;
  const { lastArrivedAtMs, breakTimerStartMs } = walk.recording;
  const arrivedAtMs = Math.max(details.arrivedAtMs, lastArrivedAtMs);
  const arrival = { ...details, arrivedAtMs, seq: getArrivalCount(walk) };
  const isBreakDue =
    arrivedAtMs - breakTimerStartMs >= BREAK_ADVICE_INTERVAL_MS;

  const stampedWalk =
    stationId === walk.startStationId
      ? { ...walk, isLoopClosed: true, nextStationId: stationId }
      : {
          ...walk,
          stampedStationIds: [...walk.stampedStationIds, stationId],
          nextStationId: findNextStationId(walk, stationId),
        };
  const arrivedWalk = updateRecording(stampedWalk, {
    offer: null,
    lastArrivedAtMs: arrivedAtMs,
    visitedStationId: stationId,
    isNearNextStation: false,
    closestApproach: null,
    breakTimerStartMs: isBreakDue ? arrivedAtMs : breakTimerStartMs,
  });
  return {
    walk: arrivedWalk,
    event: { kind: 'arrival', arrival, walk: arrivedWalk, isBreakDue },
  };
}

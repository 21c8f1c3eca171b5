import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import { METERS_PER_KILOMETER } from '@/core/geo/coordinates';
import { getPolylineLengthM } from '@/core/geo/polyline';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';

import { getSpeedMps } from './fix-quality';
import { getStationDistanceM } from './station-proximity';
import { listPlannedStationIds } from './station-sequence';
import type { CurrentWalk } from './walk';
import { getElapsedMs, getWalkTimeMs } from './walk-clock';

const ETA_SPEED_MPS = 1.3;
/** Today's pace is too noisy to use before this distance. */
const MIN_PACE_DISTANCE_M = 1000;

export function getEtaMinutes(remainingDistanceM: number): number {
  return Math.round(remainingDistanceM / ETA_SPEED_MPS / secondsInMinute);
}

/** The share of the line's `lengthKm` that is still ahead, in metres. */
export function getRemainingLoopDistanceM(walk: CurrentWalk): number {
  const stationIds = [...listPlannedStationIds(walk), walk.startStationId];
  const stations = stationIds.map(getStation);
  const nextIndex = stationIds.lastIndexOf(walk.nextStationId);
  const position = walk.recording.lastFix ?? getStation(walk.startStationId);

  const aheadM =
    getStationDistanceM(walk.nextStationId, position) +
    getPolylineLengthM(stations.slice(nextIndex));
  const share = Math.min(1, aheadM / getPolylineLengthM(stations));
  return share * getLine(walk.lineId).lengthKm * METERS_PER_KILOMETER;
}

/** When the loop would close at today's pace. Null until a pace is known. */
export function forecastFinishTimeMs(
  walk: CurrentWalk,
  deviceTimeMs: number
): number | null {
  if (walk.distanceM < MIN_PACE_DISTANCE_M) return null;
  const paceMps = getSpeedMps(walk.distanceM, getElapsedMs(walk, deviceTimeMs));
  const remainingSeconds = getRemainingLoopDistanceM(walk) / paceMps;
  return (
    getWalkTimeMs(walk, deviceTimeMs) +
    Math.round(remainingSeconds * millisecondsInSecond)
  );
}

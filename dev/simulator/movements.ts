import type { Coordinates } from '@/core/geo/coordinates';
import type { Direction, LineId, Station } from '@/features/lines/domain/line';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import { findNearestExit } from '@/features/lines/domain/station-distance';
import { getAdjacentStation } from '@/features/lines/domain/station-order';
import type { LocationFix } from '@/features/walk/domain/walk-services';

import { addFixNoise, generateExactFixes } from '../tracks/generate-fixes';
import { createLegPath } from '../tracks/loop-path';

export const FIX_INTERVAL_MS = 5000;
const STANDING_ACCURACY_M = 8;
/** Wider than the arrival radius by more than the noise of a fix. */
const SIGNAL_LOSS_RADIUS_M = 130;
/** Far enough for the recorder to notice that the station was missed. */
const PASSED_DISTANCE_M = 260;

/** One fix interval: where the walker is, and what the receiver reports. */
export interface Movement {
  readonly position: Coordinates;
  readonly fix: Omit<LocationFix, 'timeMs'>;
  readonly isSignalLost?: boolean;
}

export function createStandingMovement({ lat, lon }: Coordinates): Movement {
  return {
    position: { lat, lon },
    fix: { lat, lon, accuracyM: STANDING_ACCURACY_M, speedMps: 0 },
  };
}

export function planLeg(from: Coordinates, station: Station): Movement[] {
  const exactFixes = generateExactFixes(createLegPath(from, station.id), {
    startTimeMs: 0,
    intervalMs: FIX_INTERVAL_MS,
    stopIntervalM: Infinity,
  });
  return addFixNoise(exactFixes, station.order).map((noisyFix, index) => {
    const exactFix = exactFixes[index] ?? noisyFix;
    const { lat, lon } = exactFix;
    // An exact last fix leaves the recording healthy wherever the walker stops.
    const isLast = index === exactFixes.length - 1;
    return { position: { lat, lon }, fix: isLast ? exactFix : noisyFix };
  });
}

/** Through `station` and a little beyond, with no signal around its exits. */
export function planPass(
  from: Coordinates,
  { station, direction }: { station: Station; direction: Direction }
): Movement[] {
  const getExitDistanceM = ({ position }: Movement): number =>
    findNearestExit(station, position).distanceM;

  const approach = planLeg(from, station);
  const departure = planLeg(
    approach.at(-1)?.position ?? station,
    getAdjacentStation(station, direction)
  ).filter((movement) => getExitDistanceM(movement) < PASSED_DISTANCE_M);

  return [...approach, ...departure].map(({ position, fix }) => ({
    position,
    fix: { ...fix, ...position, accuracyM: STANDING_ACCURACY_M },
    isSignalLost: getExitDistanceM({ position, fix }) < SIGNAL_LOSS_RADIUS_M,
  }));
}

/** The exit nearest to the centre, which is inside the arrival radius. */
export function getStationPosition(station: Station): Coordinates {
  const { lat, lon } = findNearestExit(station, station).exit;
  return { lat, lon };
}

export function getFirstStation(lineId: LineId): Station {
  return getStation(getLine(lineId).stationIds[0] ?? '');
}

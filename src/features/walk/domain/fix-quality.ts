import { millisecondsInSecond } from 'date-fns/constants';

import { getDistanceM } from '@/core/geo/coordinates';

import type { LocationFix } from './walk-services';

const MAX_USABLE_ACCURACY_M = 100;
const MAX_PRECISE_ACCURACY_M = 50;
const MAX_FIX_INTERVAL_MS = 60_000;

/** Rounds the time, which iOS reports with a fraction, and cleans the speed. */
export function normalizeFix(fix: LocationFix): LocationFix {
  const { lat, lon, accuracyM, speedMps } = fix;
  const hasSpeed =
    speedMps !== null && Number.isFinite(speedMps) && speedMps >= 0;
  return {
    timeMs: Math.round(fix.timeMs),
    lat,
    lon,
    accuracyM,
    speedMps: hasSpeed ? speedMps : null,
  };
}

/** Rejects sentinels and corrupt values. NaN fails every comparison. */
export function isValidFix(fix: LocationFix): boolean {
  const { timeMs, lat, lon, accuracyM } = fix;
  return (
    Number.isSafeInteger(timeMs) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM > 0 &&
    accuracyM < Infinity
  );
}

/** Accurate enough to draw. */
export function isUsableFix(fix: Pick<LocationFix, 'accuracyM'>): boolean {
  return fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Accurate enough for an arrival and for distance. */
export function isPreciseFix(fix: Pick<LocationFix, 'accuracyM'>): boolean {
  return fix.accuracyM <= MAX_PRECISE_ACCURACY_M;
}

export function isGap(fromMs: number, toMs: number): boolean {
  return toMs - fromMs > MAX_FIX_INTERVAL_MS;
}

export function getSpeedMps(distanceM: number, durationMs: number): number {
  return (distanceM * millisecondsInSecond) / durationMs;
}

export function getImpliedSpeedMps(from: LocationFix, to: LocationFix): number {
  return getSpeedMps(getDistanceM(from, to), to.timeMs - from.timeMs);
}

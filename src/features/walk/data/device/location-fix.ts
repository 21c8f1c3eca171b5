import type { LocationObject } from 'expo-location';

import type { LocationFix } from '../../domain/walk-services';

export function toLocationFix({
  coords,
  timestamp,
}: LocationObject): LocationFix {
  return {
    // iOS reports fractional milliseconds.
    timeMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    // Validation rejects an accuracy of 0 or less as unknown.
    accuracyM: coords.accuracy ?? 0,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

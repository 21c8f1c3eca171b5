import type { LineId } from '@/features/lines/domain/line';
import {
  sortStationsByDistance,
  type StationDistance,
} from '@/features/lines/domain/station-distance';

import type { Photo } from './photo';

/** Null for a photo without a position. */
export function findNearestStation(
  lineId: LineId,
  position: Photo['position']
): StationDistance | null {
  return position && (sortStationsByDistance(lineId, position)[0] ?? null);
}

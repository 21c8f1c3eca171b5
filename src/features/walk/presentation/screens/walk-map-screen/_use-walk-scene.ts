import { useMemo } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { getStation } from '@/features/lines/domain/line-catalog';
import { getArrivalPoints } from '@/features/lines/domain/station-distance';
import type { MapScene, MapWalker } from '@/features/map/domain/map-scene';
import type { Photo } from '@/features/photos/domain/photo';
import { useMapPhotos } from '@/features/photos/presentation/use-map-photos';

import type { WalkSnapshot } from '../../../data/walk-snapshot';
import { getLastStationId, type Walk } from '../../../domain/walk';
import { getLoopProgress } from '../../../domain/walk-progress';
import { useRouteGuidance } from '../../walk-context';

function useMapWalker({ recording }: Walk): MapWalker | null {
  const lat = recording?.lastFix?.lat;
  const lon = recording?.lastFix?.lon;
  const headingDegrees = recording?.headingDegrees ?? null;
  return useMemo(
    () =>
      lat === undefined || lon === undefined
        ? null
        : { lat, lon, headingDegrees },
    [lat, lon, headingDegrees]
  );
}

export function useWalkScene(
  { walk, track: { polylines } }: WalkSnapshot,
  walkPhotos: readonly Photo[]
): MapScene {
  const { lineId } = walk;
  const { stampedStationIds, nextStationId } = getLoopProgress(walk);
  const route = useRouteGuidance();
  const walker = useMapWalker(walk);
  const photos = useMapPhotos(walkPhotos);

  return useMemo(
    () => ({
      lineId,
      stampedStationIds,
      nextStationId,
      track: polylines,
      route,
      walker,
      photos,
    }),
    [lineId, stampedStationIds, nextStationId, polylines, route, walker, photos]
  );
}

/** The walker, or the last station before the first fix, and the next station. */
export function useFocusPoints(
  walk: Walk,
  walker: MapWalker | null
): readonly Coordinates[] {
  const { nextStationId } = walk;
  const origin = walker ?? getStation(getLastStationId(walk));
  return useMemo(
    () => [origin, ...getArrivalPoints(getStation(nextStationId))],
    [origin, nextStationId]
  );
}

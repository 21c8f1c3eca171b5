import { useMemo } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { getStation } from '@/features/lines/domain/line-catalog';
import type { MapScene } from '@/features/map/domain/map-scene';
import type { Photo } from '@/features/photos/domain/photo';
import { useMapPhotos } from '@/features/photos/presentation/use-map-photos';
import { getLoopProgress } from '@/features/walk/domain/walk-progress';

import type { WalkResult } from '../data/walk-result-query';

export function useResultScene(
  { walk, track }: WalkResult,
  photos: readonly Photo[]
): MapScene {
  const mapPhotos = useMapPhotos(photos);
  const { lineId, stampedStationIds } = walk;
  const { nextStationId } = getLoopProgress(walk);
  return useMemo(
    () => ({
      lineId,
      stampedStationIds,
      nextStationId,
      track: track.polylines,
      route: null,
      walker: null,
      photos: mapPhotos,
    }),
    [lineId, mapPhotos, nextStationId, stampedStationIds, track]
  );
}

/** The points that the camera fits to show the whole walk. */
export function listFocusPoints({
  stampedStationIds,
  track,
}: Pick<MapScene, 'stampedStationIds' | 'track'>): Coordinates[] {
  return [
    ...stampedStationIds.map(getStation),
    ...track.flatMap(({ points }) => points),
  ];
}

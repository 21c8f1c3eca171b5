import { useMemo } from 'react';

import { useCore } from '@/core/react/core-context';
import type { MapPhoto } from '@/features/map/domain/map-scene';

import type { Photo } from '../domain/photo';

/** The pins of the photos that have a position. */
export function useMapPhotos(photos: readonly Photo[]): readonly MapPhoto[] {
  const { fileSystem } = useCore();
  return useMemo(
    () =>
      photos.flatMap(({ id, position, thumbnailPath }) =>
        position === null
          ? []
          : { id, ...position, thumbnailUri: fileSystem.getUri(thumbnailPath) }
      ),
    [fileSystem, photos]
  );
}

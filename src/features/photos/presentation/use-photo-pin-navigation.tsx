import { type ReactNode, useCallback, useMemo, useState } from 'react';

import type { Photo } from '../domain/photo';
import { openPhoto } from './open-photo';
import { PhotoChooserSheet } from './photo-chooser-sheet';

export interface PhotoPinNavigation {
  /** The map's `onPhotoPinPress`. Its identity is stable. */
  readonly openPhotoPin: (photoIds: readonly string[]) => void;
  /** Null while closed. It is an `Overlay`: render it only with no other one. */
  readonly photoChooser: ReactNode;
}

/** Opens a pin's only photo, or a sheet to choose among several. */
export function usePhotoPinNavigation(
  photos: readonly Photo[]
): PhotoPinNavigation {
  const [pinPhotoIds, setPinPhotoIds] = useState<readonly string[]>([]);

  const openPhotoPin = useCallback((photoIds: readonly string[]) => {
    const [firstId] = photoIds;
    if (photoIds.length > 1) setPinPhotoIds(photoIds);
    else if (firstId !== undefined) openPhoto(firstId);
  }, []);

  const photoChooser = useMemo(() => {
    if (pinPhotoIds.length === 0) return null;
    const idSet = new Set(pinPhotoIds);
    return (
      <PhotoChooserSheet
        photos={photos.filter(({ id }) => idSet.has(id))}
        onChoose={(photoId) => {
          setPinPhotoIds([]);
          openPhoto(photoId);
        }}
        onClose={() => setPinPhotoIds([])}
      />
    );
  }, [photos, pinPhotoIds]);

  return { openPhotoPin, photoChooser };
}

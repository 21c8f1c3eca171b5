import { useCallback, useEffect } from 'react';

import type { LoadState } from '@/core/errors/load-state';
import { useFocusedQuery } from '@/core/react/use-focused-query';

import type { Photo } from '../domain/photo';
import { usePhotoDependencies } from './photo-context';

/** A walk's photos, oldest first. Reloads on focus and after any change. */
export function useWalkPhotos(walkId: string): LoadState<readonly Photo[]> {
  const { listWalkPhotos, subscribeToChanges } = usePhotoDependencies();
  const { state, reloadQuery } = useFocusedQuery(
    useCallback(() => listWalkPhotos(walkId), [listWalkPhotos, walkId])
  );
  useEffect(
    () => subscribeToChanges(reloadQuery),
    [subscribeToChanges, reloadQuery]
  );
  return state;
}

const NO_PHOTOS: readonly Photo[] = [];

/** The photos of `state`, or one constant empty list until they are loaded. */
export function getLoadedPhotos(
  state: LoadState<readonly Photo[]>
): readonly Photo[] {
  return state.status === 'loaded' ? state.value : NO_PHOTOS;
}

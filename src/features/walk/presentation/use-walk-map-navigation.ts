import { router, useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { paths } from '@/core/navigation/paths';

import { isInProgress } from '../domain/walk';
import { useWalkDependencies, useWalkStore } from './walk-context';

/**
 * Opens Walk map for a tapped notification, and from Home for a walk that ended
 * with arrivals not yet shown. Call it once, in the root layout.
 */
export function useWalkMapNavigation(): void {
  const { notifier } = useWalkDependencies();
  const navigationRef = useNavigationContainerRef();
  const isHomeVisible = usePathname() === '/';
  const hasEndedUnseen = useWalkStore(
    (state) => state.status === 'loaded' && !isInProgress(state.walk)
  );

  useEffect(
    () =>
      notifier.subscribeToTaps(() => {
        const stack = navigationRef.current?.getRootState()?.routes[0]?.state;
        const isWalkMapOpen = stack?.routes.some(
          ({ name }) => `/${name}` === paths.walkMap
        );
        if (isWalkMapOpen) router.dismissTo(paths.walkMap);
        else router.navigate(paths.walkMap);
      }),
    [navigationRef, notifier]
  );

  useEffect(() => {
    if (isHomeVisible && hasEndedUnseen) router.navigate(paths.walkMap);
  }, [hasEndedUnseen, isHomeVisible]);
}

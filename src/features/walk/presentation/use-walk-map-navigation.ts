import { router, useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { paths } from '@/core/navigation/paths';

import { isInProgress } from '../domain/walk';
import { useWalkDependencies, useWalkStore } from './walk-context';
import { selectCurrentWalk } from './walk-store';

/**
 * Opens Walk map for a tapped notification, and from Home for a walk that ended
 * with arrivals not yet shown or that has a new walking-or-resting question.
 * Call it once, in the root layout.
 */
export function useWalkMapNavigation(): void {
  const { notifier } = useWalkDependencies();
  const navigationRef = useNavigationContainerRef();
  const isHomeVisible = usePathname() === '/';
  const isEndedWalkLoaded = useWalkStore(
    (state) => state.status === 'loaded' && !isInProgress(state.walk)
  );

  const gapStartMs = useWalkStore(
    (state) => selectCurrentWalk(state)?.recording.gapQuestion?.startMs
  );
  const handledGapStartMs = useRef<number>(undefined);

  useEffect(
    () =>
      notifier.subscribeToTaps(() => {
        // The tap that launched the app is reported before navigation is ready.
        const stack = navigationRef.isReady()
          ? navigationRef.getRootState().routes[0]?.state
          : undefined;
        const isWalkMapOpen = stack?.routes.some(
          ({ name }) => `/${name}` === paths.walkMap
        );
        if (isWalkMapOpen) router.dismissTo(paths.walkMap);
        else router.navigate(paths.walkMap);
      }),
    [navigationRef, notifier]
  );

  useEffect(() => {
    if (isHomeVisible && isEndedWalkLoaded) router.navigate(paths.walkMap);
  }, [isEndedWalkLoaded, isHomeVisible]);

  // Once for each question, so that Home stays reachable without an answer.
  useEffect(() => {
    if (gapStartMs === undefined || gapStartMs === handledGapStartMs.current) {
      return;
    }
    handledGapStartMs.current = gapStartMs;
    if (isHomeVisible) router.navigate(paths.walkMap);
  }, [gapStartMs, isHomeVisible]);
}

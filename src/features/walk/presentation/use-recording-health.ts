import { useCallback, useSyncExternalStore } from 'react';

import { useCore, usePermissionStore } from '@/core/react/core-context';

import {
  getRecordingHealth,
  type RecordingHealth,
} from '../domain/recording-health';
import type { CurrentWalk } from '../domain/walk';

const CHECK_INTERVAL_MS = 5000;

/** Polls the clock in the foreground, and renders only when the health changes. */
export function useRecordingHealth(walk: CurrentWalk): RecordingHealth {
  const { appLifecycle, clock } = useCore();
  const locationStatus = usePermissionStore((state) => state.statuses.location);

  const subscribe = useCallback(
    (checkHealth: () => void) => {
      let timer: ReturnType<typeof setInterval> | undefined;
      // No check on the foreground itself: `walk` has not caught up by then.
      function restartTimer(): void {
        clearInterval(timer);
        if (appLifecycle.isForeground()) {
          timer = setInterval(checkHealth, CHECK_INTERVAL_MS);
        }
      }
      restartTimer();
      const unsubscribe = appLifecycle.subscribe(restartTimer);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
    [appLifecycle]
  );

  return useSyncExternalStore(subscribe, () =>
    getRecordingHealth(walk, {
      deviceTimeMs: clock.getTimeMs(),
      locationStatus,
    })
  );
}

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useCore } from './core-context';

/**
 * Renders its component every `intervalMs`, so call it in a leaf. It stops
 * while the app is in the background or another screen covers this one.
 */
export function useClockTime(intervalMs: number): number {
  const { appLifecycle, clock } = useCore();
  const isFocused = useIsFocused();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (!isFocused) return undefined;
    let timer: ReturnType<typeof setInterval> | undefined;
    const updateTime = (): void => setTimeMs(clock.getTimeMs());

    function restartTimer(): void {
      clearInterval(timer);
      if (!appLifecycle.isForeground()) return;
      updateTime();
      timer = setInterval(updateTime, intervalMs);
    }

    restartTimer();
    const unsubscribe = appLifecycle.subscribe(restartTimer);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [appLifecycle, clock, intervalMs, isFocused]);

  return timeMs;
}

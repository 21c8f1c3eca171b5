import {
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useCore } from '@/core/react/core-context';

import { GridMap } from '../grid-map';
import type { MapProps } from '../map-contract';
import { MapFrame } from '../map-frame';
import { Viewport } from './_viewport';

export const READY_TIMEOUT_MS = 10_000;

/** Needs an API key: without one, the native view crashes on mount. */
export function GoogleMap(props: MapProps): ReactNode {
  const { subscribe, isForeground } = useCore().appLifecycle;
  const [readyCount, setReadyCount] = useState(0);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  // The native view does not become ready in the background.
  const isLoading = useSyncExternalStore(
    subscribe,
    () => readyCount === 0 && isForeground()
  );

  // The library has no error event, and draws no overlay until it is ready.
  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  if (hasTimedOut) return <GridMap {...props} />;

  return (
    <MapFrame label={props.label}>
      {(size) => (
        <Viewport
          {...props}
          {...size}
          readyCount={readyCount}
          onReady={() => setReadyCount((count) => count + 1)}
        />
      )}
    </MapFrame>
  );
}

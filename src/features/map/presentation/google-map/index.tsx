import { type ReactNode, useEffect, useState } from 'react';

import { GridMap } from '../grid-map';
import type { MapProps } from '../map-contract';
import { MapFrame } from '../map-frame';
import { Viewport } from './_viewport';

export const READY_TIMEOUT_MS = 10_000;

/** Needs an API key: without one, the native view crashes on mount. */
export function GoogleMap(props: MapProps): ReactNode {
  const [status, setStatus] = useState<'loading' | 'ready' | 'timedOut'>(
    'loading'
  );

  // The library has no error event, and draws no overlay until it is ready.
  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('timedOut'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'timedOut') return <GridMap {...props} />;

  return (
    <MapFrame label={props.label}>
      {(size) => (
        <Viewport
          {...props}
          {...size}
          isReady={status === 'ready'}
          onReady={() => setStatus('ready')}
        />
      )}
    </MapFrame>
  );
}

import type { ReactNode } from 'react';

import type { MapProps } from '../map-contract';
import { MapFrame } from '../map-frame';
import { Viewport } from './_viewport';

/** The map without tiles. A new line or size starts a new camera. */
export function GridMap(props: MapProps): ReactNode {
  return (
    <MapFrame label={props.label}>
      {({ width, height }) => (
        <Viewport
          key={`${props.scene.lineId} ${width} ${height}`}
          {...props}
          width={width}
          height={height}
        />
      )}
    </MapFrame>
  );
}

import type { ReactNode } from 'react';

import { type MapProps, useMapComponent } from './map-contract';

/** Renders the map that the entry point supplied. */
export function MapView(props: MapProps): ReactNode {
  const { Map } = useMapComponent();
  return <Map {...props} />;
}

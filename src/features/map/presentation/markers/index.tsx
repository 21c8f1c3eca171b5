import type { ReactNode } from 'react';

import type { MapProps } from '../map-contract';
import { PhotoMarker } from './_photo-marker';
import { StationDot } from './_station-dot';
import { StationName } from './_station-name';
import { WalkerMarker } from './_walker-marker';
import type { MarkerComponent } from './marker-contract';
import { type MarkerLayoutInput, useMarkerLayout } from './use-marker-layout';

interface MapMarkersProps
  extends MarkerLayoutInput, Pick<MapProps, 'onPhotoPinPress'> {
  readonly Marker: MarkerComponent;
}

/** The stations, labels, walker and photo pins of either map. */
export function MapMarkers({
  Marker,
  onPhotoPinPress,
  ...layoutInput
}: MapMarkersProps): ReactNode {
  const { detailLevel, stations, labels, pins } = useMarkerLayout(layoutInput);
  const { walker } = layoutInput.scene;

  return (
    <>
      {stations.map(({ station, status, diameter }) => (
        <StationDot
          key={station.id}
          Marker={Marker}
          station={station}
          status={status}
          diameter={diameter}
        />
      ))}
      {labels.map(({ marker: { station, status }, side, offset, size }) => (
        <StationName
          key={station.id}
          Marker={Marker}
          station={station}
          status={status}
          detailLevel={detailLevel}
          side={side}
          offset={offset}
          {...size}
        />
      ))}
      {walker && <WalkerMarker Marker={Marker} walker={walker} />}
      {pins.map((pin) => (
        <PhotoMarker
          key={pin.cover.id}
          Marker={Marker}
          pin={pin}
          onPress={onPhotoPinPress}
        />
      ))}
    </>
  );
}

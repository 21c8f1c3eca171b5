import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  type MapMarker,
  Marker,
  type MarkerPressEvent,
} from 'react-native-maps';

import { useTheme } from '@/core/theme/theme-scope';

import type { MarkerProps } from '../markers/marker-contract';
import { convertToLatLng } from './lat-lng';

export const TRACKING_DURATION_MS = 500;

/** Tracking rasterizes the view continually, so it runs only after a change. */
export function GoogleMarker({
  coordinates,
  size,
  anchor,
  zIndex,
  appearanceKey,
  rotationDegrees = 0,
  button,
  children,
}: MarkerProps): ReactNode {
  const themedKey = `${useTheme().scheme} ${appearanceKey}`;
  const [rasterizedKey, setRasterizedKey] = useState<string | null>(null);
  const markerRef = useRef<MapMarker>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking misses a change that moves or resizes nothing.
      markerRef.current?.redraw();
      setRasterizedKey(themedKey);
    }, TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [themedKey]);

  // The event bubbles, so a press on a decorative marker is a tap on the map.
  function handlePress(event: MarkerPressEvent): void {
    if (button === undefined) return;
    event.stopPropagation();
    button.onPress();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      anchor={anchor}
      zIndex={zIndex}
      rotation={rotationDegrees}
      tracksViewChanges={rasterizedKey !== themedKey}
      tappable={button !== undefined}
      accessibilityLabel={button?.label}
      onPress={handlePress}
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}

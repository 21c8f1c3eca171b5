import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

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

  useEffect(() => {
    const timer = setTimeout(
      () => setRasterizedKey(themedKey),
      TRACKING_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [themedKey]);

  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      anchor={anchor}
      zIndex={zIndex}
      rotation={rotationDegrees}
      tracksViewChanges={rasterizedKey !== themedKey}
      tappable={button !== undefined}
      accessibilityLabel={button?.label}
      onPress={button?.onPress}
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}

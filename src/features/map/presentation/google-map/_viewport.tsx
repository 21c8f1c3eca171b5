import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/core/theme/theme-scope';

import type { Size } from '../../domain/bounds';
import {
  fitCamera,
  getLineOrigin,
  getVisibleSize,
  NO_PADDING,
  quantizeScale,
  shiftCamera,
} from '../../domain/camera';
import { ATTRIBUTION_HEIGHT_PT, MapAttribution } from '../map-attribution';
import type { MapProps } from '../map-contract';
import { MapMarkers } from '../markers';
import { GoogleMarker } from './_google-marker';
import { Overlays } from './_overlays';
import { floorToZoomLevel } from './google-camera';
import { createMapStyle } from './map-style';
import { useGoogleCamera } from './use-google-camera';

const GOOGLE_LOGO_HEIGHT_PT = 26;
const CREDITS_HEIGHT_PT = GOOGLE_LOGO_HEIGHT_PT + ATTRIBUTION_HEIGHT_PT;

interface ViewportProps extends MapProps, Size {
  readonly isReady: boolean;
  readonly onReady: () => void;
}

export function Viewport({
  scene,
  focusPoints,
  padding: { top, bottom } = NO_PADDING,
  isInteractive = true,
  onPhotoPinPress,
  onCameraGesture,
  onPress,
  width,
  height,
  isReady,
  onReady,
}: ViewportProps): ReactNode {
  const { lineId } = scene;
  const origin = getLineOrigin(lineId);
  const theme = useTheme();
  const mapStyle = useMemo(() => createMapStyle(theme), [theme]);

  const isLiteMode = Platform.OS === 'android' && !isInteractive;
  const isAnimated = !useReducedMotion() && isInteractive;

  const visibleSize = useMemo(
    () =>
      getVisibleSize(
        { width, height },
        { top, bottom: bottom + CREDITS_HEIGHT_PT }
      ),
    [width, height, top, bottom]
  );
  const target = useMemo(() => {
    const fitted = fitCamera({ lineId, points: focusPoints, visibleSize });
    const zoomed = isLiteMode ? floorToZoomLevel(fitted, origin) : fitted;
    return shiftCamera(zoomed, CREDITS_HEIGHT_PT / 2);
  }, [lineId, focusPoints, visibleSize, isLiteMode, origin]);
  const { mapRef, initialCamera, camera, handleRegionChange } = useGoogleCamera(
    {
      target,
      origin,
      width,
      isFollowing: focusPoints !== null,
      isReady,
      isAnimated,
    }
  );

  return (
    <>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        // Android reads userInterfaceStyle once, so only mapStyle follows the theme.
        userInterfaceStyle="light"
        customMapStyle={mapStyle}
        {...(isLiteMode && { liteMode: true })}
        mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        onMapReady={onReady}
        onPanDrag={isInteractive ? onCameraGesture : undefined}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture === true) onCameraGesture?.();
        }}
        onRegionChangeComplete={handleRegionChange}
        onPress={onPress}
        onMarkerPress={onPress}
      >
        <Overlays scene={scene} scale={quantizeScale(camera.scale)} />
        <MapMarkers
          Marker={GoogleMarker}
          scene={scene}
          camera={shiftCamera(camera, -CREDITS_HEIGHT_PT / 2)}
          visibleSize={visibleSize}
          onPhotoPinPress={onPhotoPinPress}
        />
      </MapView>
      <MapAttribution bottom={bottom + GOOGLE_LOGO_HEIGHT_PT} />
    </>
  );
}

import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/core/theme/theme-scope';

import type { Size } from '../../domain/bounds';
import {
  getLineOrigin,
  NO_PADDING,
  quantizeScale,
  shiftCamera,
} from '../../domain/camera';
import { ATTRIBUTION_HEIGHT_PT, MapAttribution } from '../map-attribution';
import type { MapProps } from '../map-contract';
import { MapMarkers } from '../markers';
import { useFocusFit } from '../use-focus-fit';
import { GoogleMarker } from './_google-marker';
import { Overlays } from './_overlays';
import { floorToZoomLevel } from './google-camera';
import { createMapStyle } from './map-style';
import { useGoogleCamera } from './use-google-camera';

const GOOGLE_LOGO_HEIGHT_PT = 26;
const CREDITS_HEIGHT_PT = GOOGLE_LOGO_HEIGHT_PT + ATTRIBUTION_HEIGHT_PT;

interface ViewportProps extends MapProps, Size {
  /** Android reports ready again each time its screen is uncovered. */
  readonly readyCount: number;
  readonly onReady: () => void;
}

export function Viewport(props: ViewportProps): ReactNode {
  const { scene, isInteractive = true, readyCount, onCameraGesture } = props;
  const { top, bottom } = props.padding ?? NO_PADDING;
  const origin = getLineOrigin(scene.lineId);
  const theme = useTheme();
  const mapStyle = useMemo(() => createMapStyle(theme), [theme]);

  const isLiteMode = Platform.OS === 'android' && !isInteractive;
  const isAnimated = !useReducedMotion() && isInteractive;

  const { visibleSize, fittedCamera } = useFocusFit(props, CREDITS_HEIGHT_PT);
  const target = useMemo(
    () =>
      shiftCamera(
        isLiteMode ? floorToZoomLevel(fittedCamera, origin) : fittedCamera,
        CREDITS_HEIGHT_PT / 2
      ),
    [fittedCamera, isLiteMode, origin]
  );
  const { mapRef, initialCamera, camera, followTarget, handleRegionChange } =
    useGoogleCamera({
      target,
      origin,
      width: props.width,
      isFollowing: props.focusPoints !== null,
      readyCount,
      isAnimated,
    });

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
        mapPadding={
          readyCount > 0 ? { top, bottom, left: 0, right: 0 } : undefined
        }
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        onMapReady={props.onReady}
        onPanDrag={isInteractive ? onCameraGesture : undefined}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture === true) onCameraGesture?.();
        }}
        onRegionChangeComplete={isInteractive ? handleRegionChange : undefined}
        onPress={props.onPress}
        // iOS ignores moveOnMarkerPress, and centres the pressed marker.
        onMarkerPress={followTarget}
      >
        {/* Android restores each line and circle with the props of its mount. */}
        <Overlays
          key={readyCount}
          scene={scene}
          scale={quantizeScale(camera.scale)}
        />
        <MapMarkers
          Marker={GoogleMarker}
          scene={scene}
          camera={shiftCamera(camera, -CREDITS_HEIGHT_PT / 2)}
          visibleSize={visibleSize}
          onPhotoPinPress={props.onPhotoPinPress}
        />
      </MapView>
      <MapAttribution bottom={bottom + GOOGLE_LOGO_HEIGHT_PT} />
    </>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/core/components/touchable';
import { projectCoordinates } from '@/core/geo/projection';

import type { MarkerProps } from '../markers/marker-contract';
import { readCamera, useProjection } from './animated-camera';

/** Follows the camera on the UI thread, and keeps its size during a zoom. */
export function GridMarker({
  coordinates,
  size,
  anchor,
  zIndex,
  rotationDegrees = 0,
  button,
  children,
}: MarkerProps): ReactNode {
  const { camera, origin } = useProjection();
  const { x, y } = projectCoordinates(coordinates, origin);

  const positionStyle = useAnimatedStyle(() => {
    const current = readCamera(camera);
    return {
      transform: [
        { translateX: (x - current.x) * current.scale },
        { translateY: (y - current.y) * current.scale },
        { rotate: `${rotationDegrees}deg` },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={button === undefined}
      style={[
        styles.marker,
        button === undefined && styles.decorative,
        {
          ...size,
          marginLeft: -anchor.x * size.width,
          marginTop: -anchor.y * size.height,
          zIndex,
        },
        positionStyle,
      ]}
    >
      {button ? (
        <Touchable
          aria-label={button.label}
          onPress={button.onPress}
          style={size}
        >
          {children}
        </Touchable>
      ) : (
        children
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: '50%', top: '50%' },
  decorative: { pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import type { Size } from '../../domain/bounds';
import { type Camera, getCameraBounds } from '../../domain/camera';
import type { MapScene } from '../../domain/map-scene';
import { GridLines } from './_grid-lines';
import { Overlays } from './_overlays';
import { readCamera, useProjection } from './animated-camera';
import { OVERSCAN_PT } from './use-grid-camera';

/**
 * The unit between the two transforms. Android ignores a transform that scales
 * by less than 0.0032, which a wide view would need if the unit were 1 m.
 */
const LAYER_UNIT_M = 128;

interface DrawingProps {
  readonly scene: MapScene;
  readonly drawnCamera: Camera;
  readonly size: Size;
}

/**
 * One SVG, slightly larger than the view. The outer transform applies the live
 * camera and the inner one inverts `drawnCamera`. The inner one is committed
 * together with the SVG, so a redraw during a gesture causes no jump.
 */
export function Drawing({ scene, drawnCamera, size }: DrawingProps): ReactNode {
  const { camera } = useProjection();
  const width = size.width + 2 * OVERSCAN_PT;
  const height = size.height + 2 * OVERSCAN_PT;
  const { left, top } = getCameraBounds(drawnCamera, { width, height });

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = readCamera(camera);
    return {
      transform: [
        { scale: scale * LAYER_UNIT_M },
        { translateX: -x / LAYER_UNIT_M },
        { translateY: -y / LAYER_UNIT_M },
      ],
    };
  });
  const inverseTransform = [
    { translateX: drawnCamera.x / LAYER_UNIT_M },
    { translateY: drawnCamera.y / LAYER_UNIT_M },
    { scale: 1 / (drawnCamera.scale * LAYER_UNIT_M) },
  ];

  return (
    <Animated.View
      testID="map-drawing-layer"
      style={[styles.camera, cameraStyle]}
    >
      <View
        testID="map-drawing-layer"
        style={[styles.surface, { transform: inverseTransform }]}
      >
        <Svg width={width} height={height}>
          <GridLines camera={drawnCamera} size={{ width, height }} />
          <G
            transform={[
              drawnCamera.scale,
              0,
              0,
              drawnCamera.scale,
              -left,
              -top,
            ]}
          >
            <Overlays scene={scene} scale={drawnCamera.scale} />
          </G>
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, pointerEvents: 'none' },
  surface: { position: 'absolute', left: -OVERSCAN_PT, top: -OVERSCAN_PT },
});

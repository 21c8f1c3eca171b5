import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '../../domain/bounds';
import {
  fitCamera,
  getLineOrigin,
  getVisibleSize,
  NO_PADDING,
  shiftCamera,
} from '../../domain/camera';
import { ATTRIBUTION_HEIGHT_PT, MapAttribution } from '../map-attribution';
import type { MapProps } from '../map-contract';
import { MapMarkers } from '../markers';
import { Drawing } from './_drawing';
import { GridMarker } from './_grid-marker';
import { SCALE_BAR_HEIGHT_PT, ScaleBar } from './_scale-bar';
import { ProjectionContext } from './animated-camera';
import { useGridCamera } from './use-grid-camera';
import { useMapGestures } from './use-map-gestures';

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
}: MapProps & Size): ReactNode {
  const { lineId } = scene;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const coveredBottom =
    bottom + ATTRIBUTION_HEIGHT_PT + (isInteractive ? SCALE_BAR_HEIGHT_PT : 0);
  const visibleSize = useMemo(
    () => getVisibleSize(size, { top, bottom: coveredBottom }),
    [size, top, coveredBottom]
  );
  // From the centre of the view down to the centre of its visible area.
  const visibleOffsetPt = (top - coveredBottom) / 2;

  const target = useMemo(() => {
    const fitted = fitCamera({ lineId, points: focusPoints, visibleSize });
    return shiftCamera(fitted, -visibleOffsetPt);
  }, [lineId, focusPoints, visibleSize, visibleOffsetPt]);

  const { camera, drawnCamera, settleZoom } = useGridCamera(
    target,
    focusPoints !== null
  );
  const { moveGesture, tapGesture } = useMapGestures({
    camera,
    settleZoom,
    size,
    isInteractive,
    onCameraGesture,
    onPress,
  });
  const projection = useMemo(
    () => ({ camera, origin: getLineOrigin(lineId) }),
    [camera, lineId]
  );

  return (
    <ProjectionContext value={projection}>
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={styles.layers}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Drawing scene={scene} drawnCamera={drawnCamera} size={size} />
            </View>
          </GestureDetector>
          <MapMarkers
            Marker={GridMarker}
            scene={scene}
            camera={shiftCamera(drawnCamera, visibleOffsetPt)}
            visibleSize={visibleSize}
            onPhotoPinPress={onPhotoPinPress}
          />
        </View>
      </GestureDetector>
      <MapAttribution bottom={bottom}>
        {isInteractive && <ScaleBar scale={drawnCamera.scale} />}
      </MapAttribution>
    </ProjectionContext>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1 } });

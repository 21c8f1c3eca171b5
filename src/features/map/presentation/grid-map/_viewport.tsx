import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '../../domain/bounds';
import { getLineOrigin, NO_PADDING, shiftCamera } from '../../domain/camera';
import { ATTRIBUTION_HEIGHT_PT, MapAttribution } from '../map-attribution';
import type { MapProps } from '../map-contract';
import { MapMarkers } from '../markers';
import { useFocusFit } from '../use-focus-fit';
import { Drawing } from './_drawing';
import { GridMarker } from './_grid-marker';
import { SCALE_BAR_HEIGHT_PT, ScaleBar } from './_scale-bar';
import { ProjectionContext } from './animated-camera';
import { createMapGestures } from './map-gestures';
import { useGridCamera } from './use-grid-camera';

export function Viewport(props: MapProps & Size): ReactNode {
  const {
    scene,
    isInteractive = true,
    onCameraGesture,
    onPress,
    width,
    height,
  } = props;
  const { top, bottom } = props.padding ?? NO_PADDING;
  const { lineId } = scene;
  const size = useMemo(() => ({ width, height }), [width, height]);

  const creditsHeightPt =
    ATTRIBUTION_HEIGHT_PT + (isInteractive ? SCALE_BAR_HEIGHT_PT : 0);
  const { visibleSize, fittedCamera } = useFocusFit(props, creditsHeightPt);
  // From the centre of the view down to the centre of its visible area.
  const visibleOffsetPt = (top - bottom - creditsHeightPt) / 2;
  const target = useMemo(
    () => shiftCamera(fittedCamera, -visibleOffsetPt),
    [fittedCamera, visibleOffsetPt]
  );

  const { camera, drawnCamera, settleZoom } = useGridCamera(
    target,
    props.focusPoints !== null
  );
  const { moveGesture, tapGesture } = useMemo(
    () =>
      createMapGestures({
        camera,
        settleZoom,
        size,
        isInteractive,
        onCameraGesture,
        onPress,
      }),
    [camera, settleZoom, size, isInteractive, onCameraGesture, onPress]
  );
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
            onPhotoPinPress={props.onPhotoPinPress}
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

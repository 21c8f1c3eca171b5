import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  withDecay,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlanarPoint } from '@/core/geo/projection';

import type { Size } from '../../domain/bounds';
import type { MapProps } from '../map-contract';
import { CAMERA_SPRING, readCamera } from './animated-camera';
import type { GridCamera } from './use-grid-camera';

/** From a continent to one city block. `Drawing` depends on this range. */
const MIN_ZOOM = -15;
const MAX_ZOOM = 1;
const MAX_TAP_DISTANCE_PT = 10;

interface MapGestureInput
  extends
    Pick<GridCamera, 'camera' | 'settleZoom'>,
    Pick<MapProps, 'onCameraGesture' | 'onPress'> {
  readonly size: Size;
  readonly isInteractive: boolean;
}

interface MapGestures {
  /** For the whole map, so that a pan can start on a pin. */
  readonly moveGesture: ComposedGesture;
  /** For the layer beneath the pins. */
  readonly tapGesture: ComposedGesture;
}

export function createMapGestures({
  camera,
  settleZoom,
  size,
  isInteractive,
  onCameraGesture,
  onPress,
}: MapGestureInput): MapGestures {
  const { x, y, zoom } = camera;

  const startGesture = (): void => {
    'worklet';
    cancelAnimation(x);
    cancelAnimation(y);
    cancelAnimation(zoom);
    if (onCameraGesture) scheduleOnRN(onCameraGesture);
  };

  /** The camera after a zoom that keeps `focalPoint` still. */
  const getZoomedCamera = (
    focalPoint: PlanarPoint,
    zoomChange: number
  ): PlanarPoint & { readonly zoom: number } => {
    'worklet';
    const nextZoom = clamp(zoom.get() + zoomChange, MIN_ZOOM, MAX_ZOOM);
    const shiftMPerPt = 2 ** -zoom.get() - 2 ** -nextZoom;
    return {
      x: x.get() + (focalPoint.x - size.width / 2) * shiftMPerPt,
      y: y.get() + (focalPoint.y - size.height / 2) * shiftMPerPt,
      zoom: nextZoom,
    };
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isInteractive)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      const current = readCamera(camera);
      x.set(current.x - changeX / current.scale);
      y.set(current.y - changeY / current.scale);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { scale } = readCamera(camera);
      x.set(withDecay({ velocity: -velocityX / scale }));
      y.set(withDecay({ velocity: -velocityY / scale }));
    });

  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .onStart(startGesture)
    .onChange(({ focalX, focalY, scaleChange }) => {
      const next = getZoomedCamera(
        { x: focalX, y: focalY },
        Math.log2(scaleChange)
      );
      x.set(next.x);
      y.set(next.y);
      zoom.set(next.zoom);
    })
    .onEnd(settleZoom);

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .enabled(isInteractive)
    .numberOfTaps(2)
    .onStart((event) => {
      startGesture();
      const next = getZoomedCamera(event, 1);
      x.set(withSpring(next.x, CAMERA_SPRING));
      y.set(withSpring(next.y, CAMERA_SPRING));
      zoom.set(withSpring(next.zoom, CAMERA_SPRING, settleZoom));
    });

  const singleTap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onPress !== undefined)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(() => {
      if (onPress) scheduleOnRN(onPress);
    });

  return {
    moveGesture: Gesture.Simultaneous(pan, pinch),
    tapGesture: Gesture.Exclusive(doubleTap, singleTap),
  };
}

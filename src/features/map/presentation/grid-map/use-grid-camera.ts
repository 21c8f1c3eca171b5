import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '../../domain/camera';
import {
  type AnimatedCamera,
  CAMERA_SPRING,
  readCamera,
} from './animated-camera';

/** The drawing extends this far beyond each edge of the view. */
export const OVERSCAN_PT = 120;
const MAX_DRIFT_PT = OVERSCAN_PT / 2;
const MAX_MOVING_ZOOM_DRIFT = 0.25;
const MAX_SETTLED_ZOOM_DRIFT = 0.02;

export interface GridCamera {
  readonly camera: AnimatedCamera;
  /** What React drew for. A transform covers the difference from `camera`. */
  readonly drawnCamera: Camera;
  /** A worklet to call when a zoom ends, which makes the drawing sharp again. */
  readonly settleZoom: () => void;
}

/** Starts at `target`, and eases to it when it changes while `isFollowing`. */
export function useGridCamera(
  target: Camera,
  isFollowing: boolean
): GridCamera {
  const x = useSharedValue(target.x);
  const y = useSharedValue(target.y);
  const zoom = useSharedValue(Math.log2(target.scale));
  const camera = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const requestedCamera = useSharedValue(target);
  const [drawnCamera, setDrawnCamera] = useState(target);

  const redrawIfDrifted = useCallback(
    (maxZoomDrift: number) => {
      'worklet';
      const current = readCamera(camera);
      const requested = requestedCamera.get();
      const driftPt =
        Math.hypot(current.x - requested.x, current.y - requested.y) *
        current.scale;
      const zoomDrift = Math.abs(Math.log2(current.scale / requested.scale));
      if (driftPt < MAX_DRIFT_PT && zoomDrift < maxZoomDrift) return;
      requestedCamera.set(current);
      scheduleOnRN(setDrawnCamera, current);
    },
    [camera, requestedCamera]
  );

  const settleZoom = useCallback(() => {
    'worklet';
    redrawIfDrifted(MAX_SETTLED_ZOOM_DRIFT);
  }, [redrawIfDrifted]);

  useAnimatedReaction(
    () => readCamera(camera),
    () => redrawIfDrifted(MAX_MOVING_ZOOM_DRIFT)
  );

  useEffect(() => {
    if (!isFollowing) return;
    // A spring keeps its velocity when the next fix interrupts it.
    x.set(withSpring(target.x, CAMERA_SPRING));
    y.set(withSpring(target.y, CAMERA_SPRING));
    zoom.set(withSpring(Math.log2(target.scale), CAMERA_SPRING, settleZoom));
  }, [target, isFollowing, x, y, zoom, settleZoom]);

  return { camera, drawnCamera, settleZoom };
}

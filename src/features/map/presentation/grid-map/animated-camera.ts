import type { SharedValue } from 'react-native-reanimated';

import type { Coordinates } from '@/core/geo/coordinates';
import { createRequiredContext } from '@/core/react/create-required-context';

import type { Camera } from '../../domain/camera';

/** The camera on the UI thread, centred on the whole view. */
export interface AnimatedCamera {
  readonly x: SharedValue<number>;
  readonly y: SharedValue<number>;
  /** The base 2 logarithm of the scale, so that a zoom has an even pace. */
  readonly zoom: SharedValue<number>;
}

export const CAMERA_SPRING = { mass: 1, stiffness: 100, damping: 20 };

export function readCamera({ x, y, zoom }: AnimatedCamera): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), scale: 2 ** zoom.get() };
}

export const [ProjectionContext, useProjection] = createRequiredContext<{
  readonly camera: AnimatedCamera;
  readonly origin: Coordinates;
}>('ProjectionContext');

import type { ComponentType } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { createRequiredContext } from '@/core/react/create-required-context';

import type { MapPadding } from '../domain/camera';
import type { MapScene } from '../domain/map-scene';

/** A map fills its parent. `GoogleMap` and `GridMap` both take these props. */
export interface MapProps {
  readonly scene: MapScene;
  readonly label: string;
  /**
   * The camera fits these whenever the array's identity changes. Null leaves
   * the camera where it is.
   */
  readonly focusPoints: readonly Coordinates[] | null;
  /** The heights that panels cover. The camera and the logo stay clear of them. */
  readonly padding?: MapPadding;
  /** False for a preview inside a scroll view. Pins still take a tap. */
  readonly isInteractive?: boolean;
  /** Receives every photo of the pin, since nearby photos share one. */
  readonly onPhotoPinPress?: (photoIds: readonly string[]) => void;
  /** Called when the walker pans or zooms. */
  readonly onCameraGesture?: () => void;
  /** Called for a tap anywhere but on a pin. */
  readonly onPress?: () => void;
}

export const [MapContext, useMapComponent] = createRequiredContext<{
  readonly Map: ComponentType<MapProps>;
}>('MapContext');

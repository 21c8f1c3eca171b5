import { useMemo } from 'react';

import type { Size } from '../domain/bounds';
import {
  type Camera,
  fitCamera,
  getVisibleSize,
  NO_PADDING,
} from '../domain/camera';
import type { MapProps } from './map-contract';

interface FocusFit {
  /** The area that neither a panel nor the credits cover. */
  readonly visibleSize: Size;
  /** Shows `focusPoints`, centred on that area. */
  readonly fittedCamera: Camera;
}

/** `creditsHeightPt` is the height of what a map draws above the bottom padding. */
export function useFocusFit(
  {
    scene: { lineId },
    focusPoints,
    padding: { top, bottom } = NO_PADDING,
    width,
    height,
  }: MapProps & Size,
  creditsHeightPt: number
): FocusFit {
  return useMemo(() => {
    const visibleSize = getVisibleSize(
      { width, height },
      { top, bottom: bottom + creditsHeightPt }
    );
    return {
      visibleSize,
      fittedCamera: fitCamera({ lineId, points: focusPoints, visibleSize }),
    };
  }, [lineId, focusPoints, top, bottom, width, height, creditsHeightPt]);
}

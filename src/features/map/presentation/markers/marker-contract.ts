import type { ComponentType, ReactNode } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import type { PlanarPoint } from '@/core/geo/projection';

import type { Size } from '../../domain/bounds';
import { type Side, SIDE_VECTORS } from '../../domain/marker-side';

export const MARKER_Z_INDEXES = { label: 1, pin: 2, station: 3, walker: 4 };
export const CENTER_ANCHOR: PlanarPoint = { x: 0.5, y: 0.5 };

/** Holds a view of constant size at a position. Each map implements it. */
export interface MarkerProps {
  readonly coordinates: Coordinates;
  /** `children` stay inside it, since Google Maps draws them into a bitmap. */
  readonly size: Size;
  /** The point of the view that lies on `coordinates`, in fractions of `size`. */
  readonly anchor: PlanarPoint;
  readonly zIndex: number;
  /** Changes whenever `children` look different. */
  readonly appearanceKey: string;
  readonly rotationDegrees?: number;
  /** Makes the marker a button. Any other marker is decorative. */
  readonly button?: { readonly label: string; readonly onPress: () => void };
  readonly children: ReactNode;
}

export type MarkerComponent = ComponentType<MarkerProps>;

/** The frame of content that lies `offset` from its position, on `side`. */
export function getSideFrame({
  side,
  size,
  offset,
}: {
  readonly side: Side;
  readonly size: Size;
  readonly offset: number;
}): Pick<MarkerProps, 'size' | 'anchor'> {
  const { x, y } = SIDE_VECTORS[side];
  return {
    size: {
      width: size.width + Math.abs(x) * offset,
      height: size.height + Math.abs(y) * offset,
    },
    anchor: { x: (1 - x) / 2, y: (1 - y) / 2 },
  };
}

/** Lays out children from the marked position outwards. */
export const SIDE_FLEX_DIRECTIONS = {
  right: 'row',
  left: 'row-reverse',
  top: 'column-reverse',
  bottom: 'column',
} as const satisfies Record<Side, string>;

import type { PlanarPoint } from '@/core/geo/projection';

import { type Bounds, createBounds, type Size } from './bounds';

const SIDES = ['right', 'left', 'top', 'bottom'] as const;

/** Where a label or a pin lies, relative to the position that it marks. */
export type Side = (typeof SIDES)[number];

export const SIDE_VECTORS: Record<Side, PlanarPoint> = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
};

/** Every side, starting with the one that points most nearly in `direction`. */
export function sortSidesByDirection(direction: PlanarPoint): Side[] {
  const getAlignment = (side: Side): number =>
    SIDE_VECTORS[side].x * direction.x + SIDE_VECTORS[side].y * direction.y;
  return [...SIDES].sort(
    (first, second) => getAlignment(second) - getAlignment(first)
  );
}

export function getSideBounds({
  point,
  side,
  size,
  offset,
}: {
  readonly point: PlanarPoint;
  readonly side: Side;
  readonly size: Size;
  /** Distance from `point` to the nearest edge. */
  readonly offset: number;
}): Bounds {
  const vector = SIDE_VECTORS[side];
  const center = {
    x: point.x + vector.x * (offset + size.width / 2),
    y: point.y + vector.y * (offset + size.height / 2),
  };
  return createBounds(center, size);
}

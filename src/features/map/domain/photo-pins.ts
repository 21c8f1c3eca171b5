import type { Coordinates } from '@/core/geo/coordinates';
import { type PlanarPoint, projectCoordinates } from '@/core/geo/projection';
import type { Station } from '@/features/lines/domain/line';

import { type Bounds, hasOverlap } from './bounds';
import { scalePoint } from './camera';
import type { MapPhoto } from './map-scene';
import {
  getSideBounds,
  type Side,
  SIDE_VECTORS,
  sortSidesByDirection,
} from './marker-side';
import { listLineObstacles, type StationMarker } from './station-markers';

export const PIN_TARGET_PT = 44;
/** Clears the marker of a station at the same position. */
const MIN_OFFSET_PT = 13;
/** The largest clears the adjacent stations where the line runs diagonally. */
const OFFSETS_PT = [MIN_OFFSET_PT, 22, 32];
const GROUP_DISTANCE_PT = 56;

export interface PhotoPin {
  /** The earliest photo, which gives the pin its position and thumbnail. */
  readonly cover: MapPhoto;
  readonly photoIds: readonly string[];
  readonly nearestStation: Station;
  readonly side: Side;
  /** Distance from `point` to the pin's nearest edge. */
  readonly offset: number;
  /** Points from the line's origin, as is `bounds`. */
  readonly point: PlanarPoint;
  readonly bounds: Bounds;
}

type Placement = Pick<PhotoPin, 'point' | 'side' | 'offset' | 'bounds'>;

function getSquaredDistance(from: PlanarPoint, to: PlanarPoint): number {
  return (to.x - from.x) ** 2 + (to.y - from.y) ** 2;
}

function findNearest<Item extends { readonly point: PlanarPoint }>(
  items: readonly Item[],
  point: PlanarPoint
): Item | undefined {
  let nearest: Item | undefined;
  let minSquaredDistance = Infinity;
  for (const item of items) {
    const squaredDistance = getSquaredDistance(item.point, point);
    if (squaredDistance < minSquaredDistance) {
      nearest = item;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

function createPlacement(
  anchor: Pick<PhotoPin, 'point' | 'side' | 'offset'>
): Placement {
  const size = { width: PIN_TARGET_PT, height: PIN_TARGET_PT };
  return { ...anchor, bounds: getSideBounds({ ...anchor, size }) };
}

/**
 * Prefers the inside of the loop, since labels prefer the outside. A pin above
 * or below the loop would not fit in the camera's margin.
 */
function findFreePlacement({
  point,
  outwardNormal,
  obstacles,
}: {
  readonly point: PlanarPoint;
  readonly outwardNormal: PlanarPoint;
  readonly obstacles: readonly Bounds[];
}): Placement | undefined {
  return sortSidesByDirection(scalePoint(outwardNormal, -1))
    .filter((side) => SIDE_VECTORS[side].y * outwardNormal.y <= 0)
    .flatMap((side) =>
      OFFSETS_PT.map((offset) => createPlacement({ point, side, offset }))
    )
    .find(
      ({ bounds }) => !obstacles.some((other) => hasOverlap(other, bounds))
    );
}

/**
 * A photo joins the nearest pin when that is close, or when a pin of its own
 * would cover the line or another pin. Appending a photo moves no pin.
 */
export function groupPhotoPins({
  photos,
  markers,
  origin,
  scale,
}: {
  readonly photos: readonly MapPhoto[];
  readonly markers: readonly StationMarker[];
  readonly origin: Coordinates;
  readonly scale: number;
}): PhotoPin[] {
  const pins: (PhotoPin & { readonly photoIds: string[] })[] = [];
  const obstacles = listLineObstacles(markers);

  for (const photo of photos) {
    const point = scalePoint(projectCoordinates(photo, origin), scale);
    const nearestPin = findNearest(pins, point);
    if (
      nearestPin &&
      getSquaredDistance(nearestPin.point, point) < GROUP_DISTANCE_PT ** 2
    ) {
      nearestPin.photoIds.push(photo.id);
      continue;
    }

    const marker = findNearest(markers, point);
    if (marker === undefined) throw new Error('markers must not be empty');
    const placement = findFreePlacement({
      point,
      outwardNormal: marker.normal,
      obstacles,
    });
    if (nearestPin && placement === undefined) {
      nearestPin.photoIds.push(photo.id);
      continue;
    }

    const pin = {
      ...(placement ??
        createPlacement({ point, side: 'top', offset: MIN_OFFSET_PT })),
      cover: photo,
      photoIds: [photo.id],
      nearestStation: marker.station,
    };
    pins.push(pin);
    obstacles.push(pin.bounds);
  }
  return pins;
}

import type { Coordinates } from '@/core/geo/coordinates';
import { type PlanarPoint, projectCoordinates } from '@/core/geo/projection';
import type { LineId } from '@/features/lines/domain/line';
import { getLine, getLineStations } from '@/features/lines/domain/line-catalog';

import {
  type Bounds,
  createBounds,
  getEnclosingBounds,
  type Size,
} from './bounds';

/** A single point is shown with at least this much around it. */
const MIN_FIT_SPAN_M = 320;
/** Leaves room for the markers, pins and labels of the outermost points. */
const FIT_MARGIN_PT = { width: 60, height: 44 };
const MAX_FIT_MARGIN_FRACTION = { width: 0.17, height: 0.12 };
const MIN_VISIBLE_LENGTH_PT = 80;
const SCALE_STEPS_PER_DOUBLING = 4;

/** `x` and `y` are the centre, in metres from the line's origin. */
export interface Camera extends PlanarPoint {
  /** Points per metre. */
  readonly scale: number;
}

export interface MapPadding {
  readonly top: number;
  readonly bottom: number;
}

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

const originCache = new Map<LineId, Coordinates>();

/** The mean of the line's stations, where the projection is most accurate. */
export function getLineOrigin(lineId: LineId): Coordinates {
  const cachedOrigin = originCache.get(lineId);
  if (cachedOrigin !== undefined) return cachedOrigin;

  const stations = getLineStations(lineId);
  const origin = {
    lat: stations.reduce((sum, { lat }) => sum + lat, 0) / stations.length,
    lon: stations.reduce((sum, { lon }) => sum + lon, 0) / stations.length,
  };
  originCache.set(lineId, origin);
  return origin;
}

/** The part of a map of `size` that no panel covers. */
export function getVisibleSize(size: Size, padding: MapPadding): Size {
  return {
    width: Math.max(size.width, MIN_VISIBLE_LENGTH_PT),
    height: Math.max(
      size.height - padding.top - padding.bottom,
      MIN_VISIBLE_LENGTH_PT
    ),
  };
}

function getFitScale(visibleSize: Size, spanM: Size): number {
  const getAxisScale = (axis: keyof Size): number => {
    const lengthPt = visibleSize[axis];
    const marginPt = Math.min(
      FIT_MARGIN_PT[axis],
      lengthPt * MAX_FIT_MARGIN_FRACTION[axis]
    );
    return (lengthPt - 2 * marginPt) / Math.max(spanM[axis], MIN_FIT_SPAN_M);
  };
  return Math.min(getAxisScale('width'), getAxisScale('height'));
}

/** Centres `points` in `visibleSize`. Fits the whole line when there are none. */
export function fitCamera({
  lineId,
  points,
  visibleSize,
}: {
  readonly lineId: LineId;
  readonly points: readonly Coordinates[] | null;
  readonly visibleSize: Size;
}): Camera {
  const origin = getLineOrigin(lineId);
  const fittedPoints = points?.length ? points : getLine(lineId).railway;
  const { left, top, right, bottom } = getEnclosingBounds(
    fittedPoints.map((point) => projectCoordinates(point, origin))
  );
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    scale: getFitScale(visibleSize, {
      width: right - left,
      height: bottom - top,
    }),
  };
}

/** Moves the centre down the screen by `distancePt`. */
export function shiftCamera(camera: Camera, distancePt: number): Camera {
  return { ...camera, y: camera.y + distancePt / camera.scale };
}

/** Rounds down to a step, so that a slight zoom changes no layout. */
export function quantizeScale(scale: number): number {
  const step = Math.floor(Math.log2(scale) * SCALE_STEPS_PER_DOUBLING);
  return 2 ** (step / SCALE_STEPS_PER_DOUBLING);
}

export function scalePoint({ x, y }: PlanarPoint, scale: number): PlanarPoint {
  return { x: x * scale, y: y * scale };
}

/** What the camera shows, in points from the line's origin. */
export function getCameraBounds(camera: Camera, size: Size): Bounds {
  return createBounds(scalePoint(camera, camera.scale), size);
}

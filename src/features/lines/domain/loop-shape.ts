import { findNearestPolylinePosition } from '@/core/geo/polyline';
import { type PlanarPoint, projectCoordinates } from '@/core/geo/projection';

import type { Line, LineId } from './line';
import { getLine, getLineStations } from './line-catalog';
import type { LoopProgress } from './loop-progress';

export interface LoopStop extends PlanarPoint {
  readonly stationId: string;
  /** Clockwise distance along `outline`. */
  readonly offsetM: number;
  /** Unit vector that points out of the loop. */
  readonly normal: PlanarPoint;
}

/** A line's railway in metres from the top left corner of its bounds. */
export interface LoopShape {
  readonly widthM: number;
  readonly heightM: number;
  readonly lengthM: number;
  readonly outline: readonly PlanarPoint[];
  readonly stops: readonly LoopStop[];
}

export interface LoopArc {
  /** Clockwise distance along the outline to the arc's clockwise start. */
  readonly offsetM: number;
  readonly lengthM: number;
}

function getPlanarDistance(from: PlanarPoint, to: PlanarPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getOutlineLengthM(points: readonly PlanarPoint[]): number {
  return points.reduce(
    (lengthM, point, index) =>
      lengthM + getPlanarDistance(points[index - 1] ?? point, point),
    0
  );
}

function createLoopShape({ id, railway }: Line): LoopShape {
  const origin = {
    lat: Math.max(...railway.map(({ lat }) => lat)),
    lon: Math.min(...railway.map(({ lon }) => lon)),
  };
  const outline = railway.map((point) => projectCoordinates(point, origin));

  const stops = getLineStations(id).map((station): LoopStop => {
    const nearest = findNearestPolylinePosition(railway, station);
    const edgeIndex = nearest?.edgeIndex ?? 0;
    const point = projectCoordinates(nearest?.coordinates ?? station, origin);
    const before = outline.at(edgeIndex - 1) ?? point;
    const after = outline.at((edgeIndex + 2) % outline.length) ?? point;
    const chordM = getPlanarDistance(before, after);
    return {
      ...point,
      stationId: station.id,
      offsetM: getOutlineLengthM([...outline.slice(0, edgeIndex + 1), point]),
      normal: {
        x: (after.y - before.y) / chordM,
        y: (before.x - after.x) / chordM,
      },
    };
  });

  return {
    widthM: Math.max(...outline.map(({ x }) => x)),
    heightM: Math.max(...outline.map(({ y }) => y)),
    lengthM: getOutlineLengthM(outline),
    outline,
    stops,
  };
}

const shapeCache = new Map<LineId, LoopShape>();

export function getLoopShape(lineId: LineId): LoopShape {
  const shape = shapeCache.get(lineId) ?? createLoopShape(getLine(lineId));
  shapeCache.set(lineId, shape);
  return shape;
}

/** The arc from the start station to the farthest stamp in the walk's direction. */
export function getWalkedArc(
  { stops, lengthM }: LoopShape,
  progress: LoopProgress
): LoopArc {
  const startM =
    stops.find(({ stationId }) => stationId === progress.startStationId)
      ?.offsetM ?? 0;
  const sign = progress.direction === 'cw' ? 1 : -1;
  const walkedM = progress.isLoopClosed
    ? lengthM
    : Math.max(
        0,
        ...stops
          .filter(({ stationId }) =>
            progress.stampedStationIds.includes(stationId)
          )
          .map(({ offsetM }) => (sign * (offsetM - startM) + lengthM) % lengthM)
      );
  return { offsetM: sign > 0 ? startM : startM - walkedM, lengthM: walkedM };
}

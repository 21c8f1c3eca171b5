import type { PlanarPoint } from '@/core/geo/projection';
import type { Station } from '@/features/lines/domain/line';

import {
  type Bounds,
  containsBounds,
  createSquareBounds,
  expandBounds,
  hasOverlap,
  type Size,
} from './bounds';
import {
  getSideBounds,
  type Side,
  SIDE_VECTORS,
  sortSidesByDirection,
} from './marker-side';
import {
  type DetailLevel,
  listLineObstacles,
  type StationMarker,
  type StationStatus,
} from './station-markers';

const LABEL_GAP_PT = 2;
/** Clears a pin or the walker at the station. */
const FAR_OFFSET_PT = 26;
const LABEL_SPACING_PT = 3;
/** Labels are wide, so they pack better beside a station than above it. */
const HORIZONTAL_WEIGHT = 2;
const PRIORITIES: Record<StationStatus, number> = {
  next: 2,
  stamped: 1,
  unvisited: 0,
};

export interface StationLabel {
  readonly marker: StationMarker;
  readonly side: Side;
  readonly size: Size;
  /** Distance from the station's centre to the label's nearest edge. */
  readonly offset: number;
  readonly bounds: Bounds;
}

/** Every length and position is in points from the line's origin. */
interface LabelLayoutInput {
  readonly markers: readonly StationMarker[];
  readonly detailLevel: DetailLevel;
  readonly measureLabel: (station: Station) => Size;
  readonly obstacles: readonly Bounds[];
  readonly visibleBounds: Bounds;
  readonly walkerPoint: PlanarPoint | null;
}

/** Out of the loop, or for the next station away from the arriving route. */
function getLabelDirection(
  { status, point, normal }: StationMarker,
  walkerPoint: PlanarPoint | null
): PlanarPoint {
  return status === 'next' && walkerPoint !== null
    ? { x: point.x - walkerPoint.x, y: point.y - walkerPoint.y }
    : { x: normal.x * HORIZONTAL_WEIGHT, y: normal.y };
}

/** Among equals, a station with more exits is the better landmark. */
function compareByPriority(
  first: StationMarker,
  second: StationMarker
): number {
  return (
    PRIORITIES[second.status] - PRIORITIES[first.status] ||
    second.station.exits.length - first.station.exits.length
  );
}

/** True above or below a station where the line runs north to south. */
function isAcrossLine({ normal }: StationMarker, side: Side): boolean {
  return SIDE_VECTORS[side].y !== 0 && Math.abs(normal.x) > Math.abs(normal.y);
}

function createCandidates(
  marker: StationMarker,
  { detailLevel, measureLabel, visibleBounds, walkerPoint }: LabelLayoutInput
): StationLabel[] {
  const { station, status, point, diameter } = marker;
  const size = measureLabel(station);
  const hasRoom = status === 'next' || detailLevel === 'street';
  const sides = sortSidesByDirection(
    getLabelDirection(marker, walkerPoint)
  ).filter((side) => hasRoom || !isAcrossLine(marker, side));
  const offsets = [
    diameter / 2 + LABEL_GAP_PT,
    ...(hasRoom ? [FAR_OFFSET_PT] : []),
  ];
  const isMarkerVisible = containsBounds(
    visibleBounds,
    createSquareBounds(point, diameter)
  );

  return offsets
    .flatMap((offset) =>
      sides.map((side) => {
        const bounds = getSideBounds({ point, side, size, offset });
        return { marker, side, size, offset, bounds };
      })
    )
    .filter(
      ({ bounds }) => !isMarkerVisible || containsBounds(visibleBounds, bounds)
    );
}

/** Omits a label that has no free side, except that of the next station. */
export function placeStationLabels(input: LabelLayoutInput): StationLabel[] {
  const occupiedBounds = [
    ...input.obstacles,
    ...listLineObstacles(input.markers),
  ];
  const isFree = ({ bounds }: StationLabel): boolean =>
    !occupiedBounds.some((occupied) => hasOverlap(occupied, bounds));

  const labels: StationLabel[] = [];
  for (const marker of [...input.markers].sort(compareByPriority)) {
    const candidates = createCandidates(marker, input);
    const fallback = marker.status === 'next' ? candidates[0] : undefined;
    const label = candidates.find(isFree) ?? fallback;
    if (label === undefined) continue;
    labels.push(label);
    occupiedBounds.push(expandBounds(label.bounds, LABEL_SPACING_PT));
  }
  return labels.sort(
    (first, second) => first.marker.station.order - second.marker.station.order
  );
}

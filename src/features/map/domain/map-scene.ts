import type { Coordinates } from '@/core/geo/coordinates';
import type { LineId } from '@/features/lines/domain/line';

export interface TrackPolyline {
  /** Stable, so that a map redraws only a polyline whose object changed. */
  readonly id: string;
  readonly points: readonly Coordinates[];
  /** A stretch without fixes, drawn dashed. */
  readonly isGap: boolean;
}

export interface MapRoute {
  readonly points: readonly Coordinates[];
  /** Drawn dashed. */
  readonly isApproximate: boolean;
}

export interface MapWalker extends Coordinates {
  readonly headingDegrees: number | null;
}

export interface MapPhoto extends Coordinates {
  readonly id: string;
  readonly thumbnailUri: string;
}

/** Everything that a map draws. Each field keeps its identity until it changes. */
export interface MapScene {
  readonly lineId: LineId;
  readonly stampedStationIds: readonly string[];
  /** Drawn with its arrival circles. */
  readonly nextStationId: string | null;
  readonly track: readonly TrackPolyline[];
  readonly route: MapRoute | null;
  readonly walker: MapWalker | null;
  readonly photos: readonly MapPhoto[];
}

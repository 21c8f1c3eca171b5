import type { Coordinates } from '@/core/geo/coordinates';

export const LINE_IDS = ['yamanote', 'osaka-loop'] as const;
export type LineId = (typeof LINE_IDS)[number];

export const DIRECTIONS = ['cw', 'ccw'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface Line {
  readonly id: LineId;
  readonly name: string;
  readonly nameJa: string;
  readonly loop: boolean;
  /** Clockwise. */
  readonly stationIds: readonly string[];
  /** Typical length of the loop on foot. */
  readonly lengthKm: number;
  /** A closed clockwise polyline. */
  readonly railway: readonly Coordinates[];
}

export interface StationExit extends Coordinates {
  /** Platform points complete a station whose entrances are partly mapped. */
  readonly kind: 'entrance' | 'platform';
  readonly source: string;
}

export interface Station extends Coordinates {
  readonly id: string;
  readonly lineId: LineId;
  /** Index in the line's `stationIds`. */
  readonly order: number;
  readonly code: string;
  readonly name: string;
  readonly nameJa: string;
  readonly kana: string;
  readonly exits: readonly StationExit[];
  readonly stampAsset: string;
  readonly stampTitle: string;
  readonly stampTitleJa: string;
}

import type { Direction, LineId } from '@/features/lines/domain/line';
import { getLine } from '@/features/lines/domain/line-catalog';

import type { RecordingState } from './recording-state';
import type { LocationFix } from './walk-services';

export const WALK_STATES = [
  'active',
  'paused',
  'finished',
  'abandoned',
] as const;
export type WalkState = (typeof WALK_STATES)[number];

export const DISTANCE_SOURCES = ['track', 'pedometer'] as const;
export type DistanceSource = (typeof DISTANCE_SOURCES)[number];

/** How a point joins the previous one: solid, dashed, or not at all. */
export const TRACK_LINKS = ['continuous', 'gap', 'break'] as const;
export type TrackLink = (typeof TRACK_LINKS)[number];

export interface WalkPlan {
  readonly lineId: LineId;
  readonly startStationId: string;
  readonly direction: Direction;
}

/** The durable part of a walk, which a backup holds. */
export interface WalkRecord extends WalkPlan {
  readonly id: string;
  readonly state: WalkState;
  readonly startedAtMs: number;
  readonly endedAtMs: number | null;
  /** Excludes a pause that is still running. */
  readonly pausedMs: number;
  readonly movingMs: number;
  /** The distance shown to the walker, measured by `distanceSource`. */
  readonly distanceM: number;
  readonly distanceSource: DistanceSource;
  readonly trackDistanceM: number;
  /** Null when unknown. */
  readonly steps: number | null;
  readonly nextStationId: string;
  /** In arrival order, each station once. Its length is the stamp count. */
  readonly stampedStationIds: readonly string[];
  /** Whether the closing arrival at the start exists. Stamps may be missing. */
  readonly isLoopClosed: boolean;
}

export interface Walk extends WalkRecord {
  /** Arrivals with `seq` from this value up have not been shown yet. */
  readonly shownArrivalCount: number;
  /** Null once the walk has ended. */
  readonly recording: RecordingState | null;
}

/** The one walk that is active or paused. */
export interface CurrentWalk extends Walk {
  readonly recording: RecordingState;
}

export interface TrackPoint extends LocationFix {
  /** Cumulative, from the start of the walk. */
  readonly trackDistanceM: number;
  /** The first point of a walk is a break. */
  readonly link: TrackLink;
}

export interface Arrival {
  /** 0 is the start station. */
  readonly seq: number;
  readonly stationId: string;
  readonly arrivedAtMs: number;
  readonly trackDistanceM: number;
  readonly isAddedByWalker: boolean;
}

/** The time between a Begin or Resume and the next Pause or the end. */
export interface ActiveInterval {
  readonly startedAtMs: number;
  /** Null while open. The totals below are final once it is set. */
  readonly endedAtMs: number | null;
  readonly steps: number | null;
  readonly distanceM: number;
}

export function isInProgress(walk: WalkRecord): boolean {
  return walk.state === 'active' || walk.state === 'paused';
}

export function isCurrentWalk(walk: Walk): walk is CurrentWalk {
  return walk.recording !== null;
}

export function getArrivalCount(walk: WalkRecord): number {
  return walk.stampedStationIds.length + (walk.isLoopClosed ? 1 : 0);
}

export function getMissingStampCount(walk: WalkRecord): number {
  return getLine(walk.lineId).stationIds.length - walk.stampedStationIds.length;
}

/** The station of the latest arrival. */
export function getLastStationId(walk: WalkRecord): string {
  if (walk.isLoopClosed) return walk.startStationId;
  return walk.stampedStationIds.at(-1) ?? walk.startStationId;
}

export function updateRecording(
  walk: CurrentWalk,
  fields: Partial<RecordingState>
): CurrentWalk {
  return { ...walk, recording: { ...walk.recording, ...fields } };
}

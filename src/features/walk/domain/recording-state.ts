import type { Offer } from './offer';
import type { LocationFix } from './walk-services';

/** The latest active interval, with the walk's totals when it opened. */
export interface IntervalState {
  readonly startedAtMs: number;
  /** The time of Pause while the walk is paused. */
  readonly endedAtMs: number | null;
  readonly baseSteps: number;
  readonly baseDistanceM: number;
}

/** Consecutive ignored fixes that agree with each other. */
export interface JumpCandidate {
  readonly fix: LocationFix;
  readonly fixCount: number;
}

export interface Odometer {
  /** The start of the current leg: a displacement just beyond the noise. */
  readonly anchorFix: LocationFix;
  readonly lastFix: LocationFix;
  /** The centre of the current stop. Null once the walker has left it. */
  readonly stopFix: LocationFix | null;
  /** Time without a usable speed since `stopFix`, or else `anchorFix`. */
  readonly unknownSpeedMs: number;
}

export interface Movement {
  readonly distanceM: number;
  readonly movingMs: number;
}

export interface Approach {
  readonly timeMs: number;
  readonly distanceM: number;
}

/** Asks whether the walker was walking or resting between two times. */
export interface GapQuestion {
  readonly startMs: number;
  readonly endMs: number;
  /** The walk's `distanceM` at `startMs`. */
  readonly startDistanceM: number;
  /** What "walking" adds. Null until the first precise fix after the gap. */
  readonly withheldMovement: Movement | null;
}

export interface StepCounter {
  readonly count: number;
  readonly bootCount: number;
}

/**
 * What the recorder needs to continue after a process kill without reading the
 * track. It is stored as JSON, so a change of shape needs a migration.
 */
export interface RecordingState {
  readonly offer: Offer | null;
  readonly gapQuestion: GapQuestion | null;
  /** The walker's position: the last fix that passed every filter. */
  readonly lastFix: LocationFix | null;
  /** Of the last counted displacement, clockwise from north. */
  readonly headingDegrees: number | null;
  /** The last fix delivered, usable or not. */
  readonly lastSignal: Pick<LocationFix, 'timeMs' | 'accuracyM'> | null;
  /** Increases when stored points change, so a cached track must be re-read. */
  readonly trackRevision: number;
  readonly interval: IntervalState;
  /** Walk time minus device time. It grows when the clock is set back. */
  readonly clockOffsetMs: number;

  /** A fix whose time the next batch must confirm. */
  readonly deferredFix: LocationFix | null;
  readonly jumpCandidate: JumpCandidate | null;
  readonly odometer: Odometer | null;
  /** Null when the next point starts a new polyline. */
  readonly lastStoredFix: LocationFix | null;
  readonly stepCounter: StepCounter | null;

  readonly lastArrivedAtMs: number;
  /** The station that the walker has reached and not yet left. */
  readonly visitedStationId: string | null;
  readonly isNearNextStation: boolean;
  /** To the next station, since the last arrival. */
  readonly closestApproach: Approach | null;

  readonly lastProgressAtMs: number;
  /** The end of the last rest, or the last advice to take one. */
  readonly breakTimerStartMs: number;
  readonly answeredGapEndMs: number | null;
}

import type { ResultAsync } from 'neverthrow';

import type { Unsubscribe } from '@/core/core-services';
import type { Failure } from '@/core/errors/failure';

import type { GapAnswer } from '../domain/gap-question';
import type { CurrentWalk, Walk, WalkPlan } from '../domain/walk';
import type { LocationFix } from '../domain/walk-services';

export interface WalkUpdate {
  readonly walkId: string;
  /** As committed. Null when it was deleted. */
  readonly walk: Walk | null;
}

type CommandResult<Value = void> = ResultAsync<Value, Failure>;

/**
 * Every change to a walk. Commands run one at a time in call order, and one
 * that does not apply to the walk's state succeeds without effect. The caller
 * shows a returned failure, except that of `recordLocationBatch`.
 */
export interface Recorder {
  /** Needs no permission. Fails while a walk with another plan is in progress. */
  readonly beginWalk: (plan: WalkPlan) => CommandResult<CurrentWalk>;
  /** The location task's handler. It reports its own failure to the walker. */
  readonly recordLocationBatch: (
    fixes: readonly LocationFix[]
  ) => CommandResult;
  readonly pauseWalk: () => CommandResult;
  readonly resumeWalk: () => CommandResult;
  readonly finishWalk: () => CommandResult;
  readonly abandonWalk: () => CommandResult;

  /** "I was here" */
  readonly claimMissedStamp: () => CommandResult;
  /** "Skip to X" */
  readonly skipToStation: () => CommandResult;
  readonly switchDirection: () => CommandResult;
  /** "Finish with 29 of 30" */
  readonly closeLoop: () => CommandResult;
  /** "Go back for X" */
  readonly goBackForStamp: () => CommandResult;
  readonly dismissOffer: () => CommandResult;
  readonly answerGapQuestion: (answer: GapAnswer) => CommandResult;

  /** Marks the first `arrivalCount` arrivals as shown. The walk may have ended. */
  readonly markArrivalsShown: (
    walkId: string,
    arrivalCount: number
  ) => CommandResult;
  /** Deletes every row of the walk. The caller deletes its photo files. */
  readonly deleteWalk: (walkId: string) => CommandResult;
  /**
   * For every launch, foreground and permission change: marks a long gap,
   * refreshes the steps, then starts or stops the sensors.
   */
  readonly synchronizeRecording: () => CommandResult;
  /** Calls `listener` after each committed change. */
  readonly subscribe: (listener: (update: WalkUpdate) => void) => Unsubscribe;
}

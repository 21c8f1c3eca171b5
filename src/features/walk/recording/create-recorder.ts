import { ResultAsync } from 'neverthrow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { Failure } from '@/core/errors/failure';

import { dismissOffer } from '../domain/offer-actions';
import { endWalk, pauseWalk, resumeWalk } from '../domain/walk-lifecycle';
import { createBatchRetry } from './batch-retry';
import type { Recorder, WalkUpdate } from './recorder';
import type { RecorderContext } from './recorder-context';
import {
  createGapAnswerCommand,
  createOfferCommand,
  createRuleCommand,
  type WalkCommand,
} from './walk-commands';
import {
  beginWalk,
  deleteWalk,
  markArrivalsShown,
  type OperationContext,
  runWalkerCommand,
  saveFixes,
  synchronizeRecording,
} from './walk-operations';
import { createWalkWriter } from './walk-writer';

export function createRecorder(recorderContext: RecorderContext): Recorder {
  const listeners = new Set<(update: WalkUpdate) => void>();
  const context: OperationContext = {
    ...recorderContext,
    writer: createWalkWriter(recorderContext),
    publishUpdate: (update) => listeners.forEach((notify) => notify(update)),
  };
  const batchRetry = createBatchRetry(context, (fixes) =>
    saveFixes(context, fixes)
  );
  // Orders the effects as well as the writes: Pause then Resume must not start
  // updates first and stop them second.
  const enqueueTask = createTaskQueue();

  function enqueueOperation<Value>(
    operation: () => ResultAsync<Value, Failure>
  ): ResultAsync<Value, Failure> {
    return new ResultAsync(enqueueTask(async () => operation()));
  }

  /** Unsaved fixes may hold a stamp, so they are saved before `operation`. */
  function enqueueAfterRetry(
    operation: () => ResultAsync<void, Failure>
  ): ResultAsync<void, Failure> {
    return enqueueOperation(() => batchRetry.flushFixes().andThen(operation));
  }

  function enqueueCommand(command: WalkCommand): ResultAsync<void, Failure> {
    return enqueueAfterRetry(() => runWalkerCommand(context, command));
  }

  return {
    beginWalk: (plan) => enqueueOperation(() => beginWalk(context, plan)),
    recordLocationBatch: (fixes) =>
      enqueueOperation(() => batchRetry.saveBatch(fixes)),
    pauseWalk: () => enqueueCommand(createRuleCommand(pauseWalk)),
    resumeWalk: () => enqueueCommand(createRuleCommand(resumeWalk)),
    finishWalk: () =>
      enqueueCommand(
        createRuleCommand((walk, timeMs) => endWalk(walk, 'finished', timeMs))
      ),
    abandonWalk: () =>
      enqueueCommand(
        createRuleCommand((walk, timeMs) => endWalk(walk, 'abandoned', timeMs))
      ),
    claimMissedStamp: () =>
      enqueueCommand(createOfferCommand('claimMissedStamp')),
    skipToStation: () => enqueueCommand(createOfferCommand('skip')),
    switchDirection: () =>
      enqueueCommand(createOfferCommand('switchDirection')),
    closeLoop: () => enqueueCommand(createOfferCommand('closeLoop')),
    goBackForStamp: () => enqueueCommand(createOfferCommand('goBack')),
    dismissOffer: () => enqueueCommand(createRuleCommand(dismissOffer)),
    answerGapQuestion: (answer) =>
      enqueueCommand(createGapAnswerCommand(answer)),
    markArrivalsShown: (walkId, arrivalCount) =>
      enqueueOperation(() => markArrivalsShown(context, walkId, arrivalCount)),
    deleteWalk: (walkId) => enqueueOperation(() => deleteWalk(context, walkId)),
    synchronizeRecording: () =>
      enqueueAfterRetry(() => synchronizeRecording(context)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

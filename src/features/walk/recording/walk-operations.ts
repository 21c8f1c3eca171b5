import { err, ok, okAsync, type ResultAsync } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';

import {
  deleteWalkRows,
  findCurrentWalk,
  findWalk,
  raiseShownArrivalCount,
} from '../data/walk-table';
import { markGap } from '../domain/gap-question';
import { type CurrentWalk, isInProgress, type WalkPlan } from '../domain/walk';
import type { LocationFix } from '../domain/walk-services';
import {
  announceEvents,
  areNotificationsEnabled,
  cancelPauseReminder,
} from './announcements';
import type { WalkUpdate } from './recorder';
import type { RecorderContext } from './recorder-context';
import { startSensors, stopSensors } from './sensors';
import { applyStateEffects } from './state-effects';
import {
  createBatchCommand,
  createRuleCommand,
  type WalkCommand,
} from './walk-commands';
import type { CommittedChange, WalkWriter } from './walk-writer';

/** Each operation commits first. Its effects follow, and cannot undo it. */
export interface OperationContext extends RecorderContext {
  readonly writer: WalkWriter;
  readonly publishUpdate: (update: WalkUpdate) => void;
}

async function completeChange(
  context: OperationContext,
  { walk, previousState }: CommittedChange
): Promise<void> {
  context.publishUpdate({
    walkId: walk.id,
    walk: isInProgress(walk) ? walk : { ...walk, recording: null },
  });
  if (walk.state !== previousState) {
    await applyStateEffects(context, walk.state);
  }
}

function hasSamePlan(first: WalkPlan, second: WalkPlan): boolean {
  return (
    first.startStationId === second.startStationId &&
    first.direction === second.direction
  );
}

export function beginWalk(
  context: OperationContext,
  plan: WalkPlan
): ResultAsync<CurrentWalk, Failure> {
  return context.writer
    .commitNewWalk(plan)
    .andThrough(({ walk }) =>
      hasSamePlan(walk, plan)
        ? ok()
        : err<never, Failure>({ code: 'walkInProgress' })
    )
    .map(async (change) => {
      await completeChange(context, change);
      return change.walk;
    });
}

/** The walker is looking at the screen, so only a new offer is announced. */
export function runWalkerCommand(
  context: OperationContext,
  command: WalkCommand
): ResultAsync<void, Failure> {
  return context.writer.commitCommand(command).map(async (change) => {
    if (change === null) return;
    const offerEvents = change.events?.filter(({ kind }) => kind === 'offer');
    await announceEvents(context, offerEvents ?? []);
    await completeChange(context, change);
  });
}

export function saveFixes(
  context: OperationContext,
  fixes: readonly LocationFix[]
): ResultAsync<void, Failure> {
  return context.writer
    .commitCommand(createBatchCommand(fixes))
    .map(async (change) => {
      // Before updates stop: the system may suspend the app once they have.
      await announceEvents(context, change?.events ?? []);
      if (change?.previousState !== 'active') await stopSensors(context);
      if (change !== null) await completeChange(context, change);
    });
}

export function synchronizeRecording(
  context: OperationContext
): ResultAsync<void, Failure> {
  return context.writer
    .commitCommand(createRuleCommand(markGap))
    .map(async (change) => {
      const state = change?.walk.state;
      if (change !== null) await completeChange(context, change);
      if (state !== 'active') await stopSensors(context);
      if (state !== 'paused' || !(await areNotificationsEnabled(context))) {
        await cancelPauseReminder(context);
      }
      return state === 'active';
    })
    .orTee(() => restartSensorsIfActive(context))
    .andThen((isActive) => (isActive ? startSensors(context) : okAsync()));
}

/** On a full disk, fixes can still be collected in memory until it has room. */
async function restartSensorsIfActive(context: RecorderContext): Promise<void> {
  const walk = await context.database.read(findCurrentWalk).unwrapOr(null);
  if (walk?.state === 'active') await startSensors(context);
}

export function markArrivalsShown(
  context: OperationContext,
  walkId: string,
  arrivalCount: number
): ResultAsync<void, Failure> {
  return context.database
    .transact(async (connection) => {
      await raiseShownArrivalCount(connection, walkId, arrivalCount);
      return findWalk(connection, walkId);
    })
    .map((walk) => context.publishUpdate({ walkId, walk }));
}

export function deleteWalk(
  context: OperationContext,
  walkId: string
): ResultAsync<void, Failure> {
  return context.database
    .transact(async (connection) => {
      const walk = await findWalk(connection, walkId);
      await deleteWalkRows(connection, walkId);
      return walk;
    })
    .map(async (walk) => {
      if (walk === null) return;
      context.publishUpdate({ walkId, walk: null });
      if (isInProgress(walk)) await applyStateEffects(context, 'deleted');
    });
}

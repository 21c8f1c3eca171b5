import type { SqlConnection } from '@/core/database/sql-connection';

import { saveIntervals } from '../data/interval-table';
import {
  breakTrack,
  listTrackPoints,
  shiftTrackDistances,
} from '../data/track-point-table';
import {
  countGapAsPause,
  countGapAsWalking,
  type GapAnswer,
} from '../domain/gap-question';
import { applyLocationBatch } from '../domain/location-batch';
import {
  acceptOffer,
  findOfferedVisit,
  type OfferAction,
} from '../domain/offer-actions';
import type { CurrentWalk } from '../domain/walk';
import type { WalkChange } from '../domain/walk-change';
import { adjustClockOffset, getWalkTimeMs } from '../domain/walk-clock';
import { finishIfLoopClosed } from '../domain/walk-lifecycle';
import type { LocationFix } from '../domain/walk-services';

interface CommandInput {
  readonly connection: SqlConnection;
  readonly walk: CurrentWalk;
  readonly deviceTimeMs: number;
}

/** Decides a change to the current walk, inside the transaction that saves it. */
export type WalkCommand = (
  input: CommandInput
) => WalkChange | Promise<WalkChange>;

/** Runs a pure `rule` at the current walk time. */
export function createRuleCommand(
  rule: (walk: CurrentWalk, timeMs: number) => CurrentWalk
): WalkCommand {
  return ({ walk, deviceTimeMs }) => {
    const adjustedWalk = adjustClockOffset(walk, deviceTimeMs);
    return {
      walk: rule(adjustedWalk, getWalkTimeMs(adjustedWalk, deviceTimeMs)),
    };
  };
}

export function createBatchCommand(fixes: readonly LocationFix[]): WalkCommand {
  return ({ walk, deviceTimeMs }) =>
    applyLocationBatch(walk, fixes, deviceTimeMs);
}

export function createOfferCommand(action: OfferAction): WalkCommand {
  return async ({ connection, walk, deviceTimeMs }) => {
    const visit = findOfferedVisit(walk.recording.offer, action);
    if (visit === null) return { walk };

    const points = await listTrackPoints(connection, walk.id, visit.timeMs - 1);
    return finishIfLoopClosed(
      acceptOffer(walk, { action, visit, points }),
      getWalkTimeMs(walk, deviceTimeMs)
    );
  };
}

export function createGapAnswerCommand(answer: GapAnswer): WalkCommand {
  return async ({ connection, walk }) => {
    const question = walk.recording.gapQuestion;
    if (question === null) return { walk };

    const edit = { walkId: walk.id, afterMs: question.startMs };
    if (answer === 'walking') {
      const distanceM = question.withheldMovement?.distanceM ?? 0;
      await shiftTrackDistances(connection, edit, distanceM);
      return { walk: countGapAsWalking(walk, question) };
    }
    const split = countGapAsPause(walk, question);
    await breakTrack(connection, edit);
    await saveIntervals(connection, walk.id, [split.closedInterval]);
    return { walk: split.walk };
  };
}

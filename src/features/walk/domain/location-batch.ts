import { getDistanceM } from '@/core/geo/coordinates';

import {
  isPreciseFix,
  isUsableFix,
  isValidFix,
  normalizeFix,
} from './fix-quality';
import { narrowGapQuestion } from './gap-question';
import { filterJump } from './jump-filter';
import { addRemainder, measureMovement } from './movement';
import type { RecordingState } from './recording-state';
import { evaluateStations } from './station-rules';
import { filterTimeJump } from './time-jump-filter';
import {
  type CurrentWalk,
  type TrackLink,
  type TrackPoint,
  updateRecording,
} from './walk';
import { collectSteps, type WalkChange, type WalkStep } from './walk-change';
import {
  adjustClockOffset,
  convertFixesToWalkTime,
  getLatestTimeMs,
} from './walk-clock';
import { finishIfLoopClosed } from './walk-lifecycle';
import type { LocationFix } from './walk-services';

const STORE_DISTANCE_M = 10;
const STORE_INTERVAL_MS = 15_000;

/** Applies a batch as the device delivers it: in any order, with any values. */
export function applyLocationBatch(
  storedWalk: CurrentWalk,
  deliveredFixes: readonly LocationFix[],
  deviceTimeMs: number
): WalkChange {
  const validFixes = deliveredFixes.map(normalizeFix).filter(isValidFix);
  const adjustedWalk = adjustClockOffset(storedWalk, deviceTimeMs, validFixes);
  const { walk, fixes } = filterTimeJump(
    adjustedWalk,
    convertFixesToWalkTime(validFixes, adjustedWalk, deviceTimeMs),
    deviceTimeMs
  );

  const change = collectSteps({ walk }, fixes, applyLocationFix);
  return finishIfLoopClosed(change, getLatestTimeMs(change.walk));
}

function applyLocationFix(walk: CurrentWalk, fix: LocationFix): WalkStep {
  if (!isUnprocessed(walk.recording, fix)) return { walk };

  const lastSignal = { timeMs: fix.timeMs, accuracyM: fix.accuracyM };
  if (!isUsableFix(fix)) return { walk: updateRecording(walk, { lastSignal }) };

  const verdict = filterJump(walk.recording, fix);
  if (!verdict.isAccepted) {
    const { jumpCandidate } = verdict;
    return { walk: updateRecording(walk, { lastSignal, jumpCandidate }) };
  }
  const acceptedWalk = updateRecording(walk, {
    lastSignal,
    lastFix: fix,
    jumpCandidate: null,
    gapQuestion: narrowGapQuestion(walk.recording.gapQuestion, fix.timeMs),
  });
  const measuredWalk = measureFix(acceptedWalk, fix, verdict.link);
  const { trackDistanceM } = measuredWalk;
  const point = { ...fix, trackDistanceM, link: verdict.link };

  const step = evaluateStations(measuredWalk, point, walk.recording.lastFix);
  if (!isStorageDue(walk.recording, point, step)) return step;
  return {
    walk: updateRecording(step.walk, { lastStoredFix: fix }),
    event: step.event,
    point,
  };
}

/** A fix from before Pause still counts when it is delivered after it. */
function isUnprocessed(
  { interval, lastSignal }: RecordingState,
  { timeMs }: LocationFix
): boolean {
  return (
    timeMs >= interval.startedAtMs &&
    timeMs <= (interval.endedAtMs ?? Infinity) &&
    timeMs > (lastSignal?.timeMs ?? -Infinity)
  );
}

function measureFix(
  walk: CurrentWalk,
  fix: LocationFix,
  link: TrackLink
): CurrentWalk {
  const linkedWalk =
    link === 'break'
      ? updateRecording(addRemainder(walk), { odometer: null })
      : walk;
  return isPreciseFix(fix) ? measureMovement(linkedWalk, fix) : linkedWalk;
}

function isStorageDue(
  { lastStoredFix, visitedStationId }: RecordingState,
  point: TrackPoint,
  step: WalkStep
): boolean {
  return (
    lastStoredFix === null ||
    point.link !== 'continuous' ||
    step.event !== undefined ||
    // Accepting an offer later stamps this station from the stored point.
    step.walk.recording.visitedStationId !== visitedStationId ||
    point.timeMs - lastStoredFix.timeMs >= STORE_INTERVAL_MS ||
    getDistanceM(lastStoredFix, point) >= STORE_DISTANCE_M
  );
}

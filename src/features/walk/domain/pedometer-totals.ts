import type { StepCounter } from './recording-state';
import { type CurrentWalk, updateRecording } from './walk';
import type { PedometerReading } from './walk-services';

export interface PedometerSample {
  readonly reading: PedometerReading;
  /** The start of the active interval that a range reading covers. */
  readonly intervalStartedAtMs: number;
}

interface SampleContext {
  readonly sample: PedometerSample | null;
  /** The walk as stored before the command. Its distance is the minimum. */
  readonly storedWalk: CurrentWalk;
}

/** Updates steps and distance. Neither ever decreases. */
export function applyPedometerSample(
  walk: CurrentWalk,
  { sample, storedWalk }: SampleContext
): CurrentWalk {
  const { interval, gapQuestion } = walk.recording;
  const isCounting = storedWalk.state === 'active' || walk.state === 'active';
  if (sample === null || !isCounting || gapQuestion !== null) return walk;

  const { reading } = sample;
  if (reading.kind === 'counter') return addCounterSteps(walk, reading);
  if (sample.intervalStartedAtMs !== interval.startedAtMs) return walk;

  const steps = Math.max(walk.steps ?? 0, interval.baseSteps + reading.steps);
  if (reading.distanceM === null) return { ...walk, steps };
  const distanceM = Math.max(
    storedWalk.distanceM,
    interval.baseDistanceM + reading.distanceM
  );
  return { ...walk, steps, distanceM, distanceSource: 'pedometer' };
}

/** The first reading, a reboot or a lower count only sets the baseline. */
function addCounterSteps(
  walk: CurrentWalk,
  { count, bootCount }: StepCounter
): CurrentWalk {
  const baseline = walk.recording.stepCounter;
  const addedSteps =
    baseline?.bootCount === bootCount ? Math.max(0, count - baseline.count) : 0;
  return updateRecording(
    { ...walk, steps: (walk.steps ?? 0) + addedSteps },
    { stepCounter: { count, bootCount } }
  );
}

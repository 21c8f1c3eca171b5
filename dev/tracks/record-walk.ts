import type { WalkPlan } from '@/features/walk/domain/walk';
import type { LocationFix } from '@/features/walk/domain/walk-services';
import type { Recorder } from '@/features/walk/recording/recorder';

import type { FakeDevice } from '../fakes/fake-device';
import { type FixOptions, generateFixes } from './generate-fixes';
import { createLoopPath } from './loop-path';
import { unwrapResult } from './unwrap-result';

export const STRIDE_M = 0.72;
/** Few transactions keep a whole loop fast in the browser. */
const DEFAULT_BATCH_SIZE = 200;

export interface RecordingTarget {
  readonly recorder: Recorder;
  readonly device: FakeDevice;
}

export interface GeneratedWalkOptions extends Partial<FixOptions> {
  readonly plan: WalkPlan;
  /** Stations to walk to. The default is the whole loop, which finishes. */
  readonly legCount?: number;
  readonly batchSize?: number;
}

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize)
  );
}

function countSteps(fixes: readonly LocationFix[], sinceMs: number): number {
  const distanceM = fixes.reduce((sumM, { timeMs, speedMps }, index) => {
    const durationMs = timeMs - (fixes[index - 1]?.timeMs ?? sinceMs);
    return sumM + Math.max(0, (speedMps ?? 0) * durationMs) / 1000;
  }, 0);
  return Math.round(distanceM / STRIDE_M);
}

/** Delivers `fixes`, moving the device's clock, position and step counter. */
export async function deliverFixes(
  { recorder, device }: RecordingTarget,
  fixes: readonly LocationFix[],
  batchSize = DEFAULT_BATCH_SIZE
): Promise<void> {
  for (const batch of splitIntoBatches(fixes, batchSize)) {
    device.setState(({ timeMs, stepCount }) => ({
      timeMs: batch.at(-1)?.timeMs ?? timeMs,
      currentFix: batch.at(-1) ?? null,
      stepCount: stepCount + countSteps(batch, timeMs),
    }));
    await unwrapResult(recorder.recordLocationBatch(batch));
  }
}

/** Begins a walk and records a generated track. Resolves to the walk's ID. */
export async function recordGeneratedWalk(
  target: RecordingTarget,
  { plan, legCount, batchSize, ...fixOptions }: GeneratedWalkOptions
): Promise<string> {
  const { startTimeMs = target.device.getState().timeMs } = fixOptions;
  target.device.setState({ timeMs: startTimeMs });
  const walk = await unwrapResult(target.recorder.beginWalk(plan));
  const path = createLoopPath(plan, legCount);
  const fixes = generateFixes(path, { ...fixOptions, startTimeMs });
  await deliverFixes(target, fixes, batchSize);
  return walk.id;
}

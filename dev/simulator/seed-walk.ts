import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getStation } from '@/features/lines/domain/line-catalog';
import { getArrivalCount } from '@/features/walk/domain/walk';
import { createWalkDependencies } from '@/features/walk/walk-dependencies';

import { createFakeCoreServices } from '../fakes/fake-core-services';
import { createFakeDevice } from '../fakes/fake-device';
import { createFakeWalkServices } from '../fakes/fake-walk-services';
import { generateFixes } from '../tracks/generate-fixes';
import { createLoopPath } from '../tracks/loop-path';
import { deliverFixes, type RecordingTarget } from '../tracks/record-walk';
import { unwrapResult } from '../tracks/unwrap-result';
import type { SampleWalk } from './sample-walks';
import { seedPhotos } from './seed-photos';
import type { SimulatorContext } from './simulator-context';

const FIX_INTERVAL_MS = 15_000;
const BATCH_SIZE = 1000;
/** How long the walker stays at the last station before ending the walk. */
const FINAL_WAIT_MS = 2 * 60_000;

/** A second recorder over the app's database, with a clock set to the past. */
function createPastTarget(
  { dependencies, services }: SimulatorContext,
  timeMs: number
): RecordingTarget {
  const device = createFakeDevice({ timeMs });
  const pastServices = {
    ...services,
    ...createFakeCoreServices(device),
    ...createFakeWalkServices(device),
  };
  const { recorder } = createWalkDependencies(
    { ...dependencies.core, ...pastServices },
    pastServices
  );
  return { device, recorder };
}

/** Records an ended walk through the real rules. Resolves to its ID. */
export async function seedWalk(
  context: SimulatorContext,
  sample: SampleWalk
): Promise<string> {
  const { startStationId, direction = 'cw', daysAgo = 1 } = sample;
  const { lineId } = getStation(startStationId);
  const plan = { lineId, startStationId, direction };
  const startTimeMs =
    context.device.getState().timeMs - daysAgo * millisecondsInDay;
  const pauseMs = (sample.pauseHours ?? 0) * millisecondsInHour;

  const target = createPastTarget(context, startTimeMs);
  const { device, recorder } = target;
  const advanceClock = (durationMs: number): void =>
    device.setState(({ timeMs }) => ({ timeMs: timeMs + durationMs }));

  const firstFixes = generateFixes(createLoopPath(plan, sample.legCount), {
    startTimeMs,
    intervalMs: FIX_INTERVAL_MS,
  });
  const laterFixes = firstFixes
    .splice(Math.ceil(firstFixes.length / 2))
    .map((fix) => ({ ...fix, timeMs: fix.timeMs + pauseMs }));

  const { id } = await unwrapResult(recorder.beginWalk(plan));
  await deliverFixes(target, firstFixes, BATCH_SIZE);
  if (pauseMs > 0) {
    await unwrapResult(recorder.pauseWalk());
    advanceClock(pauseMs);
    await unwrapResult(recorder.resumeWalk());
  }
  let arrivalCount = 1;
  recorder.subscribe(({ walk }) => {
    if (walk !== null) arrivalCount = getArrivalCount(walk);
  });
  await deliverFixes(target, laterFixes, BATCH_SIZE);
  advanceClock(FINAL_WAIT_MS);
  await unwrapResult(
    sample.isAbandoned ? recorder.abandonWalk() : recorder.finishWalk()
  );

  await seedPhotos(context, id, sample.photoCount ?? 0);

  // The app's own recorder does this, so that its subscribers see the walk.
  await unwrapResult(
    context.dependencies.walk.recorder.markArrivalsShown(id, arrivalCount)
  );
  return id;
}

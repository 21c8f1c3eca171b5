import {
  createDependencies,
  type Dependencies,
} from '@/bootstrap/create-dependencies';
import type { LocationFix } from '@/features/walk/domain/walk-services';

import {
  createFakeDevice,
  type FakeDevice,
  setPermissionStatus,
} from '../fakes/fake-device';
import { createNodeServices } from '../node/node-services';
import { openSqlJsConnection } from '../node/sql-js-connection';
import { splitIntoBatches } from '../tracks/record-walk';
import { unwrapResult } from '../tracks/unwrap-result';
import type { ReplayOptions } from './replay-options';

export interface Replay {
  readonly walkId: string;
  readonly dependencies: Dependencies;
  readonly device: FakeDevice;
  /** Wall time inside the location handler. */
  readonly processingMs: number;
}

function setClockToFix(device: FakeDevice, fix: LocationFix | undefined): void {
  if (fix !== undefined) device.setState({ timeMs: Math.round(fix.timeMs) });
}

/** Records `fixes`, in the given order, as one walk on an empty database. */
export async function replayTrack(
  fixes: readonly LocationFix[],
  { plan, batchSize, restartInterval = Infinity }: ReplayOptions,
  rootDirectory: string
): Promise<Replay> {
  const device = createFakeDevice();
  setPermissionStatus(device, 'motion', 'denied');
  setClockToFix(device, fixes[0]);
  const connection = await openSqlJsConnection();
  const services = createNodeServices({ device, connection, rootDirectory });

  let dependencies = createDependencies(services);
  const walk = await unwrapResult(dependencies.walk.recorder.beginWalk(plan));
  let processingMs = 0;
  for (const [index, batch] of splitIntoBatches(fixes, batchSize).entries()) {
    setClockToFix(device, batch.at(-1));
    const startMs = performance.now();
    await unwrapResult(dependencies.walk.recorder.recordLocationBatch(batch));
    processingMs += performance.now() - startMs;

    if ((index + 1) % restartInterval === 0) {
      dependencies = createDependencies(services);
    }
  }
  return { walkId: walk.id, dependencies, device, processingMs };
}

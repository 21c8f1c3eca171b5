import { okAsync, ResultAsync } from 'neverthrow';

import { withTimeout } from '@/core/async/with-timeout';
import { type Failure, toFailure } from '@/core/errors/failure';

import type { PedometerSample } from '../domain/pedometer-totals';
import type { RecordingState } from '../domain/recording-state';
import { getRecordingText } from './announcements';
import { callOptionalService, SERVICE_TIMEOUT_MS } from './call-service';
import type { RecorderContext } from './recorder-context';

/** Updates can start only in the foreground, so the next one starts them. */
export function startSensors(
  context: RecorderContext
): ResultAsync<void, Failure> {
  if (!context.appLifecycle.isForeground()) return okAsync();

  const startServices = async (): Promise<void> => {
    await callOptionalService(() => context.pedometer.startCounting());
    const { serviceNotification } = getRecordingText(context);
    await withTimeout(
      context.locationSource.startUpdates(serviceNotification),
      SERVICE_TIMEOUT_MS
    );
  };
  return ResultAsync.fromPromise(
    startServices(),
    toFailure('locationStartFailed')
  );
}

/** A failed stop is retried by the next batch and the next foreground. */
export async function stopSensors(context: RecorderContext): Promise<void> {
  await callOptionalService(() => context.locationSource.stopUpdates());
  await callOptionalService(() => context.pedometer.stopCounting());
}

/** Reads the open interval so far, or an empty range when none is open. */
export async function readPedometer(
  context: RecorderContext,
  recording: RecordingState | null
): Promise<PedometerSample | null> {
  const endMs = context.clock.getTimeMs();
  const offsetMs = recording?.clockOffsetMs ?? 0;
  const intervalStartedAtMs =
    recording?.interval.endedAtMs === null
      ? recording.interval.startedAtMs
      : endMs + offsetMs;
  const startMs = Math.min(intervalStartedAtMs - offsetMs, endMs);
  const reading = await callOptionalService(() =>
    context.pedometer.getReading({ startMs, endMs })
  );
  return reading && { reading, intervalStartedAtMs };
}

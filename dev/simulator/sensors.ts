import { getDistanceM } from '@/core/geo/coordinates';
import type { LocationFix } from '@/features/walk/domain/walk-services';

import { STRIDE_M } from '../tracks/record-walk';
import { createStandingMovement, type Movement } from './movements';
import type { SimulatorContext } from './simulator-context';

const WEAK_ACCURACY_M = 70;
const APPROXIMATE_ACCURACY_M = 2000;

export interface TimedMovement extends Movement {
  readonly timeMs: number;
}

function senseFix(
  { device, store }: SimulatorContext,
  { fix, isSignalLost, timeMs }: TimedMovement
): LocationFix | null {
  const { gpsSignal } = store.getState();
  if (isSignalLost || gpsSignal === 'lost') return null;

  const status = device.getState().permissionStatuses.location;
  if (status === 'denied' || status === 'servicesDisabled') return null;
  if (status === 'approximate') {
    return { ...fix, timeMs, accuracyM: APPROXIMATE_ACCURACY_M };
  }
  const accuracyM = gpsSignal === 'weak' ? WEAK_ACCURACY_M : fix.accuracyM;
  return { ...fix, timeMs, accuracyM };
}

/** Sets the fix that a one-off location request returns. */
export function updateCurrentFix(context: SimulatorContext): void {
  const { device, store } = context;
  const { timeMs } = device.getState();
  const movement = createStandingMovement(store.getState().position);
  device.setState({ currentFix: senseFix(context, { ...movement, timeMs }) });
}

function deliverDueReminder({ device }: SimulatorContext): void {
  const { notifications, reminder, timeMs } = device.getState();
  if (reminder === null || reminder.timeMs > timeMs) return;
  device.setState({
    notifications: [...notifications, reminder],
    reminder: null,
  });
}

/** Advances the clock to `endTimeMs`, with the steps and fixes of `movements`. */
export async function senseMovements(
  context: SimulatorContext,
  { movements, endTimeMs }: { movements: TimedMovement[]; endTimeMs: number }
): Promise<void> {
  const { dependencies, device, store } = context;
  let { position } = store.getState();
  let distanceM = 0;
  for (const movement of movements) {
    distanceM += getDistanceM(position, movement.position);
    position = movement.position;
  }

  store.setState({ position });
  device.setState(({ stepCount }) => ({
    stepCount: stepCount + Math.round(distanceM / STRIDE_M),
    timeMs: endTimeMs,
  }));
  updateCurrentFix(context);
  deliverDueReminder(context);

  const fixes = movements.flatMap((item) => senseFix(context, item) ?? []);
  if (fixes.length > 0 && device.getState().isLocationStarted) {
    await dependencies.walk.recorder.recordLocationBatch(fixes);
  }
}

import type { WalkState } from '../domain/walk';
import { cancelPauseReminder, schedulePauseReminder } from './announcements';
import { callOptionalService } from './call-service';
import type { RecorderContext } from './recorder-context';
import { startSensors, stopSensors } from './sensors';

/** Sets the sensors and the reminder for a walk that has entered `state`. */
export async function applyStateEffects(
  context: RecorderContext,
  state: WalkState | 'deleted'
): Promise<void> {
  if (state === 'active') await startSensorsOrReport(context);
  else await stopSensors(context);

  if (state === 'paused') await schedulePauseReminder(context);
  else await cancelPauseReminder(context);
}

/** Recording health explains a missing permission; a notice covers the rest. */
async function startSensorsOrReport(context: RecorderContext): Promise<void> {
  const result = await startSensors(context);
  if (result.isOk()) return;
  const status = await callOptionalService(() =>
    context.permissions.getStatus('location')
  );
  if (status === 'granted' || status === null) {
    context.noticeStore.getState().showFailure(result.error);
  }
}

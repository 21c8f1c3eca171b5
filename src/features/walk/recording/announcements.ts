import { DICTIONARIES, type Dictionary } from '@/core/i18n/dictionary';
import { createTranslation } from '@/core/i18n/translation';
import { readPreference } from '@/features/preferences/data/preference-storage';

import type { WalkEvent } from '../domain/walk-change';
import type { NotificationContent } from '../domain/walk-services';
import { callOptionalService } from './call-service';
import { describeEvent } from './notification-content';
import type { RecorderContext } from './recorder-context';

const PAUSE_REMINDER_DELAY_MS = 45 * 60_000;

export function getRecordingText(
  context: RecorderContext
): Dictionary['recording'] {
  return DICTIONARIES[context.localeSource.getLanguage()].recording;
}

export function areNotificationsEnabled(
  context: RecorderContext
): Promise<boolean> {
  return readPreference(context.keyValueStorage, 'notificationsEnabled');
}

async function sendNotification(
  context: RecorderContext,
  { title, body }: NotificationContent,
  identifier: string
): Promise<void> {
  await callOptionalService(async () => {
    if (await areNotificationsEnabled(context)) {
      await context.notifier.notify(title, body, identifier);
    }
  });
}

export async function announceEvents(
  context: RecorderContext,
  events: readonly WalkEvent[]
): Promise<void> {
  for (const event of events) {
    const translation = createTranslation(context.localeSource.getLanguage());
    const subject = event.kind === 'arrival' ? event.arrival.seq : 'offer';
    await sendNotification(
      context,
      describeEvent(event, translation),
      `${event.walk.id}-${subject}`
    );
  }
}

export function announceSaveFailure(context: RecorderContext): Promise<void> {
  const { saveFailure } = getRecordingText(context);
  return sendNotification(context, saveFailure, 'save-failure');
}

export async function schedulePauseReminder(
  context: RecorderContext
): Promise<void> {
  await callOptionalService(async () => {
    if (await areNotificationsEnabled(context)) {
      await context.reminderScheduler.scheduleReminder(
        getRecordingText(context).pauseReminder,
        PAUSE_REMINDER_DELAY_MS
      );
    }
  });
}

export async function cancelPauseReminder(
  context: RecorderContext
): Promise<void> {
  await callOptionalService(() => context.reminderScheduler.cancelReminder());
}

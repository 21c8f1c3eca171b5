import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { PendingResult } from '@/core/errors/failure';

import type { LocationFix } from '../../domain/walk-services';
import { toLocationFix } from './location-fix';

/** The system stores this name, so renaming it interrupts an active walk. */
export const LOCATION_TASK_NAME = 'ekiwa-location';

/** iOS reports a location error as an event without `locations`. */
type LocationTaskData = { readonly locations?: LocationObject[] } | null;

/**
 * Call at the module scope of the entry point. A background start renders no
 * route, and an event for an undefined task unregisters that task.
 */
export function defineLocationTask(
  recordBatch: (fixes: LocationFix[]) => PendingResult<unknown>
): void {
  defineTask<LocationTaskData>(LOCATION_TASK_NAME, async ({ data }) => {
    const locations = data?.locations ?? [];
    if (locations.length > 0) await recordBatch(locations.map(toLocationFix));
  });
}

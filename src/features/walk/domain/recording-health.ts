import type { PermissionStatus } from '@/core/permissions/permissions';

import { isGap, isPreciseFix } from './fix-quality';
import type { CurrentWalk } from './walk';
import { getWalkTimeMs } from './walk-clock';

const MAX_SPEED_AGE_MS = 20_000;
const WALKING_HINT_SPEED_MPS = 1;

export type RecordingHealth =
  | 'good'
  | 'paused'
  /** No fix yet, within a minute of Begin or Resume. */
  | 'searching'
  /** Fixes arrive, but too inaccurate for a stamp. */
  | 'weakSignal'
  /** No fix for more than a minute. */
  | 'noSignal'
  | 'permissionMissing'
  | 'approximateLocation'
  | 'servicesDisabled';

interface DeviceStatus {
  readonly deviceTimeMs: number;
  /** Undefined until it has been read. */
  readonly locationStatus: PermissionStatus | undefined;
}

const HEALTH_BY_LOCATION_STATUS: Partial<
  Record<PermissionStatus, RecordingHealth>
> = {
  undetermined: 'permissionMissing',
  denied: 'permissionMissing',
  approximate: 'approximateLocation',
  servicesDisabled: 'servicesDisabled',
};

export function getRecordingHealth(
  walk: CurrentWalk,
  { deviceTimeMs, locationStatus = 'granted' }: DeviceStatus
): RecordingHealth {
  if (walk.state === 'paused') return 'paused';
  const permissionHealth = HEALTH_BY_LOCATION_STATUS[locationStatus];
  if (permissionHealth !== undefined) return permissionHealth;

  const timeMs = getWalkTimeMs(walk, deviceTimeMs);
  const { lastSignal, interval } = walk.recording;
  if (lastSignal === null || lastSignal.timeMs < interval.startedAtMs) {
    return isGap(interval.startedAtMs, timeMs) ? 'noSignal' : 'searching';
  }
  if (isGap(lastSignal.timeMs, timeMs)) return 'noSignal';
  return isPreciseFix(lastSignal) ? 'good' : 'weakSignal';
}

/** Whether a recent fix shows the walker moving, for the walking hint. */
export function isWalkerMoving(
  walk: CurrentWalk,
  deviceTimeMs: number
): boolean {
  const { lastFix } = walk.recording;
  return (
    lastFix !== null &&
    getWalkTimeMs(walk, deviceTimeMs) - lastFix.timeMs <= MAX_SPEED_AGE_MS &&
    (lastFix.speedMps ?? 0) > WALKING_HINT_SPEED_MPS
  );
}

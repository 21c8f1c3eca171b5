import { type PermissionResponse, PermissionStatus as ExpoStatus } from 'expo';

import type { PermissionStatus } from '@/core/permissions/permissions';

/** The platform calls behind one permission kind. */
export interface PermissionHandler {
  readonly getStatus: () => Promise<PermissionStatus>;
  /** Resolves once the user has answered, or at once without a prompt. */
  readonly showPrompt: () => Promise<unknown>;
  /** Omitted when the app's own settings page changes the permission. */
  readonly openSettings?: () => Promise<void>;
}

/**
 * `undetermined` means that a prompt can be shown. Android reports `denied`
 * with `canAskAgain` after one refusal, after a one-time grant expires, and
 * for notifications that were never requested.
 */
export function toPermissionStatus({
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (status === ExpoStatus.GRANTED) return 'granted';
  return status === ExpoStatus.DENIED && !canAskAgain
    ? 'denied'
    : 'undetermined';
}

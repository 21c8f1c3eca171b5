import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  PERMISSION_KINDS,
  type PermissionKind,
  type Permissions,
  type PermissionStatus,
} from './permissions';

export interface PermissionState {
  /** A kind is absent until its status has been read. */
  readonly statuses: Partial<Record<PermissionKind, PermissionStatus>>;
  readonly refreshStatuses: () => Promise<void>;
  readonly requestPermission: (
    kind: PermissionKind
  ) => Promise<PermissionStatus>;
  /** Prompts while `kind` is undetermined, and opens its settings otherwise. */
  readonly resolvePermission: (kind: PermissionKind) => Promise<void>;
}

export function createPermissionStore(
  permissions: Permissions
): StoreApi<PermissionState> {
  return createStore<PermissionState>()((set, get) => {
    async function storeStatus(
      kind: PermissionKind,
      pendingStatus: Promise<PermissionStatus>
    ): Promise<PermissionStatus> {
      const status = await pendingStatus.catch(() => 'denied' as const);
      set({ statuses: { ...get().statuses, [kind]: status } });
      return status;
    }

    return {
      statuses: {},
      refreshStatuses: async () => {
        await Promise.all(
          PERMISSION_KINDS.map((kind) =>
            storeStatus(kind, permissions.getStatus(kind))
          )
        );
      },
      requestPermission: (kind) => storeStatus(kind, permissions.request(kind)),
      resolvePermission: async (kind) => {
        if (get().statuses[kind] === 'undetermined') {
          await get().requestPermission(kind);
        } else {
          await permissions.openSettings(kind);
        }
      },
    };
  });
}

import type { StoreApi } from 'zustand/vanilla';

import type { CoreServices } from './core-services';
import { createDatabase, type Database } from './database/database';
import { createNoticeStore, type NoticeState } from './notices/notice-store';
import {
  createPermissionStore,
  type PermissionState,
} from './permissions/permission-store';

export interface CoreDependencies extends CoreServices {
  readonly database: Database;
  readonly noticeStore: StoreApi<NoticeState>;
  readonly permissionStore: StoreApi<PermissionState>;
}

export function createCoreDependencies(
  services: CoreServices
): CoreDependencies {
  return {
    ...services,
    database: createDatabase(services.openDatabaseConnection),
    noticeStore: createNoticeStore(),
    permissionStore: createPermissionStore(services.permissions),
  };
}

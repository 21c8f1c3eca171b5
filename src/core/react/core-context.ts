import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { CoreDependencies } from '../core-dependencies';
import type { NoticeState } from '../notices/notice-store';
import type { PermissionState } from '../permissions/permission-store';
import { createRequiredContext } from './create-required-context';

export const [CoreContext, useCore] =
  createRequiredContext<CoreDependencies>('CoreContext');

export function useNoticeStore<Slice>(
  selector: (state: NoticeState) => Slice
): Slice {
  return useStore(useCore().noticeStore, selector);
}

export function usePermissionStore<Slice>(
  selector: (state: PermissionState) => Slice
): Slice {
  return useStore(useCore().permissionStore, selector);
}

export function useIsForeground(): boolean {
  const { subscribe, isForeground } = useCore().appLifecycle;
  return useSyncExternalStore(subscribe, isForeground);
}

import type { Unsubscribe } from '@/core/core-services';
import { startWalkSession } from '@/features/walk/presentation/start-walk-session';

import type { Dependencies } from './create-dependencies';

/** Starts the work that only a visible app needs. A headless start skips it. */
export function startSession({
  backup,
  core,
  photos,
  preferenceStore,
  walk,
}: Dependencies): Unsubscribe {
  function refreshPermissions(): void {
    if (core.appLifecycle.isForeground()) {
      void core.permissionStore.getState().refreshStatuses();
    }
  }

  void preferenceStore.getState().loadPreferences();
  void photos.deleteDrafts();
  void photos.sweepOrphanFiles();
  void backup.deleteTransferFiles();
  refreshPermissions();

  const subscriptions = [
    core.appLifecycle.subscribe(refreshPermissions),
    startWalkSession(core, walk),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

import type { Unsubscribe } from '@/core/core-services';

import type { Dependencies } from './create-dependencies';

/** Starts the work that only a visible app needs. A headless start skips it. */
export function startSession({
  core,
  photos,
  preferenceStore,
}: Dependencies): Unsubscribe {
  function refreshPermissions(): void {
    if (core.appLifecycle.isForeground()) {
      void core.permissionStore.getState().refreshStatuses();
    }
  }

  void preferenceStore.getState().loadPreferences();
  void photos.deleteDrafts();
  void photos.sweepOrphanFiles();
  refreshPermissions();

  const subscriptions = [core.appLifecycle.subscribe(refreshPermissions)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

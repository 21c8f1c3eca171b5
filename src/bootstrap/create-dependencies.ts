import type { StoreApi } from 'zustand/vanilla';

import {
  type CoreDependencies,
  createCoreDependencies,
} from '@/core/core-dependencies';
import {
  type BackupDependencies,
  createBackupDependencies,
} from '@/features/backup/backup-dependencies';
import {
  createHistoryDependencies,
  type HistoryDependencies,
} from '@/features/history/history-dependencies';
import {
  createPhotoDependencies,
  type PhotoDependencies,
} from '@/features/photos/photo-dependencies';
import {
  createPreferenceStore,
  type PreferenceState,
} from '@/features/preferences/presentation/preference-store';
import {
  createWalkDependencies,
  type WalkDependencies,
} from '@/features/walk/walk-dependencies';

import type { Services } from './services';

export interface Dependencies {
  readonly core: CoreDependencies;
  readonly preferenceStore: StoreApi<PreferenceState>;
  readonly photos: PhotoDependencies;
  readonly walk: WalkDependencies;
  readonly backup: BackupDependencies;
  readonly history: HistoryDependencies;
}

/** Builds the one dependency graph. It loads under plain Node and does no I/O. */
export function createDependencies(services: Services): Dependencies {
  const core = createCoreDependencies(services);
  const preferenceStore = createPreferenceStore(services.keyValueStorage);
  const photos = createPhotoDependencies(core, services);
  const walk = createWalkDependencies(core, services);
  const history = createHistoryDependencies(core, {
    photos,
    recorder: walk.recorder,
    viewCapturer: services.viewCapturer,
  });
  const backup = createBackupDependencies({
    ...services,
    ...core,
    modifyWalkFiles: photos.modifyWalkFiles,
    sweepOrphanFiles: photos.sweepOrphanFiles,
  });
  return { core, preferenceStore, photos, walk, history, backup };
}

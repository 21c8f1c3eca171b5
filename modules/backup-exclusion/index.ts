import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): Promise<void>;
}

/** iOS only. The exclusion also covers files added to the directory later. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  await requireNativeModule<BackupExclusionModule>(
    'BackupExclusion'
  ).excludeFromBackup(directoryUri);
}

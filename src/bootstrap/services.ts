import type { CoreServices } from '@/core/core-services';
import type { BackupServices } from '@/features/backup/domain/backup-services';
import type { HistoryServices } from '@/features/history/domain/history-services';
import type { PhotoServices } from '@/features/photos/domain/photo-services';
import type { PreferenceServices } from '@/features/preferences/domain/preferences';
import type { WalkServices } from '@/features/walk/domain/walk-services';

/** Every interface to the device. An entry point supplies real ones or fakes. */
export type Services = CoreServices &
  BackupServices &
  PreferenceServices &
  PhotoServices &
  WalkServices &
  HistoryServices;

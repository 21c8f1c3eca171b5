import type { CoreServices } from '@/core/core-services';
import type { PhotoServices } from '@/features/photos/domain/photo-services';
import type { PreferenceServices } from '@/features/preferences/domain/preferences';
import type { WalkServices } from '@/features/walk/domain/walk-services';

/** Every interface to the device. An entry point supplies real ones or fakes. */
export type Services = CoreServices &
  PreferenceServices &
  PhotoServices &
  WalkServices;

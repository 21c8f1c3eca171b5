import type { CoreDependencies } from '@/core/core-dependencies';
import type { PreferenceServices } from '@/features/preferences/domain/preferences';

import type { WalkServices } from '../domain/walk-services';

export type RecorderContext = CoreDependencies &
  PreferenceServices &
  WalkServices;

import type { ComponentType } from 'react';

import type { MapProps } from '@/features/map/presentation/map-contract';
import type { ViewfinderProps } from '@/features/photos/presentation/viewfinder-contract';

/** The components with native code. An entry point supplies real ones or fakes. */
export interface Views {
  readonly Map: ComponentType<MapProps>;
  readonly Viewfinder: ComponentType<ViewfinderProps>;
}

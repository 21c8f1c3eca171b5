import { GridMap } from '@/features/map/presentation/grid-map';
import { CameraViewfinder } from '@/features/photos/presentation/camera-viewfinder';

import type { Views } from './views';

export const deviceViews: Views = {
  Map: GridMap,
  Viewfinder: CameraViewfinder,
};

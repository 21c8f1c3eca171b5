import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleMap } from '@/features/map/presentation/google-map';
import { GridMap } from '@/features/map/presentation/grid-map';
import { CameraViewfinder } from '@/features/photos/presentation/camera-viewfinder';

import type { Views } from './views';

/** Written by app.config.ts. */
interface ConfigExtra {
  readonly hasGoogleMapsKey?: Partial<Record<typeof Platform.OS, boolean>>;
}

const extra: ConfigExtra | undefined = Constants.expoConfig?.extra;

export const deviceViews: Views = {
  Map: extra?.hasGoogleMapsKey?.[Platform.OS] === true ? GoogleMap : GridMap,
  Viewfinder: CameraViewfinder,
};

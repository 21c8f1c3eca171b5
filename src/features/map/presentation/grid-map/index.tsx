import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapProps } from '../map-contract';

export function GridMap({ label }: MapProps): ReactNode {
  return <View aria-label={label} style={{ flex: 1 }} />;
}

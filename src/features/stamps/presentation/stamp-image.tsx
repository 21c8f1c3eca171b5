import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Station } from '@/features/lines/domain/line';

import { getStampTiltDegrees } from '../domain/stamp-design';
import { STAMP_ASSETS } from './stamp-assets';

interface StampImageProps {
  readonly station: Station;
  readonly size: number;
  readonly onLoad?: () => void;
}

/** Needs paper behind it. Decorative: its parent carries the label. */
export function StampImage({
  station,
  size,
  onLoad,
}: StampImageProps): ReactNode {
  const rotate = `${getStampTiltDegrees(station)}deg`;
  return (
    <View aria-hidden style={{ transform: [{ rotate }] }}>
      <Image
        source={STAMP_ASSETS[station.stampAsset]}
        accessibilityLabel=""
        onLoad={onLoad}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

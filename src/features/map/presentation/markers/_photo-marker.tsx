import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, spacing } from '@/core/theme/tokens';

import { SIDE_VECTORS } from '../../domain/marker-side';
import { type PhotoPin, PIN_TARGET_PT } from '../../domain/photo-pins';
import {
  getSideFrame,
  MARKER_Z_INDEXES,
  type MarkerComponent,
  SIDE_FLEX_DIRECTIONS,
} from './marker-contract';

const THUMBNAIL_SIZE_PT = 40;
const BADGE_SIZE_PT = 20;
const BADGE_OVERHANG_PT = 6;
const TAIL_SIZE_PT = 11;
const CARD_SIZE_PT = THUMBNAIL_SIZE_PT + 2 * BADGE_OVERHANG_PT;
const CARD_OVERHANG_PT = (CARD_SIZE_PT - PIN_TARGET_PT) / 2;

/** A corner away from the pin's position, so that the badge covers no station. */
const BADGE_CORNERS = {
  right: { top: 0, right: 0 },
  left: { top: 0, left: 0 },
  top: { top: 0, right: 0 },
  bottom: { bottom: 0, right: 0 },
};

/** Tighter than a panel's, since Google Maps clips a marker to its frame. */
const SHADOW_GEOMETRY = '0 1px 3px';

interface PhotoMarkerProps {
  readonly Marker: MarkerComponent;
  readonly pin: PhotoPin;
  readonly onPress: ((photoIds: readonly string[]) => void) | undefined;
}

export const PhotoMarker = memo(function PhotoMarker({
  Marker,
  pin: { cover, photoIds, side, offset, nearestStation },
  onPress,
}: PhotoMarkerProps): ReactNode {
  const { text, getName } = useTranslation();
  const styles = useStyles();
  const [imageStatus, setImageStatus] = useState<
    'loading' | 'loaded' | 'failed'
  >('loading');
  const label = text.map.formatPinLabel(
    photoIds.length,
    getName(nearestStation)
  );
  const tailTransform = [
    { translateX: (-SIDE_VECTORS[side].x * THUMBNAIL_SIZE_PT) / 2 },
    { translateY: (-SIDE_VECTORS[side].y * THUMBNAIL_SIZE_PT) / 2 },
    { rotate: '45deg' },
  ];

  return (
    <Marker
      {...getSideFrame({
        side,
        size: { width: CARD_SIZE_PT, height: CARD_SIZE_PT },
        offset: offset - CARD_OVERHANG_PT,
      })}
      coordinates={cover}
      zIndex={MARKER_Z_INDEXES.pin}
      appearanceKey={`${side} ${offset} ${photoIds.length} ${imageStatus}`}
      button={onPress && { label, onPress: () => onPress(photoIds) }}
    >
      <View
        style={[styles.frame, { flexDirection: SIDE_FLEX_DIRECTIONS[side] }]}
      >
        <View style={styles.card}>
          <View style={[styles.tail, { transform: tailTransform }]} />
          <View style={styles.thumbnail}>
            {imageStatus === 'failed' ? (
              <Icon icon={ImageOff} size="small" color="textSecondary" />
            ) : (
              <Image
                testID="map-pin-thumbnail"
                source={{ uri: cover.thumbnailUri }}
                accessibilityLabel=""
                style={styles.image}
                onDisplay={() => setImageStatus('loaded')}
                onError={() => setImageStatus('failed')}
              />
            )}
          </View>
          {photoIds.length > 1 && (
            <View style={[styles.badge, BADGE_CORNERS[side]]}>
              <Text
                variant="attribution"
                color="surface"
                allowFontScaling={false}
                isTabular
              >
                {photoIds.length}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Marker>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  card: {
    width: CARD_SIZE_PT,
    height: CARD_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE_PT,
    height: TAIL_SIZE_PT,
    borderRadius: borderWidths.thick,
    backgroundColor: colors.white,
    boxShadow: `${SHADOW_GEOMETRY} ${colors.scrim}`,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE_PT,
    height: THUMBNAIL_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderWidth: borderWidths.thick,
    borderColor: colors.white,
    backgroundColor: colors.separator,
    boxShadow: `${SHADOW_GEOMETRY} ${colors.scrim}`,
  },
  image: { width: '100%', height: '100%' },
  badge: {
    position: 'absolute',
    minWidth: BADGE_SIZE_PT,
    height: BADGE_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xSmall,
    borderRadius: radii.full,
    borderWidth: borderWidths.medium,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));

import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';

import { findNearestStation } from '../domain/nearest-station';
import type { Photo } from '../domain/photo';

const MAX_NEAR_DISTANCE_M = 1500;

interface PhotoHeadingProps {
  readonly photo: Pick<Photo, 'position' | 'takenAtMs'>;
  readonly lineId: LineId;
}

/** The nearest station and the time of a photo. */
export function PhotoHeading({
  photo: { position, takenAtMs },
  lineId,
}: PhotoHeadingProps): ReactNode {
  const { text, getName, formatKilometers, formatTime } = useTranslation();
  const nearest = useMemo(
    () => findNearestStation(lineId, position),
    [lineId, position]
  );

  function describeLocation(): string {
    if (nearest === null) return text.photos.noPosition;
    const stationName = getName(nearest.station);
    return nearest.distanceM <= MAX_NEAR_DISTANCE_M
      ? text.photos.formatNearStation(stationName)
      : text.photos.formatDistanceFromStation(
          joinQuantity(formatKilometers(nearest.distanceM)),
          stationName
        );
  }

  return (
    <View style={styles.row}>
      <View style={styles.location}>
        <Icon
          icon={nearest ? MapPin : MapPinOff}
          color={nearest ? 'accent' : 'textSecondary'}
        />
        <Text role="heading" variant="bodyLargeStrong">
          {describeLocation()}
        </Text>
      </View>
      <Text color="textSecondary" isTabular>
        {formatTime(takenAtMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  location: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.small,
  },
});

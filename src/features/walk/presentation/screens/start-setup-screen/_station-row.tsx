import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioMark } from '@/core/components/radio-mark';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, sizes, spacing } from '@/core/theme/tokens';
import type { Station } from '@/features/lines/domain/line';
import { StationBadge } from '@/features/lines/presentation/station-badge';

export interface StationChoice {
  readonly station: Station;
  /** Null without a position. */
  readonly distanceM: number | null;
}

interface StationRowProps {
  readonly choice: StationChoice;
  readonly isSelected: boolean;
  readonly onSelect: (stationId: string) => void;
}

export function StationRow({
  choice: { station, distanceM },
  isSelected,
  onSelect,
}: StationRowProps): ReactNode {
  const styles = useStyles();
  const { formatKilometers, getName, getAlternateName } = useTranslation();
  const name = getName(station);
  const distance =
    distanceM === null ? null : joinQuantity(formatKilometers(distanceM));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={distance === null ? name : `${name}, ${distance}`}
      onPress={() => onSelect(station.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <StationBadge
        station={station}
        variant={isSelected ? 'strong' : 'quiet'}
      />
      <View style={[styles.body, isSelected && styles.selectedBody]}>
        <View style={styles.texts}>
          <View style={styles.names}>
            <Text variant="bodyLargeStrong">{name}</Text>
            <Text variant="labelMedium" color="textSecondary">
              {getAlternateName(station)}
            </Text>
          </View>
          {distance !== null && (
            <Text
              variant={isSelected ? 'bodyLargeStrong' : 'bodyLarge'}
              color={isSelected ? 'accent' : 'textSecondary'}
              isTabular
            >
              {distance}
            </Text>
          )}
        </View>
        <RadioMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.medium,
    marginHorizontal: spacing.small,
    paddingHorizontal: spacing.medium,
  },
  selectedRow: { backgroundColor: colors.selection },
  body: {
    alignItems: 'center',
    borderBottomColor: colors.separator,
    borderBottomWidth: borderWidths.thin,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.row,
    paddingVertical: spacing.small,
  },
  selectedBody: { borderBottomColor: colors.transparent },
  texts: {
    alignItems: 'center',
    columnGap: spacing.small,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  names: { flexShrink: 1 },
}));

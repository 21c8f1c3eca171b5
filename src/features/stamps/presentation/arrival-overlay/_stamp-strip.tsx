import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, sizes, spacing } from '@/core/theme/tokens';

import type { EarnedStamp } from '../../domain/earned-stamp';
import { StampImage } from '../stamp-image';

export const STAMP_STRIP_HEIGHT = 84;

interface StampStripProps {
  readonly stamps: readonly EarnedStamp[];
  readonly selectedStamp: EarnedStamp;
  readonly onSelect: (stationId: string) => void;
}

/** Chooses among several stamps that arrived together. */
export function StampStrip({
  stamps,
  selectedStamp,
  onSelect,
}: StampStripProps): ReactNode {
  const styles = useStyles();
  const { text, getName } = useTranslation();
  const title = text.stamps.formatNewStampCount(stamps.length);

  return (
    <View style={styles.strip}>
      <Text variant="labelMediumStrong" color="white" align="center">
        {title}
      </Text>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={title}
        contentContainerStyle={styles.stamps}
      >
        {stamps.map(({ station }) => {
          const isSelected = station === selectedStamp.station;
          return (
            <Touchable
              key={station.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={text.stamps.formatStampLabel(getName(station))}
              onPress={() => onSelect(station.id)}
              style={[styles.ring, isSelected && styles.selectedRing]}
            >
              <View style={styles.tile}>
                <StampImage station={station} size={sizes.touchTarget} />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { gap: spacing.xSmall },
  stamps: { flexGrow: 1, justifyContent: 'center' },
  ring: {
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail,
    borderWidth: borderWidths.thick,
    padding: spacing.xxSmall,
  },
  selectedRing: { borderColor: colors.line },
  tile: {
    backgroundColor: colors.surface,
    borderRadius: radii.small + spacing.xxSmall,
    padding: spacing.xxSmall,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, spacing } from '@/core/theme/tokens';
import {
  type Direction,
  DIRECTIONS,
  type Station,
} from '@/features/lines/domain/line';
import { getAdjacentStation } from '@/features/lines/domain/station-order';
import { DIRECTION_ICONS } from '@/features/lines/presentation/direction-icons';

import { IconLabel } from '../../icon-label';

/** Two options share one row, below a list that needs the height. */
const MAX_OPTION_FONT_SCALE = 1.3;

interface DirectionToggleProps {
  readonly station: Station;
  readonly direction: Direction;
  readonly onChange: (direction: Direction) => void;
}

export function DirectionToggle({
  station,
  direction,
  onChange,
}: DirectionToggleProps): ReactNode {
  const styles = useStyles();
  const { text, getName } = useTranslation();
  const { setup } = text.walk;

  return (
    <View role="radiogroup" aria-label={setup.direction} style={styles.group}>
      {DIRECTIONS.map((option) => {
        const isSelected = option === direction;
        const name = text.lines.directions[option];
        const toward = setup.formatToward(
          getName(getAdjacentStation(station, option))
        );
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${toward}`}
            onPress={() => onChange(option)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <FontScaleLimit value={MAX_OPTION_FONT_SCALE}>
              <IconLabel
                icon={DIRECTION_ICONS[option]}
                label={name}
                color={isSelected ? 'accent' : 'textSecondary'}
                variant="labelMediumStrong"
              />
              <Text variant="bodyMediumStrong">{toward}</Text>
            </FontScaleLimit>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xSmall,
  },
  option: {
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail,
    borderWidth: borderWidths.thick,
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xxSmall,
    minWidth: '40%',
    padding: spacing.small,
  },
  selectedOption: {
    backgroundColor: colors.surface,
    borderColor: colors.accent,
  },
}));

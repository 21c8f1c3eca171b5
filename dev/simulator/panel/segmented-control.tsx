import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, sizes, spacing } from '@/core/theme/tokens';

export type Option<Value> = readonly [value: Value, label: string];

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionLabel}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="labelMediumStrong"
              color={isSelected ? 'surface' : 'textSecondary'}
              align="center"
            >
              {optionLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.thumbnail,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    padding: spacing.xSmall,
  },
  segment: {
    borderRadius: radii.thumbnail - spacing.xSmall,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xSmall,
  },
  selectedSegment: { backgroundColor: colors.textPrimary },
}));

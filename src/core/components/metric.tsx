import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text, type TextVariant } from './text';

interface MetricProps {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly variant?: TextVariant;
  readonly style?: StyleProp<ViewStyle>;
}

/** A figure above its label, announced as "label: value unit". */
export function Metric({
  label,
  value,
  unit,
  variant = 'headingSmall',
  style,
}: MetricProps): ReactNode {
  const unitSuffix = unit === undefined ? '' : ` ${unit}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${unitSuffix}`}
      style={style}
    >
      <Text variant={variant} isTabular isSingleLine>
        {value}
        {unit !== undefined && (
          <Text variant="bodyMediumStrong" color="textSecondary">
            {unitSuffix}
          </Text>
        )}
      </Text>
      <Text variant="labelMedium" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

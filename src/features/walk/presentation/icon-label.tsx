import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text, type TextVariant } from '@/core/components/text';
import type { ColorName } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

export interface IconLabelProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly color?: ColorName;
  readonly variant?: TextVariant;
}

export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
  variant = 'labelMedium',
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size="small" color={color} />
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xSmall,
  },
});

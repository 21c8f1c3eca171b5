import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable, type TouchableProps } from '@/core/components/touchable';
import { radii, sizes, spacing } from '@/core/theme/tokens';

interface PillButtonProps extends TouchableProps {
  readonly icon: LucideIcon;
  readonly label: string;
}

export function PillButton({
  icon,
  label,
  ...touchableProps
}: PillButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <FrostedPanel radius={radii.full} style={styles.pill}>
        <Icon icon={icon} />
        <Text variant="bodyLargeStrong">{label}</Text>
      </FrostedPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
  pill: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.large,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';

export interface ListRowProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly detail?: string;
  readonly trailing?: ReactNode;
}

/** An icon tile with a title. Wrap it in `Touchable` to make it a control. */
export function ListRow({
  icon,
  title,
  detail,
  trailing,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon icon={icon} color="accent" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyLargeStrong">{title}</Text>
        {detail !== undefined && <Text color="textSecondary">{detail}</Text>}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: sizes.row,
    paddingVertical: spacing.small,
  },
  tile: {
    backgroundColor: colors.selection,
    borderRadius: radii.thumbnail,
    padding: spacing.medium,
  },
  texts: { flex: 1 },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

/** Says why the rows beside it have no effect. */
export function InlineNote({
  message,
}: {
  readonly message: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon icon={CircleAlert} color="warning" />
      <Text>{message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.thumbnail,
    flexDirection: 'row',
    gap: spacing.medium,
    marginVertical: spacing.small,
    padding: spacing.medium,
  },
}));

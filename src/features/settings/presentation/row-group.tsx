import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, spacing } from '@/core/theme/tokens';

/** Puts a separator between its children. */
export function RowGroup({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return Children.map(children, (child, index) => (
    <View style={[styles.row, index > 0 && styles.separated]}>{child}</View>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: spacing.xSmall },
  separated: {
    borderTopColor: colors.separator,
    borderTopWidth: borderWidths.thin,
  },
}));

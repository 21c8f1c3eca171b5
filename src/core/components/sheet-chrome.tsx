import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radii } from '../theme/tokens';

/** The surface of a panel at the bottom edge of the screen. */
export function SheetSurface({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().surface, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
}));

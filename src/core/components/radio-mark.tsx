import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { borderWidths, radii } from '../theme/tokens';
import { Icon } from './icon';

const MARK_SIZE = 24;

export function RadioMark({
  isSelected,
}: {
  readonly isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size="small" color="textOnAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radii.full,
    borderWidth: borderWidths.medium,
    height: MARK_SIZE,
    justifyContent: 'center',
    width: MARK_SIZE,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, sizes } from '../theme/tokens';
import { FrostedPanel } from './frosted-panel';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'filled' | 'floating' | 'plain';
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const glyph = <Icon icon={icon} />;

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      {variant === 'floating' ? (
        <FrostedPanel radius={radii.full} style={styles.circle}>
          {glyph}
        </FrostedPanel>
      ) : (
        <View style={[styles.circle, variant === 'filled' && styles.filled]}>
          {glyph}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    height: sizes.iconButton,
    justifyContent: 'center',
    width: sizes.iconButton,
  },
  filled: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.full,
  },
}));

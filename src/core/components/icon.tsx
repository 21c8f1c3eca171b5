import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme-scope';
import { iconSizes } from '../theme/tokens';

interface IconProps {
  readonly icon: LucideIcon;
  readonly size?: keyof typeof iconSizes;
  readonly color?: ColorName;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({
  icon: Glyph,
  size = 'medium',
  color = 'textPrimary',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph {...iconSizes[size]} color={colors[color]} />
    </View>
  );
}

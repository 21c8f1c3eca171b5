import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { motion } from '@/core/theme/tokens';

interface FadingPanelProps extends ViewProps {
  readonly isVisible: boolean;
}

/** Wraps a single panel, since the wrapper takes every touch within its bounds. */
export function FadingPanel({
  isVisible,
  style,
  ...viewProps
}: FadingPanelProps): ReactNode {
  const fadeStyle = {
    opacity: isVisible ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: motion.fadeMs,
  } as const;
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}

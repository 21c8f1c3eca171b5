import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion, spacing } from '../theme/tokens';

const SLIDE_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: -spacing.small }] },
  },
  animationDuration: motion.fadeMs,
  animationTimingFunction: 'ease-out',
} as const;

const REDUCED_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: motion.reducedFadeMs,
} as const;

/** Fades in on mount, and also slides down unless motion is reduced. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  const animation = useReducedMotion() ? REDUCED_ANIMATION : SLIDE_ANIMATION;
  return <Animated.View {...viewProps} style={[style, animation]} />;
}

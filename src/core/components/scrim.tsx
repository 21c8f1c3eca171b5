import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../theme/theme-scope';
import { motion } from '../theme/tokens';

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: motion.fadeMs,
} as const;

interface ScrimProps {
  readonly color?: 'scrim' | 'scrimStrong';
  readonly onPress?: () => void;
}

/** Dims the screen behind an overlay, which has its own labelled close control. */
export function Scrim({ color = 'scrim', onPress }: ScrimProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors[color] },
        FADE_ANIMATION,
      ]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/core/theme/tokens';

const START_SCALE = 1.5;
const START_ROTATION_DEGREES = -12;
const CARD_DIP = 2;

interface StampPressStyles {
  readonly stampStyle: AnimatedStyle<ViewStyle>;
  readonly cardStyle: AnimatedStyle<ViewStyle>;
}

/** Presses the stamp onto the card once, with one haptic at the contact. */
export function useStampPress(): StampPressStyles {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const dip = useSharedValue(0);

  useEffect(() => {
    const duration = isMotionReduced
      ? motion.reducedFadeMs
      : motion.stampPressMs;
    const contactMs = motion.fadeMs + duration;
    const dipTiming = { duration: motion.stampDipMs / 2 };
    progress.set(
      withDelay(
        motion.fadeMs,
        // Reduced motion keeps this timing as a cross-fade.
        withTiming(1, {
          duration,
          easing: Easing.in(Easing.quad),
          reduceMotion: ReduceMotion.Never,
        })
      )
    );
    dip.set(
      withDelay(
        contactMs,
        withSequence(withTiming(CARD_DIP, dipTiming), withTiming(0, dipTiming))
      )
    );
    const timer = setTimeout(
      () => void impactAsync(ImpactFeedbackStyle.Heavy),
      contactMs
    );
    return () => clearTimeout(timer);
  }, [dip, isMotionReduced, progress]);

  const stampStyle = useAnimatedStyle(() => {
    const travel = isMotionReduced ? 1 : progress.get();
    return {
      opacity: progress.get(),
      transform: [
        { scale: interpolate(travel, [0, 1], [START_SCALE, 1]) },
        { rotate: `${(1 - travel) * START_ROTATION_DEGREES}deg` },
      ],
    };
  });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dip.get() }],
  }));

  return { stampStyle, cardStyle };
}

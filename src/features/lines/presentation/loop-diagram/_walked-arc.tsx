import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme-scope';
import { motion } from '@/core/theme/tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A dash of zero length would draw no round cap at the start station. */
const MIN_DASH_LENGTH = 0.1;

interface WalkedArcProps {
  readonly path: string;
  readonly pathLength: number;
  readonly offsetFraction: number;
  readonly lengthFraction: number;
  readonly strokeWidth: number;
  readonly isAnimated: boolean;
}

interface DashProps {
  readonly strokeDasharray: number[];
  readonly strokeDashoffset: number;
}

/** One dash per lap, so that the arc may wrap past the start of the path. */
function getDashProps(
  pathLength: number,
  offsetFraction: number,
  lengthFraction: number
): DashProps {
  'worklet';
  const dashLength = Math.max(MIN_DASH_LENGTH, lengthFraction * pathLength);
  return {
    strokeDasharray: [dashLength, Math.max(0, pathLength - dashLength)],
    strokeDashoffset: (1 - offsetFraction) * pathLength,
  };
}

export function WalkedArc({
  path,
  pathLength,
  offsetFraction,
  lengthFraction,
  strokeWidth,
  isAnimated,
}: WalkedArcProps): ReactNode {
  const { colors } = useTheme();
  const timing = { duration: motion.loopFillMs };
  const offset = useDerivedValue(() => withTiming(offsetFraction, timing));
  const length = useDerivedValue(() => withTiming(lengthFraction, timing));
  const animatedProps = useAnimatedProps(() =>
    getDashProps(pathLength, offset.value, length.value)
  );
  const pathProps = {
    d: path,
    fill: 'none',
    stroke: colors.line,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeWidth,
  } as const;

  return isAnimated ? (
    <AnimatedPath {...pathProps} animatedProps={animatedProps} />
  ) : (
    <Path
      {...pathProps}
      {...getDashProps(pathLength, offsetFraction, lengthFraction)}
    />
  );
}

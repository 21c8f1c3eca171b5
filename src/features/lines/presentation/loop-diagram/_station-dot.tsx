import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme-scope';

import type { LoopProgress } from '../../domain/loop-progress';
import type { LoopStop } from '../../domain/loop-shape';

/** Fractions of the loop's stroke width. */
const RADIUS_RATIOS = { unstamped: 0.18, dot: 0.26, ring: 0.48, next: 0.62 };
const RING_WIDTH_RATIO = 0.21;

interface StationDotProps {
  readonly stop: LoopStop;
  readonly strokeWidth: number;
  readonly progress: LoopProgress | undefined;
  readonly isLabeled: boolean;
}

export function StationDot({
  stop,
  strokeWidth,
  progress,
  isLabeled,
}: StationDotProps): ReactNode {
  const { colors } = useTheme();

  function renderDot(ratio: number, fill: string, stroke?: string): ReactNode {
    return (
      <Circle
        cx={stop.x}
        cy={stop.y}
        r={ratio * strokeWidth}
        fill={fill}
        stroke={stroke}
        strokeWidth={RING_WIDTH_RATIO * strokeWidth}
      />
    );
  }

  if (progress === undefined) {
    return isLabeled
      ? renderDot(RADIUS_RATIOS.ring, colors.white, colors.textOnLine)
      : renderDot(RADIUS_RATIOS.dot, colors.white);
  }
  if (progress.nextStationId === stop.stationId) {
    return renderDot(RADIUS_RATIOS.next, colors.surface, colors.textPrimary);
  }
  return progress.stampedStationIds.includes(stop.stationId)
    ? renderDot(RADIUS_RATIOS.dot, colors.textOnLine)
    : renderDot(RADIUS_RATIOS.unstamped, colors.controlBorder);
}

import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ThemeScope, useTheme } from '@/core/theme/theme-scope';

import type { LineId } from '../../domain/line';
import type { LoopProgress } from '../../domain/loop-progress';
import { getLoopShape, getWalkedArc } from '../../domain/loop-shape';
import { StationDot } from './_station-dot';
import { StationLabel } from './_station-label';
import { WalkedArc } from './_walked-arc';

/** A thinner loop is a thumbnail: it has no dots and does not animate. */
const MIN_DETAILED_STROKE_WIDTH = 5;

interface LoopDiagramProps {
  readonly lineId: LineId;
  readonly width: number;
  readonly height: number;
  readonly strokeWidth: number;
  /** Without it, the whole loop has the line's colour. */
  readonly progress?: LoopProgress;
  readonly labeledStationIds?: readonly string[];
  readonly labelSide?: 'outside' | 'inside';
  /** Space that the loop leaves for labels on each side. */
  readonly labelInset?: { readonly x: number; readonly y: number };
}

function LoopDrawing({
  lineId,
  width,
  height,
  strokeWidth,
  progress,
  labeledStationIds = [],
  labelSide = 'outside',
  labelInset = { x: 0, y: 0 },
}: LoopDiagramProps): ReactNode {
  const { colors } = useTheme();
  const shape = getLoopShape(lineId);
  const scale = Math.min(
    (width - 2 * (strokeWidth + labelInset.x)) / shape.widthM,
    (height - 2 * (strokeWidth + labelInset.y)) / shape.heightM
  );
  const left = (width - shape.widthM * scale) / 2;
  const top = (height - shape.heightM * scale) / 2;
  const path = useMemo(
    () =>
      `M${shape.outline.map(({ x, y }) => `${(left + x * scale).toFixed(2)} ${(top + y * scale).toFixed(2)}`).join('L')}Z`,
    [shape, left, top, scale]
  );
  if (scale <= 0) return null;

  const isDetailed = strokeWidth >= MIN_DETAILED_STROKE_WIDTH;
  const stops = shape.stops.map((stop) => ({
    ...stop,
    x: left + stop.x * scale,
    y: top + stop.y * scale,
  }));
  const arc = progress && getWalkedArc(shape, progress);

  return (
    <Svg width={width} height={height}>
      <Path
        d={path}
        fill="none"
        stroke={progress ? colors.progressTrack : colors.line}
        strokeLinejoin="round"
        strokeWidth={strokeWidth}
      />
      {arc && (
        <WalkedArc
          path={path}
          pathLength={shape.lengthM * scale}
          offsetFraction={arc.offsetM / shape.lengthM}
          lengthFraction={arc.lengthM / shape.lengthM}
          strokeWidth={strokeWidth}
          isAnimated={isDetailed}
        />
      )}
      {isDetailed &&
        stops.map((stop) => (
          <StationDot
            key={stop.stationId}
            stop={stop}
            strokeWidth={strokeWidth}
            progress={progress}
            isLabeled={labeledStationIds.includes(stop.stationId)}
          />
        ))}
      {stops
        .filter(({ stationId }) => labeledStationIds.includes(stationId))
        .map((stop) => (
          <StationLabel
            key={stop.stationId}
            stop={stop}
            side={labelSide}
            strokeWidth={strokeWidth}
          />
        ))}
    </Svg>
  );
}

/** A line in its true shape. Decorative: nearby text states the same facts. */
export const LoopDiagram = memo(function LoopDiagram(props: LoopDiagramProps) {
  return (
    <View aria-hidden style={{ width: props.width, height: props.height }}>
      <ThemeScope lineId={props.lineId}>
        <LoopDrawing {...props} />
      </ThemeScope>
    </View>
  );
});

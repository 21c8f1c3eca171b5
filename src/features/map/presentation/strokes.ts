import type { Theme } from '@/core/theme/theme';

import type { DashPattern } from '../domain/dash-pattern';
import type { DetailLevel } from '../domain/station-markers';

export interface Stroke {
  readonly color: string;
  readonly widthPt: number;
  readonly dashPatternPt?: DashPattern;
}

type StrokeName =
  | 'railway'
  | 'railwayDashes'
  | 'trackCasing'
  | 'track'
  | 'gap'
  | 'routeCasing'
  | 'route'
  | 'approximateRoute'
  | 'arrivalCircle';

export type Strokes = Record<StrokeName, Stroke>;

const ARRIVAL_FILL_OPACITY = 0.2;
const QUIET_STROKE_OPACITY = 0.6;
export const ROUTE_DASH_PATTERN_PT: DashPattern = [7, 9];

const WIDTH_FACTORS: Record<DetailLevel, number> = {
  street: 1,
  district: 0.8,
  loop: 0.6,
};

function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getArrivalFillColor({ colors }: Theme): string {
  return applyOpacity(colors.line, ARRIVAL_FILL_OPACITY);
}

/** The strokes that both maps draw. */
export function createStrokes(
  { colors, isDark }: Theme,
  detailLevel: DetailLevel
): Strokes {
  const factor = WIDTH_FACTORS[detailLevel];
  const casingColor = isDark ? colors.mapLand : colors.white;

  function createStroke(color: string, widthPt: number): Stroke {
    return { color, widthPt: widthPt * factor };
  }

  return {
    railway: createStroke(
      applyOpacity(colors.controlBorder, QUIET_STROKE_OPACITY),
      6
    ),
    railwayDashes: {
      ...createStroke(casingColor, 3.4),
      dashPatternPt: [14 * factor, 14 * factor],
    },
    trackCasing: createStroke(isDark ? colors.mapLand : colors.accent, 8.5),
    track: createStroke(colors.line, 5.5),
    gap: { ...createStroke(colors.accent, 3.5), dashPatternPt: [4, 7] },
    routeCasing: createStroke(casingColor, 8),
    route: createStroke(colors.textPrimary, 4),
    approximateRoute: {
      ...createStroke(colors.textPrimary, 3.5),
      dashPatternPt: ROUTE_DASH_PATTERN_PT,
    },
    arrivalCircle: {
      color: applyOpacity(colors.accent, QUIET_STROKE_OPACITY),
      widthPt: 1,
    },
  };
}

import { lineColors, type SchemeColors, schemeColors, shadows } from './tokens';

export type Scheme = keyof typeof schemeColors;
export type ThemedLineId = keyof typeof lineColors;

export interface Theme {
  readonly scheme: Scheme;
  readonly lineId: ThemedLineId;
  readonly isDark: boolean;
  readonly colors: SchemeColors & (typeof lineColors)[ThemedLineId]['light'];
  readonly shadows: (typeof shadows)['light'];
}

export type ColorName = keyof Theme['colors'];

function createTheme(scheme: Scheme, lineId: ThemedLineId): Theme {
  const brightness = scheme === 'dark' ? 'dark' : 'light';
  return {
    scheme,
    lineId,
    isDark: scheme === 'dark',
    colors: { ...schemeColors[scheme], ...lineColors[lineId][brightness] },
    shadows: shadows[brightness],
  };
}

function createLineThemes(lineId: ThemedLineId): Record<Scheme, Theme> {
  return {
    light: createTheme('light', lineId),
    dark: createTheme('dark', lineId),
    paper: createTheme('paper', lineId),
  };
}

export const THEMES: Record<ThemedLineId, Record<Scheme, Theme>> = {
  yamanote: createLineThemes('yamanote'),
  'osaka-loop': createLineThemes('osaka-loop'),
};

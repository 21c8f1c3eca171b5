import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F3F4F0',
  surface: '#FFFFFF',
  surfaceSecondary: '#F0F1ED',
  separator: '#E2E4DE',
  progressTrack: '#DADED5',
  textPrimary: '#121511',
  textSecondary: '#585E56',
  controlBorder: '#7F857C',
  danger: '#C0201A',
  warning: '#8A5200',
  textOnLine: '#121511',
  textOnAccent: '#FFFFFF',
  frostedFill: 'rgba(255, 255, 255, 0.84)',
  frostedEdge: 'rgba(255, 255, 255, 0.9)',
  scrim: 'rgba(18, 21, 17, 0.42)',
  scrimStrong: 'rgba(14, 16, 14, 0.8)',
  mapLand: '#F0F0EB',
  mapPark: '#E1EAD8',
  mapWater: '#CFE2E7',
  mapRoad: '#FFFFFF',
  /** The same in every scheme, for marks on a line colour or a photo. */
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

export type SchemeColors = typeof lightColors;

const darkColors: SchemeColors = {
  ...lightColors,
  background: '#0E100E',
  surface: '#1A1D1A',
  surfaceSecondary: '#2B2F2A',
  separator: '#343933',
  progressTrack: '#464C44',
  textPrimary: '#F5F7F2',
  textSecondary: '#AEB5AA',
  controlBorder: '#7C8379',
  danger: '#FF8A80',
  warning: '#FFC46B',
  textOnAccent: '#121511',
  frostedFill: 'rgba(36, 40, 35, 0.86)',
  frostedEdge: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  mapLand: '#131613',
  mapPark: '#172217',
  mapWater: '#11212A',
  mapRoad: '#30352F',
};

/** Paper lies behind every stamp, and stays light in dark mode. */
const paperColors: SchemeColors = {
  ...lightColors,
  background: '#F8F1E2',
  surface: '#F8F1E2',
  surfaceSecondary: '#E4D9C2',
  separator: '#E4D9C2',
  progressTrack: '#DDD1B7',
  textPrimary: '#33291C',
  textSecondary: '#6B5D47',
  controlBorder: '#8C8577',
};

export const schemeColors = {
  light: lightColors,
  dark: darkColors,
  paper: paperColors,
};

/** `line` fills shapes and is never a text colour; `accent` is its text form. */
export const lineColors = {
  yamanote: {
    light: { line: '#8CC63F', accent: '#356F0D', selection: '#EAF4DA' },
    dark: { line: '#9BD34E', accent: '#A9DE60', selection: '#26331A' },
  },
  'osaka-loop': {
    light: { line: '#F4623F', accent: '#B92F12', selection: '#FDEAE4' },
    dark: { line: '#FF7654', accent: '#FF9478', selection: '#3B211A' },
  },
};

export const shadows = {
  light: {
    panel: '0 1px 3px rgba(18, 21, 17, 0.1), 0 8px 24px rgba(18, 21, 17, 0.1)',
    sheet: '0 -1px 3px rgba(0, 0, 0, 0.05), 0 -8px 28px rgba(0, 0, 0, 0.1)',
  },
  dark: {
    panel: '0 1px 3px rgba(0, 0, 0, 0.4), 0 8px 24px rgba(0, 0, 0, 0.4)',
    sheet: '0 -1px 3px rgba(0, 0, 0, 0.3), 0 -8px 28px rgba(0, 0, 0, 0.4)',
  },
};

/** Embedded in the binary. Japanese glyphs come from the system font. */
export const FONT_FAMILY = 'Inter';

export const typography = {
  displayLarge: {
    fontSize: 48,
    lineHeight: 52,
    fontWeight: '700',
    letterSpacing: -1.6,
  },
  headingXLarge: {
    fontSize: 34,
    lineHeight: 41,
    fontWeight: '700',
    letterSpacing: -0.9,
  },
  headingLarge: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.7,
  },
  headingMedium: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.45,
  },
  headingSmall: {
    fontSize: 20,
    lineHeight: 25,
    fontWeight: '600',
    letterSpacing: -0.4,
  },
  bodyLargeStrong: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.25,
  },
  bodyLarge: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '400',
    letterSpacing: -0.25,
  },
  bodyMediumStrong: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '600',
    letterSpacing: -0.15,
  },
  bodyMedium: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '400',
    letterSpacing: -0.15,
  },
  labelMediumStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  labelMedium: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  labelSmall: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  attribution: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

/** As in both platforms' own type scales, larger styles grow less. */
export const maxHeadingScales: Partial<
  Record<keyof typeof typography, number>
> = {
  displayLarge: 1.15,
  headingXLarge: 1.3,
  headingLarge: 1.4,
  headingMedium: 1.65,
  headingSmall: 1.75,
};

export const spacing = {
  xxSmall: 2,
  xSmall: 4,
  small: 8,
  medium: 12,
  large: 16,
  xLarge: 20,
  xxLarge: 24,
  section: 32,
} as const;

export const radii = {
  small: 8,
  thumbnail: 14,
  button: 18,
  panel: 20,
  sheet: 30,
  full: 999,
} as const;

export const borderWidths = { thin: 1, medium: 1.5, thick: 2 } as const;

export const sizes = {
  touchTarget: 44,
  iconButton: 48,
  button: 56,
  row: 60,
} as const;

export const iconSizes = {
  small: { size: 15, strokeWidth: 2.6 },
  medium: { size: 20, strokeWidth: 2 },
  large: { size: 24, strokeWidth: 2 },
  xLarge: { size: 32, strokeWidth: 1.8 },
} as const;

export const opacities = { disabled: 0.4, pressed: 0.8 } as const;

export const BLUR_INTENSITY = 80;

export const motion = {
  pressScale: 0.97,
  pressMs: 100,
  fadeMs: 200,
  reducedFadeMs: 150,
  stampPressMs: 220,
  stampDipMs: 120,
  loopFillMs: 600,
  sheetSpring: { damping: 30, stiffness: 300, mass: 1 },
} as const;

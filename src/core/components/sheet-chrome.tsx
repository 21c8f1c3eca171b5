import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { motion, radii, spacing } from '../theme/tokens';

const GRABBER_WIDTH = 36;
const GRABBER_HEIGHT = 5;

/** The surface of a panel at the bottom edge of the screen. */
export function SheetSurface({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().surface, style]} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <SheetSurface style={style} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().grabber} />;
}

/** The props that give a `BottomSheet` the app's look and motion. */
export const SHEET_PROPS = {
  // An accessible container would hide its children from VoiceOver.
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  animationConfigs: motion.sheetSpring,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} as const;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  grabber: {
    alignSelf: 'center',
    backgroundColor: colors.progressTrack,
    borderRadius: radii.full,
    height: GRABBER_HEIGHT,
    marginVertical: spacing.small,
    width: GRABBER_WIDTH,
  },
}));

import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../i18n/translation-context';
import { useContentInsets } from '../react/use-content-insets';
import { createThemedStyles } from '../theme/create-themed-styles';
import { motion, radii, spacing } from '../theme/tokens';
import { IconButton } from './icon-button';
import { ScreenOverlay } from './screen-overlay';
import { Scrim } from './scrim';
import { SheetSurface } from './sheet-chrome';
import { Text } from './text';

const GRABBER_WIDTH = 36;
const GRABBER_HEIGHT = 5;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <SheetSurface style={style} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().grabber} />;
}

interface SheetHeaderProps {
  readonly title: string;
  readonly onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  const { text } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headingLarge">
        {title}
      </Text>
      <IconButton icon={X} label={text.common.close} onPress={onClose} />
    </View>
  );
}

interface ModalSheetProps {
  readonly label: string;
  readonly maxHeight?: number;
  readonly onClose: () => void;
  /** A scrollable of `@gorhom/bottom-sheet` that starts with `SheetHeader`. */
  readonly children: ReactNode;
}

/** A sheet as tall as its content, open while it is mounted. */
export function ModalSheet({
  label,
  maxHeight,
  onClose,
  children,
}: ModalSheetProps): ReactNode {
  const insets = useContentInsets();
  return (
    <ScreenOverlay label={label} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={motion.sheetSpring}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </ScreenOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grabber: {
    alignSelf: 'center',
    backgroundColor: colors.progressTrack,
    borderRadius: radii.full,
    height: GRABBER_HEIGHT,
    marginVertical: spacing.small,
    width: GRABBER_WIDTH,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'space-between',
    paddingBottom: spacing.medium,
  },
}));

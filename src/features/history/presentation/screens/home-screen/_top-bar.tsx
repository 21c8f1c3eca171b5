import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import Stamp from 'lucide-react-native/icons/stamp';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { useNoticeStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { useContentInsets } from '@/core/react/use-content-insets';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';
import { getLine } from '@/features/lines/domain/line-catalog';
import { LinePicker } from '@/features/lines/presentation/line-picker';
import { usePreferenceStore } from '@/features/preferences/presentation/preference-context';

const RING_SIZE = 20;
const RING_WIDTH = 5.5;
/** The bar's height is fixed, and two buttons share its width. */
const MAX_NAME_FONT_SCALE = 1.3;

interface TopBarProps {
  readonly lineId: LineId;
  readonly isLineLocked: boolean;
}

export function TopBar({ lineId, isLineLocked }: TopBarProps): ReactNode {
  const styles = useStyles();
  const { text, getName } = useTranslation();
  const insets = useContentInsets();
  const showHint = useNoticeStore((state) => state.showHint);
  const setPreference = usePreferenceStore((state) => state.setPreference);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { runAction: selectLine } = useAsyncAction((selectedLineId: LineId) => {
    setIsPickerOpen(false);
    return setPreference('activeLineId', selectedLineId);
  });
  const lineName = getName(getLine(lineId));

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Touchable
        aria-label={
          isLineLocked
            ? text.home.formatLockedLine(lineName)
            : text.home.formatChangeLine(lineName)
        }
        onPress={() =>
          isLineLocked ? showHint(text.home.lineLocked) : setIsPickerOpen(true)
        }
        style={styles.lineButton}
      >
        <FrostedPanel radius={radii.full} style={styles.linePanel}>
          <View style={styles.ring} />
          <Text
            variant="bodyLargeStrong"
            isSingleLine
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            style={styles.lineName}
          >
            {lineName}
          </Text>
          <Icon
            icon={isLineLocked ? Lock : ChevronDown}
            color="textSecondary"
          />
        </FrostedPanel>
      </Touchable>
      <IconButton
        icon={Stamp}
        label={text.home.openCollection}
        variant="floating"
        onPress={() => router.navigate(paths.stampCollection)}
      />
      <IconButton
        icon={Settings}
        label={text.home.settings}
        variant="floating"
        onPress={() => router.navigate(paths.settings)}
      />
      {isPickerOpen && (
        <LinePicker
          activeLineId={lineId}
          onSelect={selectLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.large,
    zIndex: 1,
  },
  lineButton: { flex: 1 },
  linePanel: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    height: sizes.iconButton,
    paddingHorizontal: spacing.medium,
  },
  ring: {
    borderColor: colors.line,
    borderRadius: radii.full,
    borderWidth: RING_WIDTH,
    height: RING_SIZE,
    width: RING_SIZE,
  },
  lineName: { flex: 1 },
}));

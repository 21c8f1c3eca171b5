import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { useRecorderCommand } from './_use-recorder-command';

/** The four labels share one row, and should stay the same size. */
const MAX_LABEL_FONT_SCALE = 1.25;

interface ActionButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly isPrimary?: boolean;
  readonly onPress: () => void;
}

function ActionButton({
  icon,
  label,
  isPrimary = false,
  onPress,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'textOnAccent' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primaryButton]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="labelMediumStrong"
        color={color}
        isSingleLine
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface WalkActionsProps {
  readonly isPaused: boolean;
  readonly onFinish: () => void;
}

export function WalkActions({
  isPaused,
  onFinish,
}: WalkActionsProps): ReactNode {
  const styles = useStyles();
  const { map } = useTranslation().text.walk;
  const runCommand = useRecorderCommand();

  return (
    <View style={styles.actions}>
      <ActionButton
        icon={Camera}
        label={map.camera}
        isPrimary={!isPaused}
        onPress={() => router.navigate(paths.camera)}
      />
      <ActionButton
        icon={Stamp}
        label={map.stamps}
        onPress={() => router.navigate(paths.stampBook)}
      />
      <ActionButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? map.resume : map.pause}
        isPrimary={isPaused}
        onPress={() =>
          runCommand((recorder) =>
            isPaused ? recorder.resumeWalk() : recorder.pauseWalk()
          )
        }
      />
      <ActionButton icon={Flag} label={map.finish} onPress={onFinish} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.xLarge,
  },
  button: {
    alignItems: 'center',
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.button,
    flex: 1,
    gap: spacing.xSmall,
    justifyContent: 'center',
    minHeight: sizes.row,
    padding: spacing.xSmall,
  },
  primaryButton: { backgroundColor: colors.accent },
}));

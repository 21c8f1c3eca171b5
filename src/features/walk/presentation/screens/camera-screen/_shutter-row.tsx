import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { IconButton } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';
import type { ViewfinderProps } from '@/features/photos/presentation/viewfinder-contract';

const SHUTTER_DISC_SIZE = 64;

type Facing = ViewfinderProps['facing'];

interface ShutterRowProps {
  readonly facing: Facing;
  readonly isDisabled: boolean;
  readonly onCapture: () => void;
  readonly onFacingChange: (facing: Facing) => void;
}

export function ShutterRow({
  facing,
  isDisabled,
  onCapture,
  onFacingChange,
}: ShutterRowProps): ReactNode {
  const styles = useStyles();
  const { camera } = useTranslation().text.photos;
  const otherFacing = facing === 'back' ? 'front' : 'back';

  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <Touchable
        aria-label={camera.shutter}
        disabled={isDisabled}
        onPress={onCapture}
      >
        <FrostedPanel radius={radii.full} style={styles.ring}>
          <View style={styles.disc} />
        </FrostedPanel>
      </Touchable>
      <View style={styles.side}>
        <IconButton
          icon={SwitchCamera}
          label={camera.switchTo[otherFacing]}
          variant="floating"
          isDisabled={isDisabled}
          onPress={() => onFacingChange(otherFacing)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.large,
  },
  side: { alignItems: 'center', flex: 1 },
  ring: { padding: spacing.small },
  disc: {
    backgroundColor: colors.white,
    borderRadius: radii.full,
    height: SHUTTER_DISC_SIZE,
    width: SHUTTER_DISC_SIZE,
  },
}));

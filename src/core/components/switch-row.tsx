import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from '../theme/create-themed-styles';
import { motion, radii, spacing } from '../theme/tokens';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly detail?: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because a bare one is below 44 points. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: motion.fadeMs,
  } as const;

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.controlBorder,
    borderRadius: radii.full,
    padding: spacing.xxSmall,
    paddingRight: spacing.xxSmall + THUMB_TRAVEL,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    backgroundColor: colors.textOnAccent,
    borderRadius: radii.full,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));

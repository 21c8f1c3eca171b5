import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { Overlay } from '@/core/components/overlay';
import { ThemeScope } from '@/core/theme/theme-scope';
import { schemeColors, spacing } from '@/core/theme/tokens';

import { ClockText } from './clock-text';
import { formatLongDate, formatTime } from './formatters';
import { NotificationList } from './notification-list';
import type { SimulatorProps } from './simulator-props';

const NOTIFICATION_COUNT = 3;

/** Covers the app while the simulated screen is off. */
export function LockScreen({ simulator }: SimulatorProps): ReactNode {
  const isScreenOn = useStore(simulator.device, (state) => state.isForeground);
  const turnScreenOn = (): void => simulator.setScreenOn(true);
  if (isScreenOn) return null;

  return (
    <Overlay label="Lock screen" onClose={turnScreenOn}>
      <ThemeScope scheme="dark">
        <View style={styles.screen}>
          <View style={styles.clock}>
            <ClockText simulator={simulator} format={formatLongDate} />
            <ClockText
              simulator={simulator}
              format={formatTime}
              variant="displayLarge"
            />
          </View>
          <NotificationList
            simulator={simulator}
            maxCount={NOTIFICATION_COUNT}
          />
          <Button label="Unlock" variant="secondary" onPress={turnScreenOn} />
        </View>
      </ThemeScope>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: {
    backgroundColor: schemeColors.dark.background,
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.large,
    paddingVertical: 2 * spacing.section,
  },
  clock: { alignItems: 'center' },
});

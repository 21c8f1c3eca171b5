import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { Overlay } from '@/core/components/overlay';
import { Scrim } from '@/core/components/scrim';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { SimulatorPanel } from './simulator-panel';
import type { SimulatorProps } from './simulator-props';

/** A handle in the screen's side margin, which opens the panel as a sheet. */
export function SimulatorDrawer({ simulator }: SimulatorProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);

  // Starting to walk and tapping a notification both bring the app into view.
  useEffect(() => {
    const subscriptions = [
      simulator.store.subscribe(({ destination }, previous) => {
        if (destination && !previous.destination) setIsOpen(false);
      }),
      simulator.device.subscribe(({ notificationTapCount }, previous) => {
        if (notificationTapCount > previous.notificationTapCount) {
          setIsOpen(false);
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [simulator]);

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Open the simulator"
        testID="simulator-handle"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon icon={ChevronLeft} size="small" color="surface" />
      </Touchable>
    );
  }

  return (
    <Overlay label="Simulator" onClose={closeDrawer}>
      <SafeAreaProvider>
        <Scrim onPress={closeDrawer} />
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <SimulatorPanel simulator={simulator} />
          <Button
            label="Back to the app"
            variant="plain"
            onPress={closeDrawer}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
    borderBottomLeftRadius: radii.small,
    borderTopLeftRadius: radii.small,
    height: sizes.button,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: '36%',
    width: spacing.large,
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    height: '78%',
    marginTop: 'auto',
  },
}));

import { type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import { SimulatorPanel } from '../simulator/panel/simulator-panel';
import { SimulatorTheme } from '../simulator/panel/simulator-theme';
import { PhoneFrame } from './phone-frame';
import { SIMULATOR_READY_EVENT } from './preview-window';

const MAX_HEIGHT = 890;
const PANEL_WIDTH = 400;

function subscribeToSimulator(listener: () => void): () => void {
  window.addEventListener(SIMULATOR_READY_EVENT, listener);
  return () => window.removeEventListener(SIMULATOR_READY_EVENT, listener);
}

function WideLayout(): ReactNode {
  const styles = useStyles();
  const simulator = useSyncExternalStore(
    subscribeToSimulator,
    () => window.simulator
  );

  return (
    <View style={styles.page}>
      <View style={styles.row}>
        <PhoneFrame simulator={simulator} />
        <View style={styles.panel}>
          {simulator && <SimulatorPanel simulator={simulator} />}
        </View>
      </View>
    </View>
  );
}

/** The app runs in the frame alone, since a browser allows one connection. */
export function WidePreview(): ReactNode {
  return (
    <SimulatorTheme>
      <WideLayout />
    </SimulatorTheme>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  page: {
    alignItems: 'center',
    backgroundColor: colors.background,
    flex: 1,
    justifyContent: 'center',
    padding: spacing.medium,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.section,
    maxHeight: MAX_HEIGHT,
  },
  panel: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.panel,
    overflow: 'hidden',
    width: PANEL_WIDTH,
  },
}));

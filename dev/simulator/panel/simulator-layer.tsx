import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockScreen } from './lock-screen';
import { SimulatorDrawer } from './simulator-drawer';
import type { SimulatorProps } from './simulator-props';
import { SimulatorTheme } from './simulator-theme';

interface SimulatorLayerProps extends SimulatorProps {
  /** False when the panel is shown beside the app. */
  readonly hasDrawer: boolean;
  readonly children: ReactNode;
}

/** The parts of the simulator that share the app's screen. */
export function SimulatorLayer({
  simulator,
  hasDrawer,
  children,
}: SimulatorLayerProps): ReactNode {
  return (
    <View style={styles.root}>
      {children}
      <SimulatorTheme>
        {hasDrawer && <SimulatorDrawer simulator={simulator} />}
        <LockScreen simulator={simulator} />
      </SimulatorTheme>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

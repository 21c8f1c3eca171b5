import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface OverlayProps {
  readonly label: string;
  /** Called for Android's back button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/**
 * A layer above the whole screen, open while it is mounted. iOS presents one
 * at a time, so a screen must not mount two.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      aria-label={label}
      animationType="none"
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={styles.root}
        onAccessibilityEscape={onClose}
      >
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

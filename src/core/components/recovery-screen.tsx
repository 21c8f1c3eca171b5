import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../i18n/translation-context';
import { useTheme } from '../theme/theme-scope';
import { StateMessage } from './state-message';

/** Replaces the routes after a render error. Recording does not depend on them. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { text } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.surface, flex: 1 }}>
      <StateMessage
        icon={LifeBuoy}
        title={text.common.recoveryTitle}
        message={text.common.recoveryMessage}
        actions={[{ label: text.common.tryAgain, onPress: () => void retry() }]}
      />
    </View>
  );
}

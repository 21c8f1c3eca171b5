import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/core/components/screen';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useContentInsets } from '@/core/react/use-content-insets';
import { ThemeScope } from '@/core/theme/theme-scope';
import { FloatingControls } from '@/features/photos/presentation/floating-controls';

interface CameraFrameProps {
  /** Fills the screen behind the controls. */
  readonly background?: ReactNode;
  readonly trailingControl?: ReactNode;
  readonly children: ReactNode;
}

/** The camera's screen, dark in both schemes, with its close button. */
export function CameraFrame({
  background,
  trailingControl,
  children,
}: CameraFrameProps): ReactNode {
  const { text } = useTranslation();
  const { bottom } = useContentInsets();

  return (
    <ThemeScope scheme="dark">
      <Screen background="black">
        {background}
        <FloatingControls
          closeLabel={text.photos.camera.close}
          onClose={navigateBack}
        >
          {trailingControl}
        </FloatingControls>
        <View style={[styles.content, { paddingBottom: bottom }]}>
          {children}
        </View>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'flex-end' },
});

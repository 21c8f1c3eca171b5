import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { Button, type ButtonProps } from '@/core/components/button';
import { Screen } from '@/core/components/screen';
import { SheetSurface } from '@/core/components/sheet-chrome';
import { useContentInsets } from '@/core/react/use-content-insets';
import { ThemeScope, useTheme } from '@/core/theme/theme-scope';
import { radii, spacing } from '@/core/theme/tokens';

import type { PhotoDraft } from '../domain/photo';
import { PhotoImage } from './photo-image';

interface PhotoFormProps {
  readonly photo: Pick<PhotoDraft, 'filePath' | 'width' | 'height'>;
  readonly controls: ReactNode;
  readonly submitButton: ButtonProps;
  readonly children: ReactNode;
}

/**
 * A photo above a sheet of fields. The keyboard first shrinks the photo, then
 * makes the fields scroll. The submit button always stays above it.
 */
export function PhotoForm({
  photo,
  controls,
  submitButton,
  children,
}: PhotoFormProps): ReactNode {
  const { scheme } = useTheme();
  const insets = useContentInsets();
  const isLandscape = photo.width > photo.height;
  // A portrait photo extends behind the status bar and the sheet's corners.
  const imageEdges = isLandscape
    ? { top: insets.top }
    : { bottom: -radii.sheet };

  return (
    <ThemeScope scheme="dark">
      <Screen background="black">
        <ThemeScope scheme={scheme}>
          {/* Android also needs padding: an edge-to-edge window is not resized. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={spacing.medium - insets.bottom}
            style={styles.root}
          >
            <View style={styles.photo}>
              <View style={[StyleSheet.absoluteFill, imageEdges]}>
                <PhotoImage
                  filePath={photo.filePath}
                  contentFit={isLandscape ? 'contain' : 'cover'}
                />
              </View>
              {controls}
            </View>
            <SheetSurface
              style={[styles.sheet, { paddingBottom: insets.bottom }]}
            >
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.fields}
              >
                {children}
              </ScrollView>
              <Button {...submitButton} style={styles.submit} />
            </SheetSurface>
          </KeyboardAvoidingView>
        </ThemeScope>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  photo: { flexGrow: 1 },
  sheet: { flexShrink: 1, paddingTop: spacing.xLarge },
  fields: { gap: spacing.medium, paddingHorizontal: spacing.xLarge },
  submit: { marginHorizontal: spacing.xLarge, marginTop: spacing.medium },
});

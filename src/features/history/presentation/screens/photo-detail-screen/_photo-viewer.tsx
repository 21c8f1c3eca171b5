import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { Screen } from '@/core/components/screen';
import { ScreenOverlay } from '@/core/components/screen-overlay';
import { useTranslation } from '@/core/i18n/translation-context';
import { ThemeScope } from '@/core/theme/theme-scope';
import type { Photo } from '@/features/photos/domain/photo';
import { FloatingControls } from '@/features/photos/presentation/floating-controls';
import { PhotoImage } from '@/features/photos/presentation/photo-image';

const MAX_SCALE = 4;

interface PhotoViewerProps {
  readonly photo: Photo;
  readonly onClose: () => void;
}

/** The whole photo on black. A pinch or a double tap zooms. */
export function PhotoViewer({ photo, onClose }: PhotoViewerProps): ReactNode {
  const { text } = useTranslation();
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());

  return (
    <ScreenOverlay label={text.photos.detail.title} onClose={onClose}>
      <ThemeScope scheme="dark">
        <Screen background="black">
          <View style={styles.viewport}>
            <ResumableZoom extendGestures maxScale={MAX_SCALE}>
              <View style={size}>
                <PhotoImage filePath={photo.filePath} isDownscaled={false} />
              </View>
            </ResumableZoom>
          </View>
          <FloatingControls closeLabel={text.common.close} onClose={onClose} />
        </Screen>
      </ThemeScope>
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});

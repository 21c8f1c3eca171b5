import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { radii, spacing } from '@/core/theme/tokens';
import type { Photo } from '@/features/photos/domain/photo';
import {
  MissingFilePlaceholder,
  PhotoImage,
} from '@/features/photos/presentation/photo-image';

import { PhotoViewer } from './_photo-viewer';

/** Of the window. It leaves the comment visible below a portrait photo. */
const MAX_HEIGHT_FRACTION = 0.56;
const PLACEHOLDER_HEIGHT = 220;

interface PhotoPreviewProps {
  readonly photo: Photo;
  readonly isFileMissing: boolean;
  readonly onError: () => void;
}

export function PhotoPreview({
  photo,
  isFileMissing,
  onError,
}: PhotoPreviewProps): ReactNode {
  const { detail } = useTranslation().text.photos;
  const windowSize = useWindowDimensions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const height = Math.min(
    ((windowSize.width - 2 * spacing.xLarge) * photo.height) / photo.width,
    windowSize.height * MAX_HEIGHT_FRACTION
  );

  if (isFileMissing) {
    return (
      <View style={[styles.frame, { height: PLACEHOLDER_HEIGHT }]}>
        <MissingFilePlaceholder />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={detail.viewFullScreen}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { height }]}
      >
        <PhotoImage
          filePath={photo.filePath}
          contentFit="cover"
          onError={onError}
        />

        <FrostedPanel radius={radii.full} style={styles.badge}>
          <Icon icon={Maximize} size="small" />
        </FrostedPanel>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photo={photo} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'flex-end',
    borderRadius: radii.panel,
    justifyContent: 'flex-end',
    marginBottom: spacing.xSmall,
    overflow: 'hidden',
  },
  badge: { margin: spacing.medium, padding: spacing.small },
});

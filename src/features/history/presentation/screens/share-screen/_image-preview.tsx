import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PendingStateView } from '@/core/components/pending-state-view';
import type { SharedFile } from '@/core/core-services';
import type { LoadState } from '@/core/errors/load-state';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import { SHARE_CARD_SIZE } from '../../../domain/share-layout';

const ASPECT_RATIO = SHARE_CARD_SIZE.width / SHARE_CARD_SIZE.height;
/** The header, both buttons and their notes, which stay visible on a short phone. */
const CONTROLS_HEIGHT = 360;

interface ImagePreviewProps {
  readonly state: LoadState<SharedFile>;
  readonly onRetry: () => void;
}

/** Shows the file that will be shared. */
export function ImagePreview({ state, onRetry }: ImagePreviewProps): ReactNode {
  const styles = useStyles();
  const { share } = useTranslation().text.history;
  const window = useWindowDimensions();
  const width = Math.min(
    window.width - 2 * spacing.xLarge,
    (window.height - CONTROLS_HEIGHT) * ASPECT_RATIO
  );

  if (state.status === 'failed')
    return <PendingStateView state={state} onRetry={onRetry} />;
  return (
    <View style={styles.stage}>
      <View style={[styles.frame, { width }]}>
        {state.status === 'loading' ? (
          <PendingStateView state={state} onRetry={onRetry} />
        ) : (
          <Image
            source={{ uri: state.value.uri }}
            accessible
            accessibilityLabel={share.previewLabel}
            // Every capture of a walk has the same URI.
            cachePolicy="none"
            style={styles.image}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  stage: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  frame: {
    aspectRatio: ASPECT_RATIO,
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.thumbnail,
    boxShadow: shadows.panel,
  },
  image: { ...StyleSheet.absoluteFill, borderRadius: radii.thumbnail },
}));

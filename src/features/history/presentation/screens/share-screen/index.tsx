import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/core/components/button';
import { ScreenHeader } from '@/core/components/screen-header';
import { Text } from '@/core/components/text';
import type { SharedFile } from '@/core/core-services';
import type { LoadState } from '@/core/errors/load-state';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { useContentInsets } from '@/core/react/use-content-insets';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { spacing } from '@/core/theme/tokens';

import { useHistoryDependencies } from '../../history-context';
import { type WalkContentProps, WalkRoute } from '../../walk-route';
import { CardCapture } from './_card-capture';
import { ImagePreview } from './_image-preview';

const LOADING_STATE = { status: 'loading' } as const;

function ShareContent({ result }: WalkContentProps): ReactNode {
  const styles = useStyles();
  const translation = useTranslation();
  const { share } = translation.text.history;
  const { bottom } = useContentInsets();
  const { shareFile, writeGpxFile } = useHistoryDependencies();
  const [imageState, setImageState] =
    useState<LoadState<SharedFile>>(LOADING_STATE);

  const imageAction = useAsyncAction(shareFile);
  const gpxAction = useAsyncAction(() =>
    writeGpxFile(result.walk.id, translation).andThen(shareFile)
  );

  return (
    <View style={styles.stack}>
      {imageState.status === 'loading' && (
        <CardCapture history={result} onSettled={setImageState} />
      )}
      <View style={styles.page}>
        <ScreenHeader isCompact title={share.title} />
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
        >
          <ImagePreview
            state={imageState}
            onRetry={() => setImageState(LOADING_STATE)}
          />
          {imageState.status !== 'failed' && (
            <View style={styles.option}>
              <Button
                icon={Share}
                label={share.imageButton}
                isBusy={imageAction.isRunning}
                isDisabled={
                  imageState.status !== 'loaded' || gpxAction.isRunning
                }
                onPress={() => {
                  if (imageState.status === 'loaded')
                    imageAction.runAction(imageState.value);
                }}
              />
              <Text variant="labelMedium" color="textSecondary" align="center">
                {share.imageNote}
              </Text>
            </View>
          )}
          <View style={styles.option}>
            <Button
              variant="secondary"
              icon={Route}
              label={share.gpxButton}
              isBusy={gpxAction.isRunning}
              isDisabled={imageAction.isRunning}
              onPress={() => gpxAction.runAction()}
            />
            <Text variant="labelMedium" color="textSecondary" align="center">
              {share.gpxNote}
            </Text>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

/** The image holds text, so a change of language captures it again. */
export function ShareScreen(): ReactNode {
  const { language } = useTranslation();
  return <WalkRoute key={language} Content={ShareContent} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flex: 1, overflow: 'hidden' },
  // Opaque, because it covers the card that is being captured.
  page: { backgroundColor: colors.surface, flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xLarge,
    paddingTop: spacing.small,
  },
  option: { gap: spacing.small, paddingHorizontal: spacing.xLarge },
}));

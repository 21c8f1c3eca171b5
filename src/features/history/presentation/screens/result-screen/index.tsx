import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { ScreenHeader } from '@/core/components/screen-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';

import {
  getResultItemKey,
  listResultItems,
} from '../../../domain/result-items';
import { formatWalkDateRange } from '../../format-walk-date-range';
import { type WalkContentProps, WalkRoute } from '../../walk-route';
import { Actions } from './_actions';
import { ResultItemView } from './_result-item-view';
import { Summary } from './_summary';

function ResultContent({ result, photos }: WalkContentProps): ReactNode {
  const translation = useTranslation();
  const { text, formatLongDate } = translation;
  const { walk } = result;
  const items = useMemo(
    () => listResultItems(result, photos),
    [photos, result]
  );
  const openShareScreen = (): void => router.navigate(paths.getShare(walk.id));

  return (
    <>
      <ScreenHeader
        isCompact
        title={
          formatWalkDateRange(walk, translation) ??
          formatLongDate(walk.startedAtMs)
        }
        action={
          <IconButton
            icon={Share}
            label={text.history.share.title}
            onPress={openShareScreen}
          />
        }
      />
      <FlashList
        testID="result-list"
        data={items}
        keyExtractor={getResultItemKey}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <ResultItemView item={item} result={result} />
        )}
        ListHeaderComponent={<Summary result={result} photos={photos} />}
        ListFooterComponent={
          <Actions
            walk={walk}
            photoCount={photos.length}
            onShare={openShareScreen}
          />
        }
      />
    </>
  );
}

export function ResultScreen(): ReactNode {
  return <WalkRoute Content={ResultContent} />;
}

import { type ReactNode, useCallback, useState } from 'react';

import { PendingStateView } from '@/core/components/pending-state-view';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { useFocusedQuery } from '@/core/react/use-focused-query';
import { ThemeScope } from '@/core/theme/theme-scope';
import type { LineId } from '@/features/lines/domain/line';
import { usePreferenceStore } from '@/features/preferences/presentation/preference-context';

import { listCollectedStamps } from '../../../data/stamp-collection';
import { LineCollection } from './_line-collection';
import { LineTabs } from './_line-tabs';

export function StampCollectionScreen(): ReactNode {
  const { text } = useTranslation();
  const { database } = useCore();
  const activeLineId = usePreferenceStore((state) => state.activeLineId);
  const [selectedLineId, setSelectedLineId] = useState<LineId>();
  const lineId = selectedLineId ?? activeLineId;
  const { state, reloadQuery } = useFocusedQuery(
    useCallback(() => database.read(listCollectedStamps), [database])
  );

  return (
    <ThemeScope scheme="paper" lineId={lineId}>
      <Screen>
        <ScreenHeader title={text.home.collectionTitle} />
        <LineTabs selectedLineId={lineId} onSelect={setSelectedLineId} />
        {state.status === 'loaded' ? (
          <LineCollection key={lineId} lineId={lineId} stamps={state.value} />
        ) : (
          <PendingStateView state={state} onRetry={reloadQuery} />
        )}
      </Screen>
    </ThemeScope>
  );
}

import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { PendingStateView } from '@/core/components/pending-state-view';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { usePreferenceStore } from '@/features/preferences/presentation/preference-context';

import { useWalkDependencies, useWalkStore } from '../../walk-context';
import { SetupForm } from './_setup-form';

export function StartSetupScreen(): ReactNode {
  const { text } = useTranslation();
  const { walkStore } = useWalkDependencies();
  const state = useWalkStore((storeState) => storeState);
  const lineId = usePreferenceStore(({ activeLineId, isLoaded }) =>
    isLoaded ? activeLineId : null
  );

  return (
    <Screen>
      <ScreenHeader title={text.walk.setup.title} />
      {lineId === null ||
      state.status === 'loading' ||
      state.status === 'failed' ? (
        <PendingStateView
          state={state.status === 'failed' ? state : { status: 'loading' }}
          onRetry={() => void walkStore.refreshWalk()}
        />
      ) : (
        <SetupForm key={lineId} lineId={lineId} />
      )}
      {/* After Begin, and for a walk that was already in progress. */}
      {state.status === 'loaded' && <Redirect href={paths.walkMap} />}
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { PendingStateView } from '@/core/components/pending-state-view';
import { Screen } from '@/core/components/screen';
import { ThemeScope } from '@/core/theme/theme-scope';
import { usePreferenceStore } from '@/features/preferences/presentation/preference-context';
import {
  useWalkDependencies,
  useWalkStore,
} from '@/features/walk/presentation/walk-context';
import { selectCurrentWalk } from '@/features/walk/presentation/walk-store';

import { TopBar } from './_top-bar';
import { usePastWalks } from './_use-past-walks';
import { WalkList } from './_walk-list';

export function HomeScreen(): ReactNode {
  const { walkStore } = useWalkDependencies();
  const activeLineId = usePreferenceStore((state) => state.activeLineId);
  const arePreferencesLoaded = usePreferenceStore((state) => state.isLoaded);
  const walkLineId = useWalkStore((state) => selectCurrentWalk(state)?.lineId);
  const pendingWalkState = useWalkStore((state) =>
    state.status === 'loading' || state.status === 'failed' ? state : null
  );
  const { state, reloadQuery, loadMoreWalks } = usePastWalks();
  const lineId = walkLineId ?? activeLineId;
  const hasCurrentWalk = walkLineId !== undefined;

  function retryLoading(): void {
    void walkStore.refreshWalk();
    reloadQuery();
  }

  function renderContent(): ReactNode {
    if (pendingWalkState !== null) {
      return (
        <PendingStateView state={pendingWalkState} onRetry={retryLoading} />
      );
    }
    if (state.status !== 'loaded') {
      return <PendingStateView state={state} onRetry={retryLoading} />;
    }
    return (
      <WalkList
        lineId={lineId}
        hasCurrentWalk={hasCurrentWalk}
        pastWalks={state.value}
        onEndReached={loadMoreWalks}
      />
    );
  }

  return (
    <ThemeScope lineId={lineId}>
      <Screen background="background">
        {arePreferencesLoaded && (
          <>
            <TopBar lineId={lineId} isLineLocked={hasCurrentWalk} />
            {renderContent()}
          </>
        )}
      </Screen>
    </ThemeScope>
  );
}

import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';

import { PendingStateView } from '@/core/components/pending-state-view';
import { StateMessage } from '@/core/components/state-message';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';

import { useWalkDependencies } from './walk-context';
import type { WalkStoreState } from './walk-store';

/** Fills a screen while the walk is loading, failed to load or is absent. */
export function NoWalkView({
  state,
}: {
  readonly state: Exclude<WalkStoreState, { status: 'loaded' }>;
}): ReactNode {
  const { text } = useTranslation();
  const { walkStore } = useWalkDependencies();

  if (state.status !== 'empty') {
    return (
      <PendingStateView
        state={state}
        onRetry={() => void walkStore.refreshWalk()}
      />
    );
  }
  return (
    <StateMessage
      icon={Footprints}
      title={text.walk.noWalkTitle}
      message={text.walk.noWalkMessage}
      actions={[
        {
          label: text.walk.startWalk,
          onPress: () => router.replace(paths.startSetup),
        },
      ]}
    />
  );
}

import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { paths } from '@/core/navigation/paths';
import { ThemeScope } from '@/core/theme/theme-scope';

import { NoWalkView } from '../../no-walk-view';
import { useWalkStore } from '../../walk-context';
import { WalkView } from './_walk-view';

export function WalkMapScreen(): ReactNode {
  const state = useWalkStore((storeState) => storeState);

  if (state.status === 'loaded') {
    return (
      <ThemeScope lineId={state.walk.lineId}>
        <Screen background="mapLand">
          <WalkView key={state.walk.id} snapshot={state} />
        </Screen>
      </ThemeScope>
    );
  }
  if (state.status === 'empty' && state.endedWalkId !== null) {
    return <Redirect href={paths.getResult(state.endedWalkId)} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <NoWalkView state={state} />
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { ThemeScope } from '@/core/theme/theme-scope';

import { NoWalkView } from '../../no-walk-view';
import { useWalkStore } from '../../walk-context';
import { StampPage } from './_stamp-page';

export function StampBookScreen(): ReactNode {
  const { text } = useTranslation();
  const state = useWalkStore((storeState) => storeState);

  return (
    <ThemeScope scheme="paper">
      <Screen>
        <ScreenHeader title={text.walk.stampBookTitle} />
        {state.status === 'loaded' ? (
          <StampPage walk={state.walk} arrivals={state.arrivals} />
        ) : (
          <NoWalkView state={state} />
        )}
      </Screen>
    </ThemeScope>
  );
}

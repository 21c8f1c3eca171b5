import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { PendingStateView } from '@/core/components/pending-state-view';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import type { LoadState } from '@/core/errors/load-state';
import { useTranslation } from '@/core/i18n/translation-context';
import { ThemeScope } from '@/core/theme/theme-scope';
import type { Photo } from '@/features/photos/domain/photo';
import { useWalkPhotos } from '@/features/photos/presentation/use-walk-photos';

import type { WalkResult } from '../data/walk-result-query';
import { useWalkResult } from './use-walk-result';

export interface WalkContentProps {
  readonly result: WalkResult;
  readonly photos: readonly Photo[];
}

interface WalkRouteProps {
  readonly Content: ComponentType<WalkContentProps>;
}

interface WalkLoaderProps extends WalkRouteProps {
  readonly walkId: string;
  readonly onRetry: () => void;
}

function WalkLoader({ Content, walkId, onRetry }: WalkLoaderProps): ReactNode {
  const { history } = useTranslation().text;
  const resultState = useWalkResult(walkId);
  const photoState = useWalkPhotos(walkId);

  function renderPendingState(
    state: Exclude<LoadState<unknown>, { status: 'loaded' }>
  ): ReactNode {
    return (
      <Screen>
        <ScreenHeader />
        <PendingStateView state={state} onRetry={onRetry} />
      </Screen>
    );
  }

  if (resultState.status !== 'loaded') return renderPendingState(resultState);
  if (photoState.status !== 'loaded') return renderPendingState(photoState);
  if (resultState.value === null) {
    return (
      <NotFoundScreen
        title={history.notFoundTitle}
        message={history.notFoundMessage}
      />
    );
  }
  return (
    <ThemeScope lineId={resultState.value.walk.lineId}>
      <Screen>
        <Content result={resultState.value} photos={photoState.value} />
      </Screen>
    </ThemeScope>
  );
}

/** Loads the route's walk, then renders `Content` in the colours of its line. */
export function WalkRoute({ Content }: WalkRouteProps): ReactNode {
  const { walkId } = useLocalSearchParams<{ walkId: string }>();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <WalkLoader
      key={`${walkId} ${retryCount}`}
      Content={Content}
      walkId={walkId}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

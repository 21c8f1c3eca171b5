import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { PendingStateView } from '@/core/components/pending-state-view';
import { StateMessage } from '@/core/components/state-message';
import { type LoadState, toLoadState } from '@/core/errors/load-state';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateHome } from '@/core/navigation/navigate-back';
import { useCore } from '@/core/react/core-context';

import { findCurrentWalk } from '../../../data/walk-table';
import type { CurrentWalk } from '../../../domain/walk';
import { CameraFrame } from './_camera-frame';
import { CaptureFlow } from './_capture-flow';

export function CameraScreen(): ReactNode {
  const { database } = useCore();
  const { text } = useTranslation();
  const [state, setState] = useState<LoadState<CurrentWalk | null>>({
    status: 'loading',
  });

  // Read once, so that a walk that finishes meanwhile still gets the photo.
  const loadWalk = useCallback(() => {
    void database
      .read(findCurrentWalk)
      .then((result) => setState(toLoadState(result)));
  }, [database]);
  useEffect(loadWalk, [loadWalk]);

  if (state.status !== 'loaded') {
    return (
      <CameraFrame>
        <PendingStateView state={state} onRetry={loadWalk} />
      </CameraFrame>
    );
  }
  if (state.value === null) {
    return (
      <CameraFrame>
        <StateMessage
          icon={Footprints}
          title={text.photos.camera.noWalkTitle}
          message={text.photos.camera.noWalkMessage}
          actions={[{ label: text.common.goHome, onPress: navigateHome }]}
        />
      </CameraFrame>
    );
  }
  return <CaptureFlow initialWalk={state.value} />;
}

import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SharedFile } from '@/core/core-services';
import { type LoadState, toLoadState } from '@/core/errors/load-state';
import { ThemeScope } from '@/core/theme/theme-scope';

import type { WalkHistory } from '../../../domain/walk-history';
import { useHistoryDependencies } from '../../history-context';
import { ShareCard } from './_share-card';

const STAMP_LOAD_TIMEOUT_MS = 15_000;

interface CardCaptureProps {
  readonly history: WalkHistory;
  /** Its identity must be stable. */
  readonly onSettled: (state: LoadState<SharedFile>) => void;
}

/** Mounts the card at its full size, and captures it once every stamp has loaded. */
export function CardCapture({
  history: latestHistory,
  onSettled,
}: CardCaptureProps): ReactNode {
  const { writeImageFile } = useHistoryDependencies();
  // Fixed at mount: a walk in progress must not change during the capture.
  const [history] = useState(latestHistory);
  const { walk } = history;
  const cardRef = useRef<View>(null);
  const [loadedStationIds, setLoadedStationIds] = useState<readonly string[]>(
    []
  );
  const isReady = walk.stampedStationIds.every((stationId) =>
    loadedStationIds.includes(stationId)
  );

  useEffect(() => {
    if (isReady && cardRef.current !== null) {
      void writeImageFile(walk, cardRef.current).then((result) =>
        onSettled(toLoadState(result))
      );
      return undefined;
    }
    const timer = setTimeout(
      () =>
        onSettled({ status: 'failed', failure: { code: 'shareImageFailed' } }),
      STAMP_LOAD_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [isReady, onSettled, walk, writeImageFile]);

  return (
    // Android would flatten a view that only lays out, leaving none to capture.
    <View ref={cardRef} aria-hidden collapsable={false} style={styles.card}>
      <ThemeScope scheme="paper">
        <ShareCard
          history={history}
          onStampLoad={(stationId) =>
            setLoadedStationIds((stationIds) => [...stationIds, stationId])
          }
        />
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { left: 0, position: 'absolute', top: 0 },
});

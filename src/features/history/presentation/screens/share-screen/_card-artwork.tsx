import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import { getStation } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';
import { StampImage } from '@/features/stamps/presentation/stamp-image';
import { getLoopProgress } from '@/features/walk/domain/walk-progress';

import { LOOP_STROKE_WIDTH } from '../../../domain/share-labels';
import { ARTWORK_SIZE, createShareLayout } from '../../../domain/share-layout';
import type { WalkHistory } from '../../../domain/walk-history';
import { CardText } from './_card-text';

/** The rest of a cell is the gap between stamps. */
const STAMP_CELL_RATIO = 0.95;

export interface CardArtworkProps {
  readonly history: WalkHistory;
  readonly onStampLoad: (stationId: string) => void;
}

/** The loop, with the collected stamps around or beside it. */
export function CardArtwork({
  history,
  onStampLoad,
}: CardArtworkProps): ReactNode {
  const { formatTime } = useTranslation();
  const { walk, arrivals } = history;
  const { loop, stamps, hasCaptions, labeledStationIds } =
    createShareLayout(walk);

  function getCaption(stationId: string): string | undefined {
    const arrival = arrivals.find(
      (candidate) => candidate.stationId === stationId
    );
    return arrival && formatTime(arrival.arrivedAtMs);
  }

  return (
    <View style={styles.artwork}>
      <View
        style={[
          styles.item,
          { left: loop.x - loop.width / 2, top: loop.y - loop.height / 2 },
        ]}
      >
        <LoopDiagram
          lineId={walk.lineId}
          width={loop.width}
          height={loop.height}
          strokeWidth={LOOP_STROKE_WIDTH}
          progress={{ ...getLoopProgress(walk), nextStationId: null }}
          labeledStationIds={labeledStationIds}
          labelSide="inside"
        />
      </View>
      {stamps.map(({ stationId, x, y, cellSize }) => {
        const size = cellSize * STAMP_CELL_RATIO;
        return (
          <View
            key={stationId}
            style={[styles.item, { left: x - size / 2, top: y - size / 2 }]}
          >
            <StampImage
              station={getStation(stationId)}
              size={size}
              onLoad={() => onStampLoad(stationId)}
            />
            {hasCaptions && (
              <CardText
                variant="labelMedium"
                color="textSecondary"
                align="center"
              >
                {getCaption(stationId)}
              </CardText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { ...ARTWORK_SIZE, alignSelf: 'center' },
  item: { gap: spacing.xSmall, position: 'absolute' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import type { WalkResult } from '../../../data/walk-result-query';
import type { ResultItem } from '../../../domain/result-items';
import { GalleryHeader, GalleryRow } from './_gallery';
import { StampSheet } from './_stamp-sheet';
import { DayRow } from './_timeline-day';
import { PhotoRow } from './_timeline-photo';
import { RemainderRow, SegmentRow } from './_timeline-segment';
import { ArrivalRow, EndRow } from './_timeline-stop';

interface ResultItemViewProps {
  readonly item: ResultItem;
  readonly result: WalkResult;
}

function renderContent({ item, result }: ResultItemViewProps): ReactNode {
  switch (item.kind) {
    case 'day':
      return <DayRow dayNumber={item.dayNumber} timeMs={item.timeMs} />;
    case 'arrival':
      return <ArrivalRow arrival={item.arrival} isClosing={item.isClosing} />;
    case 'segment':
      return <SegmentRow segment={item.segment} />;
    case 'photo':
      return <PhotoRow photo={item.photo} />;
    case 'remainder':
      return (
        <RemainderRow {...item} nextStationId={result.walk.nextStationId} />
      );
    case 'end':
      return <EndRow walk={result.walk} />;
    case 'stamps':
      return <StampSheet result={result} />;
    case 'galleryHeader':
      return <GalleryHeader photoCount={item.photoCount} />;
    case 'galleryRow':
      return <GalleryRow photos={item.photos} />;
  }
}

export function ResultItemView(props: ResultItemViewProps): ReactNode {
  return <View style={styles.item}>{renderContent(props)}</View>;
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.xLarge },
});

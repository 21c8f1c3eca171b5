import type { Photo } from '@/features/photos/domain/photo';

import { listTimelineEntries, type TimelineEntry } from './timeline';
import type { WalkHistory } from './walk-history';

export const GALLERY_COLUMN_COUNT = 3;

/** One item of Result's list, below the summary and the map. */
export type ResultItem =
  | TimelineEntry
  | { readonly kind: 'stamps' }
  | { readonly kind: 'galleryHeader'; readonly photoCount: number }
  | {
      readonly kind: 'galleryRow';
      readonly rowIndex: number;
      readonly photos: readonly Photo[];
    };

function listGalleryRows(photos: readonly Photo[]): ResultItem[] {
  const rowCount = Math.ceil(photos.length / GALLERY_COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    kind: 'galleryRow',
    rowIndex,
    photos: photos.slice(
      rowIndex * GALLERY_COLUMN_COUNT,
      (rowIndex + 1) * GALLERY_COLUMN_COUNT
    ),
  }));
}

export function listResultItems(
  history: WalkHistory,
  photos: readonly Photo[]
): ResultItem[] {
  return [
    ...listTimelineEntries(history, photos),
    { kind: 'stamps' },
    { kind: 'galleryHeader', photoCount: photos.length },
    ...listGalleryRows(photos),
  ];
}

export function getResultItemKey(item: ResultItem): string {
  switch (item.kind) {
    case 'day':
      return `day-${item.dayNumber}`;
    case 'arrival':
      return `arrival-${item.arrival.seq}`;
    case 'segment':
      return `segment-${item.segment.to.seq}`;
    case 'photo':
      return `photo-${item.photo.id}`;
    case 'galleryRow':
      return `galleryRow-${item.rowIndex}`;
    default:
      return item.kind;
  }
}

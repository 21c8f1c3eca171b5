import type { Photo } from '@/features/photos/domain/photo';
import type {
  ActiveInterval,
  Arrival,
  TrackPoint,
  Walk,
} from '@/features/walk/domain/walk';

/** A walk with its arrivals and active intervals, each in time order. */
export interface WalkHistory {
  readonly walk: Walk;
  readonly arrivals: readonly Arrival[];
  readonly intervals: readonly ActiveInterval[];
}

/** Every row of one walk, as GPX and a backup export it. */
export interface WalkContents extends WalkHistory {
  readonly points: readonly TrackPoint[];
  readonly photos: readonly Photo[];
}

import type {
  ActiveInterval,
  Arrival,
  Walk,
} from '@/features/walk/domain/walk';

/** A walk with its arrivals and active intervals, each in time order. */
export interface WalkHistory {
  readonly walk: Walk;
  readonly arrivals: readonly Arrival[];
  readonly intervals: readonly ActiveInterval[];
}

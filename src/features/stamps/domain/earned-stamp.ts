import type { Station } from '@/features/lines/domain/line';

export interface EarnedStamp {
  readonly station: Station;
  readonly arrivedAtMs: number;
  readonly isAddedByWalker: boolean;
}

import type { Station } from '@/features/lines/domain/line';

/** One station's cell in a grid of stamps. */
export interface StampSlot {
  readonly station: Station;
  readonly status: 'collected' | 'next' | 'missing';
  /** When a collected stamp was earned, formatted for display. */
  readonly caption?: string;
  readonly isAddedByWalker?: boolean;
}

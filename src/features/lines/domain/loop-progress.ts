import type { Direction } from './line';

/** How far a walk has come round its loop. */
export interface LoopProgress {
  readonly startStationId: string;
  readonly direction: Direction;
  readonly stampedStationIds: readonly string[];
  /** Null once the walk has ended. */
  readonly nextStationId: string | null;
  readonly isLoopClosed: boolean;
}

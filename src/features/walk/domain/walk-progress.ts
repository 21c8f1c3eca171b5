import type { LoopProgress } from '@/features/lines/domain/loop-progress';

import { isInProgress, type WalkRecord } from './walk';

export function getLoopProgress(walk: WalkRecord): LoopProgress {
  return {
    startStationId: walk.startStationId,
    direction: walk.direction,
    stampedStationIds: walk.stampedStationIds,
    nextStationId: isInProgress(walk) ? walk.nextStationId : null,
    isLoopClosed: walk.isLoopClosed,
  };
}

import { listArrivals } from '@/features/walk/data/arrival-table';
import { listTrackPoints } from '@/features/walk/data/track-point-table';
import { findWalk } from '@/features/walk/data/walk-table';
import type { Offer } from '@/features/walk/domain/offer';
import type { Arrival, WalkState } from '@/features/walk/domain/walk';
import { getElapsedMs } from '@/features/walk/domain/walk-clock';
import type { NotificationContent } from '@/features/walk/domain/walk-services';

import { unwrapResult } from '../tracks/unwrap-result';
import type { Replay } from './replay-track';

export interface ReplayReport {
  readonly state: WalkState;
  readonly arrivals: Pick<Arrival, 'seq' | 'stationId' | 'arrivedAtMs'>[];
  readonly nextStationId: string;
  readonly skipOfferStationId: string | null;
  readonly offerKind: Offer['kind'] | null;
  readonly distanceM: number;
  readonly movingMs: number;
  readonly elapsedMs: number;
  readonly trackPointCount: number;
  readonly notifications: NotificationContent[];
  readonly processingMs: number;
}

export function createReplayReport(replay: Replay): Promise<ReplayReport> {
  const { walkId, dependencies, device, processingMs } = replay;
  const { timeMs, notifications } = device.getState();
  return unwrapResult(
    dependencies.core.database.read(async (connection) => {
      const walk = await findWalk(connection, walkId);
      if (walk === null) throw new Error(`No walk has walkId "${walkId}"`);
      const arrivals = await listArrivals(connection, walkId);
      const points = await listTrackPoints(connection, walkId);
      const offer = walk.recording?.offer;
      return {
        state: walk.state,
        arrivals: arrivals.map(({ seq, stationId, arrivedAtMs }) => ({
          seq,
          stationId,
          arrivedAtMs,
        })),
        nextStationId: walk.nextStationId,
        skipOfferStationId:
          offer?.kind === 'skip' ? offer.visit.stationId : null,
        offerKind: offer?.kind ?? null,
        distanceM: walk.distanceM,
        movingMs: walk.movingMs,
        elapsedMs: getElapsedMs(walk, timeMs),
        trackPointCount: points.length,
        notifications: notifications.map(({ title, body }) => ({
          title,
          body,
        })),
        processingMs,
      };
    })
  );
}

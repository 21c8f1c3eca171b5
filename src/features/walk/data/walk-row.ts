import type { RecordingState } from '../domain/recording-state';
import { getArrivalCount, type Walk, type WalkRecord } from '../domain/walk';

/** The select list whose result `mapWalkRow` takes. */
export const WALK_COLUMNS = `
  id, line_id AS lineId, start_station_id AS startStationId, direction, state,
  started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs,
  paused_ms AS pausedMs, moving_ms AS movingMs, distance_m AS distanceM,
  distance_source AS distanceSource, track_distance_m AS trackDistanceM, steps,
  next_station_id AS nextStationId, stamped_station_ids AS stampedStationIds,
  is_loop_closed AS isLoopClosed, shown_arrival_count AS shownArrivalCount,
  recording_state AS recording`;

export interface WalkRow extends Omit<
  WalkRecord,
  'stampedStationIds' | 'isLoopClosed'
> {
  readonly stampedStationIds: string;
  readonly isLoopClosed: number;
  readonly shownArrivalCount: number | null;
  readonly recording: string | null;
}

export function mapWalkRow(row: WalkRow): Walk {
  const walk = {
    ...row,
    stampedStationIds: JSON.parse(row.stampedStationIds) as string[],
    isLoopClosed: row.isLoopClosed === 1,
    recording: JSON.parse(row.recording ?? 'null') as RecordingState | null,
  };
  return {
    ...walk,
    shownArrivalCount: row.shownArrivalCount ?? getArrivalCount(walk),
  };
}

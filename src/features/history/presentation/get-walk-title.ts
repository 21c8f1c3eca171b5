import type { Translation } from '@/core/i18n/translation';
import { getStation } from '@/features/lines/domain/line-catalog';
import { getLastStationId, type WalkRecord } from '@/features/walk/domain/walk';

export function getWalkTitle(
  walk: WalkRecord,
  { text, getName }: Translation
): string {
  const startName = getName(getStation(walk.startStationId));
  const lastStationId = getLastStationId(walk);

  if (walk.isLoopClosed) return text.home.formatFullLoop(startName);
  return lastStationId === walk.startStationId
    ? text.home.formatSingleStation(startName)
    : text.home.formatRange(startName, getName(getStation(lastStationId)));
}

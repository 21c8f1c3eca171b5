import { joinQuantity } from '@/core/i18n/formatters';
import type { Translation } from '@/core/i18n/translation';
import { getStation } from '@/features/lines/domain/line-catalog';
import { isInProgress, type WalkRecord } from '@/features/walk/domain/walk';

import { getWalkTitle } from './get-walk-title';

/** Below this, the distance would read "0.0 km". */
const MIN_HEADLINE_DISTANCE_M = 50;

export interface WalkHeadline {
  readonly title: string;
  readonly distance: string | null;
  readonly detail: string;
}

function getTitle(walk: WalkRecord, { text }: Translation): string {
  const { headline } = text.history;
  const stampCount = walk.stampedStationIds.length;
  if (walk.isLoopClosed) return headline.fullLoop;
  if (stampCount > 1) return text.lines.formatStationCount(stampCount);
  return isInProgress(walk) ? headline.settingOff : headline.shortWalk;
}

/** States what the walk achieved, and never what it missed. */
export function getWalkHeadline(
  walk: WalkRecord,
  translation: Translation
): WalkHeadline {
  const { text, formatKilometers, getName } = translation;
  return {
    title: getTitle(walk, translation),
    distance:
      walk.distanceM < MIN_HEADLINE_DISTANCE_M
        ? null
        : joinQuantity(formatKilometers(walk.distanceM)),
    detail: walk.isLoopClosed
      ? text.history.headline.formatLoopDetail(
          walk.stampedStationIds.length,
          getName(getStation(walk.startStationId))
        )
      : getWalkTitle(walk, translation),
  };
}

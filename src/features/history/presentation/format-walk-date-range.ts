import type { Translation } from '@/core/i18n/translation';
import type { WalkRecord } from '@/features/walk/domain/walk';

import { getJapanDate } from '../domain/japan-date';

/** Returns null for a walk that is in progress or ended on its first day. */
export function formatWalkDateRange(
  { startedAtMs, endedAtMs }: WalkRecord,
  { text, formatDate, formatShortDate }: Translation
): string | null {
  if (
    endedAtMs === null ||
    getJapanDate(endedAtMs) === getJapanDate(startedAtMs)
  )
    return null;
  return text.history.formatDateRange(
    { date: formatDate(startedAtMs), shortDate: formatShortDate(startedAtMs) },
    { date: formatDate(endedAtMs), shortDate: formatShortDate(endedAtMs) }
  );
}

import { millisecondsInHour } from 'date-fns/constants';

/** Japan has no daylight saving time. */
const JAPAN_UTC_OFFSET_MS = 9 * millisecondsInHour;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** The calendar date in Asia/Tokyo, as YYYY-MM-DD. */
export function getJapanDate(timeMs: number): string {
  return new Date(timeMs + JAPAN_UTC_OFFSET_MS)
    .toISOString()
    .slice(0, ISO_DATE_LENGTH);
}

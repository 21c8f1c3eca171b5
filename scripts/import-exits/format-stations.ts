import type { Station } from '@/features/lines/domain/line';

/** Matches an exit, the only object that is indented by six spaces. */
const EXIT_OBJECT_PATTERN = /^ {6}\{[^}]*\}/gm;

/** Formats as stations.json does: indented, with each exit on one line. */
export function formatStations(stations: readonly Station[]): string {
  const json = JSON.stringify(stations, null, 2).replace(
    EXIT_OBJECT_PATTERN,
    (exitJson) => exitJson.replace(/\n */g, ' ')
  );
  return `${json}\n`;
}

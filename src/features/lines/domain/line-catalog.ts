import lineRecords from '../data/lines.json';
import stationRecords from '../data/stations.json';
import type { Line, LineId, Station } from './line';

export const LINES = lineRecords as readonly Line[];
export const STATIONS = stationRecords as readonly Station[];

const STATIONS_BY_ID = new Map(
  STATIONS.map((station) => [station.id, station])
);

export function getLine(lineId: LineId): Line {
  const line = LINES.find(({ id }) => id === lineId);
  if (line === undefined) throw new Error(`Unknown lineId "${lineId}"`);
  return line;
}

export function getStation(stationId: string): Station {
  const station = STATIONS_BY_ID.get(stationId);
  if (station === undefined) {
    throw new Error(`Unknown stationId "${stationId}"`);
  }
  return station;
}

/** Clockwise. */
export function getLineStations(lineId: LineId): Station[] {
  return getLine(lineId).stationIds.map(getStation);
}

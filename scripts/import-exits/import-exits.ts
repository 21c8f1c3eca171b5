import { readFile, rename, writeFile } from 'node:fs/promises';

import { getDistanceM } from '@/core/geo/coordinates';
import type { Station } from '@/features/lines/domain/line';

import { type ArrivalPoint, findOverlaps } from './find-overlaps';
import { formatStations } from './format-stations';
import { buildOverpassQuery, fetchOverpassResponse } from './overpass-request';
import { type Entrance, parseEntrances } from './overpass-response';
import { assignEntrances, rebuildExits } from './rebuild-exits';

/** Exceeds the error of rounding a coordinate to six decimals. */
const NODE_MATCH_DISTANCE_M = 0.2;

export type ResponseSource =
  | { readonly responsePath: string }
  | { readonly endpoint: string; readonly saveResponsePath?: string };

export interface ImportOptions {
  readonly stationsPath: string;
  readonly source: ResponseSource;
  readonly excludedNodeIds?: readonly number[];
  readonly isDryRun?: boolean;
}

export interface ImportSummary {
  readonly entranceCount: number;
  readonly updatedStationIds: readonly string[];
  /** The response has no entrance for these, so they keep their exits. */
  readonly unchangedStationIds: readonly string[];
}

async function loadResponse(
  source: ResponseSource,
  stations: readonly Station[]
): Promise<string> {
  if ('responsePath' in source) return readFile(source.responsePath, 'utf8');

  const responseText = await fetchOverpassResponse(
    source.endpoint,
    buildOverpassQuery(stations)
  );
  if (source.saveResponsePath !== undefined) {
    await writeFile(source.saveResponsePath, responseText);
  }
  return responseText;
}

function assertNoOverlaps(
  stations: readonly Station[],
  entrances: readonly Entrance[]
): void {
  function describePoint(point: ArrivalPoint): string {
    const entrance = entrances.find(
      (candidate) => getDistanceM(candidate, point) < NODE_MATCH_DISTANCE_M
    );
    return entrance
      ? `${point.stationId} (node ${entrance.nodeId})`
      : `${point.stationId} (${point.lat}, ${point.lon})`;
  }

  const descriptions = findOverlaps(stations).map(
    ({ first, second, distanceM }) =>
      `  ${describePoint(first)} is ${Math.round(distanceM)} m from ${describePoint(second)}`
  );
  if (descriptions.length > 0) {
    throw new Error(
      `Arrival circles overlap. Omit a node with --exclude <id>:\n${descriptions.join('\n')}`
    );
  }
}

/** Rewrites the exits in `stationsPath`, or throws and leaves it unchanged. */
export async function importExits({
  stationsPath,
  source,
  excludedNodeIds = [],
  isDryRun = false,
}: ImportOptions): Promise<ImportSummary> {
  const stations = JSON.parse(
    await readFile(stationsPath, 'utf8')
  ) as Station[];
  const entrances = parseEntrances(await loadResponse(source, stations)).filter(
    ({ nodeId }) => !excludedNodeIds.includes(nodeId)
  );

  const entrancesByStationId = assignEntrances(stations, entrances);
  if (entrancesByStationId.size === 0) {
    throw new Error('The response has no public entrance near any station');
  }

  const rebuiltStations = stations.map((station) => {
    const assigned = entrancesByStationId.get(station.id);
    return assigned
      ? { ...station, exits: rebuildExits(station, assigned) }
      : station;
  });
  assertNoOverlaps(rebuiltStations, entrances);

  if (!isDryRun) {
    const temporaryPath = `${stationsPath}.tmp`;
    await writeFile(temporaryPath, formatStations(rebuiltStations));
    await rename(temporaryPath, stationsPath);
  }

  const stationIds = stations.map(({ id }) => id);
  return {
    entranceCount: [...entrancesByStationId.values()].flat().length,
    updatedStationIds: stationIds.filter((id) => entrancesByStationId.has(id)),
    unchangedStationIds: stationIds.filter(
      (id) => !entrancesByStationId.has(id)
    ),
  };
}

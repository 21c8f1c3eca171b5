import type { Station } from '@/features/lines/domain/line';

import { ENTRANCE_RAILWAY_TAGS } from './overpass-response';
import { getPlatformPoints } from './platform-points';
import { MAX_ENTRANCE_DISTANCE_M } from './rebuild-exits';

const QUERY_TIMEOUT_S = 180;
const REQUEST_TIMEOUT_MS = 200_000;

export function buildOverpassQuery(stations: readonly Station[]): string {
  const tagFilter = `[railway~"^(${ENTRANCE_RAILWAY_TAGS.join('|')})$"]`;
  const statements = stations
    .flatMap(getPlatformPoints)
    .map(
      ({ lat, lon }) =>
        `node(around:${MAX_ENTRANCE_DISTANCE_M},${lat.toFixed(6)},${lon.toFixed(6)})${tagFilter};`
    );
  return [
    `[out:json][timeout:${QUERY_TIMEOUT_S}];`,
    '(',
    ...statements,
    ');',
    'out body;',
  ].join('\n');
}

export async function fetchOverpassResponse(
  endpoint: string,
  query: string
): Promise<string> {
  const response = await fetch(endpoint, {
    method: 'POST',
    headers: { 'User-Agent': 'ekiwa-import-exits' },
    body: new URLSearchParams({ data: query }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`Request to ${endpoint} failed: ${String(cause)}`);
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${endpoint} responded with status ${response.status}`);
  }
  return responseText;
}

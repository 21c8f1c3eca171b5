import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readStream } from 'node:stream/consumers';

import { getDistanceM, interpolateCoordinates } from '@/core/geo/coordinates';
import { getStation, STATIONS } from '@/features/lines/domain/line-catalog';

import { findOverlaps } from '../../../scripts/import-exits/find-overlaps';
import { formatStations } from '../../../scripts/import-exits/format-stations';
import { importExits } from '../../../scripts/import-exits/import-exits';
import { getPlatformPoints } from '../../../scripts/import-exits/platform-points';

const BUNDLED_JSON = fs.readFileSync(
  'src/features/lines/data/stations.json',
  'utf8'
);
const MEJIRO = getStation('mejiro');
/** About 90 m east of the platform, which runs from north to south. */
const EAST_OF_MEJIRO = { lat: MEJIRO.lat, lon: MEJIRO.lon + 0.001 };

let directory;
let stationsPath;

beforeEach(() => {
  directory = fs.mkdtempSync(join(tmpdir(), 'import-exits-'));
  stationsPath = join(directory, 'stations.json');
  fs.writeFileSync(stationsPath, BUNDLED_JSON);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function createNode(id, { lat, lon }, tags = {}) {
  const entranceTags = { railway: 'train_station_entrance', ...tags };
  return { type: 'node', id, lat, lon, tags: entranceTags };
}

function importResponse(responseText, options = {}) {
  const responsePath = join(directory, 'response.json');
  fs.writeFileSync(responsePath, responseText);
  return importExits({ stationsPath, source: { responsePath }, ...options });
}

function importElements(elements, options = {}) {
  return importResponse(JSON.stringify({ elements }), options);
}

function readStationsJson() {
  return fs.readFileSync(stationsPath, 'utf8');
}

function readExits(stationId, kind) {
  return JSON.parse(readStationsJson())
    .find(({ id }) => id === stationId)
    .exits.filter((exit) => exit.kind === kind);
}

describe('the bundled stations', () => {
  test('are formatted as the import writes them', () => {
    expect(formatStations(STATIONS)).toBe(BUNDLED_JSON);
  });

  test('have no overlapping arrival circles', () => {
    expect(findOverlaps(STATIONS)).toEqual([]);
  });

  test('have platform ends about 200 m apart', () => {
    for (const station of STATIONS) {
      const [firstEnd, , secondEnd] = getPlatformPoints(station);
      expect(getDistanceM(firstEnd, secondEnd)).toBeGreaterThan(190);
      expect(getDistanceM(firstEnd, secondEnd)).toBeLessThan(201);
    }
  });
});

describe('assigning entrances', () => {
  test('gives an entrance to the nearest station', async () => {
    await importElements([createNode(1, EAST_OF_MEJIRO)]);

    expect(readExits('mejiro', 'entrance')).toEqual([
      {
        lat: expect.closeTo(EAST_OF_MEJIRO.lat, 6),
        lon: expect.closeTo(EAST_OF_MEJIRO.lon, 6),
        kind: 'entrance',
        source: 'openstreetmap',
      },
    ]);
  });

  test.each([
    [
      'a distant entrance',
      createNode(2, { ...MEJIRO, lon: MEJIRO.lon + 0.01 }),
    ],
    ['a private entrance', createNode(2, MEJIRO, { access: 'private' })],
    ['an emergency exit', createNode(2, MEJIRO, { entrance: 'emergency' })],
    ['a node that is no entrance', createNode(2, MEJIRO, { railway: 'stop' })],
    ['a way', { type: 'way', id: 2, nodes: [1] }],
  ])('ignores %s', async (_description, element) => {
    const summary = await importElements([
      createNode(1, EAST_OF_MEJIRO),
      element,
    ]);

    expect(summary.entranceCount).toBe(1);
  });

  test('keeps the exits of a station that the response lacks', async () => {
    await importElements([createNode(1, EAST_OF_MEJIRO)]);

    expect(JSON.parse(readStationsJson())).toContainEqual(getStation('tokyo'));
  });

  test('writes the same file for any order of the nodes', async () => {
    const nodes = [createNode(1, EAST_OF_MEJIRO), createNode(2, MEJIRO)];
    await importElements(nodes);
    const expectedJson = readStationsJson();

    await importElements([...nodes].reverse());

    expect(readStationsJson()).toBe(expectedJson);
  });

  test('writes nothing in a dry run', async () => {
    await importElements([createNode(1, EAST_OF_MEJIRO)], { isDryRun: true });

    expect(readStationsJson()).toBe(BUNDLED_JSON);
  });
});

describe('platform points', () => {
  test('a point next to an entrance is dropped', async () => {
    await importElements([createNode(1, MEJIRO)]);

    const distancesM = readExits('mejiro', 'platform').map((exit) =>
      getDistanceM(exit, MEJIRO)
    );
    expect(distancesM).toHaveLength(2);
    expect(Math.min(...distancesM)).toBeGreaterThan(40);
  });

  test('a dropped point returns when its entrance is gone', async () => {
    await importElements([createNode(1, MEJIRO)]);

    await importElements([createNode(2, EAST_OF_MEJIRO)]);

    expect(readExits('mejiro', 'platform')).toHaveLength(3);
  });
});

describe('overlapping arrival circles', () => {
  const nishiNippori = getStation('nishi-nippori');
  const nippori = getStation('nippori');
  const nodes = [
    createNode(1, interpolateCoordinates(nishiNippori, nippori, 0.38)),
    createNode(2, interpolateCoordinates(nishiNippori, nippori, 0.62)),
  ];

  test('are refused with the nodes that cause them', async () => {
    await expect(importElements(nodes)).rejects.toThrow(
      /nishi-nippori \(node 1\) is \d+ m from nippori \(node 2\)/
    );
    expect(readStationsJson()).toBe(BUNDLED_JSON);
  });

  test('are resolved by excluding a node', async () => {
    const summary = await importElements(nodes, { excludedNodeIds: [2] });

    expect(summary.updatedStationIds).toEqual(['nishi-nippori']);
  });
});

test.each([
  ['HTML', '<html>Too busy</html>', /Invalid Overpass response/],
  ['no elements', '{"elements":[]}', /no public entrance/],
  [
    'a node without coordinates',
    '{"elements":[{"type":"node","id":1}]}',
    /elements\.0\.lat/,
  ],
  [
    'partial data',
    JSON.stringify({
      remark: 'runtime error: Query timed out',
      elements: [createNode(1, MEJIRO)],
    }),
    /Incomplete Overpass response: runtime error/,
  ],
])('refuses a response with %s', async (_description, response, message) => {
  await expect(importResponse(response)).rejects.toThrow(message);
  expect(readStationsJson()).toBe(BUNDLED_JSON);
});

describe('querying a server', () => {
  const responseText = JSON.stringify({
    elements: [createNode(1, EAST_OF_MEJIRO)],
  });
  let server;
  let receivedQuery;

  async function startServer(statusCode) {
    server = createServer(async (request, response) => {
      const form = new URLSearchParams(await readStream(request));
      receivedQuery = form.get('data');
      response.writeHead(statusCode, { Connection: 'close' }).end(responseText);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}/api/interpreter`;
  }

  afterEach(() => new Promise((resolve) => server.close(resolve)));

  test('asks for the entrances around each platform point', async () => {
    const endpoint = await startServer(200);

    await importExits({ stationsPath, source: { endpoint } });

    expect(receivedQuery.match(/node\(around:150,/g)).toHaveLength(49 * 3);
    expect(receivedQuery).toContain(
      `${MEJIRO.lat.toFixed(6)},${MEJIRO.lon.toFixed(6)})[railway~"^(train_station_entrance|subway_entrance)$"];`
    );
  });

  test('saves the response on request', async () => {
    const endpoint = await startServer(200);
    const saveResponsePath = join(directory, 'saved.json');

    await importExits({ stationsPath, source: { endpoint, saveResponsePath } });

    expect(fs.readFileSync(saveResponsePath, 'utf8')).toBe(responseText);
  });

  test('reports an error status', async () => {
    const endpoint = await startServer(429);

    await expect(
      importExits({ stationsPath, source: { endpoint } })
    ).rejects.toThrow('responded with status 429');
  });
});

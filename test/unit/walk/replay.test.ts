import fc from 'fast-check';

import { parseReplayArguments } from '../../../dev/replay/replay-options';
import { createReplayReport } from '../../../dev/replay/replay-report';
import { replayTrack } from '../../../dev/replay/replay-track';
import { parseTrackCsv } from '../../../dev/replay/track-csv';
import { generateFixes } from '../../../dev/tracks/generate-fixes';
import { createLegPath, createLoopPath } from '../../../dev/tracks/loop-path';
import { createTemporaryDirectory } from '../../support/test-environment';
import { TOKYO_CLOCKWISE } from '../../support/walk-driver';

const HEADER = 'timestamp_ms,lat,lon,accuracy_m,speed_mps';

describe('the report', () => {
  /** To Yurakucho, then to Hamamatsucho with no fix around Shimbashi. */
  function createFixes(seed: number) {
    const firstLeg = createLoopPath(TOKYO_CLOCKWISE, 1);
    const path = [
      ...firstLeg,
      ...createLegPath(firstLeg.at(-1)!, 'hamamatsucho'),
    ];
    const fixes = generateFixes(path, { startTimeMs: 1.8e12, seed });
    return fixes.filter(({ lat }) => lat > 35.671 || lat < 35.661);
  }

  async function createReport(fixes, options) {
    const replay = await replayTrack(
      fixes,
      { plan: TOKYO_CLOCKWISE, ...options },
      createTemporaryDirectory()
    );
    return { ...(await createReplayReport(replay)), processingMs: 0 };
  }

  test('holds the arrivals and the pending skip of an unfinished walk', async () => {
    const fixes = createFixes(1);

    expect(await createReport(fixes, { batchSize: 2 })).toMatchObject({
      state: 'active',
      arrivals: [{ stationId: 'tokyo' }, { stationId: 'yurakucho' }],
      nextStationId: 'shimbashi',
      skipOfferStationId: 'hamamatsucho',
      elapsedMs: fixes.at(-1)!.timeMs - fixes[0]!.timeMs,
    });
  });

  test('is the same for any batch size and restart interval', async () => {
    const options = fc.record({
      batchSize: fc.integer({ min: 2, max: 60 }),
      restartInterval: fc.integer({ min: 1, max: 9 }),
    });

    await fc.assert(
      fc.asyncProperty(fc.nat(), options, async (seed, replayOptions) => {
        const fixes = createFixes(seed);

        expect(await createReport(fixes, replayOptions)).toEqual(
          await createReport(fixes, { batchSize: 1 })
        );
      }),
      { seed: 2027, numRuns: 10 }
    );
  });
});

describe('the CSV', () => {
  test('reads an empty speed as unknown, with a BOM and CRLF', () => {
    expect(parseTrackCsv(`\uFEFF${HEADER}\r\n1,35.5,139.5,8,\r\n\r\n`)).toEqual(
      [{ timeMs: 1, lat: 35.5, lon: 139.5, accuracyM: 8, speedMps: null }]
    );
  });

  test('ignores a row of empty fields', () => {
    expect(parseTrackCsv(`${HEADER}\n1,35,139,8,\n,,,,`)).toHaveLength(1);
  });

  test.each([
    ['', /row 1: expected the header/],
    ['time,lat,lon\n1,2,3', /row 1: expected the header/],
    [HEADER, /row 2: expected at least one fix/],
    [`${HEADER}\n1,35,139,8,\n2,north,139,8,`, /row 3: lat must be a number/],
    [`${HEADER}\n1,35,,8,1`, /row 2: lon must be a number/],
    [`${HEADER}\n1,35,139,8`, /row 2: expected 5 columns/],
    [
      `${HEADER}\n1800000000,35,139,8,\n1800000005,35,139,8,`,
      /row 2: timestamp_ms must be milliseconds/,
    ],
    [`${HEADER}\n1,"35,139,8,1`, /row 2: /],
  ])('refuses %j with its row number', (text, message) => {
    expect(() => parseTrackCsv(text)).toThrow(message);
  });
});

describe('the arguments', () => {
  const VALID = 'a.csv --line yamanote --start tokyo --direction cw';

  test('default to batches of two and no restart', () => {
    expect(parseReplayArguments(VALID.split(' '))).toMatchObject({
      filePaths: ['a.csv'],
      plan: TOKYO_CLOCKWISE,
      batchSize: 2,
      restartInterval: undefined,
    });
  });

  test.each([
    ['a.csv --line yamanote', /are required/],
    [VALID.replace('tokyo', 'osaka'), /--start must be one of/],
    [VALID.replace('a.csv ', ''), /track\.csv/],
    [`${VALID} --batch-size 0`, /--batch-size must be a positive integer/],
  ])('are refused for "%s"', (text, message) => {
    expect(() => parseReplayArguments(text.split(' '))).toThrow(message);
  });
});

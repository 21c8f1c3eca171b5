import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { createTranslation } from '@/core/i18n/translation';

import { writeReplayGpx } from '../../../dev/replay/replay-gpx';
import { unwrapResult } from '../../../dev/tracks/unwrap-result';
import { createPhoto, listFileNames } from '../../support/photo-fixtures';
import {
  beginTestWalk,
  MINUTE_MS,
  TOKYO_CLOCKWISE,
  type WalkDriver,
} from '../../support/walk-driver';
import { getOpenPosition } from '../../support/walk-positions';

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (name) => ['wpt', 'trkseg', 'trkpt'].includes(name),
  parseTagValue: false,
});

function writeGpxFile({ environment, walkId }: WalkDriver, language = 'en') {
  return environment.dependencies.history.writeGpxFile(
    walkId,
    createTranslation(language)
  );
}

async function exportXml(driver: WalkDriver, language?: string) {
  const { uri } = await unwrapResult(writeGpxFile(driver, language));
  return readFileSync(fileURLToPath(uri), 'utf8');
}

async function exportGpx(driver: WalkDriver, language?: string) {
  const xml = await exportXml(driver, language);
  expect(XMLValidator.validate(xml)).toBe(true);
  return parser.parse(xml).gpx;
}

function addPhoto({ environment, walkId }: WalkDriver, fields) {
  return createPhoto(environment, { walkId, ...fields });
}

describe('the track', () => {
  test('has every stored point with its UTC time', async () => {
    const driver = await beginTestWalk();
    await driver.walkAlong([getOpenPosition(0), getOpenPosition(100)]);
    const points = await driver.readPoints();

    const [{ trkpt }] = (await exportGpx(driver)).trk.trkseg;

    expect(trkpt[0].time).toBe('2027-04-09T23:30:05.000Z');
    expect(trkpt.map(({ time }) => Date.parse(time))).toEqual(
      points.map(({ timeMs }) => timeMs)
    );
  });

  test('has two segments after a pause and a resume 2 km away', async () => {
    const driver = await beginTestWalk();
    await driver.walkAlong([getOpenPosition(-1000), getOpenPosition(-900)]);
    const firstPointCount = (await driver.readPoints()).length;
    await driver.recorder.pauseWalk();
    driver.advanceClock(30 * MINUTE_MS);
    await driver.recorder.resumeWalk();
    await driver.walkAlong([getOpenPosition(1100), getOpenPosition(1200)]);
    const pointCount = (await driver.readPoints()).length;

    const { trkseg } = (await exportGpx(driver)).trk;

    expect(trkseg.map(({ trkpt }) => trkpt.length)).toEqual([
      firstPointCount,
      pointCount - firstPointCount,
    ]);
  });

  test('has no segment for an interval without a point', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.pauseWalk();
    driver.advanceClock(MINUTE_MS);
    await driver.recorder.resumeWalk();
    await driver.walkAlong([getOpenPosition(0), getOpenPosition(100)]);

    expect((await exportGpx(driver)).trk.trkseg).toHaveLength(1);
  });
});

describe('the waypoints', () => {
  test.each([
    ['en', ['Tokyo', 'Yurakucho']],
    ['ja', ['東京', '有楽町']],
  ])('name each arrival in language %s', async (language, expectedNames) => {
    const driver = await beginTestWalk();
    await driver.visitStations('yurakucho');

    const { wpt } = await exportGpx(driver, language);

    expect(wpt.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('omit a photo without a position', async () => {
    const driver = await beginTestWalk();
    await addPhoto(driver, { position: null });

    expect((await exportGpx(driver)).wpt.map(({ type }) => type)).toEqual([
      'arrival',
    ]);
  });

  test.each(['A&B <駅>', ']]></desc><!--', '&amp; "\'', '👨‍👩‍👧 𠮷野家', '007'])(
    'keep the comment %j intact',
    async (comment) => {
      const driver = await beginTestWalk();
      await addPhoto(driver, { comment });

      expect((await exportGpx(driver)).wpt[1].desc).toBe(comment);
    }
  );

  test('drop the characters that XML forbids', async () => {
    const driver = await beginTestWalk();
    const { id } = await addPhoto(driver, {});
    await driver.environment.connection.runAsync(
      'UPDATE photos SET comment = ? WHERE id = ?',
      ['a\u0001b\u000Bc\uFFFFd\ne', id]
    );

    expect(await exportXml(driver)).toContain('<desc>abcd\ne</desc>');
  });

  test('have plain decimal coordinates, without an exponent or a comma', async () => {
    const driver = await beginTestWalk();
    await addPhoto(driver, { position: { lat: 1e-7, lon: 139.5 } });

    expect((await exportGpx(driver)).wpt[1]).toMatchObject({
      lat: '0.000000',
      lon: '139.500000',
    });
  });
});

describe('the file', () => {
  test('declares GPX 1.1', async () => {
    expect(await exportGpx(await beginTestWalk())).toMatchObject({
      version: '1.1',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    });
  });

  test('has an ASCII name with the date in Tokyo, in any language', async () => {
    const driver = await beginTestWalk();

    await writeGpxFile(driver, 'ja');

    expect(listFileNames(driver.environment, 'cache/share/gpx')).toEqual([
      'ekiwa-yamanote-2027-04-10.gpx',
    ]);
  });

  test('replaces the export of another walk', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.finishWalk();
    await writeGpxFile(driver);
    driver.advanceClock(24 * 60 * MINUTE_MS);
    const { id } = await unwrapResult(
      driver.recorder.beginWalk(TOKYO_CLOCKWISE)
    );

    await writeGpxFile({ ...driver, walkId: id });

    expect(listFileNames(driver.environment, 'cache/share/gpx')).toEqual([
      'ekiwa-yamanote-2027-04-11.gpx',
    ]);
  });

  test('is deleted with its walk', async () => {
    const driver = await beginTestWalk();
    await writeGpxFile(driver);

    await driver.environment.dependencies.history.deleteWalk(driver.walkId);

    expect(listFileNames(driver.environment, 'cache/share')).toEqual([]);
  });

  test('is refused for a deleted walk', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.deleteWalk(driver.walkId);

    expect((await writeGpxFile(driver)).error.code).toBe('walkDeleted');
  });

  test('is what replay writes for --gpx', async () => {
    const driver = await beginTestWalk();
    const { dependencies, rootDirectory } = driver.environment;
    const outputPath = join(rootDirectory, 'walk.gpx');

    await writeReplayGpx({ dependencies, walkId: driver.walkId }, outputPath);

    expect(readFileSync(outputPath, 'utf8')).toBe(await exportXml(driver));
  });
});

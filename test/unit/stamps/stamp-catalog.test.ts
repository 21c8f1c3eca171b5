import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { STATIONS } from '@/features/lines/domain/line-catalog';
import { getAdjacentStation } from '@/features/lines/domain/station-order';
import designs from '@/features/stamps/data/stamp-designs.json';
import {
  getStampText,
  getStampTiltDegrees,
} from '@/features/stamps/domain/stamp-design';

const STATION_COUNT = 49;
const JAPANESE_CHARACTER = /[ぁ-ヿ一-鿿]/;

function countDistinct(values) {
  return new Set(values).size;
}

function hashFile(path) {
  return createHash('md5').update(readFileSync(path)).digest('hex');
}

test('each station has its own image', () => {
  const hashes = STATIONS.map(({ stampAsset }) =>
    hashFile(`assets/${stampAsset}`)
  );

  expect(countDistinct(hashes)).toBe(STATION_COUNT);
});

test('each station has its own scene', () => {
  const hashes = STATIONS.map(({ id }) =>
    hashFile(`assets/stamp-scenes/${id}.svg`)
  );

  expect(countDistinct(hashes)).toBe(STATION_COUNT);
});

test('the images total at most 5 MB', () => {
  const totalBytes = STATIONS.reduce(
    (sum, { stampAsset }) => sum + readFileSync(`assets/${stampAsset}`).length,
    0
  );

  expect(totalBytes).toBeLessThanOrEqual(5_000_000);
});

describe.each(['title', 'note'])('the %s', (field) => {
  test.each([
    ['en', /^[A-Z]/],
    ['ja', JAPANESE_CHARACTER],
  ])('is distinct for each station in language %s', (language, pattern) => {
    const texts = STATIONS.map(
      (station) => getStampText(station, language)[field]
    );

    expect(countDistinct(texts.filter((text) => pattern.test(text)))).toBe(
      STATION_COUNT
    );
  });
});

test.each(['frame', 'ink'])('no two neighbours share their %s', (field) => {
  const conflicts = STATIONS.filter(
    (station) =>
      designs[station.id][field] ===
      designs[getAdjacentStation(station, 'cw').id][field]
  );

  expect(conflicts).toEqual([]);
});

test('no stamp tilts more than 4 degrees', () => {
  const tilts = STATIONS.map((station) =>
    Math.abs(getStampTiltDegrees(station))
  );

  expect(Math.max(...tilts)).toBeLessThanOrEqual(4);
});

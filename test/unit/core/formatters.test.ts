import { execFileSync } from 'node:child_process';

import { createFormatters, joinQuantity } from '@/core/i18n/formatters';

const english = createFormatters('en');
const japanese = createFormatters('ja');
const TOKYO_MORNING_MS = Date.parse('2027-04-10T09:00:00+09:00');

test('a stamp at 09:00 in Tokyo keeps its time and date in Los Angeles', () => {
  // Jest cannot change the time zone of its own process.
  const script = `
    const formatters = require('./src/core/i18n/formatters').createFormatters('en');
    console.log(JSON.stringify({
      localDay: new Date(${TOKYO_MORNING_MS}).getDate(),
      time: formatters.formatTime(${TOKYO_MORNING_MS}),
      date: formatters.formatDate(${TOKYO_MORNING_MS}),
    }))`;

  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    { env: { ...process.env, TZ: 'America/Los_Angeles' }, encoding: 'utf8' }
  );

  expect(JSON.parse(output)).toEqual({
    localDay: 9,
    time: '9:00',
    date: '10 Apr 2027',
  });
});

test.each([
  ['2027-04-10T23:59:00+09:00', '9:00'],
  ['2027-04-11T00:00:00+09:00', '10 Apr 9:00'],
])('seen from %s, a time reads "%s"', (reference, text) => {
  expect(
    english.formatRelativeTime(TOKYO_MORNING_MS, Date.parse(reference))
  ).toBe(text);
});

test('a Japanese date uses year, month and day characters', () => {
  expect(japanese.formatDate(TOKYO_MORNING_MS)).toBe('2027年4月10日');
});

test.each([
  [-5000, '0:00'],
  [3_280_000, '54:40'],
  [4_268_000, '1:11:08'],
  [93_600_000, '26:00:00'],
])('%i ms on the stopwatch is %s', (durationMs, text) => {
  expect(english.formatStopwatch(durationMs)).toBe(text);
});

test.each([
  [660_000, '11 min', '11分'],
  [3_590_000, '1h 00m', '1時間00分'],
  [41_040_000, '11h 24m', '11時間24分'],
])('a duration of %i ms is %s', (durationMs, englishText, japaneseText) => {
  expect(english.formatDuration(durationMs)).toBe(englishText);
  expect(japanese.formatDuration(durationMs)).toBe(japaneseText);
});

test.each([
  [824, '820 m'],
  [996, '1.0 km'],
  [1340, '1.3 km'],
])('%i m reads "%s"', (distanceM, text) => {
  expect(joinQuantity(english.formatDistance(distanceM))).toBe(text);
});

test('an unknown count is a dash, and zero is a number', () => {
  expect([null, 0, 5660].map(english.formatCount)).toEqual(['—', '0', '5,660']);
});

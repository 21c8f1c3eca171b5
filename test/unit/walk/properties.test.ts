import fc from 'fast-check';

import { listPlannedStationIds } from '@/features/walk/domain/station-sequence';

import {
  beginTestWalk,
  MINUTE_MS,
  type WalkDriver,
} from '../../support/walk-driver';
import { expectConsistentWalk } from '../../support/walk-invariants';
import { getStationPosition } from '../../support/walk-positions';

const PLAN = {
  lineId: 'osaka-loop',
  startStationId: 'osaka',
  direction: 'cw',
} as const;
const STATION_IDS = listPlannedStationIds(PLAN);
const COMMANDS = [
  'pauseWalk',
  'resumeWalk',
  'resumeWalk',
  'claimMissedStamp',
  'skipToStation',
  'switchDirection',
  'closeLoop',
  'goBackForStamp',
  'dismissOffer',
  'synchronizeRecording',
] as const;

const fixesInput = fc.record({
  kind: fc.constant('fixes'),
  /** Stations ahead of the next one, so that walks make progress. */
  stationOffset: fc.constantFrom(0, 0, 0, 1, 1, 4, 9, -1, -2),
  fixes: fc.array(
    fc.record({
      distanceM: fc.constantFrom(0, 30, 70, 120, 160, 300),
      offsetSeconds: fc.constantFrom(-90, -5, 0, 5, 10, 30, 50, 55, 400, 900),
      accuracyM: fc.constantFrom(5, 5, 5, 20, 65, 150, -1),
      speedMps: fc.constantFrom(null, -1, 0, 0.3, 1.4),
    }),
    { minLength: 1, maxLength: 6 }
  ),
});

const input = fc.oneof(
  { weight: 8, arbitrary: fixesInput },
  {
    weight: 8,
    arbitrary: fc.record({
      kind: fc.constant('command'),
      command: fc.constantFrom(...COMMANDS),
    }),
  },
  fc.record({
    kind: fc.constant('answer'),
    answer: fc.constantFrom('walking', 'resting'),
  }),
  fc.record({
    kind: fc.constant('restart'),
    minutes: fc.constantFrom(-60, 0, 10, 45, 45),
  })
);

async function applyInput(driver: WalkDriver, value) {
  if (value.kind === 'command') return driver.recorder[value.command]();
  if (value.kind === 'answer') {
    return driver.recorder.answerGapQuestion(value.answer);
  }
  if (value.kind === 'restart') {
    driver.advanceClock(value.minutes * MINUTE_MS);
    driver.environment.restartApp();
    return driver.recorder.synchronizeRecording();
  }
  const nextIndex = STATION_IDS.indexOf(
    (await driver.readWalk()).nextStationId
  );
  const stationId = STATION_IDS.at(
    (nextIndex + value.stationOffset) % STATION_IDS.length
  );
  return driver.deliverBatch(
    value.fixes.map(({ distanceM, offsetSeconds, ...fields }) =>
      driver.createFix(
        getStationPosition(stationId!, distanceM),
        offsetSeconds,
        fields
      )
    )
  );
}

test('any sequence of fixes, commands and restarts keeps a walk consistent', async () => {
  const inputs = fc.array(input, { maxLength: 80, size: 'max' });
  // A head start lets the random inputs reach the end of the loop.
  const stampCounts = fc.constantFrom(1, 12, 17);

  await fc.assert(
    fc.asyncProperty(inputs, stampCounts, async (values, stampCount) => {
      const driver = await beginTestWalk({}, PLAN);
      await driver.visitStations(...STATION_IDS.slice(1, stampCount));
      let previousWalk = await driver.readWalk();

      for (const value of values) {
        const result = await applyInput(driver, value);

        const walk = await driver.readWalk();
        expect(result.isErr() && result.error).toBe(false);
        expect(walk.distanceM).toBeGreaterThanOrEqual(previousWalk.distanceM);
        expect(walk.stampedStationIds).toEqual(
          expect.arrayContaining([...previousWalk.stampedStationIds])
        );
        await expectConsistentWalk(driver);
        previousWalk = walk;
      }
      await driver.recorder.finishWalk();
      await expectConsistentWalk(driver);
    }),
    { seed: 2027, numRuns: 60 }
  );
});

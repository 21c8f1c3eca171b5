import { beginTestWalk } from '../../support/walk-driver';
import { getStationPosition } from '../../support/walk-positions';

async function returnToStartWithout(stationId) {
  const driver = await beginTestWalk();
  await driver.visitAllStations(stationId);
  await driver.visitStations('tokyo');
  return driver;
}

test.each(['kanda', 'shibuya'])(
  'is raised back at the start without %s',
  async (stationId) => {
    const driver = await returnToStartWithout(stationId);

    expect(await driver.readWalk()).toMatchObject({
      state: 'active',
      recording: {
        offer: { kind: 'closeLoop', nearestMissingStationId: stationId },
      },
    });
    expect(driver.getNotifications().at(-1)?.title).toBe(
      'Back at Tokyo with stamps missing'
    );
  }
);

test('names the missing station nearest to the start', async () => {
  const driver = await beginTestWalk();
  await driver.visitStations('yurakucho', 'shimbashi', 'akihabara');
  await driver.recorder.skipToStation();

  await driver.visitStations('tokyo');

  expect(await driver.readOffer()).toMatchObject({
    nearestMissingStationId: 'kanda',
  });
});

test('finishing records the closing arrival and leaves the stamp missing', async () => {
  const driver = await returnToStartWithout('kanda');
  const reachedAtMs = driver.getTimeMs();
  driver.advanceClock(120_000);

  await driver.recorder.closeLoop();

  expect((await driver.readArrivals()).at(-1)).toMatchObject({
    seq: 29,
    stationId: 'tokyo',
    arrivedAtMs: reachedAtMs,
  });
  expect((await driver.readWalk()).state).toBe('finished');
});

test('going back makes the missing station next', async () => {
  const driver = await returnToStartWithout('shibuya');

  await driver.recorder.goBackForStamp();
  await driver.visitStations('tokyo');

  expect(await driver.readWalk()).toMatchObject({
    nextStationId: 'shibuya',
    recording: { offer: null },
  });
});

test('the loop finishes by itself after the missing stamp, with no second lap', async () => {
  const driver = await returnToStartWithout('shibuya');
  await driver.recorder.goBackForStamp();

  await driver.visitStations('shibuya', 'tokyo');

  expect((await driver.readWalk()).state).toBe('finished');
  expect(await driver.readArrivals()).toHaveLength(31);
});

test('going back stamps a station that the walker has already returned to', async () => {
  const driver = await returnToStartWithout('yurakucho');
  await driver.visitStations('yurakucho');
  await driver.jumpTo(getStationPosition('yurakucho', 400));

  await driver.recorder.goBackForStamp();

  expect(await driver.readStampedIds()).toHaveLength(30);
});

test('keeps "I was here" for a last station that was passed closely', async () => {
  const driver = await beginTestWalk();
  await driver.visitAllStations('kanda');
  await driver.jumpTo(getStationPosition('kanda', 120));
  await driver.visitStations('tokyo');

  await driver.recorder.claimMissedStamp();

  expect((await driver.readWalk()).state).toBe('finished');
  expect(await driver.readArrivals()).toHaveLength(31);
});

test('follows "I was here" at the start while stamps are missing', async () => {
  const driver = await beginTestWalk();
  await driver.visitAllStations('shibuya');
  await driver.jumpTo(getStationPosition('tokyo', 120));
  await driver.jumpTo(getStationPosition('tokyo', 400));

  await driver.recorder.claimMissedStamp();

  expect((await driver.readOffer())?.kind).toBe('closeLoop');
});

test('does not replace a skip that has stamps waiting behind it', async () => {
  const driver = await beginTestWalk();
  await driver.visitStations('ueno');
  await driver.recorder.skipToStation();

  await driver.visitStations('akihabara', 'kanda', 'tokyo');

  expect((await driver.readOffer())?.kind).toBe('skip');
});

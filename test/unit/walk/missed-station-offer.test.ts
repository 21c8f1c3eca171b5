import { beginTestWalk } from '../../support/walk-driver';
import { getStationPosition } from '../../support/walk-positions';

/** Passes Yurakucho at each distance in turn. */
async function passStation(driver, distancesM) {
  for (const distanceM of distancesM) {
    await driver.deliverFix(getStationPosition('yurakucho', distanceM), 60);
  }
}

async function missStation() {
  const driver = await beginTestWalk();
  await passStation(driver, [300, 190, 120, 190, 300]);
  return driver;
}

test('is raised after passing within 200 m, and announced once', async () => {
  const driver = await missStation();

  await passStation(driver, [400, 150, 400]);

  expect((await driver.readOffer())?.kind).toBe('missedStation');
  expect(driver.getNotifications()).toMatchObject([
    { title: 'No stamp yet for Yurakucho' },
  ]);
});

test.each([
  ['while the walker is still near', [300, 120, 190]],
  ['when the walker stayed beyond 200 m', [400, 210, 400]],
  ['by noise at the 200 m edge', [230, 198, 215, 180]],
])('is not raised %s', async (_name, distancesM) => {
  const driver = await beginTestWalk();

  await passStation(driver, distancesM);

  expect(await driver.readOffer()).toBeNull();
});

test('is raised when the fixes at the station were too inaccurate for a stamp', async () => {
  const driver = await beginTestWalk();
  await driver.jumpTo(getStationPosition('yurakucho'), { accuracyM: 65 });

  await passStation(driver, [300]);

  expect((await driver.readOffer())?.kind).toBe('missedStation');
});

test('"I was here" adds a marked stamp at the time of closest approach', async () => {
  const driver = await missStation();

  await driver.recorder.claimMissedStamp();

  expect((await driver.readArrivals())[1]).toMatchObject({
    stationId: 'yurakucho',
    arrivedAtMs: driver.startedAtMs + 180_000,
    isAddedByWalker: true,
  });
  expect(await driver.readWalk()).toMatchObject({
    nextStationId: 'shimbashi',
    recording: { offer: null },
  });
});

test('accepting twice adds one stamp', async () => {
  const { recorder, readStampedIds } = await missStation();

  await Promise.all([recorder.claimMissedStamp(), recorder.claimMissedStamp()]);

  expect(await readStampedIds()).toEqual(['tokyo', 'yurakucho']);
});

test('the action of another offer changes nothing', async () => {
  const driver = await missStation();
  const walk = await driver.readWalk();

  await driver.recorder.skipToStation();
  await driver.recorder.switchDirection();
  await driver.recorder.closeLoop();
  await driver.recorder.goBackForStamp();

  expect(await driver.readWalk()).toEqual(walk);
});

test('survives a restart', async () => {
  const driver = await missStation();

  driver.environment.restartApp();
  await driver.recorder.claimMissedStamp();

  expect(await driver.readStampedIds()).toContain('yurakucho');
});

test('can be accepted during a pause', async () => {
  const driver = await missStation();
  await driver.recorder.pauseWalk();

  await driver.recorder.claimMissedStamp();

  expect(await driver.readWalk()).toMatchObject({
    state: 'paused',
    stampedStationIds: ['tokyo', 'yurakucho'],
  });
});

test('is cleared by an arrival', async () => {
  const driver = await missStation();

  await driver.visitStations('yurakucho');

  expect(await driver.readOffer()).toBeNull();
});

test('stays dismissed while the walker keeps away', async () => {
  const driver = await missStation();
  await driver.recorder.dismissOffer();

  await passStation(driver, [280, 400]);

  expect(await driver.readOffer()).toBeNull();
});

test('returns after a dismissal when the walker passes again', async () => {
  const driver = await missStation();
  await driver.recorder.dismissOffer();

  await passStation(driver, [150, 300]);

  expect((await driver.readOffer())?.kind).toBe('missedStation');
});

test('closes the loop when the start was missed with every stamp collected', async () => {
  const driver = await beginTestWalk();
  await driver.visitAllStations();
  await driver.jumpTo(getStationPosition('tokyo', 120));
  await driver.jumpTo(getStationPosition('tokyo', 400));

  await driver.recorder.claimMissedStamp();

  expect(await driver.readWalk()).toMatchObject({
    state: 'finished',
    isLoopClosed: true,
  });
});

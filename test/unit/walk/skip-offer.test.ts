import { beginTestWalk } from '../../support/walk-driver';
import { getStationPosition } from '../../support/walk-positions';

describe('skip', () => {
  test('a later station gives no stamp, and an offer that names what is skipped', async () => {
    const driver = await beginTestWalk();

    await driver.visitStations('tokyo', 'hamamatsucho');

    expect(await driver.readStampedIds()).toEqual(['tokyo']);
    expect(await driver.readOffer()).toMatchObject({
      kind: 'skip',
      visit: { stationId: 'hamamatsucho' },
      skippedStationIds: ['yurakucho', 'shimbashi'],
      missedVisit: null,
    });
  });

  test('the offer stays on the first later station, and is announced once', async () => {
    const driver = await beginTestWalk();

    await driver.visitStations('shimbashi', 'hamamatsucho', 'tamachi');

    expect(await driver.readOffer()).toMatchObject({
      visit: { stationId: 'shimbashi' },
    });
    expect(driver.getNotifications()).toHaveLength(1);
  });

  test('accepting stamps that station and the later ones at their own times', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('tokyo', 'shimbashi', 'hamamatsucho');

    await driver.recorder.skipToStation();

    expect((await driver.readArrivals()).slice(1)).toMatchObject([
      { stationId: 'shimbashi', arrivedAtMs: driver.startedAtMs + 30_000 },
      { stationId: 'hamamatsucho', arrivedAtMs: driver.startedAtMs + 45_000 },
    ]);
    expect((await driver.readWalk()).nextStationId).toBe('tamachi');
  });

  test('accepting recovers a station whose circle only one fix touched', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('shimbashi');
    await driver.jumpTo(getStationPosition('hamamatsucho', 82));
    await driver.deliverFix(getStationPosition('hamamatsucho', 79), 1);
    await driver.deliverFix(getStationPosition('hamamatsucho', 95), 10);

    await driver.recorder.skipToStation();

    expect(await driver.readStampedIds()).toContain('hamamatsucho');
  });

  test('accepting raises and announces the offer for a second missed station', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('shimbashi', 'tamachi');

    await driver.recorder.skipToStation();

    expect(await driver.readOffer()).toMatchObject({
      skippedStationIds: ['hamamatsucho'],
    });
    expect(driver.getNotifications()).toHaveLength(2);
  });

  test('a skipped station behind the walker raises no offer', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('shimbashi');
    await driver.recorder.skipToStation();

    await driver.visitStations('yurakucho');

    expect(await driver.readOffer()).toBeNull();
  });

  test('a dismissed offer stays away while the walker is around that station', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('shimbashi');
    await driver.recorder.dismissOffer();

    await driver.jumpTo(getStationPosition('shimbashi', 150));
    await driver.visitStations('shimbashi');

    expect(await driver.readOffer()).toBeNull();
  });

  test('a dismissed offer returns when the walker leaves and comes back', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('shimbashi');
    await driver.recorder.dismissOffer();

    await driver.jumpTo(getStationPosition('shimbashi', 400));
    await driver.visitStations('shimbashi');

    expect((await driver.readOffer())?.kind).toBe('skip');
  });
});

describe('"I was here" as the second action', () => {
  test('is kept from the offer that the skip replaces', async () => {
    const driver = await beginTestWalk();
    await driver.jumpTo(getStationPosition('yurakucho', 120));
    await driver.jumpTo(getStationPosition('yurakucho', 400));
    await driver.visitStations('shimbashi', 'hamamatsucho');
    expect((await driver.readOffer())?.kind).toBe('skip');

    await driver.recorder.claimMissedStamp();

    expect((await driver.readArrivals()).slice(1)).toMatchObject([
      { stationId: 'yurakucho', isAddedByWalker: true },
      { stationId: 'shimbashi', isAddedByWalker: false },
      { stationId: 'hamamatsucho', isAddedByWalker: false },
    ]);
  });

  test('is offered for each station that a gap hid', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('tokyo');
    await driver.deliverFix(getStationPosition('hamamatsucho'), 2500);

    await driver.recorder.claimMissedStamp();
    await driver.recorder.claimMissedStamp();

    expect(await driver.readStampedIds()).toEqual([
      'tokyo',
      'yurakucho',
      'shimbashi',
      'hamamatsucho',
    ]);
  });

  test('is not offered after a gap too short to walk', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('tokyo');

    await driver.deliverFix(getStationPosition('shimbashi'), 300);

    expect(await driver.readOffer()).toMatchObject({
      kind: 'skip',
      missedVisit: null,
    });
  });
});

describe('switch direction', () => {
  test('is offered at the opposite neighbour while only the start is stamped', async () => {
    const driver = await beginTestWalk();

    await driver.visitStations('kanda', 'akihabara');

    expect((await driver.readOffer())?.kind).toBe('switchDirection');
    expect(driver.getNotifications()).toMatchObject([
      { title: 'Walking the other way?' },
    ]);
  });

  test('accepting flips the direction and stamps the stations passed', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('kanda', 'akihabara');

    await driver.recorder.switchDirection();

    expect(await driver.readWalk()).toMatchObject({
      direction: 'ccw',
      stampedStationIds: ['tokyo', 'kanda', 'akihabara'],
      nextStationId: 'okachimachi',
    });
  });

  test('is not offered once a second station is stamped', async () => {
    const driver = await beginTestWalk();

    await driver.visitStations('yurakucho', 'kanda');

    expect((await driver.readOffer())?.kind).toBe('skip');
  });
});

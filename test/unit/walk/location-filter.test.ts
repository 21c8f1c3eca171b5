import { beginTestWalk } from '../../support/walk-driver';
import {
  getOpenPosition,
  getStationPosition,
} from '../../support/walk-positions';

describe('invalid fixes', () => {
  test.each([
    ['(0, 0)', { lat: 0, lon: 0 }],
    ['a NaN latitude', { lat: NaN }],
    ['a latitude above 90', { lat: 91 }],
    ['an infinite longitude', { lon: Infinity }],
    ['a NaN time', { timeMs: NaN }],
    ['accuracy 0', { accuracyM: 0 }],
    ['negative accuracy', { accuracyM: -1 }],
    ['accuracy above 100 m', { accuracyM: 101 }],
    ['a time before Begin', { timeMs: 1 }],
  ])('drops a fix with %s', async (_name, fields) => {
    const driver = await beginTestWalk();
    const fix = driver.createFix(getOpenPosition(), 0, fields);

    const result = await driver.recorder.recordLocationBatch([fix]);

    expect(result.isOk()).toBe(true);
    expect(await driver.readPoints()).toEqual([]);
  });

  test('(0, 0) in mid-walk changes neither the totals nor the track', async () => {
    const driver = await beginTestWalk();
    await driver.walkAlong([getOpenPosition(), getOpenPosition(100)]);
    const { distanceM, movingMs } = await driver.readWalk();
    const points = await driver.readPoints();

    await driver.jumpTo({ lat: 0, lon: 0 });

    expect(await driver.readWalk()).toMatchObject({ distanceM, movingMs });
    expect(await driver.readPoints()).toEqual(points);
  });

  test('stores a negative speed as unknown and rounds a fractional time', async () => {
    const driver = await beginTestWalk();
    const fields = { speedMps: -1, timeMs: driver.startedAtMs + 0.6 };

    await driver.recorder.recordLocationBatch([
      driver.createFix(getOpenPosition(), 0, fields),
    ]);

    expect(await driver.readPoints()).toMatchObject([
      { speedMps: null, timeMs: driver.startedAtMs + 1 },
    ]);
  });
});

describe('storage', () => {
  test('stores a point every 15 s while standing', async () => {
    const driver = await beginTestWalk();

    for (let count = 0; count < 7; count++) {
      await driver.deliverFix(getOpenPosition(), 5);
    }

    expect(await driver.readPoints()).toHaveLength(3);
  });

  test('stores a point every 10 m while walking', async () => {
    const driver = await beginTestWalk();

    for (const northM of [0, 6, 12, 18, 24]) {
      await driver.deliverFix(getOpenPosition(northM), 2);
    }

    expect(await driver.readPoints()).toHaveLength(3);
  });

  test('overlapping and unordered batches give each point and stamp once', async () => {
    const driver = await beginTestWalk();
    const batches = [
      [0, 15, 30],
      [15, 30, 45],
      [75, 60],
    ].map((offsets) =>
      offsets.map((offset) =>
        driver.createFix(getStationPosition('yurakucho', 110 - offset), offset)
      )
    );

    await Promise.all(batches.map(driver.deliverBatch));

    const points = await driver.readPoints();
    expect(points.map(({ timeMs }) => timeMs - driver.startedAtMs)).toEqual([
      0, 15_000, 30_000, 45_000, 60_000, 75_000,
    ]);
    expect(await driver.readStampedIds()).toEqual(['tokyo', 'yurakucho']);
    expect(driver.getNotifications()).toHaveLength(1);
  });

  test('stores a batch with more values than one SQL statement can bind', async () => {
    const driver = await beginTestWalk();
    const fixes = Array.from({ length: 5000 }, (_, index) =>
      driver.createFix(getOpenPosition(), index * 15)
    );

    await driver.deliverBatch(fixes);

    expect(await driver.readPoints()).toHaveLength(5000);
  });
});

describe('jumps', () => {
  test('a first fix 5 km away gives way to good fixes within 30 s', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getStationPosition('yurakucho', 5000), 0);

    for (const distanceM of [96, 83, 70]) {
      await driver.deliverFix(getStationPosition('yurakucho', distanceM), 10);
    }

    expect(await driver.readStampedIds()).toEqual(['tokyo', 'yurakucho']);
    expect((await driver.readWalk()).distanceM).toBe(0);
  });

  test('one fix at the next station, 1 km away, gives no stamp and no distance', async () => {
    const driver = await beginTestWalk();
    const position = getStationPosition('yurakucho', 1000);
    await driver.jumpTo(position);

    await driver.deliverFix(getStationPosition('yurakucho'), 5, {
      accuracyM: 10,
    });
    await driver.jumpTo(position);

    expect(await driver.readWalk()).toMatchObject({
      stampedStationIds: ['tokyo'],
      distanceM: 0,
    });
  });

  test('a position that moves to the next station and stays arrives by the third fix', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getStationPosition('tokyo'));

    for (let count = 0; count < 3; count++) {
      await driver.deliverFix(getStationPosition('yurakucho'));
    }

    expect(await driver.readStampedIds()).toEqual(['tokyo', 'yurakucho']);
  });

  test('a confirmed jump breaks the track and adds no distance', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition());

    await driver.jumpTo(getOpenPosition(1000));

    expect(await driver.readPoints()).toMatchObject([
      { link: 'break' },
      { link: 'break', trackDistanceM: 0 },
    ]);
  });

  test('three jumps that disagree with each other confirm nothing', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition());

    for (const northM of [500, -500, 900]) {
      await driver.deliverFix(getOpenPosition(northM));
    }

    expect(await driver.readPoints()).toHaveLength(1);
  });
});

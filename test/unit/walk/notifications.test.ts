import { writePreference } from '@/features/preferences/data/preference-storage';

import { beginTestWalk, MINUTE_MS } from '../../support/walk-driver';
import { getStationPosition } from '../../support/walk-positions';

function disableNotifications({ environment }) {
  const { keyValueStorage } = environment.services;
  return writePreference(keyValueStorage, 'notificationsEnabled', false);
}

describe('arrivals', () => {
  test('name the station, the count and the next station', async () => {
    const driver = await beginTestWalk();

    await driver.visitStations('yurakucho');

    expect(driver.getNotifications()).toMatchObject([
      {
        title: 'Arrived at Yurakucho — stamp collected',
        body: '2 of 30 stamps. Next: Shimbashi.',
      },
    ]);
  });

  test('follow the device language', async () => {
    const driver = await beginTestWalk({ deviceState: { language: 'ja' } });

    await driver.visitStations('yurakucho');

    expect(driver.getNotifications()[0]?.body).toBe(
      'スタンプ 2/30。次は新橋です。'
    );
  });

  test('end with the way back to the start, then the loop', async () => {
    const driver = await beginTestWalk();
    await driver.visitAllStations();

    await driver.visitStations('tokyo');

    expect(driver.getNotifications().slice(-2)).toMatchObject([
      { body: '30 of 30 stamps. Return to Tokyo to close the loop.' },
      { title: 'Yamanote Line loop complete' },
    ]);
  });

  test('are stamped silently when notifications are turned off', async () => {
    const driver = await beginTestWalk();
    await disableNotifications(driver);

    await driver.visitStations('yurakucho');

    expect(driver.getNotifications()).toEqual([]);
    expect(await driver.readStampedIds()).toContain('yurakucho');
  });

  test('are announced only after their commit', async () => {
    const driver = await beginTestWalk();
    let stampedIdsAtNotification;
    driver.environment.services.notifier.notify = async () => {
      stampedIdsAtNotification = await driver.readStampedIds();
    };

    await driver.visitStations('yurakucho');

    expect(stampedIdsAtNotification).toContain('yurakucho');
  });
});

describe('break advice', () => {
  /** Walks 95 minutes to Yurakucho, with `interrupt` halfway. */
  async function walkNinetyFiveMinutes(interrupt = async (_driver) => {}) {
    const driver = await beginTestWalk();
    const [start, middle, end] = [7200, 3600, 0].map((distanceM) =>
      getStationPosition('yurakucho', distanceM)
    );
    await driver.walkAlong([start, middle]);
    await interrupt(driver);
    await driver.walkAlong([middle, end]);
    return driver;
  }

  test('is added to the next arrival after 90 minutes, and only that one', async () => {
    const driver = await walkNinetyFiveMinutes();

    await driver.visitStations('shimbashi');

    const [first, second] = driver.getNotifications();
    expect(first?.body).toContain('water');
    expect(second?.body).not.toContain('water');
  });

  test('is left out after a 10-minute stop', async () => {
    const driver = await walkNinetyFiveMinutes(async ({ deliverFix }) => {
      for (let count = 0; count < 20; count++) {
        await deliverFix(getStationPosition('yurakucho', 3600), 30);
      }
    });

    expect(driver.getNotifications()[0]?.body).not.toContain('water');
  });

  test('is left out after 10 minutes indoors without a fix', async () => {
    const driver = await walkNinetyFiveMinutes(async ({ advanceClock }) =>
      advanceClock(10 * MINUTE_MS)
    );

    expect(driver.getNotifications()[0]?.body).not.toContain('water');
  });

  test('is left out after a 10-minute pause', async () => {
    const driver = await walkNinetyFiveMinutes(async (walker) => {
      await walker.recorder.pauseWalk();
      walker.advanceClock(10 * MINUTE_MS);
      await walker.recorder.resumeWalk();
    });

    expect(driver.getNotifications()[0]?.body).not.toContain('water');
  });
});

describe('the pause reminder', () => {
  test('is due 45 minutes after the first Pause', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.pauseWalk();

    driver.advanceClock(MINUTE_MS);
    await driver.recorder.pauseWalk();
    await driver.recorder.synchronizeRecording();

    expect(driver.device.getState().reminder?.timeMs).toBe(
      driver.startedAtMs + 45 * MINUTE_MS
    );
  });

  test.each(['resumeWalk', 'finishWalk', 'abandonWalk', 'deleteWalk'] as const)(
    'is cancelled by %s',
    async (command) => {
      const driver = await beginTestWalk();
      await driver.recorder.pauseWalk();

      await driver.recorder[command](driver.walkId);

      expect(driver.device.getState().reminder).toBeNull();
    }
  );

  test('is not scheduled when notifications are turned off', async () => {
    const driver = await beginTestWalk();
    await disableNotifications(driver);

    await driver.recorder.pauseWalk();

    expect(driver.device.getState().reminder).toBeNull();
  });
});

import { Platform } from 'react-native';

import { pedometer } from '@/features/walk/data/device/pedometer';

import { walkPedometerModule } from '../../modules/walk-pedometer';

jest.mock('../../modules/walk-pedometer', () => ({
  walkPedometerModule: {
    queryPedometer: jest.fn(),
    readStepCounter: jest.fn(),
    startStepCounter: jest.fn(),
    stopStepCounter: jest.fn(),
  },
}));

const RANGE = { startMs: 1000, endMs: 61_000 };

beforeEach(() => jest.resetAllMocks());

if (Platform.OS === 'ios') {
  test('reads the totals of the requested range', async () => {
    const totals = { steps: 90, distanceM: 64.5 };
    walkPedometerModule.queryPedometer.mockResolvedValue(totals);

    expect(await pedometer.getReading(RANGE)).toEqual({
      kind: 'range',
      ...totals,
    });
    expect(walkPedometerModule.queryPedometer).toHaveBeenCalledWith(
      1000,
      61_000
    );
  });

  test('reports a missing distance as null', async () => {
    walkPedometerModule.queryPedometer.mockResolvedValue({ steps: 90 });

    expect((await pedometer.getReading(RANGE)).distanceM).toBeNull();
  });

  test('has no reading without authorization', async () => {
    walkPedometerModule.queryPedometer.mockResolvedValue(undefined);

    expect(await pedometer.getReading(RANGE)).toBeNull();
  });

  test('has no reading for a reversed range', async () => {
    walkPedometerModule.queryPedometer.mockResolvedValue({ steps: 90 });

    expect(await pedometer.getReading({ startMs: 2, endMs: 1 })).toBeNull();
  });
}

if (Platform.OS === 'android') {
  test('reads the hardware counter, which is 0 after a boot', async () => {
    const counter = { count: 0, bootCount: 7 };
    walkPedometerModule.readStepCounter.mockResolvedValue(counter);

    expect(await pedometer.getReading(RANGE)).toEqual({
      kind: 'counter',
      ...counter,
    });
  });

  test('has no reading before the first sensor event', async () => {
    walkPedometerModule.readStepCounter.mockResolvedValue(null);

    expect(await pedometer.getReading(RANGE)).toBeNull();
  });

  test('holds the sensor listener from start to stop', async () => {
    await pedometer.startCounting();
    expect(walkPedometerModule.startStepCounter).toHaveBeenCalled();
    expect(walkPedometerModule.stopStepCounter).not.toHaveBeenCalled();

    await pedometer.stopCounting();
    expect(walkPedometerModule.stopStepCounter).toHaveBeenCalled();
  });
}

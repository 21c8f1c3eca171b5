import { Platform } from 'react-native';

import { walkPedometerModule } from '../../../../../modules/walk-pedometer';
import type { Pedometer } from '../../domain/walk-services';

/** iOS counts all the time and answers queries about the last seven days. */
const rangePedometer: Pedometer = {
  startCounting: async () => undefined,
  stopCounting: async () => undefined,
  getReading: async ({ startMs, endMs }) => {
    // The range is reversed after the device clock moves back.
    if (endMs < startMs) return null;

    const totals = await walkPedometerModule.queryPedometer(startMs, endMs);
    if (!totals) return null;
    return {
      kind: 'range',
      steps: totals.steps,
      distanceM: totals.distanceM ?? null,
    };
  },
};

const counterPedometer: Pedometer = {
  startCounting: () => walkPedometerModule.startStepCounter(),
  stopCounting: () => walkPedometerModule.stopStepCounter(),
  getReading: async () => {
    const counter = await walkPedometerModule.readStepCounter();
    return counter ? { kind: 'counter', ...counter } : null;
  },
};

export const pedometer =
  Platform.OS === 'ios' ? rangePedometer : counterPedometer;

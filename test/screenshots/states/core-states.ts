import { paths } from '@/core/navigation/paths';

import type { ScreenState } from '../screen-state';

export const states: ScreenState[] = [
  {
    name: 'not-found',
    setUp: (app) => app.simulator.openPath('/unknown-path'),
  },
  {
    name: 'recovery',
    async setUp({ page, simulator }) {
      await simulator.beginWalk();
      await simulator.walkStations(1);
      // Walk map throws when it formats the step count, and React logs that.
      await page.evaluate(() => {
        console.error = () => undefined;
        Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
          value: undefined,
        });
      });
      await simulator.openPath(paths.walkMap);
    },
  },
];

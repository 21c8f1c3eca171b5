import { paths } from '@/core/navigation/paths';

import type { ScreenState } from '../screen-state';

const CHANGE_LINE = 'Yamanote Line, change line';

async function walkFourStations({ simulator }) {
  await simulator.beginWalk();
  await simulator.walkStations(3);
  await simulator.walkPartway(0.4);
  await simulator.markArrivalsShown();
}

export const states: ScreenState[] = [
  { name: 'empty', async setUp() {} },
  {
    name: 'line-picker',
    async setUp(app) {
      await app.press(CHANGE_LINE);
    },
  },
  {
    name: 'osaka',
    async setUp(app) {
      await app.press(CHANGE_LINE);
      await app.page.getByRole('radio', { name: /Osaka/ }).click();
    },
  },
  {
    name: 'past-walks',
    async setUp(app) {
      await app.simulator.seedSampleHistory();
      await app.reload();
    },
  },
  {
    name: 'walk-in-progress',
    async setUp(app) {
      await app.simulator.seedSampleHistory();
      await walkFourStations(app);
    },
  },
  {
    name: 'first-walk-paused',
    async setUp(app) {
      await walkFourStations(app);
      await app.simulator.pauseWalk();
      await app.press('Yamanote Line, locked during a walk');
    },
  },
  {
    name: 'loading',
    async setUp(app) {
      await app.simulator.setFaults({ database: 'hang' });
      await app.reload();
    },
  },
  {
    name: 'database-failed',
    async setUp(app) {
      await app.simulator.setFaults({ database: 'open' });
      await app.reload();
    },
  },
  {
    name: 'collection-empty',
    async setUp({ simulator }) {
      await simulator.openPath(paths.stampCollection);
    },
  },
  {
    name: 'collection',
    async setUp({ simulator }) {
      await simulator.seedSampleHistory();
      await simulator.openPath(paths.stampCollection);
    },
  },
  {
    name: 'collection-detail',
    async setUp(app) {
      await app.simulator.seedSampleHistory();
      await app.simulator.openPath(paths.stampCollection);
      await app.press('Shimbashi stamp');
    },
  },
];

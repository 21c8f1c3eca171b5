import type { ScreenState } from '../screen-state';

export const states: ScreenState[] = [
  {
    name: 'not-found',
    setUp: (app) => app.simulator.openPath('/unknown-path'),
  },
];

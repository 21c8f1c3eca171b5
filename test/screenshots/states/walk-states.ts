import { paths } from '@/core/navigation/paths';
import type { PermissionStatus } from '@/core/permissions/permissions';

import type { Faults } from '../../../dev/simulator/simulator-state';
import type { App } from '../../e2e/support/app-driver';
import { savePhoto } from '../../e2e/support/photo-steps';
import type { ScreenState } from '../screen-state';

const MINUTE_MS = 60_000;

interface WalkOptions {
  startStationId?: string;
  stationCount?: number;
  /** The part of the way to the next station. */
  fraction?: number;
}

async function openStartSetup({ simulator }: App, status: PermissionStatus) {
  await simulator.setPermission('location', status);
  await simulator.openPath(paths.startSetup);
}

async function recordWalk(
  { simulator }: App,
  { startStationId, stationCount = 3, fraction = 0.45 }: WalkOptions = {}
) {
  await simulator.beginWalk({ startStationId });
  await simulator.walkStations(stationCount);
  await simulator.walkPartway(fraction);
  await simulator.markArrivalsShown();
}

function createMapState(
  name: string,
  changeState: (app: App) => Promise<unknown>,
  options?: WalkOptions
): ScreenState {
  return {
    name,
    async setUp(app) {
      await recordWalk(app, options);
      await app.simulator.openPath(paths.walkMap);
      await changeState(app);
    },
  };
}

function createStampBookState(name: string, stampName?: string): ScreenState {
  return {
    name,
    async setUp(app) {
      await recordWalk(app);
      await app.simulator.openPath(paths.stampBook);
      if (stampName !== undefined) await app.press(stampName);
    },
  };
}

function createFaultState(name: string, database: Faults['database']) {
  return {
    name,
    async setUp(app: App) {
      await app.simulator.setFaults({ database });
      await app.reload(paths.walkMap);
    },
  };
}

const keepState = async () => undefined;

const setupStates: ScreenState[] = [
  { name: 'setup', setUp: (app) => openStartSetup(app, 'granted') },
  {
    name: 'setup-undetermined',
    setUp: (app) => openStartSetup(app, 'undetermined'),
  },
  { name: 'setup-denied', setUp: (app) => openStartSetup(app, 'denied') },
  {
    name: 'setup-no-fix',
    async setUp(app) {
      await app.simulator.setGpsSignal('lost');
      await openStartSetup(app, 'granted');
    },
  },
  {
    name: 'setup-far-away',
    async setUp(app) {
      await app.simulator.moveToPosition({ lat: 35.632, lon: 139.756 });
      await openStartSetup(app, 'granted');
    },
  },
  {
    name: 'setup-permissions',
    async setUp(app) {
      await openStartSetup(app, 'undetermined');
      await app.press('Begin');
    },
  },
];

const mapStates: ScreenState[] = [
  createMapState('map', keepState),
  createMapState(
    'map-long-name',
    ({ simulator }) => simulator.setDeviceState({ isOnline: false }),
    { stationCount: 4 }
  ),
  createMapState('map-paused', (app) => app.press('Pause')),
  createMapState('map-weak-gps', async ({ simulator }) => {
    await simulator.setGpsSignal('weak');
    await simulator.advanceClock(MINUTE_MS / 2);
  }),
  createMapState('map-location-denied', ({ simulator }) =>
    simulator.setPermission('location', 'denied')
  ),
  createMapState('map-location-approximate', ({ simulator }) =>
    simulator.setPermission('location', 'approximate')
  ),
  createMapState('map-services-disabled', ({ simulator }) =>
    simulator.setPermission('location', 'servicesDisabled')
  ),
  createMapState('map-no-signal', async ({ simulator }) => {
    await simulator.setGpsSignal('lost');
    await simulator.advanceClock(2 * MINUTE_MS);
    await simulator.reopenApp();
  }),
  createMapState('map-photo-pins', async (app) => {
    await app.simulator.setPermission('camera', 'granted');
    for (const fraction of [0.05, 0.08]) {
      await app.simulator.walkPartway(fraction);
      await app.press('Camera');
      await app.press('Take photo');
      await savePhoto(app, '');
    }
  }),
  createMapState('map-segment-hint', keepState, {
    startStationId: 'bentencho',
    stationCount: 0,
  }),
  createMapState('map-walking-hint', ({ page }) => page.mouse.click(60, 260)),
  createMapState('map-return-to-start', keepState, { stationCount: 29 }),
  createMapState('offer-missed', ({ simulator }) =>
    simulator.passNextStation()
  ),
  createMapState('offer-skip', async ({ simulator }) => {
    await simulator.passNextStation();
    await simulator.walkToStation('takanawa-gateway');
  }),
  createMapState(
    'offer-switch-direction',
    ({ simulator }) => simulator.moveToStation('kanda'),
    { stationCount: 0, fraction: 0 }
  ),
  createMapState(
    'offer-close-loop',
    async ({ simulator }) => {
      await simulator.passNextStation();
      await simulator.walkToStation('tokyo');
    },
    { stationCount: 28 }
  ),
  createMapState('dialog-gap', async ({ simulator }) => {
    await simulator.jumpClock(50 * MINUTE_MS);
    await simulator.reopenApp();
  }),
  createMapState('dialog-finish', (app) => app.press('Finish')),
  createMapState('dialog-offer', async (app) => {
    await app.simulator.moveToStation('shinagawa');
    await app.press('Finish');
  }),
  createMapState('dialog-abandon', async (app) => {
    await app.press('Finish');
    await app.press('Abandon walk');
  }),
  createMapState('arrival', ({ simulator }) => simulator.walkStations(1), {
    stationCount: 2,
  }),
  createMapState('arrival-several', ({ simulator }) =>
    simulator.walkStations(4)
  ),
  createMapState(
    'arrival-loop-complete',
    ({ simulator }) => simulator.walkStations(1),
    { stationCount: 29 }
  ),
  {
    name: 'map-no-walk',
    setUp: ({ simulator }) => simulator.openPath(paths.walkMap),
  },
  createFaultState('map-loading', 'hang'),
  createFaultState('map-failed', 'read'),
];

export const states: ScreenState[] = [
  ...setupStates,
  ...mapStates,
  createStampBookState('stamp-book'),
  createStampBookState('stamp-detail', 'Shimbashi stamp'),
  createStampBookState('stamp-detail-missing', 'Takanawa Gateway stamp'),
];

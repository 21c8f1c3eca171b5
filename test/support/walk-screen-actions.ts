import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { paths } from '@/core/navigation/paths';
import { getArrivalCount } from '@/features/walk/domain/walk';

import { flushUpdates, renderApp } from './render-app';
import { beginTestWalk, type WalkDriver } from './walk-driver';
import { getStationPosition } from './walk-positions';

/** Longer than the interval between two overlays, and than a double tap. */
export const SETTLE_MS = 500;

/** Runs a change outside React, then lets the screen catch up. */
export async function applyChange(change: () => unknown) {
  await act(async () => {
    await change();
  });
  await flushUpdates();
}

export async function markArrivalsShown(driver: WalkDriver) {
  const arrivalCount = getArrivalCount(await driver.readWalk());
  await driver.recorder.markArrivalsShown(driver.walkId, arrivalCount);
}

type WalkMapOptions = Parameters<typeof beginTestWalk>[0] &
  Parameters<typeof renderApp>[1] & {
    plan?: Parameters<typeof beginTestWalk>[1];
    /** Runs before the app opens. Its arrivals count as shown. */
    prepareWalk?: (driver: WalkDriver) => unknown;
  };

/** Begins a walk and opens the app on it, by default on Walk map. */
export async function openWalk(options: WalkMapOptions = {}) {
  const { plan, prepareWalk, initialUrl = paths.walkMap, views } = options;
  jest.useRealTimers();
  const driver = await beginTestWalk(options, plan);
  await prepareWalk?.(driver);
  await markArrivalsShown(driver);
  const app = await renderApp(driver.environment, { initialUrl, views });
  return { app, driver };
}

/** Comes close enough for the missed-station offer, but not for the stamp. */
export async function passYurakucho(driver: WalkDriver) {
  await driver.jumpTo(getStationPosition('yurakucho', 150));
  await driver.jumpTo(getStationPosition('yurakucho', 260));
}

export function setForeground(driver: WalkDriver, isForeground: boolean) {
  return applyChange(() => driver.device.setState({ isForeground }));
}

export function countOverlays() {
  return screen.UNSAFE_queryAllByType(Modal).length;
}

/** Android delivers its back button to the open modal. */
export function pressBackOnOverlay() {
  return applyChange(() =>
    screen.UNSAFE_getByType(Modal).props.onRequestClose()
  );
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

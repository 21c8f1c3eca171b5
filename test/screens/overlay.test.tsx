import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { paths } from '@/core/navigation/paths';

import { pressButton } from '../support/screen-actions';
import {
  applyChange,
  countOverlays,
  openWalk,
  pressBackOnOverlay,
} from '../support/walk-screen-actions';

const FAILURE_MESSAGE = /^Couldn’t save\./;

async function showFailureDuringDialog() {
  const { driver } = await openWalk();
  const { noticeStore } = driver.environment.dependencies.core;
  await pressButton('Finish');
  await applyChange(() =>
    noticeStore.getState().showFailure({ code: 'storageWriteFailed' })
  );
}

test('a failure appears inside an open modal', async () => {
  await showFailureDuringDialog();

  const modal = within(screen.UNSAFE_getByType(Modal));

  expect(modal.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a failure is not repeated beneath an open modal', async () => {
  await showFailureDuringDialog();

  expect(screen.getAllByText(FAILURE_MESSAGE, { hidden: true })).toHaveLength(
    1
  );
});

test('a failure stays after the modal closes', async () => {
  await showFailureDuringDialog();

  await pressBackOnOverlay();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a modal hides when a notification tap covers its screen', async () => {
  const { driver } = await openWalk({ initialUrl: paths.stampCollection });
  await pressButton(/^Ueno stamp/);

  await applyChange(() => driver.device.setState({ notificationTapCount: 1 }));

  expect(countOverlays()).toBe(0);
});

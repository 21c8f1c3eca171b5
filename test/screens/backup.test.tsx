import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { stagePickedFile } from '../../dev/node/node-backup-services';
import {
  getTransferState,
  readFiles,
  readFixture,
  recordFinishedWalk,
  recordWalk,
} from '../support/backup-driver';
import { flushUpdates, renderApp } from '../support/render-app';
import { createTestEnvironment } from '../support/test-environment';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Covers the timer that precedes each checksum. */
const TRANSFER_DURATION_MS = 100;

let environment;

beforeEach(async () => {
  useKeepAwake.mockClear();
  environment = await createTestEnvironment();
});

const renderSettings = () =>
  renderApp(environment, { initialUrl: '/settings' });
const getButton = (name) => screen.getByRole('button', { name });

async function pressButton(name) {
  fireEvent.press(getButton(name));
  await flushUpdates(TRANSFER_DURATION_MS);
}

async function restoreFile(bytes = readFixture('backup-v1.zip')) {
  stagePickedFile(environment.rootDirectory, bytes);
  await pressButton(/^Restore/);
}

/** Starts a backup that stays at half of its compression until it is aborted. */
async function startSuspendedBackup() {
  await recordFinishedWalk(environment);
  jest
    .spyOn(environment.services.archive, 'createArchive')
    .mockImplementation((_path, { signal, onProgress }) => {
      onProgress(0.5);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject)
      );
    });
  await renderSettings();
  await pressButton(/^Back up/);
}

test('without a walk, Back up gives the reason and is not a button', async () => {
  await renderSettings();

  expect(screen.getByText('No walks to back up yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Back up/ })).toBeNull();
});

test('both actions are disabled, with the reason, while a walk is recording', async () => {
  await recordWalk(environment);

  await renderSettings();

  expect(getButton(/^Back up/)).toBeDisabled();
  expect(getButton(/^Restore/)).toBeDisabled();
  expect(screen.getByText(/Pause or finish it/)).toBeOnTheScreen();
});

test('a paused walk can be backed up', async () => {
  await recordWalk(environment);
  await environment.dependencies.walk.recorder.pauseWalk();

  await renderSettings();

  expect(getButton(/^Back up/)).toBeEnabled();
});

test('a finished backup leaves through the share sheet', async () => {
  await recordFinishedWalk(environment);
  await renderSettings();

  await pressButton(/^Back up/);
  await pressButton('Save or share');

  expect(screen.getByLabelText('Photo: 1')).toBeOnTheScreen();
  expect(environment.device.getState().sharedFiles).toHaveLength(1);
});

test('the summary mentions a photo whose file is missing', async () => {
  const { photo } = await recordFinishedWalk(environment);
  await environment.services.fileSystem.deletePath(photo.filePath);
  await renderSettings();

  await pressButton(/^Back up/);

  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});

test('a running backup shows its progress', async () => {
  await startSuspendedBackup();

  expect(
    screen.getByRole('progressbar', { name: 'Making the file' })
  ).toHaveAccessibilityValue({ now: 65 });
});

test('a running backup keeps the screen awake', async () => {
  await startSuspendedBackup();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('Settings lets the screen lock without a transfer', async () => {
  await renderSettings();

  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('Cancel closes the dialog without a failure', async () => {
  await startSuspendedBackup();

  await pressButton('Cancel');

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(
    environment.dependencies.core.noticeStore.getState().notice
  ).toBeNull();
});

test('leaving Settings cancels a running backup', async () => {
  await startSuspendedBackup();

  act(() => router.navigate('/about'));
  await flushUpdates();

  expect(getTransferState(environment).transfer).toEqual({ status: 'idle' });
});

test('Home lists the restored walks', async () => {
  await renderSettings();

  await restoreFile();
  expect(screen.getByText('2 walks restored')).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton('Back');

  expect(getButton(/^Tokyo to Shimbashi/)).toBeOnTheScreen();
});

test('a restore enables Back up', async () => {
  await renderSettings();

  await restoreFile();
  await pressButton('Done');

  expect(getButton(/^Back up/)).toBeEnabled();
});

test('a foreign file gets a message that names the cause', async () => {
  await renderSettings();

  await restoreFile(Uint8Array.of(1, 2, 3, 4));

  expect(screen.getByText(/isn’t an Ekiwa backup/)).toBeOnTheScreen();
});

test('a second attempt removes the failure of the first', async () => {
  await renderSettings();
  await restoreFile(Uint8Array.of(1, 2, 3, 4));

  await restoreFile();

  expect(screen.queryByText(/isn’t an Ekiwa backup/)).toBeNull();
});

test('a launch deletes the previous backup file', async () => {
  await environment.services.fileSystem.writeText('cache/transfer/a.zip', '');

  await renderSettings();

  expect(readFiles(environment, 'cache/transfer')).toEqual({});
});

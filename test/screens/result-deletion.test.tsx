import { screen } from 'expo-router/testing-library';

import { createPhoto, listFileNames } from '../support/photo-fixtures';
import { renderApp } from '../support/render-app';
import {
  createFinishedWalk,
  openResult,
} from '../support/result-screen-actions';
import { pressButton } from '../support/screen-actions';
import { beginTestWalk, type WalkDriver } from '../support/walk-driver';
import { spyOnStatements } from '../support/walk-sql-spy';

async function createWalkWithPhoto() {
  const driver = await createFinishedWalk('yurakucho');
  await createPhoto(driver.environment, { walkId: driver.walkId });
  return driver;
}

function listPhotoFiles({ environment, walkId }: WalkDriver) {
  return listFileNames(environment, `documents/photos/${walkId}`);
}

test('acceptance check 11: Delete a walk', async () => {
  const driver = await createWalkWithPhoto();
  expect(listPhotoFiles(driver)).toHaveLength(2);
  await renderApp(driver.environment);
  await pressButton(/^Tokyo to Yurakucho/);

  await pressButton('Delete walk');
  await pressButton('Delete');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
  expect(listFileNames(driver.environment, 'documents/photos')).toEqual([]);
});

test('the dialog says what is removed and what stays', async () => {
  await openResult(await createWalkWithPhoto());

  await pressButton('Delete walk');

  expect(
    screen.getByText(/track, 2 stamps and 1 photo will be removed.*Photos stay/)
  ).toBeOnTheScreen();
});

test('"Keep walk" deletes nothing', async () => {
  const driver = await createWalkWithPhoto();
  await openResult(driver);

  await pressButton('Delete walk');
  await pressButton('Keep walk');

  expect(screen.queryByText('Delete this walk?')).toBeNull();
  expect(await driver.readWalk()).not.toBeNull();
});

test('a failed row deletion is shown and keeps the photo files', async () => {
  const driver = await createWalkWithPhoto();
  await openResult(driver);
  spyOnStatements(driver.environment.connection).shouldFail = (sql) =>
    sql.startsWith('DELETE');

  await pressButton('Delete walk');
  await pressButton('Delete');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(listPhotoFiles(driver)).toHaveLength(2);
});

test('deleting the walk in progress stops location updates', async () => {
  const driver = await beginTestWalk();
  await openResult(driver);

  await pressButton('Delete walk');
  await pressButton('Delete');

  expect(driver.device.getState().isLocationStarted).toBe(false);
});

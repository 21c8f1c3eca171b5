import sharp from 'sharp';

import { paths } from '@/core/navigation/paths';

import { SAMPLE_WALKS } from '../../dev/simulator/sample-walks';
import { expect, test } from './support/fixtures';

test('the shared image is a PNG of 1080 x 1350 pixels', async ({
  app,
  page,
}) => {
  await app.launch();
  const walkId = await app.simulator.seedWalk(SAMPLE_WALKS.threeStations);
  await app.simulator.openPath(paths.getResult(walkId));
  await app.press('Share walk');
  const pendingDownload = page.waitForEvent('download');

  await app.press('Share image');

  const download = await pendingDownload;
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1350,
  });
});

test('the end of a long gallery mounts only the photos near the viewport', async ({
  app,
  page,
}) => {
  await app.launch();
  const walkId = await app.simulator.seedWalk({
    ...SAMPLE_WALKS.threeStations,
    photoCount: 60,
  });
  await app.simulator.openPath(paths.getResult(walkId));
  const deleteButton = page.getByRole('button', { name: 'Delete walk' });

  await expect(async () => {
    await deleteButton.scrollIntoViewIfNeeded();
    await app.waitUntilSettled();
    await expect(deleteButton).toBeInViewport({ timeout: 1 });
  }).toPass();

  const photoCount = await page
    .getByRole('button', { name: /^Photo(,| at)/ })
    .count();
  expect(photoCount).toBeGreaterThan(0);
  // The timeline and the gallery hold 120 between them.
  expect(photoCount).toBeLessThan(80);
});

import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openCamera, savePhoto } from './support/photo-steps';

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await openCamera(app);
  await app.press('Take photo');
});

test('a saved photo and its comment survive a restart', async ({
  app,
  page,
}) => {
  await savePhoto(app, '浜松町のモノレール 🚝');

  await app.reload();
  await app.press(/^Photo near/);

  await expect(page.getByText('浜松町のモノレール 🚝')).toBeVisible();
  await expect(page.getByAltText('Photo', { exact: true })).toHaveJSProperty(
    'naturalWidth',
    1200
  );
});

test('a double tap zooms the full-screen photo', async ({ app, page }) => {
  await savePhoto(app, '');
  await app.press(/^Photo near/);
  await app.press('View full screen');
  const image = page.getByRole('dialog').getByAltText('Photo');
  const { width } = await getBox(image);

  await image.dblclick({ delay: 30 });

  await expect
    .poll(async () => (await getBox(image)).width)
    .toBeGreaterThan(2 * width);
});

test('the field and Save fit in the height that a keyboard leaves', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await app.waitUntilSettled();

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save photo' })).toBeInViewport(
    { ratio: 1 }
  );
});

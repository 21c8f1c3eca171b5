import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function getAppFrame(page: Page) {
  return page.getByTitle('Ekiwa').contentFrame();
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 860 } });

  test.beforeEach(async ({ app }) => {
    await app.page.goto('/');
  });

  test('the app has a phone-sized window', async ({ page }) => {
    const body = getAppFrame(page).locator('body');

    expect(await body.evaluate(() => window.innerWidth)).toBe(390);
  });

  test('one press walks to the first stamp', async ({ page }) => {
    await pressButton(page, 'To next station');

    await expect(page.getByText('2 of 30 stamps')).toBeVisible();
  });

  test('the walker keeps walking after a reload', async ({ page }) => {
    await pressButton(page, 'Walk the loop');
    await page.getByRole('button', { name: 'Stop walking' }).waitFor();

    await page.reload();

    await expect(page.getByText(/^[3-9] of 30 stamps/)).toBeVisible();
  });

  test('sample history replaces the empty Home', async ({ page }) => {
    await page.getByRole('tab', { name: 'Data' }).click();

    const restart = page.waitForEvent('load', { timeout: 120_000 });
    await pressButton(page, 'Load sample history');
    await restart;

    await expect(getAppFrame(page).getByText('Past walks')).toBeVisible();
  });

  test('a reset returns to a fresh install', async ({ page }) => {
    await pressButton(page, 'Walk the loop');
    await page.getByRole('button', { name: 'Stop walking' }).waitFor();
    await page.getByRole('tab', { name: 'Data' }).click();

    await pressButton(page, 'Reset to a fresh install');

    await expect(getAppFrame(page).getByText('No walks yet')).toBeVisible();
  });
});

test('a narrow window has the simulator behind a handle', async ({ app }) => {
  await app.page.goto('/');

  await pressButton(app.page, 'Open the simulator');

  await expect(app.page.getByText('Walk the loop').last()).toBeVisible();
});

test('the clock and the position survive a reload', async ({ app }) => {
  await app.launch();
  await app.simulator.moveToStation('shibuya');
  const { currentFix, timeMs } = await app.simulator.getDeviceState();

  await app.reload();

  expect(await app.simulator.getDeviceState()).toMatchObject({
    currentFix,
    timeMs,
  });
});

test('a paused walk receives no fixes', async ({ app }) => {
  await app.launch();
  await app.simulator.beginWalk();
  await app.simulator.pauseWalk();

  await app.simulator.walkStations(1);

  const walk = await app.simulator.getCurrentWalk();
  expect(walk?.stampedStationIds).toEqual(['tokyo']);
});

test.describe('in a Japanese browser', () => {
  test.use({ locale: 'ja-JP' });

  test('the app starts in Japanese', async ({ app }) => {
    await app.launch();

    expect((await app.simulator.getDeviceState()).language).toBe('ja');
  });
});

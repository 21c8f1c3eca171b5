import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/e2e/support/launch-options';

const EXPORT_PORT = 8090;
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;

/** A running preview to use in place of the static export in dev/dist. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...getLaunchOptions(),
    actionTimeout: 20_000,
    baseURL: previewUrl ?? EXPORT_URL,
    hasTouch: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        url: EXPORT_URL,
      },
});

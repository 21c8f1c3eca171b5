import type { Page } from '@playwright/test';

import type { Simulator } from '../../../dev/simulator/create-simulator';
import { waitUntilSettled } from './wait-until-settled';

const BUNDLE_TIMEOUT_MS = 150_000;

type RemoteMethods<Target> = {
  [Name in keyof Target]: Target[Name] extends (
    ...parameters: infer Parameters
  ) => infer Value
    ? (...parameters: Parameters) => Promise<Awaited<Value>>
    : never;
};

/** Forwards each method call to the page, then waits for the screen to settle. */
function createRemoteSimulator(page: Page) {
  return new Proxy({} as RemoteMethods<Simulator>, {
    get:
      (_target, name: keyof Simulator) =>
      async (...parameters: unknown[]) => {
        const value = await page.evaluate(
          ([methodName, methodParameters]) =>
            Reflect.apply(
              window.simulator?.[methodName] as () => unknown,
              undefined,
              methodParameters
            ),
          [name, parameters] as const
        );
        await waitUntilSettled(page);
        return value;
      },
  });
}

export function createAppDriver(page: Page) {
  const simulator = createRemoteSimulator(page);

  async function loadPage(navigate: () => Promise<unknown>) {
    const bundleResponse = page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: BUNDLE_TIMEOUT_MS }
    );
    const [response] = await Promise.all([bundleResponse, navigate()]);
    if (response.status() >= 400) {
      throw new Error(`The bundle failed to build: ${await response.text()}`);
    }
    await page.waitForFunction(() => window.simulator);
    // The handle belongs to the preview, not to the app under test.
    await page.addStyleTag({
      content: '[data-testid="simulator-handle"] { display: none }',
    });
    await waitUntilSettled(page);
  }

  return {
    page,
    simulator,
    waitUntilSettled: () => waitUntilSettled(page),

    /** Starts a fresh install whose clock advances only through `simulator`. */
    async launch() {
      await page.addInitScript(() => {
        if (localStorage.getItem('simulator.state') !== null) return;
        localStorage.setItem('simulator.state', '{"isClockFrozen":true}');
      });
      await loadPage(() => page.goto('/'));
    },

    /** Restarts the app over its stored data, at `path` or where it is. */
    async reload(path?: string) {
      await loadPage(() => page.goto(path ?? page.url()));
    },

    /**
     * Chromium drops the change event if a render reads the media query before
     * the next frame, so the screen must be idle on both sides of the change.
     */
    async setColorScheme(colorScheme: 'light' | 'dark') {
      await waitUntilSettled(page);
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
    },

    /** Presses the last visible button named `name`, which is the topmost. */
    async press(name: string | RegExp) {
      await page.getByRole('button', { name }).last().click();
      await waitUntilSettled(page);
    },
  };
}

export type App = ReturnType<typeof createAppDriver>;

import { expect, test as baseTest } from '@playwright/test';

import { type App, createAppDriver } from './app-driver';

/** Fails the test on a console error or warning, or a cross-origin request. */
export const test = baseTest.extend<{ app: App }>({
  app: async ({ baseURL, context, page }, runTest) => {
    const problems: string[] = [];
    const { origin } = new URL(baseURL ?? '');

    page.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        problems.push(`console.${message.type()}: ${message.text()}`);
      }
    });
    page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
    await context.route(
      (url) => url.origin !== origin,
      (route) => {
        problems.push(`Cross-origin request: ${route.request().url()}`);
        return route.abort();
      }
    );
    // An unanswered socket keeps Metro from reloading the page during a test.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

    await runTest(createAppDriver(page));

    expect(problems).toEqual([]);
  },
});

export { expect };

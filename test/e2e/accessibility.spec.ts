import type { Page } from '@playwright/test';
import axe from 'axe-core';

import {
  enterScreenState,
  loadScreenStates,
} from '../screenshots/screen-state';
import { expect, test } from './support/fixtures';

async function findSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      resultTypes: ['violations'],
    })
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => ({ id, html, failureSummary }))
    );
}

for (const state of loadScreenStates()) {
  test(`${state.name} has no serious accessibility violation`, async ({
    app,
    page,
  }) => {
    await enterScreenState(app, state);
    await page.addScriptTag({ content: axe.source });

    for (const colorScheme of ['light', 'dark'] as const) {
      await app.setColorScheme(colorScheme);

      expect.soft(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}

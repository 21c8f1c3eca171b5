import { join } from 'node:path';

import { test } from '../e2e/support/fixtures';
import { writeMontage } from './montage';
import { enterScreenState, loadScreenStates } from './screen-state';
import { applyPhone, applyVariant, selectVariants } from './variants';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

const variants = selectVariants(process.env.VARIANTS);

for (const state of loadScreenStates()) {
  test(state.name, async ({ app, context, page }) => {
    const session = await context.newCDPSession(page);
    await applyPhone(app, { phone: variants[0]!.phone, session });
    await enterScreenState(app, state);

    const imagePaths = [];
    for (const variant of variants) {
      const path = join(OUTPUT_DIRECTORY, state.name, `${variant.name}.png`);
      await applyVariant(app, { variant, session });
      await page.screenshot({ path });
      imagePaths.push(path);
    }
    await writeMontage(imagePaths, join(OUTPUT_DIRECTORY, `${state.name}.png`));
  });
}

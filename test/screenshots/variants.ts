import type { CDPSession } from '@playwright/test';

import type { App } from '../e2e/support/app-driver';
import { scaleText } from './scale-text';

const PHONES = {
  360: { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  430: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

export interface Variant {
  readonly name: string;
  readonly colorScheme: 'light' | 'dark';
  readonly language: 'en' | 'ja';
  readonly phone: (typeof PHONES)[keyof typeof PHONES];
  readonly textScale: number;
}

const STANDARD_VARIANTS: Variant[] = [PHONES[430], PHONES[360]].flatMap(
  (phone) =>
    (['en', 'ja'] as const).flatMap((language) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${colorScheme}-${language}-${phone.width}`,
        colorScheme,
        language,
        phone,
        textScale: 1,
      }))
    )
);

const LARGE_TEXT_VARIANT: Variant = {
  name: 'large-text',
  colorScheme: 'light',
  language: 'en',
  phone: PHONES[360],
  textScale: 2,
};

/** `filter` is a comma-separated list of substrings of variant names. */
export function selectVariants(filter = ''): Variant[] {
  const variants = [...STANDARD_VARIANTS, LARGE_TEXT_VARIANT].filter(
    ({ name }) => filter.split(',').some((part) => name.includes(part))
  );
  if (variants.length === 0) {
    throw new Error(`No variant name matches filter "${filter}"`);
  }
  return variants;
}

export async function applyPhone(
  { page }: App,
  { phone, session }: { phone: Variant['phone']; session: CDPSession }
) {
  await page.setViewportSize({ width: phone.width, height: phone.height });
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });
}

export async function applyVariant(
  app: App,
  { variant, session }: { variant: Variant; session: CDPSession }
) {
  await applyPhone(app, { phone: variant.phone, session });
  await app.setColorScheme(variant.colorScheme);
  await app.simulator.setLanguage(variant.language);
  // The second pass covers text that the first one's layout change rendered.
  for (let pass = 0; pass < 2; pass += 1) {
    await scaleText(app.page, variant.textScale);
    await app.waitUntilSettled();
  }
}

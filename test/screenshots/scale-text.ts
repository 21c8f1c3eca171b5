import type { Page } from '@playwright/test';

const MAX_SCALED_SIZE_PX = 80;

/**
 * Approximates the system's text size setting, which react-native-web ignores.
 * Unlike a phone, it also scales text that opts out or shrinks to fit.
 */
export async function scaleText(page: Page, scale: number) {
  const content = await page.evaluate(
    ({ factor, maxSizePx }) =>
      ['font-size', 'line-height']
        .flatMap((property) => {
          const createRule = (selector: string, sizePx: number) =>
            `${selector} { ${property}: ${sizePx * factor}px !important }`;
          const classRules = [...document.styleSheets]
            .flatMap((sheet) => [...sheet.cssRules])
            .filter((rule) => rule instanceof CSSStyleRule)
            .filter(({ style }) =>
              style.getPropertyValue(property).endsWith('px')
            )
            .map(({ selectorText, style }) =>
              createRule(
                selectorText,
                parseFloat(style.getPropertyValue(property))
              )
            );
          const inlineRules = Array.from({ length: maxSizePx }, (_, sizePx) =>
            createRule(`[style*="${property}: ${sizePx}px"]`, sizePx)
          );
          return [...classRules, ...inlineRules];
        })
        .join('\n'),
    { factor: scale, maxSizePx: MAX_SCALED_SIZE_PX }
  );
  await page.addStyleTag({ content });
}

import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  readonly memoizedProps: TextProps | null;
  readonly return: Fiber | null;
  readonly stateNode: unknown;
}

/**
 * Applies the system's text size setting and `adjustsFontSizeToFit` as a phone
 * does. react-native-web ignores both and drops their props before the DOM, so
 * they are read from React's fibers.
 */
export async function scaleText(page: Page, systemScale: number) {
  await page.evaluate((fontScale) => {
    const SHRINK_STEP = 0.02;

    function getTextProps(element: HTMLElement): TextProps {
      const container = (element.closest('[dir="auto"]') ?? element)
        .parentElement;
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber')
      )?.[1];
      let props = {};
      for (; fiber && fiber.stateNode !== container; fiber = fiber.return) {
        props = { ...fiber.memoizedProps, ...props };
      }
      return props;
    }

    function isOverflowing(element: HTMLElement, { numberOfLines }: TextProps) {
      return numberOfLines === 1
        ? element.scrollWidth > element.clientWidth
        : element.scrollHeight > element.clientHeight + 1;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea'
    );
    // Animations override inline styles without replacing React's own values.
    const ANIMATION_ID = 'text-scale';
    for (const animation of document.getAnimations()) {
      if (animation.id === ANIMATION_ID) animation.cancel();
    }

    const texts = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: getTextProps(element) };
    });

    const scaledTexts = texts.map(
      ({ element, fontSize, lineHeight, props }) => {
        const scale =
          props.allowFontScaling === false
            ? 1
            : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
        const animation = element.animate(null, {
          fill: 'forwards',
          id: ANIMATION_ID,
        });
        animation.persist();
        function setShrinkFactor(factor: number) {
          (animation.effect as KeyframeEffect).setKeyframes({
            fontSize: `calc(${fontSize} * ${scale * factor})`,
            lineHeight:
              lineHeight === 'normal'
                ? lineHeight
                : `calc(${lineHeight} * ${scale})`,
          });
        }
        setShrinkFactor(1);
        return { element, props, setShrinkFactor };
      }
    );

    for (const { element, props, setShrinkFactor } of scaledTexts) {
      if (!props.adjustsFontSizeToFit) continue;
      const minFactor = props.minimumFontScale ?? SHRINK_STEP;
      let factor = 1;
      while (factor > minFactor && isOverflowing(element, props)) {
        factor -= SHRINK_STEP;
        setShrinkFactor(factor);
      }
    }
  }, systemScale);
}

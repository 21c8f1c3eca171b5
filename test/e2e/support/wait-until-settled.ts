import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 8;
/** Bounds the wait on a screen that animates forever, such as a pulsing dot. */
const MAX_FRAME_COUNT = 180;

/** Waits until the database, images, animations and DOM are all idle. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ({ idleFrameCount, maxFrameCount }) => {
      const isLoading = () =>
        Boolean(window.simulator?.isBusy()) ||
        [...document.images].some(
          (image) => !image.complete && image.loading !== 'lazy'
        );
      const isAnimating = () =>
        document
          .getAnimations()
          .some(
            ({ effect, playState }) =>
              playState === 'running' &&
              effect?.getTiming().iterations !== Infinity
          );

      let frame = 0;
      let lastActiveFrame = 0;
      const observer = new MutationObserver(() => {
        lastActiveFrame = frame;
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (
        isLoading() ||
        (frame - lastActiveFrame < idleFrameCount && frame < maxFrameCount)
      ) {
        await new Promise(requestAnimationFrame);
        frame += 1;
        if (isLoading() || isAnimating()) lastActiveFrame = frame;
      }
      observer.disconnect();
    },
    { idleFrameCount: IDLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT }
  );
}

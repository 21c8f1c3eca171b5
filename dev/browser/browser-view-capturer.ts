import { captureRef } from 'react-native-view-shot';

import { FONT_FAMILY } from '@/core/theme/tokens';
import type { ViewCapturer } from '@/features/history/domain/history-services';

/** A browser has no temporary files, so the capture is a data URI. */
export const browserViewCapturer: ViewCapturer = {
  captureView: ({ view, widthPx, heightPx }) => {
    // The capture draws each SVG as an image, which cannot use the page's fonts.
    for (const label of (view as HTMLElement).querySelectorAll('text')) {
      label.style.fontFamily = `${FONT_FAMILY}, sans-serif`;
    }
    return captureRef(
      { current: view },
      { format: 'png', result: 'data-uri', width: widthPx, height: heightPx }
    );
  },
};

import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '../../domain/history-services';

/** On iOS, `captureRef` takes points and returns a path; on Android, pixels and a URI. */
export const viewCapturer: ViewCapturer = {
  captureView: async ({ view, widthPx, heightPx }) => {
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(
      { current: view },
      {
        format: 'png',
        result: 'tmpfile',
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
      }
    );
    return isIos ? `file://${location}` : location;
  },
};

import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapturer } from '@/features/history/data/device/view-capturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const REQUEST = { view: {}, widthPx: 1080, heightPx: 1350 };

test.each([
  [2, { width: 540, height: 675 }],
  [3, { width: 360, height: 450 }],
])(
  'at density %d, the size is in points on iOS and in pixels on Android',
  async (density, sizeInPoints) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

    await viewCapturer.captureView(REQUEST);

    expect(captureRef.mock.lastCall[1]).toMatchObject(
      Platform.select({
        ios: sizeInPoints,
        android: { width: 1080, height: 1350 },
      })
    );
  }
);

test('the capture resolves to a file URI', async () => {
  captureRef.mockResolvedValue(
    Platform.select({
      ios: '/tmp/capture.png',
      android: 'file:///tmp/capture.png',
    })
  );

  expect(await viewCapturer.captureView(REQUEST)).toBe(
    'file:///tmp/capture.png'
  );
});

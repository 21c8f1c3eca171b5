import type { PhotoServices } from '@/features/photos/domain/photo-services';

import { type FakeDevice, isGranted } from './fake-device';

/** Image resizing differs between Node and the browser, so it is omitted. */
export function createFakePhotoServices(
  device: FakeDevice
): Omit<PhotoServices, 'imageResizer'> {
  return {
    nowPlaying: {
      get: async () =>
        isGranted(device, 'music') ? device.getState().song : null,
    },
    photoLibrary: {
      addPhoto: async (uri) =>
        device.setState(({ libraryPhotoUris }) => ({
          libraryPhotoUris: [...libraryPhotoUris, uri],
        })),
    },
  };
}

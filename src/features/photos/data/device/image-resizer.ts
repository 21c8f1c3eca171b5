import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { ImageResizer } from '../../domain/photo-services';

const JPEG_QUALITY = 0.8;

export const imageResizer: ImageResizer = {
  resizeImage: async (sourceUri, targetWidth) => {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await context.resize({ width: targetWidth }).renderAsync();
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return uri;
    } finally {
      // Both objects hold a decoded bitmap in native memory.
      image?.release();
      context.release();
    }
  },
};

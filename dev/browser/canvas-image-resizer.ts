import type { ImageResizer } from '@/features/photos/domain/photo-services';

const JPEG_QUALITY = 0.8;

export const canvasImageResizer: ImageResizer = {
  resizeImage: async (sourceUri, targetWidth) => {
    const source = await (await fetch(sourceUri)).blob();
    const bitmap = await createImageBitmap(source, {
      resizeWidth: targetWidth,
      resizeQuality: 'high',
    });
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    bitmap.close();
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
    );
  },
};

import sharp from 'sharp';

const MAX_COLUMN_COUNT = 5;
const SCREENSHOT_PIXEL_RATIO = 2;
const GAP_PX = 16;
const BACKGROUND_COLOR = '#8A9088';

/** Writes the screenshots side by side, at one pixel per point. */
export async function writeMontage(imagePaths: string[], outputPath: string) {
  const images = await Promise.all(
    imagePaths.map(async (imagePath) => {
      const { width } = await sharp(imagePath).metadata();
      return sharp(imagePath)
        .resize(Math.round(width / SCREENSHOT_PIXEL_RATIO))
        .toBuffer();
    })
  );
  const [firstImage, ...otherImages] = images;
  const montage =
    otherImages.length === 0
      ? sharp(firstImage)
      : sharp(images, {
          join: {
            across: Math.min(images.length, MAX_COLUMN_COUNT),
            background: BACKGROUND_COLOR,
            shim: GAP_PX,
          },
        });
  await montage.png().toFile(outputPath);
}

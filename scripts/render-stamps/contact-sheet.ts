import sharp from 'sharp';

const PAPER_COLOR = '#F6EEDC';
const MAX_COLUMN_COUNT = 7;
const THUMBNAIL_SIZE = 280;
const GAP = 20;

function getCellOffset(cellIndex: number): number {
  return GAP + cellIndex * (THUMBNAIL_SIZE + GAP);
}

export async function renderContactSheet(images: Buffer[]): Promise<Buffer> {
  const columnCount = Math.min(images.length, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(images.length / columnCount);
  const thumbnails = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image).resize(THUMBNAIL_SIZE).toBuffer(),
      left: getCellOffset(index % columnCount),
      top: getCellOffset(Math.floor(index / columnCount)),
    }))
  );
  return sharp({
    create: {
      width: getCellOffset(columnCount),
      height: getCellOffset(rowCount),
      channels: 3,
      background: PAPER_COLOR,
    },
  })
    .composite(thumbnails)
    .png({ palette: true, dither: 0, effort: 4 })
    .toBuffer();
}

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

/** Four times the 72 dpi of the SVG files, for 1200 x 1600 pixels. */
const DENSITY_DPI = 288;
const JPEG_QUALITY = 78;

for (const fileName of readdirSync(__dirname)) {
  if (!fileName.endsWith('.svg')) continue;
  void sharp(join(__dirname, fileName), { density: DENSITY_DPI })
    .jpeg({ mozjpeg: true, quality: JPEG_QUALITY })
    .toFile(join(__dirname, fileName.replace('.svg', '.jpg')));
}

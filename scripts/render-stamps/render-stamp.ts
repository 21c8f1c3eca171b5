import sharp from 'sharp';

import { STAMP_CANVAS_SIZE } from '../../src/features/stamps/domain/stamp-frame';
import {
  clampValue,
  createDisplacementMap,
  createSpeckleMap,
  getChannelValue,
  sampleChannel,
} from './ink-texture';
import type { Stamp } from './stamp-catalog';
import { drawStampLayers } from './stamp-layers';
import { rasterizeSvg } from './svg-canvas';

const RED = 0;
const GREEN = 1;
const ALPHA = 3;

const ARTWORK_DISPLACEMENT = 1.9;
const LETTERING_DISPLACEMENT = 1.1;
const EDGE_CONTRAST = 1.5;
/** Quantizes alpha to 16 levels, which keeps the palette PNG small. */
const ALPHA_STEP = 17;

function createAlphaChannel(stamp: Stamp): Buffer {
  const layers = drawStampLayers(stamp);
  const artwork = rasterizeSvg(layers.artwork);
  const lettering = rasterizeSvg(layers.lettering);
  const displacementMap = createDisplacementMap(stamp.textureSeed);
  const speckleMap = createSpeckleMap(stamp.textureSeed);

  function getArtworkLuminance(x: number, y: number): number {
    const luminance = sampleChannel(artwork, x, y, RED);
    return clampValue((luminance - 0.5) * EDGE_CONTRAST + 0.5, 0, 1);
  }

  function compositeLettering(x: number, y: number, backdrop: number): number {
    const opacity = sampleChannel(lettering, x, y, ALPHA);
    return sampleChannel(lettering, x, y, RED) + backdrop * (1 - opacity);
  }

  const alphaChannel = Buffer.alloc(STAMP_CANVAS_SIZE ** 2);
  for (let y = 0; y < STAMP_CANVAS_SIZE; y++) {
    for (let x = 0; x < STAMP_CANVAS_SIZE; x++) {
      const offsetX = getChannelValue(displacementMap, x, y, RED) - 0.5;
      const offsetY = getChannelValue(displacementMap, x, y, GREEN) - 0.5;
      const artworkLuminance = getArtworkLuminance(
        x + offsetX * ARTWORK_DISPLACEMENT,
        y + offsetY * ARTWORK_DISPLACEMENT
      );
      const speckle = getChannelValue(speckleMap, x, y, RED);
      const luminance = compositeLettering(
        x + offsetX * LETTERING_DISPLACEMENT,
        y + offsetY * LETTERING_DISPLACEMENT,
        1 - (1 - artworkLuminance) * (1 - speckle)
      );
      alphaChannel[y * STAMP_CANVAS_SIZE + x] =
        Math.round(((1 - luminance) * 255) / ALPHA_STEP) * ALPHA_STEP;
    }
  }
  return alphaChannel;
}

/** Returns a PNG in one ink colour whose alpha channel carries the design. */
export async function renderStamp(stamp: Stamp): Promise<Buffer> {
  const size = { width: STAMP_CANVAS_SIZE, height: STAMP_CANVAS_SIZE };
  return sharp({ create: { ...size, channels: 3, background: stamp.inkColor } })
    .joinChannel(createAlphaChannel(stamp), { raw: { ...size, channels: 1 } })
    .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}

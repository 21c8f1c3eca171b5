import { Resvg } from '@resvg/resvg-js';

import { STAMP_CANVAS_SIZE } from '../../src/features/stamps/domain/stamp-frame';

export const CHANNEL_COUNT = 4;

const FONT_FILES = [
  require.resolve('@expo-google-fonts/kaisei-decol/700Bold/KaiseiDecol_700Bold.ttf'),
  require.resolve('@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf'),
];

function parseSvg(markup: string): Resvg {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${STAMP_CANVAS_SIZE}" height="${STAMP_CANVAS_SIZE}">${markup}</svg>`;
  return new Resvg(svg, {
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
  });
}

/** Returns the canvas as premultiplied RGBA pixels. */
export function rasterizeSvg(markup: string): Buffer {
  return parseSvg(markup).render().pixels;
}

export function measureSvgWidth(markup: string): number {
  const boundingBox = parseSvg(markup).getBBox();
  if (!boundingBox) {
    throw new Error(`SVG markup has no bounding box: ${markup}`);
  }
  return boundingBox.width;
}

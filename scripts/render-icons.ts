import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { STAMP_CANVAS_SIZE } from '../src/features/stamps/domain/stamp-frame';
import {
  createDisplacementMap,
  createSpeckleMap,
  getChannelValue,
  sampleChannel,
} from './render-stamps/ink-texture';
import { PROJECT_ROOT } from './render-stamps/stamp-catalog';
import { rasterizeSvg } from './render-stamps/svg-canvas';

const MARK_PATH = path.join(PROJECT_ROOT, 'assets/identity/mark.svg');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/images');

const PINE = '#235C3A';
const PAPER = '#F8F1E2';
const WHITE = '#FFFFFF';

const RED = 0;
const GREEN = 1;
const TEXTURE_SEED = 7;
const EDGE_DISPLACEMENT_PX = 3;

/** Android's safe zone is a circle of 66 dp on a 108 dp layer: 625 of 1024 px. */
const ADAPTIVE_MARK_SIZE_PX = 600;

interface IconSpecification {
  readonly fileName: string;
  readonly imageSizePx: number;
  readonly markSizePx: number;
  readonly inkColor: string;
  readonly hasSpeckle: boolean;
  readonly paperShape: 'square' | 'disc' | 'none';
}

const ICONS: readonly IconSpecification[] = [
  {
    fileName: 'icon.png',
    imageSizePx: 1024,
    markSizePx: 880,
    inkColor: PINE,
    hasSpeckle: true,
    paperShape: 'square',
  },
  {
    fileName: 'adaptive-icon.png',
    imageSizePx: 1024,
    markSizePx: ADAPTIVE_MARK_SIZE_PX,
    inkColor: PINE,
    hasSpeckle: true,
    paperShape: 'none',
  },
  {
    fileName: 'monochrome-icon.png',
    imageSizePx: 1024,
    markSizePx: ADAPTIVE_MARK_SIZE_PX,
    inkColor: WHITE,
    hasSpeckle: false,
    paperShape: 'none',
  },
  {
    fileName: 'notification-icon.png',
    imageSizePx: 96,
    markSizePx: 88,
    inkColor: WHITE,
    hasSpeckle: false,
    paperShape: 'none',
  },
  {
    fileName: 'splash-icon.png',
    imageSizePx: 1024,
    markSizePx: 940,
    inkColor: PINE,
    hasSpeckle: true,
    paperShape: 'disc',
  },
];

function createAlphaChannel(markSvg: string, hasSpeckle: boolean): Buffer {
  const mark = rasterizeSvg(
    `<rect width="100%" height="100%" fill="${WHITE}"/>${markSvg}`
  );
  const displacementMap = createDisplacementMap(TEXTURE_SEED);
  const speckleMap = createSpeckleMap(TEXTURE_SEED);

  const alphaChannel = Buffer.alloc(STAMP_CANVAS_SIZE ** 2);
  for (let y = 0; y < STAMP_CANVAS_SIZE; y++) {
    for (let x = 0; x < STAMP_CANVAS_SIZE; x++) {
      const offsetX = getChannelValue(displacementMap, x, y, RED) - 0.5;
      const offsetY = getChannelValue(displacementMap, x, y, GREEN) - 0.5;
      const luminance = sampleChannel(
        mark,
        x + offsetX * EDGE_DISPLACEMENT_PX,
        y + offsetY * EDGE_DISPLACEMENT_PX,
        RED
      );
      const speckle = hasSpeckle ? getChannelValue(speckleMap, x, y, RED) : 0;
      alphaChannel[y * STAMP_CANVAS_SIZE + x] = Math.round(
        (1 - luminance) * (1 - speckle) * 255
      );
    }
  }
  return alphaChannel;
}

async function renderMark(
  markSvg: string,
  icon: IconSpecification
): Promise<Buffer> {
  const size = { width: STAMP_CANVAS_SIZE, height: STAMP_CANVAS_SIZE };
  const mark = await sharp({
    create: { ...size, channels: 3, background: icon.inkColor },
  })
    .joinChannel(createAlphaChannel(markSvg, icon.hasSpeckle), {
      raw: { ...size, channels: 1 },
    })
    .png()
    .toBuffer();
  // sharp resizes before it joins channels, so resizing needs a second pipeline.
  return sharp(mark).resize(icon.markSizePx).toBuffer();
}

function drawPaper({ imageSizePx, paperShape }: IconSpecification): Buffer {
  const shapes = {
    square: `<rect width="100%" height="100%" fill="${PAPER}"/>`,
    disc: `<circle cx="50%" cy="50%" r="50%" fill="${PAPER}"/>`,
    none: '',
  };
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSizePx}" height="${imageSizePx}">${shapes[paperShape]}</svg>`
  );
}

async function writeIcon(
  markSvg: string,
  icon: IconSpecification
): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, icon.fileName);
  const image = sharp(drawPaper(icon)).composite([
    { input: await renderMark(markSvg, icon) },
  ]);
  if (icon.paperShape === 'square') {
    // The App Store rejects an icon that has an alpha channel.
    image.removeAlpha();
  }
  await image.png({ compressionLevel: 9 }).toFile(filePath);
  console.log(path.relative(PROJECT_ROOT, filePath));
}

async function main(): Promise<void> {
  const markSvg = await readFile(MARK_PATH, 'utf8');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const icon of ICONS) {
    await writeIcon(markSvg, icon);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

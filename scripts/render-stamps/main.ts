import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { renderContactSheet } from './contact-sheet';
import { renderStamp } from './render-stamp';
import {
  assertScenesExist,
  getStamp,
  getStationIds,
  PROJECT_ROOT,
} from './stamp-catalog';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/stamps');
const FULL_SHEET_PATH = path.join(PROJECT_ROOT, 'docs/images/stamps.png');

async function writeImage(filePath: string, image: Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, image);
  const kilobytes = Math.round(image.length / 1000);
  console.log(`${path.relative(PROJECT_ROOT, filePath)} (${kilobytes} kB)`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { sheet: { type: 'string' } },
    allowPositionals: true,
  });
  const isFullSet = positionals.length === 0;
  const stamps = (isFullSet ? getStationIds() : positionals).map(getStamp);
  assertScenesExist(stamps);

  const images: Buffer[] = [];
  for (const stamp of stamps) {
    const image = await renderStamp(stamp).catch((cause: unknown) => {
      throw new Error(`Cannot render "${stamp.stationId}": ${String(cause)}`);
    });
    const imagePath = path.join(OUTPUT_DIRECTORY, `${stamp.stationId}.png`);
    await writeImage(imagePath, image);
    images.push(image);
  }

  const sheetPath = values.sheet ?? (isFullSet ? FULL_SHEET_PATH : undefined);
  if (sheetPath) {
    await writeImage(sheetPath, await renderContactSheet(images));
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

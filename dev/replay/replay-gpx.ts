import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTranslation } from '@/core/i18n/translation';

import { unwrapResult } from '../tracks/unwrap-result';
import type { Replay } from './replay-track';

/** Copies the file that the app would share to `outputPath`. */
export async function writeReplayGpx(
  { dependencies, walkId }: Replay,
  outputPath: string
): Promise<void> {
  const { uri } = await unwrapResult(
    dependencies.history.writeGpxFile(walkId, createTranslation('en'))
  );
  writeFileSync(outputPath, readFileSync(fileURLToPath(uri)));
}

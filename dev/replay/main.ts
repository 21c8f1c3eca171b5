import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { LocationFix } from '@/features/walk/domain/walk-services';

import { writeReplayGpx } from './replay-gpx';
import { parseReplayArguments } from './replay-options';
import { createReplayReport } from './replay-report';
import { replayTrack } from './replay-track';
import { parseTrackCsv } from './track-csv';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readTrackFile(filePath: string): LocationFix[] {
  try {
    return parseTrackCsv(readFileSync(filePath, 'utf8'));
  } catch (cause) {
    throw new Error(`${filePath}: ${getErrorMessage(cause)}`, { cause });
  }
}

async function replayFiles(args: string[]): Promise<void> {
  const options = parseReplayArguments(args);
  const rootDirectory = mkdtempSync(join(tmpdir(), 'ekiwa-replay-'));
  try {
    for (const [index, filePath] of options.filePaths.entries()) {
      const fixes = readTrackFile(filePath);
      const replay = await replayTrack(fixes, options, rootDirectory);
      console.log(JSON.stringify(await createReplayReport(replay)));
      const isLastFile = index === options.filePaths.length - 1;
      if (isLastFile && options.gpxPath !== undefined) {
        await writeReplayGpx(replay, options.gpxPath);
      }
    }
  } finally {
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}

replayFiles(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});

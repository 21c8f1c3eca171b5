import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';

export const MAX_BYTECODE_BYTES = 5_500_000;

/** Metro lists each source by its path from the project root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

const platformFilesSchema = v.object({ bundle: v.string() });
const metadataSchema = v.object({
  fileMetadata: v.object({
    ios: platformFilesSchema,
    android: platformFilesSchema,
  }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

export interface BundleReport {
  readonly sizeBytes: number;
  readonly moduleCount: number;
  readonly violations: readonly string[];
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Inspects one platform's output of `expo export --source-maps`. */
export function inspectBundle(
  exportDirectory: string,
  platform: 'ios' | 'android'
): BundleReport {
  const { fileMetadata } = v.parse(
    metadataSchema,
    readJson(join(exportDirectory, 'metadata.json'))
  );
  const bundlePath = join(exportDirectory, fileMetadata[platform].bundle);
  const { sources } = v.parse(sourceMapSchema, readJson(`${bundlePath}.map`));
  const sizeBytes = statSync(bundlePath).size;

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development source ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`source map does not list the entry ${ENTRY_SOURCE}`);
  }
  if (!bundlePath.endsWith('.hbc')) {
    violations.push(`${bundlePath} is not Hermes bytecode`);
  }
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`${sizeBytes} bytes exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  return { sizeBytes, moduleCount: sources.length, violations };
}

import { inspectBundle, MAX_BYTECODE_BYTES } from './inspect-bundle';

const EXPORT_DIRECTORY = 'dist';

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android'] as const) {
  const { sizeBytes, moduleCount, violations } = inspectBundle(
    EXPORT_DIRECTORY,
    platform
  );
  console.log(
    `${platform}: ${formatMegabytes(sizeBytes)} of ${formatMegabytes(MAX_BYTECODE_BYTES)}, ${moduleCount} modules`
  );
  for (const violation of violations) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}

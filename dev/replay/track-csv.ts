import { CsvError, parse } from 'csv-parse/sync';
import * as v from 'valibot';

import type { LocationFix } from '@/features/walk/domain/walk-services';

const HEADER = 'timestamp_ms,lat,lon,accuracy_m,speed_mps';
const MAX_EPOCH_SECONDS = 1e10;
const MIN_MEAN_INTERVAL_MS = 100;

function createNumberSchema(column: string): v.GenericSchema<string, number> {
  const message = (issue: v.BaseIssue<unknown>): string =>
    `${column} must be a number, received ${issue.received}`;
  return v.pipe(
    v.string(),
    v.regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, message),
    v.transform(Number),
    v.finite(message)
  );
}

const rowSchema = v.pipe(
  v.array(v.string()),
  v.length(5, (issue) => `expected 5 columns, received ${issue.received}`),
  v.tuple([
    createNumberSchema('timestamp_ms'),
    createNumberSchema('lat'),
    createNumberSchema('lon'),
    createNumberSchema('accuracy_m'),
    v.pipe(
      v.string(),
      v.transform((text) => (text === '' ? null : text)),
      v.nullable(createNumberSchema('speed_mps'))
    ),
  ])
);

function splitRows(text: string): string[][] {
  try {
    return parse(text, {
      bom: true,
      trim: true,
      relax_column_count: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    });
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    const rowNumber = Number(cause.records) + 1;
    throw new Error(`row ${rowNumber}: ${cause.message}`, { cause });
  }
}

function parseRow(fields: string[], rowNumber: number): LocationFix {
  const result = v.safeParse(rowSchema, fields);
  if (!result.success) {
    throw new Error(`row ${rowNumber}: ${result.issues[0].message}`);
  }
  const [timeMs, lat, lon, accuracyM, speedMps] = result.output;
  return { timeMs, lat, lon, accuracyM, speedMps };
}

/** Read as milliseconds, epoch seconds are in 1970 and implausibly dense. */
function hasTimesInSeconds(fixes: readonly LocationFix[]): boolean {
  const firstMs = fixes[0]?.timeMs ?? 0;
  const durationMs = (fixes.at(-1)?.timeMs ?? 0) - firstMs;
  return (
    firstMs < MAX_EPOCH_SECONDS &&
    durationMs > 0 &&
    durationMs / (fixes.length - 1) < MIN_MEAN_INTERVAL_MS
  );
}

/** Throws on a malformed file. Row numbers count the header as row 1. */
export function parseTrackCsv(text: string): LocationFix[] {
  const [header, ...rows] = splitRows(text);
  if (header?.join() !== HEADER) {
    throw new Error(
      `row 1: expected the header "${HEADER}", received "${header?.join() ?? ''}"`
    );
  }
  const fixes = rows.flatMap((fields, index) =>
    fields.join('') === '' ? [] : parseRow(fields, index + 2)
  );
  if (fixes.length === 0) throw new Error('row 2: expected at least one fix');
  if (hasTimesInSeconds(fixes)) {
    throw new Error(
      'row 2: timestamp_ms must be milliseconds, received seconds'
    );
  }
  return fixes;
}

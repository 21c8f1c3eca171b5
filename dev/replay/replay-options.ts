import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { DIRECTIONS, LINE_IDS } from '@/features/lines/domain/line';
import { getLine } from '@/features/lines/domain/line-catalog';
import type { WalkPlan } from '@/features/walk/domain/walk';

export interface ReplayOptions {
  readonly plan: WalkPlan;
  readonly batchSize: number;
  /** Batches between restarts. Undefined for none. */
  readonly restartInterval?: number;
}

export interface ReplayArguments extends ReplayOptions {
  readonly filePaths: readonly string[];
  /** Receives the GPX export of the last walk. */
  readonly gpxPath?: string;
}

function createCountSchema(option: string): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.regex(/^[1-9]\d*$/, `${option} must be a positive integer`),
    v.transform(Number)
  );
}

const valuesSchema = v.object(
  {
    line: v.picklist(LINE_IDS, `--line must be ${LINE_IDS.join(' or ')}`),
    start: v.string(),
    direction: v.picklist(DIRECTIONS, '--direction must be cw or ccw'),
    'batch-size': v.optional(createCountSchema('--batch-size'), '2'),
    'restart-interval': v.optional(createCountSchema('--restart-interval')),
    gpx: v.optional(v.pipe(v.string(), v.nonEmpty('--gpx must be a path'))),
  },
  '--line, --start and --direction are required'
);

/** Throws on an unknown, missing or invalid argument. */
export function parseReplayArguments(args: string[]): ReplayArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      line: { type: 'string' },
      start: { type: 'string' },
      direction: { type: 'string' },
      'batch-size': { type: 'string' },
      'restart-interval': { type: 'string' },
      gpx: { type: 'string' },
    },
  });
  const options = v.parse(valuesSchema, values);
  const { line: lineId, start: startStationId, direction } = options;
  const { stationIds } = getLine(lineId);
  if (!stationIds.includes(startStationId)) {
    throw new Error(`--start must be one of: ${stationIds.join(', ')}`);
  }
  if (positionals.length === 0) throw new Error('Expected a <track.csv> path');
  return {
    filePaths: positionals,
    plan: { lineId, startStationId, direction },
    batchSize: options['batch-size'],
    restartInterval: options['restart-interval'],
    gpxPath: options.gpx,
  };
}

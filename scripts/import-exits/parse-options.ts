import { parseArgs } from 'node:util';

import type { ImportOptions } from './import-exits';

const DEFAULT_ENDPOINT = 'https://overpass-api.de/api/interpreter';
const DEFAULT_STATIONS_PATH = 'src/features/lines/data/stations.json';

export const USAGE = `Usage: npm run import:exits -- [options]

  --response <file>       read a saved Overpass JSON response; make no request
  --endpoint <url>        Overpass server (default ${DEFAULT_ENDPOINT})
  --save-response <file>  keep the server's response
  --exclude <id>          omit an OpenStreetMap node (repeatable)
  --stations <file>       file to rewrite (default ${DEFAULT_STATIONS_PATH})
  --dry-run               report the result without rewriting the file
  --help                  print this text`;

function parseNodeId(text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new Error(`--exclude expects a numeric node ID, received "${text}"`);
  }
  return Number(text);
}

/** Returns null for `--help`. */
export function parseOptions(args: string[]): ImportOptions | null {
  const { values } = parseArgs({
    args,
    options: {
      response: { type: 'string' },
      endpoint: { type: 'string' },
      'save-response': { type: 'string' },
      exclude: { type: 'string', multiple: true, default: [] },
      stations: { type: 'string', default: DEFAULT_STATIONS_PATH },
      'dry-run': { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  if (values.help) return null;

  const { response, endpoint, 'save-response': saveResponsePath } = values;
  if (response !== undefined && (endpoint ?? saveResponsePath) !== undefined) {
    throw new Error(
      '--response cannot be combined with --endpoint or --save-response'
    );
  }

  return {
    stationsPath: values.stations,
    source:
      response === undefined
        ? { endpoint: endpoint ?? DEFAULT_ENDPOINT, saveResponsePath }
        : { responsePath: response },
    excludedNodeIds: values.exclude.map(parseNodeId),
    isDryRun: values['dry-run'],
  };
}

import { existsSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import stations from '../../src/features/lines/data/stations.json';
import stampDesigns from '../../src/features/stamps/data/stamp-designs.json';
import type { StampFrame } from '../../src/features/stamps/domain/stamp-frame';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const designSchema = v.object({
  frame: v.picklist(['notched', 'circle', 'square', 'hexagon']),
  ink: v.picklist(['vermilion', 'pine', 'indigo', 'teal', 'plum', 'persimmon']),
});
const designs = v.parse(v.record(v.string(), designSchema), stampDesigns);

const INK_COLORS: Record<v.InferOutput<typeof designSchema>['ink'], string> = {
  vermilion: '#C23A22',
  pine: '#235C3A',
  indigo: '#213A70',
  teal: '#0E6B73',
  plum: '#842A5C',
  persimmon: '#9A4A1A',
};

export interface Stamp {
  stationId: string;
  name: string;
  nameJa: string;
  title: string;
  titleJa: string;
  frame: StampFrame;
  inkColor: string;
  scenePath: string;
  textureSeed: number;
}

export function getStationIds(): string[] {
  return stations.map((station) => station.id);
}

export function getStamp(stationId: string): Stamp {
  const station = stations.find(({ id }) => id === stationId);
  if (!station) {
    throw new Error(`Unknown station id "${stationId}".`);
  }
  const design = designs[stationId];
  if (!design) {
    throw new Error(`stamp-designs.json has no entry for "${stationId}".`);
  }
  return {
    stationId,
    name: station.name,
    nameJa: station.nameJa,
    title: station.stampTitle,
    titleJa: station.stampTitleJa,
    frame: design.frame,
    inkColor: INK_COLORS[design.ink],
    scenePath: path.join(PROJECT_ROOT, `assets/stamp-scenes/${stationId}.svg`),
    textureSeed: stations.indexOf(station) + 1,
  };
}

export function assertScenesExist(stamps: Stamp[]): void {
  const missingPaths = stamps
    .filter((stamp) => !existsSync(stamp.scenePath))
    .map((stamp) => path.relative(PROJECT_ROOT, stamp.scenePath));
  if (missingPaths.length > 0) {
    throw new Error(`Missing scene files:\n${missingPaths.join('\n')}`);
  }
}

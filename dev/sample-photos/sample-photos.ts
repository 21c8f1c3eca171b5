import brickArches from './brick-arches.jpg';
import gardenPond from './garden-pond.jpg';
import lanternAlley from './lantern-alley.jpg';
import monorail from './monorail.jpg';
import shrineGate from './shrine-gate.jpg';

export interface SamplePhoto {
  readonly asset: number;
  readonly width: number;
  readonly height: number;
}

const PORTRAIT = { width: 1200, height: 1600 };
const LANDSCAPE = { width: 1600, height: 1200 };

const SAMPLE_PHOTOS = [
  { asset: monorail, ...PORTRAIT },
  { asset: brickArches, ...LANDSCAPE },
  { asset: shrineGate, ...PORTRAIT },
  { asset: gardenPond, ...LANDSCAPE },
  { asset: lanternAlley, ...PORTRAIT },
] as const;

/** Wraps around, so every `index` from 0 is valid. */
export function getSamplePhoto(index: number): SamplePhoto {
  return SAMPLE_PHOTOS[index % SAMPLE_PHOTOS.length] ?? SAMPLE_PHOTOS[0];
}

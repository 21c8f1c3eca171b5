import {
  type Coordinates,
  getDistanceM,
  interpolateCoordinates,
} from '@/core/geo/coordinates';
import { unprojectPoint } from '@/core/geo/projection';
import type { LocationFix } from '@/features/walk/domain/walk-services';

import { createSeededRandom, sampleNormal } from './seeded-random';

const NOISE_DEVIATION_M = 4;
const NOISE_CORRELATION_MS = 60_000;
const SPEED_DEVIATION_MPS = 0.12;
const SPIKE_PROBABILITY = 0.004;
const SPIKE_DEVIATION_M = 60;
const POOR_FIX_PROBABILITY = 0.02;

export interface FixOptions {
  readonly startTimeMs: number;
  readonly seed?: number;
  readonly intervalMs?: number;
  readonly speedMps?: number;
  /** The walker stands for `stopMs` after each such distance. */
  readonly stopIntervalM?: number;
  readonly stopMs?: number;
}

/** Exact fixes of a walker who follows `path` to its last point. */
export function generateExactFixes(
  path: readonly Coordinates[],
  {
    startTimeMs,
    intervalMs = 5000,
    speedMps = 1.3,
    stopIntervalM = 5000,
    stopMs = 10 * 60_000,
  }: FixOptions
): LocationFix[] {
  const fixes: LocationFix[] = [];
  function addFix({ lat, lon }: Coordinates, fixSpeedMps: number): void {
    const timeMs = startTimeMs + fixes.length * intervalMs;
    fixes.push({ timeMs, lat, lon, accuracyM: 8, speedMps: fixSpeedMps });
  }

  const stepM = (speedMps * intervalMs) / 1000;
  let edgeOffsetM = 0;
  let sinceStopM = 0;
  for (const [index, from] of path.entries()) {
    const to = path[index + 1];
    if (to === undefined) {
      addFix(from, speedMps);
      break;
    }
    const edgeM = getDistanceM(from, to);
    for (; edgeOffsetM < edgeM; edgeOffsetM += stepM) {
      const position = interpolateCoordinates(from, to, edgeOffsetM / edgeM);
      addFix(position, speedMps);
      sinceStopM += stepM;
      if (sinceStopM < stopIntervalM) continue;
      sinceStopM = 0;
      for (let stoodMs = 0; stoodMs < stopMs; stoodMs += intervalMs) {
        addFix(position, 0);
      }
    }
    edgeOffsetM -= edgeM;
  }
  return fixes;
}

/** Adds slowly wandering error, occasional spikes and poor-accuracy fixes. */
export function addFixNoise(
  fixes: readonly LocationFix[],
  seed: number
): LocationFix[] {
  const random = createSeededRandom(seed);
  let error = { x: 0, y: 0 };
  return fixes.map((fix, index) => {
    const intervalMs = fix.timeMs - (fixes[index - 1] ?? fix).timeMs;
    const retention = Math.exp(-intervalMs / NOISE_CORRELATION_MS);
    const innovationM = NOISE_DEVIATION_M * Math.sqrt(1 - retention ** 2);
    error = {
      x: error.x * retention + sampleNormal(random) * innovationM,
      y: error.y * retention + sampleNormal(random) * innovationM,
    };

    const isPoor = random() < POOR_FIX_PROBABILITY;
    const accuracyM = isPoor ? 55 + random() * 100 : 6 + random() * 10;
    const spikeM = random() < SPIKE_PROBABILITY ? SPIKE_DEVIATION_M : 0;
    const scatterM = isPoor ? accuracyM / 2 : spikeM;
    const offset = {
      x: error.x + sampleNormal(random) * scatterM,
      y: error.y + sampleNormal(random) * scatterM,
    };
    const speedMps = Math.abs(
      (fix.speedMps ?? 0) + sampleNormal(random) * SPEED_DEVIATION_MPS
    );
    const { timeMs } = fix;
    return { timeMs, ...unprojectPoint(offset, fix), accuracyM, speedMps };
  });
}

/** Fixes as a phone would report them along `path`. */
export function generateFixes(
  path: readonly Coordinates[],
  options: FixOptions
): LocationFix[] {
  return addFixNoise(generateExactFixes(path, options), options.seed ?? 1);
}

import type { SqlConnection } from '@/core/database/sql-connection';
import type { Coordinates } from '@/core/geo/coordinates';
import { listArrivals } from '@/features/walk/data/arrival-table';
import { listIntervals } from '@/features/walk/data/interval-table';
import { listTrackPoints } from '@/features/walk/data/track-point-table';
import { findWalk } from '@/features/walk/data/walk-table';
import { listPlannedStationIds } from '@/features/walk/domain/station-sequence';
import type { CurrentWalk, WalkPlan } from '@/features/walk/domain/walk';
import type { LocationFix } from '@/features/walk/domain/walk-services';

import { generateExactFixes } from '../../dev/tracks/generate-fixes';
import { unwrapResult } from '../../dev/tracks/unwrap-result';
import {
  createTestEnvironment,
  type TestEnvironment,
} from './test-environment';
import { getStationPosition } from './walk-positions';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;

/** Its stations run Tokyo, Yurakucho, Shimbashi, Hamamatsucho ... Kanda. */
export const TOKYO_CLOCKWISE: WalkPlan = {
  lineId: 'yamanote',
  startStationId: 'tokyo',
  direction: 'cw',
};

type FixFields = Partial<LocationFix>;

/** Begins a walk on a fresh install, and returns a driver for it. */
export async function beginTestWalk(
  options: Parameters<typeof createTestEnvironment>[0] = {},
  plan = TOKYO_CLOCKWISE
) {
  const environment = await createTestEnvironment(options);
  const { recorder } = environment.dependencies.walk;
  const walk = await unwrapResult(recorder.beginWalk(plan));
  return createWalkDriver(environment, walk);
}

/** Moves the walker and the clock, and reads what the database holds. */
export function createWalkDriver(
  environment: TestEnvironment,
  begunWalk: CurrentWalk
) {
  const { device } = environment;
  const getTimeMs = () => device.getState().timeMs;

  function readRows<Value>(
    query: (connection: SqlConnection, walkId: string) => Promise<Value>
  ) {
    const { database } = environment.dependencies.core;
    return unwrapResult(database.read((sql) => query(sql, begunWalk.id)));
  }

  const driver = {
    environment,
    device,
    walkId: begunWalk.id,
    startedAtMs: begunWalk.startedAtMs,
    getTimeMs,
    get recorder() {
      return environment.dependencies.walk.recorder;
    },

    advanceClock(durationMs: number) {
      device.setState({ timeMs: getTimeMs() + durationMs });
    },
    /** A precise fix with an unknown speed, `offsetSeconds` after the clock. */
    createFix(position: Coordinates, offsetSeconds = 0, fields?: FixFields) {
      const timeMs = getTimeMs() + offsetSeconds * SECOND_MS;
      return { ...position, timeMs, accuracyM: 5, speedMps: null, ...fields };
    },
    /** Delivers one batch, with the clock at the time of its last fix. */
    deliverBatch(fixes: LocationFix[]) {
      device.setState({ timeMs: fixes.at(-1)?.timeMs ?? getTimeMs() });
      return driver.recorder.recordLocationBatch(fixes);
    },
    deliverFix(position: Coordinates, offsetSeconds = 5, fields?: FixFields) {
      return driver.deliverBatch([
        driver.createFix(position, offsetSeconds, fields),
      ]);
    },
    /** Three fixes 5 s apart, so that a jump of any length is confirmed. */
    jumpTo(position: Coordinates, fields?: FixFields) {
      return driver.deliverBatch(
        [5, 10, 15].map((offset) => driver.createFix(position, offset, fields))
      );
    },
    async visitStations(...stationIds: string[]) {
      for (const id of stationIds) await driver.jumpTo(getStationPosition(id));
    },
    /** Visits every station but the start and `omittedId`, accepting a skip. */
    async visitAllStations(omittedId?: string) {
      for (const id of listPlannedStationIds(begunWalk).slice(1)) {
        if (id === omittedId) continue;
        await driver.visitStations(id);
        await driver.recorder.skipToStation();
      }
    },
    /** Exact fixes 5 s apart along `path`, as one batch. */
    walkAlong(path: Coordinates[], speedMps = 1.25) {
      const startTimeMs = getTimeMs() + 5 * SECOND_MS;
      return driver.deliverBatch(
        generateExactFixes(path, { startTimeMs, speedMps, stopMs: 0 })
      );
    },

    readWalk: async () => (await readRows(findWalk)) as CurrentWalk,
    readOffer: async () => (await driver.readWalk()).recording.offer,
    readArrivals: () => readRows(listArrivals),
    readIntervals: () => readRows(listIntervals),
    readPoints: () => readRows(listTrackPoints),
    readStampedIds: async () => (await driver.readWalk()).stampedStationIds,
    getNotifications: () => device.getState().notifications,
  };
  return driver;
}

export type WalkDriver = ReturnType<typeof createWalkDriver>;

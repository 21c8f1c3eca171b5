import { router } from 'expo-router';

import { getStation } from '@/features/lines/domain/line-catalog';
import {
  type CurrentWalk,
  getArrivalCount,
  type WalkPlan,
} from '@/features/walk/domain/walk';

import { unwrapResult } from '../tracks/unwrap-result';
import { getFirstStation, getStationPosition } from './movements';
import { resetStores } from './restore-stores';
import { SAMPLE_WALKS, type SampleWalk } from './sample-walks';
import { seedWalk } from './seed-walk';
import { updateCurrentFix } from './sensors';
import type { SimulatorContext } from './simulator-context';

const WALK_PERMISSION_KINDS = ['location', 'motion', 'notifications'] as const;

type BeginOptions = Partial<Omit<WalkPlan, 'lineId'>>;

/** Shortcuts for what a walker would do through the screens. */
export interface AppCommands {
  readonly openPath: (path: string) => void;
  /**
   * Grants what is undetermined, moves to the start and begins a walk there:
   * by default clockwise from the active line's first station. Resolves to
   * the walk's ID.
   */
  readonly beginWalk: (options?: BeginOptions) => Promise<string>;
  readonly getCurrentWalk: () => CurrentWalk | null;
  /** Closes the arrival overlay, or keeps it from opening. */
  readonly markArrivalsShown: () => Promise<void>;
  readonly pauseWalk: () => Promise<void>;
  readonly finishWalk: () => Promise<void>;
  /** Requires that no walk is in progress. Resolves to the walk's ID. */
  readonly seedWalk: (sample: SampleWalk) => Promise<string>;
  readonly seedSampleHistory: () => Promise<void>;
  /** Returns to a fresh install and restarts. */
  readonly resetApp: () => Promise<void>;
  readonly restartApp: () => void;
}

export function createAppCommands(context: SimulatorContext): AppCommands {
  const { currentWalkStore, dependencies, device, store } = context;
  const { core, preferenceStore } = dependencies;
  const { recorder } = dependencies.walk;

  async function beginWalk({
    startStationId = getFirstStation(preferenceStore.getState().activeLineId)
      .id,
    direction = 'cw',
  }: BeginOptions = {}): Promise<string> {
    const station = getStation(startStationId);
    const { lineId } = station;
    await preferenceStore.getState().setPreference('activeLineId', lineId);
    for (const kind of WALK_PERMISSION_KINDS) {
      await core.permissionStore.getState().requestPermission(kind);
    }
    store.setState({ position: getStationPosition(station) });
    updateCurrentFix(context);
    const plan = { lineId, startStationId, direction };
    return (await unwrapResult(recorder.beginWalk(plan))).id;
  }

  return {
    openPath: (path) => router.push(path),
    beginWalk,
    getCurrentWalk: currentWalkStore.getState,
    markArrivalsShown: async () => {
      const walk = currentWalkStore.getState();
      if (walk === null) return;
      await unwrapResult(
        recorder.markArrivalsShown(walk.id, getArrivalCount(walk))
      );
    },
    pauseWalk: () => unwrapResult(recorder.pauseWalk()),
    finishWalk: () => unwrapResult(recorder.finishWalk()),
    seedWalk: (sample) => seedWalk(context, sample),
    seedSampleHistory: async () => {
      for (const sample of Object.values(SAMPLE_WALKS)) {
        await seedWalk(context, sample);
      }
    },
    resetApp: async () => {
      await resetStores({ device, store });
      await context.deleteAllFiles();
      await context.database.deleteDatabase();
      context.restartApp();
    },
    restartApp: context.restartApp,
  };
}

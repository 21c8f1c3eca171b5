import type { StoreApi } from 'zustand/vanilla';

import type { Dependencies } from '@/bootstrap/create-dependencies';
import type { Services } from '@/bootstrap/services';
import type { CurrentWalk } from '@/features/walk/domain/walk';

import type { SimulatorStores } from './restore-stores';
import type { SimulatedDatabase } from './simulated-database';

/** What the simulator's commands operate on. */
export interface SimulatorContext extends SimulatorStores {
  readonly currentWalkStore: StoreApi<CurrentWalk | null>;
  readonly database: SimulatedDatabase;
  readonly dependencies: Dependencies;
  readonly services: Services;
  readonly deleteAllFiles: () => Promise<void>;
  readonly restartApp: () => void;
}

import { createStore } from 'zustand/vanilla';

import type { CurrentWalk } from '@/features/walk/domain/walk';

import { type AppCommands, createAppCommands } from './app-commands';
import { createDeviceCommands, type DeviceCommands } from './device-commands';
import { followCurrentWalk } from './follow-current-walk';
import { getFirstStation, getStationPosition } from './movements';
import { updateCurrentFix } from './sensors';
import type { SimulatorContext } from './simulator-context';
import { createWalker, type WalkerCommands } from './walker';

const TICK_INTERVAL_MS = 400;
/** Limits the catch-up after the system suspended the timers. */
const MAX_TICK_DURATION_MS = 2000;

/** The controller behind the panel and the browser tests. */
export interface Simulator
  extends
    AppCommands,
    DeviceCommands,
    WalkerCommands,
    Pick<SimulatorContext, 'currentWalkStore' | 'device' | 'store'> {
  readonly isBusy: () => boolean;
}

function startClock({ store }: SimulatorContext, walker: WalkerCommands): void {
  let lastTickMs = Date.now();

  async function runTick(): Promise<void> {
    const elapsedMs = Math.min(Date.now() - lastTickMs, MAX_TICK_DURATION_MS);
    lastTickMs = Date.now();
    const { destination, isClockFrozen, speedFactor } = store.getState();
    if (!isClockFrozen) {
      await walker.advanceClock(elapsedMs * (destination ? speedFactor : 1));
    }
    setTimeout(() => void runTick(), TICK_INTERVAL_MS);
  }

  void runTick();
}

/** Moves an idle walker to the first station of a newly selected line. */
function followActiveLine(context: SimulatorContext): void {
  const { currentWalkStore, dependencies, store } = context;
  dependencies.preferenceStore.subscribe(({ activeLineId }, previous) => {
    const isSwitch =
      previous.isLoaded && previous.activeLineId !== activeLineId;
    if (!isSwitch || currentWalkStore.getState() !== null) return;
    store.setState({
      position: getStationPosition(getFirstStation(activeLineId)),
    });
    updateCurrentFix(context);
  });
}

export function createSimulator(
  options: Omit<SimulatorContext, 'currentWalkStore'>
): Simulator {
  const currentWalkStore = createStore<CurrentWalk | null>(() => null);
  const context = { ...options, currentWalkStore };
  const walker = createWalker(context);

  updateCurrentFix(context);
  followActiveLine(context);
  void followCurrentWalk(options.dependencies, currentWalkStore).then(() =>
    startClock(context, walker)
  );

  return {
    ...createAppCommands(context),
    ...createDeviceCommands(context),
    ...walker,
    currentWalkStore,
    device: context.device,
    store: context.store,
    isBusy: context.database.isBusy,
  };
}

import { createTaskQueue } from '@/core/async/task-queue';
import type { Coordinates } from '@/core/geo/coordinates';
import { getStation } from '@/features/lines/domain/line-catalog';
import type { CurrentWalk } from '@/features/walk/domain/walk';

import {
  createStandingMovement,
  FIX_INTERVAL_MS,
  getStationPosition,
  type Movement,
  planLeg,
  planPass,
} from './movements';
import { senseMovements, type TimedMovement } from './sensors';
import type { SimulatorContext } from './simulator-context';

/** The recorder accepts a jump on the third fix at the new position. */
const JUMP_CONFIRMATION_MS = 3 * FIX_INTERVAL_MS;

/** Each command completes at once, in simulated time, and runs in call order. */
export interface WalkerCommands {
  /** Walks to the walk's next station, `count` times. */
  readonly walkStations: (count: number) => Promise<void>;
  /** Walks `fraction` of the way to the walk's next station. */
  readonly walkPartway: (fraction: number) => Promise<void>;
  /** Walks straight to any station, past those in between. */
  readonly walkToStation: (stationId: string) => Promise<void>;
  /** Walks past the walk's next station without its stamp. */
  readonly passNextStation: () => Promise<void>;
  /** Jumps to `position`, as after a train ride. */
  readonly moveToPosition: (position: Coordinates) => Promise<void>;
  readonly moveToStation: (stationId: string) => Promise<void>;
  /** Lets time pass: the walker stands, or continues to its destination. */
  readonly advanceClock: (durationMs: number) => Promise<void>;
  /** Lets time pass without a fix, as with a dead battery. */
  readonly jumpClock: (durationMs: number) => Promise<void>;
}

export function createWalker(context: SimulatorContext): WalkerCommands {
  const { currentWalkStore, device, store } = context;
  const enqueueTask = createTaskQueue();
  const getPosition = (): Coordinates => store.getState().position;
  /** The rest of the way to the station that the walker is heading for. */
  let leg: { stationId: string; movements: Movement[] } | null = null;

  function requireWalk(): CurrentWalk {
    const walk = currentWalkStore.getState();
    if (walk === null) throw new Error('No walk is in progress');
    return walk;
  }

  function planNextLeg(): Movement[] {
    return planLeg(getPosition(), getStation(requireWalk().nextStationId));
  }

  /** Takes one of `movements` for each fix that is due, then stands. */
  function consumeMovements(
    movements: Movement[],
    durationMs: number
  ): Promise<void> {
    const startTimeMs = device.getState().timeMs;
    const endTimeMs = startTimeMs + durationMs;
    const dueMovements: TimedMovement[] = [];
    let timeMs = startTimeMs - (startTimeMs % FIX_INTERVAL_MS);
    while ((timeMs += FIX_INTERVAL_MS) <= endTimeMs) {
      const position = dueMovements.at(-1)?.position ?? getPosition();
      const movement = movements.shift() ?? createStandingMovement(position);
      dueMovements.push({ ...movement, timeMs });
    }
    return senseMovements(context, { movements: dueMovements, endTimeMs });
  }

  function completeMovements(planMovements: () => Movement[]): Promise<void> {
    return enqueueTask(() => {
      leg = null;
      const movements = planMovements();
      return consumeMovements(movements, movements.length * FIX_INTERVAL_MS);
    });
  }

  async function continueToDestination(durationMs: number): Promise<void> {
    const walk = currentWalkStore.getState();
    if (walk === null) store.setState({ destination: null });
    if (walk === null || store.getState().destination === null) {
      leg = null;
      return consumeMovements([], durationMs);
    }

    leg ??= { stationId: walk.nextStationId, movements: planNextLeg() };
    const { stationId, movements } = leg;
    const remainingMs = movements.length * FIX_INTERVAL_MS;
    await consumeMovements(movements, Math.min(durationMs, remainingMs));
    if (movements.length > 0) return;

    leg = null;
    const isStamped = currentWalkStore.getState()?.nextStationId !== stationId;
    if (!isStamped || store.getState().destination === 'nextStation') {
      store.setState({ destination: null });
    }
  }

  function moveToPosition({ lat, lon }: Coordinates): Promise<void> {
    return enqueueTask(() => {
      leg = null;
      store.setState({ position: { lat, lon } });
      return consumeMovements([], JUMP_CONFIRMATION_MS);
    });
  }

  return {
    walkStations: async (count) => {
      for (let index = 0; index < count; index += 1) {
        await completeMovements(planNextLeg);
      }
    },
    walkPartway: (fraction) =>
      completeMovements(() => {
        const movements = planNextLeg();
        return movements.slice(0, Math.round(movements.length * fraction));
      }),
    walkToStation: (stationId) =>
      completeMovements(() => planLeg(getPosition(), getStation(stationId))),
    passNextStation: () =>
      completeMovements(() => {
        const { direction, nextStationId } = requireWalk();
        const station = getStation(nextStationId);
        return planPass(getPosition(), { station, direction });
      }),
    moveToPosition,
    moveToStation: (stationId) =>
      moveToPosition(getStationPosition(getStation(stationId))),
    advanceClock: (durationMs) =>
      enqueueTask(() => continueToDestination(durationMs)),
    jumpClock: (durationMs) =>
      enqueueTask(() =>
        senseMovements(context, {
          movements: [],
          endTimeMs: device.getState().timeMs + durationMs,
        })
      ),
  };
}

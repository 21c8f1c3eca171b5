import type { StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/dictionary';
import { getStation } from '@/features/lines/domain/line-catalog';

import { getStationPosition } from './movements';

export type GpsSignal = 'good' | 'weak' | 'lost';

/** Where the walker stops. Null while standing. */
export type Destination = 'nextStation' | 'loopEnd' | null;

export interface Faults {
  readonly database: 'open' | 'read' | 'write' | 'hang' | null;
  readonly camera: 'error' | 'hang' | null;
  readonly isDiskFull: boolean;
}

/** The simulated world. `FakeDeviceState` is what the phone senses of it. */
export interface SimulatorState {
  readonly position: Coordinates;
  readonly destination: Destination;
  /** Simulated seconds per real second while walking. */
  readonly speedFactor: number;
  /** A frozen clock advances only through explicit commands. */
  readonly isClockFrozen: boolean;
  readonly gpsSignal: GpsSignal;
  /** Null follows the system's language. */
  readonly languageOverride: Language | null;
  /** The sample photo that the viewfinder shows. */
  readonly samplePhotoIndex: number;
  readonly faults: Faults;
}

export type SimulatorStore = StoreApi<SimulatorState>;

export const INITIAL_SIMULATOR_STATE: SimulatorState = {
  position: getStationPosition(getStation('tokyo')),
  destination: null,
  speedFactor: 200,
  isClockFrozen: false,
  gpsSignal: 'good',
  languageOverride: null,
  samplePhotoIndex: 0,
  faults: { database: null, camera: null, isDiskFull: false },
};

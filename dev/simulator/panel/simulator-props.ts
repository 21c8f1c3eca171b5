import type { Simulator } from '../create-simulator';

export interface SimulatorProps {
  readonly simulator: Simulator;
}

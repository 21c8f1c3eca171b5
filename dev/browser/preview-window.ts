import type { Simulator } from '../simulator/create-simulator';

export const APP_FRAME_NAME = 'ekiwa-app';
export const SIMULATOR_READY_EVENT = 'simulatorready';

declare global {
  interface Window {
    /** Set once the app has mounted. */
    simulator?: Simulator;
  }
}

/** Whether this window is the phone frame of the wide layout. */
export function isAppFrame(): boolean {
  return window.name === APP_FRAME_NAME;
}

export function getHostWindow(): Window {
  return isAppFrame() ? window.parent : window;
}

/** Hands `simulator` to the wide layout's panel and to the browser tests. */
export function publishSimulator(simulator: Simulator): void {
  const host = getHostWindow();
  host.simulator = simulator;
  host.dispatchEvent(new Event(SIMULATOR_READY_EVENT));
}

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { App } from '../e2e/support/app-driver';

const STATES_DIRECTORY = join(__dirname, 'states');
const STATES_FILE_SUFFIX = '-states.ts';
const MIN_SUSPENDED_TIMEOUT_MS = 2000;

export interface ScreenState {
  /** Kebab-case, and unique in its file. */
  readonly name: string;
  /** Starts from Home on a fresh install, in English. */
  setUp(app: App): Promise<unknown>;
}

/** The `states` export of each file in states/, named `<feature>/<name>`. */
export function loadScreenStates(): ScreenState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY)
    .filter((fileName) => fileName.endsWith(STATES_FILE_SUFFIX))
    .flatMap((fileName) => {
      const feature = fileName.slice(0, -STATES_FILE_SUFFIX.length);
      const { states } = loadModule(join(STATES_DIRECTORY, fileName));
      return states.map((state: ScreenState) => ({
        ...state,
        name: `${feature}/${state.name}`,
      }));
    });
}

/** Long timeouts never fire, so notices and overlays stay up for inspection. */
export async function enterScreenState(app: App, state: ScreenState) {
  await app.page.addInitScript((minTimeoutMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...rest: unknown[]) =>
        setTimeout(
          delayMs < minTimeoutMs ? handler : () => undefined,
          delayMs,
          ...rest
        ),
    });
  }, MIN_SUSPENDED_TIMEOUT_MS);
  await app.launch();
  await state.setUp(app);
  await app.waitUntilSettled();
}

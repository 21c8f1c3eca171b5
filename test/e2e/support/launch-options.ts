import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => join(directory, name))
    )
    .find(existsSync);
}

/** Uses CHROMIUM_PATH, then PATH, then Chrome in its standard location. */
export function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  return {
    channel: executablePath ? undefined : 'chrome',
    launchOptions: {
      executablePath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  };
}

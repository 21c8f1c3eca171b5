import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDependencies } from '@/bootstrap/create-dependencies';
import type { Services } from '@/bootstrap/services';

import {
  createFakeDevice,
  type FakeDeviceState,
} from '../../dev/fakes/fake-device';
import { createNodeServices } from '../../dev/node/node-services';
import { openSqlJsConnection } from '../../dev/node/sql-js-connection';

interface TestEnvironmentOptions {
  deviceState?: Partial<FakeDeviceState>;
  serviceOverrides?: Partial<Services>;
  databaseBytes?: Uint8Array;
}

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'ekiwa-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** A fresh install: real SQLite, real files and a fake device. */
export async function createTestEnvironment({
  deviceState,
  serviceOverrides,
  databaseBytes,
}: TestEnvironmentOptions = {}) {
  const device = createFakeDevice(deviceState);
  const connection = await openSqlJsConnection(databaseBytes);
  const rootDirectory = createTemporaryDirectory();
  const services = {
    ...createNodeServices({ device, connection, rootDirectory }),
    ...serviceOverrides,
  };
  const environment = {
    device,
    connection,
    rootDirectory,
    services,
    dependencies: createDependencies(services),
    /** Discards everything in memory, as a process kill does. */
    restartApp() {
      environment.dependencies = createDependencies(services);
    },
  };
  return environment;
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

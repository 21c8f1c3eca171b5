import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { Services } from '@/bootstrap/services';
import type { SqlConnection } from '@/core/database/sql-connection';

import { createFakeCoreServices } from '../fakes/fake-core-services';
import type { FakeDevice } from '../fakes/fake-device';
import { createFakePhotoServices } from '../fakes/fake-photo-services';
import { createFakeWalkServices } from '../fakes/fake-walk-services';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createNodeBackupServices } from './node-backup-services';
import { createNodeFileSystem } from './node-file-system';

interface NodeServiceOptions {
  readonly device: FakeDevice;
  readonly connection: SqlConnection;
  readonly rootDirectory: string;
}

/** Real SQLite and real files, with fakes for the rest of the device. */
export function createNodeServices({
  device,
  connection,
  rootDirectory,
}: NodeServiceOptions): Services {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    ...createFakeCoreServices(device),
    ...createFakePhotoServices(device),
    ...createFakeWalkServices(device),
    ...createNodeBackupServices(rootDirectory),
    fileSystem,
    idGenerator: { createId: randomUUID },
    imageResizer: {
      // Nothing decodes an image under Node, so a copy serves as the thumbnail.
      resizeImage: async (sourceUri) => {
        const targetUri = `${sourceUri}.${randomUUID()}.jpg`;
        copyFileSync(fileURLToPath(sourceUri), fileURLToPath(targetUri));
        return targetUri;
      },
    },
    keyValueStorage: createMemoryStorage(),
    openDatabaseConnection: async () => connection,
    viewCapturer: {
      // Nothing draws a view under Node, so the file holds the requested size.
      captureView: async ({ widthPx, heightPx }) => {
        const path = `cache/${randomUUID()}.png` as const;
        await fileSystem.writeText(path, `${widthPx}x${heightPx}`);
        return fileSystem.getUri(path);
      },
    },
  };
}

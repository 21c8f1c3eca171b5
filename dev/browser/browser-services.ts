import type { Services } from '@/bootstrap/services';
import { idGenerator } from '@/core/device/id-generator';

import { createFakeCoreServices } from '../fakes/fake-core-services';
import type { FakeDevice } from '../fakes/fake-device';
import { createFakePhotoServices } from '../fakes/fake-photo-services';
import { createFakeWalkServices } from '../fakes/fake-walk-services';
import { createFflateArchive } from '../fakes/fflate-archive';
import type { SimulatedDatabase } from '../simulator/simulated-database';
import { simulatorStorage } from '../simulator/simulator-storage';
import type { BrowserFileSystem } from './browser-file-system';
import { browserViewCapturer } from './browser-view-capturer';
import { canvasImageResizer } from './canvas-image-resizer';
import { createDownloadShareSheet } from './download-share-sheet';
import { createInputFilePicker } from './input-file-picker';

interface BrowserServiceOptions {
  readonly database: SimulatedDatabase;
  readonly device: FakeDevice;
  readonly fileSystem: BrowserFileSystem;
}

/** Real SQLite and stored files, with fakes for the rest of the device. */
export function createBrowserServices({
  database,
  device,
  fileSystem,
}: BrowserServiceOptions): Services {
  return {
    ...createFakeCoreServices(device),
    ...createFakePhotoServices(device),
    ...createFakeWalkServices(device),
    archive: createFflateArchive(fileSystem),
    filePicker: createInputFilePicker(fileSystem),
    fileSystem,
    idGenerator,
    imageResizer: canvasImageResizer,
    keyValueStorage: simulatorStorage,
    openDatabaseConnection: database.openConnection,
    shareSheet: createDownloadShareSheet(fileSystem),
    viewCapturer: browserViewCapturer,
  };
}

import { createDeviceServices } from '@/bootstrap/create-device-services';
import type { Services } from '@/bootstrap/services';
import type {
  PermissionKind,
  Permissions,
} from '@/core/permissions/permissions';

import { createFakeCoreServices } from '../fakes/fake-core-services';
import type { FakeDevice } from '../fakes/fake-device';
import { createFakePhotoServices } from '../fakes/fake-photo-services';
import { createFakeWalkServices } from '../fakes/fake-walk-services';
import type { SimulatedDatabase } from '../simulator/simulated-database';
import { simulatorStorage } from '../simulator/simulator-storage';
import {
  isolatedArchive,
  isolatedFilePicker,
  isolatedFileSystem,
} from './isolated-files';

/** The real camera needs the real permission. The other kinds are simulated. */
function combinePermissions(real: Permissions, fake: Permissions): Permissions {
  const selectPermissions = (kind: PermissionKind): Permissions =>
    kind === 'camera' ? real : fake;
  return {
    getStatus: (kind) => selectPermissions(kind).getStatus(kind),
    request: (kind) => selectPermissions(kind).request(kind),
    openSettings: (kind) => selectPermissions(kind).openSettings(kind),
  };
}

/** Simulated sensors over real storage that is apart from the real app's. */
export function createPhoneServices(
  device: FakeDevice,
  database: SimulatedDatabase
): Services {
  const deviceServices = createDeviceServices();
  const fakeCoreServices = createFakeCoreServices(device);
  return {
    ...deviceServices,
    ...fakeCoreServices,
    ...createFakePhotoServices(device),
    ...createFakeWalkServices(device),
    archive: isolatedArchive,
    filePicker: isolatedFilePicker,
    fileSystem: isolatedFileSystem,
    keyValueStorage: simulatorStorage,
    openDatabaseConnection: database.openConnection,
    permissions: combinePermissions(
      deviceServices.permissions,
      fakeCoreServices.permissions
    ),
    shareSheet: deviceServices.shareSheet,
  };
}

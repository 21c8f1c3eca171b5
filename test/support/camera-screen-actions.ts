import { paths } from '@/core/navigation/paths';

import {
  type FakeDeviceState,
  INITIAL_DEVICE_STATE,
} from '../../dev/fakes/fake-device';
import { deliverFixes } from '../../dev/tracks/record-walk';
import { beginTokyoWalk, listPhotos, TOKYO_POSITION } from './photo-fixtures';
import { renderApp } from './render-app';
import { openPath, pressButton } from './screen-actions';
import { createTestEnvironment } from './test-environment';

export interface CameraOptions extends Partial<FakeDeviceState> {
  permissions?: Partial<FakeDeviceState['permissionStatuses']>;
  hasFix?: boolean;
}

/** Opens the camera from Walk map during a walk from Tokyo. */
export async function openCamera({
  permissions,
  hasFix = true,
  ...deviceState
}: CameraOptions = {}) {
  const environment = await createTestEnvironment({
    deviceState: {
      ...deviceState,
      permissionStatuses: {
        ...INITIAL_DEVICE_STATE.permissionStatuses,
        ...permissions,
      },
    },
  });
  const { device } = environment;
  const { recorder } = environment.dependencies.walk;
  const walkId = await beginTokyoWalk(environment);
  await recorder.markArrivalsShown(walkId, 1);

  function moveTo(position: typeof TOKYO_POSITION) {
    const timeMs = device.getState().timeMs + 45_000;
    return deliverFixes({ recorder, device }, [
      { ...position, timeMs, accuracyM: 5, speedMps: 1.3 },
    ]);
  }

  if (hasFix) await moveTo(TOKYO_POSITION);
  await renderApp(environment);
  await openPath(paths.walkMap);
  await pressButton('Camera');
  return {
    environment,
    device,
    recorder,
    walkId,
    moveTo,
    listRows: () => listPhotos(environment, walkId),
  };
}

export async function openReview(options?: CameraOptions) {
  const context = await openCamera(options);
  await pressButton('Take photo');
  return context;
}

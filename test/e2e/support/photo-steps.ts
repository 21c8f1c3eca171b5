import { paths } from '@/core/navigation/paths';
import type { PermissionStatus } from '@/core/permissions/permissions';

import type { App } from './app-driver';

/** Begins a walk, walks part of a segment, and opens the camera over Walk map. */
export async function openCamera(
  { simulator }: App,
  status: PermissionStatus = 'granted'
) {
  await simulator.setPermission('camera', status);
  await simulator.beginWalk({ startStationId: 'hamamatsucho' });
  await simulator.walkPartway(0.3);
  await simulator.markArrivalsShown();
  await simulator.openPath(paths.walkMap);
  await simulator.openPath(paths.camera);
}

export async function typeComment({ page }: App, comment: string) {
  await page.getByRole('textbox', { name: 'Comment' }).fill(comment);
}

export async function savePhoto(app: App, comment: string) {
  await typeComment(app, comment);
  await app.press('Save photo');
}

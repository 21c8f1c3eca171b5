import { paths } from '@/core/navigation/paths';

import type { App } from './app-driver';

/** Backs up from Settings, and resolves to the path of the downloaded file. */
export async function downloadBackup(app: App) {
  await app.simulator.openPath(paths.settings);
  await app.press(/^Back up/);
  const download = app.page.waitForEvent('download');
  await app.press('Save or share');
  await app.press('Close');
  return (await download).path();
}

export async function pickBackupFile(app: App, filePath: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(/^Restore/);
  await (await fileChooser).setFiles(filePath);
}

import { paths } from '@/core/navigation/paths';

import { SAMPLE_WALKS } from '../../dev/simulator/sample-walks';
import { downloadBackup, pickBackupFile } from './support/backup-actions';
import { expect, test } from './support/fixtures';

test('a downloaded backup brings back a deleted walk and its photos', async ({
  app,
}) => {
  const { page, simulator } = app;
  await app.launch();
  const walkId = await simulator.seedWalk(SAMPLE_WALKS.threeStations);
  const backupPath = await downloadBackup(app);
  await simulator.openPath(paths.getResult(walkId));
  await app.press(/^Delete/);
  await app.press(/^Delete/);
  await expect(page.getByText('No walks yet')).toBeVisible();

  await app.press('Settings');
  await pickBackupFile(app, backupPath);
  await expect(page.getByText('1 walk restored')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Photos: 3' })).toBeVisible();
  await app.press('Done');
  await app.press(/^Back$/);

  await expect(
    page.getByRole('button', { name: /^Shibuya to Yoyogi/ })
  ).toBeVisible();
});

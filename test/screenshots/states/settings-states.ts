import { join } from 'node:path';

import { paths } from '@/core/navigation/paths';

import { SAMPLE_WALKS } from '../../../dev/simulator/sample-walks';
import type { App } from '../../e2e/support/app-driver';
import { pickBackupFile } from '../../e2e/support/backup-actions';
import type { ScreenState } from '../screen-state';

const BACKUP_PATH = join(__dirname, '../../fixtures/backup-v1.zip');

async function openSettingsWithWalk({ simulator }: App) {
  await simulator.seedWalk(SAMPLE_WALKS.threeStations);
  await simulator.openPath(paths.settings);
}

async function scrollToHeading({ page }: App, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView());
}

async function restoreFile(app: App, filePath: string, expectedText: RegExp) {
  await pickBackupFile(app, filePath);
  await app.page.getByText(expectedText).waitFor();
}

export const states: ScreenState[] = [
  { name: 'empty', setUp: (app) => app.simulator.openPath(paths.settings) },
  {
    name: 'recording',
    async setUp({ simulator }) {
      await simulator.beginWalk();
      await simulator.markArrivalsShown();
      await simulator.setPermission('notifications', 'denied');
      await simulator.openPath(paths.settings);
    },
  },
  {
    name: 'permissions',
    async setUp(app) {
      await app.simulator.setPermission('location', 'approximate');
      await app.simulator.setPermission('motion', 'unavailable');
      await app.simulator.setPermission('notifications', 'granted');
      await app.simulator.setPermission('camera', 'denied');
      await app.simulator.openPath(paths.settings);
      await scrollToHeading(app, 'Permissions');
    },
  },
  {
    name: 'backup-running',
    async setUp(app) {
      await openSettingsWithWalk(app);
      await app.simulator.setFaults({ database: 'hang' });
      await app.press(/^Back up/);
    },
  },
  {
    name: 'backup-ready',
    async setUp(app) {
      await openSettingsWithWalk(app);
      await app.press(/^Back up/);
      await app.page.getByText('Your backup is ready').waitFor();
    },
  },
  {
    name: 'restored',
    async setUp(app) {
      await app.simulator.openPath(paths.settings);
      await restoreFile(app, BACKUP_PATH, /walks restored/);
    },
  },
  {
    name: 'restore-failed',
    async setUp(app) {
      await app.simulator.openPath(paths.settings);
      await restoreFile(app, __filename, /isn’t an Ekiwa backup/);
    },
  },
  { name: 'about', setUp: (app) => app.simulator.openPath(paths.about) },
  {
    name: 'about-credits',
    async setUp(app) {
      await app.simulator.openPath(paths.about);
      await scrollToHeading(app, 'Credits');
    },
  },
];

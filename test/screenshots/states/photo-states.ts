import { paths } from '@/core/navigation/paths';

import type { App } from '../../e2e/support/app-driver';
import {
  openCamera,
  savePhoto,
  typeComment,
} from '../../e2e/support/photo-steps';
import type { ScreenState } from '../screen-state';

const COMMENT =
  'The monorail slid right over the cherry trees. Worth the wait.';
const LONGEST_COMMENT =
  'Stopped under the old brick arches for grilled skewers and barley tea while three trains went over us. My feet hurt and I could not care 🏮🍢🍵';

async function takePhoto(app: App, { isLandscape = false } = {}) {
  await openCamera(app);
  await app.press('Take photo');
  if (!isLandscape) return;
  await app.press('Retake');
  await app.press('Take photo');
}

async function playSong({ simulator }: App) {
  await simulator.setPermission('music', 'granted');
  await simulator.setSongPlaying(true);
}

async function openDetail(
  app: App,
  { isLandscape = false, comment = '' } = {}
) {
  await takePhoto(app, { isLandscape });
  await savePhoto(app, comment);
  await app.press(/^Photo near/);
}

export const states: ScreenState[] = [
  {
    name: 'camera-no-walk',
    setUp: ({ simulator }) => simulator.openPath(paths.camera),
  },
  {
    name: 'camera-undetermined',
    setUp: (app) => openCamera(app, 'undetermined'),
  },
  { name: 'camera-denied', setUp: (app) => openCamera(app, 'denied') },
  {
    name: 'camera-unavailable',
    async setUp(app) {
      await app.simulator.setFaults({ camera: 'error' });
      await openCamera(app);
    },
  },
  { name: 'viewfinder', setUp: (app) => openCamera(app) },
  { name: 'review-song-request', setUp: (app) => takePhoto(app) },
  {
    name: 'review',
    async setUp(app) {
      await playSong(app);
      await takePhoto(app);
      await typeComment(app, COMMENT);
    },
  },
  {
    name: 'review-landscape-too-long',
    async setUp(app) {
      await app.simulator.setPermission('music', 'denied');
      await takePhoto(app, { isLandscape: true });
      await typeComment(app, `${LONGEST_COMMENT} less`);
    },
  },
  {
    name: 'review-disk-full',
    async setUp(app) {
      await takePhoto(app);
      await app.simulator.setFaults({ isDiskFull: true });
      await savePhoto(app, COMMENT);
    },
  },
  {
    name: 'review-discard',
    async setUp(app) {
      await takePhoto(app);
      await app.press('Close camera');
    },
  },
  {
    name: 'chooser',
    async setUp(app) {
      await takePhoto(app);
      await savePhoto(app, COMMENT);
      for (let count = 1; count < 4; count++) {
        await app.simulator.openPath(paths.camera);
        await app.press('Take photo');
        await savePhoto(app, '');
      }
      await app.press(/^4 photos near/);
    },
  },
  {
    name: 'detail',
    async setUp(app) {
      await playSong(app);
      await openDetail(app, { comment: COMMENT });
    },
  },
  {
    name: 'detail-landscape-saved',
    async setUp(app) {
      await openDetail(app, { isLandscape: true, comment: LONGEST_COMMENT });
      await app.press('Save to Photos');
      await app.press('Dismiss');
    },
  },
  {
    name: 'detail-viewer',
    async setUp(app) {
      await openDetail(app);
      await app.press('View full screen');
    },
  },
  {
    name: 'detail-editor',
    async setUp(app) {
      await openDetail(app, { comment: LONGEST_COMMENT });
      await app.press(/^Edit comment/);
    },
  },
  {
    name: 'detail-delete',
    async setUp(app) {
      await openDetail(app);
      await app.press('Delete photo');
    },
  },
  {
    name: 'detail-library-denied',
    async setUp(app) {
      await app.simulator.setPermission('photoLibrary', 'denied');
      await openDetail(app);
      await app.press('Save to Photos');
    },
  },
  {
    name: 'detail-missing-file',
    async setUp(app) {
      await openDetail(app);
      await app.page
        .getByAltText('Photo', { exact: true })
        .evaluate((image) => image.setAttribute('src', 'data:,'));
      await app.page.getByText('This photo’s file is missing').waitFor();
    },
  },
  {
    name: 'detail-no-position',
    async setUp(app) {
      await app.simulator.setGpsSignal('lost');
      await takePhoto(app, { isLandscape: true });
      await savePhoto(app, '');
      await app.press('Dismiss');
      const walk = await app.simulator.getCurrentWalk();
      await app.simulator.openPath(paths.getResult(walk!.id));
      await app.press(/^Photo at/);
    },
  },
  {
    name: 'detail-not-found',
    setUp: ({ simulator }) => simulator.openPath(paths.getPhoto('unknown')),
  },
];

import { paths } from '@/core/navigation/paths';

import {
  SAMPLE_WALKS,
  type SampleWalk,
} from '../../../dev/simulator/sample-walks';
import type { App } from '../../e2e/support/app-driver';
import type { ScreenState } from '../screen-state';

async function openWalk(
  { simulator }: App,
  sample: SampleWalk,
  getPath = paths.getResult
) {
  await simulator.openPath(getPath(await simulator.seedWalk(sample)));
}

/** Scrolls Result's list until `text` is at the top. Rows mount on the way. */
async function scrollToText(app: App, text: string) {
  const list = app.page.getByTestId('result-list');
  const target = list.getByText(text, { exact: true }).first();
  while ((await target.count()) === 0) {
    await list.evaluate(
      (element) => (element.scrollTop += element.clientHeight)
    );
    await app.waitUntilSettled();
  }
  await target.evaluate((element) => element.scrollIntoView());
  await app.waitUntilSettled();
}

function createResultState(
  name: string,
  sample: SampleWalk,
  scrollTarget?: string
): ScreenState {
  return {
    name,
    async setUp(app) {
      await openWalk(app, sample);
      if (scrollTarget !== undefined) await scrollToText(app, scrollTarget);
    },
  };
}

function createShareState(name: string, sample: SampleWalk): ScreenState {
  return {
    name,
    async setUp(app) {
      await openWalk(app, sample, paths.getShare);
      await app.page
        .getByRole('img', { name: 'Preview of the image' })
        .waitFor();
    },
  };
}

function createFaultState(
  name: string,
  database: 'hang' | 'read'
): ScreenState {
  return {
    name,
    async setUp({ simulator }) {
      await simulator.setFaults({ database });
      await simulator.openPath(paths.getResult('any-walk'));
    },
  };
}

export const states: ScreenState[] = [
  createResultState('yamanote-loop', SAMPLE_WALKS.yamanoteLoop),
  createResultState('osaka-loop', SAMPLE_WALKS.osakaLoop),
  createResultState('three-stations', SAMPLE_WALKS.threeStations),
  createResultState('no-segment', SAMPLE_WALKS.noSegment),
  createResultState('abandoned', SAMPLE_WALKS.abandoned),
  createResultState('timeline', SAMPLE_WALKS.threeStations, 'Timeline'),
  createResultState(
    'timeline-two-days',
    { ...SAMPLE_WALKS.twoDays, legCount: 3 },
    'Timeline'
  ),
  createResultState('stamps', SAMPLE_WALKS.abandoned, 'Stamps'),
  createResultState('gallery', SAMPLE_WALKS.yamanoteLoop, 'Photos'),
  {
    name: 'in-progress',
    async setUp({ simulator }) {
      const walkId = await simulator.beginWalk();
      await simulator.walkStations(3);
      await simulator.openPath(paths.getResult(walkId));
    },
  },
  {
    name: 'delete-dialog',
    async setUp(app) {
      await openWalk(app, SAMPLE_WALKS.threeStations);
      await scrollToText(app, 'Photos');
      await app.press('Delete walk');
    },
  },
  {
    name: 'map',
    setUp: (app) =>
      openWalk(app, SAMPLE_WALKS.yamanoteLoop, paths.getResultMap),
  },
  {
    name: 'deleted',
    setUp: (app) => app.simulator.openPath(paths.getResult('deleted-walk')),
  },
  createFaultState('loading', 'hang'),
  createFaultState('load-failed', 'read'),
  createShareState('share-full-loop', SAMPLE_WALKS.yamanoteLoop),
  createShareState('share-three-stations', SAMPLE_WALKS.threeStations),
  {
    name: 'share-failed',
    async setUp({ page, simulator }) {
      const walkId = await simulator.seedWalk(SAMPLE_WALKS.noSegment);
      await simulator.setFaults({ isDiskFull: true });
      await simulator.openPath(paths.getShare(walkId));
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
];

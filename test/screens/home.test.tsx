import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { recordGeneratedWalk } from '../../dev/tracks/record-walk';
import { flushUpdates, renderApp } from '../support/render-app';
import { pressByRole } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const PLAN = { lineId: 'yamanote', startStationId: 'tokyo', direction: 'cw' };

async function recordWalk({ dependencies, device }, legCount) {
  const { recorder } = dependencies.walk;
  const walkId = await recordGeneratedWalk(
    { recorder, device },
    { plan: PLAN, legCount }
  );
  await recorder.markArrivalsShown(walkId, legCount + 1);
  return { recorder, walkId };
}

async function chooseOsakaLoopLine() {
  await pressByRole('button', 'Yamanote Line, change line');
  await pressByRole('radio', 'Osaka Loop Line, 19 stations');
}

test('acceptance check 1: Empty start', async () => {
  await renderApp(await createTestEnvironment());

  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Yamanote Line, change line' })
  ).toBeOnTheScreen();
});

test('acceptance check 2: Switch line', async () => {
  await renderApp(await createTestEnvironment());

  await chooseOsakaLoopLine();
  await pressByRole('button', 'Start walk');

  expect(screen.getByText('Osaka Loop Line · 19 stations')).toBeOnTheScreen();
  expect(
    within(screen.getByLabelText('Start from')).getAllByRole('radio')
  ).toHaveLength(19);
});

test('the chosen line survives a restart', async () => {
  const environment = await createTestEnvironment();
  await renderApp(environment);
  await chooseOsakaLoopLine();
  screen.unmount();

  environment.restartApp();
  await renderApp(environment);

  expect(
    screen.getByRole('button', { name: 'Osaka Loop Line, change line' })
  ).toBeOnTheScreen();
});

test("Android's back button closes the line picker", async () => {
  await renderApp(await createTestEnvironment());
  await pressByRole('button', 'Yamanote Line, change line');

  fireEvent(
    screen.getByRole('heading', { name: 'Choose a line' }),
    'requestClose'
  );

  expect(screen.queryByText('Choose a line')).toBeNull();
});

describe('during a walk', () => {
  async function renderHomeDuringWalk() {
    const environment = await createTestEnvironment();
    const { recorder } = await recordWalk(environment, 1);
    await renderApp(environment);
    return { environment, recorder };
  }

  test('the line picker is locked', async () => {
    await renderHomeDuringWalk();

    await pressByRole('button', 'Yamanote Line, locked during a walk');

    expect(screen.queryByText('Choose a line')).toBeNull();
    expect(screen.getByText(/change the line once/)).toBeOnTheScreen();
  });

  test('no second walk can be started', async () => {
    await renderHomeDuringWalk();

    expect(screen.queryByRole('button', { name: 'Start walk' })).toBeNull();
  });

  test('the walk card leads to Walk map', async () => {
    await renderHomeDuringWalk();

    await pressByRole('button', 'Shimbashi');

    expect(screen).toHavePathname('/walk');
  });

  test('the walk card flags a lost signal', async () => {
    const { environment } = await renderHomeDuringWalk();

    environment.device.setState(({ timeMs }) => ({ timeMs: timeMs + 120_000 }));
    await flushUpdates(15_000);

    expect(screen.getByText('Check the recording')).toBeOnTheScreen();
  });

  test('the walk card shows a pause', async () => {
    const { recorder } = await renderHomeDuringWalk();

    await act(async () => await recorder.pauseWalk());
    await flushUpdates();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('the walk joins the list when it ends', async () => {
    const { recorder } = await renderHomeDuringWalk();

    await act(async () => await recorder.finishWalk());
    await flushUpdates();

    expect(screen.getByText('Tokyo to Yurakucho')).toBeOnTheScreen();
  });
});

test('a past walk leads to its result', async () => {
  const environment = await createTestEnvironment();
  const { recorder, walkId } = await recordWalk(environment, 2);
  await recorder.finishWalk();
  await renderApp(environment);

  await pressByRole('button', 'Tokyo to Shimbashi');

  expect(screen).toHavePathname(`/walks/${walkId}`);
});

test('a past walk states its stamp count in words', async () => {
  const environment = await createTestEnvironment();
  const { recorder } = await recordWalk(environment, 2);
  await recorder.finishWalk();

  await renderApp(environment);

  expect(screen.getByLabelText('3 of 30 stamps')).toBeOnTheScreen();
});

test('an abandoned walk is marked', async () => {
  const environment = await createTestEnvironment();
  const { recorder } = await recordWalk(environment, 1);
  await recorder.abandonWalk();

  await renderApp(environment);

  expect(screen.getByText('Abandoned')).toBeOnTheScreen();
});

test('Try again recovers from a database that failed to open', async () => {
  const openDatabaseConnection = jest
    .fn()
    .mockRejectedValue(new Error('I/O error'));
  const environment = await createTestEnvironment({
    serviceOverrides: { openDatabaseConnection },
  });
  await renderApp(environment);
  expect(screen.getAllByText(/couldn’t open your walks/)).not.toEqual([]);

  openDatabaseConnection.mockResolvedValue(environment.connection);
  await pressByRole('button', 'Try again');

  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
});

test('the language follows the device', async () => {
  await renderApp(
    await createTestEnvironment({ deviceState: { language: 'ja' } })
  );

  expect(screen.getByText('まだ記録がありません')).toBeOnTheScreen();
});

test('the collection shows a stamp with its first date and count', async () => {
  const environment = await createTestEnvironment();
  await recordWalk(environment, 1);
  await renderApp(environment);

  await pressByRole('button', 'Stamp collection');

  expect(
    screen.getByRole('button', { name: 'Yurakucho stamp, 10 Apr · ×1' })
  ).toBeOnTheScreen();
});

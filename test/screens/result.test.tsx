import { Image } from 'expo-image';
import { act, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { paths } from '@/core/navigation/paths';
import { insertPhoto } from '@/features/photos/data/photo-table';
import { getPhotoPaths } from '@/features/photos/domain/photo-paths';

import { createPhoto } from '../support/photo-fixtures';
import { flushUpdates, renderApp } from '../support/render-app';
import {
  createFinishedWalk,
  openResult,
  walkTo,
} from '../support/result-screen-actions';
import { pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';
import { beginTestWalk, MINUTE_MS } from '../support/walk-driver';
import { spyOnStatements } from '../support/walk-sql-spy';

function listSegmentLabels() {
  return screen
    .queryAllByLabelText(/ → /)
    .map(({ props }) => props['aria-label']);
}

test('acceptance check 10: Result view', async () => {
  const driver = await beginTestWalk();
  await walkTo(driver, 'yurakucho', 'shimbashi');
  await renderApp(driver.environment, { initialUrl: paths.walkMap });

  await pressButton('Finish');
  await pressButton('Finish walk');

  expect(screen).toHavePathname(paths.getResult(driver.walkId));
  for (const label of [
    'Total time: 20:00',
    /^Moving time: \d/,
    /^Distance: [\d.]+ km$/,
    /^Steps: /,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(listSegmentLabels()).toEqual([
    expect.stringMatching(/^Tokyo → Yurakucho, 10 min/),
    expect.stringMatching(/^Yurakucho → Shimbashi, 10 min/),
  ]);
  expect(screen.getAllByRole('button', { name: / stamp, \d/ })).toHaveLength(3);
  expect(
    screen.getAllByRole('button', { name: / stamp, Not collected/ })
  ).toHaveLength(27);
});

describe('the summary', () => {
  test('counts the stations of a partial walk', async () => {
    await openResult(await createFinishedWalk('yurakucho'));

    expect(
      screen.getByRole('heading', { name: /^2 stations/ })
    ).toBeOnTheScreen();
  });

  test('calls a walk without a segment a stroll', async () => {
    await openResult(await createFinishedWalk());

    expect(screen.getByRole('heading', { name: 'A stroll' })).toBeOnTheScreen();
  });

  test('celebrates a full loop', async () => {
    const driver = await beginTestWalk();
    await driver.visitAllStations();
    await walkTo(driver, 'tokyo');

    await openResult(driver);

    expect(
      screen.getByRole('heading', { name: /^Full loop/ })
    ).toBeOnTheScreen();
  });

  test('marks an abandoned walk', async () => {
    const driver = await beginTestWalk();
    await walkTo(driver, 'yurakucho');
    await driver.recorder.abandonWalk();

    await openResult(driver);

    expect(
      screen.getByText(/^Everything up to here is kept/)
    ).toBeOnTheScreen();
  });
});

describe('a walk in progress', () => {
  test('gains a segment row on arrival', async () => {
    const driver = await beginTestWalk();
    await openResult(driver);

    await act(() => walkTo(driver, 'yurakucho'));
    await flushUpdates();

    expect(listSegmentLabels()).toHaveLength(1);
  });

  test('is not read again while the app is in the background', async () => {
    const driver = await beginTestWalk();
    await openResult(driver);
    act(() => driver.device.setState({ isForeground: false }));

    await act(() => walkTo(driver, 'yurakucho'));
    await flushUpdates();

    expect(listSegmentLabels()).toHaveLength(0);
  });

  test('leads back to Walk map', async () => {
    await openResult(await beginTestWalk());

    await pressButton('Back to the map');

    expect(screen).toHavePathname(paths.walkMap);
  });
});

test('a segment row states its pause', async () => {
  const driver = await beginTestWalk();
  await driver.recorder.pauseWalk();
  driver.advanceClock(30 * MINUTE_MS);
  await driver.recorder.resumeWalk();
  await walkTo(driver, 'yurakucho');

  await openResult(driver);

  expect(listSegmentLabels()).toEqual([
    expect.stringMatching(/, 40 min, .*a pause of 30 min$/),
  ]);
});

describe('photos', () => {
  afterEach(() => jest.mocked(View.prototype.measureLayout).mockReset());

  async function openWithPhotos(photoCount: number) {
    const driver = await createFinishedWalk('yurakucho');
    const { environment, walkId, startedAtMs } = driver;
    const template = await createPhoto(environment, { walkId });
    for (let index = 1; index < photoCount; index++) {
      const id = `photo-${index}`;
      const takenAtMs = startedAtMs + index;
      await insertPhoto(environment.connection, {
        ...template,
        ...getPhotoPaths(walkId, id),
        id,
        takenAtMs,
      });
    }
    await openResult(driver);
    return template;
  }

  test('a pin opens its photo', async () => {
    const photo = await openWithPhotos(1);

    await pressButton(/^Photo near/);

    expect(screen).toHavePathname(paths.getPhoto(photo.id));
  });

  test('the timeline and the gallery load only the thumbnail', async () => {
    const { id } = await openWithPhotos(1);

    const uris = screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => String(props.source.uri));

    expect(
      screen.getAllByRole('button', { name: /^Photo(,| at)/ })
    ).toHaveLength(2);
    expect(new Set(uris.filter((uri) => uri.includes(id)))).toEqual(
      new Set([expect.stringMatching(/\.thumbnail\.jpg$/)])
    );
  });

  test('of 300, only those near the viewport are mounted', async () => {
    // Without a layout, every row is 0 high and so inside the viewport.
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_parent, onSuccess) => onSuccess(0, 0, 390, 80));

    await openWithPhotos(300);

    expect(
      screen.getAllByRole('button', { name: /^Photo(,| at)/ }).length
    ).toBeLessThan(30);
  });
});

test('a link to a deleted walk says so', async () => {
  await renderApp(await createTestEnvironment(), {
    initialUrl: paths.getResult('deleted-walk'),
  });

  expect(screen.getByText('This walk isn’t here')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const driver = await createFinishedWalk('yurakucho');
  const spy = spyOnStatements(driver.environment.connection);
  spy.shouldFail = (sql) => sql.includes('track_points');
  await openResult(driver);
  spy.shouldFail = () => false;

  await pressButton('Try again');

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});

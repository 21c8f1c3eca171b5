import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { paths } from '@/core/navigation/paths';

import { generateFixes } from '../../dev/tracks/generate-fixes';
import { createLoopPath } from '../../dev/tracks/loop-path';
import { deliverFixes } from '../../dev/tracks/record-walk';
import {
  type CameraOptions,
  openCamera,
  openReview,
} from '../support/camera-screen-actions';
import { listFileNames, SONG, TOKYO_PLAN } from '../support/photo-fixtures';
import { flushUpdates } from '../support/render-app';
import { goBack, pressButton, typeComment } from '../support/screen-actions';

describe('song', () => {
  test('is not saved with the toggle off', async () => {
    const { listRows } = await openReview({ song: SONG });

    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ song: null }]);
  });

  test('is the one that played at the shutter', async () => {
    const { device, listRows } = await openReview({ song: SONG });
    device.setState({ song: { title: 'Next Track', artist: null } });

    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ song: SONG }]);
  });

  test.each<[string, CameraOptions]>([
    ['nothing plays', {}],
    ['access is denied', { song: SONG, permissions: { music: 'denied' } }],
  ])('has no row when %s', async (_condition, options) => {
    await openReview(options);

    expect(screen.getByRole('button', { name: 'Save photo' })).toBeEnabled();
    expect(screen.queryByText(/song/)).toBeNull();
  });

  test('appears after access is granted in the review', async () => {
    await openReview({ song: SONG, permissions: { music: 'undetermined' } });

    await pressButton(/Add the song/);

    expect(screen.getByRole('switch', { name: /Morning Local/ })).toBeChecked();
  });
});

describe('saving', () => {
  test('a comment over the limit stays whole and blocks Save', async () => {
    await openReview();
    const comment = '🚃'.repeat(142);

    typeComment(comment);

    expect(screen.getByDisplayValue(comment)).toBeOnTheScreen();
    expect(screen.getByText('Remove 2 characters to save.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save photo' })).toBeDisabled();
  });

  test('a double tap saves one photo', async () => {
    const { listRows } = await openReview();

    fireEvent.press(screen.getByRole('button', { name: 'Save photo' }));
    await pressButton('Save photo');

    expect(await listRows()).toHaveLength(1);
    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });

  test('a retry after a full disk saves the same comment', async () => {
    const { environment, listRows } = await openReview();
    jest
      .spyOn(environment.services.fileSystem, 'copyFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    typeComment('Keep this');
    await pressButton('Save photo');
    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();

    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ comment: 'Keep this' }]);
  });

  test('a loop that closes during the review keeps the photo and returns to Walk map', async () => {
    const { device, listRows, recorder } = await openReview();
    const fixes = generateFixes(createLoopPath(TOKYO_PLAN), {
      startTimeMs: device.getState().timeMs,
      intervalMs: 15_000,
    });
    await act(() => deliverFixes({ recorder, device }, fixes, fixes.length));
    await flushUpdates();
    expect(device.getState().isLocationStarted).toBe(false);

    await pressButton('Save photo');

    expect(await listRows()).toHaveLength(1);
    expect(screen).toHavePathname(paths.walkMap);
  });
});

describe('leaving', () => {
  test('an unused camera closes without a question', async () => {
    await openCamera();

    await pressButton('Close camera');

    expect(screen).toHavePathname(paths.walkMap);
  });

  test('a retake keeps the comment', async () => {
    await openReview();
    typeComment('Keep this');

    await pressButton('Retake');
    await pressButton('Take photo');

    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });

  test('going back asks first, and Keep editing keeps the comment', async () => {
    await openReview();
    typeComment('Keep this');

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });

  test('closing during a retake asks about the comment', async () => {
    await openReview();
    typeComment('Keep this');
    await pressButton('Retake');

    await pressButton('Close camera');

    expect(screen.getByText('Discard your comment?')).toBeOnTheScreen();
  });

  test('Discard returns to Walk map and leaves no file', async () => {
    const { environment } = await openReview();

    await pressButton('Close camera');
    await pressButton('Discard');

    expect(screen).toHavePathname(paths.walkMap);
    expect(listFileNames(environment, 'cache/photo-drafts')).toEqual([]);
  });
});

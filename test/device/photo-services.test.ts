import { ImageManipulator } from 'expo-image-manipulator';
import { Asset } from 'expo-media-library';

import { imageResizer } from '@/features/photos/data/device/image-resizer';
import { nowPlaying } from '@/features/photos/data/device/now-playing';
import { photoLibrary } from '@/features/photos/data/device/photo-library';

import { nowPlayingModule } from '../../modules/now-playing';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));
jest.mock('../../modules/now-playing', () => ({
  nowPlayingModule: { getCurrentSong: jest.fn() },
}));

test.each([
  [
    { title: '夜に駆ける', artist: 'YOASOBI' },
    { title: '夜に駆ける', artist: 'YOASOBI' },
  ],
  [
    { title: 'Track 1 ', artist: '' },
    { title: 'Track 1', artist: null },
  ],
  [{ title: ' ', artist: 'Radio' }, null],
  [null, null],
  [undefined, null],
])('the song %j reads as %j', async (reported, expected) => {
  nowPlayingModule.getCurrentSong.mockResolvedValue(reported);

  expect(await nowPlaying.get()).toEqual(expected);
});

test('a photo is added to the library without an album', async () => {
  await photoLibrary.addPhoto('file:///photo.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///photo.jpg');
});

describe('resizing', () => {
  let image;
  let context;

  beforeEach(() => {
    image = { saveAsync: jest.fn(), release: jest.fn() };
    context = {
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  test('sets only the width, which keeps the aspect ratio', async () => {
    image.saveAsync.mockResolvedValue({ uri: 'file:///small.jpg' });

    const uri = await imageResizer.resizeImage('file:///photo.jpg', 400);

    expect(context.resize).toHaveBeenCalledWith({ width: 400 });
    expect(uri).toBe('file:///small.jpg');
  });

  test('releases both bitmaps when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(
      imageResizer.resizeImage('file:///photo.jpg', 400)
    ).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

import { nowPlayingModule } from '../../../../../modules/now-playing';
import type { NowPlaying } from '../../domain/photo-services';

export const nowPlaying: NowPlaying = {
  get: async () => {
    const song = await nowPlayingModule.getCurrentSong();
    if (!song) return null;

    const title = song.title.trim();
    const artist = song.artist.trim();
    if (title === '') return null;
    return { title, artist: artist === '' ? null : artist };
  },
};

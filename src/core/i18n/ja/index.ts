import { backup } from './backup';
import { common } from './common';
import { device } from './device';
import { history } from './history';
import { home } from './home';
import { lines } from './lines';
import { map } from './map';
import { photos } from './photos';
import { recording } from './recording';
import { settings } from './settings';
import { stamps } from './stamps';
import { walk } from './walk';

export const ja = {
  common,
  device,
  lines,
  map,
  stamps,
  photos,
  recording,
  walk,
  home,
  history,
  backup,
  settings,
  failures: {
    ...common.failures,
    ...photos.failures,
    ...recording.failures,
    ...history.failures,
    ...backup.failures,
    ...settings.failures,
  },
};

import { shareAsync } from 'expo-sharing';

import type { SharedFile, ShareSheet } from '../core-services';

/** iOS identifies a file's type by its uniform type identifier. */
const TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'image/png': 'public.png',
  'application/gpx+xml': 'com.topografix.gpx',
  'application/zip': 'public.zip-archive',
};

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }),
};

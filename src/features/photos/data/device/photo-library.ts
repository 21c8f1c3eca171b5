import { Asset } from 'expo-media-library';

import type { PhotoLibrary } from '../../domain/photo-services';

export const photoLibrary: PhotoLibrary = {
  addPhoto: async (uri) => {
    // Add-only access cannot read the created asset.
    await Asset.create(uri);
  },
};

import type { FilePath } from '@/core/files/file-system';

export const PHOTOS_DIRECTORY = 'documents/photos';

export interface PhotoPaths {
  readonly filePath: FilePath;
  readonly thumbnailPath: FilePath;
}

export function getWalkDirectory(walkId: string): FilePath {
  return `${PHOTOS_DIRECTORY}/${walkId}`;
}

/** Both IDs become path segments, so validate any that come from a file. */
export function getPhotoPaths(walkId: string, photoId: string): PhotoPaths {
  const directory = getWalkDirectory(walkId);
  return {
    filePath: `${directory}/${photoId}.jpg`,
    thumbnailPath: `${directory}/${photoId}.thumbnail.jpg`,
  };
}

import type { FilePath } from '@/core/files/file-system';
import type { Coordinates } from '@/core/geo/coordinates';

import type { PhotoPaths } from './photo-paths';
import type { Song } from './photo-services';

/** The values that are fixed at the shutter. */
interface PhotoCapture {
  readonly id: string;
  readonly walkId: string;
  readonly width: number;
  readonly height: number;
  readonly takenAtMs: number;
  /** Null when no position was known. Such a photo has no pin. */
  readonly position: Coordinates | null;
  readonly song: Song | null;
}

/** A capture that is not saved yet. Its file is in the cache. */
export interface PhotoDraft extends PhotoCapture {
  readonly filePath: FilePath;
}

export interface Photo extends PhotoCapture, PhotoPaths {
  readonly comment: string;
  readonly savedToLibrary: boolean;
}

import type { Photo } from '@/features/photos/domain/photo';
import type { PhotoPaths } from '@/features/photos/domain/photo-paths';
import type {
  ActiveInterval,
  Arrival,
  TrackPoint,
  WalkRecord,
} from '@/features/walk/domain/walk';

export interface BackupPhoto extends Omit<Photo, keyof PhotoPaths | 'walkId'> {
  /** Null when the file was missing at backup time. */
  readonly originalMd5: string | null;
  readonly thumbnailMd5: string | null;
}

/** The contents of one walk's JSON file. */
export interface WalkDocument {
  readonly walk: WalkRecord;
  readonly arrivals: readonly Arrival[];
  readonly intervals: readonly ActiveInterval[];
  readonly points: readonly TrackPoint[];
  readonly photos: readonly BackupPhoto[];
}

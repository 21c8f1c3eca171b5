import type { SqlConnection } from '@/core/database/sql-connection';
import { selectPhoto } from '@/features/photos/data/photo-table';
import type { Photo } from '@/features/photos/domain/photo';
import { findWalk } from '@/features/walk/data/walk-table';
import type { Walk } from '@/features/walk/domain/walk';

export async function findPhotoWithWalk(
  connection: SqlConnection,
  photoId: string
): Promise<{ readonly photo: Photo; readonly walk: Walk } | null> {
  const photo = await selectPhoto(connection, photoId);
  const walk = photo && (await findWalk(connection, photo.walkId));
  return photo && walk && { photo, walk };
}

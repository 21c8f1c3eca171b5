import type { SqlConnection } from '@/core/database/sql-connection';
import type { FilePath } from '@/core/files/file-system';

import type { Photo } from '../domain/photo';

interface PhotoRow {
  readonly id: string;
  readonly walk_id: string;
  readonly file_path: FilePath;
  readonly thumbnail_path: FilePath;
  readonly width: number;
  readonly height: number;
  readonly taken_at_ms: number;
  readonly lat: number | null;
  readonly lon: number | null;
  readonly comment: string;
  readonly song_title: string | null;
  readonly song_artist: string | null;
  readonly saved_to_library: number;
}

function mapPhotoRow(row: PhotoRow): Photo {
  const { lat, lon, song_title: title, song_artist: artist } = row;
  return {
    id: row.id,
    walkId: row.walk_id,
    filePath: row.file_path,
    thumbnailPath: row.thumbnail_path,
    width: row.width,
    height: row.height,
    takenAtMs: row.taken_at_ms,
    position: lat === null || lon === null ? null : { lat, lon },
    comment: row.comment,
    song: title === null ? null : { title, artist },
    savedToLibrary: row.saved_to_library === 1,
  };
}

/** Oldest first. */
export async function selectWalkPhotos(
  connection: SqlConnection,
  walkId: string
): Promise<Photo[]> {
  const rows = await connection.getAllAsync<PhotoRow>(
    'SELECT * FROM photos WHERE walk_id = ? ORDER BY taken_at_ms',
    [walkId]
  );
  return rows.map(mapPhotoRow);
}

export async function selectPhoto(
  connection: SqlConnection,
  photoId: string
): Promise<Photo | null> {
  const [row] = await connection.getAllAsync<PhotoRow>(
    'SELECT * FROM photos WHERE id = ?',
    [photoId]
  );
  return row ? mapPhotoRow(row) : null;
}

export async function insertPhoto(
  connection: SqlConnection,
  photo: Photo
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO photos (
      id, walk_id, file_path, thumbnail_path, width, height, taken_at_ms,
      lat, lon, comment, song_title, song_artist, saved_to_library
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      photo.id,
      photo.walkId,
      photo.filePath,
      photo.thumbnailPath,
      photo.width,
      photo.height,
      photo.takenAtMs,
      photo.position?.lat ?? null,
      photo.position?.lon ?? null,
      photo.comment,
      photo.song?.title ?? null,
      photo.song?.artist ?? null,
      Number(photo.savedToLibrary),
    ]
  );
}

export async function updatePhotoComment(
  connection: SqlConnection,
  { id, comment }: Pick<Photo, 'id' | 'comment'>
): Promise<void> {
  await connection.runAsync('UPDATE photos SET comment = ? WHERE id = ?', [
    comment,
    id,
  ]);
}

export async function markPhotoSavedToLibrary(
  connection: SqlConnection,
  photoId: string
): Promise<void> {
  await connection.runAsync(
    'UPDATE photos SET saved_to_library = 1 WHERE id = ?',
    [photoId]
  );
}

export async function deletePhotoRow(
  connection: SqlConnection,
  photoId: string
): Promise<void> {
  await connection.runAsync('DELETE FROM photos WHERE id = ?', [photoId]);
}

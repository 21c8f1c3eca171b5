import type { FilePath } from '@/core/files/file-system';
import { getPhotoPaths } from '@/features/photos/domain/photo-paths';

import { areUnique, getPhotoEntryNames } from '../domain/backup-format';
import { throwIfAborted, TransferError } from '../domain/transfer';
import type { BackupPhoto } from '../domain/walk-document';
import type { ExtractedBackup } from './extracted-backup';
import { computeMd5, type TransferContext } from './transfer-context';

interface FileMove {
  readonly sourcePath: FilePath;
  /** Built from validated IDs, never from an entry name. */
  readonly targetPath: FilePath;
}

export interface ValidatedWalk {
  readonly walkId: string;
  readonly photoIds: readonly string[];
  readonly fileMoves: readonly FileMove[];
}

interface PhotoFile {
  readonly entryName: string;
  readonly md5: string | null;
  readonly targetPath: FilePath;
}

function listPhotoFiles(walkId: string, photo: BackupPhoto): PhotoFile[] {
  const { original, thumbnail } = getPhotoEntryNames(walkId, photo.id);
  const { filePath, thumbnailPath } = getPhotoPaths(walkId, photo.id);
  return [
    { entryName: original, md5: photo.originalMd5, targetPath: filePath },
    {
      entryName: thumbnail,
      md5: photo.thumbnailMd5,
      targetPath: thumbnailPath,
    },
  ].filter(({ md5 }) => md5 !== null);
}

/** Checks every walk and checksum, with one walk in memory at a time. */
export async function validateWalks(
  context: TransferContext,
  backup: ExtractedBackup,
  walkIds: readonly string[]
): Promise<ValidatedWalk[]> {
  const walks: ValidatedWalk[] = [];
  const reportWalkProgress = (fraction: number): void =>
    context.reportProgress(
      'validating',
      (walks.length + fraction) / walkIds.length
    );

  for (const walkId of walkIds) {
    reportWalkProgress(0);
    throwIfAborted(context.signal);
    const { photos } = await backup.readWalkDocument(walkId);
    const files = photos.flatMap((photo) => listPhotoFiles(walkId, photo));
    const fileMoves: FileMove[] = [];
    for (const { entryName, md5, targetPath } of files) {
      const sourcePath = await backup.findEntryPath(entryName);
      if ((await computeMd5(context, sourcePath)) !== md5) {
        throw new TransferError('backupPhotoDamaged', { entryName });
      }
      fileMoves.push({ sourcePath, targetPath });
      reportWalkProgress(fileMoves.length / files.length);
    }
    walks.push({ walkId, photoIds: photos.map(({ id }) => id), fileMoves });
  }

  if (!areUnique(walks.flatMap(({ photoIds }) => photoIds))) {
    throw new TransferError('backupDamaged', 'A photo ID occurs twice');
  }
  return walks;
}

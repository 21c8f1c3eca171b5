import fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { FilePath } from '@/core/files/file-system';
import type { BackupServices } from '@/features/backup/domain/backup-services';

import { createFflateArchive } from '../fakes/fflate-archive';
import { createNodeFileSystem } from './node-file-system';

const PICKED_FILE_NAME = 'picked-file';

/** Sets the file that the picker returns. Until then the picker is cancelled. */
export function stagePickedFile(
  rootDirectory: string,
  bytes: Uint8Array
): void {
  fs.writeFileSync(join(rootDirectory, PICKED_FILE_NAME), bytes);
}

export function createNodeBackupServices(
  rootDirectory: string
): BackupServices {
  const pickedPath = join(rootDirectory, PICKED_FILE_NAME);

  async function writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    const targetPath = join(rootDirectory, path);
    fs.mkdirSync(dirname(targetPath), { recursive: true });
    fs.writeFileSync(targetPath, bytes);
  }

  return {
    archive: createFflateArchive({
      ...createNodeFileSystem(rootDirectory),
      readBytes: async (path) =>
        new Uint8Array(fs.readFileSync(join(rootDirectory, path))),
      writeBytes,
    }),
    filePicker: {
      pickFile: async () => {
        if (!fs.existsSync(pickedPath)) return null;
        return {
          sizeBytes: fs.statSync(pickedPath).size,
          saveCopy: (path) => writeBytes(path, fs.readFileSync(pickedPath)),
        };
      },
    },
  };
}

import { File } from 'expo-file-system';

import { fileSystem } from '@/core/device/file-system';
import type { FilePath, FileSystem } from '@/core/files/file-system';
import { archive } from '@/features/backup/data/device/archive';
import { filePicker } from '@/features/backup/data/device/file-picker';
import type {
  Archive,
  FilePicker,
} from '@/features/backup/domain/backup-services';

const DIRECTORY_NAME = 'simulator';

/** The app's cleanup would otherwise delete the real app's photos as orphans. */
function isolatePath(path: FilePath): FilePath {
  return path.replace('/', `/${DIRECTORY_NAME}/`) as FilePath;
}

export const isolatedFileSystem: FileSystem = {
  getUri: (path) => fileSystem.getUri(isolatePath(path)),
  getSizeBytes: (path) => fileSystem.getSizeBytes(isolatePath(path)),
  getMd5: (path) => fileSystem.getMd5(isolatePath(path)),
  getAvailableBytes: () => fileSystem.getAvailableBytes(),
  listDirectory: (path) => fileSystem.listDirectory(isolatePath(path)),
  readText: (path) => fileSystem.readText(isolatePath(path)),
  writeText: (path, text) => fileSystem.writeText(isolatePath(path), text),
  copyFile: (sourcePath, targetPath) =>
    fileSystem.copyFile(isolatePath(sourcePath), isolatePath(targetPath)),
  moveFile: (sourcePath, targetPath) =>
    fileSystem.moveFile(isolatePath(sourcePath), isolatePath(targetPath)),
  // Copies instead of moving, since the sample history reuses each photo.
  importFile: async (sourceUri, targetPath) => {
    const target = new File(fileSystem.getUri(isolatePath(targetPath)));
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(target, { overwrite: true });
  },
  deletePath: (path) => fileSystem.deletePath(isolatePath(path)),
};

export const isolatedArchive: Archive = {
  createArchive: (path, options) =>
    archive.createArchive(isolatePath(path), {
      ...options,
      sourceDirectories: options.sourceDirectories.map(isolatePath),
    }),
  extractArchive: (path, options) =>
    archive.extractArchive(isolatePath(path), {
      ...options,
      targetDirectory: isolatePath(options.targetDirectory),
    }),
  listEntries: (path) => archive.listEntries(isolatePath(path)),
  readLeadingBytes: (path, byteCount) =>
    archive.readLeadingBytes(isolatePath(path), byteCount),
};

export const isolatedFilePicker: FilePicker = {
  pickFile: async () => {
    const file = await filePicker.pickFile();
    return (
      file && { ...file, saveCopy: (path) => file.saveCopy(isolatePath(path)) }
    );
  },
};

export async function deleteIsolatedFiles(): Promise<void> {
  await fileSystem.deletePath(`documents/${DIRECTORY_NAME}`);
  await fileSystem.deletePath(`cache/${DIRECTORY_NAME}`);
}

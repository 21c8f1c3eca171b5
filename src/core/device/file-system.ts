import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath, FileSystem } from '../files/file-system';

/** `Paths.join` leaves these unencoded, and Android's URI parser rejects them. */
const ILLEGAL_URI_CHARACTERS = /[[\]|^]/g;

function getUri(path: FilePath): string {
  const [rootName, ...segments] = path.split('/');
  const root = rootName === 'documents' ? Paths.document : Paths.cache;
  return Paths.join(root, ...segments).replace(
    ILLEGAL_URI_CHARACTERS,
    encodeURIComponent
  );
}

function getFile(path: FilePath): File {
  return new File(getUri(path));
}

function prepareTargetFile(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystem = {
  getUri,
  getSizeBytes: async (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getMd5: async (path) => {
    const { md5 } = getFile(path);
    if (md5 === null) throw new Error(`Cannot read the file at path "${path}"`);
    return md5;
  },
  getAvailableBytes: async () => Paths.availableDiskSpace,
  listDirectory: async (path) => {
    const directory = new Directory(getUri(path));
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      name: entry.name,
      isDirectory: entry instanceof Directory,
    }));
  },
  readText: async (path) => getFile(path).text(),
  writeText: async (path, text) => prepareTargetFile(path).write(text),
  copyFile: async (sourcePath, targetPath) =>
    getFile(sourcePath).copy(prepareTargetFile(targetPath), {
      overwrite: true,
    }),
  moveFile: async (sourcePath, targetPath) =>
    getFile(sourcePath).move(prepareTargetFile(targetPath), {
      overwrite: true,
    }),
  importFile: async (sourceUri, targetPath) =>
    new File(sourceUri).move(prepareTargetFile(targetPath), {
      overwrite: true,
    }),
  deletePath: async (path) => {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
};

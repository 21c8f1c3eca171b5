import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { FilePath, FileSystem } from '@/core/files/file-system';

import { openBlobStore } from './blob-store';

const AVAILABLE_BYTES = 8 * 1024 ** 3;
/** Followed by a path, a URI that fails to decode without a network request. */
const MISSING_FILE_URI_PREFIX = 'data:,';

export interface BrowserFileSystem extends FileSystem {
  readBytes(path: FilePath): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** The inverse of `getUri`. Returns null for a URI from elsewhere. */
  findPath(uri: string): FilePath | null;
  deleteAllFiles(): Promise<void>;
}

/** Files that survive a reload. Writes throw while `isDiskFull` returns true. */
export async function openBrowserFileSystem(
  isDiskFull: () => boolean
): Promise<BrowserFileSystem> {
  const store = await openBlobStore();

  function getBlob(path: FilePath): Blob {
    const file = store.getFile(path);
    if (file === undefined) throw new Error(`No file at path "${path}"`);
    return file.blob;
  }

  async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
    if (isDiskFull()) throw new Error(`ENOSPC: cannot write path "${path}"`);
    await store.putFile(path, blob);
  }

  async function readBytes(path: FilePath): Promise<Uint8Array> {
    return new Uint8Array(await getBlob(path).arrayBuffer());
  }

  async function deleteFiles(paths: readonly FilePath[]): Promise<void> {
    await Promise.all(paths.map(store.deleteFile));
  }

  function listDescendants(path: FilePath): FilePath[] {
    return store.listPaths().filter((other) => other.startsWith(`${path}/`));
  }

  function findPath(uri: string): FilePath | null {
    if (uri.startsWith(MISSING_FILE_URI_PREFIX)) {
      return uri.slice(MISSING_FILE_URI_PREFIX.length) as FilePath;
    }
    return (
      store.listPaths().find((path) => store.getFile(path)?.url === uri) ?? null
    );
  }

  return {
    getUri: (path) =>
      store.getFile(path)?.url ?? `${MISSING_FILE_URI_PREFIX}${path}`,
    findPath,
    getSizeBytes: async (path) => store.getFile(path)?.blob.size ?? null,
    getMd5: async (path) => bytesToHex(md5(await readBytes(path))),
    getAvailableBytes: async () => (isDiskFull() ? 0 : AVAILABLE_BYTES),
    listDirectory: async (path) => {
      const entries = listDescendants(path).map((descendant) => {
        const [name = '', child] = descendant.slice(path.length + 1).split('/');
        return [name, { name, isDirectory: child !== undefined }] as const;
      });
      return [...new Map(entries).values()];
    },
    readBytes,
    readText: async (path) => getBlob(path).text(),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    copyFile: async (sourcePath, targetPath) =>
      writeBlob(targetPath, getBlob(sourcePath)),
    moveFile: async (sourcePath, targetPath) => {
      await store.putFile(targetPath, getBlob(sourcePath));
      await store.deleteFile(sourcePath);
    },
    importFile: async (sourceUri, targetPath) =>
      writeBlob(targetPath, await (await fetch(sourceUri)).blob()),
    deletePath: (path) => deleteFiles([path, ...listDescendants(path)]),
    deleteAllFiles: () => deleteFiles(store.listPaths()),
  };
}

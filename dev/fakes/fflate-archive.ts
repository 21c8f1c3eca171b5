import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { FilePath, FileSystem } from '@/core/files/file-system';
import type {
  Archive,
  ArchiveEntry,
} from '@/features/backup/domain/backup-services';
import { throwIfAborted } from '@/features/backup/domain/transfer';

export interface ByteFileSystem extends Pick<FileSystem, 'listDirectory'> {
  readBytes(path: FilePath): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
}

/**
 * Real ZIP files, built in memory. Unlike the phone's library, it verifies no
 * CRC and does not detect encryption.
 */
export function createFflateArchive(files: ByteFileSystem): Archive {
  async function listFilePaths(directory: FilePath): Promise<FilePath[]> {
    const entries = await files.listDirectory(directory);
    const paths = await Promise.all(
      entries.map(async ({ name, isDirectory }) => {
        const path: FilePath = `${directory}/${name}`;
        return isDirectory ? listFilePaths(path) : [path];
      })
    );
    return paths.flat();
  }

  return {
    createArchive: async (path, { sourceDirectories, signal, onProgress }) => {
      const contents: Zippable = {};
      for (const [index, directory] of sourceDirectories.entries()) {
        for (const filePath of await listFilePaths(directory)) {
          contents[filePath.slice(directory.length + 1)] = [
            await files.readBytes(filePath),
            { level: filePath.endsWith('.json') ? 1 : 0 },
          ];
        }
        onProgress?.((index + 1) / sourceDirectories.length);
        throwIfAborted(signal);
      }
      await files.writeBytes(path, zipSync(contents));
    },
    extractArchive: async (path, options) => {
      const { targetDirectory, entryName, signal, onProgress } = options;
      const entries = Object.entries(
        unzipSync(await files.readBytes(path), {
          filter: ({ name }) =>
            entryName === undefined
              ? !isDirectoryName(name)
              : name === entryName,
        })
      );
      for (const [index, [name, bytes]] of entries.entries()) {
        throwIfAborted(signal);
        await files.writeBytes(`${targetDirectory}/${name}`, bytes);
        onProgress?.((index + 1) / entries.length);
      }
    },
    listEntries: async (path) => {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(path), {
        filter: ({ name, originalSize: sizeBytes }) => {
          entries.push({ name, sizeBytes, isEncrypted: false });
          return false;
        },
      });
      return entries.filter(({ name }) => !isDirectoryName(name));
    },
    readLeadingBytes: async (path, byteCount) =>
      (await files.readBytes(path)).slice(0, byteCount),
  };
}

function isDirectoryName(entryName: string): boolean {
  return /[/\\]$/.test(entryName);
}

import { Directory, File, FileMode } from 'expo-file-system';
import {
  BEST_SPEED,
  cancel,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { fileSystem } from '@/core/device/file-system';
import type { FilePath } from '@/core/files/file-system';

import type { Archive } from '../../domain/backup-services';
import { throwIfAborted } from '../../domain/transfer';

const SIZE_POLL_INTERVAL_MS = 250;

/** The library strips `file://`, but does not percent-decode. */
function getNativeUri(path: FilePath): string {
  return decodeURIComponent(fileSystem.getUri(path));
}

/**
 * The library's `signal` option rejects while native code is still writing,
 * and the next call clears the native cancellation flag. `cancel` instead
 * rejects `operation` when it has stopped.
 */
async function runCancellable(
  signal: AbortSignal,
  operation: () => Promise<string>
): Promise<void> {
  throwIfAborted(signal);
  const cancelOperation = (): void => void cancel();
  signal.addEventListener('abort', cancelOperation);
  try {
    await operation();
  } finally {
    signal.removeEventListener('abort', cancelOperation);
  }
}

function sumDirectoryBytes(directories: readonly FilePath[]): number {
  return directories
    .map((path) => new Directory(fileSystem.getUri(path)).size ?? 0)
    .reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

export const archive: Archive = {
  createArchive: async (path, { sourceDirectories, signal, onProgress }) => {
    // On Android the library reports 100% after the first source, so the
    // progress is the size of the growing file instead.
    const sourceBytes = sumDirectoryBytes(sourceDirectories);
    const file = new File(fileSystem.getUri(path));
    const timer = setInterval(() => {
      if (file.exists) onProgress?.(Math.min(1, file.size / sourceBytes));
    }, SIZE_POLL_INTERVAL_MS);
    try {
      // Only a list of sources can be cancelled on iOS. JPEG data does not
      // compress, so a higher level would only cost time.
      await runCancellable(signal, () =>
        zip(sourceDirectories.map(getNativeUri), getNativeUri(path), BEST_SPEED)
      );
    } finally {
      clearInterval(timer);
    }
  },
  extractArchive: async (path, options) => {
    const { targetDirectory, entryName, signal, onProgress } = options;
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await runCancellable(signal, () =>
        unzip(getNativeUri(path), getNativeUri(targetDirectory), {
          entries: entryName === undefined ? undefined : [entryName],
        })
      );
    } finally {
      subscription.remove();
    }
  },
  listEntries: async (path) => {
    const entries = await listContents(getNativeUri(path));
    return entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path: name, size: sizeBytes, isEncrypted }) => ({
        name,
        sizeBytes,
        isEncrypted,
      }));
  },
  readLeadingBytes: async (path, byteCount) => {
    const handle = new File(fileSystem.getUri(path)).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
};

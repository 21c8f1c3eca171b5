import { File, FileMode } from 'expo-file-system';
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

import type { Archive, ArchiveTask } from '../../domain/backup-services';
import { throwIfAborted } from '../../domain/transfer';

/** The library strips `file://`, but does not percent-decode. */
function getNativeUri(path: FilePath): string {
  return decodeURIComponent(fileSystem.getUri(path));
}

/**
 * The library's `signal` option rejects while native code is still writing,
 * and the next call clears the native cancellation flag. `cancel` instead
 * rejects `operation` when it has stopped.
 */
async function runTask(
  { signal, onProgress }: ArchiveTask,
  operation: () => Promise<string>
): Promise<void> {
  throwIfAborted(signal);
  const cancelOperation = (): void => void cancel();
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal.addEventListener('abort', cancelOperation);
  try {
    await operation();
  } finally {
    signal.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

export const archive: Archive = {
  // Only a list of sources can be cancelled on iOS. JPEG data does not
  // compress, so a higher level would only cost time.
  createArchive: (path, { sourceDirectories, ...task }) =>
    runTask(task, () =>
      zip(sourceDirectories.map(getNativeUri), getNativeUri(path), BEST_SPEED)
    ),
  extractArchive: (path, { targetDirectory, entryName, ...task }) =>
    runTask(task, () =>
      unzip(getNativeUri(path), getNativeUri(targetDirectory), {
        entries: entryName === undefined ? undefined : [entryName],
      })
    ),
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

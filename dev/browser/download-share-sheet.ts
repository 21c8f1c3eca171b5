import type { ShareSheet } from '@/core/core-services';

import type { BrowserFileSystem } from './browser-file-system';

/** Downloads the shared file under its own name. */
export function createDownloadShareSheet(
  fileSystem: BrowserFileSystem
): ShareSheet {
  return {
    shareFile: async ({ uri }) => {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileSystem.findPath(uri)?.split('/').at(-1) ?? '';
      link.click();
    },
  };
}

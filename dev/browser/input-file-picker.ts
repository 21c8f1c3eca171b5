import type { FilePicker } from '@/features/backup/domain/backup-services';

import type { BrowserFileSystem } from './browser-file-system';

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function createInputFilePicker(
  fileSystem: BrowserFileSystem
): FilePicker {
  return {
    pickFile: async () => {
      const file = await openFileChooser();
      if (file === undefined) return null;
      return {
        sizeBytes: file.size,
        saveCopy: async (path) =>
          fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer())),
      };
    },
  };
}

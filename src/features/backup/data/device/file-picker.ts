import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileSystem } from '@/core/device/file-system';

import type { FilePicker } from '../../domain/backup-services';

export const filePicker: FilePicker = {
  pickFile: async () => {
    // The system derives the type from the extension, which a rename can change.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (file === null) return null;

    return {
      sizeBytes: file.size,
      saveCopy: async (targetPath) => {
        const target = new File(fileSystem.getUri(targetPath));
        target.parentDirectory.create({
          intermediates: true,
          idempotent: true,
        });
        // iOS returns a temporary copy. Android returns the original's URI.
        await (Platform.OS === 'ios' ? file.move(target) : file.copy(target));
      },
    };
  },
};

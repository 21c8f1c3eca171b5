import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FilePath, FileSystem } from '@/core/files/file-system';

/** Real files below `rootDirectory`, which holds `documents` and `cache`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: FilePath): string => join(rootDirectory, path);

  function prepareTarget(path: FilePath): string {
    const target = resolvePath(path);
    fs.mkdirSync(dirname(target), { recursive: true });
    return target;
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getSizeBytes: async (path) => {
      const stats = fs.statSync(resolvePath(path), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    getMd5: async (path) =>
      createHash('md5')
        .update(fs.readFileSync(resolvePath(path)))
        .digest('hex'),
    getAvailableBytes: async () => {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    listDirectory: async (path) =>
      fs.existsSync(resolvePath(path))
        ? fs
            .readdirSync(resolvePath(path), { withFileTypes: true })
            .map((entry) => ({
              name: entry.name,
              isDirectory: entry.isDirectory(),
            }))
        : [],
    readText: async (path) => fs.readFileSync(resolvePath(path), 'utf8'),
    writeText: async (path, text) =>
      fs.writeFileSync(prepareTarget(path), text),
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(resolvePath(sourcePath), prepareTarget(targetPath)),
    moveFile: async (sourcePath, targetPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareTarget(targetPath)),
    importFile: async (sourceUri, targetPath) =>
      fs.renameSync(fileURLToPath(sourceUri), prepareTarget(targetPath)),
    deletePath: async (path) =>
      fs.rmSync(resolvePath(path), { recursive: true, force: true }),
  };
}

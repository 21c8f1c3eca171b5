import type { FilePath } from '@/core/files/file-system';

const CACHE_NAME = 'files';

interface StoredFile {
  readonly blob: Blob;
  readonly url: string;
}

export interface BlobStore {
  readonly listPaths: () => FilePath[];
  readonly getFile: (path: FilePath) => StoredFile | undefined;
  readonly putFile: (path: FilePath, blob: Blob) => Promise<void>;
  readonly deleteFile: (path: FilePath) => Promise<void>;
}

function getCacheKey(path: FilePath): string {
  return `/${encodeURIComponent(path)}`;
}

/** Blobs in Cache Storage, indexed in memory because `getUri` is synchronous. */
export async function openBlobStore(): Promise<BlobStore> {
  const cache = await caches.open(CACHE_NAME);
  const files = new Map<FilePath, StoredFile>();

  function indexFile(path: FilePath, blob: Blob): void {
    files.set(path, { blob, url: URL.createObjectURL(blob) });
  }

  await Promise.all(
    (await cache.keys()).map(async (request) => {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      const response = await cache.match(request);
      if (response) indexFile(path as FilePath, await response.blob());
    })
  );

  return {
    listPaths: () => [...files.keys()],
    getFile: (path) => files.get(path),
    putFile: async (path, blob) => {
      await cache.put(getCacheKey(path), new Response(blob));
      indexFile(path, blob);
    },
    deleteFile: async (path) => {
      await cache.delete(getCacheKey(path));
      files.delete(path);
    },
  };
}

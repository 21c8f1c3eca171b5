import { ResultAsync } from 'neverthrow';

import type { CoreDependencies } from '@/core/core-dependencies';
import { type Failure, toFailure } from '@/core/errors/failure';

import type { PhotoDraft } from '../domain/photo';

const DRAFT_DIRECTORY = 'cache/photo-drafts';

interface DraftInput extends Omit<PhotoDraft, 'id' | 'filePath'> {
  /** The camera's temporary file, which is moved. */
  readonly uri: string;
}

export interface PhotoDrafts {
  readonly createDraft: (input: DraftInput) => ResultAsync<PhotoDraft, Failure>;
  /** Deletes the file of every draft. */
  readonly deleteDrafts: () => ResultAsync<void, Failure>;
}

export function createPhotoDrafts({
  fileSystem,
  idGenerator,
}: Pick<CoreDependencies, 'fileSystem' | 'idGenerator'>): PhotoDrafts {
  return {
    createDraft: ({ uri, ...capture }) => {
      const id = idGenerator.createId();
      const filePath = `${DRAFT_DIRECTORY}/${id}.jpg` as const;
      return ResultAsync.fromPromise(
        fileSystem.importFile(uri, filePath),
        toFailure('photoCaptureFailed')
      ).map(() => ({ ...capture, id, filePath }));
    },
    deleteDrafts: () =>
      ResultAsync.fromPromise(
        fileSystem.deletePath(DRAFT_DIRECTORY),
        toFailure('storageWriteFailed')
      ),
  };
}

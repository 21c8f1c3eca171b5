import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { PhotoDraft } from '@/features/photos/domain/photo';

import { unwrapResult } from '../../dev/tracks/unwrap-result';
import type { TestEnvironment } from './test-environment';

export const SONG = { title: 'Morning Local', artist: 'Aoi Terrace' };
export const TOKYO_PLAN = {
  lineId: 'yamanote',
  startStationId: 'tokyo',
  direction: 'cw',
} as const;
export const TOKYO_POSITION = { lat: 35.6812, lon: 139.7671 };

/** Writes a temporary file, as the camera does. */
export function createCapturedImage({ rootDirectory }: TestEnvironment) {
  const path = join(rootDirectory, `${randomUUID()}.jpg`);
  writeFileSync(path, 'image bytes');
  return { uri: pathToFileURL(path).href, width: 3000, height: 4000 };
}

/** Resolves to the ID of a new clockwise walk from Tokyo. */
export async function beginTokyoWalk({ dependencies }: TestEnvironment) {
  const walk = await unwrapResult(
    dependencies.walk.recorder.beginWalk(TOKYO_PLAN)
  );
  return walk.id;
}

type DraftFields = Partial<PhotoDraft> & { walkId: string };

export function createDraft(environment: TestEnvironment, fields: DraftFields) {
  return unwrapResult(
    environment.dependencies.photos.createDraft({
      ...createCapturedImage(environment),
      takenAtMs: environment.device.getState().timeMs,
      position: TOKYO_POSITION,
      song: null,
      ...fields,
    })
  );
}

export async function createPhoto(
  environment: TestEnvironment,
  { comment = '', ...fields }: DraftFields & { comment?: string }
) {
  const draft = await createDraft(environment, fields);
  return unwrapResult(
    environment.dependencies.photos.savePhoto(draft, comment)
  );
}

export function listPhotos({ dependencies }: TestEnvironment, walkId: string) {
  return unwrapResult(dependencies.photos.listWalkPhotos(walkId));
}

/** The sorted file names in `directory`, which may not exist. */
export function listFileNames(
  { rootDirectory }: TestEnvironment,
  directory: string
) {
  const path = join(rootDirectory, directory);
  return existsSync(path) ? readdirSync(path).sort() : [];
}

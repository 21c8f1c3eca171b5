import * as v from 'valibot';

import { TransferError } from './transfer';

export const FORMAT_NAME = 'ekiwa-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'ekiwa-backup.json';

export const MAX_FILE_COUNT = 200_000;
export const MAX_TOTAL_BYTES = 200e9;
/** A JSON file is parsed in memory. A full loop is below 1 MB. */
export const MAX_JSON_BYTES = 50e6;

/** An ID becomes a path segment, so it has no separator and no dot. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** The two fields that every version of the manifest keeps. */
const manifestHeaderSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  appVersion: v.string(),
  createdAtMs: v.number(),
  walkIds: v.pipe(
    v.array(idSchema),
    v.check((ids) => areUnique(ids), 'walkIds contains a duplicate')
  ),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function areUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

export function getWalkEntryName(walkId: string): string {
  return `${walkId}.json`;
}

export function getPhotoEntryNames(
  walkId: string,
  photoId: string
): Readonly<Record<'original' | 'thumbnail', string>> {
  return {
    original: `${walkId}/${photoId}.jpg`,
    thumbnail: `${walkId}/${photoId}.thumbnail.jpg`,
  };
}

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Throws `backupDamaged` when `value` violates `schema`. */
export function parseValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new TransferError('backupDamaged', result.issues);
  return result.output;
}

export function parseJson(json: string): unknown {
  return parseValue(jsonSchema, json);
}

export function parseManifest(value: unknown): Manifest {
  if (!v.is(manifestHeaderSchema, value)) {
    throw new TransferError('backupForeign');
  }
  if (value.version > FORMAT_VERSION) throw new TransferError('backupNewer');
  return parseValue(manifestSchema, value);
}

import { strToU8, zipSync } from 'fflate';

import { inspectEntries } from '@/features/backup/domain/inspect-entries';

import {
  createBackedUpInstall,
  editEntries,
  editJsonEntry,
  readFiles,
  readStoredData,
  recordFinishedWalk,
  restoreBytes,
} from '../../support/backup-driver';
import { createTestEnvironment } from '../../support/test-environment';

const MANIFEST = 'ekiwa-backup.json';

let bytes;
let walkId;
let walkEntry;
let photoEntry;

beforeAll(async () => {
  const install = await createBackedUpInstall();
  ({ bytes, walkId } = install);
  walkEntry = `${walkId}.json`;
  photoEntry = `${walkId}/${install.photo.id}.jpg`;
});

const editManifest = (fields) =>
  editJsonEntry(bytes, MANIFEST, (manifest) => Object.assign(manifest, fields));
const setEntry = (name, text) =>
  editEntries(bytes, (entries) => (entries[name] = strToU8(text)));
const deleteEntry = (name) =>
  editEntries(bytes, (entries) => delete entries[name]);

async function expectRefusal(invalidBytes, expectedCode) {
  const target = await createTestEnvironment();
  await recordFinishedWalk(target);
  const expectedData = await readStoredData(target);

  expect(await restoreBytes(target, invalidBytes)).toBe(expectedCode);
  expect(await readStoredData(target)).toEqual(expectedData);
  expect(readFiles(target, 'cache/transfer')).toEqual({});
}

test.each([
  ['an empty file', 'backupTruncated', () => new Uint8Array()],
  [
    'half of a backup',
    'backupTruncated',
    () => bytes.slice(0, bytes.length / 2),
  ],
  ['a text file', 'backupForeign', () => strToU8('Not an archive')],
  [
    'another ZIP file',
    'backupForeign',
    () => zipSync({ 'notes.txt': strToU8('Notes') }),
  ],
  ['another format', 'backupForeign', () => editManifest({ format: 'other' })],
  [
    'a ZIP file with two manifests',
    'backupForeign',
    () => setEntry(`copy/${MANIFEST}`, '{}'),
  ],
  [
    'a newer version',
    'backupNewer',
    () => editManifest({ version: 2, walkIds: undefined }),
  ],
  ['a missing walk file', 'backupIncomplete', () => deleteEntry(walkEntry)],
  ['a missing photo file', 'backupIncomplete', () => deleteEntry(photoEntry)],
  [
    'an edited photo',
    'backupPhotoDamaged',
    () => setEntry(photoEntry, 'other bytes'),
  ],
  ['malformed JSON', 'backupDamaged', () => setEntry(walkEntry, '{"walk":')],
  [
    'a walk that is listed twice',
    'backupDamaged',
    () => editManifest({ walkIds: [walkId, walkId] }),
  ],
  [
    'a walk ID that is a path',
    'backupDamaged',
    () => editManifest({ walkIds: ['../walk'] }),
  ],
  [
    'a parent directory entry',
    'backupDamaged',
    () => setEntry('../../../documents/note.txt', 'x'),
  ],
  [
    'a parent directory entry with backslashes',
    'backupDamaged',
    () => setEntry('a\\..\\..\\note.txt', 'x'),
  ],
  ['an absolute entry', 'backupDamaged', () => setEntry('/note.txt', 'x')],
])('%s fails with %s and changes nothing', (_case, code, createBytes) =>
  expectRefusal(createBytes(), code)
);

test.each([
  ['an unknown line', ({ walk }) => (walk.lineId = 'chuo')],
  [
    'a station of the other line',
    ({ walk }) => (walk.nextStationId = 'tennoji'),
  ],
  ['an ID that differs from its file name', ({ walk }) => (walk.id = 'other')],
  ['no end time', ({ walk }) => (walk.endedAtMs = null)],
  ['an end before its start', ({ walk }) => (walk.endedAtMs = 0)],
  ['a time that no date can hold', ({ walk }) => (walk.endedAtMs = 9e15)],
  [
    'a closed loop without its arrival',
    ({ walk }) => (walk.isLoopClosed = true),
  ],
  ['a stamp without an arrival', ({ arrivals }) => arrivals.pop()],
  ['a gap in seq', ({ arrivals }) => (arrivals[2].seq = 5)],
  ['arrivals out of order', ({ arrivals }) => (arrivals[1].arrivedAtMs += 1e9)],
  ['a duplicate point', ({ points }) => points.push(points.at(-1))],
  ['a latitude above 90', ({ points }) => (points[0].lat = 91)],
  ['a photo ID that is a path', ({ photos }) => (photos[0].id = '../photo')],
  ['a duplicate photo', ({ photos }) => photos.push(photos[0])],
  [
    'a comment of 141 characters',
    ({ photos }) => (photos[0].comment = '駅'.repeat(141)),
  ],
])('a walk with %s is refused as damaged', (_case, edit) =>
  expectRefusal(editJsonEntry(bytes, walkEntry, edit), 'backupDamaged')
);

test('a newer backup is refused after extracting only its manifest', async () => {
  const target = await createTestEnvironment();
  const extractArchive = jest.spyOn(target.services.archive, 'extractArchive');

  await restoreBytes(target, editManifest({ version: 2 }));

  expect(extractArchive.mock.calls).toMatchObject([
    [expect.any(String), { entryName: MANIFEST }],
  ]);
});

test('an entry that no walk lists is not stored', async () => {
  const target = await createTestEnvironment();

  await restoreBytes(target, setEntry(`${walkId}/extra.jpg`, 'x'));

  expect(Object.keys(readFiles(target, 'documents'))).toHaveLength(2);
});

test('an oversized file is refused without being copied', async () => {
  const saveCopy = jest.fn();
  const filePicker = { pickFile: async () => ({ sizeBytes: 201e9, saveCopy }) };
  const target = await createTestEnvironment({
    serviceOverrides: { filePicker },
  });

  expect(await restoreBytes(target, bytes)).toBe('backupOversized');
  expect(saveCopy).not.toHaveBeenCalled();
});

describe('the listing', () => {
  const createEntry = (name, fields = {}) => ({
    name,
    sizeBytes: 1,
    isEncrypted: false,
    ...fields,
  });

  test.each([
    [
      'more than 200 GB',
      'backupOversized',
      () => [createEntry('a.jpg', { sizeBytes: 201e9 })],
    ],
    [
      'a JSON file above 50 MB',
      'backupOversized',
      () => [createEntry('a.json', { sizeBytes: 51e6 })],
    ],
    [
      'more than 200,000 files',
      'backupOversized',
      () =>
        Array.from({ length: 200_000 }, (_, index) =>
          createEntry(`${index}.jpg`)
        ),
    ],
    [
      'a password',
      'backupEncrypted',
      () => [createEntry('a.jpg', { isEncrypted: true })],
    ],
  ])('with %s fails with %s', (_case, code, createEntries) => {
    expect(() =>
      inspectEntries([createEntry(MANIFEST), ...createEntries()])
    ).toThrow(code);
  });
});

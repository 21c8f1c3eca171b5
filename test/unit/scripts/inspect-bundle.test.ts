import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  inspectBundle,
  MAX_BYTECODE_BYTES,
} from '../../../scripts/inspect-bundle';

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(join(tmpdir(), 'inspect-bundle-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function findViolations({
  sources = ['/index.ts'],
  sizeBytes = 1,
  bundle = 'index.hbc',
}) {
  const fileMetadata = { ios: { bundle }, android: { bundle } };
  fs.writeFileSync(
    join(directory, 'metadata.json'),
    JSON.stringify({ fileMetadata })
  );
  fs.writeFileSync(join(directory, bundle), Buffer.alloc(sizeBytes));
  fs.writeFileSync(
    join(directory, `${bundle}.map`),
    JSON.stringify({ sources })
  );
  return inspectBundle(directory, 'ios').violations;
}

test.each(['/dev/fakes/fake-device.ts', '/test/support/routes.ts'])(
  'reports %s in a bundle',
  (source) => {
    expect(findViolations({ sources: ['/index.ts', source] })).toEqual([
      expect.stringContaining(source),
    ]);
  }
);

test('accepts a dev directory inside a package', () => {
  const sources = ['/index.ts', '/node_modules/library/dev/index.js'];

  expect(findViolations({ sources })).toEqual([]);
});

test('reports source paths that are not relative to the project', () => {
  expect(findViolations({ sources: ['/home/ekiwa/index.ts'] })).toEqual([
    expect.stringContaining('does not list the entry'),
  ]);
});

test('reports a bundle that is not bytecode', () => {
  expect(findViolations({ bundle: 'index.js' })).toEqual([
    expect.stringContaining('not Hermes bytecode'),
  ]);
});

test('accepts bytecode at the size limit', () => {
  expect(findViolations({ sizeBytes: MAX_BYTECODE_BYTES })).toEqual([]);
});

test('reports bytecode above the size limit', () => {
  expect(findViolations({ sizeBytes: MAX_BYTECODE_BYTES + 1 })).toEqual([
    expect.stringContaining('exceeds'),
  ]);
});

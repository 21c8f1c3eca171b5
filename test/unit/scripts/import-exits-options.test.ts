import { parseOptions } from '../../../scripts/import-exits/parse-options';

test('--response selects a saved file', () => {
  expect(parseOptions(['--response', 'saved.json']).source).toEqual({
    responsePath: 'saved.json',
  });
});

test('--response conflicts with --save-response', () => {
  expect(() =>
    parseOptions(['--response', 'a.json', '--save-response', 'b.json'])
  ).toThrow('cannot be combined');
});

test('--exclude rejects a value that is not a node ID', () => {
  expect(() => parseOptions(['--exclude', 'tokyo'])).toThrow(
    'numeric node ID, received "tokyo"'
  );
});

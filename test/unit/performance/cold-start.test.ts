import { listImportedScreens } from '../../../dev/bench/support/startup-modules';

test('the entry point, which the location task starts, imports no screen', () => {
  expect(listImportedScreens('index.ts')).toEqual([]);
});

test('the import analysis follows aliases to a screen', () => {
  expect(listImportedScreens('src/app/walk.tsx')).toContainEqual(
    expect.stringContaining('walk-map-screen')
  );
});

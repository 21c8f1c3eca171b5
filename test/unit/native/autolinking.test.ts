import { execFileSync } from 'node:child_process';

function resolveModules(platform) {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      'resolve',
      `--platform=${platform}`,
      '--json',
    ],
    { encoding: 'utf8' }
  );
  return JSON.parse(output).modules;
}

test('iOS links the three local modules', () => {
  const classNames = resolveModules('apple')
    .flatMap(({ modules }) => modules)
    .map((nativeModule) => nativeModule.class);

  expect(classNames).toEqual(
    expect.arrayContaining([
      'BackupExclusionModule',
      'NowPlayingModule',
      'WalkPedometerModule',
    ])
  );
});

test('Android links the two local modules that have Kotlin sources', () => {
  const classNames = resolveModules('android')
    .flatMap(({ projects = [] }) => projects)
    .flatMap(({ modules }) => modules)
    .map(({ classifier }) => classifier);

  expect(classNames.filter((name) => name.startsWith('app.ekiwa.'))).toEqual([
    'app.ekiwa.nowplaying.NowPlayingModule',
    'app.ekiwa.walkpedometer.WalkPedometerModule',
  ]);
});

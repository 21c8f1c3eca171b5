import { startSession } from '@/bootstrap/start-session';

import { recordFinishedWalk } from '../../support/backup-driver';
import { createTestEnvironment } from '../../support/test-environment';

/** Counts the rows and directory entries that a launch reads. */
async function countLaunchReads(walkCount: number) {
  const environment = await createTestEnvironment();
  for (let index = 0; index < walkCount; index++) {
    const { walkId } = await recordFinishedWalk(environment);
    await environment.dependencies.walk.recorder.markArrivalsShown(walkId, 3);
  }
  environment.restartApp();
  const spies = [
    jest.spyOn(environment.connection, 'getAllAsync'),
    jest.spyOn(environment.services.fileSystem, 'listDirectory'),
  ];

  const stopSession = startSession(environment.dependencies);
  await new Promise(setImmediate);
  stopSession();

  const results = spies.flatMap((spy) => spy.mock.results);
  return (await Promise.all(results.map(({ value }) => value))).flat().length;
}

test('a launch reads as much with five stored walks as with one', async () => {
  expect(await countLaunchReads(5)).toBe(await countLaunchReads(1));
});

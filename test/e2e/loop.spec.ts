import { expect, test } from './support/fixtures';

test('a whole loop runs from Begin to Result, with a reload in the middle', async ({
  app,
  page,
}) => {
  const { simulator } = app;
  const expectHeading = (name: string) =>
    expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

  await app.launch();
  await app.press('Start walk');
  await app.press('Allow location');
  await app.press('Begin');
  await app.press('Continue');
  await expectHeading('Tokyo');
  await app.press('Keep walking');

  await simulator.walkStations(1);
  await expect(page.getByText('2 of 30 stamps')).toBeVisible();
  await app.press('Keep walking');

  await simulator.setScreenOn(false);
  await simulator.walkStations(13);
  await simulator.setScreenOn(true);
  await app.reload();
  await expect(page.getByText('13 new stamps')).toBeVisible();
  await app.press('Keep walking');

  await simulator.walkStations(15);
  await app.press('Keep walking');
  await expect(page.getByText('Return to the start')).toBeVisible();

  await simulator.walkStations(1);
  await expectHeading('Loop complete');
  await app.press('See your result');

  await expect(page).toHaveURL(/\/walks\/[^/]+$/);
  await expect(page.getByRole('heading', { name: /^Full loop/ })).toBeVisible();
});

import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { flushUpdates, renderApp } from '../support/render-app';
import { createTestEnvironment } from '../support/test-environment';

async function renderAbout(options = {}) {
  await renderApp(await createTestEnvironment(options), {
    initialUrl: '/about',
  });
}

test('About shows the installed version', async () => {
  await renderAbout({ serviceOverrides: { appVersion: '2.3.4' } });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test.each(['en', 'ja'])(
  'About credits each data source and font in %s',
  async (language) => {
    await renderAbout({ deviceState: { language } });

    for (const source of [
      /OpenStreetMap/,
      /Mini Tokyo 3D/,
      /東京駅周辺屋内地図/,
      /japan-train-data/,
      /station_database/,
      /Inter Project/,
      /Kaisei Decol/,
      /Zen Maru Gothic/,
    ]) {
      expect(screen.getByText(source)).toBeOnTheScreen();
    }
  }
);

test('the OpenStreetMap credit links to its licence', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAbout();

  fireEvent.press(screen.getByRole('link', { name: /OpenStreetMap/ }));
  await flushUpdates();

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright'
  );
});

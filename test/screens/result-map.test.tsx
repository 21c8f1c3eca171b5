import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { paths } from '@/core/navigation/paths';

import { renderApp } from '../support/render-app';
import {
  createFinishedWalk,
  openResult,
} from '../support/result-screen-actions';
import { pressButton } from '../support/screen-actions';

async function openPannedMap() {
  const { environment, walkId } = await createFinishedWalk('yurakucho');
  await renderApp(environment, {
    initialUrl: paths.getResultMap(walkId),
    views: { Map: (props) => <View testID="map" {...props} /> },
  });
  fireEvent(screen.getByTestId('map'), 'cameraGesture');
}

test('Result opens the map full screen', async () => {
  await openResult(await createFinishedWalk('yurakucho'));

  await pressButton('Open the map full screen');

  expect(
    screen.getByRole('button', { name: 'Show the whole walk' })
  ).toBeOnTheScreen();
});

test('a pan clears the focus', async () => {
  await openPannedMap();

  expect(screen.getByTestId('map').props.focusPoints).toBeNull();
});

test('"Show the whole walk" restores the focus', async () => {
  await openPannedMap();

  await pressButton('Show the whole walk');

  expect(screen.getByTestId('map').props.focusPoints).toContainEqual(
    expect.objectContaining({ id: 'yurakucho' })
  );
});

import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { AppProviders } from './app-providers';
import type { Dependencies } from './create-dependencies';
import type { Views } from './views';

/** No route is evaluated until the returned component renders. */
export function createApp(
  dependencies: Dependencies,
  views: Views
): ComponentType {
  const routes = require.context('../app', true, /\.tsx$/);

  return function App() {
    return (
      <AppProviders dependencies={dependencies} views={views}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}

import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/bootstrap/app-providers';
import type { Views } from '@/bootstrap/views';
import { GridMap } from '@/features/map/presentation/grid-map';

import { createFakeViewfinder } from './fake-viewfinder';
import type { TestEnvironment } from './test-environment';

interface RenderAppOptions {
  initialUrl?: string;
  views?: Partial<Views>;
}

/** Lets pending database work and the renders that follow it finish. */
export async function flushUpdates(elapsedMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Renders the real routes over an environment. Turns on jest's fake timers. */
export async function renderApp(
  environment: TestEnvironment,
  { initialUrl = '/', views }: RenderAppOptions = {}
) {
  const appViews = {
    Map: GridMap,
    Viewfinder: createFakeViewfinder(environment),
    ...views,
  };
  const { dependencies } = environment;
  const result = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies} views={appViews}>
        {children}
      </AppProviders>
    ),
  });
  await flushUpdates();
  return result;
}

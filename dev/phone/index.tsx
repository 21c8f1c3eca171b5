import { registerRootComponent, reloadAppAsync } from 'expo';
import { type ComponentType, lazy, Suspense } from 'react';

import { createApp } from '@/bootstrap/create-app';
import { createDependencies } from '@/bootstrap/create-dependencies';
import { deviceViews } from '@/bootstrap/device-views';

import { createSimulator } from '../simulator/create-simulator';
import { SimulatorLayer } from '../simulator/panel/simulator-layer';
import { restoreStores } from '../simulator/restore-stores';
import { createSimulatedDatabase } from '../simulator/simulated-database';
import { deleteIsolatedFiles } from './isolated-files';
import { createPhoneServices } from './phone-services';

async function loadPhoneApp(): Promise<ComponentType> {
  const { device, store } = await restoreStores();
  const database = createSimulatedDatabase(store);
  const services = createPhoneServices(device, database);
  const dependencies = createDependencies(services);
  const simulator = createSimulator({
    database,
    dependencies,
    device,
    services,
    store,
    deleteAllFiles: deleteIsolatedFiles,
    restartApp: () => void reloadAppAsync(),
  });
  const App = createApp(dependencies, deviceViews);

  return function PhoneApp() {
    return (
      <SimulatorLayer simulator={simulator} hasDrawer>
        <App />
      </SimulatorLayer>
    );
  };
}

// A phone requires the root component before the stored state can be read.
const LazyApp = lazy(async () => ({ default: await loadPhoneApp() }));

registerRootComponent(() => (
  <Suspense>
    <LazyApp />
  </Suspense>
));

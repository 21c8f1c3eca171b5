import { type ComponentType, useEffect } from 'react';

import { createApp } from '@/bootstrap/create-app';
import { createDependencies } from '@/bootstrap/create-dependencies';
import { GridMap } from '@/features/map/presentation/grid-map';

import { createSimulator } from '../simulator/create-simulator';
import { SimulatorLayer } from '../simulator/panel/simulator-layer';
import { restoreStores } from '../simulator/restore-stores';
import { createSimulatedDatabase } from '../simulator/simulated-database';
import { openBrowserFileSystem } from './browser-file-system';
import { createBrowserServices } from './browser-services';
import { createFakeViewfinder } from './fake-viewfinder';
import { getHostWindow, isAppFrame, publishSimulator } from './preview-window';

export async function loadPreviewApp(): Promise<ComponentType> {
  const { device, store } = await restoreStores();
  const database = createSimulatedDatabase(store);
  const fileSystem = await openBrowserFileSystem(
    () => store.getState().faults.isDiskFull
  );
  const services = createBrowserServices({ database, device, fileSystem });
  const dependencies = createDependencies(services);
  const simulator = createSimulator({
    database,
    dependencies,
    device,
    services,
    store,
    deleteAllFiles: () => fileSystem.deleteAllFiles(),
    restartApp: () => getHostWindow().location.assign('/'),
  });
  const App = createApp(dependencies, {
    Map: GridMap,
    Viewfinder: createFakeViewfinder(store),
  });

  return function PreviewApp() {
    useEffect(() => publishSimulator(simulator), []);

    return (
      <SimulatorLayer simulator={simulator} hasDrawer={!isAppFrame()}>
        <App />
      </SimulatorLayer>
    );
  };
}

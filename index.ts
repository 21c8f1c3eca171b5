import { registerRootComponent } from 'expo';

import { createApp } from '@/bootstrap/create-app';
import { createDependencies } from '@/bootstrap/create-dependencies';
import { createDeviceServices } from '@/bootstrap/create-device-services';
import { deviceViews } from '@/bootstrap/device-views';
import { defineLocationTask } from '@/features/walk/data/device/location-task';

const dependencies = createDependencies(createDeviceServices());

defineLocationTask(dependencies.walk.recorder.recordLocationBatch);

registerRootComponent(createApp(dependencies, deviceViews));

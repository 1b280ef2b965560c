import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useState, type ReactNode } from 'react';
import { App } from './App';
import { createStorageServices } from './features/storage/createStorageServices';
import { createDeviceServices } from './platform/device/createDeviceServices';
import { createDeviceStorageAdapters } from './platform/device/deviceStorageAdapters';
import type { AppServices } from './platform/services';

void preventAutoHideAsync();

function createServices(): AppServices {
  const deviceServices = createDeviceServices();
  const storage = createStorageServices(createDeviceStorageAdapters(), deviceServices.fileSystem);
  return { ...deviceServices, storage };
}

// On Android the JavaScript runtime outlives an activity, and each activity mounts its own root.
// Its services are new too, so that the file which launched it is imported even if it was opened before.
function Root(): ReactNode {
  const [services] = useState(createServices);
  return createElement(App, { services });
}

registerRootComponent(Root);

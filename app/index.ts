import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createStorageServices } from './features/storage/createStorageServices';
import { createDeviceServices } from './platform/device/createDeviceServices';
import { createDeviceStorageAdapters } from './platform/device/deviceStorageAdapters';

void preventAutoHideAsync();

const deviceServices = createDeviceServices();
const storage = createStorageServices(createDeviceStorageAdapters(), deviceServices.fileSystem);
const services = { ...deviceServices, storage };

registerRootComponent(() => createElement(App, { services }));

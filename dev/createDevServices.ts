import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { openDataContext } from '@/data/dataContext';
import { createStorageServices } from '@/features/storage/createStorageServices';
import type { FileSystem } from '@/platform/fileSystem';
import type { AppServices } from '@/platform/services';
import type { StorageServices, WebDavConnector } from '@/platform/storageServices';
import { loadSampleCase } from './sample-case/loadSampleCase';
import { createSampleStorage } from './storage/createSampleStorage';
import { createFakeWebDavConnector } from './storage/fakeConnectors';

const startsEmpty =
  process.env.EXPO_PUBLIC_START_EMPTY === 'true' ||
  (Platform.OS === 'web' && new URLSearchParams(location.search).has('empty'));

// The two modes keep separate data, so that switching between them loses nothing.
const DATA_DIRECTORY_NAME = startsEmpty ? 'PagelineEmpty' : 'PagelineSample';

/** Routes WebDAV hosts that end in `.test` to the fake. Every other source stays real. */
function addFakeWebDav(services: StorageServices, fileSystem: FileSystem): StorageServices {
  const fakeConnector = createFakeWebDavConnector(createSampleStorage(fileSystem));
  const selectConnector = (url: string): WebDavConnector =>
    new URL(url).hostname.endsWith('.test') ? fakeConnector : services.webDavConnector;
  return {
    ...services,
    webDavConnector: {
      signIn: (login, signal) => selectConnector(login.url).signIn(login, signal),
      createSource: (url, credential) => selectConnector(url).createSource(url, credential),
    },
  };
}

// Each platform's bundle keeps only its own branch, so the browser never resolves a native module.
async function createPlatformServices(): Promise<AppServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices(DATA_DIRECTORY_NAME);
  } else {
    const { createDeviceServices } = await import('@/platform/device/createDeviceServices');
    const { createDeviceStorageAdapters } = await import('@/platform/device/deviceStorageAdapters');
    const services = createDeviceServices(DATA_DIRECTORY_NAME);
    const storage = createStorageServices(createDeviceStorageAdapters(), services.fileSystem);
    return { ...services, storage: addFakeWebDav(storage, services.fileSystem) };
  }
}

async function readSampleRecording(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(require('./sample-case/doe.mp4')).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function addSampleCaseIfEmpty(services: AppServices): Promise<void> {
  const data = await openDataContext(services);
  await loadSampleCase(data, readSampleRecording);
  await data.database.close();
}

export async function createDevServices(): Promise<AppServices> {
  const services = await createPlatformServices();
  if (!startsEmpty) await addSampleCaseIfEmpty(services);
  return services;
}

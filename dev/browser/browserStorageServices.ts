import type { FileSystem } from '@/platform/fileSystem';
import type { StorageServices } from '@/platform/storageServices';
import { createSampleStorage } from '../storage/createSampleStorage';
import { createFakeCloudConnector, createFakeWebDavConnector } from '../storage/fakeConnectors';

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  notifyListener();
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}

/** Every source is a fake, so the preview contacts no server and holds no real secret. */
export function createBrowserStorageServices(fileSystem: FileSystem): StorageServices {
  return {
    networkMonitor: { subscribe: subscribeToNetwork },
    secretStore: {
      getSecret: async (key) => localStorage.getItem(key),
      setSecret: async (key, secret) => localStorage.setItem(key, secret),
      deleteSecret: async (key) => localStorage.removeItem(key),
    },
    cloudConnectors: {
      dropbox: createFakeCloudConnector(createSampleStorage(fileSystem), 'a.okafor@example.com'),
      // No connector, as on Android, so that the provider's row opens the system picker.
      googleDrive: null,
      oneDrive: createFakeCloudConnector(
        createSampleStorage(fileSystem),
        'adaeze.okafor@okafor-brandt-and-whitfield-trial-lawyers.example.com',
      ),
    },
    webDavConnector: createFakeWebDavConnector(createSampleStorage(fileSystem)),
  };
}

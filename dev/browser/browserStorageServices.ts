import type { FileSystem } from '../../app/platform/fileSystem';
import type { StorageServices } from '../../app/platform/storageServices';

export function createBrowserStorageServices(_fileSystem: FileSystem): StorageServices {
  return {
    networkMonitor: {
      subscribe: (listener) => {
        const notifyListener = (): void => listener(navigator.onLine);
        notifyListener();
        window.addEventListener('online', notifyListener);
        window.addEventListener('offline', notifyListener);
        return () => {
          window.removeEventListener('online', notifyListener);
          window.removeEventListener('offline', notifyListener);
        };
      },
    },
  };
}

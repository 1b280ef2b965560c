import { FakeStorage } from '../../dev/storage/FakeStorage';
import {
  createFakeCloudConnector,
  createFakeWebDavConnector,
} from '../../dev/storage/fakeConnectors';

export const TEST_ACCOUNT_NAME = 'lawyer@example.com';

/**
 * StorageServices for tests. Dropbox, OneDrive and WebDAV all serve `fake`, which starts empty.
 * Google Drive has no connector. `secrets` and `setOnline` are further controls.
 */
export function createTestStorageServices(fileSystem) {
  const fake = new FakeStorage(fileSystem);
  const secrets = new Map();
  const networkListeners = new Set();
  let isOnline = true;
  return {
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    secretStore: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, secret) => {
        if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store rejects the key ${key}`);
        secrets.set(key, secret);
      },
      deleteSecret: async (key) => void secrets.delete(key),
    },
    cloudConnectors: {
      dropbox: createFakeCloudConnector(fake, TEST_ACCOUNT_NAME),
      googleDrive: null,
      oneDrive: createFakeCloudConnector(fake, TEST_ACCOUNT_NAME),
    },
    webDavConnector: createFakeWebDavConnector(fake),
    fake,
    secrets,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
  };
}

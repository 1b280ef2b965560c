import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { CloudApi } from '@/features/storage/cloud/cloudApi';
import { createCloudConnector } from '@/features/storage/cloud/createCloudConnector';
import { createDropboxApi, DROPBOX_ENDPOINTS } from '@/features/storage/cloud/createDropboxApi';
import {
  createGoogleDriveApi,
  GOOGLE_DRIVE_ENDPOINTS,
} from '@/features/storage/cloud/createGoogleDriveApi';
import { createOneDriveApi, ONE_DRIVE_ENDPOINTS } from '@/features/storage/cloud/createOneDriveApi';
import { IDLE_TIMEOUT_MS } from '@/features/storage/http/sendRequest';
import { createWebDavConnector } from '@/features/storage/webdav/createWebDavConnector';
import type { FileSystem } from '@/platform/fileSystem';
import type { CloudConnector, CloudProvider, StorageServices } from '@/platform/storageServices';
import { requestAuthorizationCode } from './requestAuthorizationCode';

// Keeps secrets out of iOS backups.
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Google's redirect scheme for an iOS client is the client id with its parts reversed. */
function getGoogleRedirectUri(clientId: string): string {
  return `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
}

export function createDeviceStorageServices(fileSystem: FileSystem): StorageServices {
  // By default netinfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const environment = {
    fetch,
    fileSystem,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    requestAuthorizationCode,
  };
  const clientIds: Partial<Record<CloudProvider, string>> =
    Constants.expoConfig?.extra?.storageClientIds ?? {};

  function createConnector(
    api: CloudApi,
    clientId: string | undefined,
    getRedirectUri: (clientId: string) => string,
  ): CloudConnector | null {
    if (!clientId) return null;
    const redirectUri = getRedirectUri(clientId);
    return createCloudConnector(environment, api, { clientId, redirectUri });
  }

  return {
    networkMonitor: {
      // isInternetReachable would misjudge a WebDAV server on the local network.
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    secretStore: {
      getSecret: (key) => SecureStore.getItemAsync(key, SECRET_OPTIONS),
      setSecret: (key, secret) => SecureStore.setItemAsync(key, secret, SECRET_OPTIONS),
      deleteSecret: (key) => SecureStore.deleteItemAsync(key, SECRET_OPTIONS),
    },
    cloudConnectors: {
      dropbox: createConnector(
        createDropboxApi(DROPBOX_ENDPOINTS),
        clientIds.dropbox,
        () => 'pageline://oauth/dropbox',
      ),
      googleDrive: createConnector(
        createGoogleDriveApi(GOOGLE_DRIVE_ENDPOINTS),
        // Google does not accept a custom-scheme redirect on Android.
        Platform.OS === 'ios' ? clientIds.googleDrive : undefined,
        getGoogleRedirectUri,
      ),
      oneDrive: createConnector(
        createOneDriveApi(ONE_DRIVE_ENDPOINTS),
        clientIds.oneDrive,
        () => 'pageline://oauth/onedrive',
      ),
    },
    webDavConnector: createWebDavConnector(environment),
  };
}

import type { FileSystem } from '@/platform/fileSystem';
import type { CloudConnector, StorageAdapters, StorageServices } from '@/platform/storageServices';
import { createCloudConnector, type CloudApi } from './cloud/createCloudConnector';
import { createDropboxApi, DROPBOX_ENDPOINTS } from './cloud/createDropboxApi';
import { createGoogleDriveApi, GOOGLE_DRIVE_ENDPOINTS } from './cloud/createGoogleDriveApi';
import { createOneDriveApi, ONE_DRIVE_ENDPOINTS } from './cloud/createOneDriveApi';
import { IDLE_TIMEOUT_MS } from './http/sendRequest';
import { createWebDavConnector } from './webdav/createWebDavConnector';

/** Google's redirect scheme for an iOS client is the client id with its parts reversed. */
function getGoogleRedirectUri(clientId: string): string {
  return `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
}

/** Builds the connectors of the real providers on `adapters`. */
export function createStorageServices(
  adapters: StorageAdapters,
  fileSystem: FileSystem,
): StorageServices {
  const { networkMonitor, secretStore, clientIds, fetch, requestAuthorizationCode } = adapters;
  const environment = {
    fetch,
    fileSystem,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    requestAuthorizationCode,
  };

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
    networkMonitor,
    secretStore,
    cloudConnectors: {
      dropbox: createConnector(
        createDropboxApi(DROPBOX_ENDPOINTS),
        clientIds.dropbox,
        () => 'pageline://oauth/dropbox',
      ),
      googleDrive: createConnector(
        createGoogleDriveApi(GOOGLE_DRIVE_ENDPOINTS),
        clientIds.googleDrive,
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

import NetInfo from '@react-native-community/netinfo';
import { AuthRequest } from 'expo-auth-session';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { RequestAuthorizationCode, StorageAdapters } from '@/platform/storageServices';

// Keeps secrets out of iOS backups.
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** AuthRequest generates the state and the S256 challenge, and checks the returned state. */
const requestAuthorizationCode: RequestAuthorizationCode = async (options) => {
  const { authorizationUrl, clientId, redirectUri, scopes, extraParams } = options;
  const request = new AuthRequest({ clientId, redirectUri, scopes, extraParams, usePKCE: true });
  const result = await request.promptAsync({ authorizationEndpoint: authorizationUrl });
  if (!('params' in result)) return { status: 'dismissed' };

  const { code, error, error_description: description } = result.params;
  if (result.type === 'success' && code && request.codeVerifier) {
    return { status: 'granted', code, codeVerifier: request.codeVerifier };
  }
  return {
    status: 'failed',
    errorCode: error ?? result.error?.code ?? 'missing_code',
    description,
  };
};

export function createDeviceStorageAdapters(): StorageAdapters {
  // By default netinfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const clientIds: StorageAdapters['clientIds'] =
    Constants.expoConfig?.extra?.storageClientIds ?? {};

  return {
    fetch,
    requestAuthorizationCode,
    // Google does not accept a custom-scheme redirect on Android.
    clientIds: Platform.OS === 'ios' ? clientIds : { ...clientIds, googleDrive: undefined },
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
  };
}

import NetInfo from '@react-native-community/netinfo';
import type { StorageServices } from '../storageServices';

export function createDeviceStorageServices(): StorageServices {
  // By default netinfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    networkMonitor: {
      // isInternetReachable would misjudge a WebDAV server on the local network.
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
  };
}

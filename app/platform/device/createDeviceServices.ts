import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import type { AppServices } from '@/platform/services';
import { createDeviceDataServices } from './deviceDataServices';
import { DeviceDatePicker } from './DeviceDatePicker';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createIncomingFileSubscriber } from './deviceIncomingFiles';
import { deviceMedia } from './deviceMedia';
import { DevicePdfViewer } from './DevicePdfViewer';
import { devicePrinter } from './devicePrinter';

const KEEP_AWAKE_TAG = 'pageline';

/** The entry point adds `storage`, which it builds on createDeviceStorageAdapters. */
export function createDeviceServices(dataDirectoryName = 'Pageline'): Omit<AppServices, 'storage'> {
  const dataServices = createDeviceDataServices(dataDirectoryName);
  return {
    ...dataServices,
    appVersion: Constants.expoConfig?.version ?? '',
    keyValueStore: AsyncStorage,
    ...createDeviceFilePicker(dataServices.fileSystem),
    subscribeToIncomingFiles: createIncomingFileSubscriber(dataServices.fileSystem),
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    copyText: async (text) => void (await setStringAsync(text)),
    setScreenAwake: (isAwake) =>
      isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    media: deviceMedia,
    printer: devicePrinter,
    PdfViewer: DevicePdfViewer,
    DatePicker: DeviceDatePicker,
  };
}

import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'idb-keyval';
import appConfig from '../../app.json';
import type { AppServices } from '@/platform/services';
import { addNativeDefaultStyles } from './addNativeDefaultStyles';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileInputs } from './browserFileInputs';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserMedia } from './browserMedia';
import { createBrowserPdfViewer } from './browserPdfViewer';
import { createBrowserPrinter } from './browserPrinter';
import { openBrowserSqlDatabase } from './browserSqlDatabase';
import { createBrowserStorageServices } from './browserStorageServices';
import { previewControls } from './previewControls';
import { simulateFontScale } from './simulateFontScale';

export async function createBrowserServices(dataDirectoryName: string): Promise<AppServices> {
  simulateFontScale();
  addNativeDefaultStyles();
  const store = createStore(dataDirectoryName, 'files');
  const fileSystem = createBrowserFileSystem(store);
  const connection = await openBrowserSqlDatabase(store);

  // A browser has no share sheet, so the file is downloaded.
  async function shareFile(uri: string, mimeType: string): Promise<void> {
    const href = URL.createObjectURL(
      new Blob([await fileSystem.readBlob(uri)], { type: mimeType }),
    );
    const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    Object.assign(document.createElement('a'), { href, download }).click();
  }

  return {
    openDatabaseConnection: async () => connection,
    fileSystem,
    generateId: () => crypto.randomUUID(),
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    appVersion: appConfig.expo.version,
    keyValueStore: AsyncStorage,
    ...createBrowserFileInputs(fileSystem),
    shareFile,
    copyText: (text) => navigator.clipboard.writeText(text),
    setScreenAwake: async (isAwake) => void (previewControls.isScreenAwake = isAwake),
    media: createBrowserMedia(fileSystem),
    printer: createBrowserPrinter(fileSystem),
    storage: createBrowserStorageServices(fileSystem),
    PdfViewer: createBrowserPdfViewer(fileSystem),
    DatePicker: BrowserDatePicker,
  };
}

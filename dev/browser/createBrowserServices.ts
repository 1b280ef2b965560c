import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { createStore } from 'idb-keyval';
import { Dimensions } from 'react-native';
import type { AppServices } from '@/platform/services';
import appConfig from '../../app.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileInputs } from './browserFileInputs';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserMedia } from './browserMedia';
import { createBrowserPdfViewer } from './browserPdfViewer';
import { createBrowserPrinter } from './browserPrinter';
import { openBrowserSqlDatabase } from './browserSqlDatabase';
import { createBrowserStorageServices } from './browserStorageServices';
import { previewControls } from './previewControls';

// Where a browser's defaults differ from a phone's: text cannot be selected by dragging, and a text
// field has neither a focus ring nor an intrinsic minimum width.
const NATIVE_DEFAULTS_CSS = `
  #root { user-select: none; }
  input, textarea { outline: none; min-width: 0; }
`;

function addNativeDefaultStyles(): void {
  // Prepended, so that the app's own styles take precedence.
  document.head.prepend(
    Object.assign(document.createElement('style'), { textContent: NATIVE_DEFAULTS_CSS }),
  );
}

/**
 * react-native-web always reports a `fontScale` of 1. The large-text screenshots store another one
 * under `previewFontScale`, so that layouts which depend on it are shown.
 */
function simulateFontScale(): void {
  const fontScale = localStorage.getItem('previewFontScale');
  if (fontScale === null) return;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: Number(fontScale) });
}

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

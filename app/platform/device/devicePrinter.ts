import { withTimeout } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { FONT_ASSETS } from '@/platform/fontAssets';
import { insertPageRule, type PageSetup, type Printer } from '@/platform/printer';

// Neither platform rejects when its web renderer crashes. A report renders in far less time.
const RENDER_TIMEOUT_MS = 120_000;
// iOS rejects with this code when the user dismisses the print dialog.
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

// iOS reads `margins` and Android reads `@page`. Passing both would double the margins on iOS.
function createPrintOptions(html: string, pageSetup: PageSetup): FilePrintOptions {
  const { width, height, margins } = pageSetup;
  return Platform.OS === 'ios'
    ? { html, width, height, margins }
    : { html: insertPageRule(html, pageSetup), width, height, textZoom: 100 };
}

export const devicePrinter: Printer = {
  // The result is a file in the iOS app bundle, or a copy of the Android resource in the cache.
  async readFont(name) {
    const { localUri } = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
    if (localUri === null) throw new Error(`Font asset has no localUri: name ${name}`);
    return new File(localUri).bytes();
  },

  async printToFile(html, pageSetup) {
    const options = createPrintOptions(html, pageSetup);
    const { uri } = await withTimeout(() => printToFileAsync(options), RENDER_TIMEOUT_MS);
    return uri;
  },

  async printFile(pdfUri) {
    try {
      await printAsync({ uri: pdfUri });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_ERROR_CODE) throw error;
    }
  },
};

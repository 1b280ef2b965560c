import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '@/platform/fontAssets';
import type { Printer } from '@/platform/printer';
import type { BrowserFileSystem } from './browserFileSystem';

/** Prints through the dev server's Chromium, and opens the PDF in a tab in place of the dialog. */
export function createBrowserPrinter(fileSystem: BrowserFileSystem): Printer {
  return {
    async readFont(name) {
      const response = await fetch(Asset.fromModule(FONT_ASSETS[name]).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    async printToFile(html, pageSetup) {
      const response = await fetch('/print-to-pdf', {
        method: 'POST',
        body: JSON.stringify({ html, pageSetup }),
      });
      if (!response.ok)
        throw new Error(`Printing failed: status ${response.status}, ${await response.text()}`);
      return fileSystem.createTemporaryFile(await response.blob());
    },
    async printFile(pdfUri) {
      const blob = new Blob([await fileSystem.readBlob(pdfUri)], { type: 'application/pdf' });
      window.open(URL.createObjectURL(blob));
    },
  };
}

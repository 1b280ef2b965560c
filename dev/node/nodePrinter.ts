import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { FileSystem } from '@/platform/fileSystem';
import type { FontName, Printer } from '@/platform/printer';
import { printHtmlToPdf } from './chromiumPrinter';

const FONT_PATHS: Record<FontName, string> = {
  regular: '@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf',
  semibold: '@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf',
  mono: '@expo-google-fonts/source-code-pro/400Regular/SourceCodePro_400Regular.ttf',
  monoSemibold: '@expo-google-fonts/source-code-pro/600SemiBold/SourceCodePro_600SemiBold.ttf',
};

/** Makes real PDFs for tests and benchmarks. Node has no print dialog, so `printFile` only reads. */
export function createNodePrinter(fileSystem: FileSystem): Printer {
  return {
    readFont: async (name) => new Uint8Array(await readFile(require.resolve(FONT_PATHS[name]))),
    async printToFile(html, pageSetup) {
      const bytes = await printHtmlToPdf(html, pageSetup);
      const uri = `${fileSystem.temporaryDirectoryUri}${randomUUID()}.pdf`;
      await fileSystem.createDirectory(fileSystem.temporaryDirectoryUri);
      await fileSystem.writeBytes(uri, bytes);
      return uri;
    },
    printFile: async (pdfUri) => void (await fileSystem.getSize(pdfUri)),
  };
}

import { randomUUID } from 'node:crypto';
import type { FileSystem } from '@/platform/fileSystem';
import type { Printer } from '@/platform/printer';
import { printHtmlToPdf } from './chromiumPrinter';

/** Makes real PDFs for tests and benchmarks. Node has no print dialog, so `printFile` only reads. */
export function createNodePrinter(fileSystem: FileSystem): Printer {
  return {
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

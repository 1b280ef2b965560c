import { createNodePrinter } from '../../dev/node/nodePrinter';

/** A Printer that makes real PDFs. It records its input in `renderedHtml` and `printedUris`. */
export function createTestPrinter(fileSystem) {
  const nodePrinter = createNodePrinter(fileSystem);
  const renderedHtml = [];
  const printedUris = [];
  return {
    renderedHtml,
    printedUris,
    readFont: nodePrinter.readFont,
    printToFile(html, pageSetup) {
      renderedHtml.push(html);
      return nodePrinter.printToFile(html, pageSetup);
    },
    async printFile(pdfUri) {
      await nodePrinter.printFile(pdfUri);
      printedUris.push(pdfUri);
    },
  };
}

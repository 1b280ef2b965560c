import JSZip from 'jszip';
import { applyCellStyles } from './cellStyles';

// This version of SheetJS names a filter's range by relative reference, which breaks sorting in Excel.
function makeFilterRangesAbsolute(workbookXml: string): string {
  return workbookXml.replace(/![A-Z]+\d+:[A-Z]+\d+(?=<\/definedName>)/g, (reference) =>
    reference.replace(/[A-Z]+|\d+/g, (part) => `$${part}`),
  );
}

async function rewritePart(
  archive: JSZip,
  path: string,
  rewrite: (xml: string) => string,
): Promise<void> {
  const xml = await archive.file(path)?.async('string');
  if (xml === undefined) throw new Error(`Invalid workbook: part ${path} is missing`);
  archive.file(path, rewrite(xml), { createFolders: false });
}

/** Adds what SheetJS cannot write. It touches only two small parts, and not the cells. */
export async function completeWorkbook(bytes: Uint8Array): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(bytes);
  await rewritePart(archive, 'xl/styles.xml', applyCellStyles);
  await rewritePart(archive, 'xl/workbook.xml', makeFilterRangesAbsolute);
  // SheetJS leaves the entries' dates invalid.
  archive.forEach((_, entry) => void (entry.date = new Date()));
  return archive.generateAsync({ type: 'uint8array' });
}

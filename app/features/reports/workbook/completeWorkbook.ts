import { escape } from 'es-toolkit';
import JSZip from 'jszip';
import { applyCellStyles } from './cellStyles';

// This version of SheetJS names a filter's range by relative reference, which breaks sorting in Excel.
function makeFilterRangesAbsolute(workbookXml: string): string {
  return workbookXml.replace(/![A-Z]+\d+:[A-Z]+\d+(?=<\/definedName>)/g, (reference) =>
    reference.replace(/[A-Z]+|\d+/g, (part) => `$${part}`),
  );
}

// The schema puts headerFooter before ignoredErrors, which SheetJS writes last.
function insertPageHeader(worksheetXml: string, text: string): string {
  // In a header, `&C` centers, `&B` sets bold, and `&&` is an ampersand.
  const headerCode = `&C&B${text.replaceAll('&', '&&')}`;
  const headerXml = `<headerFooter><oddHeader>${escape(headerCode)}</oddHeader></headerFooter>`;
  return worksheetXml.replace(/<ignoredErrors>|<\/worksheet>/, (tag) => headerXml + tag);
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

/** Adds what SheetJS cannot write. Only a `pageHeader` makes it rewrite the worksheets. */
export async function completeWorkbook(
  bytes: Uint8Array,
  pageHeader: string | null,
): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(bytes);
  await rewritePart(archive, 'xl/styles.xml', applyCellStyles);
  await rewritePart(archive, 'xl/workbook.xml', makeFilterRangesAbsolute);
  if (pageHeader !== null) {
    for (const { name } of archive.file(/^xl\/worksheets\/sheet\d+\.xml$/)) {
      await rewritePart(archive, name, (xml) => insertPageHeader(xml, pageHeader));
    }
  }
  // SheetJS leaves the entries' dates invalid.
  archive.forEach((_, entry) => void (entry.date = new Date()));
  return archive.generateAsync({ type: 'uint8array' });
}

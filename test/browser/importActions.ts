import { PDFDocument } from '@cantoo/pdf-lib';
import { pickFiles, tapControl } from './previewActions';

export function createUpload(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function buildPdf({ pageCount = 1, password = null } = {}) {
  const document = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.addPage().drawText(`Shipping record, page ${pageIndex + 1}`, { x: 72, y: 740 });
  }
  if (password) document.encrypt({ userPassword: password, ownerPassword: password });
  return document.save();
}

/** Opens Import from Case Home. `kind` is `Transcript` or `Exhibit`. */
export async function openImport(page, kind) {
  await tapControl(page, 'More actions');
  await tapControl(page.getByRole('dialog'), `Import ${kind}`);
}

export function pickDeviceFiles(page, uploads) {
  return pickFiles(page, () => tapControl(page, /^This device/), uploads);
}

/** Drops a text file on the preview, which stands in for "Open in Pageline". */
export async function sendIncomingFile(page, name, text) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, content]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], fileName));
      return transfer;
    },
    [name, text],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

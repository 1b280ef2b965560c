import { Packer } from 'docx';
import JSZip from 'jszip';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import type { WordContent } from '@/data/core/wordContent';
import { drainStream } from '@/features/case-package/drainStream';
import { concatenateBytes, XmlBuffer } from '@/features/reports/workbook/worksheetRows';
import { createWordDocument, splitIntoBatches } from './createWordDocument';

// `Packer` cannot yield, and takes a second for 500 facts with quotations. So each batch is packed
// as a document of its own, and their bodies are joined in the package of the first.

const DOCUMENT_ENTRY = 'word/document.xml';
const BODY_START = '<w:body>';
const GRID_END = '</w:tblGrid>';
const TABLE_END = '</w:tbl>';
// The share of the progress bar that the batches take. Compressing the result takes the rest.
const BATCH_FRACTION = 0.8;

interface PackedBatch {
  archive: JSZip;
  /** The three parts of DOCUMENT_ENTRY. */
  prefix: string;
  body: string;
  suffix: string;
}

async function readPackedBatch(bytes: Uint8Array): Promise<PackedBatch> {
  const archive = await JSZip.loadAsync(bytes);
  const entry = archive.file(DOCUMENT_ENTRY);
  if (!entry) throw new Error(`The packed document has no entry ${DOCUMENT_ENTRY}`);
  const xml = new TextDecoder().decode(await entry.async('uint8array'));
  const startOffset = xml.indexOf(BODY_START) + BODY_START.length;
  const endOffset = xml.lastIndexOf('<w:sectPr');
  return {
    archive,
    prefix: xml.slice(0, startOffset),
    body: xml.slice(startOffset, endOffset),
    suffix: xml.slice(endOffset),
  };
}

export async function writeWordFile(
  details: ReportDetails,
  content: WordContent,
  { signal, onProgress }: ProgressOptions = {},
): Promise<Uint8Array> {
  const yieldIfDue = createYieldPoint(signal);
  const batches = splitIntoBatches(content.sections);
  const bodyXml = new XmlBuffer();
  let firstBatch: PackedBatch | undefined;
  for (const [index, batch] of batches.entries()) {
    const wordDocument = createWordDocument(details, content, batch, index === 0);
    await yieldIfDue();
    const bytes = await Packer.pack(wordDocument, 'uint8array');
    if (batches.length === 1) return bytes;
    await yieldIfDue();
    const packedBatch = await readPackedBatch(bytes);
    firstBatch ??= packedBatch;

    // A table that spans batches is opened by the first of them and closed by the last.
    let { body } = packedBatch;
    if (content.columns && !batch[0]?.startsSection)
      body = body.slice(body.indexOf(GRID_END) + GRID_END.length);
    if (content.columns && !batch.at(-1)?.endsSection)
      body = body.slice(0, body.lastIndexOf(TABLE_END));
    bodyXml.append(body);
    onProgress?.((BATCH_FRACTION * (index + 1)) / batches.length);
    await yieldIfDue();
  }

  const { archive, prefix, suffix } = firstBatch as PackedBatch;
  archive.file(DOCUMENT_ENTRY, bodyXml.takeBytes(prefix, suffix), { createFolders: false });
  const stream = archive.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  const chunks: Uint8Array[] = [];
  await drainStream(stream, {
    onChunk: async (bytes) => {
      chunks.push(bytes);
      await yieldIfDue();
    },
  });
  return concatenateBytes(chunks);
}

import { chunk, deburr, sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { throwIfCancelled } from '@/data/core/errors';
import {
  createYieldPoint,
  forEachInBatches,
  PAGE_BATCH_SIZE,
  ROW_BATCH_SIZE,
  type YieldPoint,
} from '@/data/core/progress';
import { readFileInChunks } from '@/data/files/readFileInChunks';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import type { CaseContents } from './caseContents';
import {
  estimatePagesSaving,
  estimateRecordsSaving,
  estimateSourceSaving,
} from './estimatePackage';
import { HISTORY_FILE_NAME, type PackageHistory } from './historySchema';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_FILE_NAME, type Manifest } from './manifestSchema';
import { PackageError } from './PackageError';
import { assertWithinLimit } from './packageLimits';
import { createSourceCursor, encodePage } from './pageCodec';
import { parseManifest } from './parseManifest';
import { createRangeValidator } from './validateRanges';
import type { ZipSource } from './writeZip';

// Bounds the parsed pages that are in memory at once.
const PAGES_PER_QUERY = 100;
// Keeps an unzipped path within the 260 characters that Windows allows.
const MAX_TITLE_LENGTH = 60;

/**
 * Names an entry for a recipient who unzips the package: `003 Exhibit 7 Inspection report`. The
 * number keeps names distinct, and zip tools do not re-encode or normalize ASCII.
 */
function createBaseName(index: number, title: string): string {
  const asciiTitle = deburr(title)
    .replace(/[^A-Za-z0-9-]+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH);
  return `${String(index + 1).padStart(3, '0')} ${asciiTitle}`.trim();
}

/** Returns the rows as UTF-8, each followed by a line feed. */
async function encodeRows(rows: readonly string[], yieldIfDue: YieldPoint): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  for (const batch of chunk(rows, ROW_BATCH_SIZE)) {
    parts.push(encoder.encode(`${batch.join('\n')}\n`));
    await yieldIfDue();
  }
  const size = sumBy(parts, (part) => part.length);
  assertWithinLimit('jsonSize', size);
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function getSeparator(index: number, items: readonly unknown[]): string {
  return index < items.length - 1 ? ',' : '';
}

/** Writes a record per row, which is readable in an editor and lets the loop yield. */
async function encodeLists(content: object, yieldIfDue: YieldPoint): Promise<Uint8Array> {
  const rows = ['{'];
  const members = Object.entries(content);
  for (const [memberIndex, [key, value]] of members.entries()) {
    const separator = getSeparator(memberIndex, members);
    if (!Array.isArray(value)) {
      rows.push(`"${key}": ${JSON.stringify(value)}${separator}`);
      continue;
    }
    rows.push(`"${key}": [`);
    await forEachInBatches<unknown>(value, ROW_BATCH_SIZE, yieldIfDue, (record, index) =>
      rows.push(JSON.stringify(record) + getSeparator(index, value)),
    );
    rows.push(`]${separator}`);
  }
  rows.push('}');
  return encodeRows(rows, yieldIfDue);
}

/** Returns the entries of a package. They pass the checks that import makes, or reading them throws. */
export async function createZipSources(
  { database, files }: OutputContext,
  contents: CaseContents,
  history: PackageHistory,
  signal?: AbortSignal,
): Promise<ZipSource[]> {
  const transcripts = contents.transcripts.map((transcript, index) => {
    const baseName = createBaseName(index, `${transcript.deponent} ${transcript.date}`);
    return {
      ...transcript,
      sourceEntry: `transcripts/${baseName}.txt`,
      pagesEntry: `pages/${baseName}.jsonl`,
    };
  });
  const exhibits = contents.exhibits.map((exhibit, index) => ({
    ...exhibit,
    entry: `exhibits/${createBaseName(index, exhibit.label)}.pdf`,
  }));
  // Parsing keeps only the schema's fields, so file paths and other device data are omitted.
  const manifest = await parseManifest(
    {
      ...contents,
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      exportedAt: new Date().toISOString(),
      transcripts,
      exhibits,
    } satisfies Manifest,
    signal,
  );
  const validateRanges = createRangeValidator(manifest);

  async function encodePages(transcript: (typeof transcripts)[number]): Promise<Uint8Array> {
    const yieldIfDue = createYieldPoint(signal);
    const numbering = await getNumbering(database, transcript.id);
    validateRanges(transcript, numbering);
    const source = await createSourceCursor(await readSourceFile(transcript), yieldIfDue);
    const rows: string[] = [];
    for (const batch of chunk(numbering, PAGES_PER_QUERY)) {
      const pages = await getPages(database, transcript.id, batch[0]?.page, batch.at(-1)?.page);
      await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page) =>
        rows.push(encodePage(page, source)),
      );
    }
    return encodeRows(rows, yieldIfDue);
  }

  function readStoredFile(filePath: string, name: string): Promise<Uint8Array> {
    const uri = files.getUri(filePath);
    return readFileInChunks(files.fileSystem, uri, signal).catch((cause: unknown) => {
      throwIfCancelled(signal);
      throw new PackageError('unreadableFile', `Cannot read filePath ${filePath}`, { name, cause });
    });
  }

  function readSourceFile(transcript: Transcript): Promise<Uint8Array> {
    return readStoredFile(transcript.filePath, formatTranscriptLabel(transcript));
  }

  const recordSources = Object.entries({
    [MANIFEST_FILE_NAME]: manifest,
    [HISTORY_FILE_NAME]: history,
  }).map(([name, content]) => ({
    name,
    savedSize: estimateRecordsSaving(contents) / 2,
    readContent: () => encodeLists(content, createYieldPoint(signal)),
  }));
  if (history.isReview) return recordSources;
  // writeZip compresses from the start. Pages shrink most, and their size is the least certain.
  return [
    ...recordSources,
    ...transcripts.map((transcript) => ({
      name: transcript.pagesEntry,
      savedSize: estimatePagesSaving(transcript),
      readContent: () => encodePages(transcript),
    })),
    ...transcripts.map((transcript) => ({
      name: transcript.sourceEntry,
      savedSize: estimateSourceSaving(transcript),
      readContent: () => readSourceFile(transcript),
    })),
    ...exhibits.map(({ entry, filePath, label }) => ({
      name: entry,
      // PDFs are compressed already.
      savedSize: 0,
      readContent: () => readStoredFile(filePath, label),
    })),
  ];
}

import { chunk } from 'es-toolkit';
import type { DataContext } from '@/data/dataContext';
import { throwIfCancelled } from '@/data/core/errors';
import { createYieldPoint } from '@/data/core/progress';
import { readFileInChunks } from '@/data/files/readFileInChunks';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import type { CaseContents } from './caseContents';
import { encodeManifest, encodeRows } from './encodeEntries';
import { addExhibitEntryName, addTranscriptEntryNames } from './entryNames';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  type Manifest,
  type ManifestTranscript,
} from './manifestSchema';
import { PackageError } from './PackageError';
import { encodePage } from './pageCodec';
import { parseManifest } from './parseManifest';
import { createRangeValidator } from './validateRanges';
import type { ZipSource } from './writeZip';

const PAGES_PER_QUERY = 100;

/** Returns the entries of a package. They pass the checks that import makes, or reading them throws. */
export async function createZipSources(
  { database, files }: DataContext,
  contents: CaseContents,
  signal?: AbortSignal,
): Promise<ZipSource[]> {
  const transcripts = contents.transcripts.map(addTranscriptEntryNames);
  const exhibits = contents.exhibits.map(addExhibitEntryName);
  // Parsing keeps only the schema's fields, so file paths and other device data stay behind.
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

  async function encodePages(transcript: ManifestTranscript): Promise<Uint8Array> {
    const yieldIfDue = createYieldPoint(signal);
    const numbering = await getNumbering(database, transcript.id);
    validateRanges(transcript, numbering);
    const rows = [];
    for (const batch of chunk(numbering, PAGES_PER_QUERY)) {
      const pages = await getPages(database, transcript.id, batch[0]?.page, batch.at(-1)?.page);
      rows.push(...pages.map(encodePage));
      await yieldIfDue();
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

  return [
    {
      name: MANIFEST_FILE_NAME,
      isCompressed: true,
      readContent: () => encodeManifest(manifest, createYieldPoint(signal)),
    },
    ...transcripts.flatMap((transcript) => [
      {
        name: transcript.sourceEntry,
        isCompressed: true,
        readContent: () => readStoredFile(transcript.filePath, formatTranscriptLabel(transcript)),
      },
      {
        name: transcript.pagesEntry,
        isCompressed: true,
        readContent: () => encodePages(transcript),
      },
    ]),
    ...exhibits.map(({ entry, filePath, label }) => ({
      name: entry,
      // PDFs are compressed already.
      isCompressed: false,
      readContent: () => readStoredFile(filePath, label),
    })),
  ];
}

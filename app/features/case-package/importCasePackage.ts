import { sumBy } from 'es-toolkit';
import { combineDesignations } from '@/data/core/combineDesignations';
import {
  MAX_CASE_NAME_LENGTH,
  type Case,
  type Exhibit,
  type StoredTranscript,
} from '@/data/core/entities';
import { getNameKey, requireName } from '@/data/core/names';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import { countLines, type TranscriptPage } from '@/data/core/transcriptText';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import { readFileInChunks } from '@/data/files/readFileInChunks';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';
import { createPageNumbering, hasPosition } from '@/data/ranges/pageNumbering';
import { insertCase, listCases } from '@/data/repositories/caseRepository';
import { insertDesignations } from '@/data/repositories/designationRepository';
import { insertErrata } from '@/data/repositories/erratumRepository';
import { insertExhibits } from '@/data/repositories/exhibitRepository';
import { insertFolderItems, insertFolders } from '@/data/repositories/folderRepository';
import { insertIssueCodes } from '@/data/repositories/issueCodeRepository';
import { insertMarkups } from '@/data/repositories/markupRepository';
import { insertOutdatedCitations } from '@/data/repositories/noteRepository';
import {
  insertOutlineCitations,
  insertOutlineItems,
  insertOutlines,
} from '@/data/repositories/outlineRepository';
import { insertMediaFiles, insertPageTimes } from '@/data/repositories/recordingRepository';
import { insertRestrictions } from '@/data/repositories/restrictionRepository';
import { insertTranscript } from '@/data/repositories/transcriptRepository';
import { insertTranscriptText } from '@/data/repositories/transcriptTextRepository';
import { putExaminations, putWitnesses } from '@/data/repositories/witnessRepository';
import { findDeponentId } from '@/features/transcripts/updateTranscriptDetails';
import { storeExaminations } from '@/features/witnesses/storeExaminations';
import { recoverLegends } from '@/features/transcript-parser/legends/recoverLegends';
import { isPdfHeader, readFileHeader } from '@/features/exhibits/validateExhibitFile';
import { EMPTY_HISTORY, writeHistory } from '@/features/merging/caseState';
import { convertPackageHistory } from '@/features/merging/packageHistory';
import type { ChunkHandler } from './drainStream';
import { MANIFEST_FILE_NAME, type Manifest, type ManifestTranscript } from './manifestSchema';
import type { CasePackage } from './openCasePackage';
import { PackageError } from './PackageError';
import { assertWithinLimit } from './packageLimits';
import { createSourceCursor, decodePage } from './pageCodec';
import { regenerateIds } from './regenerateIds';
import { createRangeValidator } from './validateRanges';

/** Decoding and indexing a pages entry takes about this many times as long as unpacking it. */
const PAGES_COST_FACTOR = 15;

type UnpackedTranscript = ManifestTranscript & StoredTranscript;

export interface ImportJob extends CasePackage {
  data: DataContext;
  signal: AbortSignal | undefined;
  /** Returns a chunk handler that advances the progress, yields and checks for cancellation. */
  trackChunks: (costFactor: number) => ChunkHandler;
}

export function createImportJob(
  data: DataContext,
  casePackage: CasePackage,
  { signal, onProgress }: ProgressOptions,
): ImportJob {
  const { archive, manifest } = casePackage;
  const totalCost =
    sumBy(manifest.exhibits, ({ entry }) => archive.getSize(entry)) +
    sumBy(
      manifest.transcripts,
      ({ sourceEntry, pagesEntry }) =>
        archive.getSize(sourceEntry) + archive.getSize(pagesEntry) * PAGES_COST_FACTOR,
    );
  const yieldIfDue = createYieldPoint(signal);
  let completedCost = 0;
  const trackChunks: ImportJob['trackChunks'] = (costFactor) => (bytes) => {
    completedCost += bytes.length * costFactor;
    onProgress?.(completedCost / totalCost);
    return yieldIfDue();
  };
  return { ...casePackage, data, signal, trackChunks };
}

export function unpackFile(job: ImportJob, entryName: string, filePath: string): Promise<void> {
  const { files } = job.data;
  const trackChunk = job.trackChunks(1);
  return writeFileInChunks(files.fileSystem, files.getUri(filePath), (writeChunk) =>
    job.archive.streamBytes(entryName, async (bytes) => {
      await writeChunk(bytes);
      await trackChunk(bytes);
    }),
  );
}

export async function unpackExhibit(
  job: ImportJob,
  { entry, label }: Manifest['exhibits'][number],
  filePath: string,
): Promise<void> {
  await unpackFile(job, entry, filePath);
  const file = {
    uri: job.data.files.getUri(filePath),
    name: entry,
    size: job.archive.getSize(entry),
  };
  if (isPdfHeader(await readFileHeader(job.data, file))) return;
  throw new PackageError('exhibitNotPdf', `Entry ${entry} has no PDF header`, { name: label });
}

/**
 * Decodes a transcript's pages entry, and checks it against the transcript's record. Format version
 * 1 has no spans, so it needs no `sourceBytes`.
 */
export async function decodeTranscriptPages(
  text: string,
  { pagesEntry, pageCount, lineCount }: ManifestTranscript,
  signal?: AbortSignal,
  sourceBytes: Uint8Array = new Uint8Array(),
): Promise<TranscriptPage[]> {
  const yieldIfDue = createYieldPoint(signal);
  const source = await createSourceCursor(sourceBytes, yieldIfDue);
  const pages: TranscriptPage[] = [];
  for (const row of text.trimEnd().split('\n')) {
    const location = `${pagesEntry} › ${pages.length}`;
    const page = decodePage(row, source, location);
    const previousPage = pages.at(-1)?.page ?? -1;
    if (page.page <= previousPage) {
      const message = `Page ${page.page} does not exceed previousPage ${previousPage}`;
      throw new PackageError('invalidData', message, { location });
    }
    pages.push(page);
    await yieldIfDue();
  }
  if (pages.length !== pageCount || countLines(pages) !== lineCount) {
    const message = `${pagesEntry} does not have pageCount ${pageCount} and lineCount ${lineCount}`;
    throw new PackageError('invalidData', message, { location: pagesEntry });
  }
  return pages;
}

/** `filePath` is the unpacked source file, which has the spans, or the legends of format version 1. */
export async function readTranscriptPages(
  job: ImportJob,
  transcript: ManifestTranscript,
  filePath: string,
): Promise<TranscriptPage[]> {
  const text = await job.archive.readText(
    transcript.pagesEntry,
    job.trackChunks(PAGES_COST_FACTOR),
  );
  const { files } = job.data;
  assertWithinLimit('jsonSize', job.archive.getSize(transcript.sourceEntry));
  const sourceBytes = await readFileInChunks(files.fileSystem, files.getUri(filePath), job.signal);
  const pages = await decodeTranscriptPages(text, transcript, job.signal, sourceBytes);
  return job.formatVersion > 1 ? pages : recoverLegends(pages, sourceBytes);
}

async function insertTranscripts(
  transaction: SqlTransaction,
  job: ImportJob,
  transcripts: readonly UnpackedTranscript[],
): Promise<void> {
  const validateRanges = createRangeValidator(job.manifest);
  for (const transcript of transcripts) {
    const pages = await readTranscriptPages(job, transcript, transcript.filePath);
    const numbering = pages.map(createPageNumbering);
    validateRanges(transcript, numbering);
    const { lastPosition } = transcript;
    await insertTranscript(transaction, {
      ...transcript,
      witnessId:
        transcript.proceeding === 'deposition' && transcript.witnessId !== null
          ? transcript.witnessId
          : await findDeponentId(transaction, job.data.generateId, transcript.caseId, transcript),
      lastPosition: lastPosition && hasPosition(numbering, lastPosition) ? lastPosition : null,
    });
    await insertTranscriptText(transaction, transcript.id, pages);
  }
  if (job.formatVersion > 1) return;
  // After every deposition, so that a trial day finds the witnesses who were deposed.
  for (const { id } of transcripts) await storeExaminations(transaction, job.data.generateId, id);
}

/** `packageManifest` has the package's ids, to which `history` refers, and `manifest` the new ones. */
async function insertHistory(
  transaction: SqlTransaction,
  { data, history, manifest, signal }: ImportJob,
  caseId: string,
  packageManifest: Manifest,
): Promise<void> {
  if (!history) return;
  const caseHistory = await convertPackageHistory(
    history,
    packageManifest,
    manifest,
    data.generateId,
    signal,
  );
  await writeHistory(transaction, caseId, EMPTY_HISTORY, caseHistory);
  const newIdById = new Map(
    packageManifest.transcripts.map(({ id }, index) => [id, manifest.transcripts[index]?.id]),
  );
  const outdatedCitations = history.outdatedCitations.flatMap((citation) => {
    const transcriptId = newIdById.get(citation.transcriptId);
    return transcriptId ? { ...citation, transcriptId } : [];
  });
  await insertOutdatedCitations(transaction, outdatedCitations);
}

/** Returns `name` or, if a case has it, the first unused one of `name (2)`, `name (3)` and so on. */
export async function findUnusedCaseName(sql: SqlReader, name: string): Promise<string> {
  const usedKeys = new Set((await listCases(sql)).map((summary) => getNameKey(summary.name)));
  let candidate = name;
  for (let number = 2; usedKeys.has(getNameKey(candidate)); number += 1) {
    const suffix = ` (${number})`;
    const prefix = [...name].slice(0, MAX_CASE_NAME_LENGTH - suffix.length).join('');
    candidate = prefix.trimEnd() + suffix;
  }
  return candidate;
}

async function storeCase(
  job: ImportJob,
  name: string,
  packageManifest: Manifest,
  createFilePath: (extension: string) => string,
): Promise<Case> {
  const { data, manifest } = job;
  const caseId = data.generateId();
  const addCaseId = <Item>(record: Item): Item & { caseId: string } => ({ ...record, caseId });
  const transcripts: UnpackedTranscript[] = [];
  for (const transcript of manifest.transcripts) {
    const filePath = createFilePath('txt');
    await unpackFile(job, transcript.sourceEntry, filePath);
    transcripts.push({ ...transcript, caseId, filePath });
  }
  const exhibits: Exhibit[] = [];
  for (const exhibit of manifest.exhibits) {
    const filePath = createFilePath('pdf');
    await unpackExhibit(job, exhibit, filePath);
    exhibits.push({ ...exhibit, caseId, filePath });
  }

  return data.database.write(async (transaction) => {
    const createdAt = new Date().toISOString();
    const newCase: Case = {
      id: caseId,
      name: await findUnusedCaseName(transaction, name),
      caseNumber: manifest.caseNumber,
      createdAt,
      updatedAt: createdAt,
      lastOpenedAt: null,
    };
    await insertCase(transaction, newCase);
    await putWitnesses(transaction, manifest.witnesses.map(addCaseId));
    await insertTranscripts(transaction, job, transcripts);
    await putExaminations(transaction, manifest.examinations);
    await insertExhibits(transaction, exhibits);
    await insertFolders(transaction, manifest.folders.map(addCaseId));
    await insertFolderItems(transaction, manifest.folderItems);
    await insertIssueCodes(transaction, manifest.issueCodes.map(addCaseId));
    await insertDesignations(transaction, combineDesignations(manifest.designations));
    await insertMarkups(transaction, manifest.markups);
    await insertRestrictions(transaction, manifest.restrictions);
    await insertErrata(transaction, manifest.errata);
    await insertMediaFiles(transaction, manifest.mediaFiles);
    await insertPageTimes(transaction, manifest.lineTimes);
    // After the transcripts, so that the versions are not in memory while those are indexed.
    await insertHistory(transaction, job, caseId, packageManifest);
    await insertOutlines(transaction, manifest.outlines.map(addCaseId));
    await insertOutlineItems(transaction, manifest.outlineItems);
    await insertOutlineCitations(transaction, manifest.outlineCitations);
    // The manifest's checksum is verified last, so that the checks above can name a more exact cause.
    job.archive.verifyReadEntry(MANIFEST_FILE_NAME);
    return newCase;
  });
}

/**
 * Adds a package as a new case with new ids. A name that is in use gets a number. After a failure
 * or a cancellation no row or file remains.
 */
export async function importCasePackage(
  data: DataContext,
  casePackage: CasePackage,
  typedName: string,
  options: ProgressOptions = {},
): Promise<Case> {
  const name = requireName(typedName, MAX_CASE_NAME_LENGTH);
  const manifest = await regenerateIds(casePackage.manifest, data.generateId, options.signal);
  const job = createImportJob(data, { ...casePackage, manifest }, options);
  try {
    return await data.files.writeWithRollback((createFilePath) =>
      storeCase(job, name, casePackage.manifest, createFilePath),
    );
  } finally {
    // The write-ahead log is now as large as the case, even after a rollback. If truncation
    // fails, start-up retries it.
    await data.database.truncateLog().catch(() => undefined);
  }
}

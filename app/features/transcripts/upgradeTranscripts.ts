import { sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  getPages,
  insertTranscriptText,
  listOutdatedTranscripts,
  markLegendsUnread,
  VERSION_WITHOUT_LEGENDS,
} from '@/data/repositories/transcriptTextRepository';
import { recoverLegends } from '@/features/transcript-parser/legends/recoverLegends';
import { storeExaminations } from '@/features/witnesses/storeExaminations';

/** Stores the same pages again. The reporter's file only adds legends, so no citation can move. */
async function upgradeTranscript(
  { database, files, generateId }: DataContext,
  transcriptId: string,
  needsLegends: boolean,
): Promise<void> {
  const { filePath, examinations } = await getTranscript(database, transcriptId);
  // The stored text is complete without the file, so its loss must not keep the app from starting.
  const bytes = needsLegends
    ? await files.fileSystem.readBytes(files.getUri(filePath)).catch(() => null)
    : null;
  await database.write(async (transaction) => {
    const storedPages = await getPages(transaction, transcriptId);
    const pages = bytes ? await recoverLegends(storedPages, bytes) : storedPages;
    await deleteTranscriptText(transaction, transcriptId);
    await insertTranscriptText(transaction, transcriptId, pages);
    // The next start tries again, and Case Home warns until then.
    if (needsLegends && !bytes) await markLegendsUnread(transaction, transcriptId);
    // Stored examinations stay as they are, since the user may have removed one.
    if (examinations.length === 0) await storeExaminations(transaction, generateId, transcriptId);
  });
}

/**
 * Derives the legends, the line tags, the examinations and the search index again for each transcript below ANALYSIS_VERSION.
 * Each has its own transaction, so an interrupted run resumes with the remaining ones.
 * `onProgress` receives the completed fraction, and is not called if no transcript is outdated.
 */
export async function upgradeTranscripts(
  data: DataContext,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const transcripts = await listOutdatedTranscripts(data.database);
  if (transcripts.length === 0) return;
  const totalPageCount = sumBy(transcripts, ({ pageCount }) => pageCount);
  let completedPageCount = 0;
  onProgress?.(0);
  for (const { id, pageCount, analysisVersion } of transcripts) {
    await upgradeTranscript(data, id, analysisVersion === VERSION_WITHOUT_LEGENDS);
    completedPageCount += pageCount;
    onProgress?.(completedPageCount / totalPageCount);
  }
}

/** After start-up, a transcript is outdated only if its original file could not be read. */
export async function listTranscriptsWithUnreadLegends(
  sql: SqlReader,
  caseId: string,
): Promise<Transcript[]> {
  const outdatedIds = new Set((await listOutdatedTranscripts(sql)).map(({ id }) => id));
  if (outdatedIds.size === 0) return [];
  return (await listTranscripts(sql, caseId)).filter(({ id }) => outdatedIds.has(id));
}

import { partition, sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { ANALYSIS_VERSION } from '@/data/exchanges/tagLines';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  getPages,
  insertTranscriptText,
  listOutdatedTranscripts,
  setTranscriptVersions,
  type OutdatedTranscript,
} from '@/data/repositories/transcriptTextRepository';
import { recoverLegends } from '@/features/transcript-parser/legends/recoverLegends';
import { storeExaminations } from '@/features/witnesses/storeExaminations';

function lacksOnlyLegends({ analysisVersion }: OutdatedTranscript): boolean {
  return analysisVersion === -ANALYSIS_VERSION;
}

/** Stores the same pages again. The reporter's file only adds legends, so no citation can move. */
async function upgradeTranscript(
  { database, files, generateId }: DataContext,
  outdated: OutdatedTranscript,
): Promise<void> {
  const { id, analysisVersion } = outdated;
  const { filePath, textVersion } = await getTranscript(database, id);
  const needsLegends = analysisVersion <= 0;
  // The stored text is complete without the file, so a failed read must not stop start-up.
  const bytes = needsLegends
    ? await files.fileSystem.readBytes(files.getUri(filePath)).catch(() => null)
    : null;
  if (!bytes && lacksOnlyLegends(outdated)) return;
  await database.write(async (transaction) => {
    const storedPages = await getPages(transaction, id);
    const pages = bytes ? await recoverLegends(storedPages, bytes) : storedPages;
    await deleteTranscriptText(transaction, id);
    const taggedPages = await insertTranscriptText(transaction, id, pages);
    await setTranscriptVersions(transaction, id, {
      // The lines are unchanged, so the ranges that saved reports logged stay valid.
      textVersion,
      analysisVersion: needsLegends && !bytes ? -ANALYSIS_VERSION : ANALYSIS_VERSION,
    });
    // Examinations are read only once, since the user may have removed some or all afterwards.
    if (analysisVersion === 0)
      await storeExaminations(transaction, generateId, id, [], taggedPages);
  });
}

/**
 * Derives the line tags and the search index again for each transcript below ANALYSIS_VERSION, and
 * reads any unread legends. Each transcript has its own transaction, so an interrupted run resumes.
 * `onProgress` receives the completed fraction, and is not called if only legends are unread.
 */
export async function upgradeTranscripts(
  data: DataContext,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const [legendRetries, transcripts] = partition(
    await listOutdatedTranscripts(data.database),
    lacksOnlyLegends,
  );
  for (const transcript of legendRetries) await upgradeTranscript(data, transcript);
  if (transcripts.length === 0) return;
  const totalPageCount = sumBy(transcripts, ({ pageCount }) => pageCount);
  let completedPageCount = 0;
  onProgress?.(0);
  for (const transcript of transcripts) {
    await upgradeTranscript(data, transcript);
    completedPageCount += transcript.pageCount;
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

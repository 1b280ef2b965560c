import type { DataContext } from '@/data/dataContext';
import { listExhibits, updateExhibit } from '@/data/repositories/exhibitRepository';
import { listMediaFiles } from '@/data/repositories/recordingRepository';
import { listReplacedVersions } from '@/data/repositories/replacedVersionRepository';
import { deleteTranscriptRow, getTranscript } from '@/data/repositories/transcriptRepository';
import { deleteTranscriptText } from '@/data/repositories/transcriptTextRepository';
import { deleteUnusedWitnesses } from '@/data/repositories/witnessRepository';
import { t } from '@/i18n';

/**
 * Deletes a transcript with its text, replaced versions, media, ranges and transcript-scoped issue
 * codes. Its exhibits become case-wide, with a label prefix that keeps other transcripts from
 * linking to them.
 */
export async function deleteTranscript(data: DataContext, transcriptId: string): Promise<void> {
  const filePaths = await data.database.write(async (transaction) => {
    const transcript = await getTranscript(transaction, transcriptId);
    for (const exhibit of await listExhibits(transaction, transcript.caseId, transcriptId)) {
      if (exhibit.transcriptId === null) continue;
      const label = t('exhibits.detachedLabel', {
        deponent: transcript.deponent,
        label: exhibit.label,
      });
      await updateExhibit(transaction, exhibit.id, { label, transcriptId: null });
    }
    const versions = await listReplacedVersions(transaction, transcriptId);
    const mediaFiles = await listMediaFiles(transaction, transcriptId);
    await deleteTranscriptText(transaction, transcriptId);
    await deleteTranscriptRow(transaction, transcriptId);
    await deleteUnusedWitnesses(transaction, transcript.caseId);
    return [transcript, ...versions, ...mediaFiles].flatMap(({ filePath }) => filePath ?? []);
  });
  await data.files.deleteFiles(filePaths);
  // The transcript is deleted even if truncateLog fails, and start-up calls it again.
  await data.database.truncateLog().catch(() => undefined);
}

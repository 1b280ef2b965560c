import type { StoredTranscript, Transcript, TranscriptDetails } from '@/data/core/entities';
import { countLines, type TranscriptPage } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { getTranscript, insertTranscript } from '@/data/repositories/transcriptRepository';
import { insertTranscriptText } from '@/data/repositories/transcriptTextRepository';
import { storeExaminations } from '@/features/witnesses/storeExaminations';
import { findDeponentId } from './updateTranscriptDetails';

export interface NewTranscript {
  caseId: string;
  details: TranscriptDetails;
  sourceFileName: string;
  /** The reporter's file, which is kept byte for byte. */
  sourceBytes: Uint8Array;
  pages: readonly TranscriptPage[];
}

export function saveTranscript(
  { database, files, generateId }: DataContext,
  { caseId, details, sourceFileName, sourceBytes, pages }: NewTranscript,
): Promise<Transcript> {
  return files.writeWithRollback(async (createFilePath) => {
    const transcript: Omit<StoredTranscript, 'witnessId'> = {
      ...details,
      filedName: details.deponent,
      id: generateId(),
      caseId,
      sourceFileName,
      filePath: createFilePath('txt'),
      pageCount: pages.length,
      lineCount: countLines(pages),
      importedAt: new Date().toISOString(),
      lastPosition: null,
      lastReadAt: null,
    };
    await files.fileSystem.writeBytes(files.getUri(transcript.filePath), sourceBytes);
    return database.write(async (transaction) => {
      const witnessId = await findDeponentId(transaction, generateId, caseId, details);
      await insertTranscript(transaction, { ...transcript, witnessId });
      const taggedPages = await insertTranscriptText(transaction, transcript.id, pages);
      await storeExaminations(transaction, generateId, transcript.id, [], taggedPages);
      return getTranscript(transaction, transcript.id);
    });
  });
}

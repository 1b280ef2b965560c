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

export function saveTranscript(data: DataContext, input: NewTranscript): Promise<Transcript> {
  return data.files.writeWithRollback(async (createFilePath) => {
    const transcript: Omit<StoredTranscript, 'witnessId'> = {
      ...input.details,
      filedName: input.details.deponent,
      id: data.generateId(),
      caseId: input.caseId,
      sourceFileName: input.sourceFileName,
      filePath: createFilePath('txt'),
      pageCount: input.pages.length,
      lineCount: countLines(input.pages),
      importedAt: new Date().toISOString(),
      lastPosition: null,
      lastReadAt: null,
    };
    await data.files.fileSystem.writeBytes(
      data.files.getUri(transcript.filePath),
      input.sourceBytes,
    );
    return data.database.write(async (transaction) => {
      const witnessId = await findDeponentId(
        transaction,
        data.generateId,
        input.caseId,
        input.details,
      );
      await insertTranscript(transaction, { ...transcript, witnessId });
      const pages = await insertTranscriptText(transaction, transcript.id, input.pages);
      await storeExaminations(transaction, data.generateId, transcript.id, [], pages);
      return getTranscript(transaction, transcript.id);
    });
  });
}

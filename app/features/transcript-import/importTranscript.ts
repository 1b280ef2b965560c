import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { throwIfCancelled } from '@/data/core/errors';
import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { saveTranscript } from '@/features/transcripts/saveTranscript';
import { readTranscriptFile, type TranscriptFile } from './readTranscriptFile';

interface TranscriptImport {
  caseId: string;
  file: TranscriptFile;
  details: TranscriptDetails;
}

/** Parses and stores a transcript, then deletes `file`. After a failure `file` remains. */
export async function importTranscript(
  data: DataContext,
  { caseId, file, details }: TranscriptImport,
  options: ProgressOptions = {},
): Promise<Transcript> {
  const { bytes, pages } = await readTranscriptFile(data, file, options);
  throwIfCancelled(options.signal);
  const transcript = await saveTranscript(data, {
    caseId,
    details,
    sourceFileName: file.name,
    sourceBytes: bytes,
    pages,
  });
  await data.files.discardFile(file.uri);
  return transcript;
}

import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { throwIfCancelled } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { saveTranscript } from '@/features/transcripts/saveTranscript';
import { readTranscriptFile, type CacheOptions, type TranscriptFile } from './readTranscriptFile';

interface TranscriptImport {
  caseId: string;
  file: TranscriptFile;
  details: TranscriptDetails;
}

/** Parses and stores a transcript, then deletes `file`. After a failure `file` remains. */
export async function importTranscript(
  data: DataContext,
  { caseId, file, details }: TranscriptImport,
  { cache, ...options }: CacheOptions = {},
): Promise<Transcript> {
  const { bytes, pages } = cache?.take(file) ?? (await readTranscriptFile(data, file, options));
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

import type { ProgressOptions } from '@/data/core/progress';
import type { ParsedTranscript } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { PickedFile } from '@/platform/fileSystem';
import {
  assertImportableFile,
  parseTranscriptFile,
} from '@/features/transcript-parser/parseTranscriptFile';

export async function readTranscriptFile(
  data: DataContext,
  { name, uri }: PickedFile,
  options: ProgressOptions,
): Promise<ParsedTranscript & { bytes: Uint8Array }> {
  // The size that a picker or a server reports can be missing or wrong.
  assertImportableFile({ name, size: await data.files.fileSystem.getSize(uri) });
  const bytes = await data.files.fileSystem.readBytes(uri);
  return { ...(await parseTranscriptFile(name, bytes, options)), bytes };
}

import type { DataContext } from '@/data/dataContext';
import type { PickedFile } from '@/platform/fileSystem';
import { isPdfHeader, readFileHeader } from '@/features/exhibits/validateExhibitFile';
import type { ImportKind } from './importItem';

// Word and Excel documents are zip archives too. The transcript importer explains their refusal.
const OFFICE_EXTENSION_PATTERN = /\.(?:docx|xlsx|odt|pages)$/i;

/** Decides by content which importer receives a file that another app sent. */
export async function detectFileKind(
  data: DataContext,
  file: PickedFile,
): Promise<ImportKind | 'package'> {
  const header = await readFileHeader(data, file);
  if (header.startsWith('PK\u0003\u0004')) {
    return OFFICE_EXTENSION_PATTERN.test(file.name) ? 'transcript' : 'package';
  }
  return isPdfHeader(header) ? 'exhibit' : 'transcript';
}

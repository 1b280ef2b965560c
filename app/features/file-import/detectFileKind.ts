import type { DataContext } from '@/data/dataContext';
import { loadZip } from '@/features/case-package/loadZip';
import { PackageError } from '@/features/case-package/PackageError';
import { hasCaseManifest, isZipArchive } from '@/features/deliveries/unpackDelivery';
import { isPdfHeader, readFileHeader } from '@/features/exhibits/validateExhibitFile';
import type { PickedFile } from '@/platform/fileSystem';
import type { ImportKind } from './importItem';

/** Decides by content which importer receives a file that another app sent. */
export async function detectFileKind(
  data: DataContext,
  file: PickedFile,
): Promise<ImportKind | 'package' | 'delivery'> {
  if (!(await isZipArchive(data, file))) {
    return isPdfHeader(await readFileHeader(data, file)) ? 'exhibit' : 'transcript';
  }
  try {
    const entries = await loadZip(data.files.fileSystem, file.uri);
    return hasCaseManifest(entries) ? 'package' : 'delivery';
  } catch (error) {
    // The package screen names the cause of an unreadable zip without asking for a case first.
    if (error instanceof PackageError) return 'package';
    throw error;
  }
}

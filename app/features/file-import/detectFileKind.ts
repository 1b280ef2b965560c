import type { DataContext } from '@/data/dataContext';
import { loadZip } from '@/features/case-package/loadZip';
import { MANIFEST_FILE_NAME } from '@/features/case-package/manifestSchema';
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
    if (!(error instanceof PackageError)) throw error;
    // A package's first entry is its manifest, whose name survives truncation and encryption.
    const header = await readFileHeader(data, file);
    return header.includes(MANIFEST_FILE_NAME) ? 'package' : 'delivery';
  }
}

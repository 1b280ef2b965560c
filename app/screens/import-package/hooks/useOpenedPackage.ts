import { getUserMessage } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { findUnusedCaseName } from '@/features/case-package/findUnusedCaseName';
import { openCasePackage, type CasePackage } from '@/features/case-package/openCasePackage';
import { PackageError } from '@/features/case-package/PackageError';
import { isZipArchive } from '@/features/deliveries/unpackDelivery';
import { useData } from '@/hooks/appContext';
import { useTask } from '@/hooks/useTask';
import type { PickedFile } from '@/platform/fileSystem';

type OpenResult =
  | { status: 'opened'; casePackage: CasePackage; suggestedName: string }
  /** A zip without case.json. Its file is kept for the Import screen. */
  | { status: 'delivery' }
  | { status: 'refused'; message: string };

async function openFile(
  data: DataContext,
  file: PickedFile,
  signal: AbortSignal,
): Promise<OpenResult> {
  let isDelivery = false;
  try {
    const casePackage = await openCasePackage(data, file.uri, signal);
    const suggestedName = await findUnusedCaseName(data.database, casePackage.manifest.caseName);
    return { status: 'opened', casePackage, suggestedName };
  } catch (error) {
    isDelivery =
      error instanceof PackageError &&
      error.reason === 'notPackage' &&
      (await isZipArchive(data, file));
    return isDelivery
      ? { status: 'delivery' }
      : { status: 'refused', message: getUserMessage(error) };
  } finally {
    // The package is in memory now, and the import may need the space of the picker's copy.
    if (!isDelivery) await data.files.discardFile(file.uri);
  }
}

/** Opens the picked file and deletes it. Returns null while it is being read. */
export function useOpenedPackage(file: PickedFile): OpenResult | null {
  const data = useData();
  const task = useTask(file.uri, (signal) => openFile(data, file, signal));
  if (task.error !== undefined) return { status: 'refused', message: getUserMessage(task.error) };
  return task.value ?? null;
}

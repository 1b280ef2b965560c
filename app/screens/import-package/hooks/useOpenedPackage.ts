import { useEffect, useState } from 'react';
import { getUserMessage } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { findUnusedCaseName } from '@/features/case-package/findUnusedCaseName';
import { openCasePackage, type CasePackage } from '@/features/case-package/openCasePackage';
import { PackageError } from '@/features/case-package/PackageError';
import { isZipArchive } from '@/features/deliveries/unpackDelivery';
import { useData } from '@/hooks/appContext';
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
  const { uri } = file;
  const data = useData();
  const [state, setState] = useState<{ uri: string; result: OpenResult } | null>(null);
  // Releases the previous package, of up to 400 MB, before the next one is read.
  if (state !== null && state.uri !== uri) setState(null);

  useEffect(() => {
    const controller = new AbortController();
    void openFile(data, file, controller.signal).then((result) => {
      if (!controller.signal.aborted) setState({ uri: file.uri, result });
    });
    return () => controller.abort();
  }, [data, file]);

  return state?.uri === uri ? state.result : null;
}

import { useEffect, useState } from 'react';
import { getUserMessage } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { findUnusedCaseName } from '@/features/case-package/findUnusedCaseName';
import { openCasePackage, type CasePackage } from '@/features/case-package/openCasePackage';
import { useData } from '@/hooks/appContext';

type OpenResult =
  | { status: 'opened'; casePackage: CasePackage; suggestedName: string }
  | { status: 'refused'; message: string };

async function openFile(data: DataContext, uri: string, signal: AbortSignal): Promise<OpenResult> {
  try {
    const casePackage = await openCasePackage(data, uri, signal);
    const suggestedName = await findUnusedCaseName(data.database, casePackage.manifest.caseName);
    return { status: 'opened', casePackage, suggestedName };
  } catch (error) {
    return { status: 'refused', message: getUserMessage(error) };
  } finally {
    // The package is in memory now, and the import may need the space of the picker's copy.
    await data.files.discardFile(uri);
  }
}

/** Opens the picked file at `uri` and deletes it. Returns null while it is being read. */
export function useOpenedPackage(uri: string): OpenResult | null {
  const data = useData();
  const [state, setState] = useState<{ uri: string; result: OpenResult } | null>(null);
  // Releases the previous package, of up to 400 MB, before the next one is read.
  if (state !== null && state.uri !== uri) setState(null);

  useEffect(() => {
    const controller = new AbortController();
    void openFile(data, uri, controller.signal).then((result) => {
      if (!controller.signal.aborted) setState({ uri, result });
    });
    return () => controller.abort();
  }, [data, uri]);

  return state?.uri === uri ? state.result : null;
}

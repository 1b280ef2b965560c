import { getUserMessage } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { listCases } from '@/data/repositories/caseRepository';
import { findUnusedCaseName } from '@/features/case-package/importCasePackage';
import { openCasePackage, type CasePackage } from '@/features/case-package/openCasePackage';
import { PackageError } from '@/features/case-package/PackageError';
import { isZipArchive } from '@/features/deliveries/unpackDelivery';
import { readIncomingCase, type IncomingCase } from '@/features/merging/incomingCase';
import { findMergeTargets, type MergeTargets } from '@/features/merging/matchFiles';
import { useData } from '@/hooks/appContext';
import { useTask } from '@/hooks/useTask';
import type { PickedFile } from '@/platform/fileSystem';

interface MergeOption {
  incoming: IncomingCase;
  targets: MergeTargets;
}

type OpenResult =
  | { status: 'opened'; casePackage: CasePackage; suggestedName: string; merge: MergeOption | null }
  /** A zip without case.json. Its file is kept for the Import screen. */
  | { status: 'delivery' }
  | { status: 'refused'; message: string };

/** Returns null if no case is a merge target. A review file cannot be imported, so then it throws. */
async function findMergeOption(
  data: DataContext,
  casePackage: CasePackage,
  signal: AbortSignal,
): Promise<MergeOption | null> {
  if ((await listCases(data.database)).length > 0) {
    const incoming = await readIncomingCase(data, casePackage, signal);
    const targets = await findMergeTargets(data, incoming, signal);
    if (targets.cases.length > 0) return { incoming, targets };
  }
  if (!casePackage.history?.isReview) return null;
  throw new PackageError(
    'foreignReview',
    `No case has a text of the review file, or one of origins [${casePackage.history.origins.join()}]`,
    {
      name: casePackage.manifest.caseName,
    },
  );
}

async function openFile(
  data: DataContext,
  file: PickedFile,
  signal: AbortSignal,
): Promise<OpenResult> {
  let isDelivery = false;
  try {
    const casePackage = await openCasePackage(data, file.uri, signal);
    const suggestedName = await findUnusedCaseName(data.database, casePackage.manifest.caseName);
    const merge = await findMergeOption(data, casePackage, signal);
    return { status: 'opened', casePackage, suggestedName, merge };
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

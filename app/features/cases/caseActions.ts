import { MAX_CASE_NAME_LENGTH, MAX_CASE_NUMBER_LENGTH, type Case } from '@/data/core/entities';
import { collapseWhitespace, requireName } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import { eraseDeletedCases } from '@/data/database/eraseDeletedCases';
import { deleteCaseRow, insertCase, updateCase } from '@/data/repositories/caseRepository';
import { listReferencedFilePaths } from '@/data/repositories/storedFileRepository';
import { deleteCaseText } from '@/data/repositories/transcriptTextRepository';

/** The app prints `No.` itself, so a typed one is removed. */
function parseCaseNumber(typedNumber: string): string | null {
  const caseNumber = collapseWhitespace(typedNumber).replace(/^(?:case )?no[.: ]+/i, '');
  return caseNumber === '' ? null : requireName(caseNumber, MAX_CASE_NUMBER_LENGTH);
}

export async function createCase(data: DataContext, name: string, caseNumber = ''): Promise<Case> {
  const createdAt = new Date().toISOString();
  const newCase: Case = {
    id: data.generateId(),
    name: requireName(name, MAX_CASE_NAME_LENGTH),
    caseNumber: parseCaseNumber(caseNumber),
    createdAt,
    updatedAt: createdAt,
    lastOpenedAt: null,
  };
  await data.database.write((transaction) => insertCase(transaction, newCase));
  return newCase;
}

/** An undefined `caseNumber` leaves the stored number unchanged. */
export function renameCase(
  data: DataContext,
  caseId: string,
  name: string,
  caseNumber?: string,
): Promise<void> {
  return data.database.write((transaction) =>
    updateCase(transaction, caseId, {
      name: requireName(name, MAX_CASE_NAME_LENGTH),
      caseNumber: caseNumber === undefined ? undefined : parseCaseNumber(caseNumber),
      updatedAt: new Date().toISOString(),
    }),
  );
}

export function markCaseOpened(data: DataContext, caseId: string): Promise<void> {
  return data.database.write((transaction) =>
    updateCase(transaction, caseId, { lastOpenedAt: new Date().toISOString() }),
  );
}

/** Deletes a case with its rows and files, and the copies of its text in the database and the caches. */
export async function deleteCase(data: DataContext, caseId: string): Promise<void> {
  const filePaths = await data.database.write(async (transaction) => {
    const referencedFilePaths = await listReferencedFilePaths(transaction, caseId);
    await deleteCaseText(transaction, caseId);
    await deleteCaseRow(transaction, caseId);
    return referencedFilePaths;
  });
  await data.files.deleteFiles(filePaths);
  await eraseDeletedCases(data.database);
  // The case is deleted even if this fails, and start-up repeats it.
  await data.files.fileSystem.clearTemporaryFiles().catch(() => undefined);
}

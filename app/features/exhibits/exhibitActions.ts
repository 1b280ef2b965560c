import type { Exhibit } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import {
  deleteExhibitRow,
  insertExhibits,
  updateExhibit,
} from '@/data/repositories/exhibitRepository';
import type { PickedFile } from '@/platform/fileSystem';
import { requireExhibitLabel } from './exhibitLabels';
import { validateExhibitFile } from './validateExhibitFile';

interface NewExhibit extends Pick<Exhibit, 'caseId' | 'transcriptId' | 'label'> {
  file: PickedFile;
}

/**
 * Moves a PDF into the case; it never passes through JavaScript memory. After a failure the file
 * is at its original URI again, so that the import can be retried.
 */
export async function importExhibit(
  data: DataContext,
  { file, label, ...owner }: NewExhibit,
): Promise<Exhibit> {
  await validateExhibitFile(data, file);
  return data.files.writeWithRollback(async (createFilePath) => {
    const exhibit: Exhibit = {
      ...owner,
      id: data.generateId(),
      label: requireExhibitLabel(label),
      filePath: createFilePath('pdf'),
      pageCount: null,
      addedAt: new Date().toISOString(),
    };
    const storedUri = data.files.getUri(exhibit.filePath);
    await data.files.fileSystem.move(file.uri, storedUri);
    try {
      await data.database.write((transaction) => insertExhibits(transaction, [exhibit]));
    } catch (error) {
      await data.files.fileSystem.move(storedUri, file.uri);
      throw error;
    }
    return exhibit;
  });
}

export function renameExhibit(data: DataContext, exhibitId: string, label: string): Promise<void> {
  return data.database.write((transaction) =>
    updateExhibit(transaction, exhibitId, { label: requireExhibitLabel(label) }),
  );
}

/** A null `transcriptId` makes the exhibit case-wide. */
export function relinkExhibit(
  data: DataContext,
  exhibitId: string,
  transcriptId: string | null,
): Promise<void> {
  return data.database.write((transaction) =>
    updateExhibit(transaction, exhibitId, { transcriptId }),
  );
}

export function saveExhibitPageCount(
  data: DataContext,
  exhibitId: string,
  pageCount: number,
): Promise<void> {
  return data.database.write((transaction) => updateExhibit(transaction, exhibitId, { pageCount }));
}

/** Returns the URI of a temporary copy that is named after the exhibit's label. */
export async function copyExhibitForSharing(data: DataContext, exhibit: Exhibit): Promise<string> {
  const uri = await data.files.createTemporaryUri(`${exhibit.label}.pdf`);
  await data.files.fileSystem.copy(data.files.getUri(exhibit.filePath), uri);
  return uri;
}

export async function deleteExhibit(data: DataContext, exhibit: Exhibit): Promise<void> {
  await data.database.write((transaction) => deleteExhibitRow(transaction, exhibit.id));
  await data.files.deleteFiles([exhibit.filePath]);
}

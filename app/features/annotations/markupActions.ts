import type { Markup } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import {
  deleteMarkupRow,
  findEqualMarkup,
  getMarkup,
  insertMarkups,
  updateMarkup,
  type MarkupChanges,
  type MarkupDraft,
} from '@/data/repositories/markupRepository';

/** Creates markup, or returns the existing markup with the same kind, range and text. */
export function createMarkup(data: DataContext, draft: MarkupDraft): Promise<Markup> {
  return data.database.write(async (transaction) => {
    const existingMarkup = await findEqualMarkup(transaction, draft);
    if (existingMarkup) return existingMarkup;
    const markup = { ...draft, id: data.generateId(), createdAt: new Date().toISOString() };
    await insertMarkups(transaction, [markup]);
    return markup;
  });
}

/** Markup that moves onto markup with the same kind, range and text is deleted as a duplicate. */
export function editMarkup(
  data: DataContext,
  markupId: string,
  changes: MarkupChanges,
): Promise<void> {
  return data.database.write(async (transaction) => {
    const equalMarkup =
      changes.range &&
      (await findEqualMarkup(transaction, {
        ...(await getMarkup(transaction, markupId)),
        ...changes,
      }));
    if (equalMarkup && equalMarkup.id !== markupId) await deleteMarkupRow(transaction, markupId);
    else await updateMarkup(transaction, markupId, changes);
  });
}

/** Deletes markup and returns the function that restores it. */
export async function deleteMarkup(
  data: DataContext,
  markupId: string,
): Promise<() => Promise<void>> {
  const markup = await data.database.write(async (transaction) => {
    const snapshot = await getMarkup(transaction, markupId);
    await deleteMarkupRow(transaction, markupId);
    return snapshot;
  });
  return () => data.database.write((transaction) => insertMarkups(transaction, [markup]));
}

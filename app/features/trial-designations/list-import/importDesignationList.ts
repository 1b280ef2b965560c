import { uniq } from 'es-toolkit';
import type { IssueCode } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import {
  mergeDesignationDrafts,
  type DesignationDraft,
  type DesignationWrite,
} from '@/features/annotations/designationActions';
import type { ImportPreview } from './buildImportPreview';

/**
 * Adds the preview's ranges in one transaction. A range that is repeated, or that `issueCode`
 * already has, adds its objections and its links to the one designation.
 */
export function importDesignationList(
  data: DataContext,
  issueCode: IssueCode,
  preview: ImportPreview,
): Promise<DesignationWrite> {
  const drafts = preview.sections
    .flatMap((section) => section.rows)
    .flatMap((row): DesignationDraft[] => {
      if (!('range' in row) || row.status === 'existing') return [];
      const { transcriptId, range } = row;
      const objections = uniq(row.objections);
      const answeredIds = uniq(row.answered.map(({ id }) => id));
      return [{ transcriptId, issueCodeId: issueCode.id, range, objections, answeredIds }];
    });
  return mergeDesignationDrafts(data, drafts);
}

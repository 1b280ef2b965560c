import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import type { Designation } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { listAnnotations } from '@/features/annotations/annotations';
import { createDesignations, moveDesignation } from '@/features/annotations/designationActions';
import type { DesignationMove } from '@/features/annotations/designationWrites';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useEditNote } from '@/screens/reader/components/NoteSheet';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** Asks for an issue code and designates the selected lines. A cancel or a failure keeps them selected. */
export function useDesignateSelection(): () => Promise<void> {
  const data = useData();
  const { transcriptId, content, selection } = useReaderStores();
  const pickIssueCode = useIssueCodePicker();
  const { showToast } = useToast();
  const editNote = useEditNote();

  /** Reads the designation again, since it can have gained a note while the toast was shown. */
  async function addNote(designationId: string): Promise<void> {
    const annotations = await listAnnotations(data.database, { id: transcriptId });
    const designation = annotations.find(({ id }) => id === designationId);
    if (designation) await editNote(designation);
  }

  return useAction(async () => {
    const { range, clearSelection } = selection.getState();
    if (!range) return;
    const citation = formatCitation(range);
    const { caseId } = content.getState().transcript;
    const issueCode = await pickIssueCode({
      caseId,
      transcriptId,
      title: t('reader.selection.designateTitle', { citation }),
    });
    if (!issueCode) return;
    selection.setState({ isDesignating: true });
    const [designation] = await createDesignations(data, [
      { transcriptId, issueCodeId: issueCode.id, range },
    ]).finally(() => selection.setState({ isDesignating: false }));
    clearSelection();
    const names = { citation, name: issueCode.name };
    if (!designation) return showToast(t('reader.selection.alreadyDesignated', names));
    showToast(t('reader.selection.designated', names), {
      action: { label: t('reader.selection.addNote'), run: () => addNote(designation.id) },
    });
  });
}

/** Returns a function that changes a range or code, and offers Undo if two designations became one. */
export function useMoveDesignation(): (
  designation: Designation,
  changes: Omit<DesignationMove, 'id'>,
) => Promise<void> {
  const data = useData();
  const { showToast } = useToast();
  return async ({ id, range }, changes) => {
    const { isCombined, undo } = await moveDesignation(data, { id, ...changes });
    const citation = formatCitation(changes.range ?? range);
    if (isCombined) showToast(t('reader.selection.combined', { citation }), { undo });
  };
}

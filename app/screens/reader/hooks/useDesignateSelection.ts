import { AccessibilityInfo } from 'react-native';
import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import { formatCitation } from '@/data/ranges/lineRange';
import { createDesignations } from '@/features/annotations/designationActions';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

/** Asks for an issue code and designates the selected lines. A cancel or a failure keeps them selected. */
export function useDesignateSelection(): () => Promise<void> {
  const data = useData();
  const { transcriptId, content, selection } = useReaderStores();
  const pickIssueCode = useIssueCodePicker();
  const { showToast } = useToast();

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
    const [designation] = await createDesignations(data, [
      { transcriptId, issueCodeId: issueCode.id, range },
    ]);
    clearSelection();
    const names = { citation, name: issueCode.name };
    // The tint confirms a new designation; a toast would cover the next selection's bar.
    if (designation)
      AccessibilityInfo.announceForAccessibility(t('reader.selection.designated', names));
    else showToast(t('reader.selection.alreadyDesignated', names));
  });
}

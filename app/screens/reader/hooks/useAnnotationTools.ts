import { compact } from 'es-toolkit';
import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import { useEditTrialRecord } from '@/components/trial/useEditTrialRecord';
import { formatCitation } from '@/data/ranges/lineRange';
import {
  deleteAnnotation,
  getAnnotationName,
  isDesignation,
  type Annotation,
  type CodedDesignation,
} from '@/features/annotations/annotations';
import { editDesignation } from '@/features/annotations/designationActions';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useEditNote } from '@/screens/reader/components/NoteSheet';
import type { Tool } from '@/screens/reader/components/ToolRow';
import { useContent, useReaderStores } from '@/screens/reader/stores/readerStores';
import { useMoveDesignation } from './designationHooks';
import { useRangeTools } from './useRangeTools';

/** Returns the popover's tools for one annotation. */
export function useAnnotationTools(annotation: Annotation, closePopover: () => void): Tool[] {
  const data = useData();
  const { transcriptId, selection } = useReaderStores();
  const { showToast } = useToast();
  const pickIssueCode = useIssueCodePicker();
  const editNote = useEditNote();
  const editTrialRecord = useEditTrialRecord();
  const moveDesignation = useMoveDesignation();
  const { noteAuthor } = useContent((content) => content.authorIndex).getAuthorship(annotation);
  const rangeTools = useRangeTools(annotation.range, { outlineText: annotation.note });
  const citation = formatCitation(annotation.range);

  async function changeIssueCode(designation: CodedDesignation): Promise<void> {
    const issueCode = await pickIssueCode({
      caseId: designation.issueCode.caseId,
      transcriptId,
      title: t('reader.popover.codeTitle', { citation }),
    });
    if (issueCode) await moveDesignation(designation, { issueCodeId: issueCode.id });
  }

  const linesTool: Tool = {
    label: t('reader.tools.lines'),
    hint: t('reader.tools.linesHint'),
    icon: 'swap-vertical-outline',
    run() {
      closePopover();
      selection.getState().editRange(annotation);
    },
  };
  // Only its author can edit a note. Anyone else replies with a new one.
  const noteTool: Tool =
    noteAuthor?.kind === 'other'
      ? {
          label: t('merging.authors.reply'),
          hint: t('merging.authors.replyHint'),
          icon: 'arrow-undo-outline',
          run: () => editNote({ kind: 'newNote', transcriptId, range: annotation.range }),
        }
      : {
          label: t(annotation.kind === 'note' ? 'common.edit' : 'reader.markup.note'),
          icon: 'chatbox-outline',
          run: () => editNote(annotation),
        };
  const deleteTool: Tool = {
    label: t('common.delete'),
    icon: 'trash-outline',
    color: 'danger',
    async run() {
      const undo = await deleteAnnotation(data, annotation);
      // Otherwise the next item's Delete would move under a second tap.
      closePopover();
      showToast(t('reader.popover.deleted', { name: getAnnotationName(annotation), citation }), {
        undo,
      });
    },
  };

  if (!isDesignation(annotation)) {
    return compact([annotation.kind === 'note' && noteTool, linesTool, deleteTool]);
  }
  const { id, flagged, issueCode } = annotation;
  return compact<Tool | null>([
    {
      label: t('reader.tools.code'),
      icon: 'pricetag-outline',
      run: () => changeIssueCode(annotation),
    },
    noteTool,
    {
      label: t(flagged ? 'reader.tools.unflag' : 'reader.markup.flag'),
      icon: flagged ? 'flag' : 'flag-outline',
      color: flagged ? 'warning' : 'text',
      run: () => editDesignation(data, id, { flagged: !flagged }),
    },
    issueCode.trialSet && {
      label: t('reader.tools.object'),
      icon: 'hand-left-outline',
      run: () => editTrialRecord(annotation),
    },
    linesTool,
    ...rangeTools.map((tool) => ({
      ...tool,
      run() {
        closePopover();
        return tool.run();
      },
    })),
    deleteTool,
  ]);
}

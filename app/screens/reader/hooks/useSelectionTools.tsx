import type { Action } from '@/components/overlays/ActionSheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { RestrictionFormSheet } from '@/components/testimony/RestrictionFormSheet';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { createMarkup } from '@/features/annotations/markupActions';
import { MAX_ERRATUM_TEXT_LENGTH } from '@/features/testimony/erratumActions';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
} from '@/features/testimony/quotations';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';
import { ErratumSheet } from '@/screens/reader/components/ErratumSheet';
import { useEditNote } from '@/screens/reader/components/NoteSheet';
import type { Tool } from '@/screens/reader/components/ToolRow';
import { useReaderOverlay, useReaderStores } from '@/screens/reader/stores/readerStores';
import { useRangeTools } from './useRangeTools';

/** Returns the actions that correct or restrict the selected `range`. */
function useRecordActions(range: LineRange): Action[] {
  const data = useData();
  const { transcriptId, content, selection } = useReaderStores();
  const openOverlay = useReaderOverlay();

  async function recordErratum(): Promise<void> {
    const paragraphs = splitIntoParagraphs(await loadQuotation(data.database, transcriptId, range));
    // The first speaker's mark is left out. Later marks lie between the words, so they stay.
    const text = paragraphs
      .map((paragraph, index) => (index === 0 ? paragraph.text : formatParagraph(paragraph)))
      .join(' ');
    const originalText = text.length <= MAX_ERRATUM_TEXT_LENGTH ? text : '';
    const initialContent = { range, originalText, correctedText: '', reason: null };
    const isSaved = await openOverlay<boolean>((close) => (
      <ErratumSheet initialContent={initialContent} onClose={close} />
    ));
    if (isSaved) selection.getState().clearSelection();
  }

  async function restrictRange(): Promise<void> {
    const { transcript } = content.getState();
    const isSaved = await openOverlay<boolean>((close) => (
      <RestrictionFormSheet transcript={transcript} initialRange={range} onClose={close} />
    ));
    if (isSaved) selection.getState().clearSelection();
  }

  return [
    { label: t('testimony.erratum.add'), icon: 'create-outline', run: recordErratum },
    { label: t('testimony.restriction.add'), icon: 'lock-closed-outline', run: restrictRange },
  ];
}

/**
 * Returns the selection bar's tools besides Designate. Those beyond `maxToolCount` move into More.
 * One that succeeds clears the selection.
 */
export function useSelectionTools(range: LineRange, maxToolCount: number): Tool[] {
  const data = useData();
  const { transcriptId, selection } = useReaderStores();
  const editNote = useEditNote();
  const { showActions } = useDialogs();
  const recordActions = useRecordActions(range);
  const { clearSelection } = selection.getState();
  const rangeTools = useRangeTools(range, { onDone: clearSelection });

  async function addMarkup(kind: 'highlight' | 'underline' | 'flag'): Promise<void> {
    await createMarkup(data, { transcriptId, kind, range, text: null });
    clearSelection();
  }

  async function addNote(): Promise<void> {
    if (await editNote({ kind: 'newNote', transcriptId, range })) clearSelection();
  }

  const tools: Tool[] = [
    {
      label: t('reader.markup.highlight'),
      icon: 'highlight',
      run: () => addMarkup('highlight'),
    },
    {
      label: t('reader.markup.underline'),
      icon: 'underline',
      run: () => addMarkup('underline'),
    },
    { label: t('reader.markup.flag'), icon: 'flag-outline', run: () => addMarkup('flag') },
    { label: t('reader.markup.note'), icon: 'chatbox-outline', run: addNote },
    ...rangeTools,
  ];
  const moreActions = [...tools.slice(maxToolCount - 1), ...recordActions];
  return [
    ...tools.slice(0, maxToolCount - 1),
    {
      label: t('testimony.more'),
      icon: 'ellipsis-horizontal',
      run: () => showActions({ title: formatCitation(range), actions: moreActions }),
    },
  ];
}

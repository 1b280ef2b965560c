import { useAddToOutline } from '@/components/outlines/useAddToOutline';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useCopyTestimony } from '@/components/testimony/useCopyTestimony';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { createMarkup } from '@/features/annotations/markupActions';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';
import type { Tool } from '@/screens/reader/components/ToolRow';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { usePlayTool } from '@/screens/reader/video/usePlayTool';
import { useEditNote } from './useEditNote';
import { useOpenSlide } from './useOpenSlide';
import { useRecordActions } from './useRecordActions';

/** Returns the selection bar's tools besides Designate. One that succeeds clears the selection. */
export function useSelectionTools(range: LineRange): Tool[] {
  const data = useData();
  const { transcriptId, content, selection } = useReaderStores();
  const copyTestimony = useCopyTestimony();
  const addToOutline = useAddToOutline();
  const editNote = useEditNote();
  const openSlide = useOpenSlide();
  const { showActions } = useDialogs();
  const recordActions = useRecordActions(range);
  const { clearSelection } = selection.getState();
  const playTool = usePlayTool(range, clearSelection);

  async function addMarkup(kind: 'highlight' | 'underline' | 'flag'): Promise<void> {
    await createMarkup(data, { transcriptId, kind, range, text: null });
    clearSelection();
  }

  async function addNote(): Promise<void> {
    if (await editNote({ kind: 'newNote', transcriptId, range })) clearSelection();
  }

  async function copyQuotation(): Promise<void> {
    await copyTestimony([{ transcript: content.getState().transcript, range }]);
    clearSelection();
  }

  async function citeInOutline(): Promise<void> {
    if (await addToOutline({ transcriptId, range })) clearSelection();
  }

  return [
    {
      label: t('reader.markup.highlight'),
      icon: 'color-wand-outline',
      run: () => addMarkup('highlight'),
    },
    {
      label: t('reader.markup.underline'),
      icon: 'remove-outline',
      run: () => addMarkup('underline'),
    },
    { label: t('reader.markup.flag'), icon: 'flag-outline', run: () => addMarkup('flag') },
    { label: t('reader.markup.note'), icon: 'chatbox-outline', run: addNote },
    { label: t('reader.tools.copy'), icon: 'copy-outline', run: copyQuotation },
    {
      label: t('outlines.add.tool'),
      hint: t('outlines.add.title'),
      icon: 'list-outline',
      run: citeInOutline,
    },
    {
      label: t('reader.tools.slide'),
      hint: t('reader.tools.slideHint'),
      icon: 'easel-outline',
      run: () => openSlide(range),
    },
    ...(playTool ? [playTool] : []),
    {
      label: t('testimony.more'),
      icon: 'ellipsis-horizontal',
      run: () => showActions({ title: formatCitation(range), actions: recordActions }),
    },
  ];
}

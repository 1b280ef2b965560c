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

/**
 * Returns the selection bar's tools besides Designate. Those beyond `maxToolCount` move into More.
 * One that succeeds clears the selection.
 */
export function useSelectionTools(range: LineRange, maxToolCount: number): Tool[] {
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

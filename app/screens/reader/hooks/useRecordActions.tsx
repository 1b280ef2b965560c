import type { Action } from '@/components/overlays/ActionSheet';
import { RestrictionFormSheet } from '@/components/testimony/RestrictionFormSheet';
import type { LineRange } from '@/data/ranges/lineRange';
import { MAX_ERRATUM_TEXT_LENGTH } from '@/features/testimony/erratumActions';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
} from '@/features/testimony/quotations';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';
import { ErratumSheet } from '@/screens/reader/components/ErratumSheet';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { useReaderOverlay } from './useReaderOverlay';

/** Returns the actions that correct or restrict the selected `range`. */
export function useRecordActions(range: LineRange): Action[] {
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

import { compact } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { LineRange } from '@/data/ranges/lineRange';
import { formatErratum } from '@/features/testimony/errata';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
} from '@/features/testimony/quotations';
import { formatCitationForBrief } from './formatBriefCitation';

/** Returns `range` for a brief: its legend, a paragraph for each turn, its errata and its citation. */
export async function formatQuotation(
  data: DataContext,
  transcript: Transcript,
  range: LineRange,
): Promise<string> {
  const quotation = await loadQuotation(data.database, transcript.id, range);
  const text = compact([
    quotation.legend?.text,
    ...splitIntoParagraphs(quotation).map(formatParagraph),
    ...quotation.errata.map(formatErratum),
  ]).join('\n');
  return `${text}\n\n${formatCitationForBrief(transcript, range)}`.trimStart();
}

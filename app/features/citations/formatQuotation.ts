import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { LineRange } from '@/data/ranges/lineRange';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
} from '@/features/testimony/quotations';
import { formatBriefCitation } from './formatBriefCitation';

/** Returns the testimony of `range` for a brief: a paragraph for each turn, then the citation. */
export async function formatQuotation(
  data: DataContext,
  transcript: Transcript,
  range: LineRange,
): Promise<string> {
  const quotation = await loadQuotation(data.database, transcript.id, range);
  const text = splitIntoParagraphs(quotation).map(formatParagraph).join('\n');
  return `${text}\n\n${formatBriefCitation(transcript, range)}`.trimStart();
}

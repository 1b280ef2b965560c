import type { Transcript } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { LineRange } from '@/data/ranges/lineRange';
import { formatCitationForBrief, formatShortCitation } from './formatBriefCitation';
import { formatQuotation } from './formatQuotation';

export const COPY_FORMS = ['quotation', 'citation', 'short'] as const;
export type CopyForm = (typeof COPY_FORMS)[number];

export interface CitedPassage {
  transcript: Transcript;
  range: LineRange;
}

/** Returns the clipboard text: quotations with blank lines between them, or one string citation. */
export async function formatCopiedText(
  data: DataContext,
  passages: readonly CitedPassage[],
  form: CopyForm,
): Promise<string> {
  const yieldIfDue = createYieldPoint();
  const texts: string[] = [];
  for (const { transcript, range } of passages) {
    if (form === 'quotation') texts.push(await formatQuotation(data, transcript, range));
    if (form === 'citation') texts.push(formatCitationForBrief(transcript, range));
    if (form === 'short') texts.push(formatShortCitation(transcript, range));
    await yieldIfDue();
  }
  return texts.join(form === 'quotation' ? '\n\n' : '; ');
}

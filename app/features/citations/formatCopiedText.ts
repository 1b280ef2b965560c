import { compact } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { LineRange } from '@/data/ranges/lineRange';
import { formatErratum } from '@/features/testimony/errata';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
} from '@/features/testimony/quotations';
import { formatCitationForBrief, formatShortCitation } from './formatBriefCitation';

export const COPY_FORMS = ['quotation', 'citation', 'short'] as const;
export type CopyForm = (typeof COPY_FORMS)[number];

export interface CitedPassage {
  transcript: Transcript;
  range: LineRange;
}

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

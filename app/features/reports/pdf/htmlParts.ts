import { escape } from 'es-toolkit';
import type { ReportDetails } from '@/data/core/report';
import { findSpeakerMark } from '@/data/core/speakers';
import type { PdfBlock, ReportFact } from '@/features/reports/reportDocument';
import { appendDateFact } from '@/features/reports/reportFacts';

const TITLE_HEIGHT = 64;
const FACT_HEIGHT = 16;

export function renderSwatch(color: string): string {
  return `<span class="swatch" style="color:${escape(color)}"></span>`;
}

/** Escapes a line of testimony, and sets the `Q.` or `A.` that opens it in bold. */
export function renderTestimony(text: string): string {
  const mark = findSpeakerMark(text);
  if (!mark || mark.role === 'other') return escape(text);
  return `<b>${escape(text.slice(0, mark.endOffset))}</b>${escape(text.slice(mark.endOffset))}`;
}

export interface Emphasis {
  isHighlighted: boolean;
  isUnderlined: boolean;
}

export function renderEmphasis(html: string, { isHighlighted, isUnderlined }: Emphasis): string {
  const underlinedHtml = isUnderlined ? `<u>${html}</u>` : html;
  return isHighlighted ? `<mark>${underlinedHtml}</mark>` : underlinedHtml;
}

/** The case, the title, `facts` and the date. */
export function createTitleBlock(details: ReportDetails, facts: readonly ReportFact[]): PdfBlock {
  const factRows = appendDateFact(details, facts).map(
    ({ label, value }) =>
      `<div class="fact"><div>${escape(label)}</div><div>${escape(value)}</div></div>`,
  );
  return {
    height: TITLE_HEIGHT + factRows.length * FACT_HEIGHT,
    renderHtml: () =>
      `<div class="title-block"><p class="case">${escape(details.caseName)}</p>` +
      `<h1>${escape(details.title)}</h1>${factRows.join('')}</div>`,
  };
}

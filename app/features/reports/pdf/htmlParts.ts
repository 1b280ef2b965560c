import { escape } from 'es-toolkit';
import type { ReportDetails } from '@/data/core/report';
import { findSpeakerMark } from '@/data/core/speakers';
import {
  appendDateField,
  type PdfBlock,
  type ReportHeaderField,
} from '@/features/reports/reportDocument';

const TITLE_HEIGHT = 64;
const FIELD_HEIGHT = 16;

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

/** The case, the title, `headerFields` and the date. */
export function createTitleBlock(
  details: ReportDetails,
  headerFields: readonly ReportHeaderField[],
): PdfBlock {
  const fieldRows = appendDateField(details, headerFields).map(
    ({ label, value }) =>
      `<div class="field"><div>${escape(label)}</div><div>${escape(value)}</div></div>`,
  );
  return {
    height: TITLE_HEIGHT + fieldRows.length * FIELD_HEIGHT,
    renderHtml: () =>
      `<div class="title-block"><p class="case">${escape(details.caseName)}</p>` +
      `<h1>${escape(details.title)}</h1>${fieldRows.join('')}</div>`,
  };
}

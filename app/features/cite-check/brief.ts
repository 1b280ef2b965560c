import { UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import { joinWrappedRows, removeLineNumbers, ROW_END_HYPHEN } from './wrappedRows';

const MAX_TEXT_MEGABYTES = 5;
const MAX_TEXT_LENGTH = MAX_TEXT_MEGABYTES * 1024 * 1024;
/** Ten for each citation of the largest brief. It refuses a brief before its quotations are parsed. */
const MAX_QUOTATION_MARK_COUNT = 50_000;
/** More than MAX_TEXT_LENGTH of double-spaced text has, even with each line number on its own row. */
const MAX_ROW_COUNT = 400_000;

/** Starts a paragraph that Word formats as a block quotation. It is a private-use character. */
export const BLOCK_MARKER = '\uE000';
/** Marks the body's reference to its next footnote. It is a private-use character. */
export const FOOTNOTE_MARKER = '\uE001';

export interface Footnote {
  number: number;
  text: string;
}

/** The text of a brief, with a line feed between paragraphs and none inside one. */
export interface Brief {
  body: string;
  /** One for each FOOTNOTE_MARKER in `body`, in order. */
  footnotes: Footnote[];
}

export function assertBriefLength(length: number): void {
  if (length <= MAX_TEXT_LENGTH) return;
  throw new UserFacingError(
    `Brief length ${length} exceeds ${MAX_TEXT_LENGTH}`,
    t('citeCheck.errors.tooLong', { maxMegabytes: MAX_TEXT_MEGABYTES }),
  );
}

/** Stops at the limit, so the time does not depend on the number of marks past it. */
export function assertQuotationMarkCount(text: string): void {
  const maxCount = MAX_QUOTATION_MARK_COUNT;
  if (text.split(/["“”„‘]|\B'/, maxCount + 2).length <= maxCount + 1) return;
  throw new UserFacingError(
    `text has more than ${maxCount} quotation marks`,
    t('citeCheck.errors.tooManyQuotations', { maxCount }),
  );
}

function splitIntoRows(text: string): string[] {
  const rows = text.split(/\r\n|[\r\n\f\v\u2028\u2029]/, MAX_ROW_COUNT + 1);
  if (rows.length <= MAX_ROW_COUNT) return rows;
  throw new UserFacingError(
    `text has more than ${MAX_ROW_COUNT} rows`,
    t('citeCheck.errors.tooManyLines', { maxCount: MAX_ROW_COUNT }),
  );
}

/** Removes invisible characters and the markers, and replaces special spaces, hyphens and ligatures. */
export function normalizeBriefText(text: string): string {
  return text
    .replace(/[\0\u00ad\u200b-\u200f\u2060\ufeff\uE000\uE001]/g, '')
    .replace(/[\u00a0\u2002-\u200a\u202f]/g, ' ')
    .replaceAll(ROW_END_HYPHEN, '-')
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'));
}

/**
 * Reads pasted or saved text. Word writes a footnote's reference as `[3]`, and the footnote as a
 * paragraph at the end that starts with `[3]`. Other footnotes are read as part of the body.
 */
export function parseBriefText(text: string): Brief {
  assertBriefLength(text.length);
  assertQuotationMarkCount(text);
  // A PDF viewer can copy a row's last hyphen as a soft hyphen, or as U+0002 or U+FFFE with no line break.
  const hyphenatedText = text.replace(/[\x02\ufffe](?:\r?\n)?|\u00ad *\r?\n/g, '-\n');
  const rows = splitIntoRows(normalizeBriefText(hyphenatedText));
  const paragraphs = joinWrappedRows(removeLineNumbers(rows));
  const firstIndex = paragraphs.findLastIndex((paragraph) => paragraph.startsWith('[1] '));
  const body = paragraphs.slice(0, Math.max(0, firstIndex)).join('\n');
  if (!body.includes('[1]')) return { body: paragraphs.join('\n'), footnotes: [] };

  const footnoteTexts = paragraphs.slice(firstIndex).join('\n');
  const unreferencedFootnotes = footnoteTexts.split(/^\[\d+\] /m).slice(1);
  const footnotes: Footnote[] = [];
  const markedBody = body.replace(/\[(\d+)\]/g, (reference, digits: string) => {
    const number = footnotes.length + 1;
    const footnoteText = unreferencedFootnotes[number - 1];
    if (Number(digits) !== number || footnoteText === undefined) return reference;
    footnotes.push({ number, text: footnoteText.trim() });
    return FOOTNOTE_MARKER;
  });
  return {
    body: [markedBody, ...unreferencedFootnotes.slice(footnotes.length)].join('\n'),
    footnotes,
  };
}

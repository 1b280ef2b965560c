import { isSpeech } from '@/features/transcript-parser/findRunningRows';

// These apply to a row's letters alone, because reporters space headings out: `I N D E X`.
const OWNER = '(?:(?:PLAINTIFF|DEFENDANT|DEFENSE|DEPOSITION|TRIAL|JOINT|PREVIOUSLYMARKED)S?)?';
const SUBJECT = `${OWNER}(?:EXHIBITS?|EXAMINATIONS?|WITNESS(?:ES)?|PROCEEDINGS)`;
const INDEX_HEADING = new RegExp(
  `^(?:(?:MASTER|CHRONOLOGICAL|ALPHABETICAL)?(?:INDEX|LIST)(?:(?:OF|TO)?${SUBJECT}(?:AND${SUBJECT})?)?` +
    `|${SUBJECT}(?:INDEX|LIST)|${OWNER}EXHIBITS(?:MARKED|REFERENCED|FORIDENTIFICATION)*` +
    '|(?:TABLEOF)?CONTENTS|WITNESSES|(?:EXHIBITS?)?(?:NO|NUMBER)?DESCRIPTION)' +
    '(?:CONTINUED|CONTD|PAGE|MARKED|IDENTIFIED)*$',
);

/** True for the heading of an index of witnesses or exhibits. `Index No. 123` is a case number. */
export function isIndexHeading(text: string): boolean {
  return !/\d/.test(text) && INDEX_HEADING.test(text.toUpperCase().replace(/[^A-Z]+/g, ''));
}

/** Pleading paper has 28 lines and a transcript 25. A reporter's own page can have 1 extra line. */
const MIN_EXTRA_LINE_COUNT = 2;
const ATTACHMENT_TITLE =
  /\b(?:errata|exhibit \w{1,3} to|notice of (?:filing|lodging)|(?:declaration|affidavit) of|in (?:support of|opposition to)|(?:proof|certificate) of service)\b/i;

// A reporter's cover can mention a motion's papers or the errata too.
const COVER_ROW = /^\s*(?:reported by|(?:reporter's )?transcript of|before the hon)/i;

/**
 * True for the rows of a paper that is filed or bound with a transcript and is no part of it. Its
 * title shows this, or `extraLineCount`, the lines that it has beyond the transcript's usual page.
 */
export function isAttachmentText(rows: readonly string[], extraLineCount = 0): boolean {
  // Testimony can mention such a paper, but seldom with a capital at the start of its title.
  const hasTitle = (row: string): boolean => /^[A-Z]/.test(ATTACHMENT_TITLE.exec(row)?.[0] ?? '');
  const isOtherPaper = rows.some(hasTitle) || extraLineCount >= MIN_EXTRA_LINE_COUNT;
  return isOtherPaper && !rows.some((row) => COVER_ROW.test(row) || isSpeech(row));
}

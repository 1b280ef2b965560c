import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { splitUnnumberedText } from '@/features/reports/marked-transcript/markedTranscript';

/** A sheet of a transcript as the reporter printed it, whether or not its lines can be cited. */
export interface PaperSheet {
  /** Such as `12`, or `1:before:0` for the first unnumbered sheet before page 1. */
  id: string;
  /** The numbered page that it is, or that stores it. */
  page: number;
  isNumbered: boolean;
  text: string;
}

type SheetSource = Pick<TranscriptPage, 'page' | 'textBefore' | 'textAfter'> & {
  lines: readonly { text: string }[];
};

// A cover can follow a reporter's notice or a blank page.
const MAX_CAPTION_INDEX = 3;
const CAPTION_WORDS =
  /\b(?:court|plaintiffs?|defendants?|petitioners?|claimants?|in re|matter of|deposition|arbitration|hearing)\b/i;
const CERTIFYING_WORDS = /\b(?:hereby|further|I|we|do) certify\b|\bcertif(?:y|ies) that\b/i;
const REPORTER_WORDS = /\b(?:reporter|notary|stenograph|shorthand|transcri|[CR][SPM]R\b)/i;
// The second page of a certificate can have only this declaration.
const IMPARTIALITY_WORDS = /\bfurther certify\b/i;
const WITNESS_CERTIFICATE_WORDS =
  /\bhave read the\b|\b(?:certificate|acknowledge?ment) of (?:the )?(?:witness|deponent)\b/i;

export function getSheetPage(sheetId: string): number {
  return parseInt(sheetId, 10);
}

/** Lists the unnumbered sheets before `page`, the page itself, and those after it. */
export function listSheets({ page, lines, textBefore, textAfter }: SheetSource): PaperSheet[] {
  const listUnnumbered = (text: string | null, side: string): PaperSheet[] =>
    splitUnnumberedText(text).map((sheetText, index) => ({
      id: `${page}:${side}:${index}`,
      page,
      isNumbered: false,
      text: sheetText,
    }));
  const text = lines.map((line) => line.text).join('\n');
  return [
    ...listUnnumbered(textBefore, 'before'),
    { id: String(page), page, isNumbered: true, text },
    ...listUnnumbered(textAfter, 'after'),
  ];
}

function hasQuestion({ text }: PaperSheet): boolean {
  return text.split('\n').some((row) => findSpeakerMark(row)?.role === 'question');
}

/** Returns the sheet to propose as the caption, or none if the transcript starts with testimony. */
export function findCaption(firstSheets: readonly PaperSheet[]): PaperSheet[] {
  const sheet = firstSheets
    .slice(0, MAX_CAPTION_INDEX)
    .find((candidate) => hasQuestion(candidate) || CAPTION_WORDS.test(candidate.text));
  return sheet && !hasQuestion(sheet) ? [sheet] : [];
}

/** Returns the sheets to propose as the reporter's certificate. The witness's own is not one. */
export function findCertificate(lastSheets: readonly PaperSheet[]): PaperSheet[] {
  return lastSheets.filter(({ text }) => {
    // Uncited lines start with their numbers.
    const words = text.replace(/^ ?\d+ {2}/gm, '').replace(/\s+/g, ' ');
    return (
      CERTIFYING_WORDS.test(words) &&
      (REPORTER_WORDS.test(words) || IMPARTIALITY_WORDS.test(words)) &&
      !WITNESS_CERTIFICATE_WORDS.test(words)
    );
  });
}

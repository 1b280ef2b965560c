import type { TranscriptPage } from '@/data/core/transcriptText';

/** A witness and a legend can each have a line of their own above the testimony. */
const MAX_HEADER_LINE_COUNT = 3;
/** Speech can repeat at the top of two consecutive pages by chance, but not of three. */
const MIN_RUN_LENGTH = 3;

// A header can start with an initial (`A. SMITH - DIRECT`), but unlike `A. No.` or `BY MR. REYES:`
// it does not also end in punctuation. Speech that continues a sentence starts in lower case.
const SPEECH = /^\s*(?:[a-z]|[QA]\b.*[.?!"”-]\s*$|.*:\s*$|(?:M[RS]S?\.|THE) [^:]*:)/;
// In `Q. Do you recognize Exhibit 12 as the`, two lower-case words follow the first, unlike in a name.
const WRAPPED_SENTENCE = /^\s*[QA]\b[.:]?\s+[A-Z][a-z'’]*,?(?: [a-z'’]+,?){2}/;
const SENTENCE_END = /[.?!:]["”)]?\s*$/;

/** Returns `text` without the digits and spacing, which change in a header from page to page. */
function getSignature(text = ''): string {
  return text.replace(/[\d\s]+/g, ' ').trim();
}

/** Returns the signature of the line at `lineIndex`, or null if it cannot be a header. */
function getCandidateSignature({ lines }: TranscriptPage, lineIndex: number): string | null {
  const { line, text = '' } = lines[lineIndex] ?? {};
  if (line !== lineIndex + 1 || text.includes('\n')) return null;
  if (SPEECH.test(text) || WRAPPED_SENTENCE.test(text)) return null;
  const signature = getSignature(text);
  return /[A-Za-z]/.test(signature) ? signature : null;
}

/** The rows of a table resemble each other, whereas a header differs from the lines below it. */
function isTableRow({ lines }: TranscriptPage, lineIndex: number): boolean {
  const signature = getSignature(lines[lineIndex]?.text);
  return [1, 2].some((step) => getSignature(lines[lineIndex + step]?.text) === signature);
}

function findRecurringSignatures(signatures: readonly (string | null)[]): Set<string> {
  const recurringSignatures = new Set<string>();
  let runLength = 0;
  signatures.forEach((signature, index) => {
    runLength = signature === signatures[index - 1] ? runLength + 1 : 1;
    if (signature !== null && runLength >= MIN_RUN_LENGTH) recurringSignatures.add(signature);
  });
  return recurringSignatures;
}

function listWords(signature: string): string[] {
  return signature.match(/[A-Za-z]{3,}/g) ?? [];
}

/** Returns for each signature whether its line is a header. */
function classifySignatures(signatures: readonly (string | null)[]): boolean[] {
  const recurringSignatures = findRecurringSignatures(signatures);
  const recurs = signatures.map((signature) => recurringSignatures.has(signature ?? ''));
  if (recurs.filter(Boolean).length * 2 < signatures.length) return recurs;
  // Where most pages have a header, `DOE - REDIRECT` is one too, even on a single page: at least
  // half of its words are in the recurring headers.
  const headerWords = new Set([...recurringSignatures].flatMap(listWords));
  return signatures.map((signature, index) => {
    if (recurs[index]) return true;
    if (signature === null || SENTENCE_END.test(signature)) return false;
    const words = listWords(signature);
    const sharedCount = words.filter((word) => headerWords.has(word)).length;
    return sharedCount > 0 && sharedCount * 2 >= words.length;
  });
}

/** Returns for each page how many of its first numbered lines hold a running header. */
export function countHeaderLines(pages: readonly TranscriptPage[]): number[] {
  let counts = pages.map(() => 0);
  for (let lineIndex = 0; lineIndex < MAX_HEADER_LINE_COUNT; lineIndex += 1) {
    const signatures = pages.map((page, pageIndex) =>
      counts[pageIndex] === lineIndex ? getCandidateSignature(page, lineIndex) : null,
    );
    if (findRecurringSignatures(signatures).size === 0) break;
    const isHeader = classifySignatures(
      pages.map((page, pageIndex) =>
        signatures[pageIndex] && !isTableRow(page, lineIndex) ? signatures[pageIndex] : null,
      ),
    );
    counts = counts.map((count, pageIndex) => (isHeader[pageIndex] ? count + 1 : count));
  }
  return counts;
}

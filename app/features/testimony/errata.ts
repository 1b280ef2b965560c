import type { Erratum } from '@/data/core/entities';
import type { TextSpan } from '@/data/core/transcriptText';
import { isContentRole, type LineTag } from '@/data/exchanges/lineTags';
import { containsPosition, formatCitation, type LinePosition } from '@/data/ranges/lineRange';
import { t } from '@/i18n';

export type WordSpan = LinePosition & TextSpan;

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
// "can" is not a word of "can't", nor "200" of "1,200".
const JOINED_BEFORE = /(?:[\p{L}\p{N}]['’]?|\d[.,])$/u;
const JOINED_AFTER = /^(?:['’]?[\p{L}\p{N}]|[.,]\d)/u;

/** Normalizes what keyboards substitute: curly quotation marks, long dashes and capital letters. */
function foldCharacter(character: string): string {
  if (/[‘’]/.test(character)) return "'";
  if (/[“”]/.test(character)) return '"';
  if (/[\u00ad\u2010-\u2013]/.test(character)) return '-';
  return character === '—' ? '--' : character.toLowerCase();
}

/**
 * Returns each occurrence of `words` in `lines`, as one span for each line that it touches. It
 * ignores letter case, spacing and running headers, and does not match inside a longer word.
 */
export function findWords(
  lines: readonly (LinePosition & { text: string; tag?: LineTag })[],
  words: string,
): WordSpan[][] {
  const pattern = words.replace(/\s+/g, '').split('').map(foldCharacter).join('');
  if (pattern === '') return [];
  let foldedText = '';
  const sources: { line: (typeof lines)[number]; offset: number }[] = [];
  for (const line of lines) {
    if (line.tag && !isContentRole(line.tag.role)) continue;
    line.text.split('').forEach((character, offset) => {
      if (/\s/.test(character)) return;
      foldedText += foldCharacter(character);
      while (sources.length < foldedText.length) sources.push({ line, offset });
    });
  }

  const occurrences: WordSpan[][] = [];
  let index = -1;
  while ((index = foldedText.indexOf(pattern, index + 1)) >= 0) {
    const matchedSources = sources.slice(index, index + pattern.length);
    const [first, last] = [matchedSources[0], matchedSources.at(-1)];
    if (!first || !last) break;
    const startsInWord =
      WORD_CHARACTER.test(pattern.charAt(0)) &&
      JOINED_BEFORE.test(first.line.text.slice(0, first.offset));
    const endsInWord =
      WORD_CHARACTER.test(pattern.slice(-1)) &&
      JOINED_AFTER.test(last.line.text.slice(last.offset + 1));
    if (startsInWord || endsInWord) continue;

    const spans: WordSpan[] = [];
    for (const { line: sourceLine, offset } of matchedSources) {
      const { page, line } = sourceLine;
      const span = spans.at(-1);
      if (span?.page === page && span.line === line) span.endOffset = offset + 1;
      else spans.push({ page, line, startOffset: offset, endOffset: offset + 1 });
    }
    occurrences.push(spans);
  }
  return occurrences;
}

/** Returns the spans of the original words in `lines`, or null unless they occur exactly once. */
export function findErratumSpans(
  { range, originalText }: Erratum,
  lines: Parameters<typeof findWords>[0],
): WordSpan[] | null {
  const [spans, ...others] = findWords(
    lines.filter((line) => containsPosition(range, line)),
    originalText,
  );
  return spans && others.length === 0 ? spans : null;
}

/** `Erratum 22:13` */
export function formatErratumLabel({ range }: Erratum): string {
  return t('testimony.erratum.label', { citation: formatCitation(range) });
}

/** `“twelve hundred” should read “two hundred” (reason: misspoke)` */
export function formatCorrection({ originalText, correctedText, reason }: Erratum): string {
  const change =
    correctedText === ''
      ? t('testimony.erratum.deletion', { originalText })
      : t('testimony.erratum.replacement', { originalText, correctedText });
  return reason === null ? change : t('testimony.erratum.withReason', { change, reason });
}

/** The text below a quotation. Its brackets distinguish it from the reporter's words in plain text. */
export function formatErratum(erratum: Erratum): string {
  return `[${formatErratumLabel(erratum)}: ${formatCorrection(erratum)}]`;
}

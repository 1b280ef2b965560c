import { uniq } from 'es-toolkit';
import type { TextSpan } from '@/data/core/transcriptText';
import { findTestimonyMarkEnd, type LineTag } from '@/data/exchanges/lineTags';

/** A run of characters that share one style. */
export interface TextSegment<Span> {
  text: string;
  /** `margin` is the indentation and the gap after `Q.`. Highlights and underlines cover `body`. */
  part: 'margin' | 'speakerLetter' | 'body';
  /** The spans that cover the segment. */
  spans: Span[];
}

function findTextOffset(text: string, fromOffset: number): number {
  return text.length - text.slice(fromOffset).trimStart().length;
}

function collapseLayout(segmentText: string, precedingText: string): string {
  const text = segmentText.replace(/[^\S\n]+/g, ' ').replaceAll('\n ', '\n');
  return /(?:^|\s)$/.test(precedingText) ? text.replace(/^ /, '') : text;
}

/**
 * Splits `text` at every change of style. Unless `keepsLayout` is set, the segments have no
 * indentation and no runs of spaces; the offsets of `spans` always refer to `text`.
 */
export function splitLineText<Span extends TextSpan>(
  text: string,
  spans: readonly Span[],
  keepsLayout: boolean,
  tag?: LineTag,
): TextSegment<Span>[] {
  const indentEnd = findTextOffset(text, 0);
  const markEnd = findTestimonyMarkEnd(text, tag);
  const letterEnd = /^[QA][.:]?$/.test(text.slice(indentEnd, markEnd)) ? markEnd : indentEnd;
  const bodyStart = findTextOffset(text, letterEnd);
  const spanOffsets = spans.flatMap((span) => [span.startOffset, span.endOffset]);
  const offsets = uniq([0, indentEnd, letterEnd, bodyStart, ...spanOffsets]).sort(
    (first, second) => first - second,
  );

  const segments: TextSegment<Span>[] = [];
  offsets.forEach((offset, index) => {
    const sourceText = text.slice(offset, offsets[index + 1]);
    const precedingText = segments.at(-1)?.text ?? '';
    const segmentText = keepsLayout ? sourceText : collapseLayout(sourceText, precedingText);
    if (segmentText === '') return;
    const isLetter = offset >= indentEnd && offset < letterEnd;
    const leadingPart = isLetter ? 'speakerLetter' : 'margin';
    segments.push({
      text: segmentText,
      part: offset >= bodyStart ? 'body' : leadingPart,
      spans: spans.filter(
        ({ startOffset, endOffset }) => startOffset <= offset && offset < endOffset,
      ),
    });
  });
  return segments;
}

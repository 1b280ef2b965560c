import { uniq } from 'es-toolkit';
import { findSpeakerMark } from '@/data/core/speakers';
import type { TextSpan } from '@/data/core/transcriptText';

/** A run of characters that share one style. */
export interface TextSegment<Link, Match> {
  text: string;
  /** `margin` is the indentation and the gap after `Q.`. Highlights and underlines cover `body`. */
  part: 'margin' | 'speakerLetter' | 'body';
  link: Link | undefined;
  match: Match | undefined;
}

interface SplitOptions<Link, Match> {
  links: readonly Link[];
  matches: readonly Match[];
  /** False drops indentation and collapses runs of spaces, for a proportional font. */
  keepsLayout: boolean;
}

function findSpan<Span extends TextSpan>(spans: readonly Span[], offset: number): Span | undefined {
  return spans.find(({ startOffset, endOffset }) => startOffset <= offset && offset < endOffset);
}

function findTextOffset(text: string, fromOffset: number): number {
  return text.length - text.slice(fromOffset).trimStart().length;
}

function collapseLayout(segmentText: string, precedingText: string): string {
  const text = segmentText.replace(/[^\S\n]+/g, ' ').replaceAll('\n ', '\n');
  return /(?:^|\s)$/.test(precedingText) ? text.replace(/^ /, '') : text;
}

/** Splits a line at every change of style. The offsets of `links` and `matches` refer to `text`. */
export function splitLineText<Link extends TextSpan, Match extends TextSpan>(
  text: string,
  { links, matches, keepsLayout }: SplitOptions<Link, Match>,
): TextSegment<Link, Match>[] {
  const indentEnd = findTextOffset(text, 0);
  const markEnd = findSpeakerMark(text)?.endOffset ?? 0;
  const letterEnd = /^[QA][.:]?$/.test(text.slice(indentEnd, markEnd)) ? markEnd : indentEnd;
  const bodyStart = findTextOffset(text, letterEnd);
  const spanOffsets = [...links, ...matches].flatMap((span) => [span.startOffset, span.endOffset]);
  const offsets = uniq([0, indentEnd, letterEnd, bodyStart, ...spanOffsets]).sort(
    (first, second) => first - second,
  );

  const segments: TextSegment<Link, Match>[] = [];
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
      link: findSpan(links, offset),
      match: findSpan(matches, offset),
    });
  });
  return segments;
}

import type { LinePosition } from '@/data/ranges/lineRange';
import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import { getLineTag, type LineTag } from '@/data/exchanges/lineTags';
import { listPositionedLines, type StoredPage } from '@/data/repositories/transcriptTextRepository';
import { findExhibitMentions, type ExhibitMention } from '@/features/exhibits/findExhibitMentions';

/** The part of an exhibit mention that lies on one line. */
export interface LineMention {
  mention: ExhibitMention;
  startOffset: number;
  endOffset: number;
}

/** What a page's band shows. The rows of one page share one object. */
export interface PageHeading {
  /** Null for text without a page number. */
  page: number | null;
}

const UNNUMBERED_HEADING: PageHeading = { page: null };

interface RowFields {
  heading: PageHeading;
  /** Unique within a transcript, and rising in reading order. */
  key: number;
  /** The row's own line or, for a row without a number, the nearest numbered line. */
  position: LinePosition;
}

export interface LineRow extends RowFields {
  kind: 'line';
  text: string;
  tag: LineTag;
  timestamp: string | null;
  mentions: LineMention[];
}

export type ReaderRow =
  LineRow | (RowFields & { kind: 'band' }) | (RowFields & { kind: 'unnumberedText'; text: string });

// The keys of a page: textBefore, then the header at HEADER_OFFSET, the lines and textAfter.
const KEYS_PER_PAGE = 100_000_000;
const HEADER_OFFSET = KEYS_PER_PAGE / 2;

function getPageHeaderKey(page: number): number {
  return page * KEYS_PER_PAGE + HEADER_OFFSET;
}

export function getLineKey({ page, line }: LinePosition): number {
  return getPageHeaderKey(page) + line;
}

export function getPageOfKey(key: number): number {
  return Math.floor(key / KEYS_PER_PAGE);
}

/** Each line of text is a row, because the list estimates every row's height from its neighbors. */
function buildUnnumberedRows(
  text: string | null,
  firstKey: number,
  position: LinePosition,
): ReaderRow[] {
  if (text === null) return [];
  const fields = { position, heading: UNNUMBERED_HEADING };
  const textRows = text
    .split('\n')
    .filter((line, index, lines) => line.trim() !== '' || Boolean(lines[index - 1]?.trim()))
    .map((line, index): ReaderRow => {
      return { kind: 'unnumberedText', key: firstKey + 1 + index, text: line, ...fields };
    });
  return [{ kind: 'band', key: firstKey, ...fields }, ...textRows];
}

function findMentionsByLineKey(pages: readonly StoredPage[]): Map<number, LineMention[]> {
  const lines = listPositionedLines(pages);
  const mentionsByKey = new Map<number, LineMention[]>();
  for (const mention of findExhibitMentions(lines)) {
    for (const { startOffset, endOffset, ...position } of mention.spans) {
      const key = getLineKey(position);
      const lineMentions = mentionsByKey.get(key) ?? [];
      lineMentions.push({ mention, startOffset, endOffset });
      mentionsByKey.set(key, lineMentions);
    }
  }
  return mentionsByKey;
}

/** Builds the rows of consecutive pages. */
export function buildReaderRows(pages: readonly StoredPage[]): ReaderRow[] {
  const mentionsByKey = findMentionsByLineKey(pages);
  return pages.flatMap(({ page, lines, lineTags, textBefore, textAfter }): ReaderRow[] => {
    const headerKey = getPageHeaderKey(page);
    const heading = { page };
    const firstPosition = { page, line: lines[0]?.line ?? 1 };
    const lastPosition = { page, line: lines.at(-1)?.line ?? 1 };
    const lineRows = lines.map(({ line, text, timestamp }, index): LineRow => {
      const tag = getLineTag(lineTags, index);
      const key = headerKey + line;
      const mentions = mentionsByKey.get(key) ?? [];
      return {
        kind: 'line',
        key,
        position: { page, line },
        text,
        tag,
        timestamp,
        mentions,
        heading,
      };
    });
    return [
      ...buildUnnumberedRows(textBefore, page * KEYS_PER_PAGE, firstPosition),
      { kind: 'band', key: headerKey, position: firstPosition, heading },
      ...lineRows,
      ...buildUnnumberedRows(textAfter, headerKey + MAX_LINE_NUMBER + 1, lastPosition),
    ];
  });
}

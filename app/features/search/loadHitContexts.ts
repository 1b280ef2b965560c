import { chunk } from 'es-toolkit';
import { throwIfCancelled } from '@/data/core/errors';
import { compareLinePositions, containsPosition, type LinePosition } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import { getUnfoldedLength } from '@/data/core/searchText';
import type { TextSpan } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import {
  getPagesOfSpans,
  type PageSpan,
  type StoredPage,
} from '@/data/repositories/transcriptTextRepository';
import type { SearchHit } from './findHits';

const CONTEXT_LINE_COUNT = 2;
/** Limits the pages that are in memory at once. */
const HITS_PER_BATCH = 200;

export type MatchedText = LinePosition & TextSpan;

export interface ContextLine extends LinePosition {
  text: string;
  /** False for the lines before and after the hit. */
  isInHit: boolean;
  /** In order and without overlap. */
  matches: MatchedText[];
}

function getMatches(hit: SearchHit, page: number, line: number, text: string): MatchedText[] {
  const mergedSpans: MatchedText[] = [];
  const lineSpans = hit.spans
    .filter((span) => span.page === page && span.line === line)
    .sort((first, second) => first.startOffset - second.startOffset);
  for (const span of lineSpans) {
    const previous = mergedSpans.at(-1);
    if (previous && span.startOffset <= previous.endOffset) {
      previous.endOffset = Math.max(previous.endOffset, span.endOffset);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  const trimmedText = text.trimEnd();
  return mergedSpans.map(({ startOffset, endOffset }) => ({
    page,
    line,
    startOffset: getUnfoldedLength(trimmedText, startOffset + 1) - 1,
    endOffset: getUnfoldedLength(trimmedText, endOffset),
  }));
}

function selectContext(
  hit: SearchHit,
  pages: readonly StoredPage[],
  contextLineCount: number,
): ContextLine[] {
  const { start, end } = hit.range;
  const lines = pages.flatMap(({ page, lines: pageLines }) =>
    pageLines.map(({ line, text }) => ({ page, line, text })),
  );
  const firstIndex = lines.findIndex((line) => compareLinePositions(line, start) >= 0);
  if (firstIndex < 0) return [];
  let endIndex = firstIndex;
  while (
    endIndex < lines.length &&
    compareLinePositions(lines[endIndex] as LinePosition, end) <= 0
  ) {
    endIndex += 1;
  }
  return lines
    .slice(Math.max(0, firstIndex - contextLineCount), endIndex + contextLineCount)
    .map(({ page, line, text }) => {
      const isInHit = containsPosition(hit.range, { page, line });
      return {
        page,
        line,
        text,
        isInHit,
        matches: isInHit ? getMatches(hit, page, line, text) : [],
      };
    });
}

/** Returns the pages of each hit. Consecutive hits on the same pages share one read. */
async function getPagesOfHits(
  sql: SqlReader,
  hits: readonly SearchHit[],
  marginPageCount: number,
): Promise<StoredPage[][]> {
  const spans: PageSpan[] = [];
  const spanIndexes = hits.map(({ transcriptId, range: { start, end } }) => {
    const previous = spans.at(-1);
    const isRepeated =
      previous?.transcriptId === transcriptId &&
      previous.firstPage === start.page &&
      previous.lastPage === end.page;
    if (!isRepeated) spans.push({ transcriptId, firstPage: start.page, lastPage: end.page });
    return spans.length - 1;
  });
  const pagesOfSpans = await getPagesOfSpans(sql, spans, marginPageCount);
  return spanIndexes.map((spanIndex) => pagesOfSpans[spanIndex] ?? []);
}

/** Returns the lines of each hit and CONTEXT_LINE_COUNT more on each side. It does not yield. */
export async function loadHitContexts(
  { database }: { database: SqlReader },
  hits: readonly SearchHit[],
  signal?: AbortSignal,
): Promise<ContextLine[][]> {
  throwIfCancelled(signal);
  const contextByHit = new Map<SearchHit, ContextLine[]>();
  let pendingHits = hits;
  // The first pass reads only each hit's own pages, which suffices for most. A page can have just
  // one line, so the second pass adds CONTEXT_LINE_COUNT pages on each side.
  for (const marginPageCount of [0, CONTEXT_LINE_COUNT]) {
    const pagesOfHits = await getPagesOfHits(database, pendingHits, marginPageCount);
    pendingHits = pendingHits.filter((hit, index) => {
      const context = selectContext(hit, pagesOfHits[index] ?? [], CONTEXT_LINE_COUNT);
      contextByHit.set(hit, context);
      return context.filter((line) => !line.isInHit).length < 2 * CONTEXT_LINE_COUNT;
    });
  }
  return hits.map((hit) => contextByHit.get(hit) ?? []);
}

/** Returns the matched characters of each hit, as offsets into the printed lines. */
export async function loadMatchedText(
  { database }: DataContext,
  hits: readonly SearchHit[],
  signal: AbortSignal,
): Promise<MatchedText[][]> {
  const yieldIfDue = createYieldPoint(signal);
  const matchesOfHits: MatchedText[][] = [];
  for (const batch of chunk(hits, HITS_PER_BATCH)) {
    const pagesOfHits = await getPagesOfHits(database, batch, 0);
    for (const [index, hit] of batch.entries()) {
      const lines = selectContext(hit, pagesOfHits[index] ?? [], 0);
      matchesOfHits.push(lines.flatMap((line) => line.matches));
      await yieldIfDue();
    }
  }
  return matchesOfHits;
}

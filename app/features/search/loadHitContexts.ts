import { chunk } from 'es-toolkit';
import { throwIfCancelled } from '@/data/core/errors';
import { findLineSpan, type LinePosition } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import { getLineTag, type LineTag } from '@/data/exchanges/lineTags';
import type { TextSpan } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import {
  getPagesOfSpans,
  type PageSpan,
  type StoredPage,
  type TaggedLine,
} from '@/data/repositories/transcriptTextRepository';
import type { SearchHit } from './findHits';
import { findMarkedSpans, foldLines } from './findMatches';
import type { ParsedQuery } from './parseQuery';

const CONTEXT_LINE_COUNT = 2;
/** Limits the pages that are in memory at once. */
const HITS_PER_BATCH = 200;

export type MatchedText = LinePosition & TextSpan;

export interface ContextLine extends LinePosition {
  text: string;
  tag: LineTag;
  /** False for the lines before and after the hit. */
  isInHit: boolean;
  /** In order and without overlap. */
  matches: MatchedText[];
}

/** Returns the characters to mark in each of `hitLines`, as offsets into its printed text. */
function findMatchedText(query: ParsedQuery, hitLines: readonly TaggedLine[]): MatchedText[][] {
  const source = foldLines(
    hitLines.map(({ page, line, text, tag: { role, startsTurn } }) => ({
      page,
      line,
      text: role === 'header' ? '' : text,
      role: role === 'question' || role === 'answer' ? role : 'other',
      startsPassage: false,
      startsTurn,
    })),
  );
  const printedTexts = hitLines.map(({ text }) => text);
  const spansOfLines = findMarkedSpans(source, printedTexts, query);
  return hitLines.map(({ page, line }, index) =>
    (spansOfLines[index] ?? []).map((span) => ({ page, line, ...span })),
  );
}

function selectContext(
  { range, query }: SearchHit,
  pages: readonly StoredPage[],
  contextLineCount: number,
): ContextLine[] {
  const lines = pages.flatMap(({ page, lines: pageLines, lineTags }) =>
    pageLines.map(({ line, text, timestamp }, index) => ({
      page,
      line,
      text,
      timestamp,
      tag: getLineTag(lineTags, index),
    })),
  );
  const { start: firstIndex, end: endIndex } = findLineSpan(lines, range);
  const matchesOfLines = findMatchedText(query, lines.slice(firstIndex, endIndex));
  const startIndex = Math.max(0, firstIndex - contextLineCount);
  return lines
    .slice(startIndex, endIndex + contextLineCount)
    .map(({ page, line, text, tag }, index) => {
      const matches = matchesOfLines[startIndex + index - firstIndex];
      return { page, line, text, tag, isInHit: matches !== undefined, matches: matches ?? [] };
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

import { uniqBy } from 'es-toolkit';
import { compareLinePositions, containsPosition } from '../../data/core/lineRange';
import { createYieldPoint } from '../../data/core/progress';
import { getUnfoldedLength } from '../../data/core/searchText';
import type { DataContext } from '../../data/dataContext';
import type { SqlReader } from '../../data/database/Database';
import {
  getPagesOfSpans,
  type PageSpan,
  type PositionedLine,
} from '../../data/repositories/transcriptTextRepository';
import type { FoldedSpan, SearchHit } from './findHits';

export const CONTEXT_LINE_COUNT = 2;

/** Offsets into a line's text; `endOffset` is exclusive. */
export interface TextSpan {
  startOffset: number;
  endOffset: number;
}

export interface ContextLine extends PositionedLine {
  /** False for the lines before and after the hit. */
  isInHit: boolean;
  /** The hit's matched characters, in order and without overlap. */
  matches: TextSpan[];
}

/** Converts the spans that lie on `line` to offsets into its printed text. */
export function getMatchesOfLine(spans: readonly FoldedSpan[], line: PositionedLine): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  const lineSpans = spans
    .filter((span) => compareLinePositions(span, line) === 0)
    .sort((first, second) => first.startOffset - second.startOffset);
  for (const { startOffset, endOffset } of lineSpans) {
    const previous = mergedSpans.at(-1);
    if (previous && startOffset <= previous.endOffset) {
      previous.endOffset = Math.max(previous.endOffset, endOffset);
    } else {
      mergedSpans.push({ startOffset, endOffset });
    }
  }
  const text = line.text.trimEnd();
  return mergedSpans.map(({ startOffset, endOffset }) => ({
    startOffset: getUnfoldedLength(text, startOffset + 1) - 1,
    endOffset: getUnfoldedLength(text, endOffset),
  }));
}

function getPageSpan({ transcriptId, range }: SearchHit): PageSpan {
  return { transcriptId, firstPage: range.start.page, lastPage: range.end.page };
}

function getSpanKey({ transcriptId, firstPage, lastPage }: PageSpan): string {
  return `${transcriptId} ${firstPage} ${lastPage}`;
}

function selectContext(hit: SearchHit, lines: readonly PositionedLine[]): ContextLine[] {
  const firstIndex = lines.findIndex((line) => compareLinePositions(line, hit.range.start) >= 0);
  const lastIndex = lines.findLastIndex((line) => compareLinePositions(line, hit.range.end) <= 0);
  return lines
    .slice(Math.max(0, firstIndex - CONTEXT_LINE_COUNT), lastIndex + CONTEXT_LINE_COUNT + 1)
    .map((line) => {
      const isInHit = containsPosition(hit.range, line);
      const matches = isInHit ? getMatchesOfLine(hit.spans, line) : [];
      const { page, text, timestamp } = line;
      return { page, line: line.line, text, timestamp, isInHit, matches };
    });
}

async function readContexts(
  sql: SqlReader,
  hits: readonly SearchHit[],
  marginPageCount: number,
  yieldIfDue: () => Promise<void>,
): Promise<Map<SearchHit, ContextLine[]>> {
  const spans = uniqBy(hits.map(getPageSpan), getSpanKey);
  const pagesOfSpans = await getPagesOfSpans(sql, spans, marginPageCount);
  const pagesByKey = new Map(spans.map((span, index) => [getSpanKey(span), pagesOfSpans[index]]));
  const contextByHit = new Map<SearchHit, ContextLine[]>();
  for (const hit of hits) {
    const lines = (pagesByKey.get(getSpanKey(getPageSpan(hit))) ?? []).flatMap(({ page, lines }) =>
      lines.map(({ line, text, timestamp }) => ({ page, line, text, timestamp })),
    );
    contextByHit.set(hit, selectContext(hit, lines));
    await yieldIfDue();
  }
  return contextByHit;
}

function isComplete(context: readonly ContextLine[] = []): boolean {
  return context.filter((line) => !line.isInHit).length === 2 * CONTEXT_LINE_COUNT;
}

/** Returns the lines of each hit with two more on each side, across page breaks too. */
export async function loadHitContexts(
  { database }: DataContext,
  hits: readonly SearchHit[],
  signal?: AbortSignal,
): Promise<ContextLine[][]> {
  const yieldIfDue = createYieldPoint(signal);
  // Most hits have their context on their own page. A page can hold as little as one line.
  const contexts = await readContexts(database, hits, 0, yieldIfDue);
  const edgeHits = hits.filter((hit) => !isComplete(contexts.get(hit)));
  const edgeContexts = await readContexts(database, edgeHits, CONTEXT_LINE_COUNT, yieldIfDue);
  return hits.map((hit) => edgeContexts.get(hit) ?? contexts.get(hit) ?? []);
}

import { groupBy, uniq } from 'es-toolkit';
import type { Scope, Transcript } from '@/data/core/entities';
import type { Outline } from '@/data/core/outline';
import { createYieldPoint } from '@/data/core/progress';
import { getScopeRanges, isRangeInScope } from '@/data/core/scope';
import { isTokenCharacter } from '@/data/core/searchText';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { TextSpan } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange, type LineRange } from '@/data/ranges/lineRange';
import { getLineNumbers } from '@/data/ranges/pageNumbering';
import { listNotes, type Note } from '@/data/repositories/noteRepository';
import {
  listOutlineCitations,
  listOutlineItems,
  listOutlines,
} from '@/data/repositories/outlineRepository';
import { listUncitedPages } from '@/data/repositories/searchQueryRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { acceptsAllWords, buildAllWordsQuery, MAX_HIT_COUNT_FOR_ALL_WORDS } from './allWords';
import { findHits } from './findHits';
import { findMarkedSpans, foldLines, type SearchText } from './findMatches';
import { parseQuery, type ParsedQuery, type SearchRequest } from './parseQuery';

/** Bounds the time spent on excerpts. These groups are listed below the hits in testimony. */
const MAX_RESULT_COUNT = 200;
const LEADING_NUMBER = /^\s*(\d{1,2})(?:\s+|$)/;

/** Text that belongs to a range of a transcript without being its testimony. */
interface AttachedText {
  transcriptId: string;
  range: LineRange;
  text: string;
}

/** Pages without a citation. `range` is the numbered line next to them. */
export interface UncitedText extends AttachedText {
  side: 'before' | 'after';
}

/** The text of an item or, without `itemId`, the title of an outline. */
export interface OutlineText {
  outline: Outline;
  itemId?: string;
  text: string;
}

export interface TextMatch<Source> {
  source: Source;
  /** All of a note, or the matching rows of uncited pages with one more on each side. */
  excerpt: string;
  /** Offsets into `excerpt`. */
  matches: TextSpan[];
}

export interface TextSearchResult<Source> {
  results: TextMatch<Source>[];
  isCapped: boolean;
}

interface FoldedSource<Source> {
  source: Source;
  rows: string[];
  searchText: SearchText;
}

function foldRows(rows: readonly string[]): SearchText {
  return foldLines(
    rows.map((text, index) => ({
      page: 0,
      line: index,
      text,
      role: 'other',
      startsTurn: false,
      startsPassage: index === 0 || findSpeakerMark(text)?.role === 'question',
    })),
  );
}

/** Removes blank rows, and the line numbers of testimony whose page number is unknown. */
function listUncitedRows(text: string): string[] {
  const rows = text.split('\n').filter((row) => row.trim() !== '');
  const numbers = rows.map((row) => Number(LEADING_NUMBER.exec(row)?.[1]));
  return rows.map((row, index) => {
    const number = numbers[index] as number;
    const isLineNumber = numbers[index - 1] === number - 1 || numbers[index + 1] === number + 1;
    return (isLineNumber ? row.replace(LEADING_NUMBER, '') : row).trim();
  });
}

function findTokensWithPrefix(foldedText: string, prefix: string): string[] {
  const tokens: string[] = [];
  let offset = foldedText.indexOf(prefix);
  for (; offset >= 0; offset = foldedText.indexOf(prefix, offset + 1)) {
    if (isTokenCharacter(foldedText, offset - 1)) continue;
    let endOffset = offset + prefix.length;
    while (isTokenCharacter(foldedText, endOffset)) endOffset += 1;
    tokens.push(foldedText.slice(offset, endOffset));
  }
  return uniq(tokens);
}

function createMatch<Source>(
  { source, rows }: FoldedSource<Source>,
  { start, end }: LineRange,
  query: ParsedQuery,
): TextMatch<Source> {
  const excerptRows = rows.slice(Math.max(0, start.line - 1), end.line + 2);
  const spansOfRows = findMarkedSpans(foldRows(excerptRows), excerptRows, query);
  let rowOffset = 0;
  const matches = excerptRows.flatMap((row, index) => {
    const offset = rowOffset;
    rowOffset += row.length + 1;
    return (spansOfRows[index] ?? []).map(({ startOffset, endOffset }) => ({
      startOffset: offset + startOffset,
      endOffset: offset + endOffset,
    }));
  });
  return { source, excerpt: excerptRows.join(' '), matches };
}

/** Searches `sources` by the rules of testimony: exact matches, then all the words if those are few. */
async function searchTexts<Source extends { text: string }>(
  sources: readonly Source[],
  splitIntoRows: (text: string) => string[],
  request: SearchRequest,
): Promise<TextSearchResult<Source>> {
  const yieldIfDue = createYieldPoint();
  const results: TextMatch<Source>[] = [];
  const foldedSources: FoldedSource<Source>[] = [];
  for (const source of sources) {
    const rows = splitIntoRows(source.text);
    foldedSources.push({ source, rows, searchText: foldRows(rows) });
    await yieldIfDue();
  }

  async function addResults(query: ParsedQuery | null): Promise<void> {
    const matchedSources = new Set(results.map(({ source }) => source));
    for (const item of foldedSources) {
      if (!query || matchedSources.has(item.source)) continue;
      const { searchText } = item;
      for (const hit of findHits('', searchText, searchText.text.length, query)) {
        if (results.length > MAX_RESULT_COUNT) return;
        results.push(createMatch(item, hit.range, query));
      }
      await yieldIfDue();
    }
  }

  await addResults(parseQuery(request));
  if (results.length <= MAX_HIT_COUNT_FOR_ALL_WORDS && acceptsAllWords(request)) {
    const allText = foldedSources.map(({ searchText }) => searchText.text).join(' ');
    await addResults(
      await buildAllWordsQuery(request, async (prefix) => findTokensWithPrefix(allText, prefix)),
    );
  }
  return {
    results: results.slice(0, MAX_RESULT_COUNT),
    isCapped: results.length > MAX_RESULT_COUNT,
  };
}

/** Returns the `sources` that lie in `scope`, in the order of `transcripts`. */
function selectInScope<Source extends Omit<AttachedText, 'text'>>(
  sources: readonly Source[],
  transcripts: readonly Transcript[],
  scope: Scope,
): Source[] {
  const sourcesById = groupBy(sources, ({ transcriptId }) => transcriptId);
  return transcripts.flatMap((transcript) => {
    const scopeRanges = getScopeRanges(transcript, scope);
    return (sourcesById[transcript.id] ?? []).filter(({ range }) =>
      isRangeInScope(scopeRanges, range),
    );
  });
}

/** Lists the case's outline texts or, in a narrower scope, the items that cite testimony in it. */
async function listOutlineTexts(
  sql: SqlReader,
  caseId: string,
  transcripts: readonly Transcript[],
  scope: Scope,
): Promise<OutlineText[]> {
  const itemsByOutlineId = groupBy(
    await listOutlineItems(sql, { caseId }),
    (item) => item.outlineId,
  );
  const texts = (await listOutlines(sql, caseId)).flatMap((outline) => [
    { outline, text: outline.title },
    ...(itemsByOutlineId[outline.id] ?? []).map(({ id, text }) => ({ outline, itemId: id, text })),
  ]);
  if (scope.kind === 'case') return texts;
  const passages = (await listOutlineCitations(sql, { caseId })).flatMap(
    ({ itemId, transcriptId, range }) =>
      transcriptId && range ? { itemId, transcriptId, range } : [],
  );
  const itemIds = new Set(selectInScope(passages, transcripts, scope).map(({ itemId }) => itemId));
  return texts.filter((text) => 'itemId' in text && itemIds.has(text.itemId));
}

/** Searches the team's notes and outlines. A search of questions or answers alone finds none. */
export async function searchNotes(
  sql: SqlReader,
  caseId: string,
  scope: Scope,
  request: SearchRequest,
): Promise<TextSearchResult<Note | OutlineText>> {
  if (request.role) return { results: [], isCapped: false };
  const transcripts = await listTranscripts(sql, caseId);
  const notes = selectInScope(await listNotes(sql, caseId), transcripts, scope);
  const outlineTexts = await listOutlineTexts(sql, caseId, transcripts, scope);
  return searchTexts([...notes, ...outlineTexts], (text) => [text], request);
}

export async function searchUncitedPages(
  sql: SqlReader,
  caseId: string,
  scope: Scope,
  request: SearchRequest,
): Promise<TextSearchResult<UncitedText>> {
  if (request.role) return { results: [], isCapped: false };
  const texts = (await listUncitedPages(sql, caseId)).flatMap((row) => {
    const { transcriptId, page } = row;
    const lines = getLineNumbers(row);
    return (['before', 'after'] as const).flatMap((side) => {
      const text = side === 'before' ? row.textBefore : row.textAfter;
      const range = createLineRange({ page, line: lines.at(side === 'before' ? 0 : -1) ?? 1 });
      return text === null ? [] : [{ transcriptId, range, text, side }];
    });
  });
  const transcripts = await listTranscripts(sql, caseId);
  return searchTexts(selectInScope(texts, transcripts, scope), listUncitedRows, request);
}

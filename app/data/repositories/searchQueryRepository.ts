import { uniq } from 'es-toolkit';
import type { SearchChunk } from '@/data/core/searchChunks';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import type { SqlReader } from '@/data/database/Database';
import { getSearchTables } from '@/data/migrations/001-initial/transcriptTextSchema';
import { ROWID_RANGE } from './searchIndexRepository';

export interface StoredChunk extends SearchChunk {
  id: number;
}

/** A token of a query. On an open side, the token in the transcript can have more characters. */
export interface TokenPattern {
  token: string;
  isStartOpen: boolean;
  isEndOpen: boolean;
}

/** Every group is required, and any one token satisfies its group. */
export type TokenGroups = readonly (readonly string[])[];

/** Any one of its token groups satisfies a requirement. */
export type TokenRequirement = readonly TokenGroups[];

/** Any one of its texts satisfies a condition. */
export type ChunkCondition = readonly string[];

const TRIGRAM_LENGTH = 3;

// Tokens hold only letters and digits, so they need no escaping in a MATCH or GLOB pattern.
function toMatchExpression(groups: TokenGroups): string {
  return groups.map((tokens) => `("${tokens.join('" OR "')}")`).join(' AND ');
}

// GLOB finds a substring up to twice as fast as instr.
function toGlobPattern(text: string): string {
  return `*${text.replace(/[*?[]/g, '[$&]')}*`;
}

// One JSON value crosses from native code much faster than a row for each item.
async function selectJson<Value>(
  sql: SqlReader,
  source: string,
  parameters: (string | number)[],
): Promise<Value> {
  const row = await sql.getFirst<{ json: string }>(source, parameters);
  return JSON.parse(row?.json ?? 'null') as Value;
}

/** Returns the key of each transcript of a case, by id. */
export function getTranscriptKeys(sql: SqlReader, caseId: string): Promise<Record<string, number>> {
  const source = 'SELECT json_group_object(id, key) AS json FROM transcripts WHERE case_id = ?';
  return selectJson(sql, source, [caseId]);
}

/** Returns up to `limit` tokens of a case that fit a pattern with at least one open side. */
export function findTokens(
  sql: SqlReader,
  caseId: string,
  { token, isStartOpen, isEndOpen }: TokenPattern,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<string[]> {
  const { tokens, tokenIndex } = getSearchTables(caseId);
  const selectTokens = (clauses: string, parameters: string[]): Promise<string[]> =>
    selectJson(
      sql,
      `SELECT json_group_array(token) AS json
       FROM (SELECT known.token FROM ${clauses} LIMIT CAST(? AS INTEGER))`,
      [...parameters, limit],
    );

  if (!isStartOpen) {
    return selectTokens(`${tokens} known WHERE token BETWEEN ? AND ?`, [
      token,
      `${token}\u{10FFFF}`,
    ]);
  }
  const globPattern = isEndOpen ? `*${token}*` : `*${token}`;
  const characters = [...token];
  if (characters.length < TRIGRAM_LENGTH) {
    return selectTokens(`${tokens} known WHERE token GLOB ?`, [globPattern]);
  }
  const trigrams = characters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_, index) => characters.slice(index, index + TRIGRAM_LENGTH).join(''));
  return selectTokens(
    `${tokenIndex} CROSS JOIN ${tokens} known ON known.id = ${tokenIndex}.rowid
     WHERE ${tokenIndex} MATCH ? AND known.token GLOB ?`,
    [toMatchExpression(uniq(trigrams).map((trigram) => [trigram])), globPattern],
  );
}

/** Returns the ids in `idRange` of the chunks that satisfy `requirements`, in ascending order. */
export function findChunkIds(
  sql: SqlReader,
  caseId: string,
  requirements: readonly TokenRequirement[],
  idRange: [number, number],
): Promise<number[]> {
  const { chunkIndex } = getSearchTables(caseId);
  const expression = requirements
    .map((alternatives) => `((${alternatives.map(toMatchExpression).join(') OR (')}))`)
    .join(' AND ');
  return selectJson(
    sql,
    `SELECT json_group_array(rowid) AS json FROM ${chunkIndex}
     WHERE ${chunkIndex} MATCH ? AND ${ROWID_RANGE}`,
    [expression, ...idRange],
  );
}

/** Returns the highest chunk id in `idRange`, or null if there is none. */
export async function findLastChunkId(
  sql: SqlReader,
  caseId: string,
  idRange: [number, number],
): Promise<number | null> {
  const row = await sql.getFirst<{ id: number | null }>(
    `SELECT max(id) AS id FROM ${getSearchTables(caseId).chunks} WHERE ${ROWID_RANGE}`,
    idRange,
  );
  return row?.id ?? null;
}

/** Returns the text of each chunk of `ids`, or an empty string for one that has been deleted. */
export async function getChunkTexts(
  sql: SqlReader,
  caseId: string,
  ids: readonly number[],
): Promise<string[]> {
  // Folded text has no line feed.
  const row = await sql.getFirst<{ texts: string | null }>(
    `SELECT group_concat(coalesce(text, ''), char(10)) AS texts
     FROM json_each(?) request
     LEFT JOIN ${getSearchTables(caseId).chunks} chunk ON chunk.id = request.value`,
    [JSON.stringify(ids)],
  );
  return row?.texts?.split('\n') ?? [];
}

/**
 * Returns the chunks among `ids`, in that order, for which each condition is met in the chunk itself
 * or in one of the `lookaheadCount` chunks after it.
 */
export function getChunks(
  sql: SqlReader,
  caseId: string,
  ids: readonly number[],
  conditions: readonly ChunkCondition[] = [],
  lookaheadCount = 0,
): Promise<StoredChunk[]> {
  const { chunks } = getSearchTables(caseId);
  const clauses = conditions.map((texts) => {
    const buildTest = (alias: string): string =>
      `(${texts.map(() => `${alias}.text GLOB ?`).join(' OR ')})`;
    return lookaheadCount === 0
      ? `AND ${buildTest('chunk')}`
      : `AND EXISTS (SELECT 1 FROM ${chunks} nearby WHERE ${buildTest('nearby')}
           AND nearby.id BETWEEN chunk.id AND chunk.id + ${lookaheadCount})`;
  });
  // CROSS JOIN fixes the order of the loops, and with it the order of the rows.
  return sql.getAll(
    `SELECT chunk.id, own_length AS ownLength, line_map AS lineMap, text
     FROM json_each(?) request CROSS JOIN ${chunks} chunk
     WHERE chunk.id = request.value ${clauses.join(' ')}`,
    [JSON.stringify(ids), ...conditions.flat().map(toGlobPattern)],
  );
}

type UncitedPage = PageNumbering &
  Pick<TranscriptPage, 'textBefore' | 'textAfter'> & { transcriptId: string };

/** Lists the pages of a case that have text without a citation before or after them. */
export function listUncitedPages(sql: SqlReader, caseId: string): Promise<UncitedPage[]> {
  return sql.getAll(
    `SELECT transcripts.id AS transcriptId, page, line_mask AS lineMask,
       text_before AS textBefore, text_after AS textAfter
     FROM transcripts CROSS JOIN transcript_pages INDEXED BY pages_with_uncited_text
     WHERE case_id = ? AND transcript_key = transcripts.key
       AND (text_before IS NOT NULL OR text_after IS NOT NULL)
     ORDER BY page`,
    [caseId],
  );
}

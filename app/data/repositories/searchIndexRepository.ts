import { splitIntoChunks } from '@/data/core/searchChunks';
import type { TaggedPage } from '@/data/exchanges/tagLines';
import type { SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import {
  getSearchSchema,
  getSearchTables,
  type SearchTables,
} from '@/data/migrations/001-initial/transcriptTextSchema';

/** A chunk's id is its transcript's key times this, plus its index in the transcript. */
export const CHUNK_ID_STRIDE = 2 ** 20;

// FTS5 cannot seek by a rowid that is bound as REAL.
export const ROWID_RANGE = 'rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)';

// A scratch index lists a text's distinct tokens several times faster than JavaScript without a JIT.
// The case's own index cannot serve, because reading its terms takes longer as the case grows.
const TOKENIZER_SCHEMA = `
CREATE VIRTUAL TABLE IF NOT EXISTS temp.tokenizer
  USING fts5 (text, content = '', columnsize = 0, detail = none, tokenize = 'ascii');
CREATE VIRTUAL TABLE IF NOT EXISTS temp.tokenizer_terms USING fts5vocab (tokenizer, row);`;

export interface TranscriptLocator {
  caseId: string;
  transcriptKey: number;
}

export function getChunkIdRange(firstKey: number, lastKey = firstKey): [number, number] {
  return [firstKey * CHUNK_ID_STRIDE, (lastKey + 1) * CHUNK_ID_STRIDE - 1];
}

/** Adds the tokens of the chunks in `idRange` to the vocabulary. */
async function addTokens(
  transaction: SqlTransaction,
  { chunks, tokens, tokenIndex }: SearchTables,
  idRange: [number, number],
): Promise<void> {
  await transaction.execute(TOKENIZER_SCHEMA);
  await transaction.run(
    `INSERT INTO temp.tokenizer (rowid, text)
     SELECT 1, group_concat(text, ' ') FROM ${chunks} WHERE ${ROWID_RANGE}`,
    idRange,
  );
  const { changes: newTokenCount } = await transaction.run(
    `INSERT OR IGNORE INTO ${tokens} (token) SELECT term FROM temp.tokenizer_terms`,
  );
  await transaction.execute("INSERT INTO temp.tokenizer (tokenizer) VALUES ('delete-all')");
  // Tokens are never deleted, so the new ones have the highest ids.
  await transaction.run(
    `INSERT INTO ${tokenIndex} (rowid, token)
     SELECT id, token FROM ${tokens} WHERE id > (SELECT max(id) FROM ${tokens}) - ?`,
    [newTokenCount],
  );
}

export async function indexTranscript(
  transaction: SqlTransaction,
  { caseId, transcriptKey }: TranscriptLocator,
  pages: readonly TaggedPage[],
): Promise<void> {
  const tables = getSearchTables(caseId);
  const chunks = await splitIntoChunks(pages);
  await transaction.execute(getSearchSchema(tables));

  const idRange = getChunkIdRange(transcriptKey);
  await insertRows(transaction, tables.chunks, [...chunks.entries()], ([index, chunk]) => ({
    id: idRange[0] + index,
    own_length: chunk.ownLength,
    line_map: chunk.lineMap,
    text: chunk.text,
  }));
  await transaction.run(
    `INSERT INTO ${tables.chunkIndex} (rowid, text)
     SELECT chunk.id, chunk.text || ' ' || extra.value
     FROM json_each(?) extra CROSS JOIN ${tables.chunks} chunk
     WHERE chunk.id = CAST(? AS INTEGER) + extra.key`,
    [JSON.stringify(chunks.map(({ extraTokens }) => extraTokens)), idRange[0]],
  );
  await addTokens(transaction, tables, idRange);
}

export async function deleteTranscriptIndex(
  transaction: SqlTransaction,
  { caseId, transcriptKey }: TranscriptLocator,
): Promise<void> {
  const tables = getSearchTables(caseId);
  const idRange = getChunkIdRange(transcriptKey);
  await transaction.run(`DELETE FROM ${tables.chunkIndex} WHERE ${ROWID_RANGE}`, idRange);
  await transaction.run(`DELETE FROM ${tables.chunks} WHERE ${ROWID_RANGE}`, idRange);
}

export async function deleteCaseIndex(
  transaction: SqlTransaction,
  caseId: string,
  transcriptKeys: readonly number[],
): Promise<void> {
  const tables = getSearchTables(caseId);
  // A device keeps each statement's journal in memory, so the largest table is emptied in steps.
  for (const transcriptKey of transcriptKeys) {
    await transaction.run(
      `DELETE FROM ${tables.chunks} WHERE ${ROWID_RANGE}`,
      getChunkIdRange(transcriptKey),
    );
  }
  for (const table of Object.values(tables)) {
    await transaction.execute(`DROP TABLE IF EXISTS ${table}`);
  }
}

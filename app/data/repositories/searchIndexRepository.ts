import { chunk as splitIntoBatches } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import { listTokens, splitIntoChunks, type SearchChunk } from '@/data/core/searchChunks';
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

const CHUNKS_PER_TOKEN_BATCH = 250;

export interface TranscriptLocator {
  caseId: string;
  transcriptKey: number;
}

export function getChunkIdRange(firstKey: number, lastKey = firstKey): [number, number] {
  return [firstKey * CHUNK_ID_STRIDE, (lastKey + 1) * CHUNK_ID_STRIDE - 1];
}

async function addTokens(
  transaction: SqlTransaction,
  { tokens, tokenIndex }: SearchTables,
  chunks: readonly SearchChunk[],
): Promise<void> {
  const yieldIfDue = createYieldPoint();
  let newTokenCount = 0;
  for (const batch of splitIntoBatches(chunks, CHUNKS_PER_TOKEN_BATCH)) {
    const { changes } = await transaction.run(
      `INSERT OR IGNORE INTO ${tokens} (token) SELECT value FROM json_each(?)`,
      [JSON.stringify(listTokens(batch))],
    );
    newTokenCount += changes;
    await yieldIfDue();
  }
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
     SELECT id, text FROM ${tables.chunks} WHERE ${ROWID_RANGE}`,
    idRange,
  );
  await addTokens(transaction, tables, chunks);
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

import { combineDesignations } from '@/data/core/combineDesignations';
import type { Ruling } from '@/data/core/entities';
import type { SqlTransaction } from '@/data/database/Database';
import { RANGE_ORDER, toLineRange, type RangeColumns } from '@/data/repositories/rangeColumns';

interface Version1Row extends RangeColumns {
  id: string;
  transcript_id: string;
  issue_code_id: string;
  note: string | null;
  flagged: number;
  objections: string;
  response: string | null;
  ruling: Ruling | null;
  counter_to_id: string | null;
}

const KEY_COLUMNS = `transcript_id, issue_code_id, ${RANGE_ORDER}`;

const SELECT_AFFECTED_ROWS = `
  SELECT * FROM (SELECT rowid AS row_id, *, count(*) OVER (PARTITION BY ${KEY_COLUMNS}) AS copy_count FROM designations)
  WHERE copy_count > 1 OR counter_to_id IS NOT NULL ORDER BY row_id`;

const COUNTER_LINK_SCHEMA = `
DROP INDEX designations_by_counter;
ALTER TABLE designations DROP COLUMN counter_to_id;

CREATE TABLE counter_links (
  counter_id TEXT NOT NULL REFERENCES designations (id) ON DELETE CASCADE,
  answered_id TEXT NOT NULL REFERENCES designations (id) ON DELETE CASCADE,
  UNIQUE (counter_id, answered_id),
  CHECK (counter_id <> answered_id)
) STRICT;
CREATE INDEX counter_links_by_answered ON counter_links (answered_id);
`;

const UNIQUE_INDEX_SCHEMA = `
DROP INDEX designations_by_transcript;
CREATE UNIQUE INDEX designations_by_transcript ON designations (${KEY_COLUMNS});
`;

/**
 * Moves counter links to a table of their own, combines identical designations and forbids new
 * ones. It has its own SQL, because the repository's expects the columns of every later step.
 */
export async function makeDesignationsUnique(transaction: SqlTransaction): Promise<void> {
  const rows = await transaction.getAll<Version1Row>(SELECT_AFFECTED_ROWS);
  const survivors = combineDesignations(
    rows.map((row) => ({
      ...row,
      transcriptId: row.transcript_id,
      issueCodeId: row.issue_code_id,
      range: toLineRange(row),
      flagged: row.flagged === 1,
      objections: JSON.parse(row.objections) as string[],
      answeredIds: row.counter_to_id === null ? [] : [row.counter_to_id],
    })),
  );
  const survivorsJson = JSON.stringify(survivors);

  await transaction.execute(COUNTER_LINK_SCHEMA);
  await transaction.run(
    `DELETE FROM designations
     WHERE rowid NOT IN (SELECT min(rowid) FROM designations GROUP BY ${KEY_COLUMNS})`,
  );
  await transaction.run(
    `UPDATE designations SET note = value ->> 'note', flagged = value ->> 'flagged',
       objections = value ->> 'objections', response = value ->> 'response', ruling = value ->> 'ruling'
     FROM json_each(?) WHERE designations.id = value ->> 'id'`,
    [survivorsJson],
  );
  await transaction.run(
    `INSERT OR IGNORE INTO counter_links (counter_id, answered_id)
     SELECT counter.value ->> 'id', answered.value
     FROM json_each(?) counter, json_each(counter.value, '$.answeredIds') answered`,
    [survivorsJson],
  );
  await transaction.execute(UNIQUE_INDEX_SCHEMA);
}

import { uniqBy } from 'es-toolkit';
import type { Scope } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import type { SqlTransaction } from '@/data/database/Database';

const WITNESS_SCHEMA = `
ALTER TABLE cases ADD COLUMN case_number TEXT;
ALTER TABLE transcript_pages DROP COLUMN examiner;

CREATE TABLE witnesses (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  cited_name TEXT CHECK (cited_name <> ''),
  distinct_ids TEXT NOT NULL DEFAULT '[]' CHECK (json_type(distinct_ids) = 'array')
) STRICT;
CREATE INDEX witnesses_by_case ON witnesses (case_id);

ALTER TABLE transcripts ADD COLUMN witness_id TEXT REFERENCES witnesses (id) ON DELETE SET NULL;
CREATE INDEX transcripts_by_witness ON transcripts (witness_id);

CREATE TABLE examinations (
  id TEXT PRIMARY KEY,
  transcript_id TEXT NOT NULL REFERENCES transcripts (id) ON DELETE CASCADE,
  witness_id TEXT REFERENCES witnesses (id) ON DELETE SET NULL,
  kind TEXT NOT NULL
    CHECK (kind IN ('examination', 'direct', 'voirDire', 'cross', 'redirect', 'recross')),
  examiner TEXT,
  printed_name TEXT,
  is_corrected INTEGER NOT NULL CHECK (is_corrected IN (0, 1)),
  start_page INTEGER NOT NULL,
  start_line INTEGER NOT NULL,
  end_page INTEGER NOT NULL,
  end_line INTEGER NOT NULL,
  CHECK ((start_page, start_line) <= (end_page, end_line))
) STRICT;
CREATE INDEX examinations_by_transcript ON examinations (transcript_id);
CREATE INDEX examinations_by_witness ON examinations (witness_id);
`;

type Version1Transcript = Record<'id' | 'caseId' | 'deponent' | 'proceeding', string>;

function getGroupKey({ caseId, deponent }: Record<'caseId' | 'deponent', string>): string {
  return `${caseId} ${getWitnessKey(deponent)}`;
}

/**
 * Creates a witness for each deponent, and converts the witness scopes of saved reports from names
 * to ids. upgradeTranscripts reads the examinations afterwards.
 */
export async function addWitnesses(transaction: SqlTransaction): Promise<void> {
  await transaction.execute(WITNESS_SCHEMA);
  const transcripts = await transaction.getAll<Version1Transcript>(
    'SELECT id, case_id AS caseId, deponent, proceeding FROM transcripts ORDER BY key',
  );
  const depositions = transcripts.filter(({ proceeding }) => proceeding === 'deposition');
  const witnessIdByKey = new Map<string, string>();
  for (const deposition of uniqBy(depositions, getGroupKey)) {
    // A migration has no id generator, and the transcript's id is unique.
    const witnessId = `${deposition.id}-witness`;
    witnessIdByKey.set(getGroupKey(deposition), witnessId);
    await transaction.run('INSERT INTO witnesses (id, case_id, name) VALUES (?, ?, ?)', [
      witnessId,
      deposition.caseId,
      deposition.deponent,
    ]);
  }
  for (const deposition of depositions) {
    await transaction.run('UPDATE transcripts SET witness_id = ? WHERE id = ?', [
      witnessIdByKey.get(getGroupKey(deposition)) ?? null,
      deposition.id,
    ]);
  }

  const reports = await transaction.getAll<Record<'id' | 'caseId' | 'deponent', string>>(
    `SELECT id, case_id AS caseId, scope ->> 'deponent' AS deponent FROM reports
     WHERE scope ->> 'kind' = 'witness'`,
  );
  for (const report of reports) {
    const key = getGroupKey(report);
    const witnessId = witnessIdByKey.get(key);
    // Version 1 listed a trial day as a witness. A name whose transcripts are gone matches no id.
    const day = transcripts.find((transcript) => getGroupKey(transcript) === key);
    const scope: Scope =
      !witnessId && day
        ? { kind: 'transcript', transcriptId: day.id }
        : { kind: 'witness', witnessId: witnessId ?? '' };
    await transaction.run('UPDATE reports SET scope = ? WHERE id = ?', [
      JSON.stringify(scope),
      report.id,
    ]);
  }
}

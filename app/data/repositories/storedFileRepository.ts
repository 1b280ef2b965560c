import type { SqlReader } from '@/data/database/Database';

/** Lists the files that rows refer to, in one case or, without `caseId`, in all. */
export async function listReferencedFilePaths(
  sql: SqlReader,
  caseId: string | null = null,
): Promise<string[]> {
  const rows = await sql.getAll<{ file_path: string }>(
    `SELECT file_path FROM (
       SELECT case_id, file_path FROM transcripts
       UNION ALL SELECT case_id, versions.file_path FROM replaced_versions versions
         JOIN transcripts ON transcripts.id = transcript_id
       UNION ALL SELECT case_id, media.file_path FROM media_files media
         JOIN transcripts ON transcripts.id = transcript_id WHERE media.file_path IS NOT NULL
       UNION ALL SELECT case_id, file_path FROM exhibits
       UNION ALL SELECT case_id, file_path FROM reports
     ) WHERE case_id = coalesce(?, case_id)`,
    [caseId],
  );
  return rows.map((row) => row.file_path);
}

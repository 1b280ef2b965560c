import type { Transcript } from '@/data/core/entities';
import type { SearchHit } from '@/features/search/findHits';

export interface TranscriptRow {
  kind: 'transcript';
  transcript: Transcript;
  hitCount: number;
  rowIndex: number;
}

export type ResultRow =
  TranscriptRow | { kind: 'hit'; transcript: Transcript; hit: SearchHit; hitIndex: number };

/** Puts a heading before the hits of each transcript. */
export function buildResultRows(
  transcripts: readonly Transcript[],
  hits: readonly SearchHit[],
): { rows: ResultRow[]; transcriptRows: TranscriptRow[] } {
  const transcriptById = new Map(transcripts.map((transcript) => [transcript.id, transcript]));
  const rows: ResultRow[] = [];
  const transcriptRows: TranscriptRow[] = [];
  let heading: TranscriptRow | undefined;
  hits.forEach((hit, hitIndex) => {
    const transcript = transcriptById.get(hit.transcriptId) as Transcript;
    if (heading?.transcript !== transcript) {
      heading = { kind: 'transcript', transcript, hitCount: 0, rowIndex: rows.length };
      rows.push(heading);
      transcriptRows.push(heading);
    }
    heading.hitCount += 1;
    rows.push({ kind: 'hit', transcript, hit, hitIndex });
  });
  return { rows, transcriptRows };
}

import { groupBy } from 'es-toolkit';
import type { Exhibit, Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { t } from '@/i18n';
import {
  formatDateAndVolume,
  formatTranscriptLabel,
  groupByWitness,
} from '@/features/transcripts/transcriptLabels';

export interface CaseExhibits {
  exhibits: Exhibit[];
  transcripts: Transcript[];
}

export interface ExhibitGroup {
  key: string;
  title: string;
  detail?: string;
  exhibits: Exhibit[];
}

export async function loadCaseExhibits(sql: SqlReader, caseId: string): Promise<CaseExhibits> {
  return {
    exhibits: await listExhibits(sql, caseId),
    transcripts: await listTranscripts(sql, caseId),
  };
}

/** Returns the case-wide exhibits and then each transcript's, by witness. A group can be empty. */
export function groupExhibits({ exhibits, transcripts }: CaseExhibits): ExhibitGroup[] {
  const exhibitsByOwner = groupBy(exhibits, ({ transcriptId }) => transcriptId ?? 'case');
  const transcriptGroups = groupByWitness(transcripts)
    .flatMap((witness) => witness.transcripts)
    .map((transcript) => ({
      key: transcript.id,
      title: transcript.deponent,
      detail: formatDateAndVolume(transcript),
      exhibits: exhibitsByOwner[transcript.id] ?? [],
    }));
  return [
    { key: 'case', title: t('exhibits.wholeCase'), exhibits: exhibitsByOwner.case ?? [] },
    ...transcriptGroups,
  ];
}

/** Returns `Whole case` for a null `transcriptId`, or else a label such as `Jordan Doe · Mar 3, 2026`. */
export function formatExhibitOwner(
  transcriptId: string | null,
  transcripts: readonly Transcript[],
): string {
  const transcript = transcripts.find(({ id }) => id === transcriptId);
  return transcript ? formatTranscriptLabel(transcript) : t('exhibits.wholeCase');
}

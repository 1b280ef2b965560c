import type { Worksheet } from '@/data/core/report';
import type { SqlReader } from '@/data/database/Database';
import {
  admitTestimony,
  type AdmittedTestimony,
} from '@/features/trial-designations/admittedTestimony';
import { computeRunTimes } from '@/features/video/clips';
import { loadRecordings, type Recording } from '@/features/video/recordings';
import {
  formatRunTimeInWords,
  getRunTime,
  type RunTime,
  type RunTimeTable,
} from '@/features/video/runTimes';
import { t } from '@/i18n';
import { listOfferedRanges, type ServedTranscript } from './servedCase';

export async function admitServedTestimony(
  sql: SqlReader,
  transcripts: readonly ServedTranscript[],
  options?: { keepsSharedLines: boolean },
): Promise<AdmittedTestimony[]> {
  const testimony: AdmittedTestimony[] = [];
  for (const transcript of transcripts) {
    testimony.push(
      await admitTestimony(sql, transcript.id, listOfferedRanges(transcript), options),
    );
  }
  return testimony;
}

function buildRunTimeWorksheet({ partyNames, witnessRows, totalRow }: RunTimeTable): Worksheet {
  return {
    name: t('video.runTime.title'),
    titleRows: [`${t('video.runTime.title')}. ${t('video.runTime.explanation')}`],
    columns: [t('video.runTime.witness'), ...partyNames, t('video.runTime.total')].map(
      (header) => ({ header, width: 24 }),
    ),
    rows: [...witnessRows, totalRow].map(({ witnessName, partyTimes, total }) => [
      witnessName,
      ...[...partyTimes, total].map(formatRunTimeInWords),
    ]),
  };
}

/** Returns each designation's run time, and the worksheet of totals, with or without the counters. */
export async function loadChartRunTimes(
  sql: SqlReader,
  transcripts: readonly ServedTranscript[],
  showsCounters: boolean,
): Promise<{ runTimeById: Map<string, RunTime>; worksheet: Worksheet }> {
  const recordings = await loadRecordings(
    sql,
    transcripts.map(({ id }) => id),
  );
  const runTimeById = new Map<string, RunTime>();
  const shownTranscripts = transcripts.flatMap((transcript) => {
    const { timeline } = recordings.get(transcript.id) as Recording;
    const designations = transcript.designations.filter(
      ({ set }) => showsCounters || set.kind === 'affirmative',
    );
    for (const { id, range } of designations) runTimeById.set(id, getRunTime(timeline, range));
    return designations.length > 0 ? { ...transcript, designations } : [];
  });
  const table = computeRunTimes(await admitServedTestimony(sql, shownTranscripts), recordings);
  return { runTimeById, worksheet: buildRunTimeWorksheet(table) };
}

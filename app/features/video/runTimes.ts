import { sumBy, uniq } from 'es-toolkit';
import type { LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import type { Timeline } from './Timeline';

export interface RunTime {
  durationMs: number;
  isEstimated: boolean;
}

/** Formats `0:48` or `1:02:07`, and with `showsTenths` `0:48.3`. It rounds down, as a clock does. */
export function formatTime(timeMs: number, { showsTenths = false } = {}): string {
  const tenths = Math.floor(Math.max(0, timeMs) / 100);
  const seconds = Math.floor(tenths / 10);
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const prefix = hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes;
  return `${prefix}:${padNumber(seconds % 60)}${showsTenths ? `.${tenths % 10}` : ''}`;
}

/** `7:42`, or `7:42 est.` */
export function formatRunTime({ durationMs, isEstimated }: RunTime): string {
  const time = formatTime(Math.round(durationMs / 1000) * 1000);
  return isEstimated ? t('video.estimatedTime', { time }) : time;
}

/** Formats `7 min 42 s`. Beside a citation, `7:42` would read as a page and line. */
export function formatRunTimeInWords({ durationMs, isEstimated }: RunTime): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(totalSeconds / 60);
  const time = t(minutes > 0 ? 'video.runTime.minutes' : 'video.runTime.seconds', {
    minutes,
    seconds: totalSeconds % 60,
  });
  return isEstimated ? t('video.estimatedTime', { time }) : time;
}

export function getRunTime(timeline: Timeline, range: LineRange): RunTime {
  const span = timeline.getSpan(range);
  if (!span) return { durationMs: 0, isEstimated: false };
  const { start, end } = span;
  return {
    durationMs: Math.max(0, end.timeMs - start.timeMs),
    // The difference between an aligned time and an unaligned stamp is not measured either.
    isEstimated:
      start.precision === 'estimated' ||
      start.precision !== end.precision ||
      (start.precision === 'relative' && timeline.spansStretches(start, end)),
  };
}

export function sumRunTimes(runTimes: readonly RunTime[]): RunTime {
  return {
    durationMs: sumBy(runTimes, ({ durationMs }) => durationMs),
    isEstimated: runTimes.some(({ isEstimated }) => isEstimated),
  };
}

export interface RunTimeRow {
  /** No two witnesses of a case have the same name. */
  witnessName: string;
  /** The lines of all parties, each counted once. */
  total: RunTime;
  /** In the order of `RunTimeTable.partyNames`. */
  partyTimes: RunTime[];
}

export interface RunTimeTable {
  partyNames: string[];
  witnessRows: RunTimeRow[];
  totalRow: RunTimeRow;
}

/** Sums `transcriptRows`, each of which is one witness in one transcript, by witness and in total. */
export function createRunTimeTable(
  partyNames: string[],
  transcriptRows: readonly RunTimeRow[],
): RunTimeTable {
  const sumRows = (witnessName: string, rows: readonly RunTimeRow[]): RunTimeRow => ({
    witnessName,
    total: sumRunTimes(rows.map(({ total }) => total)),
    partyTimes: partyNames.map((_name, index) =>
      sumRunTimes(rows.map(({ partyTimes }) => partyTimes[index] as RunTime)),
    ),
  });
  const witnessRows = uniq(transcriptRows.map(({ witnessName }) => witnessName)).map((name) =>
    sumRows(
      name,
      transcriptRows.filter(({ witnessName }) => witnessName === name),
    ),
  );
  const totalRow = sumRows(t('video.runTime.allWitnesses'), transcriptRows);
  return { partyNames, witnessRows, totalRow };
}

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TranscriptDetails } from '../../data/core/entities';
import { t } from '../../i18n';

/** Formats `2026-03-03` as `Mar 3, 2026`. parseISO reads a date without a time as local. */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

function appendVolume(text: string, volume: number | null, separator: string): string {
  return volume === null ? text : `${text}${separator}${t('common.volume', { volume })}`;
}

/** `Jordan Doe, Vol. 1` */
export function formatDeponentAndVolume({ deponent, volume }: TranscriptDetails): string {
  return appendVolume(deponent, volume, ', ');
}

/** `Mar 3, 2026 · Vol. 1` */
export function formatDateAndVolume({ date, volume }: TranscriptDetails): string {
  return appendVolume(formatCalendarDate(date), volume, ' · ');
}

/** `Jordan Doe · Mar 3, 2026 · Vol. 1` */
export function formatTranscriptLabel(transcript: TranscriptDetails): string {
  return `${transcript.deponent} · ${formatDateAndVolume(transcript)}`;
}

/** `Deposition of Jordan Doe, Vol. 1`, or the name that the user gave to a trial or hearing day. */
export function formatTranscriptTitle(transcript: TranscriptDetails): string {
  const name = formatDeponentAndVolume(transcript);
  return transcript.proceeding === 'deposition' ? t('common.depositionOf', { name }) : name;
}

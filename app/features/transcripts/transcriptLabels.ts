import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { t } from '@/i18n';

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

/** `File 2`, which tells apart transcripts with the same details; otherwise null. */
export function formatDuplicateNumber({ duplicateNumber }: Transcript): string | null {
  return duplicateNumber === null ? null : t('common.fileNumber', { number: duplicateNumber });
}

/** `Mar 3, 2026 · Vol. 1`, or for a duplicate `Mar 3, 2026 · Vol. 1 · File 2`. */
export function formatDateAndVolume(transcript: Transcript): string {
  const dateAndVolume = appendVolume(formatCalendarDate(transcript.date), transcript.volume, ' · ');
  return [dateAndVolume, formatDuplicateNumber(transcript)].filter(Boolean).join(' · ');
}

/** `Jordan Doe · Mar 3, 2026 · Vol. 1`. No two transcripts of a case have the same label. */
export function formatTranscriptLabel(transcript: Transcript): string {
  return `${transcript.deponent} · ${formatDateAndVolume(transcript)}`;
}

/** As formatTranscriptLabel without the file number, which means nothing outside the case. */
export function formatTranscriptDetails({ deponent, date, volume }: TranscriptDetails): string {
  return appendVolume(`${deponent} · ${formatCalendarDate(date)}`, volume, ' · ');
}

/** `Deposition of Jordan Doe, Vol. 1`, or the name that the user gave to a trial or hearing day. */
export function formatTranscriptTitle(transcript: TranscriptDetails): string {
  const name = formatDeponentAndVolume(transcript);
  return transcript.proceeding === 'deposition' ? t('common.depositionOf', { name }) : name;
}

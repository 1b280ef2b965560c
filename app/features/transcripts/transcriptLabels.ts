import { compact } from 'es-toolkit';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { compareNames, getWitnessKey } from '@/data/core/names';
import { t } from '@/i18n';

/** Formats `2026-03-03` as `Mar 3, 2026`. parseISO reads a date without a time as local. */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** Details that are not stored yet, or that come from a package, have no `duplicateNumber`. */
type LabeledTranscript = TranscriptDetails & Partial<Pick<Transcript, 'duplicateNumber'>>;

/** Appends the volume, and the `File 2` that distinguishes transcripts with equal details. */
function appendVolume(
  text: string,
  { volume, duplicateNumber }: LabeledTranscript,
  separator: string,
): string {
  return compact([
    text,
    volume !== null && t('common.volume', { volume }),
    duplicateNumber && t('common.fileNumber', { number: duplicateNumber }),
  ]).join(separator);
}

/** `Jordan Doe, Vol. 1`, or for a duplicate `Jordan Doe, Vol. 1, File 2`. */
export function formatDeponentAndVolume(transcript: LabeledTranscript): string {
  return appendVolume(transcript.deponent, transcript, ', ');
}

/** `Mar 3, 2026 · Vol. 1`, or for a duplicate `Mar 3, 2026 · Vol. 1 · File 2`. */
export function formatDateAndVolume(transcript: LabeledTranscript): string {
  return appendVolume(formatCalendarDate(transcript.date), transcript, ' · ');
}

/** `Jordan Doe · Mar 3, 2026 · Vol. 1`. No two transcripts of a case have the same label. */
export function formatTranscriptLabel(transcript: LabeledTranscript): string {
  return `${transcript.deponent} · ${formatDateAndVolume(transcript)}`;
}

/** `Deposition of Jordan Doe, Vol. 1`, or the name that the user gave to a trial or hearing day. */
export function formatTranscriptTitle(transcript: LabeledTranscript): string {
  const name = formatDeponentAndVolume(transcript);
  return transcript.proceeding === 'deposition' ? t('common.depositionOf', { name }) : name;
}

interface WitnessGroup {
  key: string;
  name: string;
  transcripts: Transcript[];
}

/** Groups by deponent, ignoring letter case and spacing, and sorts by name. */
export function groupByWitness(transcripts: readonly Transcript[]): WitnessGroup[] {
  const witnessByKey = new Map<string, WitnessGroup>();
  for (const transcript of transcripts) {
    const key = getWitnessKey(transcript.deponent);
    const witness = witnessByKey.get(key) ?? { key, name: transcript.deponent, transcripts: [] };
    witness.transcripts.push(transcript);
    witnessByKey.set(key, witness);
  }
  return [...witnessByKey.values()].sort((first, second) => compareNames(first.name, second.name));
}

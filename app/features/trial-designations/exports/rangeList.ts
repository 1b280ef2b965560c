import { deburr, sumBy } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { formatLinePosition, type LinePosition } from '@/data/ranges/lineRange';
import { getCitedName } from '@/features/citations/getCitedName';
import {
  formatDeponentAndVolume,
  formatTranscriptLabel,
} from '@/features/transcripts/transcriptLabels';
import {
  cutSustainedLines,
  type AdmittedRanges,
} from '@/features/trial-designations/admittedTestimony';
import { t } from '@/i18n';
import { listOfferedRanges, type ServedCase, type ServedTranscript } from './servedCase';

export const RANGE_LIST_FORMATS = ['plain', 'onCue', 'trialDirector'] as const;
export type RangeListFormat = (typeof RANGE_LIST_FORMATS)[number];

type RangeListSection = AdmittedRanges & { transcript: ServedTranscript };

export interface RangeList {
  sections: RangeListSection[];
  sustainedCount: number;
}

/** Merges each transcript's designations, and cuts sustained lines unless `keepsSharedLines`. */
export async function buildRangeList(
  sql: SqlReader,
  { transcripts }: ServedCase,
  options: { keepsSharedLines: boolean },
): Promise<RangeList> {
  const yieldIfDue = createYieldPoint();
  const sections: RangeListSection[] = [];
  for (const transcript of transcripts) {
    const admittedRanges = await cutSustainedLines(
      sql,
      transcript.id,
      listOfferedRanges(transcript),
      options,
    );
    sections.push({ ...admittedRanges, transcript });
    await yieldIfDue();
  }
  return { sections, sustainedCount: sumBy(sections, ({ sustainedCount }) => sustainedCount) };
}

function formatRanges(
  { ranges }: RangeListSection,
  formatPosition: (position: LinePosition) => string,
): string[] {
  return ranges.map(({ start, end }) => `${formatPosition(start)} - ${formatPosition(end)}`);
}

function formatPaddedPosition({ page, line }: LinePosition): string {
  return `${String(page).padStart(5, '0')}:${String(line).padStart(2, '0')}`;
}

/** `Jordan Doe` becomes `Doe, Jordan`. */
function formatSurnameFirst(deponent: string): string {
  const surname = getCitedName(deponent);
  const givenNames = deponent.slice(0, deponent.lastIndexOf(surname)).trim();
  return givenNames === '' ? deponent : `${surname}, ${givenNames}`;
}

/** Typed OnCue transcript IDs, by transcript id. */
export type OnCueIds = Readonly<Record<string, string>>;

function formatDeponent({ deponent }: ServedTranscript): string {
  return collapseWhitespace(deponent.replace(/[[\]]/g, ' '));
}

/** Returns OnCue's usual `Doe, Jordan 2026-03-03`, with a volume or file number if it is not unique. */
export function getDefaultOnCueId(transcript: ServedTranscript): string {
  const { date, volume, duplicateNumber, sharesDate } = transcript;
  return [
    formatSurnameFirst(formatDeponent(transcript)),
    date,
    sharesDate && volume !== null ? `Vol. ${volume}` : '',
    duplicateNumber === null ? '' : `File ${duplicateNumber}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function getOnCueId(transcript: ServedTranscript, onCueIds: OnCueIds): string {
  return collapseWhitespace(onCueIds[transcript.id] ?? '') || getDefaultOnCueId(transcript);
}

/** Returns a message for each transcript whose ID OnCue would misread, by transcript id. */
export function findOnCueIdErrors(
  transcripts: readonly ServedTranscript[],
  onCueIds: OnCueIds,
): Map<string, string> {
  const errors = new Map<string, string>();
  const usedIds = new Set<string>();
  for (const transcript of transcripts) {
    const id = getOnCueId(transcript, onCueIds);
    if (/[[\]]/.test(id)) errors.set(transcript.id, t('trial.export.onCueIdInvalid'));
    if (usedIds.has(id.toLowerCase()))
      errors.set(transcript.id, t('trial.export.onCueIdRepeated', { id }));
    usedIds.add(id.toLowerCase());
  }
  return errors;
}

function formatOnCueHeader(transcript: ServedTranscript, onCueIds: OnCueIds): string[] {
  const { date, volume, duplicateNumber } = transcript;
  const deponent = formatDeponent(transcript);
  const mediaId = [
    deburr(getCitedName(deponent)).replace(/\W/g, '').toUpperCase(),
    date.replaceAll('-', ''),
    volume === null ? '' : `V${volume}`,
    duplicateNumber === null ? '' : `F${duplicateNumber}`,
  ];
  return [
    `[ID=${mediaId.filter(Boolean).join('_')} ${formatDeponentAndVolume({ ...transcript, deponent })}]`,
    `[Transcript=${getOnCueId(transcript, onCueIds)}]`,
  ];
}

function formatSection(
  section: RangeListSection,
  format: RangeListFormat,
  onCueIds: OnCueIds,
): string[] {
  if (format === 'trialDirector') return formatRanges(section, formatPaddedPosition);
  const header =
    format === 'onCue'
      ? formatOnCueHeader(section.transcript, onCueIds)
      : [formatTranscriptLabel(section.transcript)];
  return [...header, ...formatRanges(section, formatLinePosition)];
}

/**
 * Returns the file's lines. Only the plain format states `sustainedCount`, since OnCue and
 * TrialDirector accept no other rows. TrialDirector's format cannot name a transcript, so it throws
 * for more than one section.
 */
export function formatRangeList(
  { sections, sustainedCount }: RangeList,
  format: RangeListFormat,
  onCueIds: OnCueIds,
): string[] {
  if (format === 'trialDirector' && sections.length > 1) {
    throw new UserFacingError(
      `Expected 1 section for format trialDirector, found ${sections.length}`,
      t('trial.export.oneTranscriptOnly'),
    );
  }
  const [onCueIdError] = findOnCueIdErrors(
    sections.map(({ transcript }) => transcript),
    onCueIds,
  );
  if (format === 'onCue' && onCueIdError) {
    const [transcriptId, message] = onCueIdError;
    throw new UserFacingError(
      `Invalid or repeated onCueIds value ${onCueIds[transcriptId]} for transcriptId ${transcriptId}`,
      message,
    );
  }
  const blocks = sections
    .filter(({ ranges }) => ranges.length > 0)
    .map((section) => formatSection(section, format, onCueIds));
  if (format === 'plain' && sustainedCount > 0) {
    blocks.push([t('trial.export.sustainedLeftOut', { count: sustainedCount })]);
  }
  return blocks.flatMap((lines, index) => (index === 0 ? lines : ['', ...lines]));
}

import { deburr } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { formatLinePosition, type LinePosition } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import { t } from '@/i18n';
import { getCitedName } from '@/features/citations/getCitedName';
import {
  formatDeponentAndVolume,
  formatTranscriptLabel,
} from '@/features/transcripts/transcriptLabels';
import type { RangeList, RangeListSection } from './buildRangeList';
import type { ServedTranscript } from './servedCase';

export const RANGE_LIST_FORMATS = ['plain', 'onCue', 'trialDirector'] as const;
export type RangeListFormat = (typeof RANGE_LIST_FORMATS)[number];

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

function formatOnCueHeader(transcript: ServedTranscript): string[] {
  const { date, volume } = transcript;
  const deponent = collapseWhitespace(transcript.deponent.replace(/[[\]]/g, ' '));
  const mediaId = [
    deburr(getCitedName(deponent)).replace(/\W/g, '').toUpperCase(),
    date.replaceAll('-', ''),
    volume === null ? '' : `V${volume}`,
  ];
  return [
    `[ID=${mediaId.filter(Boolean).join('_')} ${formatDeponentAndVolume({ ...transcript, deponent })}]`,
    `[Transcript=${formatSurnameFirst(deponent)} ${date}]`,
  ];
}

function formatSection(section: RangeListSection, format: RangeListFormat): string[] {
  if (format === 'trialDirector') return formatRanges(section, formatPaddedPosition);
  const header =
    format === 'onCue'
      ? formatOnCueHeader(section.transcript)
      : [formatTranscriptLabel(section.transcript)];
  return [...header, ...formatRanges(section, formatLinePosition)];
}

/**
 * Returns the file's lines. Only the plain list states what was left out: the tools accept no other rows. TrialDirector's
 * format cannot name a transcript, so it holds one.
 */
export function formatRangeList(
  { sections, sustainedCount }: RangeList,
  format: RangeListFormat,
): string[] {
  if (format === 'trialDirector' && sections.length > 1) {
    throw new UserFacingError(
      `A TrialDirector list holds one transcript, not ${sections.length}`,
      t('trial.export.oneTranscriptOnly'),
    );
  }
  const blocks = sections
    .filter(({ ranges }) => ranges.length > 0)
    .map((section) => formatSection(section, format));
  if (format === 'plain' && sustainedCount > 0) {
    blocks.push([t('trial.export.sustainedLeftOut', { count: sustainedCount })]);
  }
  return blocks.flatMap((lines, index) => (index === 0 ? lines : ['', ...lines]));
}

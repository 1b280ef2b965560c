import type { Transcript } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace, getNameKey } from '@/data/core/names';
import type { SqlReader } from '@/data/database/Database';
import { formatCitation, isValidLineRange, type LineRange } from '@/data/ranges/lineRange';
import { hasRange } from '@/data/ranges/pageNumbering';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { findTypedRanges } from '@/features/citations/findRanges';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import { loadCaseExhibits, type CaseExhibits } from '@/features/exhibits/caseExhibits';
import { parseExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { findReferences } from '@/features/exhibits/exhibitReference';
import { isSameSide } from '@/features/exhibits/parties';
import { findTranscriptsByName } from '@/features/witnesses/findTranscriptsByName';
import { t } from '@/i18n';
import { listExhibitSources, type CitedSource, type ExhibitSource } from './loadOutline';

type ExistingSource = Exclude<CitedSource, { kind: 'deleted' }>;

/** The sources that fit one typed citation. With several, the user must choose. */
export interface TypedCitation {
  text: string;
  candidates: ExistingSource[];
}

const BRIEF_EXHIBIT_PATTERN = /^ex(?:h|hibit)?\b\.? ?([a-z0-9-]+)\b/i;
const RANGE_SEPARATOR_PATTERN = /^[\s,&]*(?:and)?[\s,]*$/i;
// The start of a further citation, or of the end of a range.
const CONTINUATION_PATTERN = /^\s*(?:[-\u2010-\u2015]\s*$|(?:,|&|and\b)\s*[a-z]{1,2}$)/i;

function createError(
  reason: 'notUnderstood' | 'incomplete' | 'noTranscript' | 'noLines' | 'noExhibit',
  text: string,
): UserFacingError {
  return new UserFacingError(
    `Cannot resolve typed citation: reason ${reason}, text ${text}`,
    t(`outlines.errors.${reason}`, { text }),
  );
}

/** Lists the numbers in `text` that are not part of a word, a date, a volume or a rule. */
function listBareNumbers(text: string): string[] {
  return maskOtherNumbers(text).match(/(?<![\p{L}\d])\d+(?![\p{L}\d])/gu) ?? [];
}

/** True if `suffix`, the text after a citation, cites something that would otherwise be dropped. */
function hasFurtherCitation(suffix: string): boolean {
  return (
    CONTINUATION_PATTERN.test(suffix) ||
    listBareNumbers(suffix).length > 0 ||
    findReferences(suffix).length > 0
  );
}

function findExhibits(caseExhibits: CaseExhibits, text: string): ExhibitSource[] {
  const sources = listExhibitSources(caseExhibits);
  const typedLabel = parseExhibitLabel(text);
  const [match] = findReferences(text);
  const prefix = text.slice(0, match?.startOffset ?? 0);
  const suffix = text.slice(match?.endOffset ?? text.length);
  const isIncomplete = listBareNumbers(prefix).length > 0 || hasFurtherCitation(suffix);
  if (!typedLabel || isIncomplete) {
    const namedSources = sources.filter(
      ({ exhibit }) => getNameKey(exhibit.label) === getNameKey(text),
    );
    if (isIncomplete && namedSources.length === 0) throw createError('incomplete', text);
    return namedSources;
  }

  const listNamedIds = (name: string): string[] =>
    findTranscriptsByName(caseExhibits.transcripts, name).map(({ id }) => id);
  const typedOwnerIds = listNamedIds(prefix);
  return sources.filter(({ exhibit: { label, transcriptId } }) => {
    const reference = parseExhibitLabel(label);
    if (reference?.number !== typedLabel.number) return false;
    if (typedLabel.party && reference.party && !isSameSide(reference.party, typedLabel.party))
      return false;
    // Depositions often number their exhibits separately, so `Roe Ex. 1` never means Doe's.
    const ownerIds = transcriptId === null ? listNamedIds(reference.prefix) : [transcriptId];
    const isUnqualified = typedOwnerIds.length === 0 || ownerIds.length === 0;
    return isUnqualified || ownerIds.some((id) => typedOwnerIds.includes(id));
  });
}

function findNamedTranscripts(
  transcripts: readonly Transcript[],
  typedName: string,
  range: LineRange,
): readonly Transcript[] {
  const [exhibitText = '', letter] = BRIEF_EXHIBIT_PATTERN.exec(typedName) ?? [];
  const letteredTranscripts = transcripts.filter(
    ({ briefExhibit }) => !letter || briefExhibit?.toUpperCase() === letter.toUpperCase(),
  );
  const name = typedName.slice(exhibitText.length);
  if (!/[\p{L}\p{N}]/u.test(name)) return letteredTranscripts;
  if (findReferences(name).length > 0) throw createError('incomplete', typedName);
  const namedTranscripts = findTranscriptsByName(
    letteredTranscripts,
    name.replace(/[()]/g, ' '),
    range,
  );
  // A number is part of the name, as in `Jane Doe 2`, or else a page that would be dropped.
  const typedNumbers = listBareNumbers(name);
  const numberedTranscripts = namedTranscripts.filter(({ deponent, citedName }) => {
    const numbers = listBareNumbers(`${deponent} ${citedName ?? ''}`);
    return typedNumbers.every((number) => numbers.includes(number));
  });
  if (namedTranscripts.length > 0 && numberedTranscripts.length === 0) {
    throw createError('incomplete', typedName);
  }
  return numberedTranscripts;
}

/**
 * Reads citations that semicolons separate: `Doe 22:1-8, 24:7; Ex. B at 7:2; Exhibit 7`. A range
 * without a name belongs to the name before it. Throws unless each fits a source in the case.
 */
export async function parseTypedCitations(
  sql: SqlReader,
  caseId: string,
  typedText: string,
): Promise<TypedCitation[]> {
  const caseExhibits = await loadCaseExhibits(sql, caseId);
  const parts = typedText
    .split(/[;\n]/)
    .map((part) => collapseWhitespace(part).replace(/^\(|[.)]+$/g, ''))
    .filter((part) => part !== '');
  if (parts.length === 0) throw createError('notUnderstood', typedText);

  const citations: TypedCitation[] = [];
  let name = '';
  for (const text of parts) {
    const matches = [...findTypedRanges(text)];
    const [firstMatch, lastMatch] = [matches[0], matches.at(-1)];
    if (!firstMatch || !lastMatch) {
      const candidates = findExhibits(caseExhibits, text);
      if (candidates.length === 0) {
        throw createError(parseExhibitLabel(text) ? 'noExhibit' : 'notUnderstood', text);
      }
      citations.push({ text, candidates });
      continue;
    }

    // A date or `(Doe)` can follow the ranges. `22:1, 12-15` is refused: `12-15` can be lines or pages.
    const suffix = text.slice(lastMatch.endOffset);
    if (hasFurtherCitation(suffix)) throw createError('incomplete', text);
    const nameText = `${text.slice(0, firstMatch.startOffset)} ${suffix}`;
    name = collapseWhitespace(nameText.replace(/\bat\b/g, ' ')) || name;
    for (const [index, { range, startOffset }] of matches.entries()) {
      // Text between two ranges could be another witness's name.
      const separator = text.slice(matches[index - 1]?.endOffset ?? startOffset, startOffset);
      if (!RANGE_SEPARATOR_PATTERN.test(separator)) throw createError('notUnderstood', text);
      if (!isValidLineRange(range)) {
        throw new UserFacingError(
          `Reversed range in text ${text}`,
          t('common.errors.reversedRange'),
        );
      }
      const namedTranscripts = findNamedTranscripts(caseExhibits.transcripts, name, range);
      if (namedTranscripts.length === 0) throw createError('noTranscript', text);
      const candidates: ExistingSource[] = [];
      for (const transcript of namedTranscripts) {
        if (!hasRange(await getNumbering(sql, transcript.id), range)) continue;
        candidates.push({ kind: 'testimony', transcript, range });
      }
      const rangeText = `${name} ${formatCitation(range)}`.trim();
      if (candidates.length === 0) throw createError('noLines', rangeText);
      citations.push({ text: rangeText, candidates });
    }
  }
  return citations;
}

import type { Exhibit, Transcript } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace, getNameKey } from '@/data/core/names';
import type { SqlReader } from '@/data/database/Database';
import { formatCitation, isValidLineRange, type LineRange } from '@/data/ranges/lineRange';
import { hasRange } from '@/data/ranges/pageNumbering';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { findTypedRanges } from '@/features/citations/findRanges';
import { loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { parseExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { isSameSide } from '@/features/exhibits/parties';
import { findTranscriptsByName } from '@/features/witnesses/findTranscriptsByName';
import { t } from '@/i18n';
import type { CitedSource } from './loadOutline';

type ExistingSource = Exclude<CitedSource, { kind: 'deleted' }>;

/** The sources that fit one typed citation. With several, the user must choose. */
export interface TypedCitation {
  text: string;
  candidates: ExistingSource[];
}

const BRIEF_EXHIBIT_PATTERN = /^ex(?:h|hibit)?\b\.? ?([a-z0-9-]+)\b/i;
const RANGE_SEPARATOR_PATTERN = /^[\s,&]*(?:and)?[\s,]*$/i;

function createError(
  reason: 'notUnderstood' | 'noTranscript' | 'noLines' | 'noExhibit',
  text: string,
): UserFacingError {
  return new UserFacingError(
    `Cannot resolve typed citation (${reason}): ${text}`,
    t(`outlines.errors.${reason}`, { text }),
  );
}

function findExhibits(exhibits: readonly Exhibit[], text: string): Exhibit[] {
  const namedExhibits = exhibits.filter(({ label }) => getNameKey(label) === getNameKey(text));
  const typed = parseExhibitLabel(text);
  if (!typed) return namedExhibits;
  return exhibits.filter(({ label }) => {
    const reference = parseExhibitLabel(label);
    if (reference?.number !== typed.number) return false;
    return !typed.party || !reference.party || isSameSide(reference.party, typed.party);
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
  return findTranscriptsByName(letteredTranscripts, name, range);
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
  const { transcripts, exhibits } = await loadCaseExhibits(sql, caseId);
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
      const candidates = findExhibits(exhibits, text).map(
        (exhibit) => ({ kind: 'exhibit', exhibit }) as const,
      );
      if (candidates.length === 0) {
        throw createError(parseExhibitLabel(text) ? 'noExhibit' : 'notUnderstood', text);
      }
      citations.push({ text, candidates });
      continue;
    }

    // A date or `(Doe)` can follow the ranges. An exhibit there would be dropped, so it is refused.
    const suffix = text.slice(lastMatch.endOffset);
    if (parseExhibitLabel(suffix)) throw createError('notUnderstood', text);
    const nameText = `${text.slice(0, firstMatch.startOffset)} ${suffix}`;
    name = collapseWhitespace(nameText.replace(/\bat\b|[()]/g, ' ')) || name;
    for (const [index, { range, startOffset }] of matches.entries()) {
      // Text between two ranges could be another witness's name.
      const separator = text.slice(matches[index - 1]?.endOffset ?? startOffset, startOffset);
      if (!RANGE_SEPARATOR_PATTERN.test(separator)) throw createError('notUnderstood', text);
      if (!isValidLineRange(range)) {
        throw new UserFacingError(`Reversed range in ${text}`, t('common.errors.reversedRange'));
      }
      const namedTranscripts = findNamedTranscripts(transcripts, name, range);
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

import type { Scope, Transcript } from '@/data/core/entities';
import { getScopeRanges, isRangeInScope } from '@/data/core/scope';
import type { TextSpan } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { formatCitation, isValidLineRange, type LineRange } from '@/data/ranges/lineRange';
import { hasPosition } from '@/data/ranges/pageNumbering';
import {
  deleteOutdatedCitation,
  deleteOutdatedCitationsOfText,
  insertOutdatedCitations,
  listNotes,
  listOutdatedCitations,
  type Note,
} from '@/data/repositories/noteRepository';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { findTranscriptsByName } from '@/features/witnesses/findTranscriptsByName';
import { findRangesInProse } from './findRanges';
import { VOLUME_WORD } from './findVolumes';

/** The longest source has a title, three names, `Dep.`, a volume (2 words) and a date (3 words). */
const MAX_NAME_WORD_COUNT = 10;

/** Matches a word that can belong to the name of a transcript: `J.`, `de`, `vol.`, `2`, `(Doe)`. */
const NAME_WORD = new RegExp(
  String.raw`^[([]?(?:[\p{Lu}\d]|(?:d[aeiu]|l[ae]|v[ao]n|der|of|depo?|deposition|testimony|tr|${VOLUME_WORD}|day)\b)`,
  'u',
);
/** Matches a word that introduces a citation and names nobody. */
const SIGNAL_WORD =
  /^[([]?(?:see|cf|compare|contra(?:dicts?)?|confirms|corroborates|impeach(?:es)?|supports|check|use|but|also|accord|and|at|in|of|per|e\.g)\W*$/i;
/** A full stop ends a sentence unless it follows an initial or an abbreviation such as `Vol.` */
const CLAUSE_END = new RegExp(
  String.raw`(?:[;:!?]|(?<!\b(?:\p{L}|M[rsx]|Mrs|[DJS]r|Depo?|Tr|${VOLUME_WORD}|Hr.?g|cf))\.)$`,
  'iu',
);
/** The text between two citations of one transcript: `Doe 22:7, 33:9 and 40:1`. */
const CITATION_SEPARATOR = /^[\s,;&]*(?:and\s+)?$/;
const TRAILING_WITNESS = /^ ?\(\p{Lu}[^()]*\)/u;

export interface CitationTarget {
  transcript: Transcript;
  /** True if `transcript` was replaced after the citation was typed, so its lines can have moved. */
  isOutdated: boolean;
}

export interface CitationLink extends TextSpan {
  range: LineRange;
  /** Never empty. */
  targets: CitationTarget[];
  /** False if the user must choose, because several transcripts fit or the name fits only in part. */
  isCertain: boolean;
}

export type CitingNote = Omit<Note, 'range'>;

interface CitedSource {
  /** Null for the note's own transcript. */
  name: string | null;
  isCertain: boolean;
}

async function selectWithPosition(
  sql: SqlReader,
  transcripts: readonly Transcript[],
  { start }: LineRange,
): Promise<Transcript[]> {
  const numberings = await Promise.all(
    transcripts.map(({ id }) => getNumbering(sql, id, start.page)),
  );
  return transcripts.filter((_, index) => hasPosition(numberings[index] ?? [], start));
}

/**
 * Returns the transcripts that hold the citation which makes up `query`, or null if there are none.
 * A name applies to the whole case; a citation without one is looked up in `scope`.
 */
export async function resolveQueryCitation(
  sql: SqlReader,
  transcripts: readonly Transcript[],
  scope: Scope,
  query: string,
): Promise<{ range: LineRange; transcripts: Transcript[] } | null> {
  const [match, otherMatch] = findRangesInProse(query);
  if (!match || otherMatch || !isValidLineRange(match.range)) return null;
  const { range, startOffset, endOffset } = match;
  const name = `${query.slice(0, startOffset)} ${query.slice(endOffset)}`.replace(/\bat\s*$/i, '');
  const candidates = /\p{L}/u.test(name)
    ? findTranscriptsByName(transcripts, name, range)
    : transcripts.filter((transcript) => isRangeInScope(getScopeRanges(transcript, scope), range));
  const citedTranscripts = await selectWithPosition(sql, candidates, range);
  return citedTranscripts.length > 0 ? { range, transcripts: citedTranscripts } : null;
}

/** Returns the source that `precedingText` names, or null for a name that fits no transcript. */
function readSource(
  precedingText: string,
  fitsName: (name: string) => boolean,
): CitedSource | null {
  const lastRow = precedingText.slice(precedingText.lastIndexOf('\n') + 1);
  const words = lastRow.replace(/(?:\bat\s+|[([]\s*)$/, '').match(/\S+/g) ?? [];
  let startIndex = words.length;
  while (words.length - startIndex < MAX_NAME_WORD_COUNT) {
    const word = words[startIndex - 1] ?? '';
    if (!NAME_WORD.test(word) || CLAUSE_END.test(word)) break;
    startIndex -= 1;
  }
  while (SIGNAL_WORD.test(words[startIndex] ?? '')) startIndex += 1;

  if (startIndex === words.length) {
    // A word in lower case can be a name (`roe`) or a common word (`day`), so the match is uncertain.
    const lastWord = words.at(-1) ?? '';
    const isName = !CLAUSE_END.test(lastWord) && fitsName(lastWord);
    return { name: isName ? lastWord : null, isCertain: !isName };
  }
  const name = words.slice(startIndex).join(' ');
  if (fitsName(name)) return { name, isCertain: true };
  // A sentence's first word is capitalized, name or not: `Undercuts Doe 22:7`, `Jane Doe 22:7`.
  if (startIndex > 0 && !CLAUSE_END.test(words[startIndex - 1] as string)) return null;
  const remainingName = words.slice(startIndex + 1).join(' ');
  if (remainingName === '') return { name: null, isCertain: false };
  return fitsName(remainingName) ? { name: remainingName, isCertain: false } : null;
}

/** Finds the citations in a note. One without a name cites the note's own transcript. */
export async function loadCitationLinks(sql: SqlReader, note: CitingNote): Promise<CitationLink[]> {
  const { text, transcriptId, createdAt } = note;
  const ownTranscript = await getTranscript(sql, transcriptId);
  const transcripts = await listTranscripts(sql, ownTranscript.caseId);
  const outdatedCitations = await listOutdatedCitations(sql, ownTranscript.caseId);
  const fitsName = (name: string): boolean => findTranscriptsByName(transcripts, name).length > 0;
  const links: CitationLink[] = [];
  let source: CitedSource | null = null;
  let previousEndOffset = 0;
  for (const { range, startOffset, endOffset } of findRangesInProse(text)) {
    const precedingText = text.slice(previousEndOffset, startOffset);
    if (previousEndOffset === 0 || !CITATION_SEPARATOR.test(precedingText)) {
      source = readSource(precedingText, fitsName);
    }
    previousEndOffset = endOffset;
    if (!source || !isValidLineRange(range)) continue;

    // In `Trial Tr. 412:3 (Doe)` the witness follows, but other words can stand in parentheses too.
    const { name } = source;
    const witnessText = TRAILING_WITNESS.exec(text.slice(endOffset))?.[0];
    const witnessTranscripts = witnessText
      ? findTranscriptsByName(transcripts, (name ?? '') + witnessText, range)
      : [];
    const namedTranscripts =
      name === null ? [ownTranscript] : findTranscriptsByName(transcripts, name, range);
    const candidates = witnessTranscripts.length > 0 ? witnessTranscripts : namedTranscripts;
    const transcriptsWithLine = await selectWithPosition(sql, candidates, range);
    const citation = formatCitation(range);
    const targets = candidates
      .map((transcript) => ({
        transcript,
        isOutdated: outdatedCitations.some(
          (item) =>
            item.transcriptId === transcript.id &&
            item.noteCreatedAt === createdAt &&
            item.citation === citation,
        ),
      }))
      .filter(
        ({ transcript, isOutdated }) => isOutdated || transcriptsWithLine.includes(transcript),
      );
    if (targets.length === 0) continue;
    const isCertain = source.isCertain && targets.length === 1;
    links.push({ range, startOffset, endOffset, targets, isCertain });
  }
  return links;
}

/**
 * Marks each citation in the case's notes as outdated for `transcript`, whose text with
 * `oldTextHash` is being replaced. Citations that were marked for `newTextHash`, a restored text,
 * become current.
 */
export async function markCitationsOutdated(
  transaction: SqlTransaction,
  { id: transcriptId, caseId }: Transcript,
  oldTextHash: string,
  newTextHash: string,
): Promise<void> {
  const citations = (await listNotes(transaction, caseId)).flatMap(({ text, createdAt }) =>
    (/\d/.test(text) ? findRangesInProse(text) : []).map(({ range }) => ({
      transcriptId,
      noteCreatedAt: createdAt,
      citation: formatCitation(range),
      textHash: oldTextHash,
    })),
  );
  await insertOutdatedCitations(transaction, citations);
  await deleteOutdatedCitationsOfText(transaction, transcriptId, newTextHash);
}

/** Records that the user has checked a citation against the current text. */
export function confirmCitation(
  { database }: DataContext,
  note: CitingNote,
  range: LineRange,
  transcriptId: string,
): Promise<void> {
  const citation = { transcriptId, noteCreatedAt: note.createdAt, citation: formatCitation(range) };
  return database.write((transaction) => deleteOutdatedCitation(transaction, citation));
}

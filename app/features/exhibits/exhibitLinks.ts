import type { Exhibit, Transcript, TranscriptDetails } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import type { ExhibitLabel } from '@/data/repositories/exhibitRepository';
import { getCitedName } from '@/features/citations/getCitedName';
import { parseExhibitLabel, type LabelReference } from './exhibitLabels';
import type { ExhibitMention } from './findExhibitMentions';
import { isSameSide } from './parties';

/** What a tap on a mention does: open one exhibit, or ask which of the candidates is meant. */
export type ExhibitLink =
  { kind: 'direct'; exhibit: ExhibitLabel } | { kind: 'ambiguous'; candidates: ExhibitLabel[] };

type WitnessDetails = Pick<TranscriptDetails, 'deponent' | 'proceeding'>;
type ExhibitMatch = ExhibitLabel & LabelReference;

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/\.|['’]s?(?![a-z])/g, '')
    .split(/[\s,:()/_-]+/)
    .filter(Boolean);
}

/** The last word of the cited name, in lower case: the `doe` of `Doe Exhibit 7`. */
function getSurnameKey({ deponent, proceeding }: WitnessDetails): string | null {
  if (proceeding !== 'deposition') return null;
  const [name = ''] = deponent.split(',');
  return splitWords(getCitedName(name)).at(-1) ?? null;
}

/**
 * Returns the transcripts of the one witness whose surname is a word of `text`, such as a label's
 * prefix. Returns none if the text names no witness or several.
 */
export function findNamedTranscripts<Item extends WitnessDetails>(
  text: string,
  transcripts: readonly Item[],
): Item[] {
  const words = splitWords(text);
  const matches = transcripts.filter((transcript) =>
    words.includes(getSurnameKey(transcript) ?? ''),
  );
  return new Set(matches.map(({ deponent }) => getWitnessKey(deponent))).size === 1 ? matches : [];
}

/** Whether the mention repeats the last word of the label's prefix, as `Acme's Exhibit 7` does. */
function hasSameQualifier({ prefix }: ExhibitMatch, { precedingWord }: ExhibitMention): boolean {
  return prefix !== '' && splitWords(prefix).at(-1) === splitWords(precedingWord).at(-1);
}

/** Returns the number under which an unqualified mention reaches an exhibit, or null if none does. */
export function getLinkReference({
  label,
  transcriptId,
}: Pick<Exhibit, 'label' | 'transcriptId'>): LabelReference | null {
  const reference = parseExhibitLabel(label);
  // A case-wide `Doe Exhibit 7` is one witness's exhibit, not the case's Exhibit 7.
  return reference?.prefix && transcriptId === null ? null : reference;
}

/** Returns a function that lists the exhibits with a mention's number, except the other side's. */
export function createExhibitMatcher(
  exhibits: readonly ExhibitLabel[],
): (mention: ExhibitMention) => ExhibitMatch[] {
  const matchesByNumber = new Map<string, ExhibitMatch[]>();
  for (const exhibit of exhibits) {
    const reference = parseExhibitLabel(exhibit.label);
    if (!reference) continue;
    const matches = matchesByNumber.get(reference.number) ?? [];
    matches.push({ ...exhibit, ...reference });
    matchesByNumber.set(reference.number, matches);
  }
  return (mention) =>
    (matchesByNumber.get(mention.number) ?? []).filter(
      (match) =>
        (getLinkReference(match) !== null || hasSameQualifier(match, mention)) &&
        (!mention.party || !match.party || isSameSide(match.party, mention.party)),
    );
}

/**
 * Resolves the mentions in `transcript`, given all exhibits and transcripts of its case. Exhibit
 * numbers often restart with each witness, so another transcript's exhibit is only ever a candidate.
 */
export function createLinkResolver(
  transcript: Transcript,
  exhibits: readonly ExhibitLabel[],
  transcripts: readonly Transcript[],
): (mention: ExhibitMention) => ExhibitLink | null {
  const findMatches = createExhibitMatcher(exhibits);
  const surname = getSurnameKey(transcript);
  const otherSurnames = new Set(transcripts.map(getSurnameKey).filter((name) => name !== surname));
  const witnessKey = getWitnessKey(transcript.deponent);
  const sameWitnessIds = new Set(
    transcripts
      .filter(({ deponent }) => getWitnessKey(deponent) === witnessKey)
      .map(({ id }) => id),
  );

  /** Sorts candidates: this transcript's, then the witness's or the case's, then the others. */
  function getRank({ transcriptId }: ExhibitLabel): number {
    if (transcriptId === transcript.id) return 0;
    return transcriptId === null || sameWitnessIds.has(transcriptId) ? 1 : 2;
  }

  function hasWitnessPrefix({ prefix }: ExhibitMatch): boolean {
    return splitWords(prefix).includes(surname ?? '');
  }

  /** Whether `match` belongs to `transcript`, or is labeled like `Doe Exhibit 7` in another of Doe's. */
  function isOwnedByTranscript(match: ExhibitMatch): boolean {
    const { transcriptId } = match;
    return (
      transcriptId === transcript.id ||
      (sameWitnessIds.has(transcriptId ?? '') && hasWitnessPrefix(match))
    );
  }

  /** Returns the `matches` that fit the mention's owner and party. A single one opens directly. */
  function selectLikelyMatches(mention: ExhibitMention, matches: ExhibitMatch[]): ExhibitMatch[] {
    const qualifier = splitWords(mention.precedingWord).at(-1) ?? '';
    if (otherSurnames.has(qualifier) || (mention.isQualified && qualifier !== surname)) {
      return matches.filter((match) => hasSameQualifier(match, mention));
    }
    const partyMatches = matches.filter(
      (match) =>
        match.party &&
        match.party === mention.party &&
        (match.transcriptId === null || isOwnedByTranscript(match)),
    );
    const eligibleMatches = partyMatches.length > 0 ? partyMatches : matches;
    const ownMatches = eligibleMatches.filter(isOwnedByTranscript);
    if (ownMatches.length > 0) {
      return ownMatches.filter(
        (match) =>
          (!match.prefix || hasWitnessPrefix(match)) &&
          (!match.party || !mention.party || match.party === mention.party),
      );
    }
    // Each party numbers its exhibits from 1, so the label and the mention must agree on it.
    const caseMatches = eligibleMatches.filter(({ transcriptId }) => transcriptId === null);
    return caseMatches.some(({ party }) => party !== mention.party) ? [] : caseMatches;
  }

  return (mention) => {
    const matches = findMatches(mention);
    if (matches.length === 0) return null;
    const likelyMatches = selectLikelyMatches(mention, matches);
    const [exhibit] = likelyMatches;
    if (exhibit && likelyMatches.length === 1) return { kind: 'direct', exhibit };
    const candidates = exhibit ? likelyMatches : matches;
    candidates.sort((first, second) => getRank(first) - getRank(second));
    return { kind: 'ambiguous', candidates };
  };
}

export function getLinkedExhibits(link: ExhibitLink | null): ExhibitLabel[] {
  if (!link) return [];
  return link.kind === 'direct' ? [link.exhibit] : link.candidates;
}

/** Returns the id of the first transcript of the witness whom the prefix of `label` names, or null. */
export function suggestExhibitOwner(
  label: string,
  transcripts: readonly Transcript[],
): string | null {
  const prefix = parseExhibitLabel(label)?.prefix ?? '';
  return findNamedTranscripts(prefix, transcripts)[0]?.id ?? null;
}

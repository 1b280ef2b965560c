import type { Exhibit, Transcript } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import type { ExhibitLabel } from '@/data/repositories/exhibitRepository';
import { getCitedName } from '@/features/citations/getCitedName';
import { parseExhibitLabel, type LabelReference } from './exhibitLabels';
import type { ExhibitReference } from './exhibitReference';
import type { ExhibitMention } from './findExhibitMentions';

/** What a tap on a mention does: open one exhibit, or ask which of the candidates is meant. */
export type ExhibitLink =
  { kind: 'direct'; exhibit: ExhibitLabel } | { kind: 'ambiguous'; candidates: ExhibitLabel[] };

type ExhibitMatch = ExhibitLabel & LabelReference;

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('.', '')
    .split(/[\s,:()-]+/)
    .filter(Boolean);
}

/** The last word of the cited name, in lower case: the `doe` of `Doe Exhibit 7`. */
function getSurnameKey({ deponent, proceeding }: Transcript): string | null {
  if (proceeding !== 'deposition') return null;
  const [name = ''] = deponent.split(',');
  return splitWords(getCitedName(name)).at(-1) ?? null;
}

/** Returns the number under which mentions can reach an exhibit, or null if none can. */
export function getLinkReference({
  label,
  transcriptId,
}: Pick<Exhibit, 'label' | 'transcriptId'>): LabelReference | null {
  const reference = parseExhibitLabel(label);
  // A case-wide `Doe Exhibit 7` is one witness's exhibit, not the case's Exhibit 7.
  return reference?.prefix && transcriptId === null ? null : reference;
}

/** Returns a function that lists the exhibits with a mention's number, except another party's. */
export function createExhibitMatcher(
  exhibits: readonly ExhibitLabel[],
): (mention: ExhibitReference) => ExhibitMatch[] {
  const matchesByNumber = new Map<string, ExhibitMatch[]>();
  for (const exhibit of exhibits) {
    const reference = getLinkReference(exhibit);
    if (!reference) continue;
    const matches = matchesByNumber.get(reference.number) ?? [];
    matches.push({ ...exhibit, ...reference });
    matchesByNumber.set(reference.number, matches);
  }
  return ({ number, party }) =>
    (matchesByNumber.get(number) ?? []).filter(
      (match) => !party || !match.party || match.party === party,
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

  function getRank({ transcriptId }: ExhibitLabel): number {
    if (transcriptId === transcript.id) return 0;
    return transcriptId === null || sameWitnessIds.has(transcriptId) ? 1 : 2;
  }

  /** Returns the matches that may open without a question if there is only one. */
  function selectLikelyMatches(mention: ExhibitMention, matches: ExhibitMatch[]): ExhibitMatch[] {
    if (otherSurnames.has(splitWords(mention.precedingWord).at(-1) ?? '')) return [];
    const ownMatches = matches.filter(({ transcriptId }) => transcriptId === transcript.id);
    const closestMatches =
      ownMatches.length > 0
        ? ownMatches.filter(({ prefix }) => !prefix || splitWords(prefix).includes(surname ?? ''))
        : matches.filter(({ transcriptId }) => transcriptId === null);
    const partyMatches = closestMatches.filter(({ party }) => party && mention.party);
    return partyMatches.length > 0 ? partyMatches : closestMatches;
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

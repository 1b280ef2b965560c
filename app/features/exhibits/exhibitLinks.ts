import type { Exhibit, Transcript } from '../../data/core/entities';
import { getWitnessKey } from '../../data/core/names';
import { parseExhibitLabel, type LabelReference } from './exhibitLabels';
import type { ExhibitMention } from './findExhibitMentions';

/** What a tap on a mention does: open one exhibit, or ask which of the candidates is meant. */
export type ExhibitLink =
  { kind: 'direct'; exhibit: Exhibit } | { kind: 'ambiguous'; candidates: Exhibit[] };

export type LinkResolver = (mention: Omit<ExhibitMention, 'spans'>) => ExhibitLink | null;

interface NumberedExhibit {
  exhibit: Exhibit;
  reference: LabelReference;
}

const NAME_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv', 'md', 'phd', 'esq']);

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('.', '')
    .split(/[\s,:()_]+/)
    .filter(Boolean);
}

function getSurname({ deponent, proceeding }: Transcript): string | null {
  if (proceeding !== 'deposition') return null;
  const [name = ''] = deponent.split(',');
  return splitWords(name).findLast((word) => !NAME_SUFFIXES.has(word)) ?? null;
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

/**
 * Resolves the mentions in `transcript`, given all exhibits and transcripts of its case. Exhibit
 * numbers often restart with each witness, so another transcript's exhibit is only ever a candidate.
 */
export function createLinkResolver(
  transcript: Transcript,
  exhibits: readonly Exhibit[],
  transcripts: readonly Transcript[],
): LinkResolver {
  const exhibitsByNumber = new Map<string, NumberedExhibit[]>();
  for (const exhibit of exhibits) {
    const reference = getLinkReference(exhibit);
    if (!reference) continue;
    const entries = exhibitsByNumber.get(reference.number) ?? [];
    entries.push({ exhibit, reference });
    exhibitsByNumber.set(reference.number, entries);
  }
  const surname = getSurname(transcript);
  const witnessKey = getWitnessKey(transcript.deponent);
  const otherSurnames = new Set(
    transcripts.map(getSurname).filter((otherSurname) => otherSurname !== surname),
  );
  const sameWitnessIds = new Set(
    transcripts
      .filter(({ deponent }) => getWitnessKey(deponent) === witnessKey)
      .map(({ id }) => id),
  );

  function isOwn({ exhibit, reference: { prefix } }: NumberedExhibit): boolean {
    const isNamedForWitness = splitWords(prefix.replaceAll('-', ' ')).some((word) =>
      surname?.split('-').includes(word),
    );
    return exhibit.transcriptId === transcript.id && (prefix === '' || isNamedForWitness);
  }

  function getRank({ transcriptId }: Exhibit): number {
    if (transcriptId === transcript.id) return 0;
    return transcriptId === null || sameWitnessIds.has(transcriptId) ? 1 : 2;
  }

  return ({ number, party, precedingWord }) => {
    const matches = (exhibitsByNumber.get(number) ?? []).filter(
      ({ reference }) => !party || !reference.party || reference.party === party,
    );
    if (matches.length === 0) return null;
    const ownMatches = matches.filter(isOwn);
    const closestMatches = matches.some(({ exhibit }) => exhibit.transcriptId === transcript.id)
      ? ownMatches
      : matches.filter(({ exhibit }) => exhibit.transcriptId === null);
    const partyMatches = closestMatches.filter(({ reference }) => party && reference.party);
    const bestMatches = partyMatches.length > 0 ? partyMatches : closestMatches;
    if (bestMatches.length === 0 || otherSurnames.has(precedingWord)) {
      const candidates = matches.map(({ exhibit }) => exhibit);
      candidates.sort((first, second) => getRank(first) - getRank(second));
      return { kind: 'ambiguous', candidates };
    }
    const candidates = bestMatches.map(({ exhibit }) => exhibit);
    const [exhibit] = candidates;
    return exhibit && candidates.length === 1
      ? { kind: 'direct', exhibit }
      : { kind: 'ambiguous', candidates };
  };
}

export function getLinkedExhibits(link: ExhibitLink | null): Exhibit[] {
  if (!link) return [];
  return link.kind === 'direct' ? [link.exhibit] : link.candidates;
}

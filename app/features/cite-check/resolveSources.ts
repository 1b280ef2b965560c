import { uniq, uniqBy } from 'es-toolkit';
import { foldText } from '@/data/core/searchText';
import type { Pinpoint } from './findMentions';
import { assertCitationCount, type BriefCitation } from './parseBrief';

/** What a brief calls one transcript. The user is asked at most once for each `key`. */
export interface Source {
  key: string;
  label: string;
  /** The names to look up. */
  names: string[];
  /** True if the brief itself leaves open which of several sources it means. */
  isAmbiguous: boolean;
}

export interface TestimonyCitation extends Omit<BriefCitation, 'source'> {
  source: Source;
}

/** The last list of citations, to which `Id.` refers. A null source is not testimony. */
interface Antecedent {
  groupId: number;
  members: { source: Source | null; pinpoints: Pinpoint[] }[];
}

function getKey(name: string): string {
  return foldText(name)
    .replace(/\bexh(?:ibit)?\b/, 'ex')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function createSource(name: string): Source {
  return { key: getKey(name), label: name, names: [name], isAmbiguous: false };
}

function combineSources(key: string, label: string, sources: readonly Source[]): Source {
  return { key, label, names: uniq(sources.flatMap(({ names }) => names)), isAmbiguous: true };
}

class SourceResolver {
  private readonly sourceByDefinedKey = new Map<string, Source>();
  private last: Antecedent | undefined;
  /** Writers differ on whether `Id.` looks across the border between the body and footnotes. */
  private readonly lastByPart: { body?: Antecedent; footnotes?: Antecedent } = {};

  /** Call it for each citation in reading order. Returns null for one that is not to testimony. */
  resolveCitation(citation: BriefCitation): TestimonyCitation | null {
    const part = citation.footnoteNumber === null ? 'body' : 'footnotes';
    const { source, pinpoints } =
      citation.kind === 'id'
        ? this.resolveId(citation, this.lastByPart[part])
        : { source: this.resolveName(citation), pinpoints: citation.pinpoints };
    if (source) this.defineNames(citation.definedNames, source);

    if (this.last?.groupId !== citation.groupId)
      this.last = { groupId: citation.groupId, members: [] };
    this.last.members.push({ source, pinpoints });
    this.lastByPart[part] = this.last;
    return source && pinpoints.length > 0 ? { ...citation, source, pinpoints } : null;
  }

  private resolveName({ kind, source: name, pinpoints }: BriefCitation): Source | null {
    if (kind === 'other') return null;
    const keyWords = getKey(name).split(' ');
    for (let count = keyWords.length; count > 0; count -= 1) {
      const defined = this.sourceByDefinedKey.get(keyWords.slice(0, count).join(' '));
      if (defined && count === keyWords.length) return defined;
      // The rest adds a volume or a date to the defined name.
      const rest = /\b(?:vol\b|volume\b|[A-Z][a-z]{2,8}\.? \d|\d+\/).*/i.exec(name)?.[0];
      if (defined && rest && !defined.isAmbiguous && !/\d|vol/i.test(defined.label)) {
        return createSource(`${defined.label} ${rest}`);
      }
    }
    const hasLines = pinpoints.some((pinpoint) => 'range' in pinpoint);
    return kind === 'exhibit' && !hasLines ? null : createSource(name);
  }

  private defineNames(names: readonly string[], source: Source): void {
    for (const name of names) {
      const key = getKey(name);
      const earlier = this.sourceByDefinedKey.get(key);
      // Two declarations can each have an Exhibit B.
      const isRedefined = earlier && !earlier.names.some((other) => source.names.includes(other));
      this.sourceByDefinedKey.set(
        key,
        isRedefined ? combineSources(key, name, [earlier, source]) : source,
      );
    }
  }

  private resolveId(
    citation: BriefCitation,
    lastInPart: Antecedent | undefined,
  ): Antecedent['members'][number] {
    const { last } = this;
    const previous = last?.members.at(-1);
    const isInList = last?.groupId === citation.groupId;
    const members = isInList
      ? last.members.slice(-1)
      : uniq([lastInPart, last]).flatMap((item) => item?.members ?? []);
    const sources = uniqBy(
      members.flatMap(({ source }) => source ?? []),
      ({ key }) => key,
    );
    const hasOther = members.some(({ source }) => source === null);
    const hasLines = citation.pinpoints.some((pinpoint) => 'range' in pinpoint);
    if (
      sources.length === 0 ||
      (previous?.source === null && !hasLines && members.length === last?.members.length)
    ) {
      return { source: null, pinpoints: [] };
    }
    const inherited = members.findLast(({ source }) => source)?.pinpoints ?? [];
    const pinpoints = citation.pinpoints.length > 0 ? citation.pinpoints : inherited;
    const isCertain = sources.length === 1 && !hasOther;
    const key = `id ${citation.footnoteNumber} ${citation.startOffset}`;
    return {
      source: isCertain ? (sources[0] as Source) : combineSources(key, citation.label, sources),
      pinpoints,
    };
  }
}

/** Returns the citations to testimony, with `Id.`, exhibit labels and short names resolved. */
export function resolveSources(citations: readonly BriefCitation[]): TestimonyCitation[] {
  const resolver = new SourceResolver();
  const testimonyCitations = citations.flatMap(
    (citation) => resolver.resolveCitation(citation) ?? [],
  );
  assertCitationCount(testimonyCitations.length);
  return testimonyCitations;
}

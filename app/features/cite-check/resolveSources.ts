import { compact, uniq, uniqBy } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { foldText } from '@/data/core/searchText';
import { splitAtVolumeOrDate } from '@/features/citations/getCitedName';
import { t } from '@/i18n';
import { assertCitationCount, type BriefCitation, type BriefQuotation } from './findCitations';
import { hasLines, type Pinpoint } from './findMentions';
import { ROW_END_HYPHEN } from './wrappedRows';

// Matching takes time in proportion to products of these numbers. No real brief comes near them.
const MAX_RANGES_PER_CITATION = 200;
const MAX_QUOTATION_LENGTH = 20_000;
const MAX_ALTERATIONS_PER_QUOTATION = 200;
const MAX_COMPARISON_COUNT = 50_000;
/** An `Id.` after a longer list offers only its last sources. */
const MAX_ANTECEDENT_COUNT = 20;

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
  const names = uniq(['-', ''].map((hyphen) => name.replaceAll(ROW_END_HYPHEN, hyphen)));
  return { key: getKey(name), label: name, names, isAmbiguous: false };
}

function combineSources(key: string, label: string, sources: readonly Source[]): Source {
  return { key, label, names: uniq(sources.flatMap(({ names }) => names)), isAmbiguous: true };
}

/** Two citations that name no source need not have the same one, so each has its own key. */
function createUnnamedSource(citation: BriefCitation, candidates: readonly Source[]): Source {
  const key = `at ${citation.footnoteNumber} ${citation.startOffset}`;
  return combineSources(key, citation.label, candidates);
}

class SourceResolver {
  private readonly sourceByDefinedKey = new Map<string, Source>();
  private last: Antecedent | undefined;
  private lastSource: Source | undefined;
  /** Writers differ on whether `Id.` can refer from the body to a footnote, or the reverse. */
  private readonly lastByPart: { body?: Antecedent; footnotes?: Antecedent } = {};

  /** Call it for each citation in reading order. Returns null for one that is not to testimony. */
  resolveCitation(citation: BriefCitation): TestimonyCitation | null {
    const part = citation.footnoteNumber === null ? 'body' : 'footnotes';
    const { source, pinpoints } =
      citation.kind === 'id'
        ? this.resolveId(citation, this.lastByPart[part])
        : { source: this.resolveName(citation), pinpoints: citation.pinpoints };
    if (source) this.defineNames(citation.definedNames, source);

    const hasPinpoint = pinpoints.length > 0 || citation.ambiguousText !== null;
    const result = source && hasPinpoint ? { ...citation, source, pinpoints } : null;
    if (citation.isParenthetical) return result;

    this.lastSource = source ?? this.lastSource;
    if (this.last?.groupId !== citation.groupId)
      this.last = { groupId: citation.groupId, members: [] };
    this.last.members.push({ source, pinpoints });
    this.last.members = this.last.members.slice(-MAX_ANTECEDENT_COUNT);
    this.lastByPart[part] = this.last;
    return result;
  }

  private resolveName(citation: BriefCitation): Source | null {
    const { kind, source: name } = citation;
    if (kind === 'other') return null;
    if (name === '') return createUnnamedSource(citation, []);
    const keyWords = getKey(name).split(' ');
    for (let count = keyWords.length; count > 0; count -= 1) {
      const definedSource = this.sourceByDefinedKey.get(keyWords.slice(0, count).join(' '));
      if (definedSource && count === keyWords.length) return definedSource;
      if (!definedSource || definedSource.isAmbiguous) continue;
      // `JD Vol. 2` adds a volume or a date to a defined name that has neither.
      const [, rest] = splitAtVolumeOrDate(name);
      if (rest && !/\d/.test(definedSource.label) && !splitAtVolumeOrDate(definedSource.label)[1]) {
        return createSource(`${definedSource.label} ${rest}`);
      }
    }
    return kind === 'exhibit' && !hasLines(citation) ? null : createSource(name);
  }

  private defineNames(names: readonly string[], source: Source): void {
    for (const name of names) {
      const key = getKey(name);
      const earlierSource = this.sourceByDefinedKey.get(key);
      // Two declarations can each have an Exhibit B.
      const isRedefined =
        earlierSource && !earlierSource.names.some((other) => source.names.includes(other));
      this.sourceByDefinedKey.set(
        key,
        isRedefined ? combineSources(key, name, [earlierSource, source]) : source,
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
    // A case or a letter has no lines, so `Id. at 5:1` after one means an earlier source.
    if (sources.length === 0 && hasLines(citation) && !members.some(hasLines)) {
      const source = createUnnamedSource(citation, compact([this.lastSource]));
      return { source, pinpoints: citation.pinpoints };
    }
    const followsOnlyOther = previous?.source === null && members.length === last?.members.length;
    if (sources.length === 0 || (followsOnlyOther && !hasLines(citation))) {
      return {
        source: null,
        pinpoints: citation.pinpoints.length > 0 ? citation.pinpoints : (previous?.pinpoints ?? []),
      };
    }
    const inheritedPinpoints = members.findLast(({ source }) => source)?.pinpoints ?? [];
    const pinpoints = citation.pinpoints.length > 0 ? citation.pinpoints : inheritedPinpoints;
    const isCertain = sources.length === 1 && !hasOther;
    return {
      source: isCertain ? (sources[0] as Source) : createUnnamedSource(citation, sources),
      pinpoints,
    };
  }
}

function isTooLong({ text }: BriefQuotation): boolean {
  return (
    text.length > MAX_QUOTATION_LENGTH ||
    text.split(/\[|…|[.*] ?[.*] ?[.*]/).length > MAX_ALTERATIONS_PER_QUOTATION
  );
}

function assertWithinLimits(citations: readonly TestimonyCitation[]): void {
  assertCitationCount(citations.length);
  let comparisonCount = 0;
  for (const { label, pinpoints, groupQuotations, ownQuotations } of citations) {
    const quotations = [...groupQuotations, ...ownQuotations];
    comparisonCount += (quotations.length + 1) * pinpoints.length;
    const isRefused =
      comparisonCount > MAX_COMPARISON_COUNT ||
      pinpoints.length > MAX_RANGES_PER_CITATION ||
      quotations.some(isTooLong);
    if (!isRefused) continue;
    throw new UserFacingError(
      `A citation with ${pinpoints.length} ranges and ${quotations.length} quotations exceeds a limit at comparisonCount ${comparisonCount}`,
      t('citeCheck.errors.tooComplex', { label: label.slice(0, 40) }),
    );
  }
}

/** Returns the citations to testimony, with `Id.`, exhibit labels and short names resolved. */
export function resolveSources(citations: readonly BriefCitation[]): TestimonyCitation[] {
  const resolver = new SourceResolver();
  const testimonyCitations = citations.flatMap(
    (citation) => resolver.resolveCitation(citation) ?? [],
  );
  assertWithinLimits(testimonyCitations);
  return testimonyCitations;
}

import { UserFacingError } from '@/data/core/errors';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import { collapseWhitespace } from '@/data/core/names';
import type { YieldPoint } from '@/data/core/progress';
import type { TextSpan } from '@/data/core/transcriptText';
import { t } from '@/i18n';
import { FOOTNOTE_MARKER, type Brief } from './brief';
import { findMentions, type Mention } from './findMentions';
import {
  findBlockQuotations,
  findInlineQuotations,
  maskQuotations,
  type QuotedSpan,
} from './findQuotations';

const MAX_CITATION_COUNT = 5000;
/** One citation to a case or a document is several mentions, and some mentions are not citations. */
const OTHER_MENTION_WEIGHT = 1 / 16;
const MAX_SENTENCE_LENGTH = 2000;
/** The longest run of sources before a transcript's, as in `Lee Decl. ¶ 4, Ex. A, ECF No. 45 (…)`. */
const MAX_ENCLOSING_SOURCE_COUNT = 6;
/** Quotations and parentheses between two citations are masked, but keep their length. */
const MAX_GAP_LENGTH = 600;

export interface BriefQuotation {
  text: string;
  /** False for an earlier quotation of the paragraph, which can have another source. */
  isAttributed: boolean;
}

/** A citation of any kind, with the words of the brief that it supports. */
export interface BriefCitation extends Mention {
  /** The citation as written. */
  label: string;
  sentence: string;
  footnoteNumber: number | null;
  /** True in the explanatory parenthesis of testimony, to which a later `Id.` still refers. */
  isParenthetical: boolean;
  /** The citations of one list (`A; B`) share this number and their sentence. */
  groupId: number;
  /** Those of the group are one shared array, since any member can be their source. */
  groupQuotations: BriefQuotation[];
  /** From the parenthesis after this citation. */
  ownQuotations: BriefQuotation[];
}

/** A list of citations, or the reference to a footnote that starts with one. */
interface Group extends TextSpan {
  members: BriefCitation[];
  canCiteTestimony: boolean;
}

// The lookbehind skips abbreviations and initials.
const SENTENCE_END =
  /\n|[.?!](?<!\b(?:Mrs?|Ms|Dr|Jr|St|Inc|Co|Corp|Ltd|No|Exh?|v|e\.g|i\.e|[Cc]f|[A-Z]|Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)\.)["”’')\]]*\uE001*[ \t]+(?=[^a-z])/g;
const SIGNAL =
  /^(?:[\s([,;\uE000\uE001]|\b(?:see|also|but|cf|e\.g|accord|compare|generally|citing|quoting)\b\.?)*$/i;
const LIST_GAP =
  /^[\s).,]*(?:\([^\n]*\)[\s.]*)?(?:;|,|\bwith\b|\band\b)\s*(?:(?:see|also|but|cf|e\.g|accord|and)\b[\s.,]*)*$/i;
const OPEN_PARENTHESIS = /^,?\s*(?:\([^()\n]*\)\s*)*\([^()\n]*$/;
const PROSE = /\n|(?<![\w'’])(?!(?:at|of|to|see|also|citing|quoting)\b)[a-z]{2}/;

function canCiteTestimony({ kind, pinpoints }: Mention): boolean {
  return kind === 'id' || (kind !== 'other' && pinpoints.length > 0);
}

function findIndexFrom(spans: readonly TextSpan[], offset: number): number {
  return findFirstIndex(spans.length, (index) => (spans[index] as TextSpan).startOffset >= offset);
}

/** The body or one footnote. */
class BriefPart {
  readonly citations: BriefCitation[] = [];
  readonly citationGroups: Group[] = [];
  private quotations: QuotedSpan[] = [];
  private maskedText = '';
  /** The offset at which each sentence starts, in order. */
  private sentenceStarts: number[] = [];

  constructor(
    private readonly text: string,
    private readonly footnoteNumber: number | null,
  ) {}

  async findCitations(createGroupId: () => number, yieldIfDue: YieldPoint): Promise<void> {
    const { text, footnoteNumber } = this;
    const inlineQuotations = findInlineQuotations(text);
    await yieldIfDue();
    const mentions: Mention[] = [];
    let citationCount = 0;
    for (const mention of findMentions(maskQuotations(text, inlineQuotations))) {
      mentions.push(mention);
      citationCount += mention.kind === 'transcript' ? 1 : OTHER_MENTION_WEIGHT;
      assertCitationCount(citationCount);
      await yieldIfDue();
    }

    const blocks = findBlockQuotations(text, mentions);
    const isOutsideBlocks = ({ startOffset }: TextSpan): boolean =>
      startOffset >= (blocks[findIndexFrom(blocks, startOffset + 1) - 1]?.endOffset ?? 0);
    this.quotations = [...blocks, ...inlineQuotations.filter(isOutsideBlocks)].sort(
      (first, second) => first.startOffset - second.startOffset,
    );
    this.maskedText = maskQuotations(text, this.quotations);
    await yieldIfDue();

    for (const mention of mentions.filter(isOutsideBlocks)) {
      const { startOffset, endOffset } = mention;
      const last = this.citationGroups.at(-1);
      const gap =
        last &&
        startOffset - last.endOffset < MAX_GAP_LENGTH &&
        this.maskedText.slice(last.endOffset, startOffset);
      const sibling = gap && LIST_GAP.test(gap) ? last.members[0] : undefined;
      const citation: BriefCitation = {
        ...mention,
        label: collapseWhitespace(text.slice(startOffset, endOffset)),
        sentence: '',
        footnoteNumber,
        isParenthetical: Boolean(gap && last.canCiteTestimony && OPEN_PARENTHESIS.test(gap)),
        groupId: sibling?.groupId ?? createGroupId(),
        groupQuotations: sibling?.groupQuotations ?? [],
        ownQuotations: [],
      };
      this.citations.push(citation);
      if (!sibling)
        this.citationGroups.push({ startOffset, endOffset, members: [], canCiteTestimony: false });
      const group = this.citationGroups.at(-1) as Group;
      group.members.push(citation);
      group.endOffset = endOffset;
      group.canCiteTestimony ||= canCiteTestimony(mention);
    }
    this.sentenceStarts = this.findSentenceStarts();
  }

  /** Returns the group with which this part starts, if it does. */
  getLeadingGroup(): Group | undefined {
    const [group] = this.citationGroups;
    return group && SIGNAL.test(this.text.slice(0, group.startOffset)) ? group : undefined;
  }

  /** Lets the leading group of a footnote stand at its reference, unless the body cites there itself. */
  addFootnoteGroups(groupByOffset: ReadonlyMap<number, Group>): void {
    const footnoteGroups = [...groupByOffset].flatMap(([offset, group]) => {
      const index = findIndexFrom(this.citationGroups, offset);
      const [previous, next] = [this.citationGroups[index - 1], this.citationGroups[index]];
      const isCitedInBody =
        (next?.canCiteTestimony && this.isSignal(offset, next.startOffset)) ||
        (previous && offset - previous.endOffset < 4);
      return isCitedInBody ? [] : [{ ...group, startOffset: offset, endOffset: offset + 1 }];
    });
    this.citationGroups.push(...footnoteGroups);
    this.citationGroups.sort((first, second) => first.startOffset - second.startOffset);
  }

  /** Gives each citation its sentence and the quotations that it is cited for. */
  async attachContext(yieldIfDue: YieldPoint): Promise<void> {
    for (const [index, group] of this.citationGroups.entries()) {
      const sentence = this.getSentence(group, this.citationGroups[index - 1]);
      for (const member of group.members) member.sentence ||= sentence;
      await yieldIfDue();
    }
    for (const quotation of this.quotations) {
      this.attachQuotation(quotation);
      await yieldIfDue();
    }
  }

  private findSentenceStarts(): number[] {
    const starts = [...this.maskedText.matchAll(SENTENCE_END)].flatMap((match) => {
      const citation = this.citations[findIndexFrom(this.citations, match.index + 1) - 1];
      const isInCitation = citation && match.index + 1 < citation.endOffset;
      return isInCitation ? [] : [match.index + match[0].length];
    });
    return [0, ...starts];
  }

  private getSentenceSpan(offset: number): TextSpan {
    const { sentenceStarts: starts } = this;
    const index = findFirstIndex(starts.length, (other) => (starts[other] as number) > offset);
    return { startOffset: starts[index - 1] ?? 0, endOffset: starts[index] ?? this.text.length };
  }

  private isSignal(startOffset: number, endOffset: number): boolean {
    return endOffset - startOffset < 40 && SIGNAL.test(this.text.slice(startOffset, endOffset));
  }

  /** Returns the sentence that `group` stands in, or the one before a sentence of citations. */
  private getSentence(group: Group, previous: Group | undefined): string {
    const own = this.getSentenceSpan(group.startOffset);
    const isCitationSentence = this.isSignal(own.startOffset, group.startOffset);
    const before = this.getSentenceSpan(own.startOffset - 1);
    const hasSentenceBefore =
      own.startOffset > 0 && (previous?.startOffset ?? -1) < before.startOffset;
    const { startOffset, endOffset } =
      isCitationSentence && hasSentenceBefore && !this.isFollowedByProse(group) ? before : own;
    const sentence = this.text.slice(
      startOffset,
      Math.min(endOffset, startOffset + MAX_SENTENCE_LENGTH),
    );
    return collapseWhitespace(sentence.replace(/[\uE000\uE001]/g, ''));
  }

  /** True for `Doe Dep. 12:4 shows that`, where the citation is the subject of a sentence. */
  private isFollowedByProse({ endOffset }: Group): boolean {
    return /^,? [a-z]/.test(this.text.slice(endOffset, endOffset + 3));
  }

  /** Returns the group at `index` or, past the papers that enclose or cite it, the one with testimony. */
  private findTestimonyGroup(index: number): Group | undefined {
    const groups = this.citationGroups.slice(index, index + MAX_ENCLOSING_SOURCE_COUNT + 1);
    for (const [position, group] of groups.entries()) {
      const gapOffset = groups[position - 1]?.endOffset ?? group.startOffset;
      const isApart =
        group.startOffset - gapOffset > MAX_GAP_LENGTH ||
        PROSE.test(this.maskedText.slice(gapOffset, group.startOffset));
      if (isApart) return undefined;
      if (group.canCiteTestimony) return group;
    }
    return undefined;
  }

  private attachQuotation({ text, startOffset, endOffset, isBlock }: QuotedSpan): void {
    const citation = this.citations[findIndexFrom(this.citations, startOffset) - 1];
    const gap =
      citation &&
      this.maskedText.slice(
        citation.endOffset,
        Math.min(startOffset, citation.endOffset + MAX_GAP_LENGTH),
      );
    if (gap && OPEN_PARENTHESIS.test(gap)) {
      citation.ownQuotations.push({ text, isAttributed: !/quoting/.test(gap) });
      return;
    }

    const index = findIndexFrom(this.citationGroups, endOffset);
    const [previous, next] = [this.citationGroups[index - 1], this.citationGroups[index]];
    const sentence = this.getSentenceSpan(startOffset);
    const attachToGroup = (group: Group | undefined, isAttributed: boolean): void => {
      // In a list with a case or a document, either can be the source.
      const isCertain = isAttributed && group?.members.every(canCiteTestimony);
      group?.members[0]?.groupQuotations.push({ text, isAttributed: isCertain === true });
    };

    // The sentence before a block quotation introduces it.
    const introduction = this.getSentenceSpan(startOffset - (isBlock ? 1 : 0));
    const isNear = (fromOffset: number, toOffset: number): boolean =>
      toOffset - fromOffset < MAX_SENTENCE_LENGTH &&
      !this.text.slice(fromOffset, toOffset).includes('\n');

    if (
      next &&
      (next.startOffset < sentence.endOffset || this.isSignal(sentence.endOffset, next.startOffset))
    ) {
      attachToGroup(this.findTestimonyGroup(index), next.canCiteTestimony);
    } else if (previous && previous.startOffset >= introduction.startOffset) {
      attachToGroup(previous, true);
    } else if (next && isNear(endOffset + (isBlock ? 1 : 0), next.startOffset)) {
      attachToGroup(this.findTestimonyGroup(index), false);
    } else if (previous && isNear(previous.endOffset, startOffset)) {
      // `… Doe Dep. 12:4. He added "…"` leaves the citation to be understood.
      const sentenceBefore = this.getSentenceSpan(sentence.startOffset - 1);
      if (previous.endOffset > sentenceBefore.startOffset) attachToGroup(previous, false);
    }
  }
}

export function assertCitationCount(citationCount: number): void {
  if (citationCount <= MAX_CITATION_COUNT) return;
  throw new UserFacingError(
    `The brief has more than ${MAX_CITATION_COUNT} citations`,
    t('citeCheck.errors.tooManyCitations', { maxCount: MAX_CITATION_COUNT }),
  );
}

/** Returns the citations of every kind in reading order: a footnote's follow its reference. */
export async function parseBrief(brief: Brief, yieldIfDue: YieldPoint): Promise<BriefCitation[]> {
  let groupCount = 0;
  const createGroupId = (): number => (groupCount += 1);
  const body = new BriefPart(brief.body, null);
  await body.findCitations(createGroupId, yieldIfDue);

  const entries = body.citations.map((citation) => ({ offset: citation.startOffset, citation }));
  const footnoteParts: BriefPart[] = [];
  const groupByOffset = new Map<number, Group>();
  let offset = -1;
  for (const { text, number } of brief.footnotes) {
    offset = brief.body.indexOf(FOOTNOTE_MARKER, offset + 1);
    const part = new BriefPart(text, number);
    await part.findCitations(createGroupId, yieldIfDue);
    footnoteParts.push(part);
    for (const citation of part.citations) entries.push({ offset, citation });
    const leadingGroup = part.getLeadingGroup();
    if (leadingGroup) groupByOffset.set(offset, leadingGroup);
  }
  body.addFootnoteGroups(groupByOffset);
  for (const part of [body, ...footnoteParts]) await part.attachContext(yieldIfDue);
  return entries
    .map((entry, index) => ({ ...entry, index }))
    .sort((first, second) => first.offset - second.offset || first.index - second.index)
    .map(({ citation }) => citation);
}

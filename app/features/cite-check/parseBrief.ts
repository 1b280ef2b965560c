import { findFirstIndex } from '@/data/core/findFirstIndex';
import { collapseWhitespace } from '@/data/core/names';
import type { YieldPoint } from '@/data/core/progress';
import type { TextSpan } from '@/data/core/transcriptText';
import { BLOCK_MARKER, FOOTNOTE_MARKER, type Brief } from './brief';
import {
  canCiteTestimony,
  findCitations,
  findIndexFrom,
  MAX_GAP_LENGTH,
  OPEN_PARENTHESIS,
  type BriefCitation,
  type BriefPart,
  type Group,
} from './findCitations';
import {
  findUnmarkedPassage,
  MAX_PLAIN_BLOCK_LENGTH,
  removeCitationLead,
  type QuotedSpan,
} from './findQuotations';

/** Bounds the sentence that is shown, and the distance between a quotation and its citation. */
const MAX_SENTENCE_LENGTH = 2000;
/** The longest run of sources before a transcript's, as in `Lee Decl. ¶ 4, Ex. A, ECF No. 45 (…)`. */
const MAX_ENCLOSING_SOURCE_COUNT = 6;

// The lookbehind skips abbreviations and initials.
const SENTENCE_END =
  /\n|[.?!](?<!\b(?:Mrs?|Ms|Dr|Jr|St|Inc|Co|Corp|Ltd|No|Exh?|v|e\.g|i\.e|[Cc]f|[A-Z]|Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)\.)["”’')\]]*\uE001*[ \t]+(?=[^a-z])/g;
/** Text with only introductory signals, such as `See also`, and punctuation. */
const SIGNAL =
  /^(?:[\s([,;\uE000\uE001]|\b(?:see|also|but|cf|e\.g|accord|compare|generally|citing|quoting)\b\.?)*$/i;
/** A lowercase word other than those that join two sources. */
const PROSE = /\n|(?<![\w'’])(?!(?:at|of|to|see|also|citing|quoting)\b)[a-z]{2}/;

/** Relates the citations of one BriefPart to its sentences and quotations. */
class ContextFinder {
  private readonly text: string;
  private readonly maskedText: string;
  private readonly citationGroups: Group[];
  /** The offset at which each sentence starts, in order. */
  private readonly sentenceStarts: number[];

  constructor(private readonly part: BriefPart) {
    this.text = part.text;
    this.maskedText = part.maskedText;
    this.citationGroups = [...part.citationGroups];
    this.sentenceStarts = this.findSentenceStarts();
  }

  /** Returns the group with which this part starts, if it does. */
  getLeadingGroup(): Group | undefined {
    const [group] = this.citationGroups;
    return group && SIGNAL.test(this.text.slice(0, group.startOffset)) ? group : undefined;
  }

  /** Adds each footnote's leading group at its reference's offset, unless the body has a citation there. */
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
      this.attachPassageBefore(index);
      this.attachPassageAfter(group);
      await yieldIfDue();
    }
    for (const quotation of this.part.quotations) {
      this.attachQuotation(quotation);
      await yieldIfDue();
    }
  }

  private findSentenceStarts(): number[] {
    const starts = [...this.maskedText.matchAll(SENTENCE_END)].flatMap((match) => {
      const citation = this.part.citations[findIndexFrom(this.part.citations, match.index + 1) - 1];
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

  /** No signal has 40 characters, so a longer span is rejected without slicing it. */
  private isSignal(startOffset: number, endOffset: number): boolean {
    return endOffset - startOffset < 40 && SIGNAL.test(this.text.slice(startOffset, endOffset));
  }

  /** Returns the sentence that contains `group` or, if that has only citations, the one before it. */
  private getSentence(group: Group, previous: Group | undefined): string {
    const sentenceSpan = this.getSentenceSpan(group.startOffset);
    const isCitationSentence = this.isSignal(sentenceSpan.startOffset, group.startOffset);
    const before = this.getSentenceSpan(sentenceSpan.startOffset - 1);
    const hasSentenceBefore =
      sentenceSpan.startOffset > 0 && (previous?.startOffset ?? -1) < before.startOffset;
    const { startOffset, endOffset } =
      isCitationSentence && hasSentenceBefore && !this.isFollowedByProse(group)
        ? before
        : sentenceSpan;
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

  /** Returns the first testimony group from `index` on, skipping the filings that enclose or cite it. */
  private findTestimonyGroup(index: number): Group | undefined {
    const groups = this.citationGroups.slice(index, index + MAX_ENCLOSING_SOURCE_COUNT + 1);
    for (const [position, group] of groups.entries()) {
      const gapOffset = groups[position - 1]?.endOffset ?? group.startOffset;
      const isSeparate =
        group.startOffset - gapOffset > MAX_GAP_LENGTH ||
        PROSE.test(this.maskedText.slice(gapOffset, group.startOffset));
      if (isSeparate) return undefined;
      if (group.canCiteTestimony) return group;
    }
    return undefined;
  }

  /** Attaches the text without quotation marks that the group at `index` can be the citation of. */
  private attachPassageBefore(index: number): void {
    const [previous, group] = [this.citationGroups[index - 1], this.citationGroups[index] as Group];
    const endOffset = group.startOffset;
    const minOffset = Math.max(previous?.endOffset ?? 0, endOffset - MAX_PLAIN_BLOCK_LENGTH);
    const { quotations } = this.part;
    const block = quotations
      .slice(findIndexFrom(quotations, minOffset), findIndexFrom(quotations, endOffset))
      .findLast(({ isBlock }) => isBlock);
    const passage = findUnmarkedPassage(this.maskedText, {
      startOffset: block?.endOffset ?? minOffset,
      endOffset,
    });
    // Without Word's formatting, nothing shows whether a block's last answer continues up to the citation.
    const canContinue =
      block &&
      !this.text.startsWith(BLOCK_MARKER, block.startOffset) &&
      !this.isSignal(block.endOffset, endOffset);
    const startOffset = passage?.startOffset ?? (canContinue ? block.startOffset : undefined);
    if (startOffset === undefined) return;
    // A citation in the introducing sentence is the source of what follows it.
    if (previous && previous.endOffset > this.getSentenceSpan(startOffset - 1).startOffset) return;

    const passageText = this.text.slice(startOffset, endOffset);
    const text = removeCitationLead(passageText);
    const isCertain =
      passage?.isIntroduced &&
      group.members.every(canCiteTestimony) &&
      !passageText.includes('See', text.length) &&
      /^[\s.)]{0,3}(?:\n|$)/.test(this.text.slice(group.endOffset, group.endOffset + 4));
    const quotation = { text, isAttributed: true, isUncertain: !isCertain };
    this.findTestimonyGroup(index)?.members[0]?.groupQuotations.push(quotation);
  }

  /** Attaches the paragraph after `He swore (Doe Dep. 4:3):`, unless it is a quotation already. */
  private attachPassageAfter({ endOffset, members }: Group): void {
    const after = this.maskedText.slice(endOffset, endOffset + MAX_PLAIN_BLOCK_LENGTH);
    const length = /^[^.\n]*:\n[^\n]*/.exec(after)?.[0].length ?? 0;
    const span = { startOffset: endOffset, endOffset: endOffset + length };
    const passage = findUnmarkedPassage(this.maskedText, span);
    if (!passage) return;
    const text = this.text.slice(passage.startOffset, span.endOffset);
    members[0]?.groupQuotations.push({ text, isAttributed: true, isUncertain: true });
  }

  private attachQuotation({ text, startOffset, endOffset, isBlock }: QuotedSpan): void {
    const citation = this.part.citations[findIndexFrom(this.part.citations, startOffset) - 1];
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
      // `… Doe Dep. 12:4. He added "…"` implies the previous citation.
      const sentenceBefore = this.getSentenceSpan(sentence.startOffset - 1);
      if (previous.endOffset > sentenceBefore.startOffset) attachToGroup(previous, false);
    }
  }
}

/** Returns the citations of every kind in reading order: a footnote's follow its reference. */
export async function parseBrief(brief: Brief, yieldIfDue: YieldPoint): Promise<BriefCitation[]> {
  const totals = { citationCount: 0, mentionCount: 0, groupCount: 0 };
  const bodyPart = await findCitations(brief.body, null, totals, yieldIfDue);
  const body = new ContextFinder(bodyPart);

  const entries = bodyPart.citations.map((citation) => ({
    offset: citation.startOffset,
    citation,
  }));
  const footnotes: ContextFinder[] = [];
  const groupByOffset = new Map<number, Group>();
  let offset = -1;
  for (const { text, number } of brief.footnotes) {
    offset = brief.body.indexOf(FOOTNOTE_MARKER, offset + 1);
    const part = await findCitations(text, number, totals, yieldIfDue);
    for (const citation of part.citations) entries.push({ offset, citation });
    const footnote = new ContextFinder(part);
    footnotes.push(footnote);
    const leadingGroup = footnote.getLeadingGroup();
    if (leadingGroup) groupByOffset.set(offset, leadingGroup);
  }
  body.addFootnoteGroups(groupByOffset);
  for (const finder of [body, ...footnotes]) await finder.attachContext(yieldIfDue);
  return entries
    .map((entry, index) => ({ ...entry, index }))
    .sort((first, second) => first.offset - second.offset || first.index - second.index)
    .map(({ citation }) => citation);
}

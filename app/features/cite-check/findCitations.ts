import { UserFacingError } from '@/data/core/errors';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import { collapseWhitespace } from '@/data/core/names';
import type { YieldPoint } from '@/data/core/progress';
import type { TextSpan } from '@/data/core/transcriptText';
import { t } from '@/i18n';
import { findMentions, hasLines, type Mention } from './findMentions';
import {
  findBlockQuotations,
  findInlineQuotations,
  maskQuotations,
  type QuotedSpan,
} from './findQuotations';

const MAX_CITATION_COUNT = 5000;
/** One citation to a case or a document is several mentions, and some mentions are not citations. */
const MAX_MENTIONS_PER_CITATION = 16;
/** Quotations and parentheses between two citations are masked, but keep their length. */
export const MAX_GAP_LENGTH = 600;

const LIST_GAP =
  /^[\s).,]*(?:\([^\n]*\)[\s.]*)?(?:;|,|\bwith\b|\band\b)\s*(?:(?:see|also|but|cf|e\.g|accord|and)\b[\s.,]*)*$/i;
export const OPEN_PARENTHESIS = /^,?\s*(?:\([^()\n]*\)\s*)*\([^()\n]*$/;

export interface BriefQuotation {
  text: string;
  /** False for an earlier quotation of the paragraph, which can have another source. */
  isAttributed: boolean;
  /** True for a passage without quotation marks that can also be the brief's own words. */
  isUncertain?: boolean;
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
export interface Group extends TextSpan {
  members: BriefCitation[];
  canCiteTestimony: boolean;
}

/** The body or one footnote. Each list is in order of its offsets. */
export interface BriefPart {
  text: string;
  /** `text` with the words of `quotations` masked. */
  maskedText: string;
  quotations: QuotedSpan[];
  citations: BriefCitation[];
  citationGroups: Group[];
}

/** Running totals over the parts of one brief, so that it is refused as soon as one passes a limit. */
export type BriefTotals = Record<'citationCount' | 'mentionCount' | 'groupCount', number>;

export function canCiteTestimony({ kind, pinpoints }: Mention): boolean {
  return kind === 'id' || (kind !== 'other' && pinpoints.length > 0);
}

export function findIndexFrom(spans: readonly TextSpan[], offset: number): number {
  return findFirstIndex(spans.length, (index) => (spans[index] as TextSpan).startOffset >= offset);
}

export function assertCitationCount(citationCount: number): void {
  if (citationCount <= MAX_CITATION_COUNT) return;
  throw new UserFacingError(
    `citationCount ${Math.ceil(citationCount)} is more than ${MAX_CITATION_COUNT}`,
    t('citeCheck.errors.tooManyCitations', { maxCount: MAX_CITATION_COUNT }),
  );
}

/** Finds the quotations and citations of `text`. The citations have no sentence or quotation yet. */
export async function findCitations(
  text: string,
  footnoteNumber: number | null,
  totals: BriefTotals,
  yieldIfDue: YieldPoint,
): Promise<BriefPart> {
  const inlineQuotations = findInlineQuotations(text);
  await yieldIfDue();
  const mentions: Mention[] = [];
  for (const mention of findMentions(maskQuotations(text, inlineQuotations))) {
    mentions.push(mention);
    totals.mentionCount += 1;
    if (canCiteTestimony(mention) && (mention.kind === 'transcript' || hasLines(mention)))
      totals.citationCount += 1;
    assertCitationCount(
      Math.max(totals.citationCount, totals.mentionCount / MAX_MENTIONS_PER_CITATION),
    );
    await yieldIfDue();
  }

  const blocks = findBlockQuotations(text, mentions);
  const isOutsideBlocks = ({ startOffset }: TextSpan): boolean =>
    startOffset >= (blocks[findIndexFrom(blocks, startOffset + 1) - 1]?.endOffset ?? 0);
  const quotations = [...blocks, ...inlineQuotations.filter(isOutsideBlocks)].sort(
    (first, second) => first.startOffset - second.startOffset,
  );
  const maskedText = maskQuotations(text, quotations);
  await yieldIfDue();

  const citations: BriefCitation[] = [];
  const citationGroups: Group[] = [];
  for (const mention of mentions.filter(isOutsideBlocks)) {
    const { startOffset, endOffset } = mention;
    const last = citationGroups.at(-1);
    const gap =
      last &&
      startOffset - last.endOffset < MAX_GAP_LENGTH &&
      maskedText.slice(last.endOffset, startOffset);
    const sibling = gap && LIST_GAP.test(gap) ? last.members[0] : undefined;
    const citation: BriefCitation = {
      ...mention,
      label: collapseWhitespace(text.slice(startOffset, endOffset)),
      sentence: '',
      footnoteNumber,
      isParenthetical: Boolean(gap && last.canCiteTestimony && OPEN_PARENTHESIS.test(gap)),
      groupId: sibling?.groupId ?? (totals.groupCount += 1),
      groupQuotations: sibling?.groupQuotations ?? [],
      ownQuotations: [],
    };
    citations.push(citation);
    if (!sibling)
      citationGroups.push({ startOffset, endOffset, members: [], canCiteTestimony: false });
    const group = citationGroups.at(-1) as Group;
    group.members.push(citation);
    group.endOffset = endOffset;
    group.canCiteTestimony ||= canCiteTestimony(mention);
  }
  return { text, maskedText, quotations, citations, citationGroups };
}

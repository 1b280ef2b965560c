import type { PageLegend } from '@/data/core/transcriptText';
import { findSpeakerMark } from '@/data/exchanges/speakers';

/** A row with a legend holds one of these. `includes` finds them many times faster than a pattern. */
export const LEGEND_KEYWORD_PARTS =
  'fidential|FIDENTIAL|Only|ONLY|yes only|AEO|Protective|PROTECTIVE|protective order|Seal|SEAL|Under seal'.split(
    '|',
  );

/** Every legend holds one of these. `NON-CONFIDENTIAL` and `UNSEALED` do not count. */
const LEGEND_KEYWORD =
  /(?<!non-? ?|not )\bconfidential\b|eyes[ -]only|counsel(?:['’]?s)? only|\bAEO\b|protective order|under seal|\bsealed\b/i;
// Protective orders use `HIGHLY CONFIDENTIAL` for the tier that only counsel may see.
const HIGHEST_LEVEL = /eyes[ -]only|counsel(?:['’]?s)? only|\bAEO\b|highly/i;

const LEGEND_WORD = String.raw`(?:highly|confidential|restricted|outside|attorney(?:['’]?s['’]?)?|counsel(?:['’]?s)?|eyes|only|AEO|subject|pursuant|to|the|a|protective|order|filed|under|seal(?:ed)?|source|code|business|information|material|trade|secrets?|this|transcript|testimony|contains?|portions?|is|are|has|been|designated|as|and|for|privileged)\b['’]?`;
const LEGEND_PHRASE = new RegExp(
  String.raw`\b${LEGEND_WORD}(?:[ ,:;/&_–—-]{1,4}${LEGEND_WORD})*`,
  'gi',
);
// What separates a legend from a name, a date or a caption's parties on the same row.
const SEPARATOR_BEFORE = /(?:^|\s\s|\t|\s[-–—|]\s|[*)(|[:§=~]\s?)$/;
const SEPARATOR_AFTER = /^(?:$|\s\s|\t|\s[-–—|](?:\s|$)|\s?[*)\]|=~])/;
// `Confidential (3)` and `CONFIDENTIAL 12:4` are entries of a word index.
const INDEX_REFERENCE = /^\s*(?:[([]\d+[)\]]|\d+:\d\d?(?![\d:]| ?[AP]M))/;
// The title of an exhibit or of a motion can name a legend without being one.
const DOCUMENT_TITLE =
  /^\s*(?:\(?exhibit|ex\.|no\.) ?\d+\s+(?!.*\bpage\b)|\.{4}|\. \. \.|\bmotion\b/i;

/**
 * Returns the legend in the text of one row, or null. On a numbered line it must be separated from
 * any other words. In a header or footer (`isMarginRow`), capitals are enough.
 */
export function readLegend(text: string, isMarginRow: boolean): PageLegend | null {
  if (!LEGEND_KEYWORD.test(text) || DOCUMENT_TITLE.test(text)) return null;
  if (findSpeakerMark(text)?.role === 'question' || /^\s*(?:A[.:]|[A-Z. ]+:)\s/.test(text)) {
    if (!/^\s*(?:HIGHLY )?CONFIDENTIAL:/.test(text)) return null;
  }
  const phrases = [...text.matchAll(LEGEND_PHRASE)].flatMap(({ 0: phrase, index }) => {
    const [before, after] = [text.slice(0, index), text.slice(index + phrase.length)];
    if (!LEGEND_KEYWORD.test(before.slice(-'non- '.length) + phrase) || INDEX_REFERENCE.test(after))
      return [];
    // A protective order or a seal is mentioned in many titles, so it needs its preposition.
    if (/^(?:the |a )?protective order$/i.test(phrase) || !/^[A-Z]/.test(phrase)) return [];
    const isSeparated = SEPARATOR_BEFORE.test(before.slice(-3)) && SEPARATOR_AFTER.test(after);
    const hasCapitalKeyword = /[A-Z]{3}/.test(LEGEND_KEYWORD.exec(phrase)?.[0] ?? '');
    const isUnambiguous = HIGHEST_LEVEL.test(phrase) || /protective order/i.test(phrase);
    return isSeparated || (isMarginRow && (hasCapitalKeyword || isUnambiguous)) ? [phrase] : [];
  });
  return phrases.length > 0 ? createLegend(phrases.join(' - ')) : null;
}

function createLegend(text: string): PageLegend {
  return {
    text: text.replace(/\s+/g, ' '),
    level: HIGHEST_LEVEL.test(text) ? 'attorneysEyesOnly' : 'confidential',
  };
}

export interface PortionMark {
  boundary: 'begin' | 'end';
  legend: PageLegend;
}

const PORTION_END = /\b(?:end(?:s|ed)?|conclu\w+)\b|\bnon-? ?confidential/i;
const PORTION_BEGIN = /\b(?:begin(?:s|ning)?|starts?|commenc\w+|follow(?:s|ing))\b/i;
const PORTION_HEADING =
  /^[\s*=-]*(?:(?:BEGIN(?:NING)?|START|END|CONCLUSION)\b[A-Z '’–-]*|[A-Z '’–-]*\b(?:BEGINS|STARTS|ENDS|CONCLUDE[SD]))[\s*=-]*$/i;
const PORTION_LEGEND =
  /(?:highly )?confidential(?:[ ,–—-]+(?:outside )?(?:attorney|counsel)\S* (?:eyes )?only)?|(?:outside )?(?:attorney|counsel)\S* (?:eyes )?only|\bAEO\b|under seal|\bsealed\b/i;

/** Reads `BEGIN CONFIDENTIAL PORTION`, or a reporter's note such as `(Confidential testimony ends.)`. */
export function readPortionMark(text: string): PortionMark | null {
  const isHeading = PORTION_HEADING.test(text) && /^[\s*=-]*[A-Z]/.test(text);
  // Pages that are bound separately are not in this file.
  if ((!isHeading && !/^[\s*]*[([]/.test(text)) || /separate|\bexhibit\b/i.test(text)) return null;
  const legendText = PORTION_LEGEND.exec(text)?.[0];
  if (legendText === undefined) return null;
  const legend = createLegend(legendText);
  // `(End of non-confidential portion.)` begins a confidential one.
  if (/\bend of (?:the )?non-? ?confidential/i.test(text)) return { boundary: 'begin', legend };
  if (PORTION_END.test(text)) return { boundary: 'end', legend };
  return PORTION_BEGIN.test(text) ? { boundary: 'begin', legend } : null;
}

import { collapseWhitespace } from '@/data/core/names';
import { MAX_LINE_NUMBER, type TextSpan } from '@/data/core/transcriptText';
import type { LineRange } from '@/data/ranges/lineRange';
import { findDates } from '@/features/citations/findDates';
import { findTypedRanges } from '@/features/citations/findRanges';
import { findVolumes } from '@/features/citations/findVolumes';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import { ROW_END_HYPHEN } from './wrappedRows';

/** Lines as written, or whole pages. Either can be reversed or lie outside the transcript. */
export type Pinpoint = { range: LineRange } | { firstPage: number; lastPage: number };

/** One citation as written. resolveSources resolves `Id.` and defined names. */
export interface Mention extends TextSpan {
  /** `name` is a page and line after words that may be a witness or a defined name. */
  kind: 'transcript' | 'exhibit' | 'name' | 'id' | 'other';
  /** The words that name the source: `J. Doe Tr. Vol. II`, `Ex. B`. */
  source: string;
  /** The short names and exhibit labels that the citation defines for its source. */
  definedNames: string[];
  pinpoints: Pinpoint[];
  /** The `14-16` of `12:4-9, 14-16`, which can be lines of page 12 or pages, or an unknown form. */
  ambiguousText: string | null;
}

/** No citation's name or list of pinpoints is longer. It bounds the cost of each citation. */
const LOOKBEHIND_LENGTH = 90;
const LOOKAHEAD_LENGTH = 160;

const KEYWORD = String.raw`(?:[Dd]ep(?:o|osition)?|Tr(?:ans(?:cript)?)?|Test(?:imony|(?=\.))|DEP(?:O|OSITION)?|TR)\b\.?`;
const ID = String.raw`(?:[Ii](?:bi)?d|ID)(?:\.|(?=,?\sat\s\d))[*_]?`;
const POSITION = String.raw`\d{1,6}:\d(?!\d*-[a-z]{2}-)|[Pp](?:age|g?\.)\s?\d{1,6},?\s[Ll](?:ines?|l?\.)\s?\d`;
// Where a transcript was filed: `ECF No. 45-3`, `supra`, `to the Lee Decl.`, `attached hereto`.
const FILING_REFERENCE = [
  String.raw`[(\[]?(?:(?:ECF|Dkt|Doc|D\.I)\.?\s?(?:No\.\s?|#)?\d+(?:-\d+)?|supra(?:\snote\s\d+)?)[)\]]?`,
  String.raw`(?:\(|to\s(?:the\s)?)[A-Z][\w'’-]+\s(?:Declaration|Affidavit|Decl\.|Aff\.)\)?`,
  String.raw`attached(?:\shereto)?`,
].join('|');
const EXHIBIT = String.raw`(?:Exhibit|Exh?\.?)\s?(?:No\.\s?)?(?:[A-Z]{1,3}(?:-?\d+)?|\d+[A-Z]?(?:-\w+)?)\b`;
const OTHER_SOURCES = [
  String.raw`§|¶|\b(?:v\.|supra\b|ECF\b|WL\s\d)`,
  // Court papers and correspondence.
  String.raw`\b(?:(?:Decl|Aff|Compl|Dkt|Doc|Mot|Br|Opp|Opp['’]n|Mem|Rep|Fed|Stat|Resp|App|Stip)\.|(?:Answer|Reply|Order)\s(?=\d)|(?:Letter|E-?mail)\sfrom\b)`,
  // Bates numbers, trial exhibits, and the columns and lines of a patent.
  String.raw`\b(?:[A-Z]{2,}[-_]?\d{4}|[PDJ]T?X[- ]?\d|(?:[Pp]atent|cols?\.)(?=,?\s(?:at\s)?\d+:))`,
  // Law reports, and the year of a decision.
  String.raw`\b(?:U\.\s?S\.|[A-Z]\.\s?\d(?:d|th|st)|Supp\.(?:\s?\dd)?|Ct\.|F\.R\.D\.)\s\d|(?:\(|\.\s)(?:19|20)\d\d\)`,
  // A page of anything else: `Lee Report at 4.`
  String.raw`\bat\s(?<=(?:[A-Z][\w.'’]{0,20}|[\d)]),?\sat\s)\*?\d+[.,;)–-](?!\d*:)`,
];
const ANCHOR_PATTERN = new RegExp(
  String.raw`\b(?:(${KEYWORD})|(${ID})|(${EXHIBIT})|(${POSITION}))|${OTHER_SOURCES.join('|')}`,
  'g',
);

const SIGNAL_WORDS =
  'See|Also|Cf|Compare|Accord|Contra|But|And|With|In|At|As|On|The|Per|From|Citing|Quoting|E\\.g|Id|His|Her|Their';
const PARTICLE = String.raw`(?:d[aeiou]|del|l[ae]|v[ao]n|der|bin|al)`;
// A word with a period ends the previous sentence, unless it is an initial or a title.
const NAME_WORD = String.raw`(?!(?:${SIGNAL_WORDS})\b)(?:(?:Pls?|Defs?)\.['’]s?|(?:[A-Z]|Mrs?|Ms|Dr|Jr|Sr|St|Prof|Vol|Evid|Prelim|Inj)\.|[A-ZÀ-Þ][\wÀ-ɏ'’${ROW_END_HYPHEN}-]*|${PARTICLE}(?=\s[A-Zdl]))`;
const NAME_BEFORE = new RegExp(
  String.raw`(?<![\wÀ-ɏ'’.${ROW_END_HYPHEN}-])(?:(?:${NAME_WORD}|\(?~+\)?|(?<=Day\s)\d+),?\s+){1,6}$`,
);
const EXHIBIT_BEFORE = new RegExp(String.raw`\b(${EXHIBIT})(?:,\s*|\s*[(\[]|\s+(?:[–—]\s*)?)$`);
const NAME_AFTER = String.raw`of\s+(?:(?:Plaintiff|Defendant)\s+)?${NAME_WORD}(?:\s${NAME_WORD}){0,4}`;
const DEFINITION = String.raw`[(\[](?:(?:hereinafter|hereafter|the),?\s+)*["“]([^"”]{1,40})["”][)\]]`;
const QUALIFIER = new RegExp(
  String.raw`^[\s,]*(?:${DEFINITION}|(\(?(?:attached\s(?:hereto\s)?as\s|filed\sas\s)?(${EXHIBIT})\)?)|(${FILING_REFERENCE})|([IV]{1,4}\b(?!\.))|${KEYWORD}|${NAME_AFTER}|\(?Day\s\d+\)?|\((?:[~\s,]|${NAME_WORD})+\)|(?:(?:taken|dated|on)\s+)*~+|[)\]](?=\s*,?\s*(?:at\s|\d)))`,
);
const PINPOINT_PREFIX = /^[\s,:]*(?:at\s+)?/;
const PINPOINT_SEPARATOR = /^(?:\s*[,;&]\s*|\s+)(?:and\s+|&\s*)?(?:at\s+)?/;
const WHOLE_PAGES =
  /^(?:(?:pages?|pp?\.)\s?)?(\d{1,6})(?:(?:\s?[-‐-―]{1,2}\s?|\sto\s)(\d{1,6}))?(?=\s*(?:$|[;)\]("“&\n\uE001]|[.,](?!\d)|(?:and|with|shows?|where)\s|n\.))/;
/** Text from a PDF has a footnote's number directly after the period: `12:4-9.3`. */
const FOOTNOTE_AFTER_LINE = /(:\d+(?:[-–]\d+)?\.)\d{1,2}(?=\s|$)/;
/** What lies between a citation and more lines of its source: `12:4 (on notice), 14:1`. */
const CONTINUATION_GAP = /^\s*(?:\([^()\n]*\)\s*)*[,;]\s*(?:(?:see|also|and|but|cf\.|at)\s+)*$/;
/** Allows for a parenthesis of several sentences. */
const MAX_CONTINUATION_GAP_LENGTH = 600;
const TRAILER = new RegExp(String.raw`^(?:,\s*~+|\s*\((?:[~\s,]|${NAME_WORD}){1,60}\))`);
/** `10:15` and `9:30-10:15`, but not `10:15-18`. */
const TIME_OF_DAY = /^(?:1?\d|2[0-3]):\d\d(?![-–]\d+(?![\d:]))/;
// What precedes a citation, as opposed to a time or an exhibit that a sentence mentions.
const CITATION_POSITION =
  /(?:[.?!:]["”’)]*\s|[;(\n\uE001]|\b(?:[Ss]ee(?:\salso)?|e\.g\.,|[Cc]f\.|[Aa]ccord|[Cc]ompare|with))\s*$/;

/** Completes the last page of `112–13`. */
function expandLastPage(firstText: string, lastText: string): number {
  return Number(firstText.slice(0, Math.max(0, firstText.length - lastText.length)) + lastText);
}

/** Numbers in a form that the grammar does not know: `2/9-10`, `2-9:11`. */
const UNREAD_PINPOINT = /^\d+(?:[/:‐-―-]\d+)+/;

type PinpointList = Pick<Mention, 'pinpoints' | 'ambiguousText' | 'endOffset'>;

function readPinpoints(text: string, startOffset: number): PinpointList {
  const list: PinpointList = { pinpoints: [], ambiguousText: null, endOffset: startOffset };
  for (let gapPattern = PINPOINT_PREFIX; ; gapPattern = PINPOINT_SEPARATOR) {
    const gap = gapPattern.exec(text.slice(list.endOffset, list.endOffset + 20))?.[0];
    if (gap === undefined) return list;
    const offset = list.endOffset + gap.length;
    const ahead = text.slice(offset, offset + 50).replace(FOOTNOTE_AFTER_LINE, '$1');
    if (!/^(?:[Pp][a-z]{0,4}\.?\s?)?\d/.test(ahead)) return list;
    const [match] = findTypedRanges(ahead);
    // The typed grammar also reads `12, 14, 15, 16` as a range, which in a brief lists pages.
    if (match?.startOffset === 0 && /[:.a-z]/i.test(ahead.slice(0, match.endOffset))) {
      list.pinpoints.push({ range: match.range });
      list.endOffset = offset + match.endOffset;
      continue;
    }
    const [pagesText, firstText, lastText] = WHOLE_PAGES.exec(ahead) ?? [];
    if (!pagesText || !firstText || gap.includes(';')) {
      const unreadText = UNREAD_PINPOINT.exec(ahead)?.[0];
      // After a pinpoint, numbers without a colon are a date or the start of another citation.
      if (!unreadText || (list.pinpoints.length > 0 && !unreadText.includes(':'))) return list;
      return { ...list, ambiguousText: unreadText, endOffset: offset + unreadText.length };
    }
    const canBeLines = Number(lastText ?? firstText) <= MAX_LINE_NUMBER && /^\d/.test(ahead);
    if (canBeLines && list.pinpoints.some((pinpoint) => 'range' in pinpoint)) {
      list.ambiguousText = list.ambiguousText ? `${list.ambiguousText}, ${pagesText}` : pagesText;
    } else {
      const lastPage = expandLastPage(firstText, lastText ?? firstText);
      list.pinpoints.push({ firstPage: Number(firstText), lastPage });
    }
    list.endOffset = offset + pagesText.length;
  }
}

/** Masks dates and volumes, which can occur anywhere in a name, and keeps exhibit and docket numbers. */
function maskQualifiers(text: string): string {
  if (!/\d[\d/(]|\d, \d|vol/i.test(text)) return text;
  const labels = text.split(/((?:Exhibit|Exh?\.?|Dkt\.|Doc\.)\s?(?:No\.\s?)?\d+)/);
  return labels.map((part, index) => (index % 2 === 1 ? part : maskOtherNumbers(part))).join('');
}

/** Returns the offset at which the name that ends at `offset` starts. */
function findNameStart(text: string, offset: number, minOffset: number): number {
  const before = text.slice(Math.max(minOffset, offset - LOOKBEHIND_LENGTH), offset);
  const lastSentence = before.slice(before.search(/[^\n;]*$/));
  const name = NAME_BEFORE.exec(maskQualifiers(lastSentence))?.[0] ?? '';
  // A comma separates a name from the sentence (`According to Acme, Doe Dep.`), but not from a date.
  const commaIndex = name.search(/,\s+[^,]*[A-Za-z][^,]*$/);
  const start = commaIndex === -1 ? 0 : commaIndex + name.slice(commaIndex).search(/[^,\s]/);
  return offset - name.length + start;
}

function isInCitationPosition(text: string, offset: number): boolean {
  return offset === 0 || CITATION_POSITION.test(text.slice(Math.max(0, offset - 16), offset));
}

export function hasLines({ pinpoints }: { pinpoints: readonly Pinpoint[] }): boolean {
  return pinpoints.some((pinpoint) => 'range' in pinpoint);
}

/** Reads the citation around the keyword (`Dep.`, `Tr.`) at `keywordOffset`. */
function readTranscriptMention(text: string, keywordOffset: number, minOffset: number): Mention {
  const nameStart = findNameStart(text, keywordOffset, minOffset);
  const before = text.slice(Math.max(minOffset, nameStart - 30), nameStart);
  const [exhibitPrefix = '', leadingExhibit] = EXHIBIT_BEFORE.exec(before) ?? [];
  const definedNames = leadingExhibit ? [leadingExhibit] : [];
  const ahead = text.slice(keywordOffset, keywordOffset + LOOKAHEAD_LENGTH);
  const maskedAhead = maskQualifiers(ahead);
  let source = text.slice(nameStart, keywordOffset);
  let length = 0;
  let namesDocument = false;
  for (let match; (match = QUALIFIER.exec(maskedAhead.slice(length))); length += match[0].length) {
    const [qualifier, definedName, exhibitClause, exhibit, filingReference, volume] = match;
    if (definedName ?? exhibit) definedNames.push(definedName ?? exhibit ?? '');
    else if (volume) source += ` Vol. ${volume}`;
    else if (!filingReference) source += ahead.slice(length, length + qualifier.length);
    // `Doe Dep. Ex. 4` is a document that the witness was shown.
    namesDocument ||= exhibitClause !== undefined && exhibitClause === exhibit;
  }

  const list = readPinpoints(text, keywordOffset + length);
  if (list.pinpoints.length > 0) {
    const after = text.slice(list.endOffset, list.endOffset + 70);
    const trailer = /^(?:,\s*[A-Z\d]|\s*\([A-Z\dv])/.test(after) ? readTrailer(after) : '';
    source += trailer;
    list.endOffset += trailer.length;
  }
  const isDocument = namesDocument && !hasLines(list);
  return {
    ...list,
    kind: isDocument ? 'other' : 'transcript',
    source: collapseWhitespace(source.replace(/30\(b\)\(6\)|[()[\]]/g, ' ')).replace(/ ,/g, ','),
    definedNames: isDocument ? [] : definedNames,
    startOffset: nameStart - exhibitPrefix.length,
  };
}

/** Returns the start of `after` that adds a witness, date or volume: `(Doe)`, `, Mar. 3, 2026`. */
function readTrailer(after: string): string {
  const hasDetails = findDates(after).length > 0 || findVolumes(after).length > 0;
  const maskedAfter = hasDetails ? maskOtherNumbers(after) : after;
  let length = 0;
  for (let match; (match = TRAILER.exec(maskedAfter.slice(length)));) {
    if (/\((?:Ex|Dkt|ECF|Doc|Emphasis)/.test(after.slice(length, length + match[0].length))) break;
    length += match[0].length;
  }
  return after.slice(0, length);
}

/** Reads a page and line that has no keyword. Returns null if it can be a time of day. */
function readPositionMention(
  text: string,
  offset: number,
  previous: Mention | null,
): Mention | null {
  const list = readPinpoints(text, offset);
  const isTime = /^\s?(?:[ap]\.?m\b|o.clock)/i.test(
    text.slice(list.endOffset, list.endOffset + 10),
  );
  if (isTime || !hasLines(list)) return null;
  const fields = { ...list, definedNames: [] };

  const minOffset = previous?.endOffset ?? 0;
  const continuesPrevious =
    previous !== null &&
    hasLines(previous) &&
    offset - minOffset < MAX_CONTINUATION_GAP_LENGTH &&
    CONTINUATION_GAP.test(text.slice(minOffset, offset));
  if (continuesPrevious) return { ...fields, kind: 'id', source: '', startOffset: offset };

  const before = text.slice(Math.max(0, offset - 20), offset);
  const nameEnd = offset - (/\bat\s+$/.exec(before)?.[0].length ?? 0);
  const startOffset = findNameStart(text, nameEnd, minOffset);
  const pinpointText = text.slice(offset, list.endOffset);
  const isRatio = nameEnd === offset && /^\d+:\d+$/.test(pinpointText);
  const isCitation = isInCitationPosition(text, startOffset) || /testi\w+ at $/.test(before);
  if (!isCitation && (isRatio || TIME_OF_DAY.test(pinpointText))) return null;
  const source = collapseWhitespace(text.slice(startOffset, nameEnd)).replace(/,$/, '');
  return { ...fields, kind: 'name', source, startOffset };
}

function readMention(
  text: string,
  match: RegExpExecArray,
  previous: Mention | null,
): Mention | null {
  const [anchor, keyword, id, exhibit, position] = match;
  const startOffset = match.index;
  const fields = { startOffset, source: anchor, definedNames: [] };
  if (keyword) {
    // An exhibit without a pinpoint can be the start of `Ex. B (Doe Dep.)`.
    const isPrefix = previous?.kind === 'exhibit' && previous.pinpoints.length === 0;
    const minOffset = (isPrefix ? previous.startOffset : previous?.endOffset) ?? 0;
    const mention = readTranscriptMention(text, startOffset, minOffset);
    // `At his deposition on March 3 at 10:15`
    if (keyword === 'deposition' && !/^[A-Z]|\bof [A-Z]/.test(mention.source)) return null;
    const isProse = !keyword.endsWith('.') || /^(?:deposition|transcript|testimony)/i.test(keyword);
    const isEmpty =
      mention.pinpoints.length === 0 && !mention.ambiguousText && mention.definedNames.length === 0;
    return isProse && isEmpty && mention.kind === 'transcript' ? null : mention;
  }
  if (position) return readPositionMention(text, startOffset, previous);
  const list = readPinpoints(text, startOffset + anchor.length);
  if (id) {
    // `Id. ¶ 4` and `Id. § 2` are not transcripts, whatever precedes them.
    const isOther = /^[\s,]*(?:at\s)?(?:[¶§]|Ex)/.test(
      text.slice(list.endOffset, list.endOffset + 8),
    );
    return { ...fields, ...list, kind: isOther && list.pinpoints.length === 0 ? 'other' : 'id' };
  }
  if (exhibit) {
    const isProse = exhibit.startsWith('Exhibit') && !isInCitationPosition(text, startOffset);
    return isProse && !hasLines(list) ? null : { ...fields, ...list, kind: 'exhibit' };
  }
  // The page and line of a pleading belong to it, and must not be read as a citation of their own.
  return { ...fields, ...list, kind: 'other' };
}

/** Finds the citations in `text`, in order and without overlap. `text` has its quotations masked. */
export function* findMentions(text: string): Generator<Mention> {
  const pattern = new RegExp(ANCHOR_PATTERN);
  let previous: Mention | null = null;
  for (let match; (match = pattern.exec(text));) {
    const mention: Mention | null = readMention(text, match, previous);
    if (!mention) continue;
    if (previous && previous.endOffset <= mention.startOffset) yield previous;
    previous = mention;
    pattern.lastIndex = Math.max(pattern.lastIndex, mention.endOffset);
  }
  if (previous) yield previous;
}

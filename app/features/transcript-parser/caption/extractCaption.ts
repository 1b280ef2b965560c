import type { TranscriptCaption, TranscriptPage } from '@/data/core/transcriptText';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import { findDates } from '@/features/citations/findDates';
import { findVolumes } from '@/features/citations/findVolumes';
import { findDeponent } from './findDeponent';
import { findProceeding } from './findProceeding';
import { isAttachmentText, isIndexHeading } from './headings';

/** Enough for a filing's cover sheet, the title page, the appearances and an index. */
const MAX_CAPTION_PAGE_COUNT = 8;
/** Both limits are over twice the size of a page. They bound the cost of the patterns. */
const MAX_CAPTION_ROW_COUNT = 120;
const MAX_CAPTION_ROW_LENGTH = 200;

// `7   Letter of May 5` or `Letter of May 5 . . . . 29`
const INDEX_ENTRY =
  /^\s*(?:exhibit |ex\. |no\. )?\d{1,4}[A-Z]?\s{2,}\S|(?:\. ?){4}\s*\d+$|\S\s{3,}\d{1,4}$/i;

/** Holds the longest introduction of a date, such as `rescheduled from Wednesday, the `. */
const CONTEXT_LENGTH = 45;
// The dates of a party's trust, of an accident, of an order, and of the transcript's own preparation,
// and a case number that has the shape of a date.
const OTHER_EVENT =
  /\b(?:no|dated(?: as of)?|filed(?: on)?|filing date|expires?|expiration|born|birth|d\.?o\.?b|u\/[adt/]+|dtd|entered(?: on)?|issued(?: on)?|served(?: on)?|signed(?: on)?|transcribed(?: on)?|prepared(?: on)?|printed(?: on)?|(?:trial|hearing|return) date|(?:injury|accident|loss|incident|death|order|notice)(?: of| on)?|d\/[aoil/]+|deceased|died(?: on)?|(?:continued|adjourned|resumed|rescheduled) (?:from|to)|(?:noticed|scheduled) for)\W{0,3}(?:\w+day,? )?(?:the |this )?$/i;
const TESTIMONY_EVENT =
  /\b(?:date(?: taken| of deposition)?|taken(?: on)?|held(?: on)?|commencing(?: on)?|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\W{0,3}(?:the )?$/i;

interface DateMention {
  date: string;
  isIntroduced: boolean;
  /** True after `on` or `of`, as in the title of a case that is named for an event. */
  isInPhrase: boolean;
}

/**
 * Returns the date of testimony from the first page that has one, or null if that page has several.
 */
function findDate(captionPages: readonly string[]): string | null {
  const mentionsByPage = captionPages.map((text) => findDateMentions(text.replace(/\s+/g, ' ')));
  const hasIntroducedDate = mentionsByPage.flat().some(({ isIntroduced }) => isIntroduced);
  for (const [pageIndex, pageText] of captionPages.entries()) {
    const mentions = (mentionsByPage[pageIndex] ?? []).filter(
      ({ isIntroduced, isInPhrase }) => isIntroduced || !isInPhrase || !hasIntroducedDate,
    );
    const introducedMentions = mentions.filter(({ isIntroduced }) => isIntroduced);
    // After the cover, a date on its own is more likely an exhibit's.
    const isIndex = pageIndex > 0 && /exhibit|e x h i b i t|index|i n d e x/i.test(pageText);
    const dates = new Set(
      (introducedMentions.length > 0 || isIndex ? introducedMentions : mentions).map(
        ({ date }) => date,
      ),
    );
    if (dates.size > 0) return dates.size === 1 ? ([...dates][0] ?? null) : null;
  }
  return null;
}

function findDateMentions(text: string): DateMention[] {
  return findDates(text).flatMap(({ date, startOffset, isYearAbbreviated }) => {
    const context = text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset);
    const isIntroduced = TESTIMONY_EVENT.test(context);
    // On its own, `3-12-26` can be part of a docket number.
    if (OTHER_EVENT.test(context) || (isYearAbbreviated && !isIntroduced)) return [];
    return [{ date, isIntroduced, isInPhrase: /\b(?:on|of) $/i.test(context) }];
  });
}

type CaptionPage = Pick<TranscriptPage, 'lines' | 'textBefore'>;

/**
 * Reads the caption: the text before anyone speaks, without the indexes and any filing's cover
 * sheet. An earlier page takes precedence over a later one.
 */
export function extractCaption(pages: readonly CaptionPage[]): TranscriptCaption {
  const captionPages = getCaptionPages(pages);
  const proceeding = findProceeding(captionPages, pages);
  return {
    deponent: proceeding === 'deposition' ? findDeponent(captionPages) : null,
    date: findDate(captionPages),
    // The appearances and indexes after the second page can mention other volumes.
    volume: captionPages.slice(0, 2).flatMap(findVolumes)[0]?.volume ?? null,
    proceeding,
  };
}

function getCaptionPages(pages: readonly CaptionPage[]): string[] {
  const texts = pages
    .slice(0, MAX_CAPTION_PAGE_COUNT)
    .flatMap(({ textBefore, lines }) => [
      textBefore ?? '',
      lines.map(({ text }) => text).join('\n'),
    ]);
  const captionPages: string[] = [];
  let isInIndex = false;
  for (const text of texts) {
    const rows = text
      .split('\n', MAX_CAPTION_ROW_COUNT)
      .map((row) => row.slice(0, MAX_CAPTION_ROW_LENGTH))
      .filter((row) => row.trim() !== '');
    const speechIndex = rows.findIndex(isSpeechStart);
    if (speechIndex !== -1) rows.length = speechIndex;
    if (rows.length > 0) {
      const headingIndex = rows.findIndex(isIndexHeading);
      // An index can continue for pages without its heading.
      const continuesIndex: boolean = isInIndex && rows.some((row) => INDEX_ENTRY.test(row));
      isInIndex = continuesIndex || headingIndex !== -1;
      const captionRows = headingIndex === -1 ? rows : rows.slice(0, headingIndex);
      if (captionRows.length > 0 && !continuesIndex && !isAttachmentText(captionRows)) {
        captionPages.push(captionRows.join('\n'));
      }
    }
    if (speechIndex !== -1) break;
  }
  return captionPages;
}

// `THE DEPONENT: JORDAN DOE` and `A. SMITH, Plaintiff` look like speech but have no sentence after the mark.
function isSpeechStart(row: string): boolean {
  const mark = findSpeakerMark(row);
  if (!mark || mark.endOffset === 0) return false;
  return (
    mark.role === 'question' ||
    /^\s*(?:MR|MS|MRS|THE (?:COURT|VIDEOGRAPHER|CLERK))\b[^:]{0,25}: +\S/.test(row)
  );
}

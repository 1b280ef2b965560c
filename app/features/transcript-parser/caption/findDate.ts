import { findDates } from '@/features/citations/findDates';

/**
 * The longest introduction of a date, such as `rescheduled from Wednesday, the `, fits in this
 * length.
 */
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
export function findDate(captionPages: readonly string[]): string | null {
  const mentionsByPage = captionPages.map((text) => findDateMentions(text.replace(/\s+/g, ' ')));
  const hasIntroducedDate = mentionsByPage.flat().some(({ isIntroduced }) => isIntroduced);
  for (const [pageIndex, pageText] of captionPages.entries()) {
    const mentions = (mentionsByPage[pageIndex] ?? []).filter(
      ({ isIntroduced, isInPhrase }) => isIntroduced || !isInPhrase || !hasIntroducedDate,
    );
    const introduced = mentions.filter(({ isIntroduced }) => isIntroduced);
    // After the cover, a date on its own is more likely an exhibit's.
    const isIndex = pageIndex > 0 && /exhibit|e x h i b i t|index|i n d e x/i.test(pageText);
    const dates = new Set(
      (introduced.length > 0 || isIndex ? introduced : mentions).map(({ date }) => date),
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

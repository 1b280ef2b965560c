import { collapseWhitespace } from '@/data/core/names';
import type { ProceedingKind, TranscriptPage } from '@/data/core/transcriptText';

/** The jury enters, or the first witness is called, within this many pages of most trial days. */
const MAX_SCANNED_PAGE_COUNT = 80;
/** The judge first speaks within this many pages after the caption. */
const OPENING_PAGE_COUNT = 10;
/** The last page of speech, and the certificate. */
const CLOSING_PAGE_COUNT = 2;

// A row that begins with the title: `JURY TRIAL, Volume VIII` or `(Trial - Jordan Doe)`.
const TRIAL_TITLE =
  /^[\s(*]*(?:(?:reporter's |daily |partial |official )?transcript of |excerpts? (?:of|from) )?(?:the )?(?:day \w+ (?:of |- )(?:the )?)?(?:jury |bench |court |non-?jury )?trial(?: transcript| proceedings| on the merits)?(?:[^\w\n]*$|[^\w\n]+(?:day|vol|before|morning|afternoon)| [-–] )/im;
// These occur on the covers of depositions and hearings.
const OTHER_USE_OF_TRIAL =
  /\b(?:pre-?|post-?|new |before\s+|for (?:use at )?|(?:demand|motion) for (?:a )?jury\s+)trial\b|\btrial\s+(?:by jury )?(?:is )?(?:demand|request|deposition|preservation|attorney|counsel|lawyer|court|division|date|judge|setting|group|technician|consultant|services)|\btrial:/gi;
// These name a room or a medium, and no kind of proceeding.
const OTHER_USE_OF_HEARING = /\b(?:video|tele|web)[ -]conference|\b(?:conference|hearing) room/gi;
const DEPOSITION_TITLE =
  /\bdeposition\b|\bdeponent\b|oral examination|examination (?:before trial|under oath)|sworn statement/i;
const PLAYED_DEPOSITION = /\bdeposition\b.*\b(?:played|read)\b/i;
const HEARING_TITLE =
  /\b(?:hearing|oral argument|argument before|conference|senate|committee|inquiry|arbitration|sentencing|arraignment|motions?\b)/i;
// These show a session of a tribunal, which can be a trial or a hearing.
const COURT_TITLE =
  /\b(?:before:? the hon|transcript of (?:\w+ )?proceedings|session\b|judge presiding)/i;
const JUDGE_MARK = /^\s*THE COURT:/;
// The reporter's own note, which counsel's talk of a future jury cannot match.
const JURY_NOTE =
  /\([^)]*\b(?:jur(?:y|ors) (?:panel )?(?:(?:is|was|are|were) )?(?:not )?(?:enter|exit|return|retire|present|seated|excused|le(?:ft|aves?)|in\b|out\b)|presence of the jury)/i;
const JURY_EVENT =
  /\b(?:(?:bring (?:in|back)|members of|gentlemen of|presence of) the jury|bring the jur|jur(?:y|ors) (?:enter|exit|present|not present|in\b|out\b))/i;
const EXAMINATION_HEADING = /^\s*(?:DIRECT|CROSS)[ -]EXAMINATION/i;
// How the court opens or closes a session. An earlier `Markman hearing` does not match.
const SESSION_OPENING = String.raw`(?:(?:we(?: are|['’]re)|matter is|case is) (?:here|on|set|before the court)|(?:this is the|now is the) (?:time|date)|this is (?:an?|the)|comes? (?:on|before the court))`;
const HEARING_ANNOUNCEMENT = new RegExp(
  String.raw`\b${SESSION_OPENING} [^.?]{0,60}?\b(?:hearing|motions? (?:to|for)|sentencing)\b|\b(?:this|today['’]s) (?:\w+ )?hearing\b|\bhearing (?:is |was )?(?:adjourned|concluded)`,
  'i',
);
const TRIAL_ANNOUNCEMENT = new RegExp(
  String.raw`\b${SESSION_OPENING} (?:(?!hearing|motion)[^.?]){0,60}?(?<!pre-|new )\btrial\b|\bthis (?:bench )?trial\b|\bday (?:\w+ )?of (?:the )?(?:bench )?trial\b`,
  'i',
);

/** Returns the text of the first `pageCount` pages and of the last CLOSING_PAGE_COUNT pages. */
function getOpeningAndClosingText(
  pages: readonly Pick<TranscriptPage, 'lines'>[],
  pageCount: number,
): string {
  return collapseWhitespace(
    pages
      .filter((_, index) => index < pageCount || index >= pages.length - CLOSING_PAGE_COUNT)
      .flatMap(({ lines }) => lines.map((line) => line.text))
      .join(' '),
  );
}

function hasJuryNote(pages: readonly Pick<TranscriptPage, 'lines'>[]): boolean {
  return pages
    .slice(0, MAX_SCANNED_PAGE_COUNT)
    .some(({ lines }) => lines.some(({ text }) => text.includes('(') && JURY_NOTE.test(text)));
}

/**
 * Returns the kind of proceeding. A judge and a note about the jury show a trial, whatever words the
 * cover has. Otherwise the first of `captionPages` that states a kind decides. Under a general title
 * such as `Transcript of Proceedings`, a jury in `pages` shows a trial. A session with a witness and
 * no jury can be a bench trial or a hearing: the result is null unless the court names exactly one.
 */
export function findProceeding(
  captionPages: readonly string[],
  pages: readonly Pick<TranscriptPage, 'lines'>[],
): ProceedingKind | null {
  const hasLine = (pattern: RegExp, pageCount: number): boolean =>
    pages.slice(0, pageCount).some(({ lines }) => lines.some(({ text }) => pattern.test(text)));
  const openingPageCount = captionPages.length + OPENING_PAGE_COUNT;
  const hasJudge = hasLine(JUDGE_MARK, openingPageCount);
  if (hasJudge && hasJuryNote(pages)) return 'trial';

  let hasCourtTitle = false;
  for (const pageText of captionPages) {
    const text = pageText
      .replace(OTHER_USE_OF_TRIAL, ' other ')
      .replace(OTHER_USE_OF_HEARING, ' other ');
    hasCourtTitle ||= COURT_TITLE.test(text);
    if (TRIAL_TITLE.test(text)) return 'trial';
    // A deposition that the cover of a court's session names is played or read there.
    const isPlayed = hasJudge && (hasCourtTitle || PLAYED_DEPOSITION.test(pageText));
    if (DEPOSITION_TITLE.test(pageText) && !isPlayed) return 'deposition';
    if (/\b(?:jury|bench) trial\b|\band a jury\b/i.test(text)) return 'trial';
    if (HEARING_TITLE.test(text)) return 'hearing';
    if (/\btrial\b/i.test(text)) return 'trial';
  }
  if (!hasCourtTitle && !hasJudge) return 'deposition';
  if (hasLine(JURY_EVENT, MAX_SCANNED_PAGE_COUNT)) return 'trial';
  if (!hasLine(EXAMINATION_HEADING, MAX_SCANNED_PAGE_COUNT)) return 'hearing';
  const speech = getOpeningAndClosingText(pages, openingPageCount);
  const isCalledTrial = TRIAL_ANNOUNCEMENT.test(speech);
  if (isCalledTrial === HEARING_ANNOUNCEMENT.test(speech)) return null;
  return isCalledTrial ? 'trial' : 'hearing';
}

import type { ProceedingKind, TranscriptCaption, TranscriptPage } from '@/data/core/transcriptText';
import { findSpeakerMark } from '@/data/core/speakers';
import { findDate } from './findDate';
import { findDeponent } from './findDeponent';
import { findVolume } from './findVolume';

const MAX_CAPTION_PAGE_COUNT = 8;
const MAX_CAPTION_ROW_COUNT = 120;
const MAX_CAPTION_ROW_LENGTH = 200;

const DEPOSITION_TITLE =
  /\bdeposition\b|\bdeponent\b|examination (?:before trial|under oath)|sworn statement/i;
// `Jury trial demanded` and `trial deposition` occur on a deposition's cover.
const TRIAL_TITLE =
  /^\s*(?:(?:reporter's |daily |partial )?transcript of |excerpt of )?(?:the )?(?:jury |bench |court |non-?jury )?trial(?: transcript| proceedings| on the merits)?(?:\W*$|\W+(?:day|vol|before|morning|afternoon))/im;
const HEARING_TITLE =
  /\b(?:hearing|before the hon|oral argument|argument before|transcript of proceedings|session|conference|senate|committee|inquiry|arbitration)/i;

/** Reads the caption: the text before anyone speaks. An earlier page outranks a later one. */
export function extractCaption(pages: readonly TranscriptPage[]): TranscriptCaption {
  const captionPages = getCaptionPages(pages);
  const proceeding = findFirst(captionPages, findProceeding);
  const isDeposition = proceeding === null || proceeding === 'deposition';
  return {
    // A trial's index names several witnesses, and depositions that were read in.
    deponent: isDeposition ? findFirst(captionPages, findDeponent) : null,
    date: findDate(captionPages),
    volume: findFirst(captionPages.slice(0, 2), findVolume),
    proceeding: proceeding ?? 'deposition',
  };
}

function findFirst<Value>(
  texts: readonly string[],
  find: (text: string) => Value | null,
): Value | null {
  return texts.map(find).find((value) => value !== null) ?? null;
}

function getCaptionPages(pages: readonly TranscriptPage[]): string[] {
  const texts = pages
    .slice(0, MAX_CAPTION_PAGE_COUNT)
    .flatMap(({ textBefore, lines }) => [
      textBefore ?? '',
      lines.map(({ text }) => text).join('\n'),
    ]);
  const captionPages: string[] = [];
  for (const text of texts) {
    const rows = text
      .split('\n', MAX_CAPTION_ROW_COUNT)
      .map((row) => row.slice(0, MAX_CAPTION_ROW_LENGTH))
      .filter((row) => row.trim() !== '');
    const speechIndex = rows.findIndex(isSpeechStart);
    if (rows.length > 0)
      captionPages.push(rows.slice(0, speechIndex === -1 ? rows.length : speechIndex).join('\n'));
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

function findProceeding(text: string): ProceedingKind | null {
  if (TRIAL_TITLE.test(text)) return 'trial';
  if (DEPOSITION_TITLE.test(text)) return 'deposition';
  if (/\b(?:jury|bench) trial\b/i.test(text)) return 'trial';
  return HEARING_TITLE.test(text) ? 'hearing' : null;
}

import type { TranscriptCaption, TranscriptPage } from '@/data/core/transcriptText';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import { findVolumes } from '@/features/citations/findVolumes';
import { findDate } from './findDate';
import { findDeponent } from './findDeponent';
import { isAttachmentText, isIndexHeading } from './headings';
import { findProceeding } from './findProceeding';

/** Enough for a filing's cover sheet, the title page, the appearances and an index. */
const MAX_CAPTION_PAGE_COUNT = 8;
/**
 * This and MAX_CAPTION_ROW_LENGTH are twice a full page or more. They bound the cost of the
 * patterns.
 */
const MAX_CAPTION_ROW_COUNT = 120;
const MAX_CAPTION_ROW_LENGTH = 200;

// `7   Letter of May 5` or `Letter of May 5 . . . . 29`
const INDEX_ENTRY =
  /^\s*(?:exhibit |ex\. |no\. )?\d{1,4}[A-Z]?\s{2,}\S|(?:\. ?){4}\s*\d+$|\S\s{3,}\d{1,4}$/i;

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

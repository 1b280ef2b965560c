import type { YieldPoint } from '@/data/core/progress';
import { isAttachmentText } from './caption/headings';
import type { PageStructure } from './findPageStructure';
import type { PageNumberSide } from './findPossibleSides';
import { hasSpeech } from './findRunningRows';
import type { PageFragment } from './parserTypes';
import { getStampSteps, readPageLabel } from './readMarginRow';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** A filing's cover sheets and certificates, or an index, have at most this many pages. */
const MAX_FOREIGN_PAGE_COUNT = 6;
/** With more unnumbered pages than this for each numbered one, the series is not page numbers. */
const MAX_UNNUMBERED_PAGE_RATIO = 4;
/** A title and a row of column headings can stand above the numbered rows of an errata sheet. */
const MAX_HEADING_ROW_COUNT = 2;
const CERTIFICATE_ROW =
  /^\s*(?:(?:[A-Z'’ ]{0,30}CERTIFICAT(?:E|ION)|(?:Reporter['’]s )?Certificate)(?: (?:OF|of) [A-Za-z ]+)?|C E R T I F I C A T [A-Z ]+)\s*$|\b(?:hereby (?:certify|CERTIFY)|HEREBY CERTIFY|I certify that the foregoing)\b/;
/** How a reporter or counsel closes a session. */
const SESSION_END =
  /conclude|adjourn|recess|excused|off the record|signature|nothing further|no further|o0o|\* ?\* ?\*/i;
/** A closing note wraps over at most this many lines. */
const MAX_CLOSING_LINE_COUNT = 4;
const FRONT_OR_BACK_MATTER =
  /\b(?:COURT|CERTIFICAT\w+|INDEX|I N D E X|EXHIBITS?|E X H I B I T|APPEARANCES|ERRATA|DEPOSITION|DECLARATION|NOTICE OF|PROOF OF SERVICE|Attorneys? for|Certificate of|(?:I|hereby) (?:certify|declare))\b/;

/**
 * Returns the page number of each fragment, or null where the file does not establish it. A number
 * is established if it is printed, or if it is the only one that fits between the printed numbers
 * on either side. The start of the file counts as a printed page 0.
 */
export async function assignPageNumbers(
  fragments: readonly PageFragment[],
  structure: PageStructure,
  yieldIfDue: YieldPoint,
): Promise<(number | null)[]> {
  if (!structure.printed) return countSheets(fragments, structure);
  const { side } = structure.printed;
  const pageNumbers = fragments.map(({ printedPage }, index) =>
    isNumberLeftByCut(fragments, index, side) || isPastedCertificate(fragments, index, side)
      ? null
      : printedPage,
  );
  const foreignIndexes = removeForeignNumbers(pageNumbers, fragments);

  let previousIndex = -1;
  let unknownIndexes: number[] = [];
  for (const [index, fragment] of fragments.entries()) {
    if (fragment.printedLabel !== null || foreignIndexes.has(index)) continue;
    if (pageNumbers[index] === null) {
      if (!isAttachment(fragment) && !isCertificate(fragment)) unknownIndexes.push(index);
      continue;
    }
    if (unknownIndexes.length > 0) {
      const unknownFragments = unknownIndexes.map(
        (unknownIndex) => fragments[unknownIndex] as PageFragment,
      );
      const inferredNumbers = inferPageNumbers(
        fragments[previousIndex],
        unknownFragments,
        fragment,
      );
      unknownIndexes.forEach((unknownIndex, offset) => {
        pageNumbers[unknownIndex] = inferredNumbers[offset] ?? null;
      });
      unknownIndexes = [];
      await yieldIfDue();
    }
    previousIndex = index;
  }

  const printedCount = structure.printed.numbers.filter(Boolean).length;
  const unnumberedCount = structure.pages.length - printedCount;
  if (unnumberedCount > MAX_FOREIGN_PAGE_COUNT + printedCount * MAX_UNNUMBERED_PAGE_RATIO) {
    throw new TranscriptRejectionError(
      'pageNumbersAmbiguous',
      `Only ${printedCount} of ${structure.pages.length} pages have a page number`,
    );
  }
  return pageNumbers;
}

/**
 * True if the fragment's printed number can belong to a page whose lines an excerpt removed. That
 * is so if the fragment lacks the lines next to the number, and the number is consecutive only with
 * the fragment on the other side of the number.
 */
function isNumberLeftByCut(
  fragments: readonly PageFragment[],
  index: number,
  side: PageNumberSide,
): boolean {
  const step = side === 'above' ? 1 : -1;
  const fragment = fragments[index] as PageFragment;
  const [numberSideFragment, lineSideFragment] = [fragments[index - step], fragments[index + step]];
  const lacksStart = ({ lines }: PageFragment): boolean => lines[0]?.line !== 1;
  const lacksEnd = ({ extraLineCount }: PageFragment): boolean => extraLineCount < 0;
  const [lacksNumberedEdge, lacksOtherEdge] =
    side === 'above' ? [lacksStart, lacksEnd] : [lacksEnd, lacksStart];
  const page = fragment.printedPage;
  if (page === null || !lacksNumberedEdge(fragment)) return false;
  // Without `lineSideFragment`, a short page above its number is the file's cover.
  if (
    !numberSideFragment ||
    lacksOtherEdge(numberSideFragment) ||
    (side === 'below' && !lineSideFragment)
  )
    return false;
  const isConsecutive =
    numberSideFragment.printedPage === null
      ? lacksNumberedEdge(numberSideFragment)
      : numberSideFragment.printedPage === page - step;
  return isConsecutive && lineSideFragment?.printedPage !== page + step;
}

/** Returns the least step in page number from `first` to `second`: 0 if they can share a page. */
export function getMinPageStep(first: PageFragment | undefined, second: PageFragment): number {
  return (first?.lines.at(-1)?.line ?? Infinity) < (second.lines[0]?.line ?? 0) ? 0 : 1;
}

/** False for a cover, an index or a certificate. A page within one long answer has no speaker mark. */
export function isTestimony(fragment: PageFragment): boolean {
  const { lines } = fragment;
  if (hasSpeech(lines)) return true;
  if (lines[0]?.line !== 1) return true;
  return !isAttachment(fragment) && !lines.some(({ text }) => FRONT_OR_BACK_MATTER.test(text));
}

function isAttachment({ textBefore, lines, extraLineCount }: PageFragment): boolean {
  const heading = textBefore?.split('\n').slice(-MAX_HEADING_ROW_COUNT) ?? [];
  return (
    lines[0]?.line === 1 &&
    isAttachmentText([...heading, ...lines.map(({ text }) => text)], extraLineCount)
  );
}

function isCertificate({ lines }: PageFragment): boolean {
  if (lines[0]?.line !== 1 || hasSpeech(lines)) return false;
  // Many pages have no speaker mark. `includes` skips the slow pattern for most of their lines.
  const mayCertify = (text: string): boolean => text.includes('ertif') || text.includes('C');
  return lines.some(({ text }) => mayCertify(text) && CERTIFICATE_ROW.test(text));
}

/** True if testimony fills `fragment` to its last line, and does not close the session. */
function endsWithinTestimony(fragment: PageFragment): boolean {
  const lastTexts = fragment.lines.slice(-MAX_CLOSING_LINE_COUNT).map(({ text }) => text.trim());
  const isFull = fragment.extraLineCount >= 0 && lastTexts.at(-1) !== '';
  return isFull && isTestimony(fragment) && !SESSION_END.test(lastTexts.join(' '));
}

/**
 * A reporter's certificate follows the end of the session. It was pasted in if testimony follows it,
 * or if the number above it follows that of a page that ends within testimony. That number can then
 * belong to the page that was cut there.
 */
function isPastedCertificate(
  fragments: readonly PageFragment[],
  index: number,
  side: PageNumberSide,
): boolean {
  const [previous, next] = [fragments[index - 1], fragments[index + 1]];
  const fragment = fragments[index] as PageFragment;
  const page = fragment.printedPage;
  if (page === null || !isCertificate(fragment)) return false;
  if (next && (next.lines[0]?.line !== 1 || hasSpeech(next.lines))) {
    return true;
  }
  if (side === 'below' || next?.printedPage === page + 1) return false;
  return previous?.printedPage === page - 1 && endsWithinTestimony(previous);
}

/** Counts up from `previous` and down from `next`. A fragment's page is known where the two agree. */
function inferPageNumbers(
  previous: PageFragment | undefined,
  unknown: readonly PageFragment[],
  next: PageFragment,
): (number | null)[] {
  const run = [...unknown, next];
  // Whether a sheet without line numbers uses a page number differs between reporters. Sheets
  // are counted only if every fragment starts at line 1, because a gap in the line numbers can hide any page.
  const hasNoLineGaps = run.every(({ lines }) => lines[0]?.line === 1);
  for (const includeSheets of hasNoLineGaps ? [false, true] : [false]) {
    let page = previous?.printedPage ?? 0;
    const lowestPages = run.map((fragment, index) => {
      page += getMinPageStep(index === 0 ? previous : run[index - 1], fragment);
      if (includeSheets) page += fragment.precedingSheetCount;
      return page;
    });
    // If `page` is lower than the printed number, pages can be missing before any of the fragments.
    if (page === next.printedPage) return lowestPages;
  }
  return [];
}

/**
 * Clears the numbers of attached papers, and those that do not rise with the testimony's on pages
 * without testimony, and returns their indexes. Throws if the testimony's own numbers do not rise.
 */
function removeForeignNumbers(
  pageNumbers: (number | null)[],
  fragments: readonly PageFragment[],
): Set<number> {
  const foreignIndexes = new Set<number>();
  // A filing's cover sheet has its own numbers, unless they are consecutive with an adjacent page's.
  fragments.forEach((fragment, index) => {
    const page = pageNumbers[index] ?? null;
    if (page === null || pageNumbers[index - 1] === page - 1) return;
    if (pageNumbers[index + 1] === page + 1 && !isAttachment(fragments[index + 1] as PageFragment))
      return;
    if (!isAttachment(fragment)) return;
    pageNumbers[index] = null;
    foreignIndexes.add(index);
  });
  const rejection = findOrderRejection(pageNumbers);
  if (!rejection) return foreignIndexes;

  let lastTestimonyPage = 0;
  const lowerBounds = fragments.map((fragment, index) => {
    const page = pageNumbers[index] ?? null;
    if (page === null || !isTestimony(fragment)) return lastTestimonyPage;
    lastTestimonyPage = page;
    return null;
  });
  let upperBound = Infinity;
  for (let index = fragments.length - 1; index >= 0; index -= 1) {
    const [page = null, lowerBound = null] = [pageNumbers[index], lowerBounds[index]];
    if (page === null) continue;
    if (lowerBound === null || (page > lowerBound && page < upperBound)) {
      upperBound = page;
    } else {
      pageNumbers[index] = null;
      foreignIndexes.add(index);
    }
  }
  if (foreignIndexes.size > MAX_FOREIGN_PAGE_COUNT || findOrderRejection(pageNumbers)) {
    throw rejection;
  }
  return foreignIndexes;
}

function findOrderRejection(pageNumbers: (number | null)[]): TranscriptRejectionError | null {
  let previousPage = 0;
  for (const page of pageNumbers) {
    if (page === null) continue;
    if (page <= previousPage) {
      return new TranscriptRejectionError(
        page === previousPage ? 'pageNumberRepeats' : 'pageNumbersRestart',
        `Page ${page} follows page ${previousPage}`,
        { previousPage, page },
      );
    }
    previousPage = page;
  }
  return null;
}

/**
 * Numbers the sheets from 1, if form feeds separate whole pages and nothing between them counts up.
 * If stamps are the only numbers, every page is unknown.
 */
function countSheets(
  fragments: readonly PageFragment[],
  structure: PageStructure,
): (number | null)[] {
  const { pages, gaps, runningRows, hasFilingStamps } = structure;
  if (hasFilingStamps || getStampSteps(gaps).some((step) => step > 0)) {
    return fragments.map(() => null);
  }
  const isPagedByFormFeeds = pages.every(
    ([{ row }], index) =>
      index === 0 || [row, ...(gaps[index] ?? [])].some(({ startsSheet }) => startsSheet),
  );
  const isExcerpt = fragments.some(({ lines }) => lines[0]?.line !== 1);
  const hasLabels = gaps.some((gap) =>
    gap.some((row) => !runningRows.has(row) && readPageLabel(row)),
  );
  if (pages.length < 2 || !isPagedByFormFeeds || isExcerpt || hasLabels) {
    throw new TranscriptRejectionError(
      'noPageNumbers',
      `None of ${pages.length} pages has a page number`,
    );
  }
  let page = 0;
  return fragments.map(({ precedingSheetCount }) => (page += precedingSheetCount + 1));
}

import type { TranscriptLine, TranscriptPage } from '@/data/core/transcriptText';
import { getMinPageStep, isTestimony } from './assignPageNumbers';
import type { PageRowSpan } from './legends/findLegends';
import type { ParseChoices, UncitedStretch } from './parseResult';
import type { PageFragment } from './parserTypes';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** Enough lines for the user to find the page in the printed transcript. */
const SAMPLE_LINE_COUNT = 3;
/** The page number patterns accept at most six digits. */
const MAX_PAGE_NUMBER = 999_999;

type PageNumbers = readonly (number | null)[];

/** Gives the fragments of each stretch in `typedPageNumbers` consecutive numbers from the typed one. */
export function applyTypedPageNumbers(
  fragments: readonly PageFragment[],
  pageNumbers: PageNumbers,
  typedPageNumbers: ParseChoices['typedPageNumbers'] = {},
): PageNumbers {
  const numbers = [...pageNumbers];
  let previousIndex = -1;
  for (const { startIndex, ...stretch } of findStretches(fragments, pageNumbers)) {
    const page = typedPageNumbers[stretch.id];
    if (page === undefined) continue;
    const { min = Infinity, max = 0 } = stretch.possiblePages ?? {};
    // An earlier typed number can raise the lower bound.
    const minStep = getMinPageStep(fragments[previousIndex], fragments[startIndex] as PageFragment);
    const lowestPage = Math.max(min, (numbers[previousIndex] ?? 0) + minStep);
    if (!Number.isInteger(page) || page < lowestPage || page > max) {
      throw new TranscriptRejectionError(
        'typedPageNumberInvalid',
        `typedPageNumbers[${stretch.id}] is ${page}, which is not within ${lowestPage}..${max}`,
        { page },
      );
    }
    for (let offset = 0; offset < stretch.pageCount; offset += 1) {
      numbers[startIndex + offset] = page + offset;
    }
    previousIndex = startIndex + stretch.pageCount - 1;
  }
  return numbers;
}

export function listUncitedStretches(
  fragments: readonly PageFragment[],
  pageNumbers: PageNumbers,
): UncitedStretch[] {
  return findStretches(fragments, pageNumbers)
    .map(({ startIndex: _, ...stretch }) => stretch)
    .filter(({ sampleLines }) => sampleLines.length > 0);
}

function findStretches(
  fragments: readonly PageFragment[],
  pageNumbers: PageNumbers,
): (UncitedStretch & { startIndex: number })[] {
  const stretches = [];
  let previousIndex = -1;
  let nextIndex = 0;
  for (let startIndex = 0, endIndex = 1; startIndex < fragments.length; startIndex = endIndex++) {
    if (pageNumbers[startIndex] !== null) {
      previousIndex = startIndex;
      continue;
    }
    while (pageNumbers[endIndex] === null && continuesStretch(fragments, endIndex)) endIndex += 1;
    nextIndex = Math.max(nextIndex, endIndex);
    while (pageNumbers[nextIndex] === null) nextIndex += 1;

    const stretchFragments = fragments.slice(startIndex, endIndex);
    const first = stretchFragments[0] as PageFragment;
    const next = fragments[nextIndex];
    const previousPage = pageNumbers[previousIndex] ?? null;
    const nextPage = pageNumbers[nextIndex] ?? null;
    const min = (previousPage ?? 0) + getMinPageStep(fragments[previousIndex], first);
    const lastPage = next
      ? (nextPage ?? 0) - getMinPageStep(stretchFragments.at(-1), next)
      : MAX_PAGE_NUMBER;
    const max = lastPage - (stretchFragments.length - 1);
    const textLines = stretchFragments.flatMap(({ lines }) => lines.filter(hasText));
    stretches.push({
      startIndex,
      id: first.firstRowNumber,
      printedLabel: first.printedLabel,
      pageCount: stretchFragments.length,
      testimonyLineCount: isTestimony(first) ? textLines.length : 0,
      sampleLines: textLines.slice(0, SAMPLE_LINE_COUNT),
      previousPage,
      nextPage,
      possiblePages: min <= max ? { min, max } : null,
    });
  }
  return stretches;
}

/** True if nothing in the file shows a break between the fragment at `index` and the one before. */
function continuesStretch(fragments: readonly PageFragment[], index: number): boolean {
  const [previous, fragment] = [fragments[index - 1], fragments[index]];
  if (!previous || previous.extraLineCount < 0 || fragment?.lines[0]?.line !== 1) return false;
  if (fragment.followsStampJump) return false;
  if ((previous.printedLabel ?? fragment.printedLabel ?? fragment.textBefore) !== null)
    return false;
  return isTestimony(previous) === isTestimony(fragment);
}

function hasText({ text }: TranscriptLine): boolean {
  return text.trim() !== '';
}

/**
 * Joins the fragments of each page. An uncited fragment becomes text before the next page, or after
 * the last, with its line numbers. `trailingText` is the text after the file's last numbered line.
 */
export function assemblePages(
  fragments: readonly PageFragment[],
  pageNumbers: PageNumbers,
  trailingText: string | null,
): PageRowSpan[] {
  const spans: PageRowSpan[] = [];
  const pendingTexts: (string | null)[] = [];
  const takePendingText = (): string | null =>
    pendingTexts.splice(0).filter(Boolean).join('\n\n') || null;

  fragments.forEach((fragment, index) => {
    const { lines, firstRowNumber, lastRowNumber } = fragment;
    const pageNumber = pageNumbers[index] ?? null;
    const lastSpan = spans.at(-1);
    pendingTexts.push(fragment.textBefore);
    if (pageNumber === null) {
      pendingTexts.push(formatUncitedLines(fragment));
    } else if (pageNumber === lastSpan?.page.page) {
      lastSpan.page.lines = [...lastSpan.page.lines, ...lines];
      lastSpan.lastRowNumber = lastRowNumber;
    } else {
      const textBefore = takePendingText();
      const page: TranscriptPage = { page: pageNumber, lines, textBefore, textAfter: null };
      const followsUncitedLines = pageNumbers[index - 1] === null;
      spans.push({ page, firstRowNumber, lastRowNumber, followsUncitedLines });
    }
  });
  pendingTexts.push(trailingText);
  const lastSpan = spans.at(-1);
  if (lastSpan) lastSpan.page.textAfter = takePendingText();
  return spans;
}

function formatUncitedLines({ printedLabel, lines }: PageFragment): string {
  const rows = lines
    .filter(hasText)
    .map(({ line, text }) => `${String(line).padStart(2)}  ${text.replaceAll('\n', '\n    ')}`);
  return (printedLabel === null || rows.length === 0 ? rows : [printedLabel, ...rows]).join('\n');
}

import fc from 'fast-check';
import {
  getPageNumberSide,
  layoutArbitrary,
  listLines,
  pagesArbitrary,
  parseText,
  renderTranscript,
} from '../../../test/helpers/parserLayouts';
import { compareLinePositions } from '@/data/ranges/lineRange';
import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import { parseTranscriptFile } from './parseTranscriptFile';
import { TranscriptRejectionError } from './TranscriptRejectionError';

const SEED = 20260303;

test('every page, line and text comes back from any combination of layouts', async () => {
  await fc.assert(
    fc.asyncProperty(pagesArbitrary, layoutArbitrary, async (pages, layout) => {
      // The answer has no effect unless the file fits two readings.
      const readingId = `${getPageNumberSide(layout) === 'below' ? 'below' : 'above'}-0`;
      const parsed = await parseText(renderTranscript(pages, layout), 'doe.txt', { readingId });
      expect(listLines(parsed.pages)).toEqual(listLines(pages));
    }),
    { seed: SEED, numRuns: 400 },
  );
});

const mutationArbitrary = fc.record({
  position: fc.double({ min: 0, max: 1, noNaN: true }),
  deletedLength: fc.constantFrom(0, 1, 3, 80, 900, 100_000),
  insertion: fc.oneof(
    fc.uint8Array({ maxLength: 4 }).map((bytes) => [...bytes]),
    fc
      .constantFrom('\f', '\n', '\n7\n', '\n0001\n', '99', '\n00003:01 ', 'Page 2', ' 10:28:30')
      .map((text) => [...new TextEncoder().encode(text)]),
  ),
  copiedLength: fc.constantFrom(0, 0, 60, 1500),
});

function mutateBytes(bytes, { position, deletedLength, insertion, copiedLength }) {
  const offset = Math.floor(position * bytes.length);
  return [
    ...bytes.slice(0, offset),
    ...insertion,
    ...bytes.slice(0, copiedLength),
    ...bytes.slice(offset + deletedLength),
  ];
}

function expectValidPages(pages) {
  const positions = pages.flatMap(({ page, lines }) => lines.map(({ line }) => ({ page, line })));
  const isValid = ({ page, line }, index) =>
    Number.isInteger(page) &&
    page >= 1 &&
    line >= 1 &&
    line <= MAX_LINE_NUMBER &&
    (index === 0 || compareLinePositions(positions[index - 1], positions[index]) < 0);
  expect(positions.length).toBeGreaterThan(0);
  expect(positions.filter((position, index) => !isValid(position, index))).toEqual([]);
  expect(new Set(pages.map(({ page }) => page)).size).toBe(pages.length);
  expect(JSON.stringify(pages)).not.toMatch(/\ufffd|\\u0000|(?<!\\)\\f/);
}

test('a mutated file gives unique, rising citations or a typed rejection', async () => {
  await fc.assert(
    fc.asyncProperty(
      pagesArbitrary,
      layoutArbitrary,
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 5 }),
      async (pages, layout, mutations) => {
        const bytes = [...new TextEncoder().encode(renderTranscript(pages, layout))];
        const outcome = await parseTranscriptFile(
          'doe.txt',
          Uint8Array.from(mutations.reduce(mutateBytes, bytes)),
        ).catch((error) => error);
        if (outcome.pages) expectValidPages(outcome.pages);
        else expect(outcome).toBeInstanceOf(TranscriptRejectionError);
      },
    ),
    { seed: SEED, numRuns: 400 },
  );
});

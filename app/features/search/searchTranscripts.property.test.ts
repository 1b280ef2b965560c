import fc from 'fast-check';
import { addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { formatCitation } from '@/data/ranges/lineRange';
import { findSpeakerMark } from '@/data/core/speakers';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  insertTranscriptText,
} from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { searchTranscripts } from './searchTranscripts';

// The reference shares no code with the index: it scans one string for each whole transcript.

function normalize(text) {
  return text
    .toLowerCase()
    .replaceAll('é', 'e')
    .replaceAll('’', "'")
    .replaceAll('\u00ad', '')
    .replace(/\s+/g, ' ')
    .trim()
    .replaceAll('- ', '-');
}

/** Returns the transcript as one string, and the source of each of its characters. */
function flattenPages(pages) {
  let text = '';
  const sources = [];
  let role = 'other';
  for (const { page, lines } of pages) {
    for (const line of lines) {
      const mark = findSpeakerMark(line.text);
      role = mark?.role ?? role;
      const markLength = normalize(line.text.slice(0, mark?.endOffset ?? 0)).length;
      const lineText = normalize(line.text).replace(/[^-]$/, '$& ');
      text += lineText;
      for (let index = 0; index < lineText.length; index += 1) {
        sources.push({ page, line: line.line, role, isMark: index < markLength });
      }
    }
  }
  return { text, sources };
}

const INSIDE_WORD = /(?<=[a-z0-9])(?=[a-z0-9]|'[a-z])|(?<=[a-z0-9]')(?=[a-z])/y;

function scanTerm({ text, sources }, term, { isWholeWord, role }) {
  const splitsWord = (index) => {
    INSIDE_WORD.lastIndex = index;
    return INSIDE_WORD.test(text);
  };
  const occurrences = [];
  for (let start = 0; start < text.length; start += 1) {
    const end = start + term.length;
    if (!text.startsWith(term, start)) continue;
    if (isWholeWord && (splitsWord(start) || splitsWord(end))) continue;
    const covered = sources.slice(start, end);
    const isSpoken = covered.every((source) => source.role === role);
    if (role && (!isSpoken || covered.every((source) => source.isMark))) continue;
    occurrences.push({ start, end });
  }
  return occurrences;
}

function scanPages(pages, terms, distance, options) {
  const flatText = flattenPages(pages);
  const [first, second] = terms.map((term) => scanTerm(flatText, normalize(term), options));
  const wordIndexes = [0];
  for (const character of flatText.text) {
    wordIndexes.push(wordIndexes.at(-1) + (character === ' ' ? 1 : 0));
  }
  const findPairs = (firstTermMatches, secondTermMatches) =>
    firstTermMatches.flatMap((firstMatch) =>
      secondTermMatches
        .filter(({ start }) => start >= firstMatch.end)
        .filter(({ start }) => wordIndexes[start] - wordIndexes[firstMatch.end] <= distance)
        .map(({ end }) => ({ start: firstMatch.start, end })),
    );
  const matches = second ? [...findPairs(first, second), ...findPairs(second, first)] : first;
  const hitByLine = new Map();
  for (const { start, end } of matches.sort((a, b) => a.start - b.start)) {
    const { page, line } = flatText.sources[start];
    const hit = hitByLine.get(`${page}:${line}`) ?? { start, end };
    hitByLine.set(`${page}:${line}`, { start, end: Math.max(end, hit.end) });
  }
  return [...hitByLine.values()].map(({ start, end }) =>
    formatCitation({ start: flatText.sources[start], end: flatText.sources[end - 1] }),
  );
}

const WORDS = [
  ...['notice', 'Notices', 'unnoticed', 'defect', 'the', 'then', 'he', 'it', 'CAFÉ', 'café,'],
  ...['don’t', "don't", 'con\u00adtract', 'contract.', 'cross-', 'x-ray', '--', '5%', '§12', '12'],
  ...['"AND"', 'OR', 'x_y', '*', '(see', 'NEAR', '[sic]?', '^'],
];
const wordArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...WORDS) },
  { weight: 2, arbitrary: fc.noBias(fc.nat(400)).map((number) => `item${number}`) },
);
const lineArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '', '   ', '  Q.  ', '  A.  ', 'MR. REYES:  '),
    fc.array(fc.tuple(wordArbitrary, fc.constantFrom(' ', ' ', '  ', '\u00a0', '\t', '\n')), {
      maxLength: 9,
    }),
  )
  .map(([mark, words]) => mark + words.flat().join(''));
const pagesArbitrary = fc
  .array(fc.array(lineArbitrary, { minLength: 1, maxLength: 12, size: 'max' }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map((pages) =>
    pages.map((texts, pageIndex) => ({
      page: 509 + 2 * pageIndex,
      lines: texts.map((text, index) => ({ line: 2 * index + 1, text, timestamp: null })),
      textBefore: null,
      textAfter: null,
    })),
  );

// Terms are cut from the text at any character, so that most queries have hits.
const termArbitrary = fc.record({
  position: fc.noBias(fc.nat(100_000)),
  length: fc.constantFrom(1, 2, 3, 5, 8, 8, 13, 13, 30, 90, 450),
});
const queryArbitrary = fc.record({
  terms: fc.array(termArbitrary, { minLength: 1, maxLength: 2 }),
  gap: fc.constantFrom(0, 10, 60, 300),
  distance: fc.constantFrom(1, 3, 10, 11, 12, 25, 100),
  isWholeWord: fc.boolean(),
  role: fc.constantFrom(null, null, null, 'question', 'answer'),
});

function cutTerms(pages, { terms, gap }) {
  const text = pages
    .flatMap(({ lines }) => lines.map((line) => line.text.replaceAll('\u00ad', '')))
    .join(' ');
  let offset = terms[0].position % (text.length + 1);
  return terms.map(({ length }) => {
    const term = text.slice(offset, offset + length);
    offset += length + gap;
    return term.trim() || 'notice';
  });
}

async function expectReferenceHits(data, caseId, pagesById, sourcePages, queries) {
  const transcripts = await listTranscripts(data.database, caseId);
  for (const { distance, isWholeWord, role, ...query } of queries) {
    const terms = cutTerms(sourcePages, query);
    const request = { query: terms.join(` /${distance} `), isWholeWord, role };
    const { hits } = await searchTranscripts(data, transcripts, request);
    const expectedHits = transcripts.flatMap(({ id }) =>
      scanPages(pagesById.get(id), terms, distance, request).map((citation) => [id, citation]),
    );
    const actualHits = hits.map((hit) => [hit.transcriptId, formatCitation(hit.range)]);
    expect({ request, hits: actualHits }).toEqual({ request, hits: expectedHits });
  }
}

test('finds what a plain scan finds, also after replacing and deleting transcripts', async () => {
  const data = await createTestData();
  const property = fc.asyncProperty(
    fc.tuple(pagesArbitrary, pagesArbitrary, pagesArbitrary, pagesArbitrary),
    fc.array(queryArbitrary, { minLength: 12, maxLength: 12 }),
    async ([newPages, ...pagesOfTranscripts], queries) => {
      const { id: caseId } = await createCase(data, 'Smith v. Acme');
      const pagesById = new Map();
      for (const [index, pages] of pagesOfTranscripts.entries()) {
        const { id } = await addTranscript(data, caseId, { pages, date: `2026-03-0${9 - index}` });
        pagesById.set(id, pages);
      }
      await expectReferenceHits(data, caseId, pagesById, pagesOfTranscripts[0], queries);

      const [replacedId, deletedId] = pagesById.keys();
      await data.database.write(async (transaction) => {
        await deleteTranscriptText(transaction, replacedId);
        await insertTranscriptText(transaction, replacedId, newPages);
      });
      pagesById.set(replacedId, newPages);
      await deleteTranscript(data, deletedId);
      await expectReferenceHits(data, caseId, pagesById, newPages, queries);
    },
  );
  await fc.assert(property, {
    seed: 5,
    numRuns: 20,
    endOnFailure: true,
  });
  expect(await data.database.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

import { escapeRegExp, groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { addTranscript, buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { formatCitation } from '@/data/ranges/lineRange';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import { getLineTag } from '@/data/exchanges/lineTags';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  getPages,
  insertTranscriptText,
} from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { searchTranscripts } from './searchTranscripts';

// The reference shares no code with the index: it scans one string for each whole transcript. It
// takes only the starts of passages from the stored tags.

function normalizeText(text) {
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
  let passage = 0;
  for (const { page, lines, lineTags } of pages) {
    for (const [lineIndex, line] of lines.entries()) {
      if (getLineTag(lineTags, lineIndex).startsPassage) passage += 1;
      const mark = findSpeakerMark(line.text);
      role = mark?.role ?? role;
      const markLength = normalizeText(line.text.slice(0, mark?.endOffset ?? 0)).length;
      const lineText = normalizeText(line.text).replace(/[^-]$/, '$& ');
      text += lineText;
      for (let index = 0; index < lineText.length; index += 1) {
        sources.push({ page, line: line.line, role, passage, isMark: index < markLength });
      }
    }
  }
  const wordIndexes = [0];
  for (const character of text) wordIndexes.push(wordIndexes.at(-1) + (character === ' ' ? 1 : 0));
  return { text, sources, wordIndexes };
}

const INSIDE_WORD = /(?<=[a-z0-9])(?=[a-z0-9]|'[a-z])|(?<=[a-z0-9]')(?=[a-z])/y;

function scanTerm({ text, sources }, term, { isWholeWord, role }) {
  const splitsWord = (index) => {
    INSIDE_WORD.lastIndex = index;
    return INSIDE_WORD.test(text);
  };
  const segments = normalizeText(term).split('!');
  const pattern = new RegExp(
    segments.map(escapeRegExp).join("(?:[a-z0-9]|'[a-z])*(?![a-z0-9]|'[a-z])"),
    'y',
  );
  const startsWithRoot = segments.length > 1 && !segments[0].includes(' ');
  const occurrences = [];
  for (let start = 0; start < text.length; start += 1) {
    pattern.lastIndex = start;
    if (!pattern.test(text) || (startsWithRoot && splitsWord(start))) continue;
    const end = pattern.lastIndex;
    if (isWholeWord && (splitsWord(start) || splitsWord(end))) continue;
    const covered = sources.slice(start, end);
    const isSpoken = covered.every((source) => source.role === role);
    if (role && (!isSpoken || covered.every((source) => source.isMark))) continue;
    occurrences.push({ start, end });
  }
  return occurrences;
}

function scanTermOnce(flatText, term, options) {
  const key = JSON.stringify([term, options.isWholeWord, options.role]);
  return (flatText[key] ??= scanTerm(flatText, term, options));
}

function scanClause(flatText, { sides, distance }, options, passage) {
  const { sources, wordIndexes } = flatText;
  const isInPassage = ({ start, end }) =>
    !passage || (sources[start].passage === passage && sources[end - 1].passage === passage);
  const [first, second] = sides.map((terms) =>
    terms.flatMap((term) => scanTermOnce(flatText, term, options)).filter(isInPassage),
  );
  const findPairs = (firstTermMatches, secondTermMatches) =>
    firstTermMatches.flatMap((firstMatch) =>
      secondTermMatches
        .filter(({ start }) => start >= firstMatch.end)
        .filter(({ start }) => wordIndexes[start] - wordIndexes[firstMatch.end] <= distance)
        .map(({ end }) => ({ start: firstMatch.start, end })),
    );
  return second ? [...findPairs(first, second), ...findPairs(second, first)] : first;
}

/** Returns the citation of each passage in which every clause matches. */
function scanPassages(flatText, clauses, options) {
  return Object.values(groupBy(flatText.sources, ({ passage }) => passage))
    .filter(([{ passage }]) =>
      clauses.every((clause) => scanClause(flatText, clause, options, passage).length > 0),
    )
    .map((sources) => formatCitation({ start: sources[0], end: sources.at(-1) }));
}

function scanLines(flatText, clause, options) {
  const matches = scanClause(flatText, clause, options);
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
  ...['told', 'Telling', 'teller', 'deny', 'denied,'],
];
const INFLECTIONS = [
  ['notice', 'notices'],
  ['tell', 'told', 'telling'],
  ['deny', 'denied'],
  ['defect', 'defects'],
  ['the'],
  ["don't"],
  ['12'],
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
// A short term is also drawn from the vocabulary, so that every form gets hits and misses.
const ROOTS = ['not!', 'the', 'tel!', 'item1!', 'don!', 'con! the', 'the it!', 'he', 'e', 'defect'];
const sideArbitrary = fc.array(fc.oneof(termArbitrary, fc.constantFrom(...ROOTS)), {
  minLength: 1,
  maxLength: 2,
});
const clauseArbitrary = fc.record({
  sides: fc.array(sideArbitrary, { minLength: 1, maxLength: 2 }),
  distance: fc.constantFrom(1, 3, 10, 11, 12, 25, 100),
});
const queryArbitrary = fc.record({
  clauses: fc.oneof(fc.tuple(clauseArbitrary), fc.tuple(clauseArbitrary, clauseArbitrary)),
  gap: fc.constantFrom(0, 0, 10, 60, 300),
  words: fc.shuffledSubarray(INFLECTIONS, { minLength: 2, maxLength: 3 }),
  isWholeWord: fc.boolean(),
  role: fc.constantFrom(null, null, null, 'question', 'answer'),
});

/** Replaces each drawn term with its text. A quoted phrase can hold any operator but its own marks. */
function cutTerms(pages, clauses, gap) {
  const text = pages
    .flatMap(({ lines }) => lines.map((line) => line.text.replaceAll('\u00ad', '')))
    .join(' ');
  let offset;
  const cutTerm = (term) => {
    if (typeof term === 'string') return term;
    offset ??= term.position % (text.length + 1);
    const length = clauses.length > 1 ? Math.min(term.length, 8) : term.length;
    const termText = text.slice(offset, offset + length);
    offset += length + gap;
    return termText.split('"')[0].trim().slice(0, 230) || 'notice';
  };
  return clauses.map((clause) => ({
    ...clause,
    sides: clause.sides.map((terms) => terms.map(cutTerm)),
  }));
}

function formatQuery(clauses) {
  const formatSide = (terms) =>
    terms.map((term) => (ROOTS.includes(term) ? term : `"${term}"`)).join(' OR ');
  return clauses
    .map(({ sides, distance }) =>
      sides.map(formatSide).join(distance % 2 === 0 ? ` /${distance} ` : `/${distance} `),
    )
    .join(' AND ');
}

async function expectReferenceHits(data, caseId, sourcePages, queries) {
  const transcripts = await listTranscripts(data.database, caseId);
  const flatTexts = await Promise.all(
    transcripts.map(async ({ id }) => flattenPages(await getPages(data.database, id))),
  );
  const expectHits = (request, { hits }, scanText) => {
    const expectedHits = transcripts.flatMap(({ id }, index) =>
      scanText(flatTexts[index]).map((citation) => [id, citation]),
    );
    const actualHits = hits.map((hit) => [
      hit.transcriptId,
      formatCitation(hit.passage?.range ?? hit.range),
    ]);
    expect({ request, hits: actualHits }).toEqual({ request, hits: expectedHits });
  };

  for (const { clauses: drawnClauses, gap, words, ...options } of queries) {
    const clauses = cutTerms(sourcePages, drawnClauses, gap);
    const request = { query: formatQuery(clauses), ...options };
    expectHits(request, await searchTranscripts(data, transcripts, request), (flatText) =>
      clauses.length > 1
        ? scanPassages(flatText, clauses, options)
        : scanLines(flatText, clauses[0], options),
    );

    const query = words.map((forms) => forms[gap % forms.length]).join(' ');
    const wordRequest = { query, ...options, mode: 'allWords' };
    const wordClauses = words.map((forms) => ({ sides: [forms] }));
    expectHits(wordRequest, await searchTranscripts(data, transcripts, wordRequest), (flatText) =>
      scanPassages(flatText, wordClauses, { ...options, isWholeWord: true }),
    );
  }
}

test('finds what a plain scan finds, also after replacing and deleting transcripts', async () => {
  const data = await createTestData();
  const property = fc.asyncProperty(
    fc.tuple(pagesArbitrary, pagesArbitrary, pagesArbitrary, pagesArbitrary),
    fc.array(queryArbitrary, { minLength: 12, maxLength: 12 }),
    async ([newPages, ...pagesOfTranscripts], queries) => {
      const { id: caseId } = await createCase(data, 'Smith v. Acme');
      const transcriptIds = [];
      for (const [index, pages] of pagesOfTranscripts.entries()) {
        const { id } = await addTranscript(data, caseId, { pages, date: `2026-03-0${9 - index}` });
        transcriptIds.push(id);
      }
      await expectReferenceHits(data, caseId, pagesOfTranscripts[0], queries);

      const [replacedId, deletedId] = transcriptIds;
      await data.database.write(async (transaction) => {
        await deleteTranscriptText(transaction, replacedId);
        await insertTranscriptText(transaction, replacedId, newPages);
      });
      await deleteTranscript(data, deletedId);
      await expectReferenceHits(data, caseId, newPages, queries);
    },
  );
  await fc.assert(property, {
    seed: 5,
    numRuns: 20,
    endOnFailure: true,
  });
  expect(await data.database.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

// A line has mostly other words, so that a chunk often holds a pair only once, in one spelling.
const COMMON_SPELLINGS = [
  ...['the', 'The', 'the,', '(the', '_the_', 'to-the', 'x-ray-to', 'to-x-ray', 'a', 'a.', 'the--a'],
  ...['to', 'to-', 'then', 'into', "don't", 't', "'t'", 'é-a', 'the§a'],
];
const commonLineArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '', 'Q.  ', 'A.  '),
    fc.array(fc.constantFrom(...COMMON_SPELLINGS, ...Array(60).fill('word')), { maxLength: 9 }),
  )
  .map(([mark, words]) => mark + words.join(' '));
const commonQueryArbitrary = fc.record({
  clauses: fc.tuple(
    fc.record({
      sides: fc.array(fc.subarray(['the', 'to', 'a', 't'], { minLength: 1, maxLength: 2 }), {
        minLength: 1,
        maxLength: 2,
      }),
      distance: fc.constantFrom(1, 1, 2),
    }),
  ),
  gap: fc.constant(0),
  words: fc.constant([['the'], ['word']]),
  isWholeWord: fc.constantFrom(true, true, false),
  role: fc.constantFrom(null, null, 'question', 'answer'),
});

test('finds what a plain scan finds for the most common words, with any punctuation', async () => {
  const data = await createTestData();
  const property = fc.asyncProperty(
    fc.array(commonLineArbitrary, { minLength: 200, maxLength: 200 }),
    fc.array(commonQueryArbitrary, { minLength: 20, maxLength: 20 }),
    async (texts, queries) => {
      const { id: caseId } = await createCase(data, data.generateId());
      const pages = buildPagesFromTexts(texts);
      await addTranscript(data, caseId, { pages });
      await expectReferenceHits(data, caseId, pages, queries);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 20, endOnFailure: true, unbiased: true });
});

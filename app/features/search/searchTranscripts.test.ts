import {
  addIssueCode,
  addTranscript,
  buildPagesFromTexts,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { CancellationError, UserFacingError } from '@/data/core/errors';
import { formatCitation, formatLinePosition } from '@/data/ranges/lineRange';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createCase } from '@/features/cases/caseActions';
import { codeHits } from './codeHits';
import { loadHitContexts } from './loadHitContexts';
import { searchPassages, searchTranscripts } from './searchTranscripts';
import { searchPartialPassages, suggestQueries } from './suggestQueries';

/** Creates a case with a transcript for each list of pages, dated in reverse order of import. */
async function createSearchableCase(...pagesOfTranscripts) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  for (const [index, pages] of pagesOfTranscripts.entries()) {
    await addTranscript(data, caseId, { pages, date: `2026-03-0${9 - index}` });
  }
  const transcripts = await listTranscripts(data.database, caseId);
  const runSearch = (query, { signal, ...options } = {}) =>
    searchTranscripts(
      data,
      transcripts,
      { query, isWholeWord: false, role: null, ...options },
      { signal },
    );
  return { data, caseId, transcripts, search: runSearch };
}

async function findCitations(texts, query, options) {
  const { search } = await createSearchableCase(buildPagesFromTexts(texts));
  return (await search(query, options)).hits.map((hit) => formatCitation(hit.range));
}

function buildOneLinePages(texts) {
  return texts.flatMap((text, index) => buildPagesFromTexts([text], 10 * (index + 1)));
}

test.each([
  ['a straight apostrophe', "I don't know", 'don’t'],
  ['curly quotation marks', 'the “final” offer', '"final"'],
  ['accented capitals', 'ÉMILE MUÑOZ', 'émile muñoz'],
  ['accents that the query omits', 'Émile Muñoz', 'emile munoz'],
  ['a decomposed accent', 'Rene\u0301e', 'Renée'],
  ['a no-break space', 'Exhibit\u00a07', 'exhibit 7'],
  ['a soft hyphen inside a word', 'the con\u00adtract', 'contract'],
  ['a soft hyphen as a dash', 'I mean -\u00ad', 'mean --'],
  ['a dash that the keyboard changed', 'I -- I did', 'I — I'],
  ['an ellipsis', 'wait…', 'wait...'],
  ['a fraction', 'a ½ inch', '1/2'],
  ['a ligature', 'the ﬁle', 'file'],
  ['Greek capitals', 'ΟΔΟΣΤΡΩΜΑ', 'οδος'],
  ['one character', 'the jig', 'j'],
  ['two characters', 'the jig', 'ig'],
  ['a percent sign', 'up 5% now', '%'],
  ['an underscore', 'a_b', '_'],
  ['an asterisk', 'see * below', '*'],
  ['an operator of FTS5', 'salt AND (pepper', 'AND (pep'],
  ['a date with slashes', 'on 3/10 or so', '3/10 or'],
  ['an unnumbered row', 'Yes.\nBY MR. REYES:', 'yes. by mr. reyes'],
])('matches %s', async (_, text, query) => {
  expect(await findCitations(['Unrelated.', text], query)).toEqual(['1:2']);
});

test('matches a hyphenated word that wraps', async () => {
  expect(await findCitations(['on cross-', 'examination'], 'cross-examination')).toEqual([
    '1:1–1:2',
  ]);
});

test('matches a phrase over blank lines and pages of one line', async () => {
  const { search } = await createSearchableCase(buildOneLinePages(['sent', '', 'a', '', 'notice']));
  const { hits } = await search('sent a notice');
  expect(hits.map((hit) => formatCitation(hit.range))).toEqual(['10:1–50:1']);
});

test('counts several occurrences on a line as one hit', async () => {
  expect(await findCitations(['no, no, no'], 'no')).toEqual(['1:1']);
});

test('matches whole words at any punctuation', async () => {
  const texts = ['in §12', 'all 120', 'the 12th', '(12)'];
  expect(await findCitations(texts, '12', { isWholeWord: true })).toEqual(['1:1', '1:4']);
});

test.each([
  ['I can', "I can't say", false],
  ['Don', 'I don’t know', false],
  ['it', "it's late", false],
  ['t', "I don't", false],
  ['Neil', "Ms. O'Neil", false],
  ["can't", 'I can’t say', true],
  ['Don', "Don's letter", true],
  ['Ines', "Ines' letter", true],
  ['seal', "the 'seal' failed", true],
  ['mail', 'an e-mail', true],
])('matches the whole word %j in %j: %j', async (query, text, isMatch) => {
  expect(await findCitations([text], query, { isWholeWord: true })).toEqual(isMatch ? ['1:1'] : []);
});

test('finds every part of an interrupted answer among answers', async () => {
  const texts = [
    ...['Q.  What about the valve?', 'A.  The valve --', 'Q.  Go on.', 'A.  -- had failed.'],
    ...['    (The valve was marked.)', 'And the valve was replaced.  The label says'],
    ...['WARNING NOTICE:  Do not open the valve.', '    MR. de la CRUZ:  Which valve?'],
  ];
  expect(await findCitations(texts, 'valve', { role: 'answer' })).toEqual(['1:2', '1:6', '1:7']);
});

test('matches a phrase over a running header on line 1', async () => {
  const pages = ['A.  I did.', 'A.  We replaced the cracked', 'seal.'].flatMap((text, index) =>
    buildPagesFromTexts(['DOE - DIRECT', text], index + 1),
  );
  const { hits } = await (await createSearchableCase(pages)).search('cracked seal');
  expect(hits.map((hit) => formatCitation(hit.range))).toEqual(['2:2–3:2']);
});

test('finds two terms within the distance, in either order', async () => {
  const texts = [
    ...['notice of the defect', 'and one two three'],
    ...['defect', 'without notice', 'and one two three'],
    'notice one two three defect',
  ];
  expect(await findCitations(texts, 'notice /3 defect')).toEqual(['1:1', '1:3–1:4']);
});

test.each([
  ['"killer app"', ['1:1', '1:2']],
  ['browser OR navigator', ['1:3', '1:4']],
  ['compet!', ['1:3', '1:4']],
  ['compet* browser', ['1:3']],
  ['killer AND no', ['1:2']],
  ['navigator AND app', []],
  ['navigator/2 compet!', ['1:4']],
  ['5/22/96', ['1:5']],
])('finds %s', async (query, expectedCitations) => {
  const texts = [
    ...['Q.  Was it a “killer app”?', 'A.  No killer apps.', 'Q.  A competing browser?'],
    ...['A.  Navigator competes.', 'Q.  Was he incompetent on 5/22/96?'],
  ];
  expect(await findCitations(texts, query)).toEqual(expectedCitations);
});

async function findPassages(texts, query) {
  const { data, transcripts, search } = await createSearchableCase(buildPagesFromTexts(texts));
  const request = { query, isWholeWord: false, role: null };
  const { hits } = await searchPassages(data, transcripts, request, (await search(query)).hits);
  return hits.map(({ passage }) => formatCitation(passage.range));
}

test('suggests the queries with one word less that have results, the narrowest first', async () => {
  const { data, transcripts } = await createSearchableCase(
    buildPagesFromTexts([
      ...['Q.  Your market share?', 'A.  Half.', 'Q.  Their market share?', 'A.  Less.'],
      ...["Q.  And Acme's shares?", 'A.  None.'],
    ]),
  );
  const request = { query: '"Acme market share"', isWholeWord: false, role: null };
  expect(await suggestQueries(data, transcripts, request)).toEqual([
    { query: 'Acme share', hitCount: 1, isCapped: false },
    { query: 'market share', hitCount: 2, isCapped: false },
  ]);
});

async function findPartialPassages(query) {
  const { data, transcripts } = await createSearchableCase(
    buildPagesFromTexts([
      ...['Q.  Your share of the market?', 'A.  Half.', 'Q.  Their market share?', 'A.  Less.'],
      ...["Q.  And Acme's shares?", 'A.  None.', 'Q.  Was Acme the first to market it?', 'A.  No.'],
    ]),
  );
  const request = { query, isWholeWord: false, role: null };
  const { hits } = await searchPartialPassages(data, transcripts, request);
  return hits.map(({ passage, partial }) => [formatCitation(passage.range), partial.missingWord]);
}

test('lists the passages that lack one word, the rarest and closest words first', async () => {
  expect(await findPartialPassages('Acme market share')).toEqual([
    ['1:5–1:6', 'market'],
    ['1:3–1:4', 'Acme'],
    ['1:1–1:2', 'Acme'],
    ['1:7–1:8', 'share'],
  ]);
});

test.each(['Acme market', 'Acme AND market AND share', 'zeppelin share shares'])(
  'lists no passage that lacks one word for %s',
  async (query) => {
    expect(await findPartialPassages(query)).toEqual([]);
  },
);

test('suggests the hyphenated spelling of one word', async () => {
  const { data, transcripts } = await createSearchableCase(buildPagesFromTexts(['A.  By e-mail.']));
  const request = { query: 'Email', isWholeWord: false, role: null };
  expect(await suggestQueries(data, transcripts, request)).toMatchObject([{ query: 'e-mail' }]);
});

test('lists the passages that hold all the words, closest first', async () => {
  const texts = [
    ...['Q.  Did Smith come to the office?', 'A.  He told me about the reports.'],
    ...['Q.  And the report?', 'A.  I lost it.'],
    ...['Q.  Did you tell Smith?', 'MR. REYES:  Objection.', 'A.  I reported it.'],
  ];
  expect(await findPassages(texts, 'report told smith')).toEqual(['1:5–1:7', '1:1–1:2']);
});

test.each([
  ['telling', 'told', true],
  ['was', 'were', true],
  ['denied', 'deny', true],
  ['hope', 'hoping', true],
  ['possible', 'possibility', true],
  ['tries', 'trying', true],
  ['child', 'children', true],
  ["Smith's", 'Smith', true],
  ['(don’t),', "don't", true],
  ['Doe', 'does', false],
  ['port', 'report', false],
])('treats the typed word %s and the spoken word %s as one: %j', async (typed, spoken, isMatch) => {
  const passages = await findPassages([`A.  Valve, ${spoken}.`], `${typed} valve`);
  expect(passages).toEqual(isMatch ? ['1:1'] : []);
});

test('lists no passage that holds an exact hit', async () => {
  const texts = ['Q.  Market share?', 'Q.  A share of the market?'];
  expect(await findPassages(texts, 'market share')).toEqual(['1:2']);
});

test('lists no passages for a query with many hits', async () => {
  const texts = [...Array(11).fill('Q.  Market share?'), 'Q.  A share of the market?'];
  expect(await findPassages(texts, 'market share')).toEqual([]);
});

test('finds words that are pages apart in one answer', async () => {
  const texts = [
    'Q.  The valve?',
    'A.  Well,',
    ...Array(98).fill('and so on and on'),
    'it leaked.',
  ];
  expect(await findPassages(texts, 'leak valves')).toEqual(['1:1–5:1']);
});

test('counts THE WITNESS as an answer, but not the mark itself', async () => {
  const texts = [
    'Q.  Any witness?',
    'MR. REYES:  No witness.',
    'THE WITNESS:  I was',
    'a witness.',
  ];
  expect(await findCitations(texts, 'witness', { role: 'answer' })).toEqual(['1:4']);
});

test('does not count the mark A without a period as a word of the answer', async () => {
  const texts = ['Q\tWho?', 'A\tNobody.', 'Q\tWhy?', 'MR. REYES:  Form.', 'A\tGreed.'];
  expect(await findCitations(texts, 'a', { role: 'answer' })).toEqual([]);
});

test('counts the article A as a word of an answer that resumes after a note', async () => {
  const texts = [
    'Q.  When?',
    'A.  Let me see.',
    '    (Witness reviews document.)',
    'A week later.',
  ];
  expect(await findCitations(texts, 'a /1 week', { role: 'answer' })).toEqual(['1:4']);
});

test.each([
  ['question', 'Q.  I will read to you what', 'Dr. Li testified: the seal failed.', 'testified'],
  ['answer', 'A.  At the meeting in June', 'Mr. Roe told me: stop the line.', 'roe'],
  ['answer', 'A.  That is what I said to', 'the court: it was unsafe.', 'court'],
  ['answer', 'A.  That is what I said to', 'the witness: it was unsafe.', 'witness'],
])(
  'searches a wrapped %s line that resembles a speaker label',
  async (role, opening, text, query) => {
    expect(await findCitations([opening, text], query, { role })).toEqual(['1:2']);
  },
);

test.each(['a /0 b', 'a /101 b', 'a /2 b /2 c', 'a'.repeat(1001)])(
  'refuses query %#',
  async (query) => {
    await expect(findCitations(['a b c'], query)).rejects.toBeInstanceOf(UserFacingError);
  },
);

test('keeps the first 5,000 hits in date order', async () => {
  const pages = buildPagesFromTexts(Array(2500).fill('Yes.'));
  const { search, transcripts } = await createSearchableCase(pages, pages, pages.slice(0, 1));
  const { hits, isCapped } = await search('yes');
  const countHits = ({ id }) => hits.filter((hit) => hit.transcriptId === id).length;
  expect(transcripts.map(countHits)).toEqual([25, 2500, 2475]);
  expect(isCapped).toBe(true);
});

test('does not call exactly 5,000 hits capped', async () => {
  const { search } = await createSearchableCase(buildPagesFromTexts(Array(5000).fill('Yes.')));
  expect((await search('yes')).isCapped).toBe(false);
});

test('stops when it is cancelled', async () => {
  const { search } = await createSearchableCase(buildPagesFromTexts(['Yes.']));
  await expect(search('yes', { signal: AbortSignal.abort() })).rejects.toBeInstanceOf(
    CancellationError,
  );
});

test('gives two lines of context on each side, across short pages', async () => {
  const { data, search } = await createSearchableCase(buildOneLinePages([...'abcdefg']));
  const [context] = await loadHitContexts(data, (await search('d')).hits);
  expect(context.map(formatLinePosition)).toEqual(['20:1', '30:1', '40:1', '50:1', '60:1']);
});

test('marks the printed characters of a match', async () => {
  const texts = ['    Q.  The ﬁrst  “CAFÉ”,   written', '  no\u00adtice — right?'];
  const { data, search } = await createSearchableCase(buildPagesFromTexts(texts));
  const [context] = await loadHitContexts(
    data,
    (await search('"cafe", written notice', { mode: 'literal' })).hits,
  );
  const markedTexts = context.flatMap(({ text, matches }) =>
    matches.map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset)),
  );
  expect(markedTexts).toEqual(['“CAFÉ”,   written', 'no\u00adtice']);
});

test('adds no designation when the same hits are coded again', async () => {
  const { data, caseId, search } = await createSearchableCase(
    buildPagesFromTexts(['leak', 'leak']),
  );
  const { id } = await addIssueCode(data, caseId);
  const { hits } = await search('leak');
  const createdCounts = [
    (await codeHits(data, hits, id, { isWidened: false })).length,
    (await codeHits(data, hits, id, { isWidened: false })).length,
  ];
  expect(createdCounts).toEqual([2, 0]);
});

test.each([
  ['a witness', undefined, ['1:1', '1:2', '1:3']],
  ['an examination', 'cross', ['1:3']],
])('limits the hits of a trial day to %s', async (_, examinationId, expectedCitations) => {
  const { data, transcripts } = await createSearchableCase(
    buildPagesFromTexts(Array(4).fill('A.  Yes.')),
  );
  const examinations = [
    { id: 'direct', witnessId: 'roe', range: parseRange('1:1-1:2') },
    { id: 'cross', witnessId: 'roe', range: parseRange('1:3') },
    { id: 'next', witnessId: 'doe', range: parseRange('1:4') },
  ];
  const trialDay = { ...transcripts[0], witnessId: null, examinations };
  const request = { query: 'yes', isWholeWord: false, role: null };
  const scope = { kind: 'witness', witnessId: 'roe', examinationId };
  const { hits } = await searchTranscripts(data, [trialDay], request, { scope });
  expect(hits.map((hit) => formatCitation(hit.range))).toEqual(expectedCitations);
});

import { formatQuotation } from '@/features/citations/formatCopiedText';
import {
  addErratum,
  addTranscript,
  buildPages,
  buildTranscriptText,
  parseRange,
} from '../../../test/helpers/fixtures';
import {
  exportPackageBytes,
  importPackageBytes,
  readComparableCase,
} from '../../../test/helpers/casePackages';
import { createPickedFile } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { listErrata } from '@/data/repositories/erratumRepository';
import { createCase } from '@/features/cases/caseActions';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement } from '@/features/transcript-replace/planReplacement';
import { findWords } from './errata';
import { editErratum } from './erratumActions';

const TEXT_BY_POSITION = {
  '1:24': "A.  I can't say.  It was 1,200, or about twelve",
  '1:25': 'hundred units in a hundred days.',
};

async function createTranscript() {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const pages = buildPages({ textByPosition: TEXT_BY_POSITION });
  return { data, caseId, transcript: await addTranscript(data, caseId, { pages }) };
}

async function planNewVersion(data, transcript, pages) {
  const bytes = new TextEncoder().encode(buildTranscriptText(pages));
  return planReplacement(data, transcript.id, await createPickedFile(data, 'final.txt', bytes));
}

test.each([
  ['can', 0],
  ['200', 0],
  ['twelve hundre', 0],
  ['I CAN’T', 1],
  ['say. It', 1],
  ['twelve hundred', 1],
  ['hundred', 2],
])('findWords finds "%s" %i times', (words, expectedCount) => {
  const lines = Object.values(TEXT_BY_POSITION).map((text, index) => ({
    page: 1,
    line: 24 + index,
    text,
  }));
  expect(findWords(lines, words)).toHaveLength(expectedCount);
});

test('an erratum has the lines and the spelling of its words in the transcript', async () => {
  const { data, transcript } = await createTranscript();
  await addErratum(data, transcript.id, '1:20-2:3', ' Twelve  hundred', 'two\nhundred ', ' ');
  expect(await listErrata(data.database, transcript.id)).toMatchObject([
    {
      range: parseRange('1:24-1:25'),
      originalText: 'twelve hundred',
      correctedText: 'two hundred',
      reason: null,
    },
  ]);
});

test.each([
  ['thirteen', 'two', /found 0/],
  ['hundred', 'thousand', /found 2/],
  ['twelve', 'twelve', /equals originalText/],
])('an erratum from "%s" to "%s" is refused', async (originalText, correctedText, message) => {
  const { data, transcript } = await createTranscript();
  await expect(
    addErratum(data, transcript.id, '1:24-1:25', originalText, correctedText),
  ).rejects.toThrow(message);
});

test('an edit changes the correction', async () => {
  const { data, transcript } = await createTranscript();
  const erratum = await addErratum(data, transcript.id, '1:24', 'twelve', 'two');
  await editErratum(data, erratum, { ...erratum, correctedText: 'ten' });
  expect(await listErrata(data.database, transcript.id)).toEqual([
    { ...erratum, correctedText: 'ten' },
  ]);
});

test('copied text with one of an erratum’s lines has the original words and the correction', async () => {
  const { data, transcript } = await createTranscript();
  await addErratum(data, transcript.id, '1:24-1:25', 'twelve hundred', 'two hundred', 'misspoke');
  expect(await formatQuotation(data, transcript, parseRange('1:24'))).toContain(
    'about twelve\n[Erratum 1:24–1:25: “twelve hundred” should read “two hundred” (reason: misspoke)]\n\n',
  );
});

test('an erratum follows its words through Replace', async () => {
  const { data, transcript } = await createTranscript();
  await addErratum(data, transcript.id, '1:24', 'twelve', 'two');
  const pages = buildPages({ textByPosition: TEXT_BY_POSITION }).map((page) => ({
    ...page,
    page: page.page + 4,
  }));
  await applyReplacement(data, await planNewVersion(data, transcript, pages), new Map());
  expect(await listErrata(data.database, transcript.id)).toMatchObject([
    { range: parseRange('5:24') },
  ]);
});

test('Replace lists an erratum whose original words no longer occur', async () => {
  const { data, transcript } = await createTranscript();
  await addErratum(data, transcript.id, '1:24', 'twelve', 'two');
  const textByPosition = {
    ...TEXT_BY_POSITION,
    '1:24': TEXT_BY_POSITION['1:24'].replace('twelve', 'two'),
  };
  const plan = await planNewVersion(data, transcript, buildPages({ textByPosition }));
  expect(plan.matches).toMatchObject([
    { record: { name: 'Erratum' }, match: { kind: 'uncertain' } },
  ]);
  await expect(applyReplacement(data, plan, new Map())).rejects.toThrow(/resolutions has no entry/);
});

test('an erratum survives a package', async () => {
  const { data, caseId, transcript } = await createTranscript();
  await addErratum(data, transcript.id, '1:24', 'about', '', 'clarify');
  const imported = await importPackageBytes(data, await exportPackageBytes(data, caseId));
  const { errata } = await readComparableCase(data, imported.id);
  expect(errata).toMatchObject([
    { original_text: 'about', corrected_text: '', reason: 'clarify', start_line: 24 },
  ]);
});

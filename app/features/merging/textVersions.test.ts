import {
  addNote,
  createCopy,
  createEmptyCopy,
  createLawyerCopy,
  loadCopy,
  renumberPages,
  replaceDoe,
  sendReview,
} from '../../../test/helpers/caseCopies';
import { addTranscript, buildPages, parseRange } from '../../../test/helpers/fixtures';
import { listOutdatedCitations } from '@/data/repositories/noteRepository';
import { loadCitationLinks } from '@/features/citations/typedCitations';

let lawyer;
beforeEach(async () => {
  lawyer = await createLawyerCopy();
});

const createExpert = () => createCopy(lawyer, 'Ada Okafor', { audience: 'expert' });
const createColleague = () => createCopy(lawyer, 'Tom Okoro');
const buildDoePages = (textByPosition = {}) =>
  buildPages({ textByPosition: { '2:3': 'Q.  Was there written notice?', ...textByPosition } });

test('a merge moves a note on a version that the case has replaced', async () => {
  const expert = await createExpert();
  await addNote(expert, '2:3', 'Key question');
  await replaceDoe(lawyer, renumberPages(buildDoePages({ '3:20': 'A.  Nothing at all.' })));

  await sendReview(expert, lawyer, { resolve: ({ match }) => match.range });

  const { markups } = await loadCopy(lawyer);
  expect(markups.find(({ text }) => text === 'Key question').range).toEqual(parseRange('102:3'));
});

test('a merge marks a citation in a note that was written on the replaced version', async () => {
  const expert = await createExpert();
  await addNote(expert, '2:3', 'Compare 3:4.');
  await replaceDoe(lawyer, renumberPages(buildDoePages()));

  await sendReview(expert, lawyer, { resolve: ({ match }) => match.range });

  expect(await listOutdatedCitations(lawyer.data.database, lawyer.caseId)).toMatchObject([
    { citation: '3:4' },
  ]);
});

test('a merge keeps the outdated mark that a Replace gave to a note of the sender', async () => {
  const colleague = await createColleague();
  await addNote(colleague, '2:3', 'Compare 3:4.');
  const finalPages = buildDoePages({ '3:20': 'A.  Nothing at all.' });
  await replaceDoe(colleague, finalPages);
  await replaceDoe(lawyer, finalPages);

  await sendReview(colleague, lawyer);

  const { markups } = await loadCopy(lawyer);
  const note = markups.find(({ text }) => text === 'Compare 3:4.');
  expect(await loadCitationLinks(lawyer.data.database, note)).toMatchObject([
    { targets: [{ isOutdated: true }] },
  ]);
});

test('a merge moves a note on the same text with other page numbers', async () => {
  const other = await createEmptyCopy('Ada Okafor');
  await addTranscript(other.data, other.caseId, { pages: renumberPages(buildDoePages()) });
  await addNote(other, '102:3', 'Key question');

  await sendReview(other, lawyer, { resolve: ({ match }) => match.range });

  const { markups } = await loadCopy(lawyer);
  expect(markups.find(({ text }) => text === 'Key question').range).toEqual(parseRange('2:3'));
});

test.each(['reviewFile', 'casePackage'])(
  'a merge omits the records in a %s on a text that the case never had',
  async (type) => {
    const colleague = await createColleague();
    await replaceDoe(colleague, buildDoePages({ '3:20': 'A.  Nothing at all.' }));
    await addNote(colleague, '2:3', 'Key question');
    const before = await loadCopy(lawyer);

    const { summary } = await sendReview(colleague, lawyer, { type });

    expect(summary.sections).toMatchObject([{ kind: 'omitted' }]);
    expect(await loadCopy(lawyer)).toEqual(before);
  },
);

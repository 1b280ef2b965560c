import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDesignation, buildPages } from '../../../test/helpers/fixtures';
import {
  createTestDevice,
  openCase,
  pressControl,
  pressText,
} from '../../../test/helpers/renderApp';
import { readPdfPages } from '../../../test/helpers/reportFiles';
import { addTrialCase } from '../../../test/helpers/trialFixtures';
import { listReports } from '@/data/repositories/reportRepository';
import { updateTranscript } from '@/data/repositories/transcriptRepository';

/** Opens the screen for a set that cites Doe 5 and, with a sustained objection, 9, and Lindqvist 7. */
async function openExcerpts(addRulings = async (_data, _trialCase) => {}) {
  const { services, data } = await createTestDevice();
  const pages = buildPages({ pageCount: 12 });
  pages[0].textBefore = 'UNITED STATES DISTRICT COURT';
  const trialCase = await addTrialCase(data, { pages });
  const { caseId, doe, lindqvist, plaintiffSet } = trialCase;
  await addDesignation(data, doe.id, plaintiffSet.id, '5:1-5:4', { note: 'Private' });
  await addDesignation(data, doe.id, plaintiffSet.id, '9:1', { ruling: 'sustained' });
  await addDesignation(data, lindqvist.id, plaintiffSet.id, '7:1');
  await addRulings(data, trialCase);
  await data.database.write((transaction) =>
    updateTranscript(transaction, doe.id, { briefExhibit: 'B' }),
  );
  await openCase(services);
  await pressControl(/^Issue Codes/);
  await pressControl('Actions for Their list');
  await pressText('Excerpts for filing');
  await screen.findByText('1 page of testimony: 5');
  return { services, data, caseId };
}

/** Returns the slip sheet's text or the heading of each page of the shared file. */
async function shareHeadings(services) {
  await pressControl('Generate');
  await pressControl('Share');
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = services.sharedFiles;
  const pages = readPdfPages(bytes);
  expect([name, ...pages].join()).not.toMatch(/Their list|Smith Marine|Private/);
  return pages.map((text) => /Transcript page \d+|Unnumbered page/.exec(text)?.[0] ?? text);
}

test('the first witness’s file has the exhibit letter, the caption and no sustained page', async () => {
  const { services } = await openExcerpts();
  expect(await shareHeadings(services)).toEqual([
    'Exhibit B',
    'Unnumbered page',
    'Transcript page 5',
  ]);
});

test('sustained designations are included on request', async () => {
  await openExcerpts();
  await pressControl('Include sustained designations', 'switch');
  expect(screen.getByText('2 pages of testimony: 5, 9')).toBeOnTheScreen();
});

test.each(['plaintiffSet', 'counterSet'])(
  'lines with a sustained objection in %s are cut from an overlapping designation',
  async (setName) => {
    await openExcerpts(async (data, { doe, plaintiffSet, [setName]: ruledSet }) => {
      await addDesignation(data, doe.id, plaintiffSet.id, '5:20-6:4');
      await addDesignation(data, doe.id, ruledSet.id, '6:1-6:9', { ruling: 'sustained' });
    });
    expect(screen.getByText('1 page of testimony: 5')).toBeOnTheScreen();
  },
);

test('Save All saves one PDF for each witness', async () => {
  const { data, caseId } = await openExcerpts();
  await pressControl('Save All 2 PDFs');
  await screen.findByText(/^Saved 2 PDFs/);
  const reports = await listReports(data.database, caseId);
  const citedPages = reports.map(({ subject, filePath }) => [
    subject,
    ...readPdfPages(data.files.getUri(filePath))
      .join()
      .match(/Transcript page \d+/g),
  ]);
  expect(citedPages.sort()).toEqual([
    ['Jordan Doe', 'Transcript page 5'],
    ['Nils Lindqvist', 'Transcript page 7'],
  ]);
});

test('all witnesses go into one file', async () => {
  const { services } = await openExcerpts();
  await pressControl('All in one', 'radio');
  expect(await shareHeadings(services)).toEqual(
    expect.arrayContaining(['Transcript page 5', 'Transcript page 7']),
  );
});

test('the user removes the slip sheet and chooses a certificate that was not found', async () => {
  const { services } = await openExcerpts();
  await screen.findAllByText(/^No certificate was found/);
  await fireEvent.changeText(screen.getAllByLabelText('Slip sheet')[0], '');
  await fireEvent.press(screen.getAllByLabelText('Reporter’s certificate: Not included')[0]);
  await pressText('Page 12');
  await pressControl('Done');
  expect(await shareHeadings(services)).toEqual([
    'Unnumbered page',
    'Transcript page 5',
    'Transcript page 12',
  ]);
});

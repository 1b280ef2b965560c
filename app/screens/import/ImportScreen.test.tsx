import { act, screen, waitFor } from '@testing-library/react-native';
import { buildZip } from '../../../test/helpers/buildZip';
import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { pickTranscripts } from '../../../test/helpers/importActions';
import {
  buildAmbiguousText,
  buildDepositionText,
  buildUncitedText,
  PDF_CONTENT,
} from '../../../test/helpers/importFiles';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
  pressElement,
  pressText,
  renderApp,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';

const DOE_FILE = { name: 'doe.txt', content: buildDepositionText() };
const UNNAMED_FILE = {
  name: 'rough.txt',
  content: buildDepositionText({ deponent: null, date: null }),
};

const WINDOWS_CONTENT = Buffer.from(
  buildDepositionText({ textByPosition: { '2:1': 'A.  At the caf\xe9.' } }),
  'latin1',
);

let services;
let data;
let caseId;

beforeEach(async () => {
  ({ services, data, caseId } = await createDeviceWithCase());
});

function listCaseTranscripts() {
  return listTranscripts(data.database, caseId);
}

async function addDoeTranscript() {
  const { pages } = await parseTranscriptFile(
    'doe.txt',
    new TextEncoder().encode(DOE_FILE.content),
  );
  return addTranscript(data, caseId, { pages, deponent: 'Jordan Doe' });
}

describe('a file without a caption that has been given a name', () => {
  beforeEach(async () => {
    await addTranscript(data, caseId, { deponent: 'Priya Raman' });
    await pickTranscripts(services, [UNNAMED_FILE]);
    await pressControl('Use Priya Raman');
  });

  test('cannot be imported without a date', () => {
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('is imported with the entered details', async () => {
    await pressControl('Date: Not set');
    await enterText('Calendar', '2026-04-15');
    await enterText('Volume', '2');
    await pressControl('Import Transcript');
    await screen.findByText('Transcript imported');
    expect((await listCaseTranscripts())[1]).toMatchObject({
      deponent: 'Priya Raman',
      date: '2026-04-15',
      volume: 2,
    });
  });
});

describe('a session with a witness that is called neither a trial nor a hearing', () => {
  beforeEach(async () => {
    const textByPosition = { '1:9': 'THE COURT:  Proceed.', '1:10': 'DIRECT EXAMINATION' };
    const content = buildDepositionText({ deponent: null, textByPosition });
    await pickTranscripts(services, [{ name: 'session.txt', content }]);
    await enterText('Name', 'March session');
  });

  test('cannot be imported before the kind is chosen', () => {
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('is imported as the chosen kind', async () => {
    await pressControl('Hearing', 'radio');
    await pressControl('Import Transcript');
    await screen.findByText('Transcript imported');
    expect(await listCaseTranscripts()).toMatchObject([{ proceeding: 'hearing' }]);
  });
});

test('the confirm step shows the printed page range and lines', async () => {
  const content = buildDepositionText({ firstPage: 509 });
  await pickTranscripts(services, [{ name: 'volume3.txt', content }]);
  expect(await screen.findByText('Pages 509–511 · 3 pages · 75 lines')).toBeOnTheScreen();
  expect(screen.getByText('509:25')).toBeOnTheScreen();
  expect(screen.getByText('Q. What happened on day 509, hour 25?')).toBeOnTheScreen();
});

test('one action imports the complete files and leaves the others with their status', async () => {
  const files = [{ name: 'scan.pdf', content: PDF_CONTENT }, DOE_FILE, UNNAMED_FILE];
  await pickTranscripts(services, files, { size: TABLET_SIZE });
  await pressControl('Import Transcript');
  expect(await screen.findByText('1 imported · 2 need attention')).toBeOnTheScreen();
  expect(screen.getByText('Needs a name and a date')).toBeOnTheScreen();
  expect(await listCaseTranscripts()).toMatchObject([{ sourceFileName: 'doe.txt' }]);
});

test('after the ready files are imported, Done asks about an incomplete one', async () => {
  await pickTranscripts(services, [DOE_FILE, UNNAMED_FILE]);
  await pressControl('Import Transcript');
  await pressControl('Done');
  expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
});

test('leaving with a file that is not imported asks first', async () => {
  await pickTranscripts(services, [DOE_FILE]);
  await enterText('Deponent', 'Typed Name');
  await pressControl('Back');
  await pressControl('Stay');
  expect(await screen.findByLabelText('Deponent')).toHaveDisplayValue('Typed Name');
});

test('Keep Both adds a second transcript', async () => {
  await addDoeTranscript();
  await pickTranscripts(services, [DOE_FILE]);
  await pressControl('Import Transcript');
  await pressControl('Keep Both');
  await screen.findByText('Transcript imported');
  expect(await listCaseTranscripts()).toHaveLength(2);
});

test('Replace keeps the transcript and its designations and takes the confirmed details', async () => {
  const { id } = await addDoeTranscript();
  await addDesignation(data, id, (await addIssueCode(data, caseId)).id, '2:3-2:9');
  await pickTranscripts(services, [DOE_FILE]);
  await enterText('Volume', '1');
  await pressControl('Import Transcript');
  await pressControl('Replace');
  await screen.findByText('Transcript imported');
  expect(await listCaseTranscripts()).toMatchObject([{ id, volume: 1 }]);
  expect(await screen.findByText('1 designation')).toBeOnTheScreen();
});

test('a transcript sent with Open in Pageline is imported into the chosen case', async () => {
  await renderApp(services);
  await act(() => services.sendIncomingFile(DOE_FILE));
  await pressControl('Import into Smith v. Acme');
  await pressControl('Import Transcript');
  expect(await screen.findByRole('button', { name: 'Jordan Doe, 1 transcript' })).toBeOnTheScreen();
});

test('a PDF sent with Open in Pageline is offered as an exhibit', async () => {
  await renderApp(services);
  await act(() => services.sendIncomingFile({ name: 'Ex 7', content: PDF_CONTENT }));
  await pressControl('Import into Smith v. Acme');
  expect(await screen.findByText('Opens from “Exhibit 7” in testimony')).toBeOnTheScreen();
});

test('edited details are kept after a failed save, and a retry stores them', async () => {
  await addTranscript(data, caseId);
  await openCase(services);
  await pressControl('Actions for Deposition of J. Doe');
  await pressText('Edit name, date and volume');
  await pressControl('Trial', 'radio');
  await enterText('Name', 'Trial, day 3');
  services.isDiskFull = true;
  await pressControl('Save');
  await screen.findByText(/out of storage space/);
  services.isDiskFull = false;
  await pressControl('Save');
  expect(
    await screen.findByRole('button', { name: 'Trial and hearing days, 1 transcript' }),
  ).toBeOnTheScreen();
});

describe('several Windows files', () => {
  beforeEach(async () => {
    await pickTranscripts(
      services,
      ['a.txt', 'b.txt'].map((name) => ({ name, content: WINDOWS_CONTENT })),
    );
    await screen.findByRole('button', { name: 'Convert All' });
  });

  test('show the affected lines in their rows', () => {
    expect(screen.getAllByText('1 A. At the café.')).toHaveLength(2);
  });

  test('are imported after Convert All', async () => {
    await pressControl('Convert All');
    await pressControl('Import 2 Transcripts');
    expect(await screen.findByText('2 transcripts imported')).toBeOnTheScreen();
  });
});

test('Replace with a new version offers Convert', async () => {
  await addDoeTranscript();
  await openCase(services);
  services.queuePickedFiles({ name: 'final.txt', content: WINDOWS_CONTENT });
  await pressControl(/^Actions for Deposition of Jordan Doe/);
  await pressControl('Replace with a new version');
  await pressControl('Convert');
  await pressControl(/^Replace/);
  await waitFor(async () =>
    expect(await listCaseTranscripts()).toMatchObject([{ sourceFileName: 'final.txt' }]),
  );
});

test('a vendor’s format is named, and a request to the reporter can be copied', async () => {
  await pickTranscripts(services, [{ name: 'doe.ptx', content: 'binary' }]);
  await pressControl('Copy Request to Reporter');
  expect(screen.getByText(/^This is a RealLegal E-Transcript file/)).toBeOnTheScreen();
  expect(services.clipboardText).toMatch(/“doe\.ptx”.*ASCII/);
});

test('a delivery sent with Open in Pageline imports its transcript and exhibit, not the PDF copy', async () => {
  const content = await buildZip({
    'doe.txt': DOE_FILE.content,
    'doe.pdf': PDF_CONTENT,
    'Ex 7.pdf': PDF_CONTENT,
  });
  await renderApp(services);
  await act(() => services.sendIncomingFile({ name: 'Shared file', content }));
  await pressControl('Import into Smith v. Acme');
  await pressControl('Import 2 Files');
  await screen.findByText('2 files imported');
  const [{ id: transcriptId }] = await listCaseTranscripts();
  expect(await listExhibits(data.database, caseId)).toMatchObject([
    { label: 'Exhibit 7', transcriptId },
  ]);
});

test('a delivery picked as a case package continues to the import list', async () => {
  await renderApp(services);
  services.queuePickedFiles({
    name: 'job.zip',
    content: await buildZip({ 'doe.txt': DOE_FILE.content }),
  });
  await pressControl('Import Package');
  await pressControl('Choose a Case');
  await pressControl('Import into Smith v. Acme');
  expect(await screen.findByLabelText('Deponent')).toHaveDisplayValue('Jordan Doe');
});

test('an exhibit that names a witness is linked to that witness’s transcript', async () => {
  const { id } = await addTranscript(data, caseId, { deponent: 'Robin Gates' });
  await renderApp(services);
  await act(() =>
    services.sendIncomingFile({ name: 'Gates Exhibit 337.pdf', content: PDF_CONTENT }),
  );
  await pressControl('Import into Smith v. Acme');
  await pressControl('Import Exhibit');
  await screen.findByText('Exhibit imported');
  expect(await listExhibits(data.database, caseId)).toMatchObject([{ transcriptId: id }]);
});

test('the row counts the uncited testimony', async () => {
  await pickTranscripts(services, [
    { name: 'excerpts.txt', content: buildUncitedText() },
    DOE_FILE,
  ]);
  expect(await screen.findByText('12 lines of testimony have no page number')).toBeOnTheScreen();
});

test('a typed page number makes the uncited testimony citable', async () => {
  await pickTranscripts(services, [{ name: 'excerpts.txt', content: buildUncitedText() }]);
  await pressControl('Enter Page Number');
  await enterText('Page', '5');
  await pressControl('Save');
  await screen.findByText('You entered page number 5.');
  await pressControl('Import Transcript');
  await screen.findByText('Transcript imported');
  const [{ id }] = await listCaseTranscripts();
  expect((await getPages(data.database, id)).map(({ page }) => page)).toEqual([1, 2, 5, 9]);
});

test('a file with two readings takes the citation that the user chooses', async () => {
  await pickTranscripts(services, [{ name: 'excerpt.txt', content: buildAmbiguousText() }]);
  const [, secondReading] = await screen.findAllByRole('button', { name: /^Page \d+, line \d+$/ });
  await pressElement(secondReading);
  expect(await screen.findByText(/^Pages 41–43/)).toBeOnTheScreen();
});

test('a chosen reading can be changed', async () => {
  await pickTranscripts(services, [{ name: 'excerpt.txt', content: buildAmbiguousText() }]);
  await pressControl('Page 42, line 2');
  await pressControl('Change');
  expect(await screen.findByRole('button', { name: 'Page 41, line 2' })).toBeOnTheScreen();
});

describe('a file whose only numbers are stamps', () => {
  beforeEach(async () => {
    const content = DOE_FILE.content.replace(/^0*(\d)(?<=\d{4})$/gm, 'A-20$1');
    await pickTranscripts(services, [{ name: 'appendix.txt', content }]);
    await pressControl('Enter Page Number');
    await enterText('Page', '41');
    await pressControl('Save');
  });

  test('is numbered from the typed page', async () => {
    expect(await screen.findByText(/^Pages 41–4\d/)).toBeOnTheScreen();
  });

  test('asks again after Clear', async () => {
    await pressControl('Clear');
    expect(await screen.findByText('Which page is this?')).toBeOnTheScreen();
  });
});

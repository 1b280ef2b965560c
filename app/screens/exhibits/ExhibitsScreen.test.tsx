import { act, fireEvent, screen } from '@testing-library/react-native';
import { addTranscript, buildPages } from '../../../test/helpers/fixtures';
import { addExhibit, PDF_CONTENT } from '../../../test/helpers/importFiles';
import { findLine, openReader } from '../../../test/helpers/readerActions';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
  pressText,
} from '../../../test/helpers/renderApp';
import { listExhibits } from '@/data/repositories/exhibitRepository';

let services;
let data;
let caseId;

beforeEach(async () => {
  ({ services, data, caseId } = await createDeviceWithCase());
});

async function openExhibits() {
  await openCase(services);
  await pressControl(/^Exhibits/);
}

async function fireViewerEvent(eventName, value) {
  const viewer = await screen.findByTestId('pdf-viewer');
  await act(async () => fireEvent(viewer, eventName, value));
}

test('PDFs are imported for one transcript with labels from their names', async () => {
  const transcript = await addTranscript(data, caseId);
  await openExhibits();
  await pressControl('Import Exhibits');
  services.queuePickedFiles(
    { name: 'Ex_10.pdf', content: PDF_CONTENT },
    { name: 'scan.pdf', content: PDF_CONTENT },
  );
  await pressText('This device');
  await pressControl(/^scan, scan\.pdf/);
  await enterText('Label', 'Exhibit 2');
  await pressControl('Save');
  await pressControl('Linked to: Whole case');
  await pressControl(/^J\. Doe/, 'radio');
  await pressControl('Import 2 Exhibits');
  await screen.findByRole('button', { name: /^Exhibit 10, PDF/ });
  expect(await listExhibits(data.database, caseId)).toMatchObject([
    { label: 'Exhibit 2', transcriptId: transcript.id },
    { label: 'Exhibit 10', transcriptId: transcript.id },
  ]);
});

describe('actions', () => {
  let transcript;
  beforeEach(async () => {
    transcript = await addTranscript(data, caseId);
    await addExhibit(data, caseId, 'Scan');
    await openExhibits();
    await pressControl('Actions for Scan');
  });

  test('rename an exhibit', async () => {
    await pressText('Rename');
    await enterText('Label', 'Exhibit 3');
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Actions for Exhibit 3' });
    expect(await listExhibits(data.database, caseId)).toMatchObject([{ label: 'Exhibit 3' }]);
  });

  test('link an exhibit to a transcript', async () => {
    await pressText('Link to…');
    await pressControl(/^J\. Doe/, 'radio');
    await screen.findByRole('heading', { name: 'J. Doe' });
    expect(await listExhibits(data.database, caseId)).toMatchObject([
      { transcriptId: transcript.id },
    ]);
  });

  test('delete an exhibit', async () => {
    await pressText('Delete exhibit');
    await pressControl('Delete');
    expect(await screen.findByText('No exhibits yet')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  beforeEach(async () => {
    await addExhibit(data, caseId, 'Exhibit 7');
    await openExhibits();
    await pressControl(/^Exhibit 7/);
  });

  test('shows the page number', async () => {
    await fireViewerEvent('load', 3);
    await fireViewerEvent('pageChange', 2);
    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('stores the page count', async () => {
    await fireViewerEvent('load', 3);
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: /^Exhibit 7, 3 pages/ })).toBeOnTheScreen();
  });

  test('says that a PDF is damaged', async () => {
    await fireViewerEvent('error', 'damaged');
    expect(screen.getByText('This PDF can’t be opened')).toBeOnTheScreen();
  });

  async function enterPassword() {
    await fireViewerEvent('error', 'passwordProtected');
    await pressControl('Enter Password');
    await enterText('Password', 'valve');
    await pressControl('Open');
  }

  test('passes a typed password to the PDF', async () => {
    await enterPassword();
    expect(await screen.findByTestId('pdf-viewer')).toHaveProp('password', 'valve');
  });

  test('reports a wrong password', async () => {
    await enterPassword();
    await fireViewerEvent('error', 'passwordProtected');
    expect(screen.getByText(/^That password didn’t open it/)).toBeOnTheScreen();
  });
});

describe('in the Reader', () => {
  const pages = buildPages({
    pageCount: 12,
    textByPosition: {
      '1:3': 'Q.  See Exhibit 7.',
      '5:9': 'Q.  See Exhibit 17.',
      '9:4': 'A.  Ex. 7?',
    },
  });

  async function pressOtherWitnessLink() {
    await addTranscript(data, caseId, { pages });
    const otherTranscript = await addTranscript(data, caseId, { deponent: 'P. Raman' });
    const exhibit = await addExhibit(data, caseId, 'Exhibit 7 · Memo', otherTranscript.id);
    await openReader(services);
    await pressControl('Exhibit 7', 'link');
    await screen.findByText('Is this the Exhibit 7 you want?');
    return exhibit;
  }

  test('another witness’s exhibit does not open without confirmation', async () => {
    await pressOtherWitnessLink();
    expect(screen.queryByTestId('pdf-viewer')).toBeNull();
  });

  test('another witness’s exhibit opens once it is chosen', async () => {
    const exhibit = await pressOtherWitnessLink();
    await pressControl(/^Exhibit 7 · Memo, P\. Raman/);
    expect((await screen.findByTestId('pdf-viewer')).props.uri).toContain(exhibit.filePath);
  });

  test('the pane steps from the tapped mention to the next', async () => {
    await addTranscript(data, caseId, { pages });
    await addExhibit(data, caseId, 'Exhibit 7 · Memo');
    await openReader(services);
    await pressControl('Exhibit 7', 'link');
    await screen.findByText('2 mentions');
    await pressControl('Next mention');
    expect(await screen.findByText('Mention 2 of 2')).toBeOnTheScreen();
    expect(await findLine('9:4')).toBeOnTheScreen();
  });
});

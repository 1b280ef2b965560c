import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  parseRange,
} from '../../../test/helpers/fixtures';
import {
  createDeviceWithTranscript,
  openReader,
  tapLines,
} from '../../../test/helpers/readerActions';
import { enterText, pressControl, pressText, TABLET_SIZE } from '../../../test/helpers/renderApp';
import { listAnnotations } from '@/features/annotations/annotations';

let device;

beforeEach(async () => {
  device = await createDeviceWithTranscript();
});

const listStoredAnnotations = () => listAnnotations(device.data.database, device.transcript);
const expectStoredAnnotations = (expected) =>
  waitFor(async () => expect(await listStoredAnnotations()).toMatchObject(expected));

async function addCodedDesignation(citation, codeFields, fields) {
  const issueCode = await addIssueCode(device.data, device.caseId, codeFields);
  return addDesignation(device.data, device.transcript.id, issueCode.id, citation, fields);
}

describe('margin', () => {
  async function openMargin() {
    await addCodedDesignation('1:3-1:6', {}, { note: 'Key admission' });
    await openReader(device.services, TABLET_SIZE);
    await pressControl('Designations and notes');
    return screen.findByTestId('margin-card', { includeHiddenElements: true });
  }

  test("it shows a designation's code, range and note once the sidebar is closed", async () => {
    expect(await openMargin()).toHaveTextContent('Damages1:3–1:6Key admission');
  });

  test('a tap on a card opens the popover of its first line', async () => {
    fireEvent.press(await openMargin());
    expect(await screen.findByText('Line 1:3')).toBeOnTheScreen();
  });
});

test('the toast after designating adds a note to the new designation', async () => {
  await addIssueCode(device.data, device.caseId);
  await openReader(device.services);
  await tapLines('1:3');
  await pressControl('Designate');
  await pressText('Damages');

  await pressControl('Add Note');
  await enterText('Your note', 'Key admission');
  await pressControl('Save');

  await expectStoredAnnotations([{ kind: 'designation', note: 'Key admission' }]);
});

test('opening a popover dismisses the toast of a new designation', async () => {
  await addIssueCode(device.data, device.caseId);
  await openReader(device.services);
  await tapLines('1:3');
  await pressControl('Designate');
  await pressText('Damages');
  await screen.findByText('Add Note');

  await tapLines('1:3');

  await screen.findByText('Line 1:3');
  expect(screen.queryByText('Add Note')).toBeNull();
});

test('opening a popover keeps a toast that offers Undo', async () => {
  await addMarkup(device.data, device.transcript.id, 'highlight', '1:3');
  await addMarkup(device.data, device.transcript.id, 'highlight', '1:6');
  await openReader(device.services);
  await tapLines('1:3');
  await pressControl('Delete');
  await screen.findByText('Undo');

  await tapLines('1:6');

  await screen.findByText('Line 1:6');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('a tap moves a one-line flag to another line', async () => {
  await addMarkup(device.data, device.transcript.id, 'flag', '1:3');
  await openReader(device.services);
  await tapLines('1:3');
  await pressControl('Lines');

  await tapLines('1:7');
  await pressControl('Save');

  await expectStoredAnnotations([{ kind: 'flag', range: parseRange('1:7') }]);
});

test('a counter-designation names the designation that it answers', async () => {
  const getSet = (partyName, kind) => ({ name: partyName, trialSet: { partyName, kind } });
  const { id } = await addCodedDesignation('1:3-1:4', getSet('Acme', 'affirmative'));
  await addCodedDesignation('1:7-1:8', getSet('Smith', 'counter'), { answeredIds: [id] });
  await openReader(device.services);

  await tapLines('1:7');

  expect(await screen.findByText('Counter to 1:3–1:4 · Acme')).toBeOnTheScreen();
});

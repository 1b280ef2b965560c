import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  parseRange,
} from '../../../test/helpers/fixtures';
import {
  addCodedDesignation,
  createDeviceWithTranscript,
  expectStoredAnnotations,
  getLineTint,
  openReader,
  tapLines,
} from '../../../test/helpers/readerActions';
import { enterText, pressControl, pressText, TABLET_SIZE } from '../../../test/helpers/renderApp';
import { getTint } from '@/design/tokens';

let device;

beforeEach(async () => {
  device = await createDeviceWithTranscript();
});

describe('margin', () => {
  async function openMargin() {
    await addCodedDesignation(device, '1:3-1:6', {}, { note: 'Key admission' });
    await openReader(device.services, TABLET_SIZE);
    await pressControl('Designations and notes');
    return screen.findByTestId('margin-card', { includeHiddenElements: true });
  }

  test("shows a designation's code, range and note once the sidebar is closed", async () => {
    expect(await openMargin()).toHaveTextContent('Damages1:3–1:6Key admission');
  });

  test('a tap on a card opens the popover of its first line', async () => {
    fireEvent.press(await openMargin());
    expect(await screen.findByText('Line 1:3')).toBeOnTheScreen();
  });
});

test('opening a popover dismisses the toast of a new designation', async () => {
  await addIssueCode(device.data, device.caseId);
  await openReader(device.services);
  await tapLines('1:3');
  await pressControl('Designate');
  await pressText('Damages');
  await screen.findByText('Add note');

  await tapLines('1:3');

  await screen.findByText('Line 1:3');
  expect(screen.queryByText('Add note')).toBeNull();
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

  await expectStoredAnnotations(device, [{ kind: 'flag', range: parseRange('1:7') }]);
});

test('a counter-designation names the designation that it answers', async () => {
  const createSetFields = (partyName, kind) => ({ name: partyName, trialSet: { partyName, kind } });
  const { id } = await addCodedDesignation(
    device,
    '1:3-1:4',
    createSetFields('Acme', 'affirmative'),
  );
  await addCodedDesignation(device, '1:7-1:8', createSetFields('Smith', 'counter'), {
    answeredIds: [id],
  });
  await openReader(device.services);

  await tapLines('1:7');

  expect(await screen.findByText('Counter to 1:3–1:4 · Acme')).toBeOnTheScreen();
});

test('a new code that combines two designations shows a toast with Undo', async () => {
  const { transcriptId } = await addCodedDesignation(device, '1:3-1:6');
  const { id } = await addIssueCode(device.data, device.caseId, { name: 'Notice' });
  await openReader(device.services);
  await tapLines('1:4');
  await pressControl('Code');
  await addDesignation(device.data, transcriptId, id, '1:3-1:6', { note: 'Key admission' });

  fireEvent.press(await screen.findByRole('button', { name: /^Notice(?! 1:3)/ }));

  await screen.findByText('Combined with the identical designation at 1:3–1:6');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await expectStoredAnnotations(device, [{ issueCodeId: id, note: 'Key admission' }]);
});

describe('the popover of a designation', () => {
  beforeEach(async () => {
    await addCodedDesignation(device, '1:3-1:6');
    await addIssueCode(device.data, device.caseId, { name: 'Notice', color: '#F76B15' });
    await openReader(device.services);
    await tapLines('1:4');
  });

  async function changeCode() {
    await pressControl('Code');
    await pressText('Notice');
    await screen.findByLabelText('Notice 1:3–1:6');
  }

  test('changes its code', async () => {
    await changeCode();
    await expectStoredAnnotations(device, [{ issueCode: { name: 'Notice' } }]);
  });

  test('tints its lines in the color of a changed code', async () => {
    await changeCode();
    await pressControl('Close');
    expect(getLineTint('1:4')).toBe(getTint('#F76B15'));
  });

  test('flags it', async () => {
    await pressControl('Flag');
    await screen.findByText('Unflag');
    await expectStoredAnnotations(device, [{ flagged: true }]);
  });

  test('adds a note to it', async () => {
    await pressControl('Note');
    await enterText('Your note', 'Key admission');
    await pressControl('Save');
    await expectStoredAnnotations(device, [{ note: 'Key admission' }]);
  });

  test('changes its range', async () => {
    await pressControl('Lines');
    await tapLines('1:10');
    await pressControl('Save');
    await expectStoredAnnotations(device, [{ range: parseRange('1:3-1:10') }]);
    await waitFor(() => expect(getLineTint('1:10')).toBeDefined());
  });
});

describe('deleting an item', () => {
  let markup;

  beforeEach(async () => {
    markup = await addMarkup(device.data, device.transcript.id, 'highlight', '1:3-1:4');
    await openReader(device.services);
    await tapLines('1:4');
    await pressControl('Delete');
    await screen.findByLabelText('Page 1, line 4: A. Nothing on day 1, hour 4.');
  });

  test('closes the popover', () => {
    expect(screen.queryByText('Line 1:4')).toBeNull();
  });

  test('can be undone', async () => {
    await pressControl('Undo');
    await expectStoredAnnotations(device, [
      { id: markup.id, kind: 'highlight', range: markup.range },
    ]);
  });
});

describe("a trial designation's objections", () => {
  beforeEach(async () => {
    const trialSet = { partyName: 'Acme', kind: 'affirmative' };
    await addCodedDesignation(
      device,
      '1:3-1:6',
      { trialSet },
      { objections: ['802 Hearsay'], ruling: 'sustained' },
    );
    await openReader(device.services, TABLET_SIZE);
  });

  test('show in the margin and the sidebar', async () => {
    expect(await screen.findByText('802 Hearsay · Sustained')).toBeOnTheScreen();
    expect(await screen.findByText('Objection: 802 Hearsay')).toBeOnTheScreen();
  });

  test('show in the popover', async () => {
    await tapLines('1:5');
    expect(await screen.findByLabelText('Damages 1:3–1:6')).toHaveTextContent(
      /Objection: 802 Hearsay/,
    );
  });
});

test('Object stores an objection to a trial designation', async () => {
  await addCodedDesignation(device, '1:3-1:6', {
    trialSet: { partyName: 'Acme', kind: 'affirmative' },
  });
  await openReader(device.services);
  await tapLines('1:4');

  await pressControl('Object');
  await pressControl('802 Hearsay', 'checkbox');
  await pressControl('Save');

  await expectStoredAnnotations(device, [{ objections: ['802 Hearsay'] }]);
});

test("Slide makes a slide of the designation's lines", async () => {
  await addCodedDesignation(device, '1:3-1:4');
  // The print never finishes, since only its input matters here.
  const printToFile = jest
    .spyOn(device.services.printer, 'printToFile')
    .mockReturnValue(new Promise(() => {}));
  await openReader(device.services);
  await tapLines('1:4');

  await pressControl('Slide');

  await waitFor(() => expect(printToFile).toHaveBeenCalled());
  const [html] = printToFile.mock.calls[0];
  expect(html.match(/hour \d+/g)).toEqual(['hour 3', 'hour 4']);
});

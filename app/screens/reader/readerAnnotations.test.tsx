import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  parseRange,
} from '../../../test/helpers/fixtures';
import {
  createDeviceWithTranscript,
  findLine,
  getLineTint,
  getLineTop,
  moveAppToBackground,
  openReader,
  tapLines,
} from '../../../test/helpers/readerActions';
import {
  enterText,
  pressControl,
  pressText,
  setWindowSize,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { getTint } from '@/design/tokens';
import { listAnnotations } from '@/features/annotations/annotations';
import { splitLineText } from '@/components/testimony/splitLineText';

// Each render of a line calls this once, which makes renders countable.
jest.mock('@/components/testimony/splitLineText', () => ({
  splitLineText: jest.fn(jest.requireActual('@/components/testimony/splitLineText').splitLineText),
}));

let device;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  device = await createDeviceWithTranscript();
});

const listStoredAnnotations = () => listAnnotations(device.data.database, device.transcript);
const expectStoredAnnotations = (expected) =>
  waitFor(async () => expect(await listStoredAnnotations()).toMatchObject(expected));

async function addCodedDesignation(citation, codeFields, fields) {
  const issueCode = await addIssueCode(device.data, device.caseId, codeFields);
  return addDesignation(device.data, device.transcript.id, issueCode.id, citation, fields);
}

async function runLineAction(citation, actionName) {
  const line = await findLine(citation);
  await act(
    async () => void fireEvent(line, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

function touchLineNumbers(gestureId, citations) {
  const events = citations.map((citation, index) => ({
    state: index === 0 ? State.BEGAN : State.ACTIVE,
    y: getLineTop(citation) + 5,
  }));
  act(() => fireGestureHandler(getByGestureTestId(gestureId), events));
}

describe('selection', () => {
  test('a change of selection renders only the lines that it affects', async () => {
    await openReader(device.services);
    await tapLines('1:3', '1:6');
    splitLineText.mockClear();

    await tapLines('1:8');

    expect(splitLineText.mock.calls.map(([text]) => text)).toEqual([
      'Q.  What happened on day 1, hour 7?',
      'A.  Nothing on day 1, hour 8.',
    ]);
  });

  test('a tap on the number of a marked line selects, and a drag selects across a page break', async () => {
    await addCodedDesignation('1:1-1:9');
    await openReader(device.services);
    await findLine('2:2');

    touchLineNumbers('gutter-tap', ['1:4', '1:4']);
    expect(
      screen.getByRole('button', { name: /^Page 1, line 4:/, selected: true }),
    ).toBeOnTheScreen();

    touchLineNumbers('gutter-drag', ['2:2', '2:1', '1:24']);
    expect(screen.getByText('1:24–2:2')).toBeOnTheScreen();
  });

  test('a screen reader selects a question with its answer and designates it', async () => {
    await addIssueCode(device.data, device.caseId);
    await openReader(device.services);

    await runLineAction('1:6', 'selectQuestionAndAnswer');
    await screen.findByText('1:5–1:6');
    await runLineAction('1:8', 'select');
    await runLineAction('1:8', 'designate');
    await pressText('Damages');

    await expectStoredAnnotations([{ kind: 'designation', range: parseRange('1:5-1:8') }]);
  });

  test('Highlight, Underline and Flag each mark the selected lines', async () => {
    await openReader(device.services);
    for (const [toolName, ...citations] of [
      ['Highlight', '1:1', '1:2'],
      ['Underline', '1:4'],
      ['Flag', '1:6'],
    ]) {
      await tapLines(...citations);
      await pressControl(toolName);
      await screen.findAllByLabelText(new RegExp(`Marked: ${toolName}$`));
    }
    await expectStoredAnnotations([
      { kind: 'highlight', range: parseRange('1:1-1:2') },
      { kind: 'underline', range: parseRange('1:4') },
      { kind: 'flag', range: parseRange('1:6') },
    ]);
  });

  test('a failed save shows its cause and keeps the selection', async () => {
    await openReader(device.services);
    await tapLines('1:1', '1:2');
    device.services.isDiskFull = true;

    await pressControl('Highlight');

    expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
    expect(screen.getByText('1:1–1:2')).toBeOnTheScreen();
  });

  test('Copy puts the testimony and its citation on the clipboard', async () => {
    await openReader(device.services);
    await tapLines('1:3', '1:4');
    await pressControl('Copy');
    await screen.findByText(/^Copied/);
    expect(device.services.clipboardText).toBe(
      'Q. What happened on day 1, hour 3?\nA. Nothing on day 1, hour 4.\n\nDoe Dep. 1:3–4, Mar. 3, 2026',
    );
  });
});

describe('notes', () => {
  async function typeNewNote(text) {
    await openReader(device.services);
    await tapLines('1:3');
    await pressControl('Note');
    await enterText('Your note', text);
  }

  test('a note being typed survives a stray tap, rotation and a failed save', async () => {
    await typeNewNote('Ask about the log');

    fireEvent.press(screen.getByTestId('overlay-scrim', { includeHiddenElements: true }));
    await pressControl('Keep editing');
    setWindowSize({ width: 844, height: 390 });
    device.services.isDiskFull = true;
    await pressControl('Save');
    await screen.findByText(/out of storage space/);
    device.services.isDiskFull = false;
    await pressControl('Save');

    await expectStoredAnnotations([
      { kind: 'note', note: 'Ask about the log', range: parseRange('1:3') },
    ]);
  });

  test('a note being typed is stored when the app goes to the background, and can still be discarded', async () => {
    await typeNewNote('Half a thought');

    await moveAppToBackground();
    await expectStoredAnnotations([{ note: 'Half a thought' }]);

    await pressControl('Close');
    await pressControl('Discard');
    await expectStoredAnnotations([]);
  });
});

describe('popover', () => {
  test('it says that a new code combined two designations, and offers Undo', async () => {
    const { transcriptId } = await addCodedDesignation('1:3-1:6');
    const { id } = await addIssueCode(device.data, device.caseId, { name: 'Notice' });
    await openReader(device.services);
    await tapLines('1:4');
    await pressControl('Code');
    await addDesignation(device.data, transcriptId, id, '1:3-1:6', { note: 'Key admission' });

    fireEvent.press(await screen.findByRole('button', { name: /^Notice(?! 1:3)/ }));

    await screen.findByText('Combined with the identical designation at 1:3–1:6');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await expectStoredAnnotations([{ issueCodeId: id, note: 'Key admission' }]);
  });

  test("it changes a designation's code, flag, note and range", async () => {
    await addCodedDesignation('1:3-1:6');
    await addIssueCode(device.data, device.caseId, { name: 'Notice', color: '#F76B15' });
    await openReader(device.services);

    await tapLines('1:4');
    await pressControl('Code');
    await pressText('Notice');
    await screen.findByLabelText('Notice 1:3–1:6');
    await pressControl('Flag');
    await screen.findByText('Unflag');
    await pressControl('Note');
    await enterText('Your note', 'Key admission');
    await pressControl('Save');
    await pressControl('Lines');
    await tapLines('1:10');
    await pressControl('Save');

    await expectStoredAnnotations([
      {
        issueCode: { name: 'Notice' },
        flagged: true,
        note: 'Key admission',
        range: parseRange('1:3-1:10'),
      },
    ]);
    await waitFor(() => expect(getLineTint('1:10')).toBe(getTint('#F76B15')));
  });

  test('deleting an item closes it, and Undo brings the item back', async () => {
    const markup = await addMarkup(device.data, device.transcript.id, 'highlight', '1:3-1:4');
    await openReader(device.services);

    await tapLines('1:4');
    await pressControl('Delete');
    await screen.findByLabelText('Page 1, line 4: A. Nothing on day 1, hour 4.');
    expect(screen.queryByText('Line 1:4')).toBeNull();

    await pressControl('Undo');
    await expectStoredAnnotations([{ id: markup.id, kind: 'highlight', range: markup.range }]);
  });

  test("a trial designation's objections show in the margin, the sidebar and the popover", async () => {
    const trialSet = { partyName: 'Acme', kind: 'affirmative' };
    await addCodedDesignation(
      '1:3-1:6',
      { trialSet },
      { objections: ['802 Hearsay'], ruling: 'sustained' },
    );
    await openReader(device.services, TABLET_SIZE);
    expect(await screen.findByText('802 Hearsay · Sustained')).toBeOnTheScreen();
    expect(await screen.findByText('Objection: 802 Hearsay')).toBeOnTheScreen();

    await tapLines('1:5');
    expect(await screen.findByLabelText('Damages 1:3–1:6')).toHaveTextContent(
      /Objection: 802 Hearsay/,
    );
  });

  test('Object stores an objection to a trial designation', async () => {
    await addCodedDesignation('1:3-1:6', { trialSet: { partyName: 'Acme', kind: 'affirmative' } });
    await openReader(device.services);
    await tapLines('1:4');

    await pressControl('Object');
    await pressControl('802 Hearsay', 'checkbox');
    await pressControl('Save');

    await expectStoredAnnotations([{ objections: ['802 Hearsay'] }]);
  });

  test("Slide makes a slide of the designation's lines", async () => {
    await addCodedDesignation('1:3-1:4');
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
});

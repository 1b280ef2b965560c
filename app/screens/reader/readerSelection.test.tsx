import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addIssueCode, parseRange } from '../../../test/helpers/fixtures';
import {
  addCodedDesignation,
  createDeviceWithTranscript,
  expectStoredAnnotations,
  findLine,
  getLineTop,
  moveAppToBackground,
  openReader,
  tapLines,
} from '../../../test/helpers/readerActions';
import { enterText, pressControl, pressText, setWindowSize } from '../../../test/helpers/renderApp';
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

  test('a tap on the number of a marked line selects it', async () => {
    await addCodedDesignation(device, '1:1-1:9');
    await openReader(device.services);
    await findLine('1:4');

    touchLineNumbers('gutter-tap', ['1:4', '1:4']);

    expect(
      screen.getByRole('button', { name: /^Page 1, line 4:/, selected: true }),
    ).toBeOnTheScreen();
  });

  test('a drag along the numbers selects across a page break', async () => {
    await openReader(device.services);
    await findLine('2:2');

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

    await expectStoredAnnotations(device, [{ kind: 'designation', range: parseRange('1:5-1:8') }]);
  });

  test.each(['Highlight', 'Underline', 'Flag'])('%s marks the selected lines', async (toolName) => {
    await openReader(device.services);
    await tapLines('1:1', '1:2');

    await pressControl(toolName);

    await screen.findAllByLabelText(new RegExp(`Marked: ${toolName}$`));
    await expectStoredAnnotations(device, [
      { kind: toolName.toLowerCase(), range: parseRange('1:1-1:2') },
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

  test('the toast after designating adds a note to the new designation', async () => {
    await addIssueCode(device.data, device.caseId);
    await openReader(device.services);
    await tapLines('1:3');
    await pressControl('Designate');
    await pressText('Damages');

    await pressControl('Add note');
    await enterText('Your note', 'Key admission');
    await pressControl('Save');

    await expectStoredAnnotations(device, [{ kind: 'designation', note: 'Key admission' }]);
  });

  async function tapOutside() {
    fireEvent.press(screen.getByTestId('overlay-scrim', { includeHiddenElements: true }));
    await pressControl('Keep Editing');
  }

  async function saveToFullDisk() {
    device.services.isDiskFull = true;
    await pressControl('Save');
    await screen.findByText(/out of storage space/);
    device.services.isDiskFull = false;
  }

  test.each([
    ['a tap outside its sheet', tapOutside],
    ['rotation', () => setWindowSize({ width: 844, height: 390 })],
    ['a failed save', saveToFullDisk],
  ])('a note being typed is kept after %s', async (_, interruptTyping) => {
    await typeNewNote('Ask about the log');

    await interruptTyping();
    await pressControl('Save');

    await expectStoredAnnotations(device, [
      { kind: 'note', note: 'Ask about the log', range: parseRange('1:3') },
    ]);
  });

  test('a note being typed is stored when the app goes to the background', async () => {
    await typeNewNote('Half a thought');
    await moveAppToBackground();
    await expectStoredAnnotations(device, [{ note: 'Half a thought' }]);
  });

  test('a note that was stored in the background can be discarded', async () => {
    await typeNewNote('Half a thought');
    await moveAppToBackground();

    await pressControl('Close');
    await pressControl('Discard');

    await expectStoredAnnotations(device, []);
  });
});

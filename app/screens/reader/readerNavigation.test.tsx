import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildPages } from '../../../test/helpers/fixtures';
import { mockHardwareBack } from '../../../test/helpers/hardwareBack';
import {
  addCodedDesignation,
  createDeviceWithTranscript,
  expectReadingPosition,
  goToLine,
  moveAppToBackground,
  openReader,
  openTranscript,
  scrollToLine,
  tapLines,
} from '../../../test/helpers/readerActions';
import { pressControl, pressText, TABLET_SIZE } from '../../../test/helpers/renderApp';
import { getTranscript } from '@/data/repositories/transcriptRepository';

let device;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  device = await createDeviceWithTranscript();
});

describe('the reading position', () => {
  test('is saved on a page change', async () => {
    await openReader(device.services);

    await scrollToLine('2:3');

    await waitFor(async () => {
      const { lastPosition } = await getTranscript(device.data.database, device.transcript.id);
      expect(lastPosition).toEqual({ page: 2, line: 3 });
    });
  });

  test('is saved to the line on leaving', async () => {
    await openReader(device.services);
    await scrollToLine('1:9');

    await pressControl('Back');
    await screen.findByText(/^1:9 · /);
    await openTranscript();

    await expectReadingPosition('1:9');
  });

  test('has its page in the pinned band', async () => {
    await openReader(device.services);
    await goToLine('7:24');
    expect(screen.getByTestId('pinned-page-band')).toHaveTextContent(/^Page 7/);
  });
});

describe('sidebar', () => {
  beforeEach(async () => {
    await addCodedDesignation(device, '30:5-30:9');
    await addCodedDesignation(device, '12:1-12:2', { name: 'Notice' });
    await openReader(device.services, TABLET_SIZE);
    await goToLine('7:7');
  });

  async function jumpToDesignation() {
    await pressText('30:5–30:9');
    await expectReadingPosition('30:3');
  }

  test('a jump to a designation does not replace the saved position', async () => {
    await jumpToDesignation();

    await pressControl('Back');
    await openTranscript();

    await expectReadingPosition('7:7');
  });

  test('one tap returns from a jump to a designation', async () => {
    await jumpToDesignation();
    await pressControl('Back to 7:7');
    await expectReadingPosition('7:7');
  });

  test("a checked code filters the list and the slider's marks", async () => {
    await pressControl('Codes', 'radio');
    await pressControl(/^Damages/, 'checkbox');
    await pressControl('Designations', 'radio');

    expect(screen.getAllByTestId('slider-mark')).toHaveLength(1);
    expect(screen.getByText('30:5–30:9')).toBeOnTheScreen();
    expect(screen.queryByText('12:1–12:2')).toBeNull();
  });
});

describe('a transcript with a cover and time stamps', () => {
  beforeEach(async () => {
    const [firstPage, ...otherPages] = buildPages();
    const lines = firstPage.lines.map((line) => ({
      ...line,
      timestamp: `09:15:${line.line + 10}`,
    }));
    device = await createDeviceWithTranscript([
      { ...firstPage, lines, textBefore: 'SUPERIOR COURT' },
      ...otherPages,
    ]);
    await openReader(device.services, TABLET_SIZE);
  });

  test('shows the unnumbered text', async () => {
    expect(await screen.findByText('SUPERIOR COURT')).toBeOnTheScreen();
  });

  test('shows time stamps on request, with the same top line', async () => {
    await scrollToLine('1:12');
    expect(screen.queryByText('09:15:22')).toBeNull();

    await pressControl('Text settings');
    await pressControl('Time stamps', 'switch');
    await pressControl('Larger text');
    await pressControl('Close');

    expect(await screen.findByText('09:15:22')).toBeOnTheScreen();
    await expectReadingPosition('1:12');
  });
});

test.each([
  ['a touch', () => fireEvent(screen.getByTestId('transcript-list'), 'touchStart')],
  ['the background', moveAppToBackground],
  ['leaving', () => pressControl('Back')],
])(
  'the screen stays awake during hands-free reading, until %s ends it',
  async (_, interruptReading) => {
    await openReader(device.services);
    await pressControl('Read hands-free');
    expect(device.services.isScreenAwake).toBe(true);

    await interruptReading();

    await waitFor(() => expect(device.services.isScreenAwake).toBe(false));
  },
);

test("Android's back button closes the selection, the exhibits and the search, then the Reader", async () => {
  const pressHardwareBack = mockHardwareBack();
  await openReader(device.services);
  await pressControl('Search this transcript');
  await pressControl('Exhibits');
  await tapLines('1:3');

  for (const name of ['Clear selection', 'Close exhibits', 'Close search', 'Read hands-free']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    await pressHardwareBack();
    await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
  }
});

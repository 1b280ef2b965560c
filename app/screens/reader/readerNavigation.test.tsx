import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addDesignation, addIssueCode, buildPages } from '../../../test/helpers/fixtures';
import { mockHardwareBack } from '../../../test/helpers/hardwareBack';
import {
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

describe('position', () => {
  test('it is saved on a page change, and to the line on leaving', async () => {
    const getSavedPosition = async () =>
      (await getTranscript(device.data.database, device.transcript.id)).lastPosition;
    await openReader(device.services);

    await scrollToLine('2:3');
    await waitFor(async () => expect(await getSavedPosition()).toEqual({ page: 2, line: 3 }));
    await scrollToLine('2:9');
    await pressControl('Back');
    await screen.findByText(/^2:9 · /);

    await openTranscript();
    await expectReadingPosition('2:9');
  });

  test('the pinned band names the page of the top line', async () => {
    await openReader(device.services);
    await goToLine('7:24');
    expect(screen.getByTestId('pinned-page-band')).toHaveTextContent(/^Page 7/);
  });

  test('a look at a designation does not replace the saved position', async () => {
    const { data, caseId, transcript } = device;
    await addDesignation(data, transcript.id, (await addIssueCode(data, caseId)).id, '30:5-30:9');
    await openReader(device.services, TABLET_SIZE);
    await goToLine('7:7');
    await pressText('30:5–30:9');
    await expectReadingPosition('30:3');

    await pressControl('Back');
    await openTranscript();

    await expectReadingPosition('7:7');
  });

  test('the sidebar filters by code and jumps, and one tap returns', async () => {
    const { data, caseId, transcript } = device;
    for (const [name, citation] of [
      ['Damages', '30:5-30:9'],
      ['Notice', '12:1-12:2'],
    ]) {
      await addDesignation(
        data,
        transcript.id,
        (await addIssueCode(data, caseId, { name })).id,
        citation,
      );
    }
    await openReader(device.services, TABLET_SIZE);
    await goToLine('7:7');

    await pressControl('Codes', 'radio');
    await pressControl(/^Damages/, 'checkbox');
    await pressControl('Designations', 'radio');
    expect(screen.getAllByTestId('slider-mark')).toHaveLength(1);
    expect(screen.queryByText('12:1–12:2')).toBeNull();
    await pressText('30:5–30:9');
    await expectReadingPosition('30:3');

    await pressControl('Back to 7:7');
    await expectReadingPosition('7:7');
  });

  test('time stamps and unnumbered text show, and the top line stays', async () => {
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
    expect(await screen.findByText('SUPERIOR COURT')).toBeOnTheScreen();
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
])('the screen stays awake during hands-free reading, until %s ends it', async (_, interrupt) => {
  await openReader(device.services);
  await pressControl('Read hands-free');
  expect(device.services.isScreenAwake).toBe(true);

  await interrupt();

  await waitFor(() => expect(device.services.isScreenAwake).toBe(false));
});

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

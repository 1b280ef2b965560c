import { act, screen, waitFor } from '@testing-library/react-native';
import { addRestriction, buildPages } from '../../../../test/helpers/fixtures';
import {
  addCodedDesignation,
  createDeviceWithTranscript,
  moveAppToBackground,
  openReader,
  tapLines,
} from '../../../../test/helpers/readerActions';
import { pressControl, TABLET_SIZE } from '../../../../test/helpers/renderApp';
import {
  addRecording,
  attachInputs,
  createMediaInput,
  createSyncInput,
} from '../../../../test/helpers/videoFixtures';
import { TestimonyLine } from '@/components/testimony/TestimonyLine';
import { listLineTimes } from '@/data/repositories/recordingRepository';

jest.mock('@/components/testimony/TestimonyLine', () => {
  const actualModule = jest.requireActual('@/components/testimony/TestimonyLine');
  return { ...actualModule, TestimonyLine: jest.fn(actualModule.TestimonyLine) };
});

const PAGES = buildPages();

async function openVideoPane(addRows) {
  const device = await createDeviceWithTranscript(PAGES);
  const { services } = device;
  await addRows?.(device);
  await openReader(services, TABLET_SIZE);
  await pressControl('Video');
  await screen.findByRole('button', { name: /^(Play Video|Add Files)$/ });
  return {
    ...device,
    advancePlayer: (elapsedMs) => act(() => services.media.player.advance(elapsedMs)),
  };
}

const addSyncedRecording = ({ data, transcript }) => addRecording(data, transcript.id, PAGES);
const addUnsyncedRecording = ({ data, transcript }) =>
  attachInputs(data, transcript.id, [createMediaInput('doe.mp4', 600_000)]);

test('a picked video and sync file play from a tapped line, with its caption', async () => {
  const { services, advancePlayer } = await openVideoPane();
  services.queuePickedFiles(
    createMediaInput('doe.mp4', 150_000),
    createSyncInput(PAGES, [{ name: 'doe.mp4', durationMs: 150_000 }]),
  );
  await pressControl('Add Files');
  await screen.findByText('Added 1 file. Synced 75 lines.');
  await screen.findByRole('button', { name: 'Play Video' });
  await tapLines('1:5');
  await advancePlayer(2500);
  expect(await screen.findByTestId('video-caption')).toHaveTextContent(
    'A. Nothing on day 1, hour 6.',
  );
});

test('a time update renders only the two lines that change', async () => {
  const { advancePlayer } = await openVideoPane(addSyncedRecording);
  await tapLines('1:3');
  await advancePlayer(500);
  await screen.findByTestId('video-caption');
  TestimonyLine.mockClear();
  await advancePlayer(2000);
  expect(TestimonyLine.mock.calls.map(([{ line }]) => line.line)).toEqual([3, 4]);
});

test('restricted testimony shows its legend, also without captions', async () => {
  const { advancePlayer } = await openVideoPane(async (device) => {
    await addSyncedRecording(device);
    await addRestriction(device.data, device.transcript.id, '1:4', 'attorneysEyesOnly');
  });
  await pressControl('Hide captions');
  await tapLines('1:4');
  await advancePlayer(500);
  await waitFor(() => expect(screen.getByTestId('video-pane')).toHaveTextContent(/EYES ONLY/));
});

test('the screen stays awake while it plays, and leaving the app pauses it', async () => {
  const { services, advancePlayer } = await openVideoPane(addSyncedRecording);
  await pressControl('Play Video');
  await advancePlayer(500);
  const wasAwake = services.isScreenAwake;
  await moveAppToBackground();
  expect([wasAwake, services.isScreenAwake, services.media.player.isPlaying]).toEqual([
    true,
    false,
    false,
  ]);
});

test('opening another screen pauses it', async () => {
  const { services, advancePlayer } = await openVideoPane(addSyncedRecording);
  await pressControl('Play Video');
  await advancePlayer(500);
  await pressControl('More actions');
  await pressControl(/^Word index/i);
  await waitFor(() => expect(services.media.player.isPlaying).toBe(false));
});

test('closing the pane releases the player', async () => {
  const { services } = await openVideoPane(addSyncedRecording);
  await pressControl('Video');
  expect(services.media.player.isReleased).toBe(true);
});

test('a tap while syncing stores the time of its line', async () => {
  const { data, transcript, advancePlayer } = await openVideoPane(addUnsyncedRecording);
  await pressControl('Sync');
  await pressControl('Play Video');
  await advancePlayer(3000);
  await tapLines('1:5');
  await screen.findByText('1:5 starts at 0:03.0.');
  expect(await listLineTimes(data.database, transcript.id)).toMatchObject([
    { line: 5, kind: 'tap', timeMs: 3000 },
  ]);
});

test('a trim changes the run time of its clip', async () => {
  await openVideoPane(async (device) => {
    await addSyncedRecording(device);
    await addCodedDesignation(device, '1:3-1:4');
  });
  await pressControl('Trim 1:3–1:4');
  await pressControl('End of 1:4: 1 second earlier');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Play 1:3–1:4, 0:03' })).toBeOnTheScreen();
});

describe('a set with estimated ends', () => {
  beforeEach(async () => {
    await openVideoPane(async (device) => {
      await addUnsyncedRecording(device);
      const trialSet = { partyName: 'Smith', kind: 'affirmative' };
      await addCodedDesignation(device, '1:3-1:4', { trialSet });
    });
    await pressControl('Sync');
    await tapLines('1:1');
    await pressControl('Done');
    await pressControl(/^Play 1:3–1:4, .* est\.$/);
    await pressControl('Full screen');
    await pressControl('Check Ends');
    await pressControl('Confirm the Start of 1:3');
  });

  test('cannot be saved until both are confirmed', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('plays in full screen once both are confirmed', async () => {
    await pressControl('Confirm the End of 1:4');
    await pressControl('Save');
    await screen.findByRole('button', { name: /^Play 1:3–1:4, [\d:]+$/ });
    await pressControl('Full screen');
    expect(await screen.findByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  });
});

import { expect, test } from '@playwright/test';
import { listPositionedLines } from '@/data/repositories/transcriptTextRepository';
import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';
import { SAMPLE_RECORDING_DURATION_MS } from '../../dev/sample-case/addSampleRecording';
import { SAMPLE_WITNESSES } from '../../dev/sample-case/sampleWitnesses';
import { typesetTranscript } from '../../dev/sample-case/typesetTranscript';
import { buildSyncFile } from '../helpers/buildSyncFile';
import { createUpload } from './importActions';
import { tapControl } from './previewActions';
import {
  getLine,
  goToLine,
  openSampleTranscript,
  scrollByWheel,
  tapLine,
  waitForRowsAbove,
} from './readerActions';
import { openTrialSet } from './trialActions';
import {
  addVideoFiles,
  chooseVideoOption,
  openVideoPane,
  readPlaybackLog,
  recordPlayback,
} from './videoActions';

// Short lines keep the tests short.
const MS_PER_LINE = 250;
/** The sample's set without its sustained range, each as its first line and the line after its last. */
const SET_CLIPS = [
  ['7:20', '8:2'],
  ['15:19', '15:24'],
  ['23:14', '23:22'],
  ['25:19', '25:23'],
];

function getLineSeconds(citation) {
  const [page, line] = citation.split(':').map(Number);
  return ((page * 25 + line) * MS_PER_LINE) / 1000;
}

test.beforeEach(async ({ page }) => {
  const { fileName, deposition, layoutName } = SAMPLE_WITNESSES.doe;
  const bytes = new TextEncoder().encode(typesetTranscript(deposition, layoutName));
  const lines = listPositionedLines((await parseTranscriptFile(fileName, bytes)).pages).map(
    (line) => ({
      ...line,
      timeMs: getLineSeconds(`${line.page}:${line.line}`) * 1000,
    }),
  );
  const syncFile = buildSyncFile(lines, [
    { name: 'doe.mp4', durationMs: SAMPLE_RECORDING_DURATION_MS },
  ]);

  await openSampleTranscript(page);
  await goToLine(page, '22:1');
  await openVideoPane(page);
  await chooseVideoOption(page, 'Files and Sync');
  await addVideoFiles(page, [createUpload('doe.dvt', syncFile)]);
  await expect(page.getByText(/^Synced [\d,]+ lines\.$/)).toBeVisible();
  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tapped line plays from its time, and the list follows it until the user scrolls', async ({
  page,
}) => {
  await recordPlayback(page);
  await waitForRowsAbove(page);
  await tapLine(page, '22:6', { isOnText: true });

  await test.step('the seek is within 0.2 s', async () => {
    await expect
      .poll(async () => (await readPlaybackLog(page)).seekedTimes.length)
      .toBeGreaterThan(0);
    const { seekedTimes } = await readPlaybackLog(page);
    expect(Math.abs(seekedTimes.at(-1) - getLineSeconds('22:6'))).toBeLessThan(0.2);
  });
  await test.step('the list follows', async () => {
    await expect(getLine(page, '23:10')).toBeInViewport();
    await tapControl(page, 'Pause');
    await expect(page.getByTestId('spoken-line')).toBeInViewport();
  });
  await test.step('scrolling away offers a return', async () => {
    await scrollByWheel(page, 1500);
    await tapControl(page, /^Video at \d/);
    await expect(page.getByTestId('spoken-line')).toBeInViewport();
  });
});

test('a set plays its clips in order, and nothing between them', async ({ page }, { project }) => {
  if (project.name === 'phone') {
    await chooseVideoOption(page, 'Play a code or set');
    await tapControl(page, 'Plaintiff’s designations');
    await expect(page.getByText('Ready to play')).toBeVisible();
  }
  await recordPlayback(page);
  await tapControl(page, /^Play 7:20/);
  await expect(page.getByText('End of clips')).toBeVisible();

  const clipIndexes = (await readPlaybackLog(page)).exposedTimes.map((seconds) =>
    SET_CLIPS.findIndex(
      ([start, end]) => getLineSeconds(start) <= seconds && seconds <= getLineSeconds(end),
    ),
  );
  expect(clipIndexes.filter((index, position) => index !== clipIndexes[position - 1])).toEqual([
    0, 1, 2, 3,
  ]);
});

test('a designation plays at once from its row in a set', async ({ page }) => {
  await tapControl(page, 'Back');
  await openTrialSet(page);
  await tapControl(page, /^Actions for 15:19/);
  await page.getByRole('dialog').getByRole('button', { name: 'Play Video' }).tap();
  await expect(page.getByText(/^1 clip ·/)).toBeVisible();
  await expect(page.getByText('End of clips')).toBeVisible();
});

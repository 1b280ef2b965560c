import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  addDesignation,
  addIssueCode,
  addTranscript,
  buildPages,
  buildPagesFromTexts,
  buildTranscriptText,
} from '../../../test/helpers/fixtures';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
} from '../../../test/helpers/renderApp';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignations } from '@/data/repositories/designationRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';

const ROUGH_TEXTS = buildPages().flatMap(({ lines }) => lines.map(({ text }) => text));
/** Two lines later than the rough draft, without its 1:5 to 1:8, and with 2:20 rewritten. */
const FINAL_TEXT = buildTranscriptText(
  buildPagesFromTexts([
    'APPEARANCES',
    'For the plaintiff',
    ...ROUGH_TEXTS.slice(0, 4),
    ...ROUGH_TEXTS.slice(8, 44),
    'Q.  What else can you remember about that, hour 20?',
    ...ROUGH_TEXTS.slice(45),
  ]),
);

async function pickNewVersion(citations, content = FINAL_TEXT) {
  const { services, data, caseId } = await createDeviceWithCase();
  const { id } = await addTranscript(data, caseId);
  const code = await addIssueCode(data, caseId);
  for (const citation of citations) await addDesignation(data, id, code.id, citation);
  await openCase(services);
  services.queuePickedFiles({ name: 'final.txt', content });
  await pressControl(/^Actions for Deposition of J\. Doe/);
  await pressControl('Replace with a new version');
  return {
    services,
    readState: async () => [
      (await getTranscript(data.database, id)).sourceFileName,
      ...(await listDesignations(data.database, id)).map(({ range }) => formatCitation(range)),
    ],
  };
}

async function confirmReplacement() {
  await pressControl('Replace');
  await screen.findByText('Transcript replaced');
}

test('the preview counts the ranges and changes nothing', async () => {
  const { readState } = await pickNewVersion(['3:3-3:6', '3:9']);
  await screen.findByLabelText('Moved: 2');
  expect(await readState()).toEqual(['doe.txt', '3:3–3:6', '3:9']);
});

test('Replace moves the ranges', async () => {
  const { readState } = await pickNewVersion(['3:3-3:6', '3:9']);
  await confirmReplacement();
  expect(await readState()).toEqual(['final.txt', '3:1–3:4', '3:7']);
});

test('a screen reader hears the outcome of a decision', async () => {
  await pickNewVersion(['1:6']);
  await pressControl('Delete Damages 1:6');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Will be deleted');
});

test('identical text is replaced without a preview', async () => {
  const { readState } = await pickNewVersion(['3:9'], buildTranscriptText(buildPages()));
  await screen.findByText('Transcript replaced');
  expect(await readState()).toEqual(['final.txt', '3:9']);
});

test('a range that was not found shows its old text and disables Replace', async () => {
  await pickNewVersion(['1:6']);
  await screen.findByText('A. Nothing on day 1, hour 6.');
  expect(screen.getByRole('button', { name: 'Replace' })).toBeDisabled();
});

test('a range that was not found moves to the chosen lines', async () => {
  const { readState } = await pickNewVersion(['1:6']);
  await pressControl('Choose lines for Damages 1:6');
  await enterText('Find words or a page number', 'day 1, hour 9');
  await pressControl('Find next');
  await pressControl(/^1:8,/, 'checkbox');
  await pressControl('Use 1:7–1:8');
  await confirmReplacement();
  expect(await readState()).toEqual(['final.txt', '1:7–1:8']);
});

describe('a failed save', () => {
  let services, readState;
  beforeEach(async () => {
    ({ services, readState } = await pickNewVersion(['1:6', '2:20']));
    await pressControl('Delete Damages 1:6');
    await pressControl('Use 2:18');
    services.isDiskFull = true;
    await pressControl('Replace');
    await screen.findByText(/out of storage space/);
  });

  test('changes nothing', async () => {
    expect(await readState()).toEqual(['doe.txt', '1:6', '2:20']);
  });

  test('keeps the decisions for a retry', async () => {
    services.isDiskFull = false;
    await confirmReplacement();
    expect(await readState()).toEqual(['final.txt', '2:18']);
  });
});

test('Cancel asks before decisions are lost, and changes nothing', async () => {
  const { readState } = await pickNewVersion(['1:6', '3:9']);
  await pressControl('Delete Damages 1:6');
  await pressControl('Cancel');
  await pressControl('Discard');
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
  expect(await readState()).toEqual(['doe.txt', '1:6', '3:9']);
});

test('a file that is no transcript is refused with its message', async () => {
  const { readState } = await pickNewVersion(['3:9'], 'Dear counsel,');
  await screen.findByText(/^Not a court-reporter transcript/);
  expect(await readState()).toEqual(['doe.txt', '3:9']);
});

test('a changed answer is counted as changed, not as matched', async () => {
  const texts = ROUGH_TEXTS.with(5, `${ROUGH_TEXTS[5]} Not really.`);
  await pickNewVersion(['1:5-1:6'], buildTranscriptText(buildPagesFromTexts(texts)));
  await screen.findByLabelText('Wording changed: 1');
  expect(screen.getByText('Not really.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Every designation/)).toBeNull();
});

test('the preview warns of another witness', async () => {
  const texts = ['DEPOSITION OF SAM DOE', ...ROUGH_TEXTS];
  await pickNewVersion([], buildTranscriptText(buildPagesFromTexts(texts)));
  expect(await screen.findByText(/names Sam Doe, not J\. Doe/)).toBeOnTheScreen();
});

test('Undo restores the replaced version', async () => {
  const { readState } = await pickNewVersion(['3:9']);
  await confirmReplacement();
  await pressControl('Undo');
  await screen.findByText('Earlier version restored');
  expect(await readState()).toEqual(['doe.txt', '3:9']);
});

describe('Earlier versions, after a restart,', () => {
  async function openEarlierVersions() {
    const context = await pickNewVersion(['3:9']);
    await confirmReplacement();
    screen.unmount();
    await openCase(context.services);
    await pressControl(/^Actions for Deposition of J\. Doe/);
    await pressControl('Earlier versions');
    return context;
  }

  test('restores a version', async () => {
    const { readState } = await openEarlierVersions();
    await pressControl('Restore doe.txt');
    await screen.findByText('Earlier version restored');
    expect(await readState()).toEqual(['doe.txt', '3:9']);
  });

  test('deletes a version', async () => {
    const { readState } = await openEarlierVersions();
    await pressControl('Delete doe.txt');
    await pressControl('Delete');
    await screen.findByText('No earlier version is kept.');
    expect(await readState()).toEqual(['final.txt', '3:7']);
  });
});

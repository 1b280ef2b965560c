import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addDesignation,
  addIssueCode,
  addRestriction,
  addTranscript,
} from '../../../test/helpers/fixtures';
import {
  addOutline,
  createPassage,
  readOutline,
  readWordFile,
} from '../../../test/helpers/outlineFixtures';
import { moveAppToBackground, openTranscript, tapLines } from '../../../test/helpers/readerActions';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
  pressText,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { enterQuery, openSearch } from '../../../test/helpers/searchActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';

async function createDevice() {
  const device = await createDeviceWithCase();
  const { data, caseId } = device;
  const doe = await addTranscript(data, caseId);
  const roe = await addTranscript(data, caseId, { deponent: 'Ann Roe', date: '2026-04-01' });
  return { ...device, doe, roe };
}

async function createDeviceWithOutline() {
  const device = await createDevice();
  const { data, caseId, doe, roe } = device;
  const { outline } = await addOutline(data, caseId, [
    {
      text: 'You did nothing?',
      targets: [createPassage(doe, '1:3-1:4'), createPassage(roe, '2:2-2:3')],
    },
    { text: 'And later?', targets: [createPassage(doe, '3:1-3:2')] },
  ]);
  const readTexts = async () =>
    (await readOutline(data, outline.id)).map((text) => text.split(' | ')[0]);
  return { ...device, outline, readTexts };
}

async function openOutline(size) {
  const device = await createDeviceWithOutline();
  await openCase(device.services, { size });
  await pressControl(/^Outlines/);
  await pressControl(/^Facts/);
  await screen.findByText('You did nothing?');
  return device;
}

async function runAccessibilityAction(name, actionName) {
  const row = await screen.findByRole('button', { name });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('lines selected in the Reader become an item of a new outline', async () => {
  const { services } = await createDevice();
  await openCase(services);
  await openTranscript();
  await tapLines('1:3', '1:4');
  await pressControl('Outline');
  await enterText('Title', 'Undisputed facts');
  await pressControl('Create');
  await enterText('Fact', 'Doe did nothing.');
  await pressControl('Done');
  await screen.findByText('Added to the outline');
  await pressControl('Back');
  await pressControl(/^Outlines/);
  await pressControl(/^Undisputed facts/);

  expect(await screen.findByRole('button', { name: 'Item 1, Doe did nothing.' })).toBeOnTheScreen();
  expect(screen.getByText('Doe 1:3–4')).toBeOnTheScreen();
});

test('a typed citation is added to an item', async () => {
  const { data, outline } = await openOutline();
  await pressControl('Add a citation to item 2');
  await enterText('Citation', 'Roe 1:7-8');
  await pressControl('Add');

  await screen.findByText('Roe 1:7–8');
  expect((await readOutline(data, outline.id))[1]).toBe('And later? | Doe 3:1–2 | Roe 1:7–8');
});

test('the designations of an issue code become items', async () => {
  const { data, caseId, roe, outline } = await openOutline();
  await act(async () => {
    const issueCode = await addIssueCode(data, caseId);
    await addDesignation(data, roe.id, issueCode.id, '2:24-3:2', { note: 'Roe saw it.' });
  });
  await pressControl('More actions');
  await pressControl('Add from an Issue Code');
  await pressControl(/^Damages/);

  await screen.findByRole('button', { name: 'Item 3, Roe saw it.' });
  expect((await readOutline(data, outline.id))[2]).toBe('Roe saw it. | Roe 2:24–3:2');
});

test('a statement of facts is shared as a Word file in the user’s order, with citations', async () => {
  const { services } = await openOutline();
  await runAccessibilityAction('Item 2, And later?', 'Move up');
  await screen.findByRole('button', { name: 'Item 1, And later?' });
  await pressControl('Export to Word');
  await pressControl('Generate');
  await pressControl('Share');

  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = services.sharedFiles;
  const { paragraphs } = await readWordFile(bytes);
  expect(name).toMatch(/^Smith v\. Acme - Facts .*\.docx$/);
  expect(paragraphs.filter(({ isNumbered }) => isNumbered).map(({ text }) => text)).toEqual([
    'And later? (Doe Dep. 3:1–2, Mar. 3, 2026.)',
    'You did nothing? (Doe Dep. 1:3–4, Mar. 3, 2026; Roe Dep. 2:2–3, Apr. 1, 2026.)',
  ]);
});

test('Undo restores a deleted item', async () => {
  const { readTexts } = await openOutline();
  await runAccessibilityAction('Item 1, You did nothing?', 'Delete');
  await pressControl('Undo');
  await screen.findByText('Roe 2:2–3');
  expect(await readTexts()).toEqual(['You did nothing?', 'And later?']);
});

test('Undo says that the citation of a deleted transcript was not restored', async () => {
  const { data, outline, roe } = await openOutline();
  await runAccessibilityAction('Item 1, You did nothing?', 'Delete');
  await screen.findByText('Item deleted');
  await act(() => deleteTranscript(data, roe.id));

  await pressControl('Undo');

  expect(await screen.findByText(/^1 citation wasn’t restored/)).toBeOnTheScreen();
  expect((await readOutline(data, outline.id))[0]).toBe('You did nothing? | Doe 1:3–4');
});

test.each([
  ['the app goes to the background', moveAppToBackground],
  ['the sheet is closed', () => pressControl('Close')],
])('typed text is saved when %s', async (_name, interrupt) => {
  const { readTexts } = await openOutline();
  await pressControl('Add Item');
  await enterText('Fact', 'Half a sent');
  await interrupt();
  await waitFor(async () => expect(await readTexts()).toContain('Half a sent'));
});

test('a citation that fits two transcripts asks which is meant', async () => {
  const { data, outline } = await openOutline();
  await pressControl('Add a citation to item 2');
  await enterText('Citation', '2:9');
  await pressControl('Add');
  await pressControl(/^Ann Roe/);
  await screen.findByText('Roe 2:9');
  expect((await readOutline(data, outline.id))[1]).toBe('And later? | Doe 3:1–2 | Roe 2:9');
});

test('on a tablet, a citation opens in context beside the outline', async () => {
  await openOutline(TABLET_SIZE);
  await pressControl('Doe 1:3–4');
  expect(await screen.findByTestId('line-text-1:2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Doe Dep. 1:3–4' })).toBeOnTheScreen();
  expect(screen.getByText('And later?')).toBeOnTheScreen();
});

test('a cited line in the Reader leads to its outline', async () => {
  const { services } = await createDeviceWithOutline();
  await openCase(services);
  await openTranscript();
  await tapLines('1:4');
  await pressText('Cited in Facts');
  expect(await screen.findByRole('button', { name: 'Item 1, You did nothing?' })).toBeOnTheScreen();
});

describe('Search', () => {
  async function searchCase(query) {
    const device = await createDeviceWithOutline();
    await openSearch(device.services);
    await enterQuery(query);
    return device;
  }

  test('finds the text of an item, and opens its outline', async () => {
    await searchCase('later');
    await pressText('Outline · Facts');
    expect(await screen.findByRole('button', { name: 'Item 2, And later?' })).toBeOnTheScreen();
  });

  test('cites the whole exchange of a hit', async () => {
    const { data, outline } = await searchCase('"day 1, hour 10"');
    await pressControl('Add Ann Roe 1:10 to an outline');
    await pressControl(/^And later/);
    await screen.findByText('Added to the outline');
    expect((await readOutline(data, outline.id))[1]).toBe('And later? | Doe 3:1–2 | Roe 1:9–10');
  });
});

describe('stepping through', () => {
  test('Done checks an item off and shows the next', async () => {
    await openOutline();
    await pressControl('Step Through');
    await screen.findByText('Page 1, lines 3–4');
    await pressControl('Done, Next');
    await screen.findByText('Nothing on day 3, hour 2.');
    await pressControl('Back');

    const name = 'Item 1, You did nothing?, Checked off';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('keeps the screen awake until it is closed', async () => {
    const { services } = await openOutline();
    await pressControl('Step Through');
    await screen.findByText('Page 1, lines 3–4');
    const wasAwake = services.isScreenAwake;
    await pressControl('Back');

    await waitFor(() => expect([wasAwake, services.isScreenAwake]).toEqual([true, false]));
  });

  test('Show dismisses the toast of an earlier screen', async () => {
    await openOutline();
    await runAccessibilityAction('Item 2, And later?', 'Delete');
    await screen.findByText('Item deleted');
    await pressControl('Step Through');
    await pressControl('Show');
    await screen.findByText('Doe Dep. 1:3–4, Mar. 3, 2026');
    expect(screen.queryByText('Item deleted')).toBeNull();
  });

  test('Show has two passages with their legend, and nothing of the outline', async () => {
    const { services, data, roe } = await createDeviceWithOutline();
    await addRestriction(data, roe.id, '2:2');
    await openCase(services);
    await pressControl(/^Outlines/);
    await pressControl(/^Facts/);
    await pressControl('Step Through');
    await pressControl('Side by Side');
    await pressControl('Roe 2:2–3');

    await screen.findByText('Roe Dep. 2:2–3, Apr. 1, 2026');
    expect(screen.getByText('Doe Dep. 1:3–4, Mar. 3, 2026')).toBeOnTheScreen();
    expect(screen.getByText('CONFIDENTIAL')).toBeOnTheScreen();
    expect(screen.queryByText(/You did nothing|Facts/)).toBeNull();
    expect(services.isScreenAwake).toBe(true);
  });
});

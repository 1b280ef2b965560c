import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import {
  addIssueCode,
  addTranscript,
  buildPages,
  buildPagesFromTexts,
} from '../../../test/helpers/fixtures';
import {
  createDeviceWithCase,
  enterText,
  pressControl,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { enterQuery, getListedHits, openSearch } from '../../../test/helpers/searchActions';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignations } from '@/data/repositories/designationRepository';

const PAGES = buildPages({
  textByPosition: {
    '1:3': 'Q.  Did you get a notice?',
    '1:25': 'Q.  Did Acme send written',
    '2:1': 'notice of the defect?',
    '2:2': 'A.  No.',
    '2:3': 'Q.  Never?',
    '3:4': 'A.  I noticed a leak.',
  },
});

async function openSearchWithTranscript(pages = PAGES, options) {
  const { services, data, caseId } = await createDeviceWithCase();
  const transcript = await addTranscript(data, caseId, { pages });
  await addIssueCode(data, caseId, { name: 'Notice' });
  await openSearch(services, options);
  const listCitations = async () =>
    (await listDesignations(data.database, transcript.id)).map(({ range }) =>
      formatCitation(range),
    );
  return { services, listCitations };
}

async function searchNotice(options) {
  const device = await openSearchWithTranscript(PAGES, options);
  await enterQuery('notice');
  await screen.findByText('3 matches in 1 transcript');
  return device;
}

test('a screen reader hears the number of matches', async () => {
  await searchNotice();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '3 matches in 1 transcript',
  );
});

test('narrows the hits by speaker', async () => {
  await searchNotice({ size: TABLET_SIZE });
  await pressControl('Answers only', 'checkbox');
  await screen.findByText('1 match in 1 transcript');
  expect(getListedHits()).toEqual(['J. Doe 3:4']);
});

test('offers to turn off filters that leave no hit', async () => {
  await searchNotice({ size: TABLET_SIZE });
  await pressControl('Answers only', 'checkbox');
  await pressControl('Whole word', 'checkbox');
  await screen.findByText('No matches in this scope');
  await pressControl('Turn off filters');
  expect(await screen.findByText('3 matches in 1 transcript')).toBeOnTheScreen();
});

test('counts the checked hits', async () => {
  await searchNotice();
  await pressControl('Select J. Doe 1:3', 'checkbox');
  expect(screen.getByText('3 matches · 2 selected')).toBeOnTheScreen();
});

async function codeTwoHits() {
  const device = await searchNotice();
  await pressControl('Select J. Doe 1:3', 'checkbox');
  await pressControl('Code all hits');
  await pressControl('Notice');
  await screen.findByText('2 designations added to Notice');
  return device;
}

test('codes the checked hits', async () => {
  const { listCitations } = await codeTwoHits();
  expect(await listCitations()).toEqual(['2:1', '3:4']);
});

test('removes the coded hits on Undo', async () => {
  const { listCitations } = await codeTwoHits();
  await pressControl('Undo');
  await waitFor(async () => expect(await listCitations()).toEqual([]));
});

test('widens hits to their question and answer', async () => {
  const { listCitations } = await searchNotice();
  await pressControl('Code all hits');
  await pressControl('Whole question and answer', 'switch');
  await pressControl('Notice');
  await screen.findByText('3 designations added to Notice');
  expect(await listCitations()).toEqual(['1:3–1:4', '1:25–2:2', '3:3–3:4']);
});

test('keeps the result when coding fails on a full disk', async () => {
  const { services, listCitations } = await searchNotice();
  await pressControl('Code all hits');
  services.isDiskFull = true;
  await pressControl('Notice');
  await screen.findByText(/out of storage space/);
  expect(await listCitations()).toEqual([]);
  expect(getListedHits()).toHaveLength(3);
});

test('says that a result is capped, and again before coding', async () => {
  await openSearchWithTranscript(buildPagesFromTexts(Array(5001).fill('A.  Yes.')));
  await enterQuery('yes');
  await screen.findByText(/^Only the first 5,000 matches are shown/);
  await pressControl('Code all hits');
  expect(await screen.findByText('There are more matches')).toBeOnTheScreen();
});

test('on a phone, the actions are hidden while the keyboard is open', async () => {
  await searchNotice();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }),
  );
  expect(screen.queryByText('Code all hits')).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByText('Code all hits')).toBeOnTheScreen();
});

test('explains a query that it cannot run', async () => {
  await openSearchWithTranscript();
  await enterQuery('notice /0 defect');
  expect(await screen.findByText(/The distance can be 1 to 100 words/)).toBeOnTheScreen();
});

test('leads from the word index into a whole-word search', async () => {
  await openSearchWithTranscript();
  await pressControl('Transcript', 'radio');
  await pressControl('Word index');
  await enterText('Filter words', 'notic');
  expect(await screen.findByText('1:3, 2:1')).toBeOnTheScreen();
  await pressControl('notice, on 2 lines');
  await screen.findByText('2 matches in 1 transcript');
  expect(getListedHits()).toEqual(['J. Doe 1:3', 'J. Doe 2:1']);
});

test('steps through the hits in the Reader, and wraps around', async () => {
  await searchNotice();
  await pressControl(/^J\. Doe 2:1:/);
  await screen.findByText('2 of 3');
  await pressControl('Next match');
  await screen.findByText('3 of 3');
  await pressControl('Next match');
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('keeps the checked hits on return from the Reader', async () => {
  await searchNotice();
  await pressControl('Select J. Doe 1:3', 'checkbox');
  await pressControl(/^J\. Doe 2:1:/);
  await screen.findByText('2 of 3');
  await pressControl('Back');
  expect(await screen.findByText('3 matches · 2 selected')).toBeOnTheScreen();
});

async function openAnswerHit() {
  await searchNotice();
  await pressControl('Answers only', 'checkbox');
  await screen.findByText('1 match in 1 transcript');
  await pressControl(/^J\. Doe 3:4:/);
}

test('keeps Answers only in the Reader', async () => {
  await openAnswerHit();
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('turns Answers only off in the Reader', async () => {
  await openAnswerHit();
  await screen.findByText('1 of 1');
  await pressControl('Answers only', 'checkbox');
  expect(await screen.findByText(/^\d of 3$/)).toBeOnTheScreen();
});

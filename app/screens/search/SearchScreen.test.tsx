import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import {
  addIssueCode,
  addTranscript,
  buildPages,
  buildPagesFromTexts,
  parseRange,
} from '../../../test/helpers/fixtures';
import {
  createDeviceWithCase,
  enterText,
  pressControl,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import {
  chooseScopeKind,
  chooseSpeaker,
  enterQuery,
  getListedHits,
  openSearch,
} from '../../../test/helpers/searchActions';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignations } from '@/data/repositories/designationRepository';
import { createMarkup } from '@/features/annotations/markupActions';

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
  return { services, data, caseId, transcript, listCitations };
}

async function searchNotice(options) {
  const device = await openSearchWithTranscript(PAGES, options);
  await enterQuery('notice');
  await screen.findByText('3 matches in 1 transcript');
  return device;
}

test('announces the number of matches', async () => {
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
  await pressControl('Turn Off Filters');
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

test('asks before it codes a capped result', async () => {
  await openSearchWithTranscript(buildPagesFromTexts(Array(5001).fill('A.  Yes.')));
  await enterQuery('yes');
  await screen.findByText(/^Only the first 5,000 matches are shown/);
  await pressControl('Code all hits');
  expect(await screen.findByText('There are more matches')).toBeOnTheScreen();
});

async function searchWithKeyboard() {
  await searchNotice();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }),
  );
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

test('on a phone, the actions are hidden while the keyboard is open', async () => {
  await searchWithKeyboard();
  expect(screen.queryByText('Code all hits')).toBeNull();
});

test('on a phone, the actions return when the keyboard closes', async () => {
  await searchWithKeyboard();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByText('Code all hits')).toBeOnTheScreen();
});

test('shows the error of an invalid query', async () => {
  await openSearchWithTranscript();
  await enterQuery('notice /0 defect');
  expect(await screen.findByText(/The distance can be 1 to 100 words/)).toBeOnTheScreen();
});

test('Next match in the Reader wraps from the last hit to the first', async () => {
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
  await chooseSpeaker('Answers only');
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

async function searchAllWords() {
  const device = await openSearchWithTranscript();
  await enterQuery('defects sent acme');
  await screen.findByText('No matches in this scope. 1 passage has all the words.');
  return device;
}

test('suggests one of two words if no passage has both', async () => {
  await openSearchWithTranscript();
  await enterQuery('acme leak');
  await pressControl('leak · 1 match');
  expect(await screen.findByText('1 match in 1 transcript')).toBeOnTheScreen();
});

async function searchAllButOneWord() {
  await openSearchWithTranscript();
  await enterQuery('acme defect leak');
  await screen.findByText('No matches in this scope. 1 passage has all but one word.');
}

test('lists an unchecked passage under the word that it lacks', async () => {
  await searchAllButOneWord();
  expect(screen.getAllByText('Without “leak”')[0]).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Select J. Doe 1:25–2:2' })).not.toBeChecked();
});

test('shows every line that a passage cites', async () => {
  const textByPosition = {
    '1:3': 'Q.  Did Acme get a notice?',
    '1:4': 'MR. ROE:  Objection.',
    '1:5': 'It calls for a conclusion.',
    '1:6': 'A.  Never once.',
    '1:7': 'Q.  Why?',
  };
  await openSearchWithTranscript(buildPages({ textByPosition }));
  await enterQuery('notice acme');
  expect(
    await screen.findByRole('button', { name: /^J\. Doe 1:3–1:6: .*Never once\./ }),
  ).toBeOnTheScreen();
});

describe('a passage of over 20 lines', () => {
  beforeEach(async () => {
    const texts = [
      'Q.  Did Acme know?',
      'A.  We met',
      ...Array(20).fill('and talked'),
      'about the notice',
      ...Array(4).fill('and waited'),
      'until June.',
      'Q.  Why?',
    ];
    await openSearchWithTranscript(buildPagesFromTexts(texts));
    await enterQuery('notice acme');
  });

  test('marks each gap with its line count', async () => {
    expect(await screen.findByRole('button', { name: /^J\. Doe 1:1–2:3: Q/ })).toHaveTextContent(
      /We met••• 19 lines not shown22and talked.*24and waited••• 3 lines not shownPage 23until June/,
    );
  });

  test('names each gap in its accessibility label', async () => {
    const name = /We met \(19 lines not shown\) and talked .* \(3 lines not shown\) until June/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

test('offers the whole case above passages in a narrower scope', async () => {
  await searchAllButOneWord();
  await chooseScopeKind('Transcript');
  await pressControl('Search the Whole Case');
  expect(await screen.findByRole('button', { name: 'Scope: Whole case' })).toBeOnTheScreen();
});

test('offers to turn off filters above passages', async () => {
  await openSearchWithTranscript();
  await pressControl('Whole word', 'checkbox');
  await enterQuery('acme defect leak');
  await screen.findByText(/1 passage has all but one word/);
  await pressControl('Turn Off Filters');
  expect(screen.getByRole('checkbox', { name: 'Whole word' })).not.toBeChecked();
});

test('a passage that lacks one word opens in the Reader with the others marked', async () => {
  await searchAllButOneWord();
  await pressControl(/^J\. Doe 1:25–2:2:/);
  await screen.findByText('1 of 1');
  const markedWords = screen
    .getAllByTestId('current-search-hit')
    .map(({ children }) => children[0]);
  expect(markedWords).toEqual(['Acme', 'defect']);
});

test('a passage opens in the Reader with its matching words marked', async () => {
  await searchAllWords();
  await pressControl(/^J\. Doe 1:25–2:2:/);
  await screen.findByText('1 of 1');
  const markedWords = screen
    .getAllByTestId('current-search-hit')
    .map(({ children }) => children[0]);
  expect(markedWords).toEqual(['Acme', 'send', 'defect']);
});

test('offers no action on a passage that is not checked', async () => {
  await searchAllWords();
  expect(screen.getByRole('button', { name: 'Code all hits' })).toBeDisabled();
});

test('codes the whole of a checked passage', async () => {
  const { listCitations } = await searchAllWords();
  await pressControl('Select J. Doe 1:25–2:2', 'checkbox');
  await pressControl('Code all hits');
  await pressControl('Notice');
  await screen.findByText('1 designation added to Notice');
  expect(await listCitations()).toEqual(['1:25–2:2']);
});

test('shows the codes that are on a hit', async () => {
  await codeTwoHits();
  expect(await screen.findByRole('button', { name: /^J\. Doe 3:4:.* Notice$/ })).toBeOnTheScreen();
});

test('describes how a query with operators was parsed', async () => {
  await openSearchWithTranscript();
  await enterQuery('leak OR defect');
  await screen.findByText('2 matches in 1 transcript');
  expect(screen.getByText('Searching for “leak” or “defect”')).toBeOnTheScreen();
});

test('searches for the literal text on request', async () => {
  await openSearchWithTranscript(buildPagesFromTexts(['A.  A leak.', 'Q.  A leak or a drip?']));
  await enterQuery('leak OR a drip');
  await screen.findByText('2 matches in 1 transcript');
  await pressControl('Exact text');
  expect(await screen.findByText('1 match in 1 transcript')).toBeOnTheScreen();
});

test('opens a typed citation on Return', async () => {
  await openSearchWithTranscript();
  await enterQuery('Doe 3:4');
  await screen.findByText('J. Doe 3:4');
  fireEvent(screen.getByLabelText('Search testimony'), 'submitEditing');
  expect(await screen.findByTestId('line-text-3:4')).toBeOnTheScreen();
});

async function searchNote(text) {
  const { services, data, caseId } = await createDeviceWithCase();
  const { id: transcriptId } = await addTranscript(data, caseId, { pages: PAGES });
  for (const volume of [1, 2]) await addTranscript(data, caseId, { deponent: 'R. Roe', volume });
  await createMarkup(data, { transcriptId, kind: 'note', range: parseRange('1:3'), text });
  await openSearch(services);
  await enterQuery('impeach');
  await screen.findByText(/^Note at 1:3/);
}

test('a citation in a note opens its line', async () => {
  await searchNote('Impeach with 3:4');
  await pressControl('3:4', 'link');
  expect(await screen.findByTestId('line-text-3:4')).toBeOnTheScreen();
});

test('a citation in a note asks which volume is meant', async () => {
  await searchNote('Impeach with Roe 2:5');
  await pressControl('2:5', 'link');
  expect(await screen.findAllByText(/^R\. Roe · .* · Vol\. [12]$/)).toHaveLength(2);
});

async function reopenSearch() {
  await searchNotice();
  await chooseScopeKind('Witness');
  await pressControl('Back');
  await pressControl('Search this case');
  await screen.findByText('3 matches in 1 transcript');
}

test('keeps the last query and scope', async () => {
  await reopenSearch();
  expect(screen.getByRole('button', { name: 'Scope: J. Doe' })).toBeOnTheScreen();
});

test('offers recent searches', async () => {
  await reopenSearch();
  await pressControl('Clear');
  await pressControl('notice');
  expect(await screen.findByText('3 matches in 1 transcript')).toBeOnTheScreen();
});

async function filterWordIndex(filterText) {
  await openSearchWithTranscript();
  await chooseScopeKind('Transcript');
  await pressControl('Word index');
  await enterText('Filter words', filterText);
}

test('the word index lists the lines of a word', async () => {
  await filterWordIndex('notic');
  expect(await screen.findByText('1:3, 2:1')).toBeOnTheScreen();
});

test('a word of the index opens a whole-word search', async () => {
  await filterWordIndex('notic');
  await pressControl('notice, on 2 lines');
  await screen.findByText('2 matches in 1 transcript');
  expect(getListedHits()).toEqual(['J. Doe 1:3', 'J. Doe 2:1']);
});

test('the word index omits stop words', async () => {
  await filterWordIndex('yo');
  expect(await screen.findByText('Not in the index')).toBeOnTheScreen();
});

test('the word index lists stop words on request', async () => {
  await filterWordIndex('yo');
  await pressControl('Common words', 'checkbox');
  expect(await screen.findByRole('button', { name: /^you, on/ })).toBeOnTheScreen();
});

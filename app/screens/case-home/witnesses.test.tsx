import { screen } from '@testing-library/react-native';
import { addTranscript } from '../../../test/helpers/fixtures';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
} from '../../../test/helpers/renderApp';
import { addTrialDay, TRIAL_DAY_TEXTS } from '../../../test/helpers/trialDay';

async function openCaseWith(deponents, trialDayTexts) {
  const { services, data, caseId } = await createDeviceWithCase();
  for (const deponent of deponents) await addTranscript(data, caseId, { deponent });
  if (trialDayTexts) await addTrialDay(data, caseId, trialDayTexts);
  await openCase(services);
}

const findButton = (name) => screen.findByRole('button', { name });

test('two similar names are combined under the chosen one', async () => {
  await openCaseWith(['Nils Lindqvist', 'Nils E. Lindqvist']);
  await pressControl('Combine');
  await pressControl('Nils E. Lindqvist');
  expect(await findButton('Nils E. Lindqvist, 2 transcripts')).toBeOnTheScreen();
});

test('Keep apart removes the banner about similar names', async () => {
  await openCaseWith(['Nils Lindqvist', 'Nils E. Lindqvist']);
  await pressControl('Keep apart');
  await screen.findByText('Kept as two witnesses');
  expect(screen.queryByText(/may be one witness/)).toBeNull();
});

test('a witness is renamed', async () => {
  await openCaseWith(['J. Doe']);
  await pressControl('Actions for J. Doe');
  await pressControl('Edit name and citation name');
  await enterText('Name', 'Jordan Doe');
  await pressControl('Save');
  expect(await findButton('Jordan Doe, 1 transcript')).toBeOnTheScreen();
});

test('part of a witness’s testimony is separated', async () => {
  await openCaseWith(['Jordan Doe'], TRIAL_DAY_TEXTS);
  await pressControl('Actions for Jordan Doe');
  await pressControl('Separate into two witnesses…');
  await pressControl(/^Oct 6, 2026/, 'checkbox');
  await enterText('Name of the other witness', 'Jordan Doe, Sr.');
  await pressControl('Separate');
  expect(await findButton('Jordan Doe, Sr., 1 transcript')).toBeOnTheScreen();
});

test('the witness of an unnamed examination is listed once named', async () => {
  await openCaseWith([], TRIAL_DAY_TEXTS.slice(6, 11));
  await pressControl('Name the witness');
  await enterText('Witness', 'Sam Lee');
  await pressControl('Save');
  expect(await findButton('Sam Lee, 1 transcript')).toBeOnTheScreen();
});

test('the Reader’s Contents lists the examinations of a trial day', async () => {
  await openCaseWith([], TRIAL_DAY_TEXTS);
  await pressControl(/^Trial, day 2, Oct 6, 2026, 1:12–1:17/);
  await screen.findByTestId('reading-position');
  await pressControl('More actions');
  await pressControl('Contents');
  expect(await findButton('Jordan Doe · Cross by Ms. Okafor, 1:7–1:10')).toBeOnTheScreen();
});

test('a large case is filtered by witness', async () => {
  await openCaseWith([...'ABCDEFGHIJK'].map((letter) => `Pat ${letter}son`).concat('Zoë Young'));
  await enterText('Filter by witness, date or folder', 'zoe');
  expect(await findButton('By Deponent, 1 transcript')).toBeOnTheScreen();
});

test('a trial set is started from Trial Designations', async () => {
  await openCaseWith(['J. Doe']);
  await pressControl('Trial Designations');
  await pressControl('Start a Set');
  await enterText('Name', 'Our designations');
  await enterText(/^Party/, 'Smith');
  await pressControl('Create');
  expect(await screen.findByRole('heading', { name: 'Our designations' })).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { createDeviceWithCase, openCase, pressControl } from '../../../test/helpers/renderApp';
import { updateTranscriptDetails } from '@/features/transcripts/updateTranscriptDetails';

async function openIssue() {
  const { services, data, caseId } = await createDeviceWithCase();
  const doe = await addTranscript(data, caseId);
  const roe = await addTranscript(data, caseId, { deponent: 'Ann Roe', date: '2026-04-01' });
  await updateTranscriptDetails(data, roe.id, { ...roe, briefExhibit: 'B' });
  const { id } = await addIssueCode(data, caseId);
  await addDesignation(data, doe.id, id, '1:4');
  await addDesignation(data, roe.id, id, '3:1-3:2');
  await openCase(services);
  await pressControl(/^Issue Codes/i);
  await pressControl(/^Damages/);
  await screen.findByText('Nothing on day 3, hour 2.');
  return services;
}

test('a designated answer is shown with its question, and no other exchange', async () => {
  await openIssue();
  expect(await screen.findByText('What happened on day 1, hour 3?')).toBeOnTheScreen();
  expect(screen.queryByText(/day 1, hour [25]/)).toBeNull();
});

test('Copy All copies the quotations of the chosen witness', async () => {
  const services = await openIssue();
  await pressControl(/^Ann Roe/, 'radio');
  await pressControl('Copy All');
  await waitFor(() =>
    expect(services.clipboardText).toBe(
      'Q. What happened on day 3, hour 1?\nA. Nothing on day 3, hour 2.\n\nEx. B, Roe Dep. 3:1–2, Apr. 1, 2026',
    ),
  );
});

test('the form that is chosen after one copy is used for the next', async () => {
  const services = await openIssue();
  await pressControl('Copy 1:4');
  await pressControl('Change');
  await pressControl(/^Short citation/, 'radio');
  await screen.findByText('Copied only the citation: Doe Dep. 1:4');
  await pressControl('Copy All');
  await waitFor(() => expect(services.clipboardText).toBe('Doe Dep. 1:4; Ex. B at 3:1–2'));
});

test('Report opens the form with the code and the witness', async () => {
  await openIssue();
  await pressControl(/^Ann Roe/, 'radio');
  await pressControl('Report');
  expect(await screen.findByRole('radio', { name: 'Witness', checked: true })).toBeOnTheScreen();
  expect(screen.getByText('Damages')).toBeOnTheScreen();
});

test('Incomplete lists an answer without its question, and Extend completes it', async () => {
  await openIssue();
  await pressControl(/^Incomplete/, 'checkbox');
  await pressControl('Extend to 1:3–1:4');
  expect(await screen.findByText(/^No designation starts or ends inside/)).toBeOnTheScreen();
});

test('a code that two transcripts use says at once why it cannot be limited to one', async () => {
  await openIssue();
  await pressControl('More actions');
  await pressControl('Edit');
  await pressControl('One transcript', 'radio');
  expect(await screen.findByText(/has designations in 2 transcripts/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Whole case', checked: true })).toBeOnTheScreen();
});

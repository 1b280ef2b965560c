import { screen } from '@testing-library/react-native';
import { addIssueCode, addTranscript } from '../helpers/fixtures';
import {
  createDeviceWithTranscript,
  openReader,
  openTranscript,
  tapLines,
} from '../helpers/readerActions';
import { enterText, pressControl } from '../helpers/renderApp';

test('a case-wide code created in one transcript is in the picker of another', async () => {
  const { services, data, caseId, transcript } = await createDeviceWithTranscript();
  await addTranscript(data, caseId, { deponent: 'N. Lindqvist' });
  await addIssueCode(data, caseId, { name: 'Only Doe', transcriptId: transcript.id });
  await openReader(services);

  await tapLines('1:3', '1:4');
  await pressControl('Designate');
  await pressControl('New Issue Code');
  await enterText('Name', 'Notice');
  await pressControl('Create');
  await screen.findByRole('button', { name: /^Page 1, line 3: .* Marked: Notice$/ });

  await pressControl('Back');
  await openTranscript('N. Lindqvist');
  await tapLines('1:1');
  await pressControl('Designate');

  expect(await screen.findByRole('button', { name: 'Notice' })).toBeOnTheScreen();
  expect(screen.queryByText('Only Doe')).toBeNull();
});

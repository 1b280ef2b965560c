import { screen } from '@testing-library/react-native';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { pickTranscripts } from '../helpers/importActions';
import { PDF_CONTENT } from '../helpers/importFiles';
import { createDeviceWithCase, pressControl } from '../helpers/renderApp';

test('a PDF transcript is rejected with the TXT-required message, and nothing is added', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  await pickTranscripts(services, [{ name: 'doe.pdf', content: PDF_CONTENT }]);

  expect(
    await screen.findByText(
      'Not a court-reporter transcript (TXT with page/line numbers required)',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'By Deponent, 0 transcripts' }),
  ).toBeOnTheScreen();
  expect(await listTranscripts(data.database, caseId)).toEqual([]);
  expect(await data.files.fileSystem.listFileNames(data.files.getUri(''))).toEqual([]);
});

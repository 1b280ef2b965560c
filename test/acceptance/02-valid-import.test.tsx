import { screen, within } from '@testing-library/react-native';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { pickTranscripts } from '../helpers/importActions';
import { buildDepositionText } from '../helpers/importFiles';
import { createDeviceWithCase, enterText, pressControl } from '../helpers/renderApp';

test('a 40-page transcript appears under By Deponent, its deponent and its date', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  const content = buildDepositionText({ pageCount: 40 });
  await pickTranscripts(services, [{ name: 'doe.txt', content }]);

  expect(await screen.findByLabelText('Deponent')).toHaveDisplayValue('Jordan Doe');
  expect(screen.getByRole('button', { name: 'Date: Mar 3, 2026' })).toBeOnTheScreen();
  await enterText('Deponent', 'J. Doe');
  await pressControl('Import Transcript');

  for (const groupName of ['By Deponent', 'J. Doe']) {
    expect(
      await screen.findByRole('button', { name: `${groupName}, 1 transcript` }),
    ).toBeOnTheScreen();
  }
  const row = screen.getByRole('button', { name: /^Deposition of J\. Doe/ });
  expect(within(row).getByText('Mar 3, 2026')).toBeOnTheScreen();
  expect(within(row).getByText('40 pages')).toBeOnTheScreen();
  expect(await listTranscripts(data.database, caseId)).toMatchObject([
    { deponent: 'J. Doe', date: '2026-03-03', pageCount: 40, lineCount: 1000 },
  ]);
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { connectCloudAccount } from '@/features/storage/connectionActions';
import { buildDepositionText } from '../helpers/importFiles';
import { createDeviceWithCase, openCase, pressControl, pressText } from '../helpers/renderApp';

const REMOTE_SOURCES = [/Dropbox/, /Google Drive/, /OneDrive/, /WebDAV server/];

test('offline, the remote sources are unavailable and device files still import', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  await connectCloudAccount({ data, storage: services.storage }, 'dropbox');
  services.storage.setOnline(false);
  await openCase(services);

  await pressControl('Import Transcript');

  expect(await screen.findAllByText('Unavailable offline')).toHaveLength(REMOTE_SOURCES.length);
  for (const name of REMOTE_SOURCES) {
    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).toBeNull();
  }

  act(() => services.storage.setOnline(true));
  for (const name of REMOTE_SOURCES) expect(screen.getByRole('button', { name })).toBeEnabled();
  act(() => services.storage.setOnline(false));

  services.queuePickedFiles({ name: 'Doe.txt', content: buildDepositionText() });
  await pressText('This device');
  await pressControl('Import Transcript');

  await waitFor(async () =>
    expect(await listTranscripts(data.database, caseId)).toMatchObject([
      { sourceFileName: 'Doe.txt' },
    ]),
  );
});

import { render, screen } from '@testing-library/react-native';
import { addTranscript } from '../../test/helpers/fixtures';
import { createDeviceWithCase, pressControl } from '../../test/helpers/renderApp';
import { App } from '@/App';
import { listOutdatedTranscripts } from '@/data/repositories/transcriptTextRepository';

async function createOutdatedDevice() {
  const { services, data, caseId } = await createDeviceWithCase();
  await addTranscript(data, caseId);
  await data.database.write((transaction) =>
    transaction.run('UPDATE transcripts SET analysis_version = 0'),
  );
  return { services, data };
}

test('upgrades stored transcripts before it shows the cases', async () => {
  const { services, data } = await createOutdatedDevice();
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Cases' });
  expect(await listOutdatedTranscripts(data.database)).toEqual([]);
});

test('resumes on Retry an upgrade that a full disk stopped', async () => {
  const { services, data } = await createOutdatedDevice();
  services.isDiskFull = true;
  render(<App services={services} />);
  await screen.findByText(/out of storage space/);
  services.isDiskFull = false;
  await pressControl('Retry');
  await screen.findByRole('heading', { name: 'Cases' });
  expect(await listOutdatedTranscripts(data.database)).toEqual([]);
});

import { screen, waitFor } from '@testing-library/react-native';
import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import {
  createDeviceWithCase,
  openCase,
  PHONE_SIZE,
  pressControl,
  pressText,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { readText } from '../../../test/helpers/reportFiles';
import { listTemporaryFiles } from '../../../test/helpers/testData';
import { listReports } from '@/data/repositories/reportRepository';

async function openReports(size = PHONE_SIZE) {
  const device = await createDeviceWithCase();
  const { services, data, caseId } = device;
  const transcript = await addTranscript(data, caseId);
  const issueCode = await addIssueCode(data, caseId);
  await addIssueCode(data, caseId, { name: 'Bias' });
  await addDesignation(data, transcript.id, issueCode.id, '1:3-1:4', { note: 'Key admission' });
  await services.keyValueStore.setItem('settings', JSON.stringify({ defaultReportFormat: 'txt' }));
  await openCase(services, { size });
  await pressControl(/^Reports/);
  return device;
}

test('a report in the default format is previewed, saved, reopened, shared and deleted', async () => {
  const { services, data, caseId } = await openReports();
  await pressControl('Generate');
  expect(await screen.findByText(/Note: Key admission/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
  await pressControl('Back');
  await waitFor(() => expect(listTemporaryFiles(data)).toEqual([]));

  await pressControl('Saved (1)', 'radio');
  await pressText('Summary Report');
  await pressControl('Share');
  await waitFor(() => expect(services.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]));
  expect(readText(services.sharedFiles[0].bytes)).toContain('1:3–1:4');

  await pressControl('Back');
  await pressControl('Actions for Summary Report');
  await pressText('Delete report');
  await pressControl('Delete');
  expect(await screen.findByText('No saved reports')).toBeOnTheScreen();
  expect(await listReports(data.database, caseId)).toEqual([]);
});

test('a filter that matches nothing shows Nothing to report and disables export', async () => {
  await openReports();
  await pressControl('Issue codes: All issue codes');
  await pressControl('Bias', 'checkbox');
  await pressControl('Done');
  await pressControl('Generate');
  expect(await screen.findByText('Nothing to report')).toBeOnTheScreen();
  for (const name of ['Save', 'Share', 'Print']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('on a tablet, changing an option removes the preview and its file', async () => {
  const { data } = await openReports(TABLET_SIZE);
  await pressControl('Generate');
  expect(await screen.findByText(/Note: Key admission/)).toBeOnTheScreen();
  await pressControl('Notes', 'switch');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await waitFor(() => expect(listTemporaryFiles(data)).toEqual([]));

  await pressControl('Generate');
  expect(await screen.findByText(/^1:3–1:4/)).toBeOnTheScreen();
  expect(screen.queryByText(/Key admission/)).toBeNull();
});

test('notes are off for an annotated transcript although they are on for a Summary', async () => {
  await openReports();
  expect(await screen.findByRole('switch', { name: 'Notes' })).toBeChecked();
  await pressControl('Annotated', 'radio');
  expect(screen.getByRole('switch', { name: 'Notes' })).not.toBeChecked();
});

test('a failed save shows the error and can be repeated', async () => {
  const { services } = await openReports();
  await pressControl('Generate');
  services.isDiskFull = true;
  await pressControl('Save');
  expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
  services.isDiskFull = false;
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('after the renderer fails, Retry gives a PDF that prints', async () => {
  const { services } = await openReports(TABLET_SIZE);
  jest.spyOn(services.printer, 'printToFile').mockRejectedValueOnce(new Error('Renderer died'));
  await pressControl('PDF', 'radio');
  await pressControl('Generate');
  await pressControl('Retry');
  await screen.findByTestId('pdf-viewer', {}, { timeout: 45_000 });
  await pressControl('Print');
  await waitFor(() =>
    expect(services.printer.printedUris).toEqual([
      expect.stringMatching(/Summary%20Report.*\.pdf$/),
    ]),
  );
});

test.each([
  ['phone', PHONE_SIZE],
  ['tablet', TABLET_SIZE],
])('on a %s, Cancel returns to the form', async (_, size) => {
  const { services } = await openReports(size);
  services.printer.printToFile = () => new Promise(() => {});
  await pressControl('PDF', 'radio');
  await pressControl('Generate');
  await pressControl('Cancel');
  await waitFor(() => expect(screen.queryByText('Generating report…')).toBeNull());
  expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  expect(screen.queryByText(/didn’t work/)).toBeNull();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseLastOption, getPickerField } from '../../../test/helpers/chooseOption';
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

async function openReports(size = PHONE_SIZE, otherDeponents = []) {
  const device = await createDeviceWithCase();
  const { services, data, caseId } = device;
  const transcript = await addTranscript(data, caseId);
  for (const deponent of otherDeponents) await addTranscript(data, caseId, { deponent });
  const issueCode = await addIssueCode(data, caseId);
  await addIssueCode(data, caseId, { name: 'Bias' });
  await addDesignation(data, transcript.id, issueCode.id, '1:3-1:4', { note: 'Key admission' });
  await services.keyValueStore.setItem('settings', JSON.stringify({ defaultReportFormat: 'txt' }));
  await openCase(services, { size });
  await pressControl(/^Reports/);
  return device;
}

async function openSavedList() {
  const device = await openReports();
  await pressControl('Generate');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Saved' });
  await pressControl('Back');
  await pressControl('Saved (1)', 'radio');
  return device;
}

async function renameSavedReport(title) {
  await pressControl('Actions for Summary Report (with notes)');
  await pressText('Rename');
  await fireEvent.changeText(await screen.findByLabelText('Report name'), title);
  await pressControl('Save');
}

test('a report is previewed in the default format, with its notes', async () => {
  await openReports();
  await pressControl('Generate');
  expect(await screen.findByText(/Note: Key admission/)).toBeOnTheScreen();
});

test('Save is disabled once the report is saved', async () => {
  await openReports();
  await pressControl('Generate');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('leaving the preview deletes its temporary file', async () => {
  const { data } = await openSavedList();
  await waitFor(() => expect(listTemporaryFiles(data)).toEqual([]));
});

test('a saved report is reopened and shared', async () => {
  const { services } = await openSavedList();
  await pressText('Summary Report (with notes)');
  await pressControl('Share');
  await waitFor(() => expect(services.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]));
  expect(readText(services.sharedFiles[0].bytes)).toContain('1:3–1:4');
});

test('a renamed report keeps its work product suffix', async () => {
  await openSavedList();
  await renameSavedReport('Notice');
  expect(await screen.findByText('Notice (with notes)')).toBeOnTheScreen();
});

test('on a tablet, the preview shares a renamed report under its new name', async () => {
  const { services } = await openReports(TABLET_SIZE);
  await pressControl('Generate');
  await pressControl('Save');
  await pressControl('Saved (1)', 'radio');
  await screen.findByRole('button', { name: 'Saved' });
  await renameSavedReport('Notice');
  await screen.findByText('Notice (with notes)');
  await pressControl('Share');
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  expect(services.sharedFiles[0].name).toMatch(/Notice/);
});

test('on a tablet, a generated report is kept while the Saved panel is shown', async () => {
  const { data } = await openReports(TABLET_SIZE);
  await pressControl('Generate');
  await screen.findByText(/Note: Key admission/);
  const fileNames = listTemporaryFiles(data);
  await pressControl('Saved', 'radio');
  await screen.findByText('No saved reports');
  await pressControl('New', 'radio');
  expect(screen.getByText(/Note: Key admission/)).toBeOnTheScreen();
  expect(listTemporaryFiles(data)).toEqual(fileNames);
});

test('the chosen witness is remembered after Case', async () => {
  await openReports(PHONE_SIZE, ['Z. Zell']);
  await pressControl('Witness', 'radio');
  await chooseLastOption('Witness');
  await pressControl('Case', 'radio');
  await pressControl('Witness', 'radio');
  expect(getPickerField('Witness', 'Z. Zell')).toBeTruthy();
});

test('a saved report is deleted', async () => {
  const { data, caseId } = await openSavedList();
  await pressControl('Actions for Summary Report (with notes)');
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

describe('on a tablet, switching notes off after Generate', () => {
  async function switchNotesOff() {
    const device = await openReports(TABLET_SIZE);
    await pressControl('Generate');
    await screen.findByText(/Note: Key admission/);
    await pressControl('Notes and flags', 'switch');
    return device;
  }

  test('removes the preview and its file', async () => {
    const { data } = await switchNotesOff();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    await waitFor(() => expect(listTemporaryFiles(data)).toEqual([]));
  });

  test('leaves the notes out of the next report', async () => {
    await switchNotesOff();
    await pressControl('Generate');
    expect(await screen.findByText(/^1:3–1:4/)).toBeOnTheScreen();
    expect(screen.queryByText(/Key admission/)).toBeNull();
  });
});

test('a Summary starts for the team, with notes and flags', async () => {
  await openReports();
  expect(await screen.findByRole('radio', { name: 'Our team' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Notes and flags' })).toBeChecked();
});

test('an annotated transcript starts for an expert, without notes and flags', async () => {
  await openReports();
  await pressControl('Annotated', 'radio');
  expect(screen.getByRole('radio', { name: 'An expert' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Notes and flags' })).not.toBeChecked();
});

async function saveOnFullDisk() {
  const { services } = await openReports();
  await pressControl('Generate');
  services.isDiskFull = true;
  await pressControl('Save');
  return services;
}

test('a failed save shows the error', async () => {
  await saveOnFullDisk();
  expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
});

test('a failed save can be retried', async () => {
  const services = await saveOnFullDisk();
  await screen.findByText(/out of storage space/);
  services.isDiskFull = false;
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('after the renderer fails, Retry gives a PDF that prints', async () => {
  const { services } = await openReports(TABLET_SIZE);
  jest.spyOn(services.printer, 'printToFile').mockRejectedValueOnce(new Error('Renderer crashed'));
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

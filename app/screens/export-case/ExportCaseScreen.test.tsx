import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { addCompleteCase } from '../../../test/helpers/casePackages';
import { chooseLastOption, getPickerField } from '../../../test/helpers/chooseOption';
import { addTranscript, buildPages } from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { addOutline } from '../../../test/helpers/outlineFixtures';
import { createTestDevice, openCase, pressControl } from '../../../test/helpers/renderApp';

async function openExportScreen(prepareCase = async () => undefined) {
  const { services, data } = await createTestDevice();
  const { caseId } = await addCompleteCase(data);
  await prepareCase(data, caseId);
  await services.keyValueStore.setItem('settings', JSON.stringify({ authorName: 'Mara Reyes' }));
  await openCase(services);
  await pressControl(/^Export/);
  await screen.findByText('In the package');
  return services;
}

/** Presses the main button and returns the case.json of the file that is shared. */
async function shareManifest(services, buttonName = 'Export and Share') {
  const expectedCount = services.sharedFiles.length + 1;
  await pressControl(buttonName);
  await waitFor(() => expect(services.sharedFiles).toHaveLength(expectedCount));
  await screen.findByRole('button', { name: 'Share Again', busy: false });
  const zip = await JSZip.loadAsync(services.sharedFiles.at(-1).bytes);
  return zip.file('case.json').async('string');
}

test('export is disabled until the user chooses an audience', async () => {
  await openExportScreen();
  expect(screen.getByRole('radio', { name: /^Everything/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /^Without my notes/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Export and Share' })).toBeDisabled();
});

test('Everything shares the notes, and then releases the wake lock', async () => {
  const services = await openExportScreen();
  await pressControl(/^Everything/, 'radio');
  expect(await shareManifest(services)).toContain('PRIVATE');
  expect(screen.getByLabelText('Notes: 3')).toBeOnTheScreen();
  expect(services.isScreenAwake).toBe(false);
});

test('Share Again shares the same package', async () => {
  const services = await openExportScreen();
  await pressControl(/^Everything/, 'radio');
  const firstManifest = await shareManifest(services);
  expect(await shareManifest(services, 'Share Again')).toBe(firstManifest);
});

test('a package with notes is not shared again after the audience changes', async () => {
  const services = await openExportScreen();
  await pressControl(/^Everything/, 'radio');
  await shareManifest(services);
  await pressControl(/^Without my notes/, 'radio');
  expect(await shareManifest(services)).not.toContain('PRIVATE');
  expect(screen.getByLabelText('Notes: Left out')).toBeOnTheScreen();
});

test('the chosen transcript is remembered after Whole case', async () => {
  await openExportScreen();
  await pressControl('One transcript', 'radio');
  const label = await chooseLastOption('Transcript');
  await pressControl('Whole case', 'radio');
  await pressControl('One transcript', 'radio');
  expect(getPickerField('Transcript', label)).toBeTruthy();
});

test('one transcript is exported alone', async () => {
  const services = await openExportScreen();
  await pressControl('One transcript', 'radio');
  await pressControl(/^Everything/, 'radio');
  expect(screen.getByLabelText('Transcripts: 1')).toBeOnTheScreen();
  expect(await shareManifest(services)).not.toContain('Lindqvist');
});

test('an unchecked code is left out of an expert’s package with its designations', async () => {
  const services = await openExportScreen();
  await pressControl(/^Without my notes/, 'radio');
  await pressControl(/^Notice/, 'checkbox');
  const { issueCodes, designations } = JSON.parse(await shareManifest(services));
  expect(issueCodes.map(({ name }) => name)).toEqual(['Lindqvist bias', 'Lindqvist follow-up']);
  expect(designations).toHaveLength(1);
});

test('one transcript can include the case-wide exhibits that it mentions', async () => {
  const services = await openExportScreen(async (data, caseId) => {
    const pages = buildPages({ textByPosition: { '1:1': 'Q.  Look at Exhibit 30.' } });
    await addTranscript(data, caseId, { deponent: 'A. Abel', date: '2025-01-01', pages });
    await addExhibit(data, caseId, 'Exhibit 30');
  });
  await pressControl('One transcript', 'radio');
  await pressControl(/^Without my notes/, 'radio');
  await pressControl('Case-wide exhibits that it mentions', 'switch');
  expect(JSON.parse(await shareManifest(services)).exhibits).toMatchObject([
    { label: 'Exhibit 30' },
  ]);
});

async function addOversizedExhibit(data, caseId) {
  const { filePath } = await addExhibit(data, caseId, 'Drawings');
  truncateSync(fileURLToPath(data.files.getUri(filePath)), 450_000_000);
}

test('a package over the size limit is disabled, with its size', async () => {
  await openExportScreen(addOversizedExhibit);
  await pressControl(/^Everything/, 'radio');
  expect(screen.getByText(/about 450 MB, and the limit is 400 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export and Share' })).toBeDisabled();
});

test('a package over the size limit exports once the exhibit is unchecked', async () => {
  const services = await openExportScreen(addOversizedExhibit);
  await pressControl(/^Everything/, 'radio');
  await pressControl(/^Exhibits: 4 of 4/);
  await pressControl(/^Drawings/, 'checkbox');
  await pressControl('Done');

  const { exhibits } = JSON.parse(await shareManifest(services));
  expect(exhibits.map(({ label }) => label)).not.toContain('Drawings');
  expect(exhibits).toHaveLength(3);
});

test('leaving out a cited exhibit says that its citation is left out', async () => {
  await openExportScreen(async (data, caseId) => {
    const { id: exhibitId } = await addExhibit(data, caseId, 'Drawings');
    await addOutline(data, caseId, [{ text: 'Approved', targets: [{ exhibitId }] }]);
  });
  await pressControl(/^Everything/, 'radio');
  await pressControl(/^Exhibits: 4 of 4/);
  await pressControl(/^Drawings/, 'checkbox');
  await pressControl('Done');
  expect(screen.getByText(/^1 citation in your outlines is left out/)).toBeOnTheScreen();
});

test('a full disk is shown, and nothing is shared', async () => {
  const services = await openExportScreen();
  jest.spyOn(services.fileSystem, 'openWriter').mockRejectedValue(new Error('ENOSPC'));
  await pressControl(/^Everything/, 'radio');
  await pressControl('Export and Share');
  expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

test('the annotated PDF opens for an expert, with the checked codes', async () => {
  await openExportScreen();
  await pressControl(/^Without my notes/, 'radio');
  await pressControl(/^Lindqvist bias/, 'checkbox');
  await pressControl(/^Lindqvist follow-up/, 'checkbox');
  await pressControl(/^Annotated PDF/);
  expect(await screen.findByRole('radio', { name: /^Annotated/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'An expert' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Issue codes: Notice' })).toBeOnTheScreen();
});

test('the annotated PDF is disabled while no code is checked', async () => {
  await openExportScreen();
  await pressControl(/^Without my notes/, 'radio');
  for (const name of [/^Notice/, /^Lindqvist bias/, /^Lindqvist follow-up/]) {
    await pressControl(name, 'checkbox');
  }
  expect(screen.getByRole('button', { name: /^Annotated PDF/ })).toBeDisabled();
});

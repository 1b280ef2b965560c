import { screen, waitFor, within } from '@testing-library/react-native';
import JSZip from 'jszip';
import { addErratum, addRestriction, addTranscript } from '../../../test/helpers/fixtures';
import {
  createDeviceWithTranscript,
  openReader,
  tapLines,
} from '../../../test/helpers/readerActions';
import {
  enterText,
  openCase,
  pressControl,
  pressElement,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { readPdfPages } from '../../../test/helpers/reportFiles';
import { listErrata } from '@/data/repositories/erratumRepository';

async function chooseSelectionAction(citation, label) {
  await tapLines(citation);
  await pressControl('More');
  await pressControl(label);
}

/** Opens the slide of 1:1–1:2, whose second line is restricted, and presses Share. */
async function shareRestrictedSlide() {
  const { services, data, transcript } = await createDeviceWithTranscript();
  await addRestriction(data, transcript.id, '1:2');
  await openReader(services);
  await tapLines('1:1', '1:2');
  await pressControl('More');
  await pressControl('Slide');
  await pressControl('Share');
  await screen.findByText('Include restricted testimony?');
  return services;
}

test('a selection is restricted, and the page band shows its level', async () => {
  const { services } = await createDeviceWithTranscript();
  await openReader(services);
  await chooseSelectionAction('1:2', 'Mark as Confidential');
  await pressControl('Attorneys’ Eyes Only', 'radio');
  await pressControl('Mark');
  const band = within(screen.getByTestId('pinned-page-band'));
  expect(await band.findByText('Attorneys’ Eyes Only')).toBeOnTheScreen();
});

test('an erratum is recorded from a selection and listed', async () => {
  const { services } = await createDeviceWithTranscript();
  await openReader(services, TABLET_SIZE);
  await chooseSelectionAction('1:2', 'Record erratum');
  await enterText('Original words', 'nothing');
  await enterText('Corrected words', 'A leak');
  await enterText('Reason', 'misspoke');
  await pressControl('Save');
  await pressControl('Errata', 'radio');
  expect(await screen.findByText('Nothing → A leak')).toBeOnTheScreen();
});

async function deleteErratumInPopover() {
  const { services, data, transcript } = await createDeviceWithTranscript();
  const erratum = await addErratum(data, transcript.id, '1:2', 'Nothing', 'A leak');
  await openReader(services);
  await tapLines('1:2');
  await pressControl('Delete');
  await screen.findByText('Erratum deleted');
  return { data, transcript, erratum };
}

test('an erratum is deleted in its line’s popover', async () => {
  const { data, transcript } = await deleteErratumInPopover();
  expect(await listErrata(data.database, transcript.id)).toEqual([]);
});

test('Undo restores a deleted erratum', async () => {
  const { data, transcript, erratum } = await deleteErratumInPopover();
  await pressControl('Undo');
  await waitFor(async () =>
    expect(await listErrata(data.database, transcript.id)).toEqual([erratum]),
  );
});

test('a slide with restricted testimony is not shared if the user cancels', async () => {
  const services = await shareRestrictedSlide();
  expect(
    screen.getByText(/^This file has 1 line of Confidential testimony. Send/),
  ).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(services.sharedFiles).toEqual([]);
});

test('a redacted slide is shared without the restricted words', async () => {
  const services = await shareRestrictedSlide();
  await pressElement(screen.getAllByRole('button', { name: 'Redact' }).at(-1));
  await screen.findByText(/^Restricted testimony is removed/);
  await pressControl('Share');
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = services.sharedFiles;
  expect(name).toContain('(redacted)');
  expect(readPdfPages(bytes)[0]).toMatch(/hour 1\? \[Redacted\]/);
  expect(readPdfPages(bytes)[0]).not.toContain('Nothing');
});

test('a package for an expert leaves out a restricted transcript on request', async () => {
  const { services, data, caseId, transcript } = await createDeviceWithTranscript();
  await addTranscript(data, caseId, { deponent: 'R. Roe' });
  await addRestriction(data, transcript.id, '1:2-1:4');
  await services.keyValueStore.setItem('settings', JSON.stringify({ authorName: 'Mara Reyes' }));
  await openCase(services);
  await pressControl(/^Export/);
  await pressControl(/^Without my notes/, 'radio');
  await pressControl('Export and Share');
  await screen.findByText(/3 lines, Confidential$/);
  await pressControl('Leave Out This Transcript');
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  expect(await screen.findByText(/1 restricted transcript left out$/)).toBeOnTheScreen();
  const zip = await JSZip.loadAsync(services.sharedFiles[0].bytes);
  expect(
    Object.keys(zip.files).join() + (await zip.file('case.json').async('string')),
  ).not.toContain('Doe');
});

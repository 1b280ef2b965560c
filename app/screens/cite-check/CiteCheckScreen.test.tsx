import { screen, waitFor } from '@testing-library/react-native';
import { addIssueCode, buildPages } from '../../../test/helpers/fixtures';
import { createDeviceWithTranscript } from '../../../test/helpers/readerActions';
import {
  enterText,
  openCase,
  pressControl,
  pressText,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignations } from '@/data/repositories/designationRepository';

let device;

async function checkBrief(text) {
  const pages = buildPages({ textByPosition: { '1:2': 'A.  I did not read the report.' } });
  device = await createDeviceWithTranscript(pages);
  await addIssueCode(device.data, device.caseId, { name: 'Motion' });
  await openCase(device.services, { size: TABLET_SIZE });
  await pressText('Cite Check');
  await enterText('Brief', text);
  await pressControl('Check');
}

test('a dropped word is reported and marked', async () => {
  await checkBrief('He said “I did read the report.” Doe Dep. 1:2.');
  expect(await screen.findByText('Quotation differs')).toBeOnTheScreen();
  expect(screen.getByText('not')).toBeOnTheScreen();
});

test('one choice resolves every citation of an unknown name', async () => {
  await checkBrief('He knew. Roe Dep. 1:2. He waited. Id. at 2:2.');
  await pressControl('Choose Transcript');
  await pressControl(/^J\. Doe · /);
  expect(await screen.findByText('Nothing to correct')).toBeOnTheScreen();
});

test('Code All designates each cited range once', async () => {
  await checkBrief('He knew. Doe Dep. 1:2, 2:1-4. He waited. Doe Dep. 1:2.');
  await pressControl('Code All');
  await pressText('Motion');
  await waitFor(async () => {
    const designations = await listDesignations(device.data.database, device.transcript.id);
    expect(designations.map(({ range }) => formatCitation(range))).toEqual(['1:2', '2:1–2:4']);
  });
});

test('text without a citation says what one looks like', async () => {
  await checkBrief('He knew.');
  expect(await screen.findByText(/^No citation to testimony was found/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildPages } from '../helpers/fixtures';
import { addExhibit } from '../helpers/importFiles';
import {
  createDeviceWithTranscript,
  expectReadingPosition,
  findLine,
  goToLine,
  openReader,
  scrollToLine,
} from '../helpers/readerActions';
import { PHONE_SIZE, pressControl, TABLET_SIZE } from '../helpers/renderApp';

async function openReaderAt22Line10(size) {
  const textByPosition = { '22:13': 'Q.  Please look at Exhibit 7.', '35:3': 'Q.  Back to Ex. 7.' };
  const { services, data, caseId } = await createDeviceWithTranscript(
    buildPages({ pageCount: 40, textByPosition }),
  );
  await addExhibit(data, caseId, 'Exhibit 7');
  await openReader(services, size);
  await goToLine('22:1');
  await scrollToLine('22:10');
}

test('reading at 22:10 on a phone, opening and closing an exhibit leaves the reader at 22:10', async () => {
  await openReaderAt22Line10(PHONE_SIZE);

  await pressControl('Exhibits');
  await pressControl(/^Exhibit 7, PDF/);
  await screen.findByRole('heading', { name: 'Exhibit 7' });
  await pressControl('Close exhibits');

  await expectReadingPosition('22:10');
  expect(await findLine('22:10')).toBeOnTheScreen();
});

test('on a tablet, closing the exhibit returns to 22:10 after stepping through its mentions', async () => {
  await openReaderAt22Line10(TABLET_SIZE);

  await pressControl('Exhibit 7', 'link');
  await screen.findByRole('heading', { name: 'Exhibit 7' });
  await expectReadingPosition('22:10');
  await pressControl('Next mention');
  await findLine('35:3');
  await pressControl('Close exhibits');

  await expectReadingPosition('22:10');
  expect(await findLine('22:10')).toBeOnTheScreen();
});

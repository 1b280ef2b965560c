import { screen } from '@testing-library/react-native';
import { listCases } from '@/data/repositories/caseRepository';
import { addCompleteCase, readComparableCase } from '../helpers/casePackages';
import {
  createTestDevice,
  enterText,
  openCase,
  pressControl,
  pressText,
  renderApp,
} from '../helpers/renderApp';

test('a case that is exported and imported on a second device matches', async () => {
  const [sender, recipient] = [await createTestDevice(), await createTestDevice()];
  const { caseId } = await addCompleteCase(sender.data);
  await openCase(sender.services);
  await pressControl(/^Export/);
  await pressControl(/^Everything/, 'radio');
  await pressControl('Export and Share');
  await enterText('First and last name', 'Mara Reyes');
  await pressControl('Continue');
  await screen.findByRole('button', { name: 'Share Again', busy: false });
  const [{ name, bytes }] = sender.services.sharedFiles;
  screen.unmount();

  recipient.services.queuePickedFiles({ name, content: bytes });
  await renderApp(recipient.services);
  await pressText('Import a case package');
  await pressControl('Import Case');
  await screen.findByRole('button', { name: 'By Deponent, 2 transcripts' });

  const [importedCase] = await listCases(recipient.data.database);
  expect(importedCase.name).toBe('Smith v. Acme');
  expect(await readComparableCase(recipient.data, importedCase.id)).toEqual(
    await readComparableCase(sender.data, caseId),
  );
});

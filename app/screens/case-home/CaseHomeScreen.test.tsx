import { fireEvent, screen } from '@testing-library/react-native';
import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { mockHardwareBack } from '../../../test/helpers/hardwareBack';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  pressControl,
  TABLET_SIZE,
} from '../../../test/helpers/renderApp';
import { FileStore } from '@/data/files/FileStore';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { createFolder } from '@/features/folders/folderActions';

async function createCodedCase() {
  const { services, data, caseId } = await createDeviceWithCase();
  const transcript = await addTranscript(data, caseId);
  const damages = await addIssueCode(data, caseId);
  const notice = await addIssueCode(data, caseId, { name: 'Notice', color: '#F76B15' });
  await addDesignation(data, transcript.id, damages.id, '1:3-1:4', { note: 'Key admission' });
  return { services, data, caseId, transcript, notice };
}

describe('transcripts', () => {
  test('a row shows the deponent, date, page count and designation count', async () => {
    await openCase((await createCodedCase()).services);
    for (const text of ['J. Doe', 'Mar 3, 2026', '3 pages', '1 designation']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('only transcripts with the same deponent, date and volume show their file names', async () => {
    const { services, data, caseId } = await createDeviceWithCase();
    await addTranscript(data, caseId, { sourceFileName: 'morning.txt' });
    await addTranscript(data, caseId, { sourceFileName: 'afternoon.txt' });
    await addTranscript(data, caseId, { sourceFileName: 'volume-2.txt', volume: 2 });
    await openCase(services);
    expect(await screen.findByText(/^morning\.txt · imported/)).toBeOnTheScreen();
    expect(screen.getByText(/^afternoon\.txt · imported/)).toBeOnTheScreen();
    expect(screen.getByText('File 2 · 3 pages')).toBeOnTheScreen();
    expect(screen.queryByText(/^volume-2\.txt/)).toBeNull();
  });

  test('a transcript can be put in a new folder', async () => {
    await openCase((await createCodedCase()).services);
    await pressControl('Actions for Deposition of J. Doe');
    await pressControl('Put in folders…');
    await pressControl('New Folder');
    await enterText('Folder name', 'Experts');
    await pressControl('Create');
    await screen.findByRole('checkbox', { name: 'Experts', checked: true });
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: 'Experts, 1 transcript' })).toBeOnTheScreen();
  });

  test('closing the folder list with an unsaved choice asks first', async () => {
    const { services, data, caseId } = await createCodedCase();
    await createFolder(data, { caseId, parentId: null, name: 'Experts' });
    await openCase(services);
    await pressControl('Actions for Deposition of J. Doe');
    await pressControl('Put in folders…');
    await pressControl('Experts', 'checkbox');
    await pressControl('Close');
    await pressControl('Keep Editing');
    expect(screen.getByRole('checkbox', { name: 'Experts' })).toBeChecked();
  });

  test('the Android back button does not leave the case while a deletion runs', async () => {
    const pressBack = mockHardwareBack();
    const { services } = await createCodedCase();
    await openCase(services);
    await pressControl('Actions for Deposition of J. Doe');
    await pressControl('Delete transcript');
    let finishDeletion;
    const deletion = new Promise((resolve) => (finishDeletion = resolve));
    jest.spyOn(FileStore.prototype, 'deleteFiles').mockReturnValueOnce(deletion);
    await pressControl('Delete');
    await pressBack();
    finishDeletion();
    await screen.findByText('Transcript deleted');
    expect(await screen.findByText('No transcripts yet')).toBeOnTheScreen();
  });

  test('a collapsed group stays collapsed after another panel was shown', async () => {
    await openCase((await createCodedCase()).services, { size: TABLET_SIZE });
    await pressControl('J. Doe, 1 transcript');
    await pressControl('Exhibits');
    await pressControl('Transcripts');
    expect(await screen.findByRole('button', { name: 'J. Doe, 1 transcript' })).toBeCollapsed();
  });

  test('a folder created from another panel is shown', async () => {
    await openCase((await createCodedCase()).services, { size: TABLET_SIZE });
    await pressControl('Exhibits');
    await pressControl('More actions');
    await pressControl('New Folder');
    await enterText('Folder name', 'Experts');
    await pressControl('Create');
    expect(await screen.findByRole('button', { name: 'Experts, 0 transcripts' })).toBeOnTheScreen();
  });

  test('the question before a deletion names the transcript’s date', async () => {
    await openCase((await createCodedCase()).services);
    await pressControl('Actions for Deposition of J. Doe');
    await pressControl('Delete transcript');
    expect(await screen.findByText('Delete “J. Doe · Mar 3, 2026”?')).toBeOnTheScreen();
  });

  test('deleting a transcript empties the tree', async () => {
    await openCase((await createCodedCase()).services);
    await pressControl('Actions for Deposition of J. Doe');
    await pressControl('Delete transcript');
    await pressControl('Delete');
    expect(await screen.findByText('No transcripts yet')).toBeOnTheScreen();
  });
});

describe('issue codes', () => {
  test('tapping a count by issue lists that code’s testimony with its notes', async () => {
    await openCase((await createCodedCase()).services, { size: TABLET_SIZE });
    await pressControl('Damages, 1 designation');
    expect(await screen.findByText('Nothing on day 1, hour 4.')).toBeOnTheScreen();
    expect(screen.getByText('Key admission')).toBeOnTheScreen();
  });

  test('the form refuses a duplicate name', async () => {
    await openCase((await createCodedCase()).services);
    await pressControl('Issue Codes');
    await pressControl('New Issue Code');
    await enterText('Name', 'damages');
    await pressControl('Create');
    expect(await screen.findByText('There is already a code called “Damages”.')).toBeOnTheScreen();
  });

  test('the form saves a name and a color', async () => {
    const { services, data, caseId } = await createCodedCase();
    await openCase(services);
    await pressControl('Issue Codes');
    await pressControl('New Issue Code');
    await enterText('Name', 'Credibility');
    await pressControl('Teal', 'radio');
    await pressControl('Create');
    await screen.findByText('Credibility');
    expect((await listIssueCodes(data.database, caseId))[0]).toMatchObject({
      name: 'Credibility',
      color: '#12A594',
    });
  });

  async function openDeletionDialog(codeName) {
    const device = await createCodedCase();
    await openCase(device.services);
    await pressControl('Issue Codes');
    await pressControl(`Actions for ${codeName}`);
    await pressControl('Delete issue code');
    return device;
  }

  test('deleting a code in use requires a choice', async () => {
    await openDeletionDialog('Damages');
    expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('deleting a code in use can reassign its designations', async () => {
    const { data, transcript, notice } = await openDeletionDialog('Damages');
    await pressControl('Reassign to another code', 'radio');
    await pressControl('Delete');

    await screen.findByText('Issue code deleted');
    expect(await listDesignations(data.database, transcript.id)).toMatchObject([
      { issueCodeId: notice.id },
    ]);
  });

  async function openSameNamedCodeActions() {
    const { services, data, caseId } = await createDeviceWithCase();
    for (const deponent of ['J. Doe', 'R. Roe']) {
      const { id: transcriptId } = await addTranscript(data, caseId, { deponent });
      await addIssueCode(data, caseId, { name: 'Bias', transcriptId });
    }
    await openCase(services);
    await pressControl('Issue Codes');
    fireEvent(await screen.findByRole('button', { name: /^Bias, .*R\. Roe/ }), 'longPress', {
      nativeEvent: {},
    });
  }

  test('the action list of a code gives its scope', async () => {
    await openSameNamedCodeActions();
    await screen.findByRole('button', { name: 'Delete issue code' });
    expect(screen.getAllByText(/^Only in R\. Roe/, { includeHiddenElements: true })).toHaveLength(
      2,
    );
  });

  test('deleting one of two codes with the same name gives its transcript', async () => {
    await openSameNamedCodeActions();
    await pressControl('Delete issue code');
    expect(await screen.findByText('Delete “Bias (R. Roe · Mar 3, 2026)”?')).toBeOnTheScreen();
  });

  test('Cancel during a deletion does not lose its Undo', async () => {
    await openDeletionDialog('Notice');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('a long list of codes can be filtered', async () => {
    const { services, data, caseId } = await createDeviceWithCase();
    for (let number = 1; number <= 200; number += 1)
      await addIssueCode(data, caseId, { name: `Issue ${number}` });
    await openCase(services);
    await pressControl('Issue Codes');
    await enterText('Filter codes', 'UE 187');
    expect(await screen.findAllByText(/^Issue \d+$/)).toHaveLength(1);
  });
});

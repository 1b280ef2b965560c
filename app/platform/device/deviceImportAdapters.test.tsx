import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';
import { pickDeviceFiles } from './deviceFilePicker';
import { createIncomingFileSubscriber } from './deviceIncomingFiles';
import { DevicePdfViewer } from './DevicePdfViewer';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 12;
  },
  Paths: { document: { uri: 'file:///app/Documents/' } },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe('incoming files', () => {
  function createFileSystem() {
    return {
      temporaryDirectoryUri: 'file:///app/Caches/',
      createDirectory: jest.fn(),
      copy: jest.fn(),
      deleteFile: jest.fn(),
      getSize: async () => 12,
    };
  }

  /** Sends the URLs to a running app and resolves with the first file that it receives. */
  function sendUrls(fileSystem, urls) {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    return new Promise((resolve, reject) => {
      createIncomingFileSubscriber(fileSystem)(resolve, reject);
      urls.forEach((url) => addEventListener.mock.lastCall[1]({ url }));
    });
  }

  test.each([
    ['file:///iCloud/Doe%20%231.txt', 'Doe #1.txt'],
    ['content://storage/document/primary%3ADownload%2FEx%207.pdf?user=0', 'Ex 7.pdf'],
    ['content://mail/attachments/0.1', 'Shared file'],
  ])('%s is copied and named %j, and the original stays', async (url, name) => {
    const fileSystem = createFileSystem();
    const uri = 'file:///app/Caches/uuid';
    expect(await sendUrls(fileSystem, [url])).toEqual({ uri, name, size: 12 });
    expect(fileSystem.copy.mock.calls).toEqual([[url, uri]]);
    expect(fileSystem.deleteFile).not.toHaveBeenCalled();
  });

  test('the copy that iOS leaves in Inbox is deleted', async () => {
    const fileSystem = createFileSystem();
    await sendUrls(fileSystem, ['file:///private/app/Documents/Inbox/doe.txt']);
    expect(fileSystem.deleteFile.mock.calls).toEqual([['file:///app/Documents/Inbox/doe.txt']]);
  });

  test('a sign-in redirect is ignored', async () => {
    const fileSystem = createFileSystem();
    await sendUrls(fileSystem, ['pageline://oauth?code=1', 'file:///iCloud/doe.txt']);
    expect(fileSystem.copy).toHaveBeenCalledTimes(1);
  });

  test('the file that launched the app is reported once', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('file:///iCloud/doe.txt');
    const fileSystem = createFileSystem();
    const subscribe = createIncomingFileSubscriber(fileSystem);
    await new Promise((resolve, reject) => {
      subscribe(resolve, reject);
      subscribe(resolve, reject);
    });
    expect(fileSystem.copy).toHaveBeenCalledTimes(1);
  });

  test('the file that launches a second Android activity is reported too', async () => {
    const subscribe = createIncomingFileSubscriber(createFileSystem());
    for (const name of ['first.txt', 'second.txt']) {
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`content://files/${name}`);
      expect(await new Promise(subscribe)).toMatchObject({ name });
    }
  });
});

test('the picker reports the original name of a copy, and no files on cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///1a2b.txt', name: 'doe.txt' }],
  });
  expect(await pickDeviceFiles({ allowsMultiple: true })).toEqual([
    { uri: 'file:///1a2b.txt', name: 'doe.txt', size: 12 },
  ]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDeviceFiles({ allowsMultiple: true })).toEqual([]);
});

test('the date picker works in local calendar dates, and only Android’s closes itself', () => {
  const onChange = jest.fn();
  const onDismiss = jest.fn();
  render(<DeviceDatePicker value="2026-03-03" onChange={onChange} onDismiss={onDismiss} />);
  const isAndroid = Platform.OS === 'android';
  const { value, onValueChange } = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(value).toEqual(new Date(2026, 2, 3));
  act(() => onValueChange({}, new Date(2026, 2, 4, 23, 59)));
  expect(onChange.mock.calls).toEqual([['2026-03-04']]);
  expect(onDismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test.each([
  ['Password required or incorrect password.', 'passwordProtected'],
  ['Load pdf failed. path=/files/1.pdf', 'damaged'],
])('the PDF viewer reports %j as %s', (message, expectedReason) => {
  const onError = jest.fn();
  render(<DevicePdfViewer uri="file:///files/1.pdf" onError={onError} />);
  screen.UNSAFE_getByType('Pdf').props.onError(new Error(message));
  expect(onError.mock.calls).toEqual([[expectedReason]]);
});

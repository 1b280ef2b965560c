import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createIncomingFileSubscriber } from './deviceIncomingFiles';
import { DevicePdfViewer } from './DevicePdfViewer';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///app/Documents/' } },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function createFileSystem() {
  return {
    temporaryDirectoryUri: 'file:///app/Caches/',
    createDirectory: jest.fn(),
    copy: jest.fn(),
    deleteFile: jest.fn(),
    getSize: async () => 12,
  };
}

describe('incoming files', () => {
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

  test('the same file is reported again when it launches a second Android activity', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('content://files/doe.txt');
    const fileSystem = createFileSystem();
    await new Promise(createIncomingFileSubscriber(fileSystem));
    await new Promise(createIncomingFileSubscriber(fileSystem));
    expect(fileSystem.copy).toHaveBeenCalledTimes(2);
  });

  test('a copy that fails is deleted', async () => {
    const fileSystem = createFileSystem();
    fileSystem.copy.mockRejectedValue(new Error('Disk full'));
    await expect(sendUrls(fileSystem, ['content://files/doe.txt'])).rejects.toThrow('Disk full');
    expect(fileSystem.deleteFile.mock.calls).toEqual([['file:///app/Caches/uuid']]);
  });
});

describe('the picker', () => {
  function createPicker(fileSystem, names) {
    const directoryUri = isAndroid ? 'content://files/document/' : 'file:///DocumentPicker/';
    const assets = names?.map((name, index) => ({ uri: directoryUri + index, name })) ?? null;
    getDocumentAsync.mockResolvedValueOnce({ assets });
    return createDeviceFilePicker(fileSystem);
  }

  test('reports the original name of a local copy', async () => {
    expect(await createPicker(createFileSystem(), ['doe.txt']).pickFile()).toEqual({
      uri: isAndroid ? 'file:///app/Caches/uuid' : 'file:///DocumentPicker/0',
      name: 'doe.txt',
      size: 12,
    });
  });

  test('is asked for copies only on iOS, and nothing is copied before it is needed', async () => {
    const fileSystem = createFileSystem();
    await createPicker(fileSystem, ['doe.txt']).pickFiles();
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(!isAndroid);
    expect(fileSystem.copy).not.toHaveBeenCalled();
  });

  (isAndroid ? test : test.skip)('deletes a cancelled copy once it has finished', async () => {
    let finishCopy;
    const copying = new Promise((resolve) => (finishCopy = resolve));
    const fileSystem = { ...createFileSystem(), copy: () => copying };
    const [file] = await createPicker(fileSystem, ['doe.mp4']).pickFiles();
    const controller = new AbortController();
    controller.abort();

    await expect(file.getLocalFile({ signal: controller.signal })).rejects.toThrow('cancelled');
    finishCopy();

    await waitFor(() =>
      expect(fileSystem.deleteFile).toHaveBeenCalledWith('file:///app/Caches/uuid'),
    );
  });

  test('fails only the file that cannot be read', async () => {
    const fileSystem = createFileSystem();
    const rejectFirstFile = async (uri) => (uri.endsWith('/0') ? Promise.reject(new Error()) : 12);
    fileSystem[isAndroid ? 'copy' : 'getSize'] = rejectFirstFile;
    const files = await createPicker(fileSystem, ['offline.txt', 'doe.txt']).pickFiles();
    expect(await Promise.allSettled(files.map((file) => file.getLocalFile()))).toMatchObject([
      { reason: { userMessage: expect.stringContaining('couldn’t be read') } },
      { value: { name: 'doe.txt' } },
    ]);
  });

  test.each([
    ['pickFile', null],
    ['pickFiles', []],
  ])('%s returns %j on cancel', async (methodName, expectedResult) => {
    expect(await createPicker(createFileSystem(), null)[methodName]()).toEqual(expectedResult);
  });
});

describe('the date picker', () => {
  const [onChange, onDismiss] = [jest.fn(), jest.fn()];
  let nativeProps;
  beforeEach(() => {
    jest.clearAllMocks();
    render(<DeviceDatePicker value="2026-03-03" onChange={onChange} onDismiss={onDismiss} />);
    nativeProps = isAndroid
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  });

  test('shows its value as a local calendar date', () => {
    expect(nativeProps.value).toEqual(new Date(2026, 2, 3));
  });

  test('reports a local calendar date, and closes itself only on Android', () => {
    act(() => nativeProps.onValueChange({}, new Date(2026, 2, 4, 23, 59)));
    expect(onChange.mock.calls).toEqual([['2026-03-04']]);
    expect(onDismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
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

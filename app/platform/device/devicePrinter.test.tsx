import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Text</body></html>';
const PAGE_SETUP = { width: 792, height: 612, margins: { top: 1, right: 2, bottom: 3, left: 4 } };

afterEach(() => jest.useRealTimers());

test('margins go in the options on iOS and in the CSS on Android, never in both', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
  expect(await devicePrinter.printToFile(HTML, PAGE_SETUP)).toBe('file:///cache/Print/1.pdf');
  const expectedOptions = Platform.select({
    ios: { html: HTML, margins: PAGE_SETUP.margins },
    android: { html: expect.stringContaining('margin:1pt 2pt 3pt 4pt'), textZoom: 100 },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 792,
    height: 612,
    ...expectedOptions,
  });
});

test('printToFile times out if the renderer never responds', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  const result = devicePrinter.printToFile(HTML, PAGE_SETUP);
  jest.runAllTimers();
  await expect(result).rejects.toMatchObject({ message: expect.stringContaining('timed out') });
});

test('dismissing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(devicePrinter.printFile('file:///report.pdf')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' }));
  await expect(devicePrinter.printFile('file:///report.pdf')).rejects.toThrow();
});

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CancellationError } from '@/data/core/errors';
import { createYieldPoint } from '@/data/core/progress';
import { decodeLegacyText } from './decodeInChunks';

// Three code units, so that chunk boundaries fall at every position within the surrogate pair.
const LONG_TEXT = `\ufeff${'é😀'.repeat(150_000)}`;

test.each([
  ['Windows-1252', Buffer.from('R\xe9sum\xe9 \x92'.repeat(80_000), 'latin1')],
  ['UTF-8 with a byte-order mark', Buffer.from(LONG_TEXT)],
  ['UTF-16LE', Buffer.from(LONG_TEXT, 'utf16le')],
  ['UTF-16BE', Buffer.from(LONG_TEXT, 'utf16le').swap16()],
  ['UTF-16 without its last byte', Buffer.from(LONG_TEXT, 'utf16le').subarray(0, -1)],
  ['an empty file', Buffer.alloc(0)],
])('decodeLegacyText equals a single decoding of %s', async (_, bytes) => {
  const text = await decodeLegacyText(bytes, 'windows-1252', createYieldPoint());
  expect(text === legacyHookDecode(bytes, 'windows-1252')).toBe(true);
});

test('decodeLegacyText stops on cancellation', async () => {
  const yieldIfDue = createYieldPoint(AbortSignal.abort());
  await expect(decodeLegacyText(Buffer.from('text'), 'utf-8', yieldIfDue)).rejects.toThrow(
    CancellationError,
  );
});

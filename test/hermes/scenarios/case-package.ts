import { createYieldPoint } from '@/data/core/progress';
import { createSourceCursor, decodePage, encodePage } from '@/features/case-package/pageCodec';
import { decodeText, previewConversion } from '@/features/transcript-parser/decodeText';
import type { ScenarioContext } from '../harness/scenario';

const SOURCE_TEXT =
  '1\tQ.\tWhen did you read it?\r\n2  A.  I don’t recall the exact date.\r\n3  Yes.';
const LINE_TEXTS = ['Q.    When did you read it?', 'A.  I don’t recall the exact date.', 'Yes.'];

/** Spans in a reporter's file, and decoding in chunks. main-job transfers a whole package. */
export async function runScenario({ compare }: ScenarioContext) {
  const createCursor = () =>
    createSourceCursor(new TextEncoder().encode(SOURCE_TEXT), createYieldPoint());
  const lines = LINE_TEXTS.map((text, index) => ({ line: index + 1, text, timestamp: null }));
  const row = encodePage(
    { page: 1, lines, textBefore: null, textAfter: null },
    await createCursor(),
  );
  compare('encoded page', row);
  compare('decoded page', decodePage(row, await createCursor(), 'pages'));

  const everyByte = Uint8Array.from({ length: 256 }, (_, index) => index);
  compare('every byte', await createSourceCursor(everyByte, createYieldPoint()));

  const rowBytes = [0x52, 0xe9, 0x92, 0x0d, 0x0a, 0x41, 0x0a];
  const windowsBytes = Uint8Array.from({ length: 600_000 }, (_, index) => rowBytes[index % 7] ?? 0);
  compare('Windows-1252 preview', await previewConversion(windowsBytes));

  // After the byte-order mark, each chunk ends between the two halves of a surrogate pair.
  const pairBytes = [0x00, 0xde, 0x3d, 0xd8];
  const utf16Bytes = Uint8Array.from({ length: 600_002 }, (_, index) => pairBytes[index % 4] ?? 0);
  utf16Bytes.set([0xff, 0xfe]);
  const text = await decodeText(utf16Bytes, { convert: true });
  compare('UTF-16 across chunks', [text.length, text.indexOf('\ufffd')]);
}

import { chunk, sumBy } from 'es-toolkit';
import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { assertWithinLimit } from './packageLimits';

/** Returns the rows as UTF-8, each followed by a line feed. */
export async function encodeRows(
  rows: readonly string[],
  yieldIfDue: YieldPoint,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  for (const batch of chunk(rows, ROW_BATCH_SIZE)) {
    parts.push(encoder.encode(`${batch.join('\n')}\n`));
    await yieldIfDue();
  }
  const size = sumBy(parts, (part) => part.length);
  assertWithinLimit('jsonSize', size);
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function getSeparator(index: number, items: readonly unknown[]): string {
  return index < items.length - 1 ? ',' : '';
}

/** Writes a record per row, which is readable in an editor and lets the loop yield. */
export async function encodeLists(content: object, yieldIfDue: YieldPoint): Promise<Uint8Array> {
  const rows = ['{'];
  const members = Object.entries(content);
  for (const [memberIndex, [key, value]] of members.entries()) {
    const separator = getSeparator(memberIndex, members);
    if (!Array.isArray(value)) {
      rows.push(`"${key}": ${JSON.stringify(value)}${separator}`);
      continue;
    }
    rows.push(`"${key}": [`);
    await forEachInBatches<unknown>(value, ROW_BATCH_SIZE, yieldIfDue, (record, index) =>
      rows.push(JSON.stringify(record) + getSeparator(index, value)),
    );
    rows.push(`]${separator}`);
  }
  rows.push('}');
  return encodeRows(rows, yieldIfDue);
}

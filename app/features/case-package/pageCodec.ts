import { z } from 'zod';
import {
  MAX_LINE_NUMBER,
  RESTRICTION_LEVELS,
  type TranscriptPage,
} from '@/data/core/transcriptText';
import { textWithoutNul } from './manifestSchema';
import { parseJson, parseValue } from './parseJson';

// A package holds each transcript's parsed pages, one JSON object per row, and import never parses
// the reporter's file. A later parser therefore cannot change the text that a range refers to.

function isRising(numbers: readonly number[]): boolean {
  return numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
}

// Parallel arrays are half the size of an object per line, and several times faster to validate.
const pageSchema = z
  .object({
    page: z.int().nonnegative(),
    lines: z
      .array(z.number())
      .min(1)
      .refine((lines) => isRising(lines) && lines.every(Number.isInteger))
      .refine((lines) => (lines.at(-1) ?? 0) <= MAX_LINE_NUMBER),
    texts: z.array(z.string()).refine((texts) => !texts.join('').includes('\0')),
    timestamps: z.array(z.string().nullable()).optional(),
    textBefore: textWithoutNul.optional(),
    textAfter: textWithoutNul.optional(),
    legend: z.object({ text: textWithoutNul, level: z.enum(RESTRICTION_LEVELS) }).optional(),
  })
  .refine(
    ({ lines, texts, timestamps = texts }) =>
      texts.length === lines.length && timestamps.length === lines.length,
  );

export function encodePage({ page, lines, textBefore, textAfter, legend }: TranscriptPage): string {
  const timestamps = lines.map(({ timestamp }) => timestamp);
  return JSON.stringify({
    page,
    lines: lines.map(({ line }) => line),
    texts: lines.map(({ text }) => text),
    timestamps: timestamps.some((timestamp) => timestamp !== null) ? timestamps : undefined,
    textBefore: textBefore ?? undefined,
    textAfter: textAfter ?? undefined,
    legend,
  } satisfies z.input<typeof pageSchema>);
}

export function decodePage(row: string, location: string): TranscriptPage {
  const record = parseValue(pageSchema, parseJson(row, location), location);
  return {
    page: record.page,
    lines: record.lines.map((line, index) => ({
      line,
      text: record.texts[index] ?? '',
      timestamp: record.timestamps?.[index] ?? null,
    })),
    textBefore: record.textBefore ?? null,
    textAfter: record.textAfter ?? null,
    ...(record.legend && { legend: record.legend }),
  };
}

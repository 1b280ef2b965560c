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

function isLineNumberList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every((line, index) => Number.isInteger(line) && line > (value[index - 1] ?? 0)) &&
    value.at(-1) <= MAX_LINE_NUMBER
  );
}

function isTextList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every((text) => typeof text === 'string') &&
    !value.join('').includes('\0')
  );
}

function isTimestampList(value: unknown): boolean {
  return Array.isArray(value) && value.every((item) => item === null || typeof item === 'string');
}

// Parallel arrays are half the size of an object per line. Without a JIT, a predicate checks one
// several times faster than z.array does.
const pageSchema = z
  .object({
    page: z.int().nonnegative(),
    lines: z.custom<number[]>(isLineNumberList),
    texts: z.custom<string[]>(isTextList),
    timestamps: z.custom<(string | null)[]>(isTimestampList).optional(),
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

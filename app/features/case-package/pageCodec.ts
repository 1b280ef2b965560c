import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import type { YieldPoint } from '@/data/core/progress';
import {
  MAX_LINE_NUMBER,
  RESTRICTION_LEVELS,
  type TranscriptPage,
} from '@/data/core/transcriptText';
import { decodeInChunks } from '@/data/files/decodeInChunks';
import { textWithoutNul } from './manifestSchema';
import { PackageError } from './PackageError';
import { parseJson, parseValue } from './parseJson';

// A package holds each transcript's parsed pages, one JSON object per row. A line is literal text
// followed by a span of bytes in the reporter's file, so most text is in the package only once.
// Import never parses that file, and a later parser cannot change the text that a range refers to.

// Several pages of the widest layout. It bounds the time to search for a line that is not there.
const SEARCH_LENGTH = 16 * 1024;
// Shorter text saves few bytes, and is likely to match in a later line.
const MIN_SPAN_LENGTH = 12;
// Ends at the last character that the file can spell differently: an expanded tab, a row break, or
// a character outside ASCII.
const REWRITTEN_PREFIX = /^[^]*(?: {2}|[^ -~])/;

/** A reporter's file with one character for each byte, and the end offset of the previous span. */
export interface SourceCursor {
  text: string;
  offset: number;
}

export async function createSourceCursor(
  bytes: Uint8Array,
  yieldIfDue: YieldPoint,
): Promise<SourceCursor> {
  return { text: await decodeInChunks(bytes, isomorphicDecode, yieldIfDue), offset: 0 };
}

function isLineNumberList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every((line, index) => Number.isInteger(line) && line > (value[index - 1] ?? 0)) &&
    value.at(-1) <= MAX_LINE_NUMBER
  );
}

function isTextList(value: unknown): boolean {
  return Array.isArray(value) && value.every((text) => typeof text === 'string');
}

function isByteCountList(value: unknown): boolean {
  return Array.isArray(value) && value.every((count) => Number.isInteger(count) && count >= 0);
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
    /** Two numbers for each line: the bytes to skip after the previous span, and the bytes to take. */
    spans: z.custom<number[]>(isByteCountList).optional(),
    timestamps: z.custom<(string | null)[]>(isTimestampList).optional(),
    textBefore: textWithoutNul.optional(),
    textAfter: textWithoutNul.optional(),
    legend: z.object({ text: textWithoutNul, level: z.enum(RESTRICTION_LEVELS) }).optional(),
  })
  .refine(
    ({ lines, texts, spans, timestamps = texts }) =>
      texts.length === lines.length &&
      timestamps.length === lines.length &&
      (!spans || spans.length === 2 * lines.length),
  );

/** Splits each line of `page` into literal text and a span, and moves `source` past the spans. */
function findSpans(
  { lines, textBefore }: TranscriptPage,
  source: SourceCursor,
): { texts: string[]; spans: number[] | undefined } {
  // `textBefore` lacks the margins and blank rows that it has in the file.
  const searchLength = SEARCH_LENGTH + 3 * (textBefore?.length ?? 0);
  const searchedText = source.text.slice(source.offset, source.offset + searchLength);
  let offset = 0;
  const findOffset = (text: string): number =>
    text.length < MIN_SPAN_LENGTH ? -1 : searchedText.indexOf(text, offset);

  const spans: number[] = [];
  const texts = lines.map(({ text }) => {
    let prefix = '';
    let startOffset = findOffset(text);
    if (startOffset < 0) {
      prefix = REWRITTEN_PREFIX.exec(text)?.[0] ?? text;
      startOffset = findOffset(text.slice(prefix.length));
    }
    if (startOffset < 0) {
      spans.push(0, 0);
      return text;
    }
    const length = text.length - prefix.length;
    spans.push(startOffset - offset, length);
    offset = startOffset + length;
    return prefix;
  });
  source.offset += offset;
  return { texts, spans: offset > 0 ? spans : undefined };
}

/** Call it for the pages of a transcript in order, with one `source`. */
export function encodePage(page: TranscriptPage, source: SourceCursor): string {
  const timestamps = page.lines.map(({ timestamp }) => timestamp);
  return JSON.stringify({
    page: page.page,
    lines: page.lines.map(({ line }) => line),
    ...findSpans(page, source),
    timestamps: timestamps.some((timestamp) => timestamp !== null) ? timestamps : undefined,
    textBefore: page.textBefore ?? undefined,
    textAfter: page.textAfter ?? undefined,
    legend: page.legend,
  } satisfies z.input<typeof pageSchema>);
}

/** Call it for the rows of a pages entry in order, with one `source`. */
export function decodePage(row: string, source: SourceCursor, location: string): TranscriptPage {
  const record = parseValue(pageSchema, parseJson(row, location), location);
  const { spans = [], timestamps = [] } = record;
  const texts = record.texts.map((prefix, index) => {
    const startOffset = source.offset + (spans[2 * index] ?? 0);
    source.offset = startOffset + (spans[2 * index + 1] ?? 0);
    return prefix + source.text.slice(startOffset, source.offset);
  });
  if (source.offset > source.text.length) {
    const message = `Span end ${source.offset} exceeds the source size ${source.text.length}`;
    throw new PackageError('invalidData', message, { location: `${location} › spans` });
  }
  parseValue(textWithoutNul, texts.join(''), `${location} › texts`);
  return {
    page: record.page,
    lines: record.lines.map((line, index) => ({
      line,
      text: texts[index] ?? '',
      timestamp: timestamps[index] ?? null,
    })),
    textBefore: record.textBefore ?? null,
    textAfter: record.textAfter ?? null,
    ...(record.legend && { legend: record.legend }),
  };
}

import type { LinePrefix, Row } from './parserTypes';

/** `10:28`, `10:28:30`, `10:28:30.120`, `10:28AM`, `10:28:30 a.m.` or `12:00 noon`. */
export const TIME_PATTERN = String.raw`\d{1,2}:\d\d(?::\d\d(?:[.:]\d{2,3})?)?(?: ?(?:[AaPp](?:\.[Mm]\.?|[Mm])?|[Nn]oon|NOON))?`;

const ZERO_CODE = 48;
/** A number further right than a quarter of the page's width is a page number or text. */
const MAX_INDENTATION = 20;
const JOINED_PREFIX = /^[ \t]{0,20}(\d{3,6}):(\d\d?)(?![^ \t])/;
const TIMESTAMP_PREFIX = new RegExp(
  String.raw`^[ \t]{0,20}[[(]?(${TIME_PATTERN})[\])]?(?:[ \t]{1,20}|(?<=:\d\d:\d\d))(?:(\d{3,6}):)?(\d\d?)(?![^ \t])`,
);

/** Rows share equal prefixes, which saves an object for each. The index is `endOffset * 100 + line`. */
const plainPrefixes = new Array<LinePrefix | undefined>((MAX_INDENTATION + 3) * 100).fill(
  undefined,
);

/** Reads what could be a line number, with the page number or time stamp that can precede it. */
export function parseLinePrefix(text: string): LinePrefix | null {
  // Nearly every row has the plain form. Character codes read it faster than a pattern does.
  const indentation = text.length - text.trimStart().length;
  const firstDigit = text.charCodeAt(indentation) - ZERO_CODE;
  if (firstDigit >= 0 && firstDigit <= 9 && indentation <= MAX_INDENTATION) {
    const secondDigit = text.charCodeAt(indentation + 1) - ZERO_CODE;
    // Numbers above MAX_LINE_NUMBER are accepted here, so that a bill's page of 50 lines is rejected
    // later, and its last rows are not appended to line 30.
    const hasTwoDigits = secondDigit >= 0 && secondDigit <= 9;
    const line = hasTwoDigits ? firstDigit * 10 + secondDigit : firstDigit;
    const endOffset = indentation + (hasTwoDigits ? 2 : 1);
    const next = text[endOffset];
    if (next === ' ' || next === undefined || next === '\t') {
      if (line === 0) return null;
      return (plainPrefixes[endOffset * 100 + line] ??= {
        line,
        page: null,
        timestamp: null,
        endOffset,
      });
    }
  }
  if (!text.includes(':')) return null;
  const timestampMatch = TIMESTAMP_PREFIX.exec(text);
  if (timestampMatch)
    return createPrefix(timestampMatch[0], timestampMatch[3], timestampMatch[2], timestampMatch[1]);
  const joinedMatch = JOINED_PREFIX.exec(text);
  return joinedMatch && createPrefix(joinedMatch[0], joinedMatch[2], joinedMatch[1]);
}

function createPrefix(
  prefixText: string,
  lineDigits?: string,
  pageDigits?: string,
  timestamp?: string,
): LinePrefix | null {
  const line = Number(lineDigits);
  if (line === 0) return null;
  return {
    line,
    page: pageDigits === undefined ? null : Number(pageDigits),
    timestamp: timestamp ?? null,
    endOffset: prefixText.length,
  };
}

export function getTextAfterPrefix(row: Row): string {
  return row.prefix ? row.text.slice(row.prefix.endOffset) : row.text;
}

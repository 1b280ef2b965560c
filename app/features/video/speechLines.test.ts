import { range } from 'es-toolkit';
import { tagLines } from '@/data/exchanges/tagLines';
import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';
import { analyzeSpeech } from './speechLines';

const NOON_MS = 12 * 3_600_000;
const QUESTION = 'Q.  Did the pump fail?';

const LAYOUTS = {
  'before the line number': (stamp, line) => `${stamp.padEnd(14)} ${line}   ${QUESTION}`,
  'after the line number': (stamp, line) => `${line}  ${stamp.padEnd(14)}  ${QUESTION}`,
  'at the right margin': (stamp, line) => `${line}   ${QUESTION.padEnd(50)}${stamp}`,
  'in brackets': (stamp, line) => `${line}   ${QUESTION.padEnd(50)}${stamp && `[${stamp}]`}`,
};

/** Parses one page of 25 lines, whose rows `formatRow` returns. */
async function parsePage(formatRow) {
  const rows = range(25).map((index) => formatRow(index, String(index + 1).padStart(2)).trimEnd());
  const bytes = new TextEncoder().encode(`0001\n${rows.join('\n')}\n`);
  return (await parseTranscriptFile('doe.txt', bytes)).pages;
}

describe.each(Object.entries(LAYOUTS))('time stamps %s', (_layoutName, formatRow) => {
  test.each([
    ['11:59:58 a.m.', '12:00:00 p.m.', '12:00:02 p.m.'],
    ['11:59:58 A.M.', '12:00:00 NOON', '12:00:02 P.M.'],
    ['11:59:58a.m', '12:00:00 noon', '12:00:02p.m'],
    ['11:59:58 AM', '12:00:00 Noon', '12:00:02 PM'],
  ])('give one stretch of clock times for %s, %s and %s', async (...stamps) => {
    const pages = await parsePage((index, line) => formatRow(stamps[index] ?? '', line));
    const { lines, stampKind, stretches } = await analyzeSpeech(await tagLines(pages));

    expect(lines.slice(0, 3)).toMatchObject(
      [-2000, 0, 2000].map((offsetMs) => ({ stampMs: NOON_MS + offsetMs, wordCount: 4 })),
    );
    expect([stampKind, stretches.length]).toEqual(['clock', 1]);
  });
});

test.each(['A.  It failed at 11:59:00 a.m.', 'A.  We left at 12:00 noon', 'A.   9:30 a.m.'])(
  'the spoken time in %j remains testimony beside a column of stamps',
  async (answer) => {
    const [{ lines }] = await parsePage((index, line) =>
      index === 5
        ? `${line}   ${answer}`
        : LAYOUTS['at the right margin'](`9:30:${10 + index} a.m.`, line),
    );
    expect(lines[5]).toMatchObject({ text: answer, timestamp: null });
  },
);

import type { Designation } from '@/data/core/entities';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { getLineTag } from '@/data/exchanges/lineTags';
import {
  compareLinePositions,
  createLineRange,
  findOverlappingRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { getLineNumbers } from '@/data/ranges/pageNumbering';
import { mergeItemRanges } from '@/data/ranges/rangeAlgebra';
import {
  getPageStructures,
  type PageStructure,
} from '@/data/repositories/transcriptTextRepository';

export type CompletenessCause =
  | 'startsInQuestion'
  | 'startsInAnswer'
  | 'lacksQuestion'
  | 'endsInQuestion'
  | 'endsInAnswer'
  | 'lacksAnswer';

export interface CompletenessFinding {
  designationId: string;
  range: LineRange;
  causes: CompletenessCause[];
  /** `range` widened to whole questions and answers, on the incomplete sides only. */
  fixedRange: LineRange;
}

/** A line of a question or an answer. Objections, notes and prompts need not be designated. */
interface RequiredLine {
  position: LinePosition;
  isAnswer: boolean;
  /** The lines of one exchange share this object. */
  exchange: LineRange;
}

async function listRequiredLines(pages: readonly PageStructure[]): Promise<RequiredLine[]> {
  const yieldIfDue = createYieldPoint();
  const lines: RequiredLine[] = [];
  let exchange: LineRange | null = null;
  for (const structure of pages) {
    getLineNumbers(structure).forEach((line, index) => {
      const { role, startsTurn, startsPassage, isPrompt } = getLineTag(structure.lineTags, index);
      // The paragraphs of a statement that answers no question count as one answer.
      if (startsPassage && startsTurn) exchange = null;
      if (isPrompt || (role !== 'question' && role !== 'answer')) return;
      const position = { page: structure.page, line };
      exchange ??= { start: position, end: position };
      exchange.end = position;
      lines.push({ position, isAnswer: role === 'answer', exchange });
    });
    await yieldIfDue();
  }
  return lines;
}

function getStartCause(omittedLine: RequiredLine, firstLine: RequiredLine): CompletenessCause {
  if (!firstLine.isAnswer) return 'startsInQuestion';
  return omittedLine.isAnswer ? 'startsInAnswer' : 'lacksQuestion';
}

function getEndCause(lastLine: RequiredLine, omittedLine: RequiredLine): CompletenessCause {
  if (!omittedLine.isAnswer) return 'endsInQuestion';
  return lastLine.isAnswer ? 'endsInAnswer' : 'lacksAnswer';
}

/** A range is incomplete if the adjacent line before or after it is undesignated and in the same exchange. */
function checkRange(
  lines: readonly RequiredLine[],
  designatedRanges: readonly LineRange[],
  range: LineRange,
): Pick<CompletenessFinding, 'causes' | 'fixedRange'> | null {
  const compareLine = (index: number, position: LinePosition): number =>
    compareLinePositions((lines[index] as RequiredLine).position, position);
  const firstIndex = findFirstIndex(lines.length, (index) => compareLine(index, range.start) >= 0);
  const endIndex = findFirstIndex(lines.length, (index) => compareLine(index, range.end) > 0);
  if (firstIndex === endIndex) return null;

  const findOmittedLine = (index: number, { exchange }: RequiredLine): RequiredLine | null => {
    const line = lines[index];
    if (line?.exchange !== exchange) return null;
    return findOverlappingRange(designatedRanges, createLineRange(line.position)) ? null : line;
  };
  const firstLine = lines[firstIndex] as RequiredLine;
  const lastLine = lines[endIndex - 1] as RequiredLine;
  const lineBefore = findOmittedLine(firstIndex - 1, firstLine);
  const lineAfter = findOmittedLine(endIndex, lastLine);
  if (!lineBefore && !lineAfter) return null;
  return {
    causes: [
      ...(lineBefore ? [getStartCause(lineBefore, firstLine)] : []),
      ...(lineAfter ? [getEndCause(lastLine, lineAfter)] : []),
    ],
    fixedRange: {
      start: (lineBefore?.exchange ?? range).start,
      end: (lineAfter?.exchange ?? range).end,
    },
  };
}

/**
 * Checks one set's designations in one transcript. Their ranges are checked as a union: lawyers designate a
 * question and its answer separately in order to skip an objection between them.
 */
export async function checkCompleteness(
  sql: SqlReader,
  transcriptId: string,
  designations: readonly Pick<Designation, 'id' | 'range'>[],
): Promise<CompletenessFinding[]> {
  const yieldIfDue = createYieldPoint();
  const lines = await listRequiredLines(await getPageStructures(sql, transcriptId));
  const designatedRanges = mergeItemRanges(designations);
  const findings: CompletenessFinding[] = [];
  for (const { id, range } of designations) {
    await yieldIfDue();
    const finding = checkRange(lines, designatedRanges, range);
    if (finding) findings.push({ designationId: id, range, ...finding });
  }
  return findings;
}

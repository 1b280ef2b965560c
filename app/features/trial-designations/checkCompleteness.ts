import type { Designation } from '@/data/core/entities';
import {
  compareLinePositions,
  findOverlappingRange,
  findRangeIndex,
  hasOverlap,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { updateDesignation } from '@/data/repositories/designationRepository';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import { groupIntoExchanges, splitIntoTurns, type Turn } from '@/features/testimony/turns';
import { mergeOverlaps, subtractRanges } from '@/data/ranges/rangeAlgebra';

export type CompletenessCause =
  'startsInQuestion' | 'startsInAnswer' | 'endsInQuestion' | 'endsInAnswer' | 'lacksAnswer';

export interface CompletenessFinding {
  designationId: string;
  range: LineRange;
  causes: CompletenessCause[];
  /** `range` widened to whole questions and answers, on the incomplete sides only. */
  fixedRange: LineRange;
}

interface Testimony {
  /** Questions and answers only. */
  turns: Turn[];
  turnRanges: LineRange[];
  exchanges: LineRange[];
  /** The lines of `turns` that no designation of the set covers. */
  omittedRanges: LineRange[];
}

function getExchange({ exchanges }: Testimony, turn: Turn): LineRange {
  return findOverlappingRange(exchanges, turn.range) ?? turn.range;
}

type SideFinding = { cause: CompletenessCause; position: LinePosition } | null;

function checkStart(testimony: Testimony, { start }: LineRange): SideFinding {
  const turn = testimony.turns[findRangeIndex(testimony.turnRanges, start)];
  if (!turn || compareLinePositions(start, turn.range.start) <= 0) return null;
  if (!findOverlappingRange(testimony.omittedRanges, { start: turn.range.start, end: start }))
    return null;
  const cause = turn.role === 'question' ? 'startsInQuestion' : 'startsInAnswer';
  return { cause, position: getExchange(testimony, turn).start };
}

function checkEnd(testimony: Testimony, range: LineRange): SideFinding {
  const { turns, turnRanges, omittedRanges } = testimony;
  const nextIndex = findRangeIndex(turnRanges, range.end);
  const endsInTurn = turnRanges[nextIndex] && hasOverlap(turnRanges[nextIndex], range);
  const turnIndex = endsInTurn ? nextIndex : nextIndex - 1;
  const turn = turns[turnIndex];
  if (!turn || !hasOverlap(turn.range, range)) return null;

  const exchange = getExchange(testimony, turn);
  const isCutShort =
    compareLinePositions(range.end, turn.range.end) < 0 &&
    findOverlappingRange(omittedRanges, { start: range.end, end: turn.range.end });
  if (isCutShort) {
    return turn.role === 'question'
      ? { cause: 'endsInQuestion', position: exchange.end }
      : { cause: 'endsInAnswer', position: turn.range.end };
  }
  const answer = turns[turnIndex + 1];
  if (turn.role !== 'question' || !answer || !hasOverlap(answer.range, exchange)) return null;
  const answerStart = { start: answer.range.start, end: answer.range.start };
  return findOverlappingRange(omittedRanges, answerStart)
    ? { cause: 'lacksAnswer', position: exchange.end }
    : null;
}

/**
 * Checks one set's designations in one transcript. They count together: lawyers designate a
 * question and its answer separately in order to skip an objection between them.
 */
export async function checkCompleteness(
  sql: SqlReader,
  transcriptId: string,
  designations: readonly Pick<Designation, 'id' | 'range'>[],
): Promise<CompletenessFinding[]> {
  const yieldIfDue = createYieldPoint();
  const allTurns = await splitIntoTurns(await getPages(sql, transcriptId));
  const turns = allTurns.filter((turn) => turn.role !== 'other');
  const turnRanges = turns.map((turn) => turn.range);
  const exchanges = groupIntoExchanges(allTurns);
  await yieldIfDue();
  const designatedRanges = mergeOverlaps(designations.map(({ range }) => range));
  const numbering = await getNumbering(sql, transcriptId);
  await yieldIfDue();
  const omittedRanges = subtractRanges(turnRanges, designatedRanges, numbering).remainingRanges;
  const testimony = { turns, turnRanges, exchanges, omittedRanges };

  const findings: CompletenessFinding[] = [];
  for (const { id, range } of designations) {
    await yieldIfDue();
    const start = checkStart(testimony, range);
    const end = checkEnd(testimony, range);
    if (!start && !end) continue;
    findings.push({
      designationId: id,
      range,
      causes: [start, end].flatMap((side) => side?.cause ?? []),
      fixedRange: { start: start?.position ?? range.start, end: end?.position ?? range.end },
    });
  }
  return findings;
}

/** Applies the fixes in one transaction, and returns the function that restores the ranges. */
export async function fixCompleteness(
  data: DataContext,
  findings: readonly CompletenessFinding[],
): Promise<() => Promise<void>> {
  const writeRanges = (field: 'range' | 'fixedRange'): Promise<void> =>
    data.database.write(async (transaction) => {
      const yieldIfDue = createYieldPoint();
      for (const finding of findings) {
        await updateDesignation(transaction, finding.designationId, { range: finding[field] });
        await yieldIfDue();
      }
    });
  await writeRanges('fixedRange');
  return () => writeRanges('range');
}

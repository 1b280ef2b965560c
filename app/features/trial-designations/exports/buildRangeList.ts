import { partition } from 'es-toolkit';
import type { LineRange } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { mergeOverlaps, subtractRanges } from '@/data/ranges/rangeAlgebra';
import type { ServedCase, ServedTranscript } from './servedCase';

export interface RangeListSection {
  transcript: ServedTranscript;
  ranges: LineRange[];
  /** Lines of a sustained designation that another designation covers too. */
  sharedRanges: LineRange[];
}

export interface RangeList {
  sections: RangeListSection[];
  sustainedCount: number;
}

/**
 * Merges each transcript's designations, without those that have a sustained objection. Lines that
 * such a designation shares with another are cut unless `keepsSharedLines` is set, since excluded
 * testimony that a jury has heard cannot be taken back.
 */
export async function buildRangeList(
  sql: SqlReader,
  { transcripts }: ServedCase,
  { keepsSharedLines }: { keepsSharedLines: boolean },
): Promise<RangeList> {
  const yieldIfDue = createYieldPoint();
  const rangeList: RangeList = { sections: [], sustainedCount: 0 };
  for (const transcript of transcripts) {
    const [sustained, admitted] = partition(
      transcript.designations,
      ({ ruling }) => ruling === 'sustained',
    );
    const admittedRanges = mergeOverlaps(admitted.map(({ range }) => range));
    const numbering = await getNumbering(sql, transcript.id);
    await yieldIfDue();
    const { remainingRanges, removedRanges } = subtractRanges(
      admittedRanges,
      mergeOverlaps(sustained.map(({ range }) => range)),
      numbering,
    );
    rangeList.sustainedCount += sustained.length;
    rangeList.sections.push({
      transcript,
      ranges: keepsSharedLines ? admittedRanges : remainingRanges,
      sharedRanges: removedRanges,
    });
    await yieldIfDue();
  }
  return rangeList;
}
